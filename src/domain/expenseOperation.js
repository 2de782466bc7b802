// The schema and change of the expense form.

import { expenseSchema } from './entities/expense';
import { allowNull, noteSchema } from './fieldSchemas';
import { buildCreateChange, buildUpdateChange } from './operations';

export const expenseFormSchema = expenseSchema.extend({ description: allowNull(noteSchema) });

/** Builds the change that updates `expense`, or creates `id` without one. A blank description is the category's name. */
export function buildExpenseChange(records, id, values, expense = null) {
  const description =
    values.description?.trim() || records.getRecord('category', values.category_id)?.name;
  const fields = { ...values, description };
  return expense ? buildUpdateChange(expense, fields) : buildCreateChange('expense', id, fields);
}
