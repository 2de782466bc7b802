// One wedding in family mode: operations are stored and shown at once, then sent.

import { Mutex } from 'async-mutex';
import uniqBy from 'lodash/uniqBy';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { CloudError } from '../services/firebase/cloudError';
import { downloadAttachment } from '../services/media/attachmentFiles';
import {
  buildDismissCommit,
  buildEnqueueCommit,
  buildResendCommit,
} from '../services/sync/operationQueue';
import { downloadAuditEntries } from '../services/sync/pageDownload';
import { openReplica, replayQueue } from '../services/sync/replica';
import { startSyncEngine } from '../services/sync/syncEngine';
import { deriveWorkspaceState, summarizeNotices } from './familyWorkspaceState';

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

// Screens derive the lapse from `access` and the clock, so they need a new `access` at the expiry.
function refreshAccessAtExpiry(store) {
  let timer;
  function scheduleRefresh() {
    clearTimeout(timer);
    const delayMs = Date.parse(store.getState().access.planExpiresAt) - Date.now();
    const refreshAccess = () => store.setState(({ access }) => ({ access: { ...access } }));
    if (delayMs > 0) timer = setTimeout(refreshAccess, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }
  scheduleRefresh();
  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.access !== previousState.access) scheduleRefresh();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * Loads this device's copy of `wedding` and starts syncing it. It never waits for the network.
 * Rejects with a StoredDataError when the copy cannot be read.
 */
export async function openFamilyWorkspaceStore(services, wedding) {
  const { keyValueStorage, cloud, createId } = services;
  const replica = await openReplica(keyValueStorage, wedding);
  const engine = startSyncEngine(services, replica, (notices) => {
    if (notices.length > 0) store.setState({ notice: summarizeNotices(notices) });
  });
  const auditMutex = new Mutex();

  function deriveState(previousState) {
    return deriveWorkspaceState(previousState, {
      replicaState: replica.getState(),
      connectionState: engine.connection.getState(),
      uploadState: engine.uploads.getState(),
    });
  }

  function publishState() {
    const state = { ...store.getState(), ...deriveState(store.getState()) };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  const store = createStore((set, get) => ({
    wedding,
    ...deriveState({}),
    // Only a local wedding can be moving to the cloud.
    cloudMove: null,
    notice: null,

    /** Resolves to the changed records once queued durably; rejects like the local store's. */
    async submitOperation(operation) {
      const { changedRecords } = await replica.saveCommit((state) =>
        buildEnqueueCommit(state, operation, { id: createId() }),
      );
      return changedRecords;
    },

    /** Queues one of `rejectedOperations` again. If this rejects, it stays in that list. */
    async resendOperation(id) {
      await replica.saveCommit((state) => buildResendCommit(state, id));
    },

    async dismissOperation(id) {
      await replica.saveCommit((state) => buildDismissCommit(state, id));
    },

    clearNotice: () => set({ notice: null }),

    /** Stores the server's new audit entries. Rejects with a CloudError. */
    syncAuditEntries: () => auditMutex.runExclusive(() => downloadAuditEntries(cloud, replica)),

    /** Resolves to every audit entry, in no particular order; offline, to those on the device. */
    async loadAuditEntries() {
      const pendingEntries = replayQueue(replica.getState()).auditEntries;
      try {
        if (!['offline', 'removed'].includes(get().sync.state)) await get().syncAuditEntries();
      } catch (error) {
        if (!(error instanceof CloudError)) throw error;
      }
      return uniqBy([...(await replica.loadAuditEntries()), ...pendingEntries], 'id');
    },

    /** Returns the `server_seq` up to which `records` holds the server's changes. */
    getRecordCursor: () => replica.getState().values.record_cursor,

    downloadAttachment: (attachment) => downloadAttachment(services, attachment),

    retrySync: engine.retrySync,

    /** Stops syncing, and resolves when every write to the device has finished. */
    closeWorkspace() {
      engine.stopSync();
      return replica.closeReplica().finally(() => {
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      });
    },
  }));

  const unsubscribeFunctions = [
    ...[replica, engine.connection, engine.uploads].map(({ subscribe }) => subscribe(publishState)),
    refreshAccessAtExpiry(store),
  ];
  return store;
}
