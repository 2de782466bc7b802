// Stores a validated backup as a separate local wedding.

import sumBy from 'lodash/sumBy';
import { getAttachmentPath } from '../../domain/entities/attachment';
import { deriveId, LOCAL_USER_ID } from '../../domain/ids';
import { areBytesEqual } from '../../utils/bytes';
import { storeLocalWedding } from '../storage/localWedding';
import { isSameWedding, listStoredWeddings, removeStoredWedding } from '../storage/weddingCatalog';
import { startStage } from './progress';

// All weddings share one directory, in which an attachment's id is its file name. An identical file
// is shared. Otherwise an id that another wedding may use is replaced by a derived one, so that
// repeating an interrupted restore finds the files that it has already written.
async function chooseAttachmentId(fileStore, attachment, bytes, hasOtherWeddings) {
  for (let { id } = attachment; ; id = deriveId(id, 'restored')) {
    const path = getAttachmentPath({ ...attachment, id });
    const isStored = await fileStore.hasFile(path);
    const isUsable = isStored
      ? areBytesEqual(await fileStore.readBytes(path), bytes)
      : !hasOtherWeddings || id !== attachment.id;
    if (isUsable) return { id, path, isStored };
  }
}

/**
 * Stores the result of `readBackup` as the new local wedding `workspaceId`, and resolves to that
 * wedding. The files are written before the one commit that makes the wedding visible, and deleted
 * after a failure. Repeating a call that succeeded changes nothing.
 */
export async function restoreBackup(services, backup, { workspaceId, ...options }) {
  const { fileStore, keyValueStorage } = services;
  const wedding = { userId: LOCAL_USER_ID, workspaceId };
  const otherWeddings = await listStoredWeddings(keyValueStorage);
  if (otherWeddings.some((other) => isSameWedding(other, wedding))) return wedding;

  const advanceProgress = startStage(options, 'restore', sumBy(backup.attachments, 'size_bytes'));
  const newAttachmentIds = new Map();
  const writtenPaths = [];

  async function restoreFile(attachment) {
    const bytes = await backup.readAttachment(attachment, (chunk) => advanceProgress(chunk.length));
    const target = await chooseAttachmentId(fileStore, attachment, bytes, otherWeddings.length > 0);
    newAttachmentIds.set(attachment.id, target.id);
    if (target.isStored) return;
    writtenPaths.push(target.path);
    await fileStore.writeBytes(target.path, bytes);
  }

  try {
    for (const attachment of backup.attachments) await restoreFile(attachment);
    await advanceProgress(0);
    await storeLocalWedding(keyValueStorage, backup, { workspaceId, newAttachmentIds });
  } catch (error) {
    // A commit that reported failure may be on the disk, so its files outlive its keys.
    await removeStoredWedding(keyValueStorage, wedding);
    for (const path of writtenPaths) await fileStore.deleteFile(path);
    throw error;
  }
  return wedding;
}
