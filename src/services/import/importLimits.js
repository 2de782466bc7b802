// The limits of an imported file, and the error that refuses one.

import CodedError from '../../domain/CodedError';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 100;
export const MAX_HEADER_SEARCH_ROW_COUNT = 60;

/** A file that cannot be imported. `code` is a key under `fileErrors` in the `import` namespace. */
export class ImportFileError extends CodedError {
  name = 'ImportFileError';
}

/** Throws when a value at this one-based position is past the limits. The header adds one row. */
export function assertCellInRange(rowNumber, columnNumber) {
  if (rowNumber > MAX_ROW_COUNT + 1) throw new ImportFileError('tooManyRows');
  if (columnNumber > MAX_COLUMN_COUNT) throw new ImportFileError('tooManyColumns');
}
