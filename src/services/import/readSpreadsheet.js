// Reads a picked document into sheets. Its content decides the format, since banks misname files.

import { strFromU8 } from 'fflate';
import { readCsvRows } from './csvReader';
import { ImportFileError, MAX_FILE_BYTES } from './importLimits';
import { readXlsxSheets } from './xlsxReader';

/**
 * @typedef {object} Sheet
 * @property {string} name
 * @property {Array<Array<string|number>>} rows Trimmed cells; an empty cell is ''.
 * @property {boolean} [isDelimited] True for CSV, where a stray separator shifts a row's cells.
 * @property {object[]} [mergedRanges] A workbook's vertically merged cells; see `listMergedRanges`.
 */

const SIGNATURE_LENGTH = 12;
const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const IMAGE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|[^]{4}ftyp)/;
// An encrypted workbook is a compound file, like an .xls, with a stream of this UTF-16 name.
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');

function assertSupportedFormat(signature, bytes) {
  if (signature.startsWith('%PDF')) throw new ImportFileError('pdf');
  if (IMAGE_SIGNATURE.test(signature)) throw new ImportFileError('image');
  if (signature.startsWith(COMPOUND_FILE_SIGNATURE)) {
    const isEncrypted = strFromU8(bytes, true).includes(ENCRYPTED_STREAM_NAME);
    throw new ImportFileError(isEncrypted ? 'passwordProtected' : 'legacyExcel');
  }
}

/**
 * Resolves to the non-empty sheets of a `pickDocument` result, or rejects with an ImportFileError.
 * `encoding` applies to a CSV file that has no byte order mark.
 */
export async function readSpreadsheet(document, encoding = 'utf-8') {
  if (document.sizeBytes > MAX_FILE_BYTES) throw new ImportFileError('tooLarge');
  const bytes = await document.readBytes();
  // Some document providers report no size.
  if (bytes.length > MAX_FILE_BYTES) throw new ImportFileError('tooLarge');

  const signature = strFromU8(bytes.subarray(0, SIGNATURE_LENGTH), true);
  assertSupportedFormat(signature, bytes);
  const sheets = signature.startsWith(ZIP_SIGNATURE)
    ? await readXlsxSheets(bytes)
    : [{ name: document.name, rows: readCsvRows(bytes, encoding), isDelimited: true }];

  const nonEmptySheets = sheets.filter(({ rows }) => rows.some((cells) => cells.some(Boolean)));
  if (nonEmptySheets.length === 0) throw new ImportFileError('empty');
  return nonEmptySheets;
}
