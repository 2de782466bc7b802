// The rules of a shopping item's forms, and the change that marks it as bought.

import { shoppingItemSchema } from './entities/shoppingItem';
import { spendingFields } from './fieldSchemas';
import { buildUpdateChange } from './operations';

// Without the purchase fields, saving never undoes a purchase made while the form was open.
export const itemFormSchema = shoppingItemSchema.omit({ bought: true, actual_paise: true });

export const purchaseFormSchema = shoppingItemSchema
  .pick({ actual_paise: true })
  .extend(spendingFields);

/** Builds the change that marks `item` as bought. The spending fields go to its expense. */
export function buildPurchaseChange(item, { actual_paise, ...spending }) {
  return buildUpdateChange(item, { bought: true, actual_paise }, { spending });
}
