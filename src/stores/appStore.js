// Which wedding is open on this device.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { LOCAL_USER_ID } from '../domain/ids';
import { buildWeddingOperation } from '../domain/weddingSetup';
import { isSameWedding, listStoredWeddings } from '../services/storage/weddingCatalog';
import { openLocalWorkspaceStore } from './localWorkspaceStore';

const NO_WEDDING = { workspaceStore: null, loadError: null };

/** Creates the root store. `status` is `loading`, `welcome`, `ready` or `unreadable`. */
export function createAppStore(services, { settingsStore }) {
  const mutex = new Mutex();

  async function findLaunchWedding() {
    const { activeWedding } = settingsStore.getState().settings;
    if (activeWedding) return activeWedding;
    const weddings = await listStoredWeddings(services.keyValueStorage);
    return weddings.find(({ userId }) => userId === LOCAL_USER_ID) ?? null;
  }

  async function openWorkspaceStore(wedding) {
    const workspaceStore = await openLocalWorkspaceStore(services, wedding);
    if (!workspaceStore.getState().records.getWorkspace()) {
      throw new Error(`Storage holds no workspace record for workspaceId ${wedding.workspaceId}`);
    }
    return workspaceStore;
  }

  return createStore((set, get) => {
    async function showWorkspace(workspaceStore) {
      const { wedding } = workspaceStore.getState();
      const { settings, updateSettings } = settingsStore.getState();
      // A full disk must not stop a readable wedding from opening.
      if (!isSameWedding(settings.activeWedding, wedding))
        await updateSettings({ activeWedding: wedding }).catch(() => {});
      await get().workspaceStore?.getState().closeWorkspace();
      set({ status: 'ready', workspaceStore, loadError: null });
    }

    return {
      status: 'loading',
      ...NO_WEDDING,

      /** Loads the settings and the last open wedding. A failure sets the `unreadable` status. */
      startApp: () =>
        mutex.runExclusive(async () => {
          try {
            await settingsStore.getState().loadSettings();
            const wedding = await findLaunchWedding();
            if (wedding) await showWorkspace(await openWorkspaceStore(wedding));
            else set({ status: 'welcome', ...NO_WEDDING });
          } catch (error) {
            set({ status: 'unreadable', workspaceStore: null, loadError: error });
          }
        }),

      /** Switches to `wedding` (`{ userId, workspaceId }`). On failure, the open wedding stays open. */
      openWedding: (wedding) =>
        mutex.runExclusive(async () => {
          if (isSameWedding(get().workspaceStore?.getState().wedding, wedding)) return;
          await showWorkspace(await openWorkspaceStore(wedding));
        }),

      /** Creates the local wedding `workspaceId` from the setup form's `values` and opens it. */
      createWedding: (workspaceId, values) =>
        mutex.runExclusive(async () => {
          const workspaceStore = await openLocalWorkspaceStore(services, {
            userId: LOCAL_USER_ID,
            workspaceId,
          });
          const { records, submitOperation } = workspaceStore.getState();
          // An earlier attempt may have reached the disk although it reported failure.
          if (!records.getWorkspace())
            await submitOperation(buildWeddingOperation(workspaceId, values));
          await showWorkspace(workspaceStore);
        }),

      /** Finishes the open wedding's writes and stops its background work. */
      stopApp: () => mutex.runExclusive(() => get().workspaceStore?.getState().closeWorkspace()),
    };
  });
}
