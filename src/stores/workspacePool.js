// The open workspace stores. A wedding's log allows one writer, so its users share one store.

import { Mutex } from 'async-mutex';
import { getWeddingPrefix } from '../services/storage/storageFormat';
import { isLocalWedding } from '../services/storage/weddingCatalog';
import { openFamilyWorkspaceStore } from './familyWorkspaceStore';
import { openLocalWorkspaceStore } from './localWorkspaceStore';

/** Creates a reference-counted pool. Pair every `acquireStore` with a `releaseStore`. */
export function createWorkspacePool(services) {
  const mutex = new Mutex();
  const entriesByPrefix = new Map();

  async function closeEntry(prefix) {
    const entry = entriesByPrefix.get(prefix);
    entriesByPrefix.delete(prefix);
    await entry?.store.getState().closeWorkspace();
  }

  return {
    acquireStore: (wedding) =>
      mutex.runExclusive(async () => {
        const prefix = getWeddingPrefix(wedding);
        if (!entriesByPrefix.has(prefix)) {
          const openStore = isLocalWedding(wedding)
            ? openLocalWorkspaceStore
            : openFamilyWorkspaceStore;
          const store = await openStore(services, wedding);
          entriesByPrefix.set(prefix, { store, referenceCount: 0 });
        }
        const entry = entriesByPrefix.get(prefix);
        entry.referenceCount += 1;
        return entry.store;
      }),

    releaseStore: (store) =>
      mutex.runExclusive(async () => {
        const prefix = getWeddingPrefix(store.getState().wedding);
        const entry = entriesByPrefix.get(prefix);
        if (entry?.store !== store) return;
        entry.referenceCount -= 1;
        if (entry.referenceCount === 0) await closeEntry(prefix);
      }),

    /** Returns the store of `wedding` if it is loaded, without acquiring it. */
    findStore: (wedding) => entriesByPrefix.get(getWeddingPrefix(wedding))?.store,

    /** Closes the store of each wedding that satisfies `predicate`, whoever holds it. */
    closeStores: (predicate) =>
      mutex.runExclusive(async () => {
        for (const [prefix, { store }] of entriesByPrefix) {
          if (predicate(store.getState().wedding)) await closeEntry(prefix);
        }
      }),
  };
}
