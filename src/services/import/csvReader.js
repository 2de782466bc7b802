// Parses delimited text into rows of cells.

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { isKnownHeader } from './headerNames';
import {
  assertCellInRange,
  ImportFileError,
  MAX_COLUMN_COUNT,
  MAX_HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
} from './importLimits';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_DIRECTIVE = /^"?sep=(.)"?[,;\t ]*\n/i;
const DELIMITER_SAMPLE_LENGTH = 16 * 1024;
const VALUE_CHARACTER = /[^\s,;|"]/;
// Longer than any field allows, so a cell that is cut here is still refused.
const MAX_CELL_LENGTH = 32 * 1024;
const MARKUP = /^\s*(<[!?]?[a-z-][^>]*>\s*<|MIME-Version:)/i;
// Exporters keep a cell as text by writing ="0012", or an apostrophe before a formula character.
const TEXT_GUARD = /^="(.*)"$|^'(?=[=+\-@\d])/;

function assertPlainText(text) {
  if (MARKUP.test(text.slice(0, DELIMITER_SAMPLE_LENGTH))) throw new ImportFileError('webPage');
  if (text.includes('\0')) throw new ImportFileError('unsupported');
  const invalidIndex = text.indexOf('\ufffd');
  if (invalidIndex >= 0) {
    const rowNumber = text.slice(0, invalidIndex).split('\n').length;
    throw new ImportFileError('encoding', { rowNumber });
  }
}

// Title rows and grouped amounts mislead Papa's own guess, which an empty result leaves in charge.
function findHeaderDelimiter(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { delimiter, preview: MAX_HEADER_SEARCH_ROW_COUNT };
    const { data } = Papa.parse(text.slice(0, DELIMITER_SAMPLE_LENGTH), options);
    const headerCounts = data.map((cells) => cells.filter(isKnownHeader).length);
    return { delimiter, headerCount: Math.max(0, ...headerCounts) };
  });
  const { delimiter, headerCount } = maxBy(candidates, 'headerCount');
  return headerCount > 0 ? delimiter : '';
}

/** Returns the rows of a CSV file up to its last value. A byte order mark overrides `encoding`. */
export function readCsvRows(bytes, encoding) {
  const text = legacyHookDecode(bytes, encoding).replace(/\r\r\n|\r\n?/g, '\n');
  assertPlainText(text);
  const body = text.replace(DELIMITER_DIRECTIVE, '').trimEnd();
  const rows = [];
  let rowNumber = 0;

  function appendRow({ data, errors, meta }, parser) {
    rowNumber += 1;
    if (errors.some(({ type }) => type === 'Quotes'))
      throw new ImportFileError('unmatchedQuote', { rowNumber });
    const lastValueIndex = findLastIndex(data, (cell) => cell.trim() !== '');
    if (lastValueIndex < 0 && rowNumber > MAX_ROW_COUNT) {
      // Excel can append a million empty rows, which are not worth parsing.
      if (VALUE_CHARACTER.test(body.slice(meta.cursor))) throw new ImportFileError('tooManyRows');
      parser.abort();
    }
    if (lastValueIndex < 0) return;
    assertCellInRange(rowNumber, lastValueIndex + 1);
    while (rows.length < rowNumber - 1) rows.push([]);
    rows.push(
      data
        .slice(0, MAX_COLUMN_COUNT)
        .map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH).replace(TEXT_GUARD, '$1')),
    );
  }

  Papa.parse(body, {
    delimiter: DELIMITER_DIRECTIVE.exec(text)?.[1] ?? findHeaderDelimiter(text),
    newline: '\n',
    step: appendRow,
  });
  return rows;
}
