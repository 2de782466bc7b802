// The gateway's Firestore reads and writes. Offline, a read rejects; a write stays pending, and the
// SDK sends it when the connection returns.

import {
  Bytes,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
} from 'firebase/firestore';
import { MEDIA_SEGMENT_BYTES } from '../../domain/familyLimits';
import { concatBytes } from '../../utils/bytes';
import { splitBytes } from '../media/splitBytes';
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

function getChunkReference(firestore, workspaceId, { key, index }) {
  return doc(firestore, 'workspaces', workspaceId, 'media_chunks', `${key}_${index}`);
}

/** Stores `chunk`, which is `{ uploader_id, key, index, chunk_count, bytes }`. */
export function writeMediaChunk(firestore, { workspaceId, chunk: { bytes, ...fields } }) {
  const segments = splitBytes(bytes, MEDIA_SEGMENT_BYTES).map(Bytes.fromUint8Array);
  return setDoc(getChunkReference(firestore, workspaceId, fields), { ...fields, segments });
}

/** Resolves to the chunk `index` of `key`, as `writeMediaChunk` received it, or to null. */
export async function fetchMediaChunk(firestore, { workspaceId, ...chunk }) {
  const snapshot = await getDocFromServer(getChunkReference(firestore, workspaceId, chunk));
  if (!snapshot.exists()) return null;
  const { segments, ...fields } = snapshot.data();
  return { ...fields, bytes: concatBytes(segments.map((segment) => segment.toUint8Array())) };
}
