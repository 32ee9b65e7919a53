import {describeSettings} from './settingsText';
import {formatDate, formatTime} from './time';

/**
 * Returns the `{title, message}` to share. `confirmed` and `waiting` are each
 * `{settings, version, userName, at}` or null.
 */
export default function formatSetupRecord(record) {
  const {site, pmu, companyName, customerName, confirmed, waiting} = record;
  const title = `PMU setup record: ${site.name}`;
  const paragraphs = [
    [title, companyName],
    [`Customer: ${customerName}`, `Address: ${site.address}`],
    [
      `Serial: ${site.pmuSerial}`,
      `Model: ${pmu?.model ?? 'Unknown'}`,
      `Firmware: ${pmu?.firmware ?? 'Unknown'}`,
    ],
    confirmed && formatVersion(confirmed, 'confirmed on the PMU', 'Applied'),
    waiting && formatVersion(waiting, 'NOT CONFIRMED on the PMU', 'Saved'),
  ];
  const message = paragraphs
    .filter(Boolean)
    .map(lines => lines.join('\n'))
    .join('\n\n');
  return {title, message};
}

function formatVersion({settings, version, userName, at}, status, verb) {
  return [
    `Version ${version}, ${status}`,
    ...describeSettings(settings).map(({label, text}) => `${label}: ${text}`),
    `${verb} by ${userName} on ${formatDate(at)} at ${formatTime(at)}`,
  ];
}
