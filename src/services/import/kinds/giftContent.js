// Decides whether a row of a gift list is cash, gold or an item, and what its amount means.

import memoize from 'lodash/memoize';
import { joinDetails } from '../../../utils/text';
import { createCellMatcher } from '../cellText';
import { hasCashWord, hasWorthWord, parseGiftText } from '../giftText';

const findPlainTypeName = createCellMatcher({
  plain: 'gold, item, gift, kind, in kind, सोना, सामान, वस्तु, उपहार',
});

function listGiftTexts({ giftType, amount, item }) {
  return [giftType, amount?.text, item].filter(Boolean);
}

/**
 * Returns what the whole sheet says about its amounts. `isAmountCash`: the amount column holds only
 * cash. `labelsCashRows`: an amount is marked "Cash" in some row, so other labels name goods.
 */
export function inspectGiftSheet({ rows, headers }) {
  const parseText = memoize(parseGiftText);
  const amountHeader = headers.amount ?? '';
  const isLabelledCash = ({ giftType, item, amount, worth }) =>
    (amount?.paise || worth?.paise) &&
    [giftType, item].some(
      (text) => text && parseText(text).namesCash && !parseText(text).otherText,
    );
  return {
    parseText,
    isAmountCash: 'worth' in headers || (hasCashWord(amountHeader) && !hasWorthWord(amountHeader)),
    labelsCashRows: rows.some(({ values }) => values && isLabelledCash(values)),
  };
}

function buildDescription({ giftType, amount, item, note }, parseText) {
  const getOtherText = (text) => text && parseText(text).otherText;
  const details = joinDetails(getOtherText(amount?.text), getOtherText(item), note);
  const isTypeRedundant = details && giftType && findPlainTypeName(giftType);
  return joinDetails(!isTypeRedundant && getOtherText(giftType), details);
}

function classifyGift(values, { parseText, isAmountCash, labelsCashRows }) {
  const texts = listGiftTexts(values).map((text) => parseText(text));
  const statedType = parseText(values.giftType ?? '');
  const columnPaise = values.amount?.paise || null;
  const worthPaise = values.worth?.paise || null;
  const textPaise = texts.find(({ cashPaise }) => cashPaise)?.cashPaise ?? null;
  const goodsTypes = texts.map(({ goodsType }) => goodsType).filter(Boolean);
  const goodsType = goodsTypes.includes('gold') ? 'gold' : goodsTypes[0];
  const namesCash = texts.some((text) => text.namesCash);
  const toCash = (amountPaise, warningCode) => ({ type: 'cash', amountPaise, warningCode });
  const toGoods = (amountPaise, warningCode) => ({
    type: goodsType ?? parseText(values.note ?? '').goodsType ?? 'item',
    amountPaise,
    warningCode,
  });

  if (statedType.goodsType && !statedType.namesCash)
    return toGoods(columnPaise ?? worthPaise ?? textPaise);
  if (textPaise) {
    const hasTwoAmounts = columnPaise && columnPaise !== textPaise;
    return toCash(columnPaise ?? textPaise, hasTwoAmounts && 'amountAsCash');
  }

  const amountPaise = columnPaise ?? worthPaise;
  const hasOtherText = texts.some(({ otherText }) => otherText);
  if (!amountPaise) {
    if (namesCash && (!hasOtherText || statedType.namesCash)) return toCash(null);
    const hasUnreadAmount = namesCash || texts.some((text) => text.hasUnreadAmount);
    return toGoods(null, hasUnreadAmount && 'unreadCash');
  }
  if (columnPaise && (isAmountCash || !hasOtherText)) return toCash(columnPaise);
  if (namesCash) {
    const isStatedCash = statedType.namesCash && !statedType.otherText;
    return toCash(amountPaise, goodsType && !isStatedCash && 'amountAsCash');
  }
  if (!hasOtherText && !values.note) return toCash(amountPaise, 'amountAsCash');
  if (!columnPaise || labelsCashRows) return toGoods(amountPaise);
  return goodsType ? toGoods(amountPaise, 'amountAsWorth') : toCash(amountPaise, 'amountAsCash');
}

/**
 * Returns the `type`, `amountPaise` and `description` of a row, with a `warningCode` when the row
 * can be read in two ways. `sheetFacts` come from `inspectGiftSheet`.
 */
export function resolveGiftContent(values, sheetFacts) {
  return {
    ...classifyGift(values, sheetFacts),
    description: buildDescription(values, sheetFacts.parseText),
  };
}
