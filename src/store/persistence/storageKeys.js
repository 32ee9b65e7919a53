// Raise FORMAT_VERSION only together with a migration of the stored keys.
const FORMAT_VERSION = 1;
const KEY_PREFIX = `v${FORMAT_VERSION}`;

export const SESSION_KEY = `${KEY_PREFIX}/session`;

export function getTablePrefix(userId, table) {
  return `${KEY_PREFIX}/${userId}/${table}/`;
}

export function getRowKey(userId, table, rowId) {
  return getTablePrefix(userId, table) + rowId;
}
