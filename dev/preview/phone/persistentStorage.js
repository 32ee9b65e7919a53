import {delMany, entries, setMany} from 'idb-keyval';

import {createFakeStorage} from '../../fakes/fakeStorage';

/** The fake storage, written through to IndexedDB so that it survives a reload. */
export async function createPersistentStorage() {
  const storage = createFakeStorage({
    initialEntries: Object.fromEntries(await entries()),
  });
  let areReadsHanging = false;

  return {
    ...storage,
    getMany: keys =>
      areReadsHanging ? new Promise(() => {}) : storage.getMany(keys),
    async setMany(valuesByKey) {
      await storage.setMany(valuesByKey);
      await setMany(Object.entries(valuesByKey));
    },
    async removeMany(keys) {
      await storage.removeMany(keys);
      await delMany(keys);
    },

    /** Keeps the app on its splash screen. */
    setReadsHanging(isHanging) {
      areReadsHanging = isHanging;
    },
  };
}
