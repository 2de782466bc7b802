// Records and audit entries, which are read in `server_seq` order from a cursor.

import { collection, orderBy, query, where } from 'firebase/firestore';

/** Returns the query for the documents of `collectionName` whose `server_seq` exceeds `cursor`. */
export function queryAfterCursor(firestore, { workspaceId, collectionName, cursor }) {
  return query(
    collection(firestore, 'workspaces', workspaceId, collectionName),
    where('server_seq', '>', cursor),
    orderBy('server_seq'),
  );
}

/** Returns `{ items, cursor }`: the documents without server fields, and the cursor after them. */
export function toPage(documents, previousCursor) {
  let cursor = previousCursor;
  const items = documents.map((document) => {
    const { server_seq, lookup_keys, ...item } = document.data();
    cursor = Math.max(cursor, server_seq);
    return item;
  });
  return { items, cursor };
}
