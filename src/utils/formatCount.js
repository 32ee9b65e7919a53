/** Returns "1 site" or "2 sites" for a `noun` with a regular plural. */
export default function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
