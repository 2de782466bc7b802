// Unpacks the XML parts of a workbook, and stops as soon as one is past a limit.

import { strFromU8 } from 'fflate';
import sumBy from 'lodash/sumBy';
import { listZipEntries, streamZipEntry } from '../backup/zipReader';
import { assertCellInRange, ImportFileError, MAX_UNPACKED_BYTES } from './importLimits';

export const WORKBOOK_PATH = 'xl/workbook.xml';
const REQUIRED_PART = /^xl\/((worksheets\/)?[^/]+\.xml|_rels\/workbook\.xml\.rels)$/;
const MAX_TAG_LENGTH = 200;
// A cell with content whose address has a two-letter column or a five-digit row.
const DISTANT_CELL = / r=["'](?=[A-Z]{2}|[A-Z]\d{5})([A-Z]+)(\d+)["'][^<>/]*>(?!<\/)/g;
const IMPOSSIBLE_ROW = / r=["']\d{8}/;

/** Returns the one-based number of a column: "AA" gives 27. */
export function toColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

// The reader allocates the whole rectangle up to the last value, so this check comes before it.
function assertCellsInRange(xml) {
  if (IMPOSSIBLE_ROW.test(xml)) throw new ImportFileError('damaged');
  for (const [, letters, rowNumber] of xml.matchAll(DISTANT_CELL))
    assertCellInRange(Number(rowNumber), toColumnNumber(letters));
}

async function readPart(file, entry) {
  const chunks = [''];
  await streamZipEntry(file, entry, (bytes) => {
    const chunk = strFromU8(bytes, true);
    if (entry.path.includes('sheet'))
      assertCellsInRange(chunks.at(-1).slice(-MAX_TAG_LENGTH) + chunk);
    chunks.push(chunk);
  });
  return chunks.join('');
}

/** Resolves to the workbook's XML parts by path, as binary strings of one character per byte. */
export async function unpackWorkbook(bytes) {
  const file = {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
  const entries = await listZipEntries(file);
  if (!entries.some(({ path }) => path === WORKBOOK_PATH)) throw new ImportFileError('unsupported');
  if (sumBy(entries, 'sizeBytes') > MAX_UNPACKED_BYTES)
    throw new ImportFileError('tooLargeUnpacked');

  const xmlByPath = {};
  for (const entry of entries.filter(({ path }) => REQUIRED_PART.test(path)))
    xmlByPath[entry.path] = await readPart(file, entry);
  return xmlByPath;
}
