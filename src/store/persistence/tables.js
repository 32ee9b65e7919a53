// The stored state is a set of tables, each an object from row id to a JSON
// value. docs/architecture.md describes each table's rows.

/** The server's records, with the field that identifies a row. */
export const RECORD_ID_FIELDS = Object.freeze({
  companies: 'id',
  users: 'id',
  customers: 'id',
  pmus: 'serial',
  // Before sites: a write that is cut short leaves no site without its settings.
  configurations: 'siteId',
  sites: 'id',
});

/** Stored per site and read on demand, so not part of `state.tables`. */
export const HISTORY_TABLE = 'history';

/**
 * What the server can send again. The cursor's table is first, so that a
 * removal that is cut short never leaves the cursor ahead of its records.
 */
export const CACHE_TABLES = [
  'changeFeed',
  ...Object.keys(RECORD_ID_FIELDS).reverse(),
  HISTORY_TABLE,
];

/** What exists only on this phone. */
const LOCAL_TABLES = [
  'outbox',
  'setupDrafts',
  'configurationDrafts',
  'unconfirmedWrites',
];

export const ALL_TABLES = [...CACHE_TABLES, ...LOCAL_TABLES];

export const IN_MEMORY_TABLES = ALL_TABLES.filter(
  table => table !== HISTORY_TABLE,
);

export function putRow(table, rowId, value) {
  return {table, rowId, value};
}

export function deleteRow(table, rowId) {
  return {table, rowId, value: null};
}
