// The rules of a shopping item's forms, and the change that marks it as bought.

import * as v from 'valibot';
import { shoppingItemSchema } from './entities/shoppingItem';
import { spendingFields } from './fieldSchemas';
import { buildUpdateChange } from './operations';

// Without the purchase fields, saving never undoes a purchase made while the form was open.
export const itemFormSchema = v.omit(shoppingItemSchema, ['bought', 'actual_paise']);

export const purchaseFormSchema = v.object({
  actual_paise: shoppingItemSchema.entries.actual_paise,
  ...spendingFields,
});

/** Builds the change that marks `item` as bought. The spending fields go to its expense. */
export function buildPurchaseChange(item, { actual_paise, ...spending }) {
  return buildUpdateChange(item, { bought: true, actual_paise }, { spending });
}
