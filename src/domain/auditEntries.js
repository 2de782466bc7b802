// Builds the audit entries of an operation: one for each record that it wrote.

import { deriveId, getRecordKey } from './ids';

export const AUDIT_ACTIONS = ['create', 'update', 'delete', 'restore', 'reverse'];

function getAuditAction(before, after) {
  if (!before) return after.reverses_id ? 'reverse' : 'create';
  if (after.deleted_at && !before.deleted_at) return 'delete';
  if (before.deleted_at && !after.deleted_at) return 'restore';
  return 'update';
}

/**
 * Returns an audit entry for each `{ before, after, isSuperseded }` in `writes`.
 * A `reverse` entry has the original's id as `entity_id` and the reversal as `after`.
 * `is_derived` marks a record that the rules changed, and `is_superseded` an edit that lost to a
 * later one: its `after` is the losing version, which was never stored as the record.
 */
export function buildAuditEntries(writes, changes, context) {
  const editedKeys = new Set(changes.map(getRecordKey));
  return writes.map(({ before, after, isSuperseded = false }, index) => {
    const entityId = after.reverses_id ?? after.id;
    return {
      id: deriveId(context.operationId, `audit/${index}`),
      workspace_id: context.workspaceId,
      operation_id: context.operationId,
      actor_id: context.access.userId,
      action: getAuditAction(before, after),
      entity: after.entity,
      entity_id: entityId,
      before,
      after,
      at: context.at,
      is_derived: !editedKeys.has(getRecordKey({ entity: after.entity, id: entityId })),
      is_superseded: isSuperseded,
    };
  });
}
