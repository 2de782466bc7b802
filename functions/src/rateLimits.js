// Fixed-window rate limits, counted in Firestore so that they hold across instances.

import { computeKeyedHash } from './hashing';
import { createRetryRefusal } from './refusal';
import { readDocuments } from './transactions';

const HOUR_MS = 60 * 60 * 1000;

export const RATE_LIMITS = {
  codesPerAddress: { maxCount: 5, windowMs: HOUR_MS },
  // A whole family may sign in from one Wi-Fi network.
  codesPerCaller: { maxCount: 40, windowMs: HOUR_MS },
  invitationsPerUser: { maxCount: 40, windowMs: 24 * HOUR_MS },
  workspacesPerUser: { maxCount: 10, windowMs: 24 * HOUR_MS },
};

/** Returns the reference of the document that counts the uses of `limitName` by `subject`. */
export function getRateLimitReference(services, limitName, subject) {
  const id = computeKeyedHash(services, limitName, subject);
  return services.firestore.collection('rate_limits').doc(id);
}

/**
 * Counts one use against each configured limit in `subjectsByLimit`, or refuses with `rate_limited`.
 * It reads and then writes, so call it after the transaction's other reads.
 */
export async function consumeRateLimits(services, transaction, subjectsByLimit) {
  const limitNames = Object.keys(subjectsByLimit).filter((name) => name in services.rateLimits);
  const references = limitNames.map((name) =>
    getRateLimitReference(services, name, subjectsByLimit[name]),
  );
  const windows = await readDocuments(transaction, references);
  windows.forEach((stored, index) => {
    const { maxCount, windowMs } = services.rateLimits[limitNames[index]];
    const isOpen = stored !== null && stored.delete_at.toMillis() > Date.now();
    const count = isOpen ? stored.count : 0;
    const endMs = isOpen ? stored.delete_at.toMillis() : Date.now() + windowMs;
    if (count >= maxCount) throw createRetryRefusal('rate_limited', endMs);
    transaction.set(references[index], { count: count + 1, delete_at: new Date(endMs) });
  });
}
