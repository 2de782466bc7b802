// The schema and change of the expense form.

import { expenseSchema } from './entities/expense';
import { allowNull, noteSchema } from './fieldSchemas';
import { buildSaveChange } from './operations';

export const expenseFormSchema = expenseSchema.extend({ description: allowNull(noteSchema) });

/** Builds the change that updates `expense`, or creates `id` without one. A blank description is the category's name. */
export function buildExpenseChange(records, id, values, expense = null) {
  const description =
    values.description?.trim() || records.getRecord('category', values.category_id)?.name;
  return buildSaveChange('expense', id, { ...values, description }, expense);
}
