// Whether a workspace's listeners are in contact with the server.

import { createStore } from 'zustand/vanilla';

const SOURCES = ['role', 'plan', 'members', 'records'];

/** Creates the store. `statusBySource` holds `live` or `disconnected` once a listener has reported. */
export function createConnectionStore() {
  return createStore((set, get) => {
    const buildStatuses = (source, status) => ({ ...get().statusBySource, [source]: status });
    return {
      statusBySource: {},
      // Set by a failed send or by the operating system; cleared by any answer from the server.
      isUnreachable: false,
      firstSyncProgress: 0,

      reportLive: (source) =>
        set({ statusBySource: buildStatuses(source, 'live'), isUnreachable: false }),
      reportDisconnected: (source) =>
        set({ statusBySource: buildStatuses(source, 'disconnected') }),
      reportProgress: (firstSyncProgress) => set({ firstSyncProgress }),
    };
  });
}

/** Returns whether the device has the server's current state, as far as the member may read it. */
export function isLive({ statusBySource }, { values }) {
  const sources = values.is_removed ? ['role'] : SOURCES;
  return sources.every((source) => statusBySource[source] === 'live');
}

/** Returns whether there is evidence that the server cannot be reached. */
export function isOffline({ statusBySource, isUnreachable }) {
  return isUnreachable || [statusBySource.role, statusBySource.records].includes('disconnected');
}
