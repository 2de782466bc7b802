// The columns of each table. `t` is i18next's function for the default namespace.

import { getCashEffect } from '../../src/domain/ledgerSums';
import { getListedPaise, getSpendingCategoryId } from '../../src/domain/spendingList';
import { getRecordName, getRecordTitle } from '../../src/utils/recordSummary';

/** A narrower table has no date column, and its subtitles carry the details. */
export const MIN_FULL_TABLE_WIDTH = 560;

function buildColumns(t, definitions) {
  return definitions.map(([labelKey, type, getValue, minTableWidth]) => ({
    key: labelKey,
    label: t(labelKey),
    type,
    getValue,
    minTableWidth,
  }));
}

/** For a list of `entity` (expense or payment), or of both when `entity` is null. */
export function buildSpendingColumns(records, t, entity) {
  const getName = (nameEntity, id) => getRecordName(records, nameEntity, id);
  const titleKey = { expense: 'fields.description', payment: 'entities.vendor' }[entity];
  const modeNames = t('modes', { returnObjects: true });
  // The payments behind a vendor's bill have the mode and payer, not the bill.
  const isVendorBill = (entry) => entry.entity === 'expense' && getListedPaise(entry) === 0;

  function getModeName(entry) {
    const mode = entry.refund_mode ?? entry.mode;
    return mode && !isVendorBill(entry) ? modeNames[mode] : null;
  }
  const getPayerName = (entry) => (isVendorBill(entry) ? null : getName('person', entry.payer_id));
  const getCategoryName = (entry) => getName('category', getSpendingCategoryId(records, entry));
  const getPaise = (entry) =>
    entry.entity === 'expense' ? entry.amount_paise : getListedPaise(entry);

  return buildColumns(t, [
    ['fields.date', 'date', ({ date }) => date, MIN_FULL_TABLE_WIDTH],
    [titleKey ?? 'web:columns.paidTo', 'title', (entry) => getRecordTitle(records, entry)],
    entity === 'payment'
      ? ['fields.reference', 'text', ({ reference }) => reference, 860]
      : ['entities.category', 'text', getCategoryName, 860],
    ['entities.event', 'text', ({ event_id }) => getName('event', event_id), 980],
    ['fields.mode', 'text', getModeName, 660],
    ['fields.paidBy', 'text', getPayerName, MIN_FULL_TABLE_WIDTH],
    ['fields.amount', 'amount', getPaise],
  ]);
}

/** For the rows of `listRunningBalances`. */
export function buildCashColumns(records, t) {
  return buildColumns(t, [
    ['fields.date', 'date', ({ entry }) => entry.date, MIN_FULL_TABLE_WIDTH],
    ['fields.description', 'title', ({ entry }) => getRecordTitle(records, entry)],
    ['fields.amount', 'amount', ({ entry }) => getCashEffect(entry)],
    ['cash:balance', 'secondaryAmount', ({ balancePaise }) => balancePaise, MIN_FULL_TABLE_WIDTH],
  ]);
}

/** Only a cash gift has an amount, so the column adds up to the gift book's total. */
export function buildGiftColumns(records, t) {
  const typeNames = t('gifts:types', { returnObjects: true });
  return buildColumns(t, [
    ['fields.date', 'date', ({ date }) => date, MIN_FULL_TABLE_WIDTH],
    ['gifts:fields.guest', 'title', ({ guest }) => guest],
    ['gifts:fields.relation', 'text', ({ relation }) => relation, MIN_FULL_TABLE_WIDTH],
    ['entities.event', 'text', ({ event_id }) => getRecordName(records, 'event', event_id), 660],
    ['gifts:fields.type', 'text', ({ type }) => typeNames[type], 860],
    ['fields.amount', 'amount', (gift) => (gift.type === 'cash' ? gift.amount_paise : null)],
  ]);
}

/** For the rows of `listVendorAccounts`. */
export function buildVendorColumns(records, t) {
  const getCategoryName = ({ vendor }) => getRecordName(records, 'category', vendor.category_id);
  const getNextDueDate = ({ nextDueBalance, outstandingPaise }) =>
    outstandingPaise > 0 ? nextDueBalance?.due.due_date : null;
  return buildColumns(t, [
    ['entities.vendor', 'title', ({ vendor }) => vendor.name],
    ['entities.category', 'text', getCategoryName, 860],
    ['web:columns.nextDue', 'date', getNextDueDate, MIN_FULL_TABLE_WIDTH],
    ['totals.total', 'secondaryAmount', ({ committedPaise }) => committedPaise || null, 700],
    ['dueStatus.paid', 'secondaryAmount', ({ paidPaise }) => paidPaise, MIN_FULL_TABLE_WIDTH],
    ['totals.stillOwed', 'amount', ({ outstandingPaise }) => outstandingPaise],
  ]);
}

/** For the rows of `listCategoryTotals`. A category with no budget has only its spending. */
export function buildCategoryColumns(t) {
  const requireBudget =
    (getValue) =>
    ({ category, spentPaise }) =>
      category.budget_paise > 0 ? getValue(category.budget_paise, spentPaise) : null;
  return buildColumns(t, [
    ['entities.category', 'title', ({ category }) => category.name],
    [
      'web:columns.used',
      'progress',
      requireBudget((budgetPaise, spentPaise) => spentPaise / budgetPaise),
    ],
    ['totals.budget', 'secondaryAmount', requireBudget((budgetPaise) => budgetPaise)],
    ['totals.spent', 'amount', ({ spentPaise }) => spentPaise],
    [
      'totals.remaining',
      'secondaryAmount',
      requireBudget((budgetPaise, spentPaise) => budgetPaise - spentPaise),
    ],
  ]);
}
