// The cash ledger's running balance, and the rules and operation of its form.

import * as v from 'valibot';
import { cashEntrySchema } from './entities/cashEntry';
import { allowNull, checkField, flagSchema, idSchema } from './fieldSchemas';
import { buildExpenseChange } from './expenseOperation';
import { getCashEffect } from './ledgerSums';
import { buildCreateChange } from './operations';

/** Returns `{ entry, balancePaise }` for each of `cashEntries`, highest `seq` first. */
export function listRunningBalances(cashEntries) {
  let balancePaise = 0;
  return [...cashEntries]
    .sort((first, second) => first.seq - second.seq)
    .map((entry) => {
      balancePaise += getCashEffect(entry);
      return { entry, balancePaise };
    })
    .reverse();
}

/**
 * Splits running-balance `rows` into `{ key, date, items }` wherever the date changes. A backdated
 * entry keeps its position, so that each balance follows from the row below it.
 */
export function splitByDate(rows) {
  const sections = [];
  let section = null;
  for (const row of rows) {
    if (section?.date !== row.entry.date) {
      section = { key: row.entry.id, date: row.entry.date, items: [] };
      sections.push(section);
    }
    section.items.push(row);
  }
  return sections;
}

/** Returns the payment, expense, gift or funded spend that created the cash `entry`, or null. */
export function findCashSource(records, entry) {
  return (
    records.getRecord('payment', entry.payment_id ?? entry.refund_id) ??
    records.getRecord('expense', entry.expense_id) ??
    records.getRecord('gift', entry.gift_id) ??
    records.getRecord('cash_entry', entry.funds_entry_id)
  );
}

function isCountedSpend({ kind, is_counted }) {
  return kind === 'spend' && is_counted;
}

export const cashFormSchema = v.pipe(
  v.object({
    ...cashEntrySchema.entries,
    is_counted: flagSchema,
    category_id: allowNull(idSchema),
    event_id: allowNull(idSchema),
  }),
  checkField(
    'category_id',
    (values) => !isCountedSpend(values) || values.category_id !== null,
    'required',
  ),
);

/** Builds the change that saves the form's `values`. A counted spend is a cash expense, which derives the entry. */
export function buildCashChange(records, id, values) {
  return isCountedSpend(values)
    ? buildExpenseChange(records, id, { ...values, mode: 'cash', description: values.note })
    : buildCreateChange('cash_entry', id, values);
}
