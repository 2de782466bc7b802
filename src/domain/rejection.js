// The error that aborts an operation. `applyOperation` converts it to a result.

import * as v from 'valibot';
import CodedError from './CodedError';

/** A refused operation. `code` is a key in the `rejections` namespace. */
export class OperationRejection extends CodedError {
  name = 'OperationRejection';
}

/** Throws the rejection, if any, in a result of `applyOperation`. */
export function assertAccepted({ rejection }) {
  if (rejection) throw new OperationRejection(rejection.code, rejection.details);
}

/** Returns `value` parsed by the Valibot `schema`, or rejects with `invalid_input`. */
export function parseOrReject(schema, value) {
  // Valibot's default messages quote the input, and a rejection is stored and translated.
  const { success, output, issues } = v.safeParse(schema, value, { message: 'invalid' });
  if (success) return output;
  const [issue] = issues;
  throw new OperationRejection('invalid_input', {
    field: v.getDotPath(issue),
    message: issue.message,
  });
}
