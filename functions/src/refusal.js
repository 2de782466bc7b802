// The error by which a callable refuses a request. Clients choose its message by `details.code`.

import { HttpsError } from 'firebase-functions/https';

const STATUS_BY_CODE = {
  invalid_input: 'invalid-argument',
  invalid_batch: 'invalid-argument',
  invalid_record: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  not_member: 'permission-denied',
  role_forbidden: 'permission-denied',
  rate_limited: 'resource-exhausted',
  address_locked: 'resource-exhausted',
  mail_failed: 'unavailable',
};

/** Returns the HttpsError whose `details` are `{ code, ...details }`. */
export function createRefusal(code, details = {}, message = `Request refused with code ${code}`) {
  return new HttpsError(STATUS_BY_CODE[code] ?? 'failed-precondition', message, {
    ...details,
    code,
  });
}

/** Returns a refusal that says how long remains until the epoch time `retryAtMs`. */
export function createRetryRefusal(code, retryAtMs) {
  return createRefusal(code, { retry_after_seconds: Math.ceil((retryAtMs - Date.now()) / 1000) });
}
