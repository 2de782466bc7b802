// Reads the sheets of an .xlsx workbook.

import { strToU8, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import readExcelFile from 'read-excel-file/universal';
import { ImportFileError } from './importLimits';
import { unpackWorkbook, WORKBOOK_PATH } from './xlsxArchive';
import { listMergedRanges } from './xlsxMerges';

const HALF_SECOND_MS = 500;
const UNCALCULATED_CELL =
  /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

// read-excel-file misses LibreOffice's spelling of the 1904 epoch, and reads failed or uncalculated
// formulas as empty cells. As text, those are reported instead of being taken for a missing value.
function normalizePart(xml, path) {
  if (path === WORKBOOK_PATH) return xml.replace('date1904="true"', 'date1904="1"');
  if (!path.includes('sheet')) return xml;
  return xml
    .replaceAll(' t="e"', ' t="str"')
    .replace(UNCALCULATED_CELL, '<c $1 t="str"><v>=$2</v></c>');
}

function toCell(value) {
  // A date cell arrives as UTC, and a calculated one can fall just short of midnight.
  if (value instanceof Date)
    return new Date(value.getTime() + HALF_SECOND_MS).toJSON()?.slice(0, 10) ?? '#VALUE!';
  return typeof value === 'number' ? value : String(value ?? '');
}

/** Resolves to the workbook's Sheets. A date cell becomes YYYY-MM-DD, a formula its result. */
export async function readXlsxSheets(bytes) {
  try {
    const xmlByPath = await unpackWorkbook(bytes);
    const parts = mapValues(xmlByPath, (xml, path) => strToU8(normalizePart(xml, path), true));
    // read-excel-file inflates a large part in a Worker, which Hermes lacks and the web client's
    // content security policy forbids. An uncompressed archive needs none.
    const sheets = await readExcelFile(zipSync(parts, { level: 0 }));
    const mergedRangesPerSheet = listMergedRanges(xmlByPath);
    // A sheet that holds only a chart has no `data`.
    return sheets.map(({ sheet, data = [] }, sheetIndex) => ({
      name: sheet,
      rows: data.map((values) => values.map(toCell)),
      mergedRanges: mergedRangesPerSheet[sheetIndex],
    }));
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError('damaged', { cause: error.message });
  }
}
