// Turns the rows of an expense sheet or a bank statement into expenses.

import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { buildCreateChange } from '../../../domain/operations';
import { joinDetails } from '../../../utils/text';
import { resolveSpending, skipRow } from './entryFields';
import { listSavedSpending } from './savedSpending';
import { inspectExpenseSheet, resolveSpentAmount } from './spentAmount';
import { isCashWithdrawal } from './withdrawalText';

function buildEntry(values, context) {
  const refundKey = (values.vendor ?? values.description)?.toLowerCase();
  const amountResult = resolveSpentAmount(values, context);
  if (amountResult.skipReason) return { ...amountResult, refundKey };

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
  const isWithdrawal = [values.description, values.vendor, values.category].some((text) =>
    isCashWithdrawal(text, context.isStatement),
  );
  const entry = {
    title: description || (vendor ?? category).name,
    amountPaise: amountResult.spentPaise,
    date,
    hasOwnDate: Boolean(values.date),
    mode,
    isSelfFunded,
    isWithdrawal,
    links: { category, payer, vendor, event: context.resolveLink('event', values.event) },
  };
  return {
    entry,
    refundKey,
    warning: isWithdrawal ? { code: 'withdrawal' } : amountResult.warning,
  };
}

function getDatedKey({ amountPaise, date, hasOwnDate = true }) {
  return hasOwnDate ? `${amountPaise}/${date}` : null;
}

function buildChanges(entry, linkIds, { createId }) {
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
  inspectSheet: inspectExpenseSheet,
  buildEntry,
  listExistingEntries: listSavedSpending,
  duplicateKeys: [
    ({ amountPaise, date, title }) => `${amountPaise}/${date}/${title.toLowerCase()}`,
    ({ amountPaise, hasOwnDate, title }) =>
      hasOwnDate ? null : `${amountPaise}/${title.toLowerCase()}`,
    (entry) => (entry.isWithdrawal ? getDatedKey(entry) : null),
    (entry) => (entry.isWithdrawal ? null : getDatedKey(entry)),
    // Any bank debit may be a saved withdrawal, but a cash row is that cash being spent.
    (entry) => (entry.mode === 'cash' ? null : getDatedKey(entry)),
  ],
  buildChanges,
};
