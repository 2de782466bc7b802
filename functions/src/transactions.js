// Firestore transactions and reads that return plain data.

// Every write to a workspace contends on its counters, so ten members can need many attempts.
const MAX_TRANSACTION_ATTEMPTS = 20;

/** Runs `update(transaction)` in a transaction, and returns its result. */
export function runTransaction(firestore, update) {
  return firestore.runTransaction(update, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
}

/** Returns the data of each document in `references`, or null where there is none. */
export async function readDocuments(transaction, references) {
  if (references.length === 0) return [];
  const snapshots = await transaction.getAll(...references);
  return snapshots.map((snapshot) => snapshot.data() ?? null);
}

/** Returns the data of each document in `querySnapshot`. */
export function listData(querySnapshot) {
  return querySnapshot.docs.map((snapshot) => snapshot.data());
}
