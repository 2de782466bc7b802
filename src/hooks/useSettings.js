// Device settings, and the preferences that this device keeps per wedding.

import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext';
import { useWorkspace } from './useWorkspace';

/** Returns `[value, saveValue]` of the device setting `name`; `saveValue` rejects when storage fails. */
export function useSetting(name) {
  const { settingsStore } = useStores();
  const value = useStore(settingsStore, (state) => state.settings[name]);
  const saveValue = useCallback(
    (nextValue) => settingsStore.getState().updateSettings({ [name]: nextValue }),
    [settingsStore, name],
  );
  return [value, saveValue];
}

/** Like `useSetting`, for a preference of the open wedding; `value` is undefined until it is saved. */
export function useWorkspacePreference(name) {
  const { settingsStore } = useStores();
  const workspaceId = useWorkspace((state) => state.wedding.workspaceId);
  const value = useStore(
    settingsStore,
    (state) => state.settings.preferencesByWorkspace[workspaceId]?.[name],
  );
  const saveValue = useCallback(
    (nextValue) =>
      settingsStore.getState().updateWorkspacePreferences(workspaceId, { [name]: nextValue }),
    [settingsStore, workspaceId, name],
  );
  return [value, saveValue];
}
