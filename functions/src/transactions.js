// Firestore transactions and deletions with retries, and reads that return plain data.

import { setTimeout as sleep } from 'node:timers/promises';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

// Every write to a workspace contends on its document, so ten members can need many attempts.
const MAX_TRANSACTION_ATTEMPTS = 20;
const BACKOFF_MS_PER_ATTEMPT = 100;
// A conflict, or a commit with an unknown outcome, which the SDK's own transactions also repeat.
const RETRYABLE_CODES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.CANCELLED,
  GrpcStatus.UNKNOWN,
];

/** The update that makes a transaction conflict with every other that has read the document. */
export const VERSION_INCREMENT = { version: FieldValue.increment(1) };

async function retryWithBackoff(runAttempt, isRetryable) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      if (!isRetryable(error) || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
      await sleep(Math.random() * attemptCount * BACKOFF_MS_PER_ATTEMPT);
    }
  }
}

function isRetryableWrite({ code }) {
  return RETRYABLE_CODES.includes(code);
}

// A transaction that loses a lock between two reads can fail with this, which the SDK does not retry.
function isClosedTransactionError({ code, message }) {
  return code === GrpcStatus.INVALID_ARGUMENT && message.includes('invalid or closed');
}

/** Runs `update(transaction)` in a transaction, and returns its result. */
export function runTransaction(firestore, update) {
  return retryWithBackoff(
    () => firestore.runTransaction(update, { maxAttempts: MAX_TRANSACTION_ATTEMPTS }),
    isClosedTransactionError,
  );
}

/**
 * Like `runTransaction`, but takes no lock: the writes commit only if the existing document
 * `reference` is unchanged. Transactions that read-lock one document and then write it deadlock
 * until the server aborts them, whereas here one of them always commits at once.
 */
export function runOptimisticTransaction(firestore, reference, update) {
  async function runAttempt() {
    const { updateTime } = await reference.get();
    const batch = firestore
      .batch()
      .update(reference, VERSION_INCREMENT, { lastUpdateTime: updateTime });
    const result = await update({
      getAll: firestore.getAll.bind(firestore),
      create: batch.create.bind(batch),
      set: batch.set.bind(batch),
      update: batch.update.bind(batch),
    });
    await batch.commit();
    return result;
  }
  return retryWithBackoff(runAttempt, isRetryableWrite);
}

/** Deletes `collection` with all its subcollections. */
export function deleteCollection(collection) {
  return retryWithBackoff(() => collection.firestore.recursiveDelete(collection), isRetryableWrite);
}

/** Returns the data of each document in `references`, or null where there is none. */
export async function readDocuments(transaction, references) {
  if (references.length === 0) return [];
  const snapshots = await transaction.getAll(...references);
  return snapshots.map((snapshot) => snapshot.data() ?? null);
}

/** Returns the data of each document in `querySnapshot`. */
export function listDocumentData(querySnapshot) {
  return querySnapshot.docs.map((snapshot) => snapshot.data());
}
