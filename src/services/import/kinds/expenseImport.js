// Turns the rows of an expense sheet or a bank statement into expenses.

import { findReversal, isUnreversed } from '../../../domain/ledgerEntries';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { buildCreateChange } from '../../../domain/operations';
import { joinDetails } from '../../../utils/text';
import { resolveSpending, skipRow } from './entryFields';

function getAmountSkipCode({ amount, credit, direction }, isSpendingNegative) {
  const markedDirection = amount?.direction ?? direction;
  if (markedDirection === 'credit') return 'credit';
  if (!amount?.paise) return credit?.paise ? 'credit' : 'noAmount';
  if (isSpendingNegative) return amount.paise > 0 && !markedDirection ? 'credit' : null;
  return amount.paise < 0 ? 'negativeAmount' : null;
}

function buildEntry(values, context) {
  const amountSkipCode = getAmountSkipCode(values, context.isSpendingNegative);
  const refundKey = values.vendor ?? values.description;
  if (amountSkipCode === 'negativeAmount')
    return { ...skipRow(amountSkipCode), refundKey, refundPaise: -values.amount.paise };
  if (amountSkipCode) return skipRow(amountSkipCode);

  const vendor = context.resolveLink('vendor', values.vendor);
  const description = joinDetails(values.description, !vendor && values.vendor, values.note);
  if (!description && !vendor && !values.category && !values.date) return skipRow('amountOnly');
  if (description.length > MAX_NOTE_LENGTH)
    return skipRow('tooLong', { maxLength: MAX_NOTE_LENGTH, value: description });
  const date = values.date ?? context.defaultDate;
  if (!date) return skipRow('noDate');
  const category = context.resolveLink('category', values.category);
  if (!category) return skipRow('noCategory');

  const { mode, payer, isSelfFunded } = resolveSpending(values, context);
  const entry = {
    title: description || (vendor ?? category).name,
    amountPaise: Math.abs(values.amount.paise),
    date,
    hasOwnDate: Boolean(values.date),
    mode,
    isSelfFunded,
    links: { category, payer, vendor, event: context.resolveLink('event', values.event) },
  };
  return { entry, refundKey };
}

// The amount that a vendor kept after a refund left the bank on the original payment's date.
function getPaidDate(records, record) {
  const original = records.getRecord('payment', record.retained_from_id);
  return original ? getPaidDate(records, original) : record.date;
}

// A statement's debit may already be in the wedding as a vendor payment, even a refunded one.
function listExistingEntries(records) {
  const payments = records
    .listAll('payment')
    .filter(
      (payment) => isUnreversed(records, payment) || findReversal(records, payment)?.refund_paise,
    );
  return [...records.listActive('expense'), ...payments].map((record) => ({
    title: record.description ?? records.getRecord('vendor', record.vendor_id)?.name ?? '',
    amountPaise: record.amount_paise,
    date: getPaidDate(records, record),
  }));
}

function buildChanges(entry, linkIds, createId) {
  return [
    buildCreateChange('expense', createId(), {
      ...linkIds,
      description: entry.title,
      amount_paise: entry.amountPaise,
      date: entry.date,
      mode: entry.mode,
      is_self_funded: entry.isSelfFunded,
    }),
  ];
}

export const expenseImport = {
  buildEntry,
  listExistingEntries,
  duplicateKeys: [
    ({ amountPaise, date, title }) => `${amountPaise}/${date}/${title.toLowerCase()}`,
    ({ amountPaise, hasOwnDate, title }) =>
      hasOwnDate ? null : `${amountPaise}/${title.toLowerCase()}`,
    ({ amountPaise, date, hasOwnDate = true }) => (hasOwnDate ? `${amountPaise}/${date}` : null),
  ],
  buildChanges,
};
