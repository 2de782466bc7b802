// The upload state of an attachment, which is derived and never stored.

/** Returns `local`, `pending`, `uploaded` or `failed`, given the state of any workspace store. */
export function getUploadState({ sync, failedUploadIds }, attachment) {
  if (!sync) return 'local';
  if (attachment.remote_key) return 'uploaded';
  return failedUploadIds.has(attachment.id) ? 'failed' : 'pending';
}
