// Applies a batch's operations in order, for as long as their writes fit in one transaction.

import * as v from 'valibot';
import { applyOperation } from '../../../src/domain/applyOperation';
import { getJsonByteLength } from '../../../src/domain/byteLength';
import { idSchema } from '../../../src/domain/fieldSchemas';
import { deriveId } from '../../../src/domain/ids';
import RecordOverlay from '../../../src/domain/RecordOverlay';
import { repairStrings } from '../repairStrings';

// The emulator's limit for a commit. Firestore's is 10 MiB, with document names and index entries.
const MAX_WRITE_BYTES = 4 * 1024 * 1024;
const OVERHEAD_BYTES_PER_DOCUMENT = 1200;

function getOperationId(operation) {
  return v.is(idSchema, operation?.id) ? operation.id : null;
}

/** Returns the id of the audit entry that exists once `operation` has applied; null for a bad id. */
export function getFirstAuditId(operation) {
  const operationId = getOperationId(operation);
  return operationId && deriveId(operationId, 'audit/0');
}

function buildRejection(code, details = {}) {
  return { rejection: { code, details }, changedRecords: [], auditEntries: [], writeBytes: 0 };
}

// Never throws: an error would block the author's queue permanently.
function applyUntrustedOperation(records, operation, context) {
  try {
    const outcome = applyOperation(records, repairStrings(operation), context);
    const documents = [...outcome.changedRecords, ...outcome.auditEntries];
    const writeBytes =
      getJsonByteLength(documents) + documents.length * OVERHEAD_BYTES_PER_DOCUMENT;
    return writeBytes > MAX_WRITE_BYTES
      ? buildRejection('operation_too_large')
      : { ...outcome, writeBytes };
  } catch (error) {
    return { ...buildRejection('invalid_input'), error };
  }
}

/**
 * Applies the longest prefix of `operations` that fits in a transaction. Pure.
 *
 * @param context The context of `applyOperation`, with `storedAuditIds`: the results of
 *   `getFirstAuditId` that are already stored.
 * @returns `{ results, changedRecords, auditEntries, lastCashSeq, errors }`, where `errors` are the
 *   unexpected exceptions that became rejections.
 */
export function applyOperations(records, operations, { storedAuditIds, ...context }) {
  const overlay = new RecordOverlay(records);
  const usedAuditIds = new Set(storedAuditIds);
  const outcomes = [];
  let { lastCashSeq } = context;
  let totalBytes = 0;
  for (const operation of operations) {
    const operationId = getOperationId(operation);
    const outcome = usedAuditIds.has(getFirstAuditId(operation))
      ? buildRejection('already_exists', { entity: 'operation', id: operationId })
      : applyUntrustedOperation(overlay, operation, { ...context, lastCashSeq });
    totalBytes += outcome.writeBytes;
    if (totalBytes > MAX_WRITE_BYTES) break;

    overlay.writeRecords(outcome.changedRecords);
    for (const entry of outcome.auditEntries) usedAuditIds.add(entry.id);
    if (!outcome.rejection) lastCashSeq = outcome.lastCashSeq;
    outcomes.push({ ...outcome, operationId });
  }
  return {
    results: outcomes.map(({ operationId, rejection, auditEntries }) => ({
      operation_id: operationId,
      rejection,
      is_superseded: auditEntries.some((entry) => entry.is_superseded),
    })),
    changedRecords: overlay.listWrittenRecords(),
    auditEntries: outcomes.flatMap(({ auditEntries }) => auditEntries),
    lastCashSeq,
    errors: outcomes.flatMap(({ error }) => error ?? []),
  };
}
