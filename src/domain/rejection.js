// The error that aborts an operation. `applyOperation` converts it to a result.

import CodedError from './CodedError';

/** A refused operation. `code` is a key in the `rejections` namespace. */
export class OperationRejection extends CodedError {
  name = 'OperationRejection';
}

/** Throws the rejection, if any, in a result of `applyOperation`. */
export function assertAccepted({ rejection }) {
  if (rejection) throw new OperationRejection(rejection.code, rejection.details);
}

/** Returns `value` parsed by the zod `schema`, or rejects with `invalid_input`. */
export function parseOrReject(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new OperationRejection('invalid_input', {
    field: issue.path.join('.'),
    message: issue.message,
  });
}
