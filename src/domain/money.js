// Converts between text and integer paise without floating-point arithmetic.

import sumBy from 'lodash/sumBy';

const DEVANAGARI_ZERO_CODE_POINT = 0x0966;
const PAISE_DIGIT_COUNT = 2;
const MAX_AMOUNT_TEXT_LENGTH = 64;
const UNIT_EXPONENTS = [
  { pattern: /^$/, exponent: 0 },
  { pattern: /^(k|thousand|ह\u091c\u093c?ार)$/, exponent: 3 },
  { pattern: /^(l|lakhs?|lacs?|लाख)$/, exponent: 5 },
  { pattern: /^(cr|crores?|करो\u0921\u093c?)$/, exponent: 7 },
];
const CURRENCY_PREFIX = /^(-?)\s*(?:[₹₨]|rs\.?|inr|रु\.?)\s*/;
const CURRENCY_SUFFIX = /(?:[₹₨]|rs\.?|inr|rupees?|रुपये|रुपए|रु\.?)?\s?(?:\/[-=])?$/;
const AMOUNT_PARTS = /^(-?)([\d,]*)(?:\.(\d*))?\s*([^\d.,]*)$/;
const VALID_GROUPING = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/;

/** Replaces Devanagari digits with ASCII digits. */
export function normalizeDigits(text) {
  return text.replace(/[०-९]/g, (digit) => digit.codePointAt(0) - DEVANAGARI_ZERO_CODE_POINT);
}

function stripCurrency(text) {
  return normalizeDigits(text.normalize('NFC'))
    .toLowerCase()
    .replace('−', '-')
    .trim()
    .replace(CURRENCY_PREFIX, '$1')
    .replace(CURRENCY_SUFFIX, '')
    .trim();
}

/** Returns the paise in `text`, or null when `text` is not one unambiguous amount. */
export function parseRupees(text) {
  if (typeof text !== 'string' || text.trim().length > MAX_AMOUNT_TEXT_LENGTH) return null;
  const match = AMOUNT_PARTS.exec(stripCurrency(text));
  if (!match) return null;

  const [, sign, integerPart, fractionPart = '', unitText] = match;
  const unit = UNIT_EXPONENTS.find(({ pattern }) => pattern.test(unitText));
  if (!unit || !VALID_GROUPING.test(integerPart) || integerPart + fractionPart === '') return null;

  const fractionLength = unit.exponent + PAISE_DIGIT_COUNT;
  if (fractionPart.length > fractionLength) return null;

  const paise = Number(integerPart.replaceAll(',', '') + fractionPart.padEnd(fractionLength, '0'));
  if (!Number.isSafeInteger(paise)) return null;
  return sign && paise > 0 ? -paise : paise;
}

/** Inserts lakh and crore separators into a string of digits. */
export function groupDigits(digits) {
  return digits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** Formats the magnitude of `paise` with no sign or symbol: 7544750 gives "75,447.50". */
export function formatRupeeDigits(paise) {
  if (!Number.isSafeInteger(paise)) {
    throw new TypeError(`paise must be a safe integer, received ${paise}`);
  }
  const digits = String(Math.abs(paise)).padStart(PAISE_DIGIT_COUNT + 1, '0');
  const integerPart = groupDigits(digits.slice(0, -PAISE_DIGIT_COUNT));
  const fractionPart = digits.slice(-PAISE_DIGIT_COUNT);
  return fractionPart === '00' ? integerPart : `${integerPart}.${fractionPart}`;
}

/** Formats `paise` for display: -1000000 gives "−₹10,000". */
export function formatRupees(paise) {
  return `${paise < 0 ? '−' : ''}₹${formatRupeeDigits(paise)}`;
}

/** Like `formatRupees`, with a plus sign on positive amounts. */
export function formatSignedRupees(paise) {
  return `${paise > 0 ? '+' : ''}${formatRupees(paise)}`;
}

const COMPACT_UNITS = [
  { suffix: 'Cr', unitPaise: 1e9 },
  { suffix: 'L', unitPaise: 1e7 },
  { suffix: 'K', unitPaise: 1e5 },
];

/** Rounds `paise` to one decimal of its largest unit, for chart labels: 42250000 gives "₹4.2L". */
export function formatCompactRupees(paise) {
  const magnitude = Math.abs(paise);
  const unit = COMPACT_UNITS.find(
    ({ unitPaise }) => Math.round((magnitude * 1000) / unitPaise) >= 1000,
  );
  if (!unit) return formatRupees(paise);
  const tenths = Math.round((magnitude * 10) / unit.unitPaise);
  return `${paise < 0 ? '−' : ''}₹${tenths / 10}${unit.suffix}`;
}

/** Returns the sum of `amount_paise` over `records`. */
export function sumAmounts(records) {
  return sumBy(records, 'amount_paise');
}
