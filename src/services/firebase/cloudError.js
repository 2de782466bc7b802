// The one error type that the cloud gateway rejects with.

import CodedError from '../../domain/CodedError';

const RETRYABLE_CODES = ['unreachable', 'unauthenticated'];

/** A failed cloud call. `code` is a refusal code of the server, or `unreachable`. */
export class CloudError extends CodedError {
  name = 'CloudError';
}

/** Converts an error of the Firebase SDK to a CloudError. */
export function toCloudError(error) {
  const { code, ...details } = error.details ?? {};
  const defaultCode = error.code === 'permission-denied' ? 'permission_denied' : 'unreachable';
  return new CloudError(code ?? defaultCode, details, { cause: error });
}

/** Returns whether `error` is a final answer of the server, which a retry would not change. */
export function isRefusal(error) {
  return error instanceof CloudError && !RETRYABLE_CODES.includes(error.code);
}
