// Lists the vertically merged cells of a workbook, which read-excel-file does not report.

import { toColumnNumber, WORKBOOK_PATH } from './xlsxArchive';

const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const SHEET_TAG = /<(?:\w+:)?sheet\s[^<]*/g;
const RELATIONSHIP_TAG = /<(?:\w+:)?Relationship\s[^<]*/g;
const MERGED_RANGE = /<(?:\w+:)?mergeCell ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)["']/g;

function getAttribute(tag, namePattern) {
  return new RegExp(`\\s${namePattern}=["']([^"']*)`).exec(tag)?.[1] ?? '';
}

function listSheetPaths(xmlByPath) {
  const targetsById = new Map(
    (xmlByPath[RELATIONSHIPS_PATH].match(RELATIONSHIP_TAG) ?? []).map((tag) => [
      getAttribute(tag, 'Id'),
      getAttribute(tag, 'Target'),
    ]),
  );
  return (xmlByPath[WORKBOOK_PATH].match(SHEET_TAG) ?? [])
    .map((tag) => targetsById.get(getAttribute(tag, '\\w+:id')) ?? '')
    .map((target) => (target.startsWith('/') ? target.slice(1) : `xl/${target}`));
}

/** Returns the `{ columnIndex, firstRowIndex, lastRowIndex }` ranges of each sheet, in order. */
export function listMergedRanges(xmlByPath) {
  return listSheetPaths(xmlByPath).map((path) =>
    Array.from((xmlByPath[path] ?? '').matchAll(MERGED_RANGE), ([, letters, first, last]) => ({
      columnIndex: toColumnNumber(letters) - 1,
      firstRowIndex: Number(first) - 1,
      lastRowIndex: Number(last) - 1,
    })).filter(({ firstRowIndex, lastRowIndex }) => lastRowIndex > firstRowIndex),
  );
}
