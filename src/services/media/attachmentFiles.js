// Compares a family wedding's attachments with the files on this device.

import { getAttachmentPath } from '../../domain/entities/attachment';
import { CloudError } from '../firebase/cloudError';
import { buildMediaKey } from './mediaKeys';

/** Resolves to the attachments in `records` whose file is on this device and not in the cloud. */
export async function listUnsentAttachments(fileStore, records) {
  const attachments = records.listAll('attachment').filter(({ remote_key }) => !remote_key);
  const hasFiles = await Promise.all(
    attachments.map((attachment) => fileStore.hasFile(getAttachmentPath(attachment))),
  );
  return attachments.filter((attachment, index) => hasFiles[index]);
}

/** Resolves once the file of `attachment` is at its path. Rejects with a CloudError. */
export async function downloadAttachment({ fileStore, mediaStore }, attachment) {
  const path = getAttachmentPath(attachment);
  if (await fileStore.hasFile(path)) return;
  if (!attachment.remote_key) throw new CloudError('media_missing', { id: attachment.id });
  await mediaStore.getUrl(buildMediaKey(attachment.workspace_id, attachment.remote_key), path);
}
