// The error that aborts an operation. `applyOperation` converts it to a result.

/** A refused operation. `code` is a key in the `rejections` namespace. */
export class OperationRejection extends Error {
  constructor(code, details = {}) {
    super(`Operation rejected with code ${code}: ${JSON.stringify(details)}`);
    this.name = 'OperationRejection';
    this.code = code;
    this.details = details;
  }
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
