// The commits that move an operation through a replica's queue.

import { MAX_BATCH_BYTES, MAX_BATCH_OPERATIONS } from '../../domain/familyLimits';
import { rebaseChange, stampOperation } from '../../domain/operations';
import { assertAccepted } from '../../domain/rejection';
import { extendView } from './optimisticView';
import { applyQueuedOperation } from './queueReplay';
import { getAccess } from './replica';
import { splitByLimits } from './splitByLimits';
import { buildSyncOpValues } from './syncOps';

const BATCH_LIMITS = { maxCount: MAX_BATCH_OPERATIONS, maxBytes: MAX_BATCH_BYTES };

/**
 * Returns the commit that queues `unstampedOperation` as `id`, with its `changedRecords`.
 * Throws an OperationRejection when it does not apply to what the device shows.
 */
export function buildEnqueueCommit(state, unstampedOperation, { id, isAutomatic = false }) {
  const { wedding, records, syncOps } = state;
  const stamp = { id, actorId: wedding.userId, nowMs: Date.now() };
  const operation = stampOperation(unstampedOperation, records, stamp);
  const result = applyQueuedOperation(records, operation, {
    workspaceId: wedding.workspaceId,
    access: getAccess(state),
    lastCashSeq: records.getTable('cash_entry').size,
  });
  assertAccepted(result);
  const { changedRecords } = result;

  const syncOp = {
    id,
    operation,
    queue_index: (syncOps.at(-1)?.queue_index ?? 0) + 1,
    state: 'pending',
    is_automatic: isAutomatic,
  };
  return {
    changedRecords,
    values: buildSyncOpValues([syncOp], () => syncOp),
    view: extendView(state, changedRecords),
  };
}

function findRejectedSyncOp({ syncOps }, id) {
  return syncOps.find((syncOp) => syncOp.id === id && syncOp.state === 'rejected') ?? null;
}

/** Returns the commit that deletes the rejected operation `id`, or null. */
export function buildDismissCommit(state, id) {
  const syncOp = findRejectedSyncOp(state, id);
  return syncOp && { values: buildSyncOpValues([syncOp], () => null) };
}

/**
 * Returns the commit that moves the rejected operation `id` to the end of the queue, or null.
 * It keeps `id`, because later operations may name the records whose ids derive from it.
 */
export function buildResendCommit(state, id) {
  const syncOp = findRejectedSyncOp(state, id);
  if (!syncOp) return null;
  // With its new time, an update would otherwise undo every edit made since its rejection.
  const changes = syncOp.operation.changes.map((change) =>
    change.action === 'update'
      ? rebaseChange(change, state.records.getRecord(change.entity, change.id))
      : change,
  );
  return buildEnqueueCommit(state, { changes }, { id });
}

/** Returns the SyncOps of the batch in flight. */
export function listSentSyncOps({ syncOps }) {
  return syncOps.filter(({ state }) => state === 'sent');
}

/** Returns the commit that forms the next batch, or null when one is in flight or none is due. */
export function buildBatchCommit(state, batchId) {
  const pendingSyncOps = state.syncOps
    .filter((syncOp) => syncOp.state === 'pending')
    .slice(0, MAX_BATCH_OPERATIONS);
  if (pendingSyncOps.length === 0 || listSentSyncOps(state).length > 0) return null;

  const operations = pendingSyncOps.map(({ operation }) => operation);
  const [batchOperations] = splitByLimits(operations, BATCH_LIMITS);
  const values = buildSyncOpValues(pendingSyncOps.slice(0, batchOperations.length), (syncOp) => ({
    ...syncOp,
    state: 'sent',
    batch_id: batchId,
  }));
  return { values };
}

/** Returns the commit that stores the server's answer to the batch of `syncOps`. */
export function buildResultCommit(syncOps, { results, last_server_seq }) {
  const values = buildSyncOpValues(syncOps, (syncOp) => {
    const { rejection } = results[syncOps.indexOf(syncOp)];
    if (!rejection) return { ...syncOp, state: 'accepted', last_server_seq };
    return syncOp.is_automatic ? null : { ...syncOp, state: 'rejected', rejection };
  });
  return { values };
}
