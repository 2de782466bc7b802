// Copies the file of an attachment, so that another record can own it too.

import { getAttachmentPath } from '../../domain/entities/attachment';
import { locateAttachmentFile } from './fileLocation';

/**
 * Resolves to a stored file, as `storePickedFile` does. Rejects when the file of `attachment` is
 * neither on this device nor downloadable through the given workspace state.
 */
export async function copyAttachmentFile(
  { fileStore, createId },
  { downloadAttachment, sync },
  attachment,
) {
  const { status } = await locateAttachmentFile(
    { fileStore, downloadAttachment },
    { attachment, isOffline: sync?.state === 'offline' },
  );
  if (status !== 'ready')
    throw new Error(`The file of attachment ${attachment.id} has status ${status}`);

  const { name, mime, size_bytes } = attachment;
  const file = { id: createId(), name, mime, size_bytes };
  const bytes = await fileStore.readBytes(getAttachmentPath(attachment));
  await fileStore.writeBytes(getAttachmentPath(file), bytes);
  return file;
}
