// Builds the parser of each mapped column. A parser returns `{ value }`, or `{ code }` for a refusal.

import { addDays, getLatestAllowedDate } from '../../domain/dates';
import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits';
import { findHeaderUnit, parseAmountCell } from './amountCells';
import { hasLostLetters, memoizeByCell } from './cellText';
import {
  countUnambiguousDates,
  hasSwappedDateCells,
  resolveDate,
  restoreTypedDate,
  splitDateCell,
} from './dateCells';
import { findMode, parseDirection } from './directionCells';
import { parseGiftText } from './giftText';
import { parseStatus, tracksOtherSubject } from './statusCells';

const MAX_AGE_DAY_COUNT = 3653;
// A date with no year falls in the twelve months that start this many days before today.
const YEARLESS_LOOKBACK_DAY_COUNTS = { past: 304, upcoming: 61 };

function createTextReader(maxLength) {
  function readCell(cell) {
    const value = String(cell).replace(/\s+/g, ' ').trim();
    return value.length > maxLength ? { code: 'tooLong', maxLength } : { value: value || null };
  }
  return { readCell };
}

function isGiftText(cell) {
  if (typeof cell !== 'string' || cell.length > MAX_NAME_LENGTH) return false;
  return !/[\d०-९#=?]/.test(cell) || parseGiftText(cell).cashPaise !== null;
}

function createAmountReader({ field, header, cells }, { isStatement, sheetUnit }) {
  const headerUnit = findHeaderUnit(header);
  const options = {
    unit: headerUnit ?? sheetUnit?.unit,
    isStatement: isStatement || cells.some((cell) => /dr\W{0,2}$/i.test(cell)),
  };
  function readCell(cell) {
    const amount = parseAmountCell(cell, options);
    if (amount)
      return Math.abs(amount.paise) > MAX_AMOUNT_PAISE
        ? { code: 'amountTooLarge' }
        : { value: amount };
    if (field.allowsText && isGiftText(cell)) return { value: { paise: 0, text: cell } };
    return { code: hasLostLetters(cell) ? 'lostLetters' : 'invalidAmount' };
  }
  const unitLabel = headerUnit ? header : sheetUnit?.label;
  const code = `unit.${options.unit ?? 'rupee'}`;
  return { readCell, notices: unitLabel ? [{ code, header: unitLabel }] : [] };
}

function createDateReader({ field, cells }, { today, isMonthFirst: chosenOrder }) {
  const partsByCell = new Map([...new Set(cells)].map((cell) => [cell, splitDateCell(cell)]));
  const { dayFirstCount, monthFirstCount } = countUnambiguousDates([...partsByCell.values()]);
  const isSwapped = chosenOrder === null && dayFirstCount > 0 && hasSwappedDateCells(cells);
  if (isSwapped) {
    for (const cell of partsByCell.keys())
      partsByCell.set(cell, splitDateCell(restoreTypedDate(cell)));
  }
  const isMonthFirst = chosenOrder ?? monthFirstCount > dayFirstCount;
  const lookbackDayCount = YEARLESS_LOOKBACK_DAY_COUNTS[field.isUpcoming ? 'upcoming' : 'past'];
  const options = { isMonthFirst, windowStart: addDays(today, -lookbackDayCount) };
  const earliestDate = addDays(today, -MAX_AGE_DAY_COUNT);
  const latestDate = getLatestAllowedDate(today);

  function readCell(cell) {
    const value = resolveDate(partsByCell.get(cell), options);
    if (value === null) return { code: hasLostLetters(cell) ? 'lostLetters' : 'invalidDate' };
    if (value < earliestDate) return { code: 'dateTooOld' };
    return value > latestDate ? { code: 'dateTooFar' } : { value };
  }

  function buildNotice(code, isExample) {
    const cell = [...partsByCell.keys()].find(
      (candidate) => readCell(candidate).value && isExample(partsByCell.get(candidate)),
    );
    return cell && { code, value: cell, date: readCell(cell).value };
  }

  const dependsOnOrder = ({ isNumeric, day, month }) => isNumeric && day !== month;
  const isUnambiguouslyDayFirst = !isMonthFirst && dayFirstCount > 0 && monthFirstCount === 0;
  const notices = [
    !isUnambiguouslyDayFirst &&
      buildNotice(isMonthFirst ? 'monthFirst' : 'dayFirst', dependsOnOrder),
    isSwapped && buildNotice('swappedDates', (parts) => dependsOnOrder(parts) && parts.day <= 12),
    buildNotice('noYear', ({ year }) => year === null),
  ];
  return { readCell, notices: notices.filter(Boolean) };
}

function createStatusReader(column) {
  const isMixedColumn = tracksOtherSubject(column);
  const readCell = (cell) => ({
    value: { state: parseStatus(cell, isMixedColumn), text: String(cell) },
  });
  return { readCell };
}

const READER_FACTORIES = {
  name: () => createTextReader(MAX_NAME_LENGTH),
  note: () => createTextReader(MAX_NOTE_LENGTH),
  amount: createAmountReader,
  date: createDateReader,
  mode: () => ({ readCell: (cell) => ({ value: findMode(cell) }) }),
  direction: () => ({ readCell: (cell) => ({ value: parseDirection(cell) }) }),
  status: createStatusReader,
};

/**
 * Returns `readCell(cell)` for `column`, and `notices` of the assumptions that it makes.
 *
 * @param column `{ field, header, cells }`, where `cells` are those of the entry rows.
 * @param options `{ today, isStatement, isMonthFirst, sheetUnit }`; a null `isMonthFirst` is inferred.
 */
export function createCellReader(column, options) {
  const { readCell, notices = [] } = READER_FACTORIES[column.field.type](column, options);
  return { readCell: memoizeByCell(readCell), notices };
}
