// Writes Firestore documents for a test, bypassing the security rules.

import { runTransaction } from '../../../functions/src/transactions';

/**
 * Merges `values` into the document `reference`. It uses a transaction, which the SDK retries: the
 * emulator fails a commit when a listener closes at the same moment.
 */
export function writeDocument(reference, values) {
  return runTransaction(reference.firestore, async (transaction) => {
    transaction.set(reference, values, { merge: true });
  });
}
