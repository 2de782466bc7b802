// Preferences of this device.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { openSettingsStorage } from '../services/storage/settingsStorage';

export const DEFAULT_SETTINGS = {
  // `{ userId, workspaceId }` of the wedding to open at launch.
  activeWedding: null,
  // 'system', 'light' or 'dark'.
  theme: 'system',
  // 'en' or 'hi'; null follows the device.
  language: null,
  areRemindersEnabled: true,
  reminderLeadDays: 2,
  // Android reports a first refusal as a permission that can still be requested.
  hasRequestedNotifications: false,
  isReminderHintDismissed: false,
  isAppLockEnabled: false,
  // Per workspace id: values such as the last used payment mode.
  preferencesByWorkspace: {},
  // `{ userId, email }` of the signed-in account.
  account: null,
  // Receipts of paid purchases that the server has not stored yet.
  unrecordedPurchases: [],
  // `{ userId, workspaceId }` of each wedding whose keys are still to be deleted.
  discardedWeddings: [],
  // `{ userId, workspaceId }` of each family wedding that may hold unsent operations or files.
  weddingsToSync: [],
  // Accounts that were deleted from this device, whose moves to the cloud can never finish.
  deletedUserIds: [],
};

/** Creates the store of device settings. */
export function createSettingsStore({ keyValueStorage }) {
  const mutex = new Mutex();
  let settingsStorage = null;

  return createStore((set, get) => {
    function saveChanges(getChanges) {
      return mutex.runExclusive(async () => {
        const settings = { ...get().settings, ...getChanges(get().settings) };
        await settingsStorage.saveSettings(settings);
        set({ settings });
      });
    }

    return {
      settings: DEFAULT_SETTINGS,
      isLoaded: false,
      // Read from the system, never stored: 'granted', 'requestable', 'blocked', or null until read.
      notificationPermission: null,

      setNotificationPermission: (notificationPermission) => set({ notificationPermission }),

      loadSettings: () =>
        mutex.runExclusive(async () => {
          settingsStorage = await openSettingsStorage(keyValueStorage);
          set({ settings: { ...DEFAULT_SETTINGS, ...settingsStorage.settings }, isLoaded: true });
        }),

      /** Stores `changes`, then applies them. Rejects when storage fails. */
      updateSettings: (changes) => saveChanges(() => changes),

      /** Like `updateSettings`, for the preferences of one workspace. */
      updateWorkspacePreferences: (workspaceId, changes) =>
        saveChanges(({ preferencesByWorkspace }) => ({
          preferencesByWorkspace: {
            ...preferencesByWorkspace,
            [workspaceId]: { ...preferencesByWorkspace[workspaceId], ...changes },
          },
        })),
    };
  });
}
