import formatCount from '../../utils/formatCount';

export default function formatActiveSiteCount(count) {
  return count === 0 ? 'No active sites' : formatCount(count, 'active site');
}
