// This device's copy of a family wedding. Every change is stored before it is shown.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import RecordSet from '../../domain/RecordSet';
import { openCommitLog } from '../storage/commitLog';
import { createView, rebaseView } from './optimisticView';
import { replayOperations } from './queueReplay';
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
const EMPTY_VIEW = createView(new RecordSet(), []);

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

function listUnconfirmedOperations({ syncOps }) {
  return syncOps.filter(isUnconfirmed).map(({ operation }) => operation);
}

/** Replays the queue of a replica's `state`; see `replayOperations`. */
export function replayQueue(state) {
  return replayOperations(state.confirmedRecords, listUnconfirmedOperations(state), state.wedding);
}

function buildInitialView(state) {
  if (!state.values.is_complete) return EMPTY_VIEW;
  const { pendingRecords } = replayQueue(state);
  return createView(state.confirmedRecords.mergeRecords(pendingRecords), pendingRecords);
}

// Returns null when the view of `previousState` still holds.
function buildNextView(state, previousState, receivedRecords) {
  if (!previousState.values.is_complete) return buildInitialView(state);
  const isSameQueue = shallow(...[state, previousState].map(listUnconfirmedOperations));
  if (isSameQueue && receivedRecords.length === 0) return null;
  const { confirmedRecords } = state;
  const { pendingRecords } = replayQueue(state);
  return rebaseView(previousState, { confirmedRecords, receivedRecords, pendingRecords });
}

/**
 * Loads `wedding` from storage. Resolves to a zustand store of
 * `{ wedding, values, syncOps, confirmedRecords, ...view }`, with three more methods.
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
  const store = createStore(() => ({ ...initialState, ...buildInitialView(initialState) }));

  async function applyCommit({ records = [], auditEntries, values = {}, view }) {
    const previousState = store.getState();
    const finishedSyncOps = listFinishedSyncOps(mergeValues(previousState.values, values));
    const changedValues = { ...values, ...buildSyncOpValues(finishedSyncOps, () => null) };
    await commitLog.appendCommit({ records, auditEntries, state: changedValues });

    const state = buildStoredState(
      mergeValues(previousState.values, changedValues),
      previousState.confirmedRecords.mergeRecords(records),
    );
    store.setState({ ...state, ...(view ?? buildNextView(state, previousState, records)) });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /**
     * Stores and applies the commit that `buildCommit(state)` returns, unless that is null.
     * A commit is `{ values, records, auditEntries, view }`: changed values, what the server sent,
     * and the next view when the caller knows it, which saves replaying the queue.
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
