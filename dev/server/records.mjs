// Each function posts the outbox item that the app would send for `user`.
import {randomUUID} from 'node:crypto';

const DEFAULT_SETTINGS = {
  maxLoadAmps: 32,
  gridLimitKw: 7.2,
  tariffMode: 'flat',
  backupReservePct: 20,
};

export function buildReading({
  model = 'P200',
  firmware = '2.4.1',
  pmuStatus = 'ok',
  deviceVersion = 0,
} = {}) {
  return {
    model,
    firmware,
    status: pmuStatus,
    reportedDeviceVersion: deviceVersion,
  };
}

async function fetchSiteRecords(user, siteId) {
  const {sites, configurations, pmus} = await user.fetchRecords();
  const site = sites.find(({id}) => id === siteId);
  return {
    site,
    configuration: configurations.find(record => record.siteId === siteId),
    pmu: pmus.find(({serial}) => serial === site.pmuSerial),
    deviceVersion: site.confirmedConfiguration?.deviceVersion ?? 0,
  };
}

export async function createCustomer(user, {createdAt, ...fields} = {}) {
  const payload = {
    customerId: randomUUID(),
    name: 'Priya Raman',
    address: '14 Alder Lane, Bristol',
    ...fields,
  };
  const {changedRecords} = await user.postOutboxItem(
    'createCustomer',
    payload,
    createdAt,
  );
  return changedRecords.customers[0];
}

/** With `isApplied` false, the PMU is neither read nor written. */
export async function createSite(
  user,
  {
    model,
    firmware,
    pmuStatus,
    settings,
    version = 1,
    isApplied = true,
    createdAt,
    ...fields
  },
) {
  const payload = {
    siteId: randomUUID(),
    name: 'Alder Lane garage',
    address: '14 Alder Lane, Bristol',
    pmuSerial: 'PMU-7F21A9',
    ...fields,
    version,
    settings: {...DEFAULT_SETTINGS, ...settings},
    ...(isApplied && {
      reading: buildReading({
        model,
        firmware,
        pmuStatus,
        deviceVersion: version,
      }),
      confirmedDeviceVersion: version,
    }),
  };
  const {changedRecords} = await user.postOutboxItem(
    'createSite',
    payload,
    createdAt,
  );
  return changedRecords.sites.find(({id}) => id === payload.siteId);
}

/** The payload that merges `settings` into `configuration`. */
export function buildSavePayload(
  {site, configuration, deviceVersion = 0},
  {settings, isApplied = true},
) {
  return {
    siteId: site.id,
    pmuSerial: site.pmuSerial,
    fromVersion: configuration.version,
    baseConfigurationId: configuration.id,
    settings: {
      maxLoadAmps: configuration.maxLoadAmps,
      gridLimitKw: configuration.gridLimitKw,
      tariffMode: configuration.tariffMode,
      peakStart: configuration.peakStart,
      peakEnd: configuration.peakEnd,
      backupReservePct: configuration.backupReservePct,
      ...settings,
    },
    ...(isApplied && {
      confirmedDeviceVersion:
        Math.max(configuration.version, deviceVersion) + 1,
    }),
  };
}

/** Resolves with the item's payload. */
export async function saveConfiguration(user, siteId, {createdAt, ...change}) {
  const payload = buildSavePayload(
    await fetchSiteRecords(user, siteId),
    change,
  );
  await user.postOutboxItem('saveConfiguration', payload, createdAt);
  return payload;
}

export async function confirmConfiguration(user, siteId, {createdAt}) {
  const {site, configuration, deviceVersion} = await fetchSiteRecords(
    user,
    siteId,
  );
  const payload = {
    siteId,
    pmuSerial: site.pmuSerial,
    baseConfigurationId: configuration.id,
    confirmedDeviceVersion: Math.max(configuration.version, deviceVersion + 1),
  };
  await user.postOutboxItem('confirmConfiguration', payload, createdAt);
}

export async function recordReading(user, siteId, {pmuStatus, createdAt}) {
  const {pmu, deviceVersion} = await fetchSiteRecords(user, siteId);
  const payload = {
    siteId,
    pmuSerial: pmu.serial,
    reading: buildReading({...pmu, pmuStatus, deviceVersion}),
  };
  await user.postOutboxItem('recordReading', payload, createdAt);
}
