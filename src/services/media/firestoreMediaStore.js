// The MediaStore that keeps files in Firestore, in chunks under the document size limit.

import sumBy from 'lodash/sumBy';
import sortBy from 'lodash/sortBy';
import { MEDIA_CHUNK_BYTES } from '../../domain/familyLimits';
import { CloudError } from '../firebase/cloudError';
import { parseMediaKey } from './mediaKeys';

function joinChunks(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.bytes.length));
  let offset = 0;
  for (const chunk of sortBy(chunks, 'index')) {
    bytes.set(chunk.bytes, offset);
    offset += chunk.bytes.length;
  }
  return bytes;
}

/** Creates `services.mediaStore`. */
export function createFirestoreMediaStore({ cloud, fileStore }) {
  return {
    /** Stores the file at `localPath` under `key`. Repeating an interrupted call is harmless. */
    async put(localPath, key) {
      const { workspaceId, remoteKey, uploaderId } = parseMediaKey(key);
      const bytes = await fileStore.readBytes(localPath);
      const chunkCount = Math.ceil(bytes.length / MEDIA_CHUNK_BYTES);
      for (let index = 0; index < chunkCount; index += 1) {
        const chunk = {
          uploader_id: uploaderId,
          key: remoteKey,
          index,
          chunk_count: chunkCount,
          bytes: bytes.subarray(index * MEDIA_CHUNK_BYTES, (index + 1) * MEDIA_CHUNK_BYTES),
        };
        await cloud.writeMediaChunk({ workspaceId, chunk });
      }
    },

    /** Resolves to a URI of the file of `key`, which is downloaded to `cachePath` once. */
    async getUrl(key, cachePath = `media/${key}`) {
      if (!(await fileStore.hasFile(cachePath))) {
        const chunks = await cloud.fetchMediaChunks(parseMediaKey(key));
        if (chunks.length !== chunks[0]?.chunk_count)
          throw new CloudError('media_missing', { key });
        await fileStore.writeBytes(cachePath, joinChunks(chunks));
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
