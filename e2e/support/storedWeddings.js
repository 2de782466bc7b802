// Reads what a device has stored, and restores a backup through the rendered app.

import sortBy from 'lodash/sortBy';
import { listStoredWeddings } from '../../src/services/storage/weddingCatalog';
import { openLocalWorkspaceStore } from '../../src/stores/localWorkspaceStore';
import { pressButton } from './phoneDriver';

/**
 * Resolves to the `records`, `auditEntries` and base64 `files` of the first stored wedding. The
 * workspace id, which a restore replaces, is masked.
 */
export async function readStoredWedding(services) {
  const [wedding] = await listStoredWeddings(services.keyValueStorage);
  const { records, loadAuditEntries } = (
    await openLocalWorkspaceStore(services, wedding)
  ).getState();
  const contents = {
    records: sortBy(records.listEveryRecord(), ['entity', 'id']),
    auditEntries: sortBy(await loadAuditEntries(), 'id'),
    files: Object.fromEntries(
      [...services.fileStore.bytesByPath].map(([path, bytes]) => [
        path,
        Buffer.from(bytes).toString('base64'),
      ]),
    ),
  };
  return JSON.parse(JSON.stringify(contents).replaceAll(wedding.workspaceId, '<workspace id>'));
}

/** From a screen that links to Restore, picks `file` (`{ name, mime, bytes }`). */
export async function chooseBackupFile(services, file) {
  services.queueDocument(file);
  await pressButton(/^Restore from a backup/);
  await pressButton('Choose a backup file');
}
