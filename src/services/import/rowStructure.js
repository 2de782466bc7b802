// Recognises the rows of a sheet that are not entries: titles, headers, dividers and totals.

import countBy from 'lodash/countBy';
import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import times from 'lodash/times';
import { parseAmountCell } from './amountCells';
import { isBlankCell, toMatchKey } from './cellText';
import { isKnownHeader, toHeaderKey } from './headerNames';

const MIN_HEADER_SHARE = 0.5;
const DIVIDER = /^[\s*=_~`.–—-]*$/;
const TOTAL_WORD = /totals?\b|balance|forward|\b[bc]\/f\b|\bsum\b|(^|\s)(कुल|योग|जोड़|टोटल)(\s|:|$)/i;
const TOTAL_LABEL =
  /^((grand |sub ?|page |net )?totals?( (amount|expenses?|spent|paid|cash|gifts|rs))?|sum|(opening|closing) balance|(balance )?((brought|carried) forward|[bc] f)|कुल( (योग|खर्च|राशि|रकम|जोड))?|योग|जोड|टोटल)$/;
// Headers that are also ordinary values, as in the entry "Mama, Item, Gift".
const VALUE_WORD =
  /^(cash|gift|item|shagun|upi|paid|pending|due|advance|नकद|शगुन|उपहार|सामान|बाकी)$/i;
const POSSIBLE_TOTAL_LABEL = /(^| )((sub)?totals?|कुल|टोटल)( |$)/;
// More entries follow these totals.
const INTERIM_TOTAL_LABEL = /^(sub ?total|page|opening)|forward$|(^| )[bc] f$/;
const SUMMARY_LABEL =
  /^((total|net|overall|amount|cash|कुल) )?(budget|balance|bal|remaining|pending|left|due|outstanding|unpaid|difference|savings?|surplus|shortfall|over budget|in hand|to pay|to be paid|baki|baaki|बजट|बाकी|शेष|बकाया|बचत|बचा|बैलेंस)( (amount|budget|balance|left|remaining|due|pending|rs|राशि|रकम|बजट))?$/;

function hasLabel(cells, pattern) {
  return TOTAL_WORD.test(cells.join(' ')) && cells.some((cell) => pattern.test(toMatchKey(cell)));
}

/** Returns whether `cells` are empty or only draw a line. */
export function isDividerRow(cells) {
  return cells.every((cell) => DIVIDER.test(cell));
}

/** Returns whether a cell could label a total, as "Catering total" does, or be a name. */
export function hasPossibleTotalLabel(cells) {
  return hasLabel(cells, POSSIBLE_TOTAL_LABEL);
}

/** Returns whether `cell` names a figure that is derived from the entries, such as "Balance". */
export function isSummaryLabel(cell) {
  return SUMMARY_LABEL.test(toMatchKey(cell));
}

/** Returns a key that two rows share when their cells differ only in case. */
export function getRowContent(cells) {
  return cells.join('\t').toLowerCase();
}

/** Returns the `cells` that are neither blank nor an amount. */
export function listLabels(cells) {
  return cells.filter((cell) => !isBlankCell(cell) && parseAmountCell(cell) === null);
}

function isSummaryRow(cells) {
  const labels = listLabels(cells);
  return labels.length > 0 && labels.every(isSummaryLabel);
}

/** Returns the index of the total that closes the entries, or Infinity when there is none. */
export function findClosingTotalIndex(rows, skipCodes) {
  const totalIndex = findLastIndex(skipCodes, (code) => code === 'total');
  const firstEntryIndex = skipCodes.indexOf(null);
  const isClosing =
    totalIndex > firstEntryIndex && !hasLabel(rows[totalIndex], INTERIM_TOTAL_LABEL);
  return isClosing ? totalIndex : Infinity;
}

function isHeaderRow(cells) {
  if (cells.some((cell) => /[\d०-९]/.test(cell))) return false;
  const headerCount = cells.filter((cell) => isKnownHeader(cell) && !VALUE_WORD.test(cell)).length;
  return headerCount > 1 && headerCount > cells.filter(Boolean).length * MIN_HEADER_SHARE;
}

function findUsualCellCount(rows) {
  const frequencies = countBy(
    rows.filter((cells) => cells.length > 0),
    'length',
  );
  return Number(maxBy(Object.keys(frequencies), (cellCount) => frequencies[cellCount]) ?? 0);
}

/** Returns, for each row of a sheet, the reason that it is not an entry, or null. */
export function listSkipCodes({ rows, isDelimited }, headerIndex) {
  const headerCells = rows[headerIndex];
  const usualCellCount = findUsualCellCount(rows.slice(headerIndex + 1));
  const columnCount = headerCells?.length ?? usualCellCount;

  // An unquoted "1,500" becomes two cells, and would otherwise be read as ₹1.
  function hasExtraCells(cells) {
    if (!isDelimited || cells.length <= columnCount) return false;
    return cells.length > usualCellCount || cells.slice(columnCount).some(Boolean);
  }

  const headerKeys = headerCells?.map(toHeaderKey).join();
  let isInOtherTable = false;
  let isAfterTotal = false;

  return rows.map((cells, rowIndex) => {
    if (isDividerRow(cells)) return 'empty';
    if (rowIndex < headerIndex) return 'title';
    if (headerCells && isHeaderRow(cells)) {
      isInOtherTable =
        times(columnCount, (index) => toHeaderKey(cells[index])).join() !== headerKeys;
      if (!isInOtherTable) return 'header';
    }
    if (isInOtherTable) return 'otherTable';
    if (hasLabel(cells, TOTAL_LABEL)) {
      isAfterTotal = true;
      return 'total';
    }
    if (isAfterTotal && isSummaryRow(cells)) return 'summary';
    isAfterTotal = false;
    return hasExtraCells(cells) ? 'extraCells' : null;
  });
}
