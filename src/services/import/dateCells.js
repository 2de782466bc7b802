// Reads the date in a cell, and works out whether a column puts the day or the month first.

import { normalizeDigits } from '../../domain/money';
import { normalizeText } from '../../utils/text';
import { splitPhrases } from './cellText';

const MAX_CELL_LENGTH = 64;
const DAY_MS = 24 * 60 * 60 * 1000;
const INDIA_UTC_OFFSET_MS = 5.5 * 60 * 60 * 1000;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

const MONTH_NUMBERS = new Map(
  [
    'jan, january, जनवरी, जन',
    'feb, february, फ़रवरी, फ़र',
    'mar, march, मार्च',
    'apr, april, अप्रैल, अप्रै',
    'may, मई',
    'jun, june, जून',
    'jul, july, जुलाई, जुल',
    'aug, august, अगस्त, अग',
    'sep, sept, september, सितंबर, सितम्बर, सित',
    'oct, october, अक्टूबर, अक्तूबर, अक्टू',
    'nov, november, नवंबर, नवम्बर, नव',
    'dec, december, दिसंबर, दिसम्बर, दिस',
  ].flatMap((names, index) => splitPhrases(names).map((name) => [name, index + 1])),
);

const WEEKDAY = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*|\S+वार)[\s,.]+/;
const TIME = /(t|,?\s+(at\s+)?)\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?\s*(ist|[+-]\d\d:?\d\d)?$/;
const UTC_TIMESTAMP = /^(\d{4})-(\d\d)-(\d\d)t(\d\d):(\d\d)[\d:.]*z$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b( of\b)?/;
const SEPARATORS = /[\s,./'’॰–-]+/g;
// Serial numbers of the years 2009 to 2064, as a date cell with no date format holds them.
const EXCEL_SERIAL = /^[45]\d{4}(\.\d+)?$/;
// Excel writes November 2026 as "Nov-26".
const MONTH_AND_YEAR = /^[a-z]+ ?[-'’/]\d\d$/;
const YEAR_FIRST = /^(\d{4}) (\d\d?|\D+) (\d\d?)$|^(20\d\d)(\d\d)(\d\d)$/;
const NUMERIC = /^(\d\d?) (\d\d?) (\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME = /^(\d\d?) ?([^\d ]+) ?(\d{4}|\d\d)?$/;
const MONTH_NAME_AND_DAY = /^([^\d ]+) ?(\d\d?)(?: (\d{4}|\d\d))?$/;
const DATE_CELL = /^\d{4}-\d\d-(\d\d)$/;
const TYPED_DATE = /^(\d\d?)[/-]\d\d?[/-]\d+$/;

function toParts(day, month, year) {
  return {
    day: Number(day),
    month: MONTH_NUMBERS.get(month) ?? Number(month),
    year: year ? Number(year.padStart(4, '20')) : null,
  };
}

function getUtcParts(timeMs) {
  const date = new Date(timeMs);
  return { day: date.getUTCDate(), month: date.getUTCMonth() + 1, year: date.getUTCFullYear() };
}

function formatIfValid(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

/**
 * Returns the unvalidated `{ day, month, year }` of `cell` read day first, or null. `year` is null
 * when the cell has none, and `isNumeric` marks a date whose day and month could be swapped.
 */
export function splitDateCell(cell) {
  if (String(cell).length > MAX_CELL_LENGTH) return null;
  const text = normalizeDigits(normalizeText(String(cell)));
  if (EXCEL_SERIAL.test(text)) return getUtcParts(EXCEL_EPOCH_MS + Number(text) * DAY_MS);
  if (MONTH_AND_YEAR.test(text)) return null;

  const [, year, month, day, hour, minute] = UTC_TIMESTAMP.exec(text)?.map(Number) ?? [];
  if (year && formatIfValid(year, month, day))
    return getUtcParts(Date.UTC(year, month - 1, day, hour, minute) + INDIA_UTC_OFFSET_MS);

  const words = text
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(SEPARATORS, ' ')
    .trim();
  const numeric = NUMERIC.exec(words);
  if (numeric) return { ...toParts(numeric[1], numeric[2], numeric[3]), isNumeric: true };
  const yearFirst = YEAR_FIRST.exec(words);
  if (yearFirst) return toParts(...yearFirst.slice(1).filter(Boolean).reverse());
  const dayFirst = DAY_AND_MONTH_NAME.exec(words);
  if (dayFirst) return toParts(dayFirst[1], dayFirst[2], dayFirst[3]);
  const monthFirst = MONTH_NAME_AND_DAY.exec(words);
  return monthFirst && toParts(monthFirst[2], monthFirst[1], monthFirst[3]);
}

/**
 * Returns the calendar date of `parts`, or null when there is no such day. A date with no year is
 * its first occurrence on or after `windowStart`.
 */
export function resolveDate(parts, { isMonthFirst = false, windowStart }) {
  if (!parts) return null;
  const isSwapped = parts.isNumeric && isMonthFirst;
  const [day, month] = isSwapped ? [parts.month, parts.day] : [parts.day, parts.month];
  if (parts.year !== null) return formatIfValid(parts.year, month, day);
  const startYear = Number(windowStart.slice(0, 4));
  const candidates = [startYear, startYear + 1].map((year) => formatIfValid(year, month, day));
  return candidates.find((date) => date !== null && date >= windowStart) ?? null;
}

/** Counts the dates among `partsList` that exist only when read day first, and only month first. */
export function countUnambiguousDates(partsList) {
  const numericParts = partsList.filter((parts) => parts?.isNumeric);
  const isUnambiguous = (year, month, day) => day > 12 && formatIfValid(year, month, day) !== null;
  return {
    dayFirstCount: numericParts.filter(({ year, month, day }) => isUnambiguous(year, month, day))
      .length,
    monthFirstCount: numericParts.filter(({ year, month, day }) => isUnambiguous(year, day, month))
      .length,
  };
}

/**
 * Returns whether `cells` were typed day first into a spreadsheet that expects the month first. It
 * then stores "01/02/2027" as a date cell of 2 January, and leaves "16/02/2027" as text.
 */
export function hasSwappedDateCells(cells) {
  const listDays = (pattern) => cells.map((cell) => pattern.exec(cell)?.[1]).filter(Boolean);
  const [storedDays, typedDays] = [DATE_CELL, TYPED_DATE].map(listDays);
  if (storedDays.length === 0 || typedDays.length === 0) return false;
  return storedDays.every((day) => Number(day) <= 12) && typedDays.every((day) => Number(day) > 12);
}

/** Returns a date cell as the month-first text that produced it, and any other cell unchanged. */
export function restoreTypedDate(cell) {
  return DATE_CELL.test(cell) ? `${cell.slice(5)}-${cell.slice(0, 4)}` : cell;
}
