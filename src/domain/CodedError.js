// The base class of the errors that callers tell apart by a code.

/** `code` selects the message that the user sees, and `details` holds the values in it. */
export default class CodedError extends Error {
  constructor(code, details = {}, options) {
    super(`Failed with code ${code}: ${JSON.stringify(details)}`, options);
    this.code = code;
    this.details = details;
  }
}
