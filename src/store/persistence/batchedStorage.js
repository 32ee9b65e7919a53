import StorageError from './StorageError';

// SQLite on Android binds at most 999 variables in one statement.
const MAX_KEYS_PER_CALL = 900;

/** Wraps the storage service: any number of keys, failures as StorageError. */
export function createBatchedStorage(storage) {
  async function callStorage(operation, ...parameters) {
    try {
      return await storage[operation](...parameters);
    } catch (cause) {
      throw new StorageError(operation, cause);
    }
  }

  return {
    listKeys: () => callStorage('getAllKeys'),

    /** Resolves with the value of each key in order, null where absent. */
    async readValues(keys) {
      const values = [];
      for (const batch of splitIntoBatches(keys)) {
        const valuesByKey = await callStorage('getMany', batch);
        values.push(...batch.map(key => valuesByKey[key]));
      }
      return values;
    },

    /** Writes `[key, value]` pairs in order; the last 900 are one transaction. */
    async writeEntries(entries) {
      for (const batch of splitIntoBatches(entries)) {
        await callStorage('setMany', Object.fromEntries(batch));
      }
    },

    async removeKeys(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await callStorage('removeMany', batch);
      }
    },
  };
}

/** Splits from the end, so that only the first batch can be short. */
function splitIntoBatches(elements) {
  const batches = [];
  for (let end = elements.length; end > 0; end -= MAX_KEYS_PER_CALL) {
    batches.unshift(elements.slice(Math.max(0, end - MAX_KEYS_PER_CALL), end));
  }
  return batches;
}
