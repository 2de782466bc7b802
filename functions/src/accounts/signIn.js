// Sign-in by e-mailed code. Neither callable reveals whether an address has an account.

import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  ADDRESS_LOCK_MINUTES,
  MAX_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../src/domain/familyLimits';
import { computeKeyedHash } from '../hashing';
import { sendMessage } from '../mail/messages';
import { consumeRateLimits } from '../rateLimits';
import { createRefusal, createRetryRefusal } from '../refusal';
import { readDocuments, runTransaction } from '../transactions';
import { getOrCreateUserId } from './users';

const MINUTE_MS = 60 * 1000;
const RETENTION_MS = 24 * 60 * MINUTE_MS;
const EMPTY_STATE = { code_hash: null, expires_at_ms: 0, failed_count: 0, locked_until_ms: 0 };

/** Returns the reference of the document that holds the code and failed attempts of `email`. */
export function getSignInReference(services, email) {
  return services.firestore.collection('sign_in_codes').doc(computeKeyedHash(services, email));
}

async function readUnlockedState(transaction, reference) {
  const [stored] = await readDocuments(transaction, [reference]);
  const state = stored ?? EMPTY_STATE;
  if (state.locked_until_ms > Date.now())
    throw createRetryRefusal('address_locked', state.locked_until_ms);
  return state;
}

/** Replaces the code of `email` and sends it. Failed attempts carry over to the new code. */
export async function requestCode(services, caller, { email, language }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const reference = getSignInReference(services, email);
  await runTransaction(services.firestore, async (transaction) => {
    const state = await readUnlockedState(transaction, reference);
    await consumeRateLimits(services, transaction, {
      codesPerAddress: email,
      codesPerCaller: caller.ipAddress,
    });
    transaction.set(reference, {
      ...state,
      code_hash: computeKeyedHash(services, email, code),
      expires_at_ms: Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
      delete_at: new Date(Date.now() + RETENTION_MS),
    });
  });
  const isSent = await sendMessage(services, 'signInCode', { email, language, code });
  if (!isSent) throw createRefusal('mail_failed');
}

// Returns the refusal, because throwing it would roll the count back.
function countFailedAttempt(transaction, reference, failedCount) {
  if (failedCount < MAX_CODE_ATTEMPTS) {
    transaction.update(reference, { failed_count: failedCount });
    return createRefusal('code_wrong', { attempts_left: MAX_CODE_ATTEMPTS - failedCount });
  }
  const lockedUntilMs = Date.now() + ADDRESS_LOCK_MINUTES * MINUTE_MS;
  transaction.update(reference, { ...EMPTY_STATE, locked_until_ms: lockedUntilMs });
  return createRetryRefusal('address_locked', lockedUntilMs);
}

/** Consumes the code of `email`, and returns `{ token }` for `signInWithCustomToken`. */
export async function verifyCode(services, caller, { email, code }) {
  const reference = getSignInReference(services, email);
  const codeHash = computeKeyedHash(services, email, code);
  const refusal = await runTransaction(services.firestore, async (transaction) => {
    const state = await readUnlockedState(transaction, reference);
    if (state.expires_at_ms <= Date.now()) throw createRefusal('code_expired');
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(state.code_hash))) {
      return countFailedAttempt(transaction, reference, state.failed_count + 1);
    }
    transaction.delete(reference);
    return null;
  });
  if (refusal) throw refusal;
  return { token: await services.auth.createCustomToken(await getOrCreateUserId(services, email)) };
}
