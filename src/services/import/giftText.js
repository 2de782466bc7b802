// Reads what the words of a gift list name: cash with its amount, gold, or another item.

import sumBy from 'lodash/sumBy';
import { parseRupees } from '../../domain/money';
import { createPhraseMatcher } from './cellText';

const CASH_WORDS = `cash, money, envelope, envelop, lifafa, shagun, neg, upi, gpay, phonepe, paytm,
  online, neft, imps, transfer, cheque, नकद, नगद, कैश, लिफ़ाफ़ा, लिफाफा, शगुन, नेग, चेक`;
const FILLER_WORDS = 'by, in, via, of, only, gift, bank, का, में, से';
const REMOVABLE_WORD = new RegExp(
  `(^|[\\s(:–-])(${`${CASH_WORDS}, ${FILLER_WORDS}`.split(/,\s*/).join('|')})(?=$|[\\s):,–-])`,
  'gi',
);
// A dash before a space is punctuation; one before a digit is a minus sign.
const LEFTOVER_PUNCTUATION = /[():–]|(^|\s)-(?=\s|$)|,(?=\s|$)/g;
const PART_SEPARATOR = /[+&]|\s(?:and|with|plus|और|व)\s/i;
// The digits of "Sofa 3+2" are counts, not rupees.
const COUNTED_GOODS = /^\D*(\d\s*)?(\+\s*\d\s*)+$/;
const POSSIBLE_AMOUNT = /[\d०-९][\d०-९,]{2,}(?![\d०-९,]|\s*(g|gms?|grams?|mg|ml|w|ग्राम)(\W|$))/i;

const findCashWord = createPhraseMatcher({ cash: CASH_WORDS });
const findWorthWord = createPhraseMatcher({ worth: 'worth, value, voucher, card, कीमत' });
const findGoodsType = createPhraseMatcher({
  gold: 'gold, sona, सोना, सोने',
  item: `item, items, kind, silver, chandi, diamond, jewellery, jewelry, chain, ring, necklace,
    bangles, earrings, coin, watch, saree, sari, suit, clothes, utensils, set, plate, voucher, सामान,
    वस्तु, चाँदी, चांदी, ज़ेवर, गहने, साड़ी, कपड़े, बर्तन`,
});

function parsePart(text) {
  const remainder = text.replace(REMOVABLE_WORD, ' ').replace(LEFTOVER_PUNCTUATION, ' ').trim();
  const paise = parseRupees(text) ?? parseRupees(remainder);
  return { text, paise, isCash: paise !== null || (remainder === '' && hasCashWord(text)) };
}

/** Returns whether `text` holds a word such as "cash", "shagun" or "cheque". */
export function hasCashWord(text) {
  return findCashWord(text) !== null;
}

/** Returns whether `text` holds a word such as "worth" or "value". */
export function hasWorthWord(text) {
  return findWorthWord(text) !== null;
}

/**
 * Splits a cell such as "Cash 5,100 + saree" into its `cashPaise`, or null, and its `otherText`.
 * `namesCash` is true when cash is mentioned. `goodsType` is 'gold' or 'item' when `otherText` names
 * known goods, otherwise null. `hasUnreadAmount` is true when `otherText` may hold a sum of cash.
 */
export function parseGiftText(text = '') {
  const partTexts = COUNTED_GOODS.test(text) ? [text] : text.split(PART_SEPARATOR);
  const parts = partTexts.map((part) => parsePart(part.trim()));
  const amountParts = parts.filter(({ paise }) => paise !== null);
  const hasCashPart = parts.some(({ isCash }) => isCash);
  const otherParts = parts.filter(({ isCash }) => !isCash).map((part) => part.text);
  const otherText = hasCashPart ? otherParts.filter(Boolean).join(' + ') : text;
  return {
    cashPaise: amountParts.length > 0 ? sumBy(amountParts, 'paise') : null,
    otherText,
    namesCash: hasCashPart || hasCashWord(text),
    goodsType: findGoodsType(otherText),
    hasUnreadAmount: POSSIBLE_AMOUNT.test(otherText) && !hasWorthWord(otherText),
  };
}
