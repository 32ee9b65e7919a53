import {putRow} from '../persistence/tables';
import {
  createConfiguration,
  createConfirmedConfiguration,
} from './projectConfigurationItems';
import {attachPmuRow, detachPmuRow} from './projectPmuItems';

export function projectCreateSite(records, item, userId) {
  const {payload, createdAt} = item;
  if (records.sites[payload.siteId]) {
    return [];
  }
  const configuration = createConfiguration(item, payload.version, userId);
  const site = {
    id: payload.siteId,
    customerId: payload.customerId,
    name: payload.name,
    address: payload.address,
    lat: payload.lat ?? null,
    lng: payload.lng ?? null,
    pmuSerial: payload.pmuSerial,
    status: 'active',
    installedAt: createdAt,
    decommissionedAt: null,
    lastReadAt: payload.reading ? createdAt : null,
    confirmedConfiguration: createConfirmedConfiguration(
      configuration,
      payload.confirmedDeviceVersion,
    ),
  };
  return [
    putRow('sites', site.id, site),
    putRow('configurations', site.id, configuration),
    attachPmuRow(records, payload),
  ];
}

export function projectUpdateSite(records, {payload}) {
  const {siteId, ...fields} = payload;
  const site = records.sites[siteId];
  return site?.status === 'active'
    ? [putRow('sites', siteId, {...site, ...fields})]
    : [];
}

export function projectDecommissionSite(records, {payload, createdAt}) {
  const site = records.sites[payload.siteId];
  if (site?.status !== 'active') {
    return [];
  }
  return [
    putRow('sites', site.id, {
      ...site,
      status: 'decommissioned',
      decommissionedAt: createdAt,
    }),
    detachPmuRow(records, site.pmuSerial),
  ];
}

export function projectReplacePmu(records, {payload, createdAt}) {
  const site = records.sites[payload.siteId];
  if (
    site?.status !== 'active' ||
    site.pmuSerial !== payload.previousPmuSerial
  ) {
    return [];
  }
  return [
    putRow('sites', site.id, {
      ...site,
      pmuSerial: payload.pmuSerial,
      lastReadAt: payload.reading ? createdAt : null,
      confirmedConfiguration: null,
    }),
    detachPmuRow(records, site.pmuSerial),
    attachPmuRow(records, payload),
  ];
}
