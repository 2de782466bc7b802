// The gateway's Firestore listeners. Each returns its unsubscribe function.
// An observer is `{ onChange(value), onDisconnect(), onError(error) }`.

import { collection, doc, onSnapshot } from 'firebase/firestore';
import { queryAfterCursor, toPage } from './sequencedDocuments';

// A snapshot from the SDK's cache can be stale or partial, so only the server's reach `onChange`.
function watchServer(reference, observer, readValue, onEverySnapshot) {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      onEverySnapshot?.(snapshot);
      if (snapshot.metadata.fromCache) observer.onDisconnect();
      else observer.onChange(readValue(snapshot));
    },
    observer.onError,
  );
}

/** Reports the role of `userId`, or null when they are not an active member. */
export function watchRole(firestore, { workspaceId, userId }, observer) {
  const reference = doc(firestore, 'workspaces', workspaceId, 'members', userId);
  return watchServer(reference, observer, (snapshot) =>
    snapshot.get('status') === 'active' ? snapshot.get('role') : null,
  );
}

/** Reports the plan's expiry as an ISO timestamp, or null while it is unpaid. */
export function watchPlanExpiry(firestore, { workspaceId }, observer) {
  return watchServer(
    doc(firestore, 'workspaces', workspaceId),
    observer,
    (snapshot) => snapshot.get('plan_expires_at')?.toDate().toISOString() ?? null,
  );
}

/** Reports every member document, invitations included. */
export function watchMembers(firestore, { workspaceId }, observer) {
  const reference = collection(firestore, 'workspaces', workspaceId, 'members');
  return watchServer(reference, observer, ({ docs }) => docs.map((document) => document.data()));
}

/** Reports `{ items, cursor }` for the records changed since `cursor` or the previous report. */
export function watchRecords(firestore, { workspaceId, cursor }, observer) {
  const unreportedDocuments = new Map();

  function collectChanges(snapshot) {
    for (const change of snapshot.docChanges()) {
      if (change.type !== 'removed') unreportedDocuments.set(change.doc.id, change.doc);
    }
  }

  function takePage() {
    const page = toPage([...unreportedDocuments.values()], cursor);
    unreportedDocuments.clear();
    return page;
  }

  const reference = queryAfterCursor(firestore, { workspaceId, collectionName: 'records', cursor });
  return watchServer(reference, observer, takePage, collectChanges);
}
