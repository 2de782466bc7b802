// The one write path: free mode, the optimistic view and the server all apply operations here.

import { applyChange } from './applyChange';
import { buildAuditEntries } from './auditEntries';
import { getJsonByteLength } from './byteLength';
import Draft from './Draft';
import { RULES_BY_ENTITY } from './entities';
import { MAX_OPERATION_BYTES } from './limits';
import { stampOperation } from './operations';
import { operationSchema } from './operationSchema';
import { OperationRejection, parseOrReject } from './rejection';

const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

// A device's clock may be fast, so its time and date are clamped to what `now` allows.
function buildDraftContext(operation, { workspaceId, access, now, lastCashSeq }) {
  const latestLocalDate = new Date(Date.parse(now) + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
  return {
    operationId: operation.id,
    workspaceId,
    access,
    at: operation.at < now ? operation.at : now,
    today: operation.date < latestLocalDate ? operation.date : latestLocalDate,
    lastCashSeq,
  };
}

function applyOrThrow(records, input, context) {
  const operation = parseOrReject(operationSchema, input);
  if (getJsonByteLength(operation) > MAX_OPERATION_BYTES)
    throw new OperationRejection('operation_too_large');
  if (operation.actor_id !== context.access.userId) throw new OperationRejection('actor_mismatch');

  const draft = new Draft(records, RULES_BY_ENTITY, buildDraftContext(operation, context));
  const supersededWrites = [];
  for (const change of operation.changes) {
    const losingVersion = applyChange(draft, change, context.now);
    if (losingVersion) {
      supersededWrites.push({
        before: draft.getRecord(change.entity, change.id),
        after: losingVersion,
        isSuperseded: true,
      });
    }
  }
  const writes = draft.listWrites();
  return {
    rejection: null,
    changedRecords: writes.map(({ after }) => after),
    auditEntries: buildAuditEntries(
      [...writes, ...supersededWrites],
      operation.changes,
      draft.context,
    ),
    lastCashSeq: draft.lastCashSeq,
  };
}

/**
 * Applies `operation` whole or not at all. Pure: it reads `records` and returns what to store.
 *
 * @param records A RecordSet, or any object with its `getRecord` and `findRecords` methods.
 * @param operation Untrusted input; see `operationSchema`.
 * @param context `{ workspaceId, access, now, lastCashSeq }`, where `now` is an ISO timestamp and
 *   `lastCashSeq` is the number of stored cash entries.
 * @returns `{ rejection, changedRecords, auditEntries, lastCashSeq }`; `rejection` is null or
 *   `{ code, details }`, in which case nothing changed.
 */
export function applyOperation(records, operation, context) {
  try {
    return applyOrThrow(records, operation, context);
  } catch (error) {
    if (!(error instanceof OperationRejection)) throw error;
    const rejection = { code: error.code, details: error.details };
    return { rejection, changedRecords: [], auditEntries: [], lastCashSeq: context.lastCashSeq };
  }
}

/** Applies a stamped operation made on this device to a complete RecordSet, at the operation's own time. */
export function applyDeviceOperation(records, operation, { workspaceId, access }) {
  const lastCashSeq = records.getTable('cash_entry').size;
  return applyOperation(records, operation, {
    workspaceId,
    access,
    now: operation.at,
    lastCashSeq,
  });
}

/** Like `applyDeviceOperation`, after stamping `operation` with `id`, `nowMs` and the user of `access`. */
export function stampAndApplyOperation(records, operation, { id, nowMs = Date.now(), ...context }) {
  const stamp = { id, actorId: context.access.userId, nowMs };
  return applyDeviceOperation(records, stampOperation(operation, records, stamp), context);
}
