// Rewrites the workspace and author of stored data, for a restore or a move to the cloud.

const USER_ID_FIELDS = ['created_by', 'deleted_by', 'user_id', 'actor_id'];

/** Returns `record` as part of `workspaceId`, with `fromUserId` replaced by `toUserId`. */
export function reassignRecord(record, { workspaceId, fromUserId, toUserId }) {
  const reassigned = { ...record, workspace_id: workspaceId };
  for (const field of USER_ID_FIELDS) {
    if (record[field] === fromUserId) reassigned[field] = toUserId;
  }
  return reassigned;
}

/** Like `reassignRecord`, for an audit entry and the record versions that it holds. */
export function reassignAuditEntry(auditEntry, assignment) {
  return {
    ...reassignRecord(auditEntry, assignment),
    before: auditEntry.before && reassignRecord(auditEntry.before, assignment),
    after: reassignRecord(auditEntry.after, assignment),
  };
}
