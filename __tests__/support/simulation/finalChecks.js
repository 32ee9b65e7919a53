import {pickSettings} from '../../../src/pmu/settings';
import {selectConflictSiteIds} from '../../../src/store/drafts/draftSelectors';
import {discardConfigurationDraft} from '../../../src/store/drafts/draftThunks';
import {selectHistoryEntries} from '../../../src/store/history/historySelectors';
import {loadHistory} from '../../../src/store/history/historyThunks';
import {discardOutboxItem} from '../../../src/store/outbox/outboxThunks';
import {
  selectConfigurationsBySiteId,
  selectCustomersById,
  selectPmusBySerial,
  selectSitesById,
} from '../../../src/store/records/recordSelectors';
import {selectIsPendingDevice} from '../../../src/store/sites/syncStateSelectors';
import {syncPhones} from '../realServer';

const indexBy = (records, field) =>
  Object.fromEntries(records.map(record => [record[field], record]));

/** Configuration changes can also become drafts; savedValues.js checks those. */
export function expectNoItemLost({phones, queuedItems, acceptedItems}) {
  const keptItems = phones.flatMap(phone => phone.getOutboxItems());
  const lostItems = [...queuedItems.values()].filter(
    ({id, payload}) =>
      !payload.baseConfigurationId &&
      !acceptedItems.has(id) &&
      !keptItems.some(item => item.id === id),
  );
  expect(lostItems).toEqual([]);
}

/** Syncs until every outbox is empty, discarding what the server rejects. */
export async function drainOutboxes({phones}) {
  for (const phone of phones) {
    await syncPhones(phone);
    while (phone.getOutboxItems().length > 0) {
      const [item] = phone.getOutboxItems();
      expect(item).toMatchObject({status: 'rejected'});
      await phone.dispatch(discardOutboxItem(item.id));
      await syncPhones(phone);
    }
  }
  await syncPhones(...phones);
}

export async function discardConflicts({phones}) {
  for (const phone of phones) {
    for (const siteId of phone.select(selectConflictSiteIds)) {
      await phone.dispatch(discardConfigurationDraft(siteId));
    }
  }
}

export async function scanResetPmus({phones, pmus}) {
  for (const pmu of pmus) {
    if (pmu.getSettings() === null) {
      await phones[0].scanTag(pmu);
    }
  }
  await syncPhones(...phones);
}

/** A repeated item would add a version, or bring an earlier name back. */
export function expectItemsAppliedOnce({acceptedItems, findPmu}, records) {
  for (const site of records.sites.filter(({pmuSerial}) =>
    findPmu(pmuSerial),
  )) {
    const payloads = [...acceptedItems.values()]
      .map(item => item.payload)
      .filter(payload => payload.siteId === site.id);
    const [setup, ...edits] = payloads.filter(payload => payload.settings);
    const configuration = indexBy(records.configurations, 'siteId')[site.id];

    expect(configuration.version).toBe(setup.version + edits.length);
    expect(pickSettings(configuration)).toEqual(
      (edits.at(-1) ?? setup).settings,
    );
    expect(site.name).toBe(payloads.findLast(payload => payload.name).name);
  }
}

/** A change on any other base would pass over a teammate's saved change. */
export function expectAcceptedBasesCurrent({acceptedItems}) {
  const configurationIdsBySiteId = {};
  for (const {id, payload} of acceptedItems.values()) {
    if (payload.baseConfigurationId) {
      expect(payload.baseConfigurationId).toBe(
        configurationIdsBySiteId[payload.siteId],
      );
    }
    if (payload.settings) {
      configurationIdsBySiteId[payload.siteId] = id;
    }
  }
}

export function expectSyncedSettingsOnPmus({findPmu}, records) {
  const configurations = indexBy(records.configurations, 'siteId');
  for (const {id, status, syncState, pmuSerial} of records.sites) {
    const pmu = findPmu(pmuSerial);
    if (pmu && status === 'active' && syncState === 'synced') {
      expect(pmu.getSettings()).toEqual(pickSettings(configurations[id]));
    }
  }
}

export async function expectServerRecords({findPmu}, phone, records) {
  for (const [selectRecords, serverRecords] of [
    [selectCustomersById, indexBy(records.customers, 'id')],
    [selectSitesById, indexBy(records.sites, 'id')],
    [selectPmusBySerial, indexBy(records.pmus, 'serial')],
    [selectConfigurationsBySiteId, indexBy(records.configurations, 'siteId')],
  ]) {
    expect(phone.select(selectRecords)).toEqual(serverRecords);
  }
  for (const site of records.sites.filter(({pmuSerial}) =>
    findPmu(pmuSerial),
  )) {
    expect(phone.getSyncState(site.id)).toBe(site.syncState);
    expect(phone.select(selectIsPendingDevice, site.id)).toBe(
      site.syncState === 'pendingDevice',
    );
    await expectServerHistory(phone, site.id, records);
  }
}

async function expectServerHistory(phone, siteId, {events, configChanges}) {
  const collectIds = entries => new Set(entries.map(entry => entry.id));
  const serverHistory = [...events, ...configChanges].filter(
    record => record.siteId === siteId,
  );
  await phone.dispatch(loadHistory(siteId));
  expect(collectIds(phone.select(selectHistoryEntries, siteId))).toEqual(
    collectIds(serverHistory),
  );
}
