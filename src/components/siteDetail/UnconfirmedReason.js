import useLatestHistoryEntry from '../../hooks/useLatestHistoryEntry';
import {formatDayAndTime} from '../../utils/time';
import AppText from '../AppText';

/** Says why `site` has no settings that its PMU is known to hold. */
export default function UnconfirmedReason({site}) {
  const cause = useLatestHistoryEntry(
    site.id,
    entry => entry.mismatched || entry.type === 'pmuReplaced',
  );
  return <AppText>{describeReason(site, cause)}</AppText>;
}

function describeReason(site, cause) {
  if (site.confirmedConfiguration) {
    return 'The last write to this PMU was not confirmed or not kept, so it may hold other settings.';
  }
  if (!cause) {
    return 'These settings have yet to reach the PMU.';
  }
  const time = formatDayAndTime(cause.at);
  return cause.mismatched
    ? `The PMU reported version ${cause.deviceVersion} (${time}). It was reset or changed outside Amptap.`
    : `The PMU was replaced (${time}). The new unit needs the site's settings.`;
}
