import {HISTORY_TABLE, putRow} from '../persistence/tables';

const HISTORY_COLLECTIONS = ['configChanges', 'events'];

export function createEmptyHistory() {
  return {configChanges: [], events: []};
}

/**
 * Returns a row for each site whose stored history gains a record from
 * `changedRecords`. History records never change, so a known id is skipped.
 */
export async function buildHistoryRows(database, userId, changedRecords) {
  const additionsBySiteId = groupHistoryBySite(changedRecords);
  const siteIds = Object.keys(additionsBySiteId);
  const histories = await database.readRows(userId, HISTORY_TABLE, siteIds);
  return siteIds.flatMap((siteId, index) => {
    const history = histories[index] ?? createEmptyHistory();
    const addedCount = appendNewRecords(history, additionsBySiteId[siteId]);
    return addedCount > 0 ? [putRow(HISTORY_TABLE, siteId, history)] : [];
  });
}

function groupHistoryBySite(changedRecords) {
  const historiesBySiteId = {};
  for (const collection of HISTORY_COLLECTIONS) {
    for (const record of changedRecords[collection]) {
      historiesBySiteId[record.siteId] ??= createEmptyHistory();
      historiesBySiteId[record.siteId][collection].push(record);
    }
  }
  return historiesBySiteId;
}

function appendNewRecords(history, additions) {
  let addedCount = 0;
  for (const collection of HISTORY_COLLECTIONS) {
    const knownIds = new Set(history[collection].map(({id}) => id));
    const newRecords = additions[collection].filter(
      ({id}) => !knownIds.has(id),
    );
    history[collection].push(...newRecords);
    addedCount += newRecords.length;
  }
  return addedCount;
}
