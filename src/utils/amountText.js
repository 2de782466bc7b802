// The text of an amount field: grouping as the user types, and the amount in words.

import capitalize from 'lodash/capitalize';
import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import { ToWords as EnglishWords } from 'to-words/en-IN';
import { ToWords as HindiWords } from 'to-words/hi-IN';
import {
  formatRupeeDigits,
  formatRupees,
  groupDigits,
  normalizeDigits,
  parseRupees,
} from '../domain/money';

const CONVERTERS = { en: new EnglishWords(), hi: new HindiWords() };
const TYPED_AMOUNT = /^([\d,]*)(\.[\d,]*)?$/;

/** Spells out `paise` in `language`: "Eighteen thousand five hundred rupees". */
export function spellRupees(paise, language) {
  const rupeesText = formatRupeeDigits(paise).replaceAll(',', '');
  return capitalize(
    CONVERTERS[language].convert(rupeesText, { currency: true, doNotAddOnly: true }),
  );
}

/** Turns a typed `decimalSeparator` into a point: some regions' keypads have only a comma. */
export function replaceTypedSeparator(previousText, nextText, decimalSeparator) {
  return nextText === previousText + decimalSeparator ? `${previousText}.` : nextText;
}

// Separators are ignored, since the next change event can arrive before the text is regrouped.
function countInsertedCharacters(previousText, nextText) {
  const [previous, next] = [previousText, nextText].map((text) => [...text.replace(/[₹,]/g, '')]);
  const prefixLength = takeWhile(next, (character, index) => character === previous[index]).length;
  const suffixLength = takeRightWhile(
    next,
    (character, index) => character === previous.at(index - next.length),
  ).length;
  return next.length - Math.min(prefixLength + suffixLength, previous.length);
}

/**
 * Returns the text to show after an edit. A keystroke moves the separators, so they are regrouped;
 * pasted text keeps its own, so that an ambiguous "12,50" is refused instead of reinterpreted.
 */
export function regroupAmountText(previousText, nextText) {
  if (countInsertedCharacters(previousText, nextText) > 1) {
    const paise = parseRupees(nextText);
    return paise === null || /\.\d?$/.test(nextText) ? nextText : formatRupees(paise);
  }
  const match = TYPED_AMOUNT.exec(normalizeDigits(nextText).replace('₹', ''));
  if (!match) return nextText;
  const [integerDigits, fraction] = [match[1], match[2] ?? ''].map((part) =>
    part.replaceAll(',', ''),
  );
  // Leading zeros stay ungrouped, so that the first digit of "50,000" can be replaced.
  const integerText = integerDigits.startsWith('0') ? integerDigits : groupDigits(integerDigits);
  return integerText + fraction === '' ? '' : `₹${integerText}${fraction}`;
}

/** Returns the form value of `text`: paise, null when it is empty, or NaN when it is not an amount. */
export function readAmountText(text) {
  return text.trim() === '' ? null : (parseRupees(text) ?? NaN);
}
