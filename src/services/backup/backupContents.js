// Collects what a backup of the open wedding holds, downloading what a family wedding lacks.

import differenceBy from 'lodash/differenceBy';
import sumBy from 'lodash/sumBy';
import { getAttachmentPath } from '../../domain/entities/attachment';
import { assertWeddingIntegrity } from '../../domain/integrity/weddingIntegrity';
import { locateAttachmentFile } from '../attachments/fileLocation';
import { assertBackup, BackupError, MAX_BACKUP_BYTES } from './backupFormat';
import { startStage } from './progress';

// Resolves to whether the history is complete. What the cloud does not deliver is left out.
async function downloadFromCloud(fileStore, state, attachments, options) {
  const { sync, syncAuditEntries, downloadAttachment } = state;
  if (['offline', 'removed'].includes(sync.state)) return false;
  const advanceProgress = startStage(options, 'download', attachments.length);
  await advanceProgress(0);
  for (const attachment of attachments) {
    const file = await locateAttachmentFile({ fileStore, downloadAttachment }, { attachment });
    if (file.status === 'offline') return false;
    await advanceProgress(1);
  }
  const [{ status }] = await Promise.allSettled([syncAuditEntries()]);
  return status === 'fulfilled';
}

// Between two pages of a download, a family wedding has dangling references, which a restore refuses.
function assertRestorable(records) {
  try {
    assertWeddingIntegrity(records);
  } catch (error) {
    throw new BackupError('still_syncing', {}, { cause: error });
  }
}

/** Throws unless `sizeBytes`, the unpacked size of a new backup, is one that can be restored. */
export function assertBackupSize(sizeBytes) {
  const details = { sizeBytes, limitBytes: MAX_BACKUP_BYTES };
  assertBackup(sizeBytes <= MAX_BACKUP_BYTES, 'receipts_too_large', details);
}

/**
 * Resolves to `{ records, auditEntries, userId, createdAt, attachments, omittedAttachments,
 * isHistoryComplete }`; `attachments` are those whose files are on this device.
 *
 * @param options `onProgress` and `signal` of `startStage`, and `omitsAttachments`.
 */
export async function collectBackupContents({ fileStore }, workspaceStore, options = {}) {
  const listRequestedAttachments = ({ records }) =>
    options.omitsAttachments ? [] : records.listAll('attachment');
  const state = workspaceStore.getState();
  assertBackupSize(sumBy(listRequestedAttachments(state), 'size_bytes'));
  const isHistoryComplete =
    !state.sync ||
    (await downloadFromCloud(fileStore, state, listRequestedAttachments(state), options));

  // The records are read last, so that no audit entry describes a record that the backup lacks.
  const auditEntries = await state.loadAuditEntries();
  const { records } = workspaceStore.getState();
  const createdAt = new Date().toISOString();
  if (state.sync) assertRestorable(records);

  const attachments = [];
  for (const attachment of listRequestedAttachments({ records })) {
    if (await fileStore.hasFile(getAttachmentPath(attachment))) attachments.push(attachment);
  }
  return {
    records,
    auditEntries,
    userId: state.wedding.userId,
    createdAt,
    attachments,
    omittedAttachments: differenceBy(records.listAll('attachment'), attachments, 'id'),
    isHistoryComplete,
  };
}
