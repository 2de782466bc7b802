// Runs the callables in this process against the emulators, for seeding, tests and benchmarks.

import { initializeApp } from 'firebase-admin/app';
import { getOrCreateUserId } from '../../functions/src/accounts/users';
import { CALLABLES } from '../../functions/src/callables';
import { invokeCallable } from '../../functions/src/createFunctions';
import { createDevServices } from '../functions/services';
import { ADMIN_ENVIRONMENT, PROJECT_ID } from './addresses';

Object.assign(process.env, ADMIN_ENVIRONMENT);

/** The development services. Their `firestore` and `auth` bypass the security rules. */
export const serverServices = createDevServices(
  initializeApp({ projectId: PROJECT_ID }, 'emulators'),
);

/** Returns the callable request that `account` (`{ userId }`, or null when signed out) would send. */
export function buildRequest(account, data, headers = {}) {
  const auth = account && {
    uid: account.userId,
    token: { firebase: { sign_in_provider: 'custom' } },
  };
  return { auth, data, rawRequest: { headers } };
}

/**
 * Runs the callable `name` as `account`, and returns its output or throws its refusal.
 *
 * @param options.services Replaces some of `serverServices`.
 * @param options.headers The request's HTTP headers.
 */
export function callAs(account, name, data, { services, headers } = {}) {
  return invokeCallable(
    CALLABLES[name],
    { ...serverServices, ...services },
    buildRequest(account, data, headers),
  );
}

/** Returns `{ userId, email }` for `email`, creating the account if there is none. */
export async function getOrCreateAccount(email) {
  return { userId: await getOrCreateUserId(serverServices, email), email };
}
