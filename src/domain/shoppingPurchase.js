// The input and the change that tick a shopping item.

import { shoppingItemSchema } from './entities/shoppingItem';
import { spendingFields } from './fieldSchemas';
import { buildUpdateChange } from './operations';

export const purchaseFormSchema = shoppingItemSchema
  .pick({ actual_paise: true })
  .extend(spendingFields);

/** Builds the change that marks `item` as bought. The spending fields go to its expense. */
export function buildPurchaseChange(item, { actual_paise, ...spending }) {
  return buildUpdateChange(item, { bought: true, actual_paise }, { spending });
}
