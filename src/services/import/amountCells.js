// Reads the amount in a cell, with the signs and Dr/Cr marks that banks and accountants add.

import { parseRupees } from '../../domain/money';
import { createPhraseMatcher } from './cellText';
import { parseDirection } from './directionCells';

const MAX_CELL_LENGTH = 64;
const MARKED_AMOUNT = /^(.*\d)\s*\(?(dr|cr)\.?\)?$/i;
const NEGATIVE_AMOUNT = /^(?:₹\s*)?\((.+)\)$|^(.*\d)-$/;
const ENDS_WITHOUT_UNIT = /\d$/;
// Three decimals could be a thousands separator; more can only be an unrounded calculation.
const UNROUNDED_NUMBER = /^-?\d+\.\d{4,}$/;
// Among amounts in lakhs, "Rs 800" may be rupees or lakhs.
const LARGE_MARKED_AMOUNT = /^-?(?:₹|rs\.?|inr)\s*\d[\d,]{2,}(?:\.\d+)?$/i;
const SPACE_SEPARATOR = /(\d)[ \u00a0\u202f](?=\d)/g;
const UNIT_FACTORS = { thousand: 1e3, lakh: 1e5, crore: 1e7 };

/** Returns the unit that a header such as "Amount (in lakhs)" gives its column, or null. */
export const findHeaderUnit = createPhraseMatcher({
  thousand: 'thousand, thousands, 000, 000s, k, हज़ार',
  lakh: 'lakh, lakhs, lac, lacs, l, लाख',
  crore: 'crore, crores, in cr, करोड़',
});

function roundToPaise(number, unit) {
  const exactPaise = Math.abs(number) * (UNIT_FACTORS[unit] ?? 1) * 100;
  const paise = Math.round(Number(exactPaise.toPrecision(15)));
  if (!Number.isSafeInteger(paise)) return null;
  return number < 0 && paise > 0 ? -paise : paise;
}

function parseAmountText(text, unit) {
  if (UNROUNDED_NUMBER.test(text)) return roundToPaise(Number(text), unit);
  const groupedText = text.replace(/^\+/, '').replace(SPACE_SEPARATOR, '$1,');
  if (unit && LARGE_MARKED_AMOUNT.test(groupedText)) return null;
  return parseRupees(
    unit && ENDS_WITHOUT_UNIT.test(groupedText) ? `${groupedText} ${unit}` : groupedText,
  );
}

// "1.2 cr" is crores, but "4,500.00 Cr" and "5.00 Cr" are credits.
function isCroreAmount(numberText, mark) {
  return mark.toLowerCase() === 'cr' && /^\D*\d(\.\d[1-9]?)?$/.test(numberText);
}

/**
 * Returns `{ paise, direction }`, or null when `cell` is not one unambiguous amount. `paise` is
 * signed, and `direction` is 'debit', 'credit' or null.
 *
 * @param options.unit The unit of a bare number; see `findHeaderUnit`.
 * @param options.isStatement True in a bank statement, where "Cr" never means crore.
 */
export function parseAmountCell(cell, { unit = null, isStatement = false } = {}) {
  const toAmount = (paise, direction = null) => (paise === null ? null : { paise, direction });
  if (typeof cell === 'number') return toAmount(roundToPaise(cell, unit));
  if (cell.length > MAX_CELL_LENGTH) return null;

  const [, numberText, mark] = MARKED_AMOUNT.exec(cell) ?? [];
  if (mark && (isStatement || !isCroreAmount(numberText, mark)))
    return toAmount(parseAmountText(numberText, unit), parseDirection(mark));

  const negativeMatch = NEGATIVE_AMOUNT.exec(cell);
  const signedText = negativeMatch ? `-${negativeMatch[1] ?? negativeMatch[2]}` : cell;
  return toAmount(parseAmountText(signedText, unit));
}
