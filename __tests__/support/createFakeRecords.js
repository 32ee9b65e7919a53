import {pickSettings} from '../../src/pmu/settings';
import {buildHistoryEntries} from '../../src/store/history/historyEntries';
import {createEmptyHistory} from '../../src/store/history/historyRows';
import {projectOutbox} from '../../src/store/records/projectOutbox';
import {isSitePendingDevice} from '../../src/store/sites/syncStateSelectors';

const COLLECTIONS = [
  'companies',
  'users',
  'customers',
  'sites',
  'pmus',
  'configurations',
  'configChanges',
  'events',
];

/**
 * The fake API's records and change feed. It applies items with the app's own
 * projection; __tests__/integration checks that against the real server.
 */
export function createFakeRecords() {
  const records = Object.fromEntries(COLLECTIONS.map(name => [name, {}]));
  let changeCount = 0;

  const getCursor = () =>
    `2027-01-01T00:00:00.${String(changeCount).padStart(6, '0')}Z`;

  function putRecord(collection, key, record) {
    changeCount += 1;
    records[collection][key] = {...record, updatedAt: getCursor()};
  }

  function applyItem(item, userId) {
    const configuration = records.configurations[item.payload.siteId];
    const baseSettings = configuration && pickSettings(configuration);
    const projected = projectOutbox(records, [item], userId);
    for (const collection of COLLECTIONS) {
      Object.entries(projected[collection])
        .filter(([key, record]) => record !== records[collection][key])
        .forEach(([key, record]) => putRecord(collection, key, record));
    }
    Object.values(records.sites).forEach(updateSyncState);
    buildHistoryEntries(
      createEmptyHistory(),
      [{...item, baseSettings}],
      userId,
    ).forEach(entry => putHistory({...entry, siteId: item.payload.siteId}));
  }

  function updateSyncState(site) {
    const {configurations, pmus} = records;
    const syncState = isSitePendingDevice(site, configurations, pmus)
      ? 'pendingDevice'
      : 'synced';
    if (site.syncState !== syncState) {
      putRecord('sites', site.id, {...site, syncState});
    }
  }

  function putHistory({diff, settings, appliedToDevice, ...event}) {
    const {id, siteId, userId, at, version} = event;
    if (settings) {
      putRecord('configChanges', id, {
        id,
        siteId,
        userId,
        diff,
        settings,
        appliedToDevice,
        fromVersion: event.type === 'created' ? 0 : version - 1,
        toVersion: version,
        createdAt: at,
      });
    }
    if (event.type !== 'configChanged') {
      putRecord('events', id, event);
    }
  }

  function listChanges(since = '') {
    return Object.fromEntries(
      COLLECTIONS.map(name => [
        name,
        Object.values(records[name]).filter(record => record.updatedAt > since),
      ]),
    );
  }

  return {records, getCursor, putRecord, applyItem, listChanges};
}
