// This device's copy of a family wedding. Every change is stored before it is shown.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import RecordSet from '../../domain/RecordSet';
import { openCommitLog } from '../storage/commitLog';
import { rebaseRecords, replayOperations } from './optimisticView';
import { buildSyncOpValues, isUnconfirmed, listFinishedSyncOps, listSyncOps } from './syncOps';

// The named values of the commit log, besides the SyncOps.
const DEFAULT_VALUES = {
  record_cursor: 0,
  audit_cursor: 0,
  // False until the first sync has finished.
  is_complete: false,
  is_removed: false,
  role: undefined,
  plan_expires_at: undefined,
  members: [],
};
const EMPTY_VIEW = { records: new RecordSet(), pendingRecords: [] };

function mergeValues(values, changedValues) {
  const mergedValues = { ...values, ...changedValues };
  for (const [name, value] of Object.entries(changedValues)) {
    if (value === null) delete mergedValues[name];
  }
  return mergedValues;
}

/** Returns the Access that a replica's `state` last received from the server. */
export function getAccess({ wedding, values }) {
  return {
    userId: wedding.userId,
    role: values.role ?? null,
    plan: 'family',
    planExpiresAt: values.plan_expires_at ?? null,
  };
}

/** Replays the queue of a replica's `state`; see `replayOperations`. */
export function replayQueue({ wedding, confirmedRecords, syncOps }) {
  const operations = syncOps.filter(isUnconfirmed).map(({ operation }) => operation);
  return replayOperations(confirmedRecords, operations, wedding);
}

function buildView(state, previousState, receivedRecords) {
  if (!state.values.is_complete) return EMPTY_VIEW;
  const { confirmedRecords } = state;
  const { pendingRecords } = replayQueue(state);
  const records = previousState?.values.is_complete
    ? rebaseRecords(previousState, { confirmedRecords, receivedRecords, pendingRecords })
    : confirmedRecords.mergeRecords(pendingRecords);
  return { records, pendingRecords };
}

/**
 * Loads `wedding` from storage. Resolves to a zustand store of
 * `{ wedding, values, syncOps, confirmedRecords, records, pendingRecords }`, with three more methods.
 */
export async function openReplica(keyValueStorage, wedding) {
  const commitLog = await openCommitLog(keyValueStorage, wedding);
  const snapshot = await commitLog.loadSnapshot();
  const mutex = new Mutex();
  let isClosed = false;

  function buildStoredState(values, confirmedRecords) {
    return { wedding, values, syncOps: listSyncOps(values), confirmedRecords };
  }

  const initialState = buildStoredState(
    { ...DEFAULT_VALUES, ...Object.fromEntries(snapshot.state) },
    new RecordSet().mergeRecords(snapshot.records),
  );
  const store = createStore(() => ({ ...initialState, ...buildView(initialState) }));

  async function applyCommit({ records = [], auditEntries, values, view }) {
    const previousState = store.getState();
    const finishedSyncOps = listFinishedSyncOps(mergeValues(previousState.values, values));
    const changedValues = { ...values, ...buildSyncOpValues(finishedSyncOps, () => null) };
    await commitLog.appendCommit({ records, auditEntries, state: changedValues });

    const state = buildStoredState(
      mergeValues(previousState.values, changedValues),
      previousState.confirmedRecords.mergeRecords(records),
    );
    store.setState({ ...state, ...(view ?? buildView(state, previousState, records)) });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /**
     * Stores and applies the commit that `buildCommit(state)` returns, unless that is null.
     * A commit is `{ values, records, auditEntries, view }`: changed values, what the server sent,
     * and, when the caller knows them, the changes to the view, which saves replaying the queue.
     */
    saveCommit: (buildCommit) =>
      mutex.runExclusive(async () => {
        if (isClosed)
          throw new Error(`The replica of workspaceId ${wedding.workspaceId} is closed`);
        const commit = buildCommit(store.getState());
        if (commit) await applyCommit(commit);
        return commit;
      }),

    loadAuditEntries: commitLog.loadAuditEntries,

    /** Resolves when every write has finished. Later commits reject. */
    closeReplica: () =>
      mutex.runExclusive(() => {
        isClosed = true;
        return commitLog.waitUntilIdle();
      }),
  };
}
