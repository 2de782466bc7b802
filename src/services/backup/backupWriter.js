// Writes a wedding as a backup file.

import sumBy from 'lodash/sumBy';
import { toCalendarDate } from '../../domain/dates';
import { getAttachmentPath } from '../../domain/entities/attachment';
import { assertBackupSize, collectBackupContents } from './backupContents';
import {
  BACKUP_FORMAT_VERSION,
  HISTORY_PATH,
  MANIFEST_PATH,
  RECORDS_PATH,
  ZIP_MIME,
} from './backupFormat';
import { startStage } from './progress';
import { createZipWriter } from './zipWriter';

function buildManifest({ records, auditEntries, userId, createdAt, omittedAttachments }) {
  return {
    format_version: BACKUP_FORMAT_VERSION,
    created_at: createdAt,
    user_id: userId,
    record_count: records.listEveryRecord().length,
    audit_entry_count: auditEntries.length,
    omitted_attachment_ids: omittedAttachments.map(({ id }) => id),
  };
}

async function writeBackup(zip, fileStore, contents, options) {
  const { records, auditEntries, attachments } = contents;
  const manifest = buildManifest(contents);
  await zip.addJsonLines(MANIFEST_PATH, [manifest]);

  const advanceItems = startStage(options, 'entries', manifest.record_count + auditEntries.length);
  await zip.addJsonLines(RECORDS_PATH, records.listEveryRecord(), advanceItems);
  await zip.addJsonLines(HISTORY_PATH, auditEntries, advanceItems);

  const advanceBytes = startStage(options, 'receipts', sumBy(attachments, 'size_bytes'));
  for (const path of attachments.map(getAttachmentPath))
    await zip.addFile(path, await fileStore.readBytes(path), advanceBytes);
  assertBackupSize(zip.finishZip().unpackedBytes);
}

/**
 * Writes a backup of `workspaceStore` and opens the share sheet. Takes the `options` and resolves
 * to the result of `collectBackupContents`.
 */
export async function shareBackup(services, workspaceStore, options = {}) {
  const contents = await collectBackupContents(services, workspaceStore, options);
  const { name } = contents.records.getWorkspace();
  await services.shareStream({
    name: `Toran backup ${toCalendarDate(contents.createdAt)} ${name}.zip`,
    mime: ZIP_MIME,
    writeContents: (writeChunk) =>
      writeBackup(createZipWriter(writeChunk), services.fileStore, contents, options),
  });
  return contents;
}
