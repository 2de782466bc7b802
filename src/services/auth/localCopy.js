// Turns a family wedding into a local one, before its last member's account is deleted.

import { deriveId } from '../../domain/ids';
import { CloudError } from '../firebase/cloudError';
import { storeLocalWedding } from '../storage/localWedding';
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

/**
 * Stores the wedding of the family `workspaceStore`, with its receipts and history, as a local one.
 * Resolves to `{ wedding, recordCursor, isNew }`. Repeating it for an unchanged wedding reuses the copy.
 */
export async function saveLocalCopy({ keyValueStorage }, workspaceStore) {
  const { userId, workspaceId: familyWorkspaceId } = workspaceStore.getState().wedding;
  const { recordCursor, ...contents } = await downloadWholeWedding(workspaceStore);
  const workspaceId = deriveId(familyWorkspaceId, `local_copy/${recordCursor}`);
  const copy = await storeLocalWedding(keyValueStorage, { ...contents, userId }, { workspaceId });
  return { ...copy, recordCursor };
}
