import {formatDayHeading} from './time';

const SCAN_SUMMARIES = {
  ok: {icon: 'radio', tone: 'neutral', title: 'Scanned · PMU OK'},
  fault: {icon: 'warning', tone: 'error', title: 'Scanned · PMU fault'},
  unknown: {icon: 'radio', tone: 'neutral', title: 'Scanned · status unknown'},
};

/** Returns `{icon, tone, title, detail?}` for a HistoryEntry. */
export function describeHistoryEntry(entry) {
  const versionSuffix = entry.version ? ` · version\u00a0${entry.version}` : '';
  switch (entry.type) {
    case 'created':
      return {
        icon: 'flash',
        tone: 'accent',
        title: `Site set up${versionSuffix}`,
      };
    case 'configChanged':
      return {
        icon: 'options-outline',
        tone: 'accent',
        title: `Configuration changed${versionSuffix}`,
      };
    case 'configApplied':
      return {
        icon: 'checkmark-circle',
        tone: 'success',
        title: `Applied to PMU${versionSuffix}`,
      };
    case 'scanned':
      return {
        ...SCAN_SUMMARIES[entry.pmuStatus],
        detail: entry.mismatched
          ? `The PMU reported version ${entry.deviceVersion}, which is not the one last applied.`
          : undefined,
      };
    case 'pmuReplaced':
      return {icon: 'swap-horizontal', tone: 'info', title: 'PMU replaced'};
    case 'decommissioned':
      return {
        icon: 'archive-outline',
        tone: 'neutral',
        title: 'Decommissioned',
        detail: entry.note,
      };
    case 'syncFailed':
      return {
        icon: 'cloud-offline',
        tone: 'error',
        title: 'Sync failed',
        detail: entry.note,
      };
    default:
      // A newer server can send a type that this version of the app predates.
      return {icon: 'ellipse-outline', tone: 'neutral', title: 'Site updated'};
  }
}

/**
 * Returns a list row for each of `entries`, which are in time order. Only the
 * first row of a day has a `dayHeading`.
 */
export function buildTimelineRows(entries) {
  const headings = entries.map(entry => formatDayHeading(entry.at));
  return entries.map((entry, index) => ({
    id: entry.id,
    entry,
    dayHeading:
      headings[index] === headings[index - 1] ? null : headings[index],
    isLastOfDay: headings[index] !== headings[index + 1],
  }));
}
