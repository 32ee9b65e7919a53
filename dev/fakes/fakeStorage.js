/** Android cannot read a row that is larger than its CursorWindow. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** SQLite's limit on the variables of one statement. */
const MAX_KEYS_PER_CALL = 999;

function assertKeyCount(keys) {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(
      `Storage call has ${keys.length} keys; the limit is ${MAX_KEYS_PER_CALL}`,
    );
  }
}

function assertStorable([key, value]) {
  if (typeof value !== 'string') {
    throw new TypeError(`Value of key "${key}" is not a string`);
  }
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(
      `Value of key "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`,
    );
  }
}

/** In-memory storage with a phone's limits. */
export function createFakeStorage({initialEntries = {}} = {}) {
  const values = new Map(Object.entries(initialEntries));
  let areReadsFailing = false;
  let areWritesFailing = false;
  let readPause;
  let endReadPause;

  async function waitUntilReadable() {
    await readPause;
    if (areReadsFailing) {
      throw new Error('Simulated storage read failure');
    }
  }

  function assertWritable() {
    if (areWritesFailing) {
      throw new Error('Simulated storage write failure');
    }
  }

  return {
    async getAllKeys() {
      await waitUntilReadable();
      return [...values.keys()];
    },
    async getMany(keys) {
      await waitUntilReadable();
      assertKeyCount(keys);
      // Assigned one by one, as AsyncStorage does: the benchmark times this call.
      const valuesByKey = {};
      for (const key of keys) {
        valuesByKey[key] = values.get(key) ?? null;
      }
      return valuesByKey;
    },
    async setMany(valuesByKey) {
      const entries = Object.entries(valuesByKey);
      assertWritable();
      assertKeyCount(entries);
      entries.forEach(assertStorable);
      entries.forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      assertWritable();
      assertKeyCount(keys);
      keys.forEach(key => values.delete(key));
    },

    getEntries: () => Object.fromEntries(values),
    pauseReads() {
      readPause = new Promise(resolve => {
        endReadPause = resolve;
      });
    },
    resumeReads: () => endReadPause(),
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
  };
}
