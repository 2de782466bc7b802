// Loads the open wedding's audit entries after a screen has rendered, and follows later changes.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsOffline, useRecords, useWorkspace } from '../../hooks/useWorkspace';

/** Returns `{ records, entries, isOffline, hasFailed, retryLoad }`; `entries` is null until the first load ends. */
export function useAuditEntries() {
  const records = useRecords();
  const isFocused = useIsFocused();
  const loadAuditEntries = useWorkspace((state) => state.loadAuditEntries);
  const isOffline = useIsOffline();
  const [entries, setEntries] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  // A change to `records` or a reconnection means new entries, so each triggers an incremental load.
  useEffect(() => {
    if (!isFocused || hasFailed) return undefined;
    let isCurrent = true;
    loadAuditEntries().then(
      (loadedEntries) => isCurrent && setEntries(loadedEntries),
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadAuditEntries, records, isOffline, isFocused, hasFailed]);

  return { records, entries, isOffline, hasFailed, retryLoad: () => setHasFailed(false) };
}
