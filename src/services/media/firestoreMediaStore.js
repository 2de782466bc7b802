// The MediaStore that keeps files in Firestore, in chunks under the document size limit.

import { MEDIA_CHUNK_BYTES } from '../../domain/familyLimits';
import { concatBytes } from '../../utils/bytes';
import { CloudError } from '../firebase/cloudError';
import { splitBytes } from './splitBytes';
import { parseMediaKey } from './mediaKeys';

// One chunk a request, so that a 20 MB file does not delay the records on the same stream.
async function downloadFile(cloud, key) {
  const { workspaceId, remoteKey } = parseMediaKey(key);
  const chunks = [];
  do {
    const chunk = await cloud.fetchMediaChunk({
      workspaceId,
      key: remoteKey,
      index: chunks.length,
    });
    if (!chunk) throw new CloudError('media_missing', { key });
    chunks.push(chunk);
  } while (chunks.length < chunks[0].chunk_count);
  return concatBytes(chunks.map(({ bytes }) => bytes));
}

/** Creates `services.mediaStore`. */
export function createFirestoreMediaStore({ cloud, fileStore }) {
  return {
    /** Stores the file at `localPath` under `key`. Repeating an interrupted call is harmless. */
    async put(localPath, key) {
      const { workspaceId, remoteKey, uploaderId } = parseMediaKey(key);
      const byteArrays = splitBytes(await fileStore.readBytes(localPath), MEDIA_CHUNK_BYTES);
      const fields = { uploader_id: uploaderId, key: remoteKey, chunk_count: byteArrays.length };
      for (const [index, bytes] of byteArrays.entries()) {
        await cloud.writeMediaChunk({ workspaceId, chunk: { ...fields, index, bytes } });
      }
    },

    /** Resolves to a URI of the file of `key`, which is downloaded to `cachePath` once. */
    async getUrl(key, cachePath = `media/${key}`) {
      if (!(await fileStore.hasFile(cachePath))) {
        await fileStore.writeBytes(cachePath, await downloadFile(cloud, key));
      }
      return fileStore.getUri(cachePath);
    },

    /** Deletes the file of `key`. The server refuses while an attachment references it. */
    async remove(key) {
      const { workspaceId, remoteKey } = parseMediaKey(key);
      await cloud.callFunction('removeMedia', { workspace_id: workspaceId, key: remoteKey });
    },
  };
}
