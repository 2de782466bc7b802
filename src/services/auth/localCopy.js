// Turns a family wedding into a local one, before its last member's account is deleted.

import mapValues from 'lodash/mapValues';
import { deriveId, LOCAL_USER_ID } from '../../domain/ids';
import { CloudError } from '../firebase/cloudError';
import { openCommitLog } from '../storage/commitLog';
import { isSameWedding, listStoredWeddings } from '../storage/weddingCatalog';
import { waitForState } from '../sync/subscriptions';

async function downloadWholeWedding(workspaceStore) {
  const isSettled = ({ sync }) => !['connecting', 'syncing'].includes(sync.state);
  const state = await waitForState(workspaceStore, isSettled);
  if (state.sync.state !== 'synced') throw new CloudError('unreachable');

  // Read together, so that the cursor describes exactly these records.
  const { records } = workspaceStore.getState();
  const recordCursor = state.getRecordCursor();
  for (const attachment of records.listAll('attachment')) {
    // A file that never reached the cloud cannot be lost by erasing it.
    await state.downloadAttachment(attachment).catch((error) => {
      if (error.code !== 'media_missing') throw error;
    });
  }
  await state.syncAuditEntries();
  return { records, recordCursor, auditEntries: await state.loadAuditEntries() };
}

function buildLocalCommit({ records, auditEntries }, familyWedding, localWedding) {
  const localIdsByFamilyId = new Map([
    [familyWedding.userId, localWedding.userId],
    [familyWedding.workspaceId, localWedding.workspaceId],
    [records.getWorkspace().id, localWedding.workspaceId],
  ]);
  const replaceIds = (item) => mapValues(item, (value) => localIdsByFamilyId.get(value) ?? value);
  const convertRecord = (record) =>
    record && { ...replaceIds(record), ...(record.remote_key && { remote_key: null }) };
  return {
    records: records.listEveryRecord().map(convertRecord),
    auditEntries: auditEntries.map((entry) => ({
      ...replaceIds(entry),
      before: convertRecord(entry.before),
      after: convertRecord(entry.after),
    })),
  };
}

/**
 * Stores the wedding of the family `workspaceStore`, with its receipts and history, as a local one.
 * Resolves to `{ wedding, recordCursor, isNew }`. Repeating it for an unchanged wedding reuses the copy.
 */
export async function saveLocalCopy({ keyValueStorage }, workspaceStore) {
  const familyWedding = workspaceStore.getState().wedding;
  const contents = await downloadWholeWedding(workspaceStore);
  const { recordCursor } = contents;
  const workspaceId = deriveId(familyWedding.workspaceId, `local_copy/${recordCursor}`);
  const wedding = { userId: LOCAL_USER_ID, workspaceId };

  const storedWeddings = await listStoredWeddings(keyValueStorage);
  const isNew = !storedWeddings.some((other) => isSameWedding(other, wedding));
  if (isNew) {
    const commitLog = await openCommitLog(keyValueStorage, wedding);
    await commitLog.appendCommit(buildLocalCommit(contents, familyWedding, wedding));
    await commitLog.waitUntilIdle();
  }
  return { wedding, recordCursor, isNew };
}
