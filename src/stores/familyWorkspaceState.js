// Derives the state that screens read from a replica and its connection.

import mapValues from 'lodash/mapValues';
import { shallow } from 'zustand/vanilla/shallow';
import { isLive, isOffline } from '../services/sync/connectionStore';
import { getAccess } from '../services/sync/replica';
import { isUnconfirmed } from '../services/sync/syncOps';

function keepIfEqual(previous, next) {
  return shallow(previous, next) ? previous : next;
}

function getSyncState(replicaState, connectionState, pendingCount) {
  if (replicaState.values.is_removed) return 'removed';
  if (isOffline(connectionState)) return 'offline';
  if (!isLive(connectionState, replicaState)) return 'connecting';
  return pendingCount > 0 ? 'syncing' : 'synced';
}

function buildSync(replicaState, connectionState) {
  const { values, syncOps, pendingRecordIds } = replicaState;
  const pendingCount = syncOps.filter(isUnconfirmed).length;
  return {
    state: getSyncState(replicaState, connectionState, pendingCount),
    pendingCount,
    pendingRecordIds,
    firstSyncProgress: values.is_complete ? null : connectionState.firstSyncProgress,
  };
}

/** Returns the derived fields. A field that is unchanged from `previous` keeps its identity. */
export function deriveWorkspaceState(previous, { replicaState, connectionState, uploadState }) {
  const { records, values, syncOps } = replicaState;
  const fields = {
    access: getAccess(replicaState),
    sync: buildSync(replicaState, connectionState),
    members: values.members.filter(({ status }) => status !== 'invited'),
    invitations: values.members.filter(({ status }) => status === 'invited'),
    rejectedOperations: syncOps.filter(({ state }) => state === 'rejected'),
    failedUploadIds: uploadState.failedUploadIds,
  };
  return { records, ...mapValues(fields, (value, name) => keepIfEqual(previous[name], value)) };
}

/** Returns the `notice` that summarises a batch's `notices`; a rejection outranks a lost edit. */
export function summarizeNotices(notices) {
  const [firstNotice] = [...notices.filter(({ kind }) => kind === 'rejected'), ...notices];
  return { ...firstNotice, count: notices.filter(({ kind }) => kind === firstNotice.kind).length };
}
