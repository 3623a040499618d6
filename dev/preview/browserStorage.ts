import * as database from 'idb-keyval';
import type { KeyValueStorage, SecureStorage } from '../../src/services/storage';

export function createBrowserStorage(databaseName: string): KeyValueStorage & SecureStorage {
  const store = database.createStore(databaseName, 'values');
  return {
    getAllKeys: () => database.keys<string>(store),
    async getMany(keys) {
      const values = await database.getMany<string | undefined>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => database.setMany(Object.entries(entries), store),
    removeMany: keys => database.delMany(keys, store),
    getItem: async key => (await database.get<string>(key, store)) ?? null,
    setItem: (key, value) => database.set(key, value, store),
    removeItem: key => database.del(key, store),
  };
}
