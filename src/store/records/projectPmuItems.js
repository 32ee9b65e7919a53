import {isReadingMismatched} from '../../pmu/versions';
import {putRow} from '../persistence/tables';

export function projectWriteAttempt(records, {payload}) {
  const pmu = getPmuOrDefault(records, payload.pmuSerial);
  const maxAttemptedDeviceVersion = Math.max(
    pmu.maxAttemptedDeviceVersion,
    payload.attemptedDeviceVersion,
  );
  return [updatePmuRow(records, pmu.serial, {maxAttemptedDeviceVersion})];
}

export function projectReading(records, {payload, createdAt}) {
  const {siteId, pmuSerial, reading, expectedDeviceVersion} = payload;
  const site = records.sites[siteId];
  if (site?.status !== 'active' || site.pmuSerial !== pmuSerial) {
    return [];
  }
  const isMismatched = isReadingMismatched({
    confirmedConfiguration: site.confirmedConfiguration,
    expectedDeviceVersion,
    reportedDeviceVersion: reading.reportedDeviceVersion,
  });
  const isLatest =
    !site.lastReadAt || Date.parse(createdAt) >= Date.parse(site.lastReadAt);
  return [
    putRow('sites', siteId, {
      ...site,
      ...(isLatest && {lastReadAt: createdAt}),
      ...(isMismatched && {confirmedConfiguration: null}),
    }),
    updatePmuRow(records, pmuSerial, isLatest ? toPmuFields(reading) : {}),
  ];
}

/** The row that puts a PMU on a site, from a createSite or replacePmu payload. */
export function attachPmuRow(records, {siteId, pmuSerial, reading}) {
  // The server will refuse a PMU that is on another site, whose record stands.
  const isFree = getPmuOrDefault(records, pmuSerial).siteId === null;
  const fields = {siteId, ...(reading && toPmuFields(reading))};
  return updatePmuRow(records, pmuSerial, isFree ? fields : {});
}

export function detachPmuRow(records, serial) {
  return updatePmuRow(records, serial, {siteId: null});
}

function updatePmuRow(records, serial, fields) {
  return putRow('pmus', serial, {
    ...getPmuOrDefault(records, serial),
    ...fields,
  });
}

function getPmuOrDefault(records, serial) {
  return (
    records.pmus[serial] ?? {
      serial,
      model: null,
      firmware: null,
      siteId: null,
      lastStatus: 'unknown',
      maxAttemptedDeviceVersion: 0,
    }
  );
}

function toPmuFields({model, firmware, status}) {
  return {model, firmware, lastStatus: status};
}
