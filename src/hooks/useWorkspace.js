// Reads and writes the open wedding, in free and family mode alike.

import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useWorkspaceStore } from '../contexts/WorkspaceContext';
import { findUserPerson } from '../domain/entities/person';
import { buildOperation } from '../domain/operations';
import { useToday } from './useClock';

/** Returns `selector(state)` of the open wedding's store. */
export function useWorkspace(selector) {
  return useStore(useWorkspaceStore(), selector);
}

/**
 * Returns the wedding's RecordSet. A hidden screen is not subscribed, so a save recomputes only
 * the visible one. Call it in a screen and pass records down; a row that calls it re-renders on
 * every save.
 */
export function useRecords() {
  const store = useWorkspaceStore();
  const navigation = useNavigation();
  // Screens show the dates of records as "Today" or "Yesterday", which change at midnight.
  useToday();
  // With useIsFocused, every hidden tab would render whenever a stacked screen opens or closes.
  const subscribeWhileFocused = useCallback(
    (listener) => {
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && listener());
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => store.getState().records);
}

/** Returns whether the open family wedding cannot reach the server. */
export function useIsOffline() {
  return useWorkspace(({ sync }) => sync?.state === 'offline');
}

/** Returns the Person of the user who is using the app. */
export function useCurrentPerson() {
  return useWorkspace(({ records, access }) => findUserPerson(records, access.userId));
}

/** Returns `submitChanges(...changes)`, which saves them as one operation. */
export function useSubmitChanges() {
  const submitOperation = useWorkspace((state) => state.submitOperation);
  return useCallback(
    (...changes) => submitOperation(buildOperation(...changes)),
    [submitOperation],
  );
}
