// The schema, initial values and change of the expense form.

import * as v from 'valibot';
import { expenseSchema } from './entities/expense';
import { allowNull, noteSchema } from './fieldSchemas';
import { buildSaveChange, pickEditableFields } from './operations';

export const expenseFormSchema = v.object({
  ...expenseSchema.entries,
  description: allowNull(noteSchema),
});

/** Builds the change that updates `expense`, or creates `id` without one. A blank description is the category's name. */
export function buildExpenseChange(records, id, values, expense = null) {
  const description =
    values.description?.trim() || records.getRecord('category', values.category_id)?.name;
  return buildSaveChange('expense', id, { ...values, description }, expense);
}

/** Returns the values of `expense`. A defaulted description is blank, so that it follows the category. */
export function copyExpenseValues(records, expense) {
  const isDefaulted =
    expense.description === records.getRecord('category', expense.category_id).name;
  return {
    ...pickEditableFields('expense', expense),
    description: isDefaulted ? '' : expense.description,
  };
}

/** Returns the values of a new expense; each id is optional, and an unknown one is ignored. */
export function suggestExpenseValues(records, { categoryId, eventId, vendorId }) {
  const vendor = records.getRecord('vendor', vendorId);
  return {
    amount_paise: null,
    description: '',
    category_id: records.getRecord('category', categoryId ?? vendor?.category_id)?.id ?? null,
    event_id: records.getRecord('event', eventId)?.id ?? null,
    vendor_id: vendor?.id ?? null,
    is_on_account: vendor ? null : false,
  };
}
