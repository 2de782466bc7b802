// The arithmetic of a jeweller's bill, in integer milligrams and paise.

import { MAX_AMOUNT_PAISE } from './limits';
import { groupDigits, normalizeDigits } from './money';

export const GOLD_PURITIES = ['24K', '22K', '18K'];
export const GOLD_GST_PERCENT = 3;
const MILLIGRAMS_PER_GRAM = 1000;
const WEIGHT_TEXT = /^(\d{1,9}\.?\d{0,3}|\.\d{1,3})\s*(g|gms?|grams?|ग्राम)?$/i;

/** Converts `grams`, a number with at most 3 decimals, to integer milligrams. */
export function toMilligrams(grams) {
  return Math.round(grams * MILLIGRAMS_PER_GRAM);
}

/** Returns the grams in `text`, such as "10.5 g", or null unless it is a weight with at most 3 decimals. */
export function parseGrams(text) {
  const match = WEIGHT_TEXT.exec(normalizeDigits(text).trim());
  return match ? Number(match[1]) : null;
}

/** Formats `milligrams` as grams, with no unit or trailing zeros: 1078400 gives "1,078.4". */
export function formatGrams(milligrams) {
  return String(milligrams / MILLIGRAMS_PER_GRAM).replace(/^\d+/, groupDigits);
}

/** Returns round(grams × rate) + making in paise, rounding half up. */
export function calculateGoldTotal({ grams, rate_paise_per_g, making_paise = 0 }) {
  const milliPaise = toMilligrams(grams) * rate_paise_per_g;
  return Math.floor((milliPaise + MILLIGRAMS_PER_GRAM / 2) / MILLIGRAMS_PER_GRAM) + making_paise;
}

/** Returns the total plus tax, less the value of old gold given in exchange. */
export function calculateGoldPayable(purchase) {
  return calculateGoldTotal(purchase) + purchase.tax_paise - purchase.exchange_paise;
}

/** Returns the GST on `totalPaise`, rounding half up. */
export function calculateGoldGst(totalPaise) {
  return Math.floor((totalPaise * GOLD_GST_PERCENT + 50) / 100);
}

/**
 * Returns the bill in a form's unvalidated `values`, counting an empty or invalid field as 0.
 * Returns null when the total exceeds MAX_AMOUNT_PAISE.
 */
export function readGoldBill(values) {
  const readPaise = (paise) => (paise > 0 && paise <= MAX_AMOUNT_PAISE ? paise : 0);
  const bill = {
    grams: values.grams > 0 ? values.grams : 0,
    rate_paise_per_g: readPaise(values.rate_paise_per_g),
    making_paise: readPaise(values.making_paise),
    tax_paise: readPaise(values.tax_paise),
    exchange_paise: readPaise(values.exchange_paise),
  };
  return calculateGoldTotal(bill) <= MAX_AMOUNT_PAISE ? bill : null;
}
