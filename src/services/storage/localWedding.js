// Stores the records and history of any wedding as a new local wedding.

import { LOCAL_USER_ID } from '../../domain/ids';
import { reassignRecord } from '../../domain/reassignment';
import { openCommitLog } from './commitLog';
import { isSameWedding, listStoredWeddings } from './weddingCatalog';

function buildLocalCommit({ records, auditEntries, userId }, { workspaceId, newAttachmentIds }) {
  const assignment = { workspaceId, fromUserId: userId, toUserId: LOCAL_USER_ID };

  function convertId(entity, id) {
    if (entity === 'workspace') return workspaceId;
    return (entity === 'attachment' && newAttachmentIds?.get(id)) || id;
  }

  function convertRecord(record) {
    return {
      ...reassignRecord(record, assignment),
      id: convertId(record.entity, record.id),
      ...(record.remote_key && { remote_key: null }),
    };
  }

  return {
    records: records.listEveryRecord().map(convertRecord),
    auditEntries: auditEntries.map((entry) => ({
      ...reassignRecord(entry, assignment),
      entity_id: convertId(entry.entity, entry.entity_id),
      before: entry.before && convertRecord(entry.before),
      after: convertRecord(entry.after),
    })),
  };
}

/**
 * Stores `contents` (`{ records, auditEntries, userId }`) in one commit, so the wedding appears
 * whole or not at all; `userId` becomes the local user. Resolves to `{ wedding, isNew }`, and
 * writes nothing when `ids.workspaceId` is already stored.
 *
 * @param ids.newAttachmentIds An optional Map from an attachment's id to its replacement.
 */
export async function storeLocalWedding(keyValueStorage, contents, ids) {
  const wedding = { userId: LOCAL_USER_ID, workspaceId: ids.workspaceId };
  const storedWeddings = await listStoredWeddings(keyValueStorage);
  const isNew = !storedWeddings.some((other) => isSameWedding(other, wedding));
  if (isNew) {
    const commitLog = await openCommitLog(keyValueStorage, wedding);
    await commitLog.appendCommit(buildLocalCommit(contents, ids));
    await commitLog.waitUntilIdle();
  }
  return { wedding, isNew };
}
