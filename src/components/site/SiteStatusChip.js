import {SITE_STATUS_LABELS} from '../../constants/statusBadges';
import StatusChip from '../StatusChip';

export default function SiteStatusChip({status}) {
  return <StatusChip label={SITE_STATUS_LABELS[status]} />;
}
