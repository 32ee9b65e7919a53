import {NativeModules} from 'react-native';

import {createFakeStorage} from '../../../dev/fakes/fakeStorage';

/** Gives AsyncStorage an empty database with a phone's limits. */
export function installNativeStorage() {
  const storage = createFakeStorage();

  Object.assign(NativeModules.RNAsyncStorage, {
    getKeys: storage.getAllKeys,
    async getValues(_databaseName, keys) {
      const entries = Object.entries(await storage.getMany(keys));
      return entries.map(([key, value]) => ({key, value}));
    },
    setValues: (_databaseName, rows) =>
      storage.setMany(
        Object.fromEntries(rows.map(row => [row.key, row.value])),
      ),
    removeValues: (_databaseName, keys) => storage.removeMany(keys),
  });
}
