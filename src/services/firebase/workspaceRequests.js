// The gateway's Firestore reads and writes. Offline, a read rejects; a write stays pending, and the
// SDK sends it when the connection returns.

import {
  Bytes,
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { queryAfterCursor, toPage } from './sequencedDocuments';

/** Resolves to `{ items, cursor }` for up to `pageSize` documents; see `queryAfterCursor`. */
export async function fetchPage(firestore, { pageSize, ...range }) {
  const pageQuery = query(queryAfterCursor(firestore, range), limit(pageSize));
  return toPage((await getDocsFromServer(pageQuery)).docs, range.cursor);
}

/** Resolves to the `server_seq` of the workspace's latest record. */
export async function fetchLastCursor(firestore, { workspaceId }) {
  return (await getDocFromServer(doc(firestore, 'workspaces', workspaceId))).get('last_server_seq');
}

/** Stores a batch of operations for `processOperationBatch`. */
export function writeBatch(firestore, { workspaceId, userId, batchId, operations }) {
  return setDoc(doc(firestore, 'workspaces', workspaceId, 'operation_batches', batchId), {
    author_id: userId,
    operations_json: JSON.stringify(operations),
  });
}

/** Stores `chunk`, which is `{ uploader_id, key, index, chunk_count, bytes }`. */
export function writeMediaChunk(firestore, { workspaceId, chunk }) {
  const chunkId = `${chunk.key}_${chunk.index}`;
  return setDoc(doc(firestore, 'workspaces', workspaceId, 'media_chunks', chunkId), {
    ...chunk,
    bytes: Bytes.fromUint8Array(chunk.bytes),
  });
}

/** Resolves to the stored chunks of `remoteKey`, in no particular order. */
export async function fetchMediaChunks(firestore, { workspaceId, remoteKey }) {
  const chunks = collection(firestore, 'workspaces', workspaceId, 'media_chunks');
  const { docs } = await getDocsFromServer(query(chunks, where('key', '==', remoteKey)));
  return docs.map((document) => {
    const chunk = document.data();
    return { ...chunk, bytes: chunk.bytes.toUint8Array() };
  });
}
