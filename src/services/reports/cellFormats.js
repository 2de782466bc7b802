// The type and display text of a report's values.

import isNil from 'lodash/isNil';
import memoize from 'lodash/memoize';
import { formatRupees } from '../../domain/money';
import i18n from '../../i18n';
import { formatDate } from '../../utils/dateFormats';
import { formatWeight } from '../../utils/weightText';

const TYPES_BY_KEY_SUFFIX = [
  { suffix: /paise$/i, type: 'amount' },
  { suffix: /milligrams$/i, type: 'weight' },
  { suffix: /Count$/, type: 'count' },
  { suffix: /date$/i, type: 'date' },
  { suffix: /^status$/, type: 'status' },
];

// A report repeats a few labels and dates over thousands of rows.
function memoizePerLanguage(format) {
  return memoize(format, (value) => `${i18n.language}/${value}`);
}

/** Like `i18n.t` for a key without placeholders, but memoised. */
export const translateKey = memoizePerLanguage((key) => i18n.t(key));

const FORMATTERS_BY_TYPE = {
  amount: formatRupees,
  weight: formatWeight,
  count: String,
  date: memoizePerLanguage(formatDate),
  status: memoizePerLanguage((status) =>
    i18n.t([
      `reports:statuses.${status}`,
      `dueStatus.${status}`,
      `activity:ledgerStates.${status}`,
    ]),
  ),
  text: String,
};

/** Returns the `{ key, label, type, isNumeric }` of a column or summary figure; `key`'s suffix gives the type. */
export function describeField(key) {
  const type = TYPES_BY_KEY_SUFFIX.find(({ suffix }) => suffix.test(key))?.type ?? 'text';
  const isNumeric = ['amount', 'weight', 'count'].includes(type);
  return { key, label: translateKey(`reports:labels.${key}`), type, isNumeric };
}

/** Returns the display text of `value`, which is empty when `value` is null or undefined. */
export function formatCell({ type }, value) {
  return isNil(value) ? '' : FORMATTERS_BY_TYPE[type](value);
}

// A line may otherwise break between a minus sign and the rupee sign, which hides the minus.
function preventLineBreaks(text) {
  return text.replace(/ (?=\S+$)/, '\u00a0').replace('−', '−\u2060');
}

/** Returns the values of `columns` in `row` that do not repeat `title`; a number follows its label. */
export function listCellTexts(columns, row, title) {
  return columns
    .filter(({ key }) => !isNil(row[key]) && row[key] !== title)
    .map((column) => {
      const text = formatCell(column, row[column.key]);
      return column.isNumeric ? preventLineBreaks(`${column.label} ${text}`) : text;
    });
}

/** Returns the length of the longest display text in `column` of `table`, its totals included. */
export function measureColumnLength({ rows, totals }, column) {
  const values = new Set(rows.map((row) => row[column.key])).add(totals?.[column.key]);
  let maxLength = 0;
  for (const value of values) maxLength = Math.max(maxLength, formatCell(column, value).length);
  return maxLength;
}
