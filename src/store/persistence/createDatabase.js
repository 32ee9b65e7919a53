import {createBatchedStorage} from './batchedStorage';
import StorageError from './StorageError';
import {
  getRowKey,
  getTablePrefix,
  groupKeysByTable,
  SESSION_KEY,
} from './storageKeys';

/** Stores the session and each user's tables, one key a row. */
export function createDatabase(storageService) {
  const storage = createBatchedStorage(storageService);
  let lastTask = Promise.resolve();

  /** Runs `task` after all earlier ones: unawaited storage writes are unordered. */
  function runExclusively(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  async function readJsonValues(keys) {
    const values = await storage.readValues(keys);
    try {
      return values.map(value => JSON.parse(value));
    } catch (cause) {
      throw new StorageError('getMany', cause);
    }
  }

  async function readTable(prefix, keys) {
    const values = await readJsonValues(keys);
    const rows = {};
    const tombstoneKeys = [];
    keys.forEach((key, index) => {
      if (values[index] === null) {
        tombstoneKeys.push(key);
      } else {
        rows[key.slice(prefix.length)] = values[index];
      }
    });
    await storage.removeKeys(tombstoneKeys);
    return rows;
  }

  async function readTables(userId, tableNames) {
    const keysByTable = groupKeysByTable(userId, await storage.listKeys());
    const tables = {};
    for (const table of tableNames) {
      tables[table] = await readTable(
        getTablePrefix(userId, table),
        keysByTable[table] ?? [],
      );
    }
    return tables;
  }

  function readRows(userId, table, rowIds) {
    return readJsonValues(rowIds.map(rowId => getRowKey(userId, table, rowId)));
  }

  // A set and a remove cannot share a transaction, so a deleted row is written
  // as null, and readTable removes its key.
  function writeRows(userId, rowChanges) {
    return storage.writeEntries(
      rowChanges.map(({table, rowId, value}) => [
        getRowKey(userId, table, rowId),
        JSON.stringify(value),
      ]),
    );
  }

  async function removeTables(userId, tableNames) {
    const keysByTable = groupKeysByTable(userId, await storage.listKeys());
    for (const table of tableNames) {
      await storage.removeKeys(keysByTable[table] ?? []);
    }
  }

  async function readSession() {
    const [session] = await readJsonValues([SESSION_KEY]);
    return session;
  }

  function writeSession(session) {
    return storage.writeEntries([[SESSION_KEY, JSON.stringify(session)]]);
  }

  function removeSession() {
    return storage.removeKeys([SESSION_KEY]);
  }

  return {
    runExclusively,
    readTables,
    readRows,
    writeRows,
    removeTables,
    readSession,
    writeSession,
    removeSession,
  };
}
