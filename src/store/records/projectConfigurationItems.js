import {pickSettings} from '../../pmu/settings';
import {putRow} from '../persistence/tables';

export function projectSaveConfiguration(records, item, userId) {
  const site = records.sites[item.payload.siteId];
  if (site?.status !== 'active') {
    return [];
  }
  const version = item.payload.fromVersion + 1;
  const configuration = createConfiguration(item, version, userId);
  return [
    putRow('configurations', site.id, configuration),
    ...confirmSiteRow(site, configuration, item.payload),
  ];
}

export function projectConfirmConfiguration(records, {payload}) {
  const configuration = records.configurations[payload.siteId];
  return configuration?.id === payload.baseConfigurationId
    ? confirmSiteRow(records.sites[payload.siteId], configuration, payload)
    : [];
}

export function createConfiguration({id, payload, createdAt}, version, userId) {
  const {siteId, settings} = payload;
  return {id, siteId, version, ...settings, updatedBy: userId, createdAt};
}

/** Returns null if `deviceVersion` is undefined: the PMU was not written. */
export function createConfirmedConfiguration(configuration, deviceVersion) {
  if (deviceVersion === undefined) {
    return null;
  }
  const settings = pickSettings(configuration);
  return {id: configuration.id, deviceVersion, settings};
}

function confirmSiteRow(site, configuration, payload) {
  const confirmedConfiguration = createConfirmedConfiguration(
    configuration,
    payload.confirmedDeviceVersion,
  );
  return confirmedConfiguration && site?.pmuSerial === payload.pmuSerial
    ? [putRow('sites', site.id, {...site, confirmedConfiguration})]
    : [];
}
