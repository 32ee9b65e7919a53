import useLatestHistoryEntry from '../../hooks/useLatestHistoryEntry';
import {formatDayAndTime} from '../../utils/time';
import AppText from '../AppText';

/** Explains why the PMU's settings are unconfirmed, if the cause is known. */
export default function UnconfirmedReason({site}) {
  const cause = useLatestHistoryEntry(
    site.id,
    entry => entry.mismatched || entry.type === 'pmuReplaced',
  );
  const reason = describeReason(site, cause);
  return reason && <AppText>{reason}</AppText>;
}

function describeReason(site, cause) {
  if (site.confirmedConfiguration) {
    return 'The last write to this PMU was not confirmed or did not sync, so it may hold other settings.';
  }
  if (!cause) {
    return null;
  }
  const time = formatDayAndTime(cause.at);
  return cause.mismatched
    ? `The PMU reported version ${cause.deviceVersion} (${time}). It was reset or changed outside Amptap.`
    : `The PMU was replaced (${time}). The new unit needs the site's settings.`;
}
