// The part of AsyncStorage's interface that the stores use, on IndexedDB.

import { createStore, del, get, getMany, keys, set } from 'idb-keyval';

const store = createStore('toran', 'values');

/** `services.keyValueStorage` in a browser. A write resolves when its transaction has committed. */
export const keyValueStorage = {
  getAllKeys: () => keys(store),
  getItem: async (key) => (await get(key, store)) ?? null,
  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys, store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
};
