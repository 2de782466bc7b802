// Gets an attachment's file onto this device, or finds out why it cannot be.

import { getAttachmentPath } from '../../domain/entities/attachment';

const STATUS_BY_CLOUD_CODE = { unreachable: 'offline', media_missing: 'not_uploaded' };

/**
 * Resolves to `{ status: 'ready', uri }`, or to a `status` of `missing`, `not_uploaded`, `offline`
 * or `failed`. `downloadAttachment` is that of a family workspace store, and absent in free mode.
 */
export async function locateAttachmentFile(
  { fileStore, downloadAttachment },
  { attachment, isOffline },
) {
  const path = getAttachmentPath(attachment);
  try {
    if (!(await fileStore.hasFile(path))) {
      if (!downloadAttachment) return { status: 'missing' };
      if (isOffline && attachment.remote_key) return { status: 'offline' };
      await downloadAttachment(attachment);
    }
    return { status: 'ready', uri: await fileStore.getUri(path) };
  } catch (error) {
    return { status: STATUS_BY_CLOUD_CODE[error.code] ?? 'failed' };
  }
}
