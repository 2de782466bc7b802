// Which wedding is open on this device, and for which account.

import { Mutex } from 'async-mutex';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import unionWith from 'lodash/unionWith';
import { createStore } from 'zustand/vanilla';
import { LOCAL_USER_ID } from '../domain/ids';
import { buildWeddingOperation } from '../domain/weddingSetup';
import {
  isLocalWedding,
  isSameWedding,
  listStoredWeddings,
  readWorkspaceRecord,
  removeStoredWedding,
} from '../services/storage/weddingCatalog';
import { startFileCleanup } from './fileCleanup';
import { createWorkspacePool } from './workspacePool';

function getStatus(workspaceStore) {
  if (!workspaceStore) return 'welcome';
  return workspaceStore.getState().records.getWorkspace() ? 'ready' : 'downloading';
}

/**
 * Creates the root store. `status` is `loading`, `welcome`, `ready`, `unreadable`, or `downloading`
 * while the open family wedding has not finished its first sync.
 */
export function createAppStore(services, { settingsStore }) {
  const { keyValueStorage } = services;
  const mutex = new Mutex();
  const pool = createWorkspacePool(services);
  const { loadSettings, updateSettings } = settingsStore.getState();
  const getSettings = () => settingsStore.getState().settings;
  let releaseOpenStore = null;

  function canOpen(wedding) {
    return isLocalWedding(wedding) || wedding.userId === getSettings().account?.userId;
  }

  async function listOpenableWeddings() {
    const weddings = (await listStoredWeddings(keyValueStorage)).filter(canOpen);
    return differenceWith(weddings, getSettings().discardedWeddings, isSameWedding);
  }

  function listWeddingsToSyncExcept(weddings) {
    return differenceWith(getSettings().weddingsToSync, weddings, isSameWedding);
  }

  // Deleting takes many writes, so the settings name a discarded wedding until it is gone.
  async function deleteDiscardedWeddings() {
    const { discardedWeddings } = getSettings();
    for (const wedding of discardedWeddings) {
      await pool.closeStores((other) => isSameWedding(other, wedding));
      await removeStoredWedding(keyValueStorage, wedding);
    }
    if (discardedWeddings.length > 0) await updateSettings({ discardedWeddings: [] });
  }

  async function saveActiveWedding(wedding) {
    const { activeWedding, weddingsToSync } = getSettings();
    const familyWeddings = isLocalWedding(wedding) ? [] : [wedding];
    const changes = {
      activeWedding: wedding,
      weddingsToSync: unionWith(weddingsToSync, familyWeddings, isSameWedding),
    };
    if (!isEqual(changes, { activeWedding, weddingsToSync })) await updateSettings(changes);
  }

  async function runWithWorkspace(wedding, runTask) {
    if (!canOpen(wedding)) throw new Error(`userId ${wedding.userId} is not signed in`);
    const workspaceStore = await pool.acquireStore(wedding);
    try {
      return await runTask(workspaceStore);
    } finally {
      await pool.releaseStore(workspaceStore);
    }
  }

  return createStore((set, get) => {
    const isOpenWedding = (wedding) =>
      isSameWedding(get().workspaceStore?.getState().wedding, wedding);

    // The previous store is released last, so that background sync can acquire it without a reload.
    async function showWedding(wedding) {
      const workspaceStore = wedding && (await pool.acquireStore(wedding));
      const releasePreviousStore = releaseOpenStore;
      const unsubscribe = workspaceStore?.subscribe(() => {
        if (get().status !== getStatus(workspaceStore)) set({ status: getStatus(workspaceStore) });
      });
      releaseOpenStore = async () => {
        unsubscribe?.();
        if (workspaceStore) await pool.releaseStore(workspaceStore);
      };
      set({ status: getStatus(workspaceStore), workspaceStore, loadError: null });
      await releasePreviousStore?.();
    }

    function activateWedding(wedding) {
      return runWithWorkspace(wedding, async (workspaceStore) => {
        if (isLocalWedding(wedding) && !workspaceStore.getState().records.getWorkspace()) {
          throw new Error(
            `Storage holds no workspace record for workspaceId ${wedding.workspaceId}`,
          );
        }
        // A full disk must not stop a readable wedding from opening.
        await saveActiveWedding(wedding).catch(() => {});
        await showWedding(wedding);
      });
    }

    async function showActiveWedding() {
      const { activeWedding } = getSettings();
      const wedding =
        activeWedding && canOpen(activeWedding)
          ? activeWedding
          : (await listOpenableWeddings()).find(isLocalWedding);
      await (wedding ? activateWedding(wedding) : showWedding(null));
    }

    async function showLoadError(error) {
      await releaseOpenStore?.();
      releaseOpenStore = null;
      set({ status: 'unreadable', workspaceStore: null, loadError: error });
    }

    // One settings write decides the outcome; if the rest is interrupted, the next launch does it.
    async function applySettings(changes, weddingsToDiscard = []) {
      const discardedWeddings = [...getSettings().discardedWeddings, ...weddingsToDiscard];
      const { activeWedding } = { ...getSettings(), ...changes };
      const isDiscarded = discardedWeddings.some((other) => isSameWedding(other, activeWedding));
      await updateSettings({
        ...changes,
        discardedWeddings,
        activeWedding: isDiscarded ? null : activeWedding,
        weddingsToSync: listWeddingsToSyncExcept(discardedWeddings),
      });
      await showActiveWedding().catch(showLoadError);
      await pool.closeStores((wedding) => !canOpen(wedding));
      await deleteDiscardedWeddings().catch(() => {});
    }

    async function describeWedding(wedding) {
      const loadedStore = pool.findStore(wedding);
      const isOpen = isOpenWedding(wedding);
      // An unreadable wedding is listed without a name.
      const workspace = loadedStore
        ? loadedStore.getState().records.getWorkspace()
        : await readWorkspaceRecord(keyValueStorage, wedding).catch(() => null);
      return { wedding, name: workspace?.name ?? null, isFamily: !isLocalWedding(wedding), isOpen };
    }

    return {
      status: 'loading',
      workspaceStore: null,
      loadError: null,
      // True between `startApp` and `stopApp`.
      isRunning: false,

      /** Loads the settings and the last open wedding. A failure sets the `unreadable` status. */
      startApp: () =>
        mutex.runExclusive(async () => {
          const finishCleanup = get().status === 'loading' ? startFileCleanup(services) : null;
          await loadSettings().then(showActiveWedding).catch(showLoadError);
          set({ isRunning: true });
          await deleteDiscardedWeddings().catch(() => {});
          await finishCleanup?.(get());
        }),

      /** Resolves when the launch, with its file clean-up, and every earlier action have finished. */
      waitUntilIdle: () => mutex.waitForUnlock(),

      /** Switches to `wedding` (`{ userId, workspaceId }`). On failure, the open wedding stays open. */
      openWedding: (wedding) =>
        mutex.runExclusive(async () => {
          await deleteDiscardedWeddings();
          await activateWedding(wedding);
        }),

      /** Leaves the open family wedding for a local one, or for the `welcome` status. */
      closeWedding: () => mutex.runExclusive(() => applySettings({ activeWedding: null })),

      /** Creates the local wedding `workspaceId` from the setup form's `values` and opens it. */
      createWedding: (workspaceId, values) =>
        mutex.runExclusive(() =>
          runWithWorkspace({ userId: LOCAL_USER_ID, workspaceId }, async (workspaceStore) => {
            const { wedding, records, submitOperation } = workspaceStore.getState();
            // An earlier attempt may have reached the disk although it reported failure.
            if (!records.getWorkspace())
              await submitOperation(buildWeddingOperation(workspaceId, values));
            await activateWedding(wedding);
          }),
        ),

      /** Deletes `weddings` from this device, and opens `nextWedding` if it is given. */
      discardWeddings: (weddings, nextWedding) =>
        mutex.runExclusive(() =>
          applySettings(nextWedding ? { activeWedding: nextWedding } : {}, weddings),
        ),

      /** Forgets the signed-in account and closes its weddings; the arguments are as above. */
      clearAccount: (weddingsToDiscard, nextWedding) =>
        mutex.runExclusive(() =>
          applySettings(
            { account: null, ...(nextWedding && { activeWedding: nextWedding }) },
            weddingsToDiscard,
          ),
        ),

      /** Removes `wedding` from the `weddingsToSync` setting, unless it has been opened again. */
      markWeddingSent: (wedding) =>
        mutex.runExclusive(async () => {
          if (!isOpenWedding(wedding))
            await updateSettings({ weddingsToSync: listWeddingsToSyncExcept([wedding]) });
        }),

      /** Resolves to `{ wedding, name, isFamily, isOpen }` for each stored wedding that can be opened. */
      listWeddings: async () =>
        sortBy(await Promise.all((await listOpenableWeddings()).map(describeWedding)), 'name'),

      /** Resolves to `runTask(workspaceStore)` for `wedding`, which need not be the open one. */
      runWithWorkspace,

      /** Finishes every wedding's writes and stops all background work. */
      stopApp: () =>
        mutex.runExclusive(async () => {
          set({ isRunning: false });
          await releaseOpenStore?.();
          releaseOpenStore = null;
          await pool.closeStores(() => true);
        }),
    };
  });
}
