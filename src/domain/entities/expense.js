// Expense: money spent in a category, or a bill whose money is in a vendor's payment ledger.

import * as v from 'valibot';
import {
  allowNull,
  flagSchema,
  idSchema,
  noteSchema,
  positivePaiseSchema,
  SPENDING_REFERENCES,
  spendingFields,
} from '../fieldSchemas';
import { isCountedCashExpense } from '../ledgerSums';
import { resolvePaymentId } from './expenseLink';
import { buildSpendFields, reconcileLinkedCashEntry } from './linkedCash';
import { reconcileShoppingItem } from './shoppingItem';

export const expenseSchema = v.object({
  amount_paise: positivePaiseSchema,
  description: noteSchema,
  category_id: idSchema,
  vendor_id: allowNull(idSchema),
  ...spendingFields,
  // True when the expense is part of the vendor's account. `payment_id` is derived from it.
  is_on_account: flagSchema,
});

/** The rules of a bill that can be part of a vendor's account. */
export const vendorAccountRules = {
  isLinkedToLedger: (bill) => bill.is_on_account || Boolean(bill.shopping_item_id),
  ledgerLinkFields: ['vendor_id', 'is_on_account'],
};

function reconcileExpense(draft, savedExpense, previous, options) {
  const paymentId = resolvePaymentId(draft, savedExpense, previous, options.payment_id);
  const expense = draft.setDerivedFields(savedExpense, { payment_id: paymentId });

  if (expense.mode === 'cash' || previous?.mode === 'cash') {
    reconcileLinkedCashEntry(
      draft,
      'expense_id',
      expense.id,
      isCountedCashExpense(expense) ? buildSpendFields(expense) : null,
    );
  }
  if (expense.shopping_item_id) reconcileShoppingItem(draft, expense);
}

export const expenseRules = {
  schema: expenseSchema,
  references: { category_id: 'category', vendor_id: 'vendor', ...SPENDING_REFERENCES },
  dateFields: ['date'],
  ...vendorAccountRules,
  derivedDefaults: { payment_id: null, gold_purchase_id: null, shopping_item_id: null },
  afterSave: reconcileExpense,
};
