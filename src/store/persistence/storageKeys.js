// Raise FORMAT_VERSION only together with a migration of the stored keys.
const FORMAT_VERSION = 1;
const KEY_PREFIX = `v${FORMAT_VERSION}`;

export const SESSION_KEY = `${KEY_PREFIX}/session`;

function getUserPrefix(userId) {
  return `${KEY_PREFIX}/${userId}/`;
}

export function getTablePrefix(userId, table) {
  return `${getUserPrefix(userId)}${table}/`;
}

export function getRowKey(userId, table, rowId) {
  return getTablePrefix(userId, table) + rowId;
}

/** Returns those of `keys` that belong to the user, by table name. */
export function groupKeysByTable(userId, keys) {
  const prefix = getUserPrefix(userId);
  const keysByTable = {};
  for (const key of keys) {
    if (key.startsWith(prefix)) {
      const table = key.slice(prefix.length, key.indexOf('/', prefix.length));
      keysByTable[table] ??= [];
      keysByTable[table].push(key);
    }
  }
  return keysByTable;
}
