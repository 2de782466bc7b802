// An in-memory stand-in for AsyncStorage, with Android's row limit and injectable write failures.

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const encoder = new TextEncoder();

/** Creates the storage. While `writeError` is set, `setItem` rejects with it, as on a full disk. */
export function createMemoryKeyValueStorage(entries = []) {
  const valuesByKey = new Map(entries);

  function readValue(key) {
    const value = valuesByKey.get(key) ?? null;
    if (value !== null && encoder.encode(value).length > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return value;
  }

  const storage = {
    valuesByKey,
    writeError: null,
    getAllKeys: async () => [...valuesByKey.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async setItem(key, value) {
      if (storage.writeError) throw storage.writeError;
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
  return storage;
}
