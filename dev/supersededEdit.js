// Adds the losing side of an edit conflict to a built wedding.

import { applyDeviceOperation } from '../src/domain/applyOperation';
import { buildUpdateChange } from '../src/domain/operations';
import { LOCAL_ACCESS } from '../src/domain/permissions';

/** Applies an edit that was made just before the current version of `record`, so only the audit log keeps it. */
export function submitSupersededEdit(builder, record, values) {
  const operation = {
    id: builder.createId(),
    actor_id: LOCAL_ACCESS.userId,
    at: new Date(Date.parse(record.updated_at) - 1).toISOString(),
    date: builder.today,
    changes: [buildUpdateChange(record, values)],
  };
  const context = { workspaceId: builder.workspaceId, access: LOCAL_ACCESS };
  builder.auditEntries.push(
    ...applyDeviceOperation(builder.records, operation, context).auditEntries,
  );
}
