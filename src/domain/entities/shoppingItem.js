// ShoppingItem: a line of a shopping list. Bought with a cost, it has exactly one expense.

import * as v from 'valibot';
import { selectChangedValues } from '../fieldMerge';
import {
  allowNull,
  createIntegerSchema,
  flagSchema,
  idSchema,
  nameSchema,
  nonNegativePaiseSchema,
  positivePaiseSchema,
  spendingFields,
} from '../fieldSchemas';
import { OperationRejection, parseOrReject } from '../rejection';
import { trashRecord } from '../trash';

const MAX_QUANTITY = 100_000;
const spendingSchema = v.object(spendingFields);

export const shoppingItemSchema = v.object({
  list_id: idSchema,
  name: nameSchema,
  qty: v.optional(
    createIntegerSchema({ min: 1, max: MAX_QUANTITY, message: 'quantityInvalid' }),
    1,
  ),
  est_paise: nonNegativePaiseSchema,
  actual_paise: allowNull(positivePaiseSchema),
  bought: flagSchema,
  assignee_id: allowNull(idSchema),
});

function createItemExpense(draft, item, spending) {
  const id = draft.allocateId('expense');
  draft.setDerivedFields(item, { expense_id: id });
  draft.createRecord('expense', {
    ...parseOrReject(spendingSchema, { date: draft.context.today, mode: 'upi', ...spending }),
    id,
    amount_paise: item.actual_paise,
    description: item.name,
    category_id: draft.requireRecord('shopping_list', item.list_id).category_id,
    vendor_id: null,
    is_on_account: false,
    shopping_item_id: item.id,
  });
}

function selectChangedSpending(draft, expense, { spending, previous_spending }) {
  if (!previous_spending) return spending;
  const update = { values: spending, previousValues: previous_spending, at: draft.context.at };
  return selectChangedValues(expense, update);
}

function reconcileItemExpense(draft, item, previous, options) {
  const expense = item.expense_id && draft.requireRecord('expense', item.expense_id);
  const hasCost = item.bought && item.actual_paise !== null;
  if (hasCost && !expense) {
    createItemExpense(draft, item, options.spending);
  } else if (hasCost) {
    const description = item.name === previous.name ? expense.description : item.name;
    draft.updateRecordIfChanged(expense, {
      ...selectChangedSpending(draft, expense, options),
      amount_paise: item.actual_paise,
      description,
    });
  } else if (expense) {
    draft.setDerivedFields(item, { expense_id: null });
    trashRecord(draft, expense);
  }
}

/** Makes an item follow its `expense` after that expense is edited, trashed or restored. */
export function reconcileShoppingItem(draft, expense) {
  const item = draft.requireRecord('shopping_item', expense.shopping_item_id);
  if (expense.deleted_at) {
    if (item.expense_id === expense.id)
      draft.updateRecord(item, { bought: false, expense_id: null });
    return;
  }
  if (item.expense_id && item.expense_id !== expense.id)
    throw new OperationRejection('item_already_bought');
  draft.updateRecordIfChanged(item, {
    bought: true,
    actual_paise: expense.amount_paise,
    expense_id: expense.id,
  });
}

export const shoppingItemRules = {
  schema: shoppingItemSchema,
  references: { list_id: 'shopping_list', assignee_id: 'person' },
  immutableFields: ['list_id'],
  isLinkedToLedger: (item) => item.bought,
  ledgerLinkFields: ['bought', 'actual_paise'],
  derivedDefaults: { expense_id: null },
  afterSave: reconcileItemExpense,
};
