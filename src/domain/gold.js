// The arithmetic of a jeweller's bill, in integer milligrams and paise.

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
