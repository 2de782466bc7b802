// Turns callable definitions into Cloud Functions that authenticate and validate each request.

import { onCall } from 'firebase-functions/https';
import mapValues from 'lodash/mapValues';
import { FUNCTIONS_REGION } from '../../src/domain/familyLimits';
import { OperationRejection, parseOrReject } from '../../src/domain/rejection';
import { createRefusal } from './refusal';
import { repairStrings } from './repairStrings';

/**
 * @typedef {object} Services
 * @property {object} auth The Admin SDK's Auth client.
 * @property {object} firestore The Admin SDK's Firestore client.
 * @property {() => string} getHashKey The key that hashes codes and addresses.
 * @property {(message: {to, subject, text}) => Promise<void>} sendMail
 * @property {(receipt: string) => Promise<{transactionId: string}|null>} verifyPurchase
 * @property {object} rateLimits See `RATE_LIMITS`.
 *
 * @typedef {object} Callable
 * @property {object} schema The Valibot schema of the input.
 * @property {Function} handle `(services, caller, input)`, where `caller` is `{ userId, ipAddress }`.
 * @property {boolean} [isPublic] True when no session is needed.
 * @property {object} [options] Cloud Functions runtime options.
 */

function getCaller({ auth, rawRequest }) {
  // Only `verifyCode` issues custom tokens, so no other provider proves ownership of an address.
  const isVerified = auth?.token.firebase?.sign_in_provider === 'custom';
  // Google's front end appends the client's address; earlier entries are set by the client.
  const forwardedAddress = rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim();
  return { userId: isVerified ? auth.uid : null, ipAddress: forwardedAddress ?? 'unknown' };
}

/** Runs `callable` for a callable `request`, and returns its output or throws a refusal. */
export async function invokeCallable(callable, services, request) {
  const caller = getCaller(request);
  if (!callable.isPublic && !caller.userId) throw createRefusal('unauthenticated');
  try {
    const input = repairStrings(parseOrReject(callable.schema, request.data ?? {}));
    return (await callable.handle(services, caller, input)) ?? {};
  } catch (error) {
    throw error instanceof OperationRejection ? createRefusal(error.code, error.details) : error;
  }
}

/** Returns a Cloud Function for each of `callables`, by name. */
export function createFunctions(callables, services, options = {}) {
  return mapValues(callables, (callable) =>
    onCall({ region: FUNCTIONS_REGION, ...options, ...callable.options }, (request) =>
      invokeCallable(callable, services, request),
    ),
  );
}
