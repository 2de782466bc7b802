// Validates and stores one chunk of an upload.

import mapValues from 'lodash/mapValues';
import { LOCAL_USER_ID } from '../../../src/domain/ids';
import {
  assertField,
  parseStoredAuditEntry,
  parseStoredRecord,
} from '../../../src/domain/integrity/storedRecord';
import { reassignAuditEntry, reassignRecord } from '../../../src/domain/reassignment';
import { createRefusal } from '../refusal';
import { runInWorkspace } from '../WorkspaceTransaction';
import { assertCurrentUpload } from './uploadState';

// No account has this id, so clients show it as "Former member".
const FORMER_MEMBER_ID = 'former';
const AUTHOR_FIELDS = ['created_by', 'deleted_by', 'actor_id'];
const TIME_FIELDS = ['created_at', 'updated_at', 'deleted_at', 'at'];

// Removes what an uploader cannot vouch for: other accounts, future times and media stored elsewhere.
function sanitizeItem(item, now) {
  return mapValues(item, (value, field) => {
    if (!value) return value;
    if (field === 'before' || field === 'after') return sanitizeItem(value, now);
    if (AUTHOR_FIELDS.includes(field) && value !== LOCAL_USER_ID) return FORMER_MEMBER_ID;
    if (field === 'user_id' && value !== LOCAL_USER_ID) return null;
    if (TIME_FIELDS.includes(field) && value > now) return now;
    return field === 'remote_key' ? null : value;
  });
}

async function assertNewAuditEntries(scope, auditEntries) {
  const ids = auditEntries.map(({ id }) => id);
  const storedEntries = await scope.readDocuments('audit_entries', ids);
  ids.forEach((id, index) =>
    assertField(
      !storedEntries[index] && ids.indexOf(id) === index,
      { entity: 'audit_entry', id },
      'id',
    ),
  );
}

/** Stores the chunk `chunk_index` if it is the next one, and returns `{ next_chunk_index }`. */
export function uploadChunk(services, caller, input) {
  return runInWorkspace(services, caller, input.workspace_id, async (scope) => {
    assertCurrentUpload(scope, input.upload_id);
    const { next_chunk_index } = scope.workspace;
    if (input.chunk_index < next_chunk_index) return { next_chunk_index };
    if (input.chunk_index > next_chunk_index)
      throw createRefusal('chunk_out_of_order', { next_chunk_index });

    const assignment = {
      workspaceId: scope.workspaceId,
      fromUserId: LOCAL_USER_ID,
      toUserId: caller.userId,
    };
    const records = input.records.map((record) =>
      reassignRecord(sanitizeItem(parseStoredRecord(record), scope.now), assignment),
    );
    const auditEntries = input.audit_entries.map((entry) =>
      reassignAuditEntry(sanitizeItem(parseStoredAuditEntry(entry), scope.now), assignment),
    );
    await assertNewAuditEntries(scope, auditEntries);
    scope.saveChanges(records, auditEntries);
    const progress = { next_chunk_index: next_chunk_index + 1 };
    scope.updateWorkspace(progress);
    return progress;
  });
}
