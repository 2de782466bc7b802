// ShoppingList: a named list whose purchases are spent in one category.

import * as v from 'valibot';
import { idSchema, nameSchema } from '../fieldSchemas';

const shoppingListSchema = v.object({ name: nameSchema, category_id: idSchema });

// An expense that a user has moved to another category stays there.
function moveExpensesToCategory(draft, list, previous) {
  if (!previous || previous.category_id === list.category_id) return;
  for (const item of draft.findRecords('shopping_item', 'list_id', list.id)) {
    const expense = item.expense_id && draft.requireRecord('expense', item.expense_id);
    if (expense?.category_id === previous.category_id)
      draft.updateRecord(expense, { category_id: list.category_id });
  }
}

export const shoppingListRules = {
  schema: shoppingListSchema,
  references: { category_id: 'category' },
  afterSave: moveExpensesToCategory,
};

/** Returns the untrashed items of the list `listId`, or of a trashed list those trashed with it. */
export function listShoppingItems(records, listId) {
  return records
    .findRecords('shopping_item', 'list_id', listId)
    .filter((item) => !item.deleted_at || item.deleted_with_id === listId);
}
