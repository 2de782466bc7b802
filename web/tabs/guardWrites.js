// Ties storage writes to the tab lock.

/** Returns `keyValueStorage` with writes that reject once `lockSignal` has aborted. */
export function guardWrites(keyValueStorage, lockSignal) {
  return {
    ...keyValueStorage,
    async setItem(key, value) {
      lockSignal.throwIfAborted();
      await keyValueStorage.setItem(key, value);
    },
    async removeItem(key) {
      lockSignal.throwIfAborted();
      await keyValueStorage.removeItem(key);
    },
  };
}
