// Decides whether a row of a gift list is cash, gold or an item, and what its amount means.

import { joinDetails } from '../../../utils/text';
import { createCellMatcher, memoizeByCell } from '../cellText';
import { hasCashWord, hasWorthWord, parseGiftText } from '../giftText';

const findPlainTypeName = createCellMatcher({
  plain: 'gold, item, gift, kind, in kind, सोना, सामान, वस्तु, उपहार',
});
const findDetailsHeader = createCellMatcher({ details: 'description, details, विवरण' });

function listGiftTexts({ giftType, amount, item }) {
  return [giftType, amount?.text, item].filter(Boolean);
}

/**
 * Returns what the whole sheet says about its amounts. `isAmountCash`: the amount column holds only
 * cash. `labelsCashRows`: cash amounts are marked "Cash", so other labels name goods.
 * `hasDetailsColumn`: the gift column's header also suits remarks, such as "From Jaipur".
 */
export function inspectGiftSheet({ rows, headers }) {
  const parseText = memoizeByCell(parseGiftText);
  const listLabels = ({ giftType, item }) =>
    [giftType, item].filter(Boolean).map((text) => parseText(text));
  const rowValues = rows.map(({ values }) => values).filter((values) => values?.guest);
  const labelsPerAmount = rowValues
    .filter(({ amount, worth }) => amount?.paise || worth?.paise)
    .map(listLabels);

  const amountHeader = headers.amount ?? '';
  const hasCashHeader = hasCashWord(amountHeader) && !hasWorthWord(amountHeader);
  const hasDetailsColumn = findDetailsHeader(headers.item ?? '') !== null;
  // "Type" can hold "Family" and "Friend", which say nothing about the gift.
  const hasGiftLabels =
    ('item' in headers && !hasDetailsColumn) ||
    rowValues.flatMap(listLabels).some(({ namesCash, goodsType }) => namesCash || goodsType);
  return {
    parseText,
    hasDetailsColumn,
    isAmountCash: 'worth' in headers || hasCashHeader || !hasGiftLabels,
    labelsCashRows:
      labelsPerAmount.every((labels) => labels.length > 0) &&
      labelsPerAmount.flat().some(({ namesCash, otherText }) => namesCash && !otherText),
  };
}

function buildDescription({ giftType, amount, item, note }, parseText) {
  const getOtherText = (text) => text && parseText(text).otherText;
  const details = joinDetails(getOtherText(amount?.text), getOtherText(item), note);
  const isTypeRedundant = details && giftType && findPlainTypeName(giftType);
  return joinDetails(!isTypeRedundant && getOtherText(giftType), details);
}

function classifyGift(values, { parseText, isAmountCash, labelsCashRows, hasDetailsColumn }) {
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

  const amountPaise = columnPaise ?? worthPaise;
  if (statedType.goodsType && !statedType.namesCash) {
    const hasAmountWithText = texts.some(({ cashPaise, otherText }) => cashPaise && otherText);
    if (!amountPaise) return toGoods(textPaise, hasAmountWithText && 'amountAsWorth');
    return toGoods(amountPaise, textPaise && textPaise !== amountPaise && 'unreadCash');
  }
  if (textPaise) {
    const hasTwoAmounts = columnPaise && columnPaise !== textPaise;
    return toCash(columnPaise ?? textPaise, hasTwoAmounts && 'amountAsCash');
  }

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
  const isLabelledGoods = labelsCashRows && (goodsType || !hasDetailsColumn);
  if (!columnPaise || isLabelledGoods) return toGoods(amountPaise);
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
