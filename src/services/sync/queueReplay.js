// Applies a device's queued operations. The queue is replayed whenever records arrive, and an import
// queues thousands of rows, so an operation's result is reused while its reads are unchanged.

import isEqual from 'lodash/isEqual';
import { applyOperation } from '../../domain/applyOperation';
import RecordOverlay from '../../domain/RecordOverlay';

// A queued operation stays visible until the server answers, whatever has happened to the access.
const REPLAY_ACCESS = { role: 'admin', plan: 'family', planExpiresAt: '9999-12-31T00:00:00.000Z' };

const cacheByOperation = new WeakMap();

function applyAndTrackReads(records, operation, context) {
  const readsByKey = new Map();
  function trackRead(key, read) {
    if (!readsByKey.has(key)) readsByKey.set(key, { read, value: read(records) });
    return readsByKey.get(key).value;
  }
  const trackedRecords = {
    getRecord: (entity, id) =>
      trackRead(`${entity}/${id}`, (source) => source.getRecord(entity, id)),
    findRecords: (entity, field, value) =>
      trackRead(`${entity}/${field}/${value}`, (source) =>
        source.findRecords(entity, field, value),
      ),
  };
  const result = applyOperation(trackedRecords, operation, { ...context, now: operation.at });
  return { result, lastCashSeq: context.lastCashSeq, reads: [...readsByKey.values()] };
}

/**
 * Returns the result of `applyOperation` at the operation's own time.
 *
 * @param context `{ workspaceId, access, lastCashSeq }`
 */
export function applyQueuedOperation(records, operation, context) {
  const cached = cacheByOperation.get(operation);
  const isCurrent =
    cached?.lastCashSeq === context.lastCashSeq &&
    cached.reads.every(({ read, value }) => isEqual(read(records), value));
  if (!isCurrent) cacheByOperation.set(operation, applyAndTrackReads(records, operation, context));
  return cacheByOperation.get(operation).result;
}

/**
 * Applies `operations` over the RecordSet `confirmedRecords` without copying it. An operation that
 * no longer applies is skipped; one whose records have arrived also drops those before it.
 *
 * @returns `{ pendingRecords, auditEntries }`: the last version of each record that they write.
 */
export function replayOperations(confirmedRecords, operations, { userId, workspaceId }) {
  const access = { ...REPLAY_ACCESS, userId };
  const confirmedCashSeq = confirmedRecords.getTable('cash_entry').size;
  let overlay = new RecordOverlay(confirmedRecords);
  let auditEntries = [];
  let lastCashSeq = confirmedCashSeq;
  for (const operation of operations) {
    const result = applyQueuedOperation(overlay, operation, { workspaceId, access, lastCashSeq });
    // Its records have arrived, so the server has also applied every operation before it.
    if (result.rejection?.code === 'already_exists') {
      overlay = new RecordOverlay(confirmedRecords);
      auditEntries = [];
      lastCashSeq = confirmedCashSeq;
      continue;
    }
    overlay.writeRecords(result.changedRecords);
    auditEntries.push(...result.auditEntries);
    lastCashSeq = result.lastCashSeq;
  }
  return { pendingRecords: overlay.listWrittenRecords(), auditEntries };
}
