// The rules of the purchase form, and the change that marks a shopping item as bought.

import * as v from 'valibot';
import { shoppingItemSchema } from './entities/shoppingItem';
import { pickPreviousValues } from './fieldMerge';
import { SPENDING_FIELD_NAMES, spendingFields } from './fieldSchemas';
import { buildUpdateChange } from './operations';

export const purchaseFormSchema = v.object({
  actual_paise: shoppingItemSchema.entries.actual_paise,
  ...spendingFields,
});

/**
 * Builds the change that marks `item` as bought. The spending fields go to its expense; `expense`
 * is the version of it that the user saw, if any.
 */
export function buildPurchaseChange(item, { actual_paise, ...spending }, expense = null) {
  const options = expense
    ? { spending, previous_spending: pickPreviousValues(expense, spending, SPENDING_FIELD_NAMES) }
    : { spending };
  return buildUpdateChange(item, { bought: true, actual_paise }, options);
}
