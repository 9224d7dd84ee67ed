import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/db/key-value-storage';

const store = createStore('courtjot-storage', 'values');

export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries as [string, string][], store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
  getAllKeys: () => keys<string>(store),
};
