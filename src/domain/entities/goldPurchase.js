// GoldPurchase: a jeweller's bill. It counts in the budget through one derived expense.

import pick from 'lodash/pick';
import * as v from 'valibot';
import {
  allowNull,
  checkField,
  flagSchema,
  idSchema,
  nameSchema,
  nonNegativePaiseSchema,
  positivePaiseSchema,
  SPENDING_FIELD_NAMES,
  SPENDING_REFERENCES,
  spendingFields,
} from '../fieldSchemas';
import { calculateGoldPayable, calculateGoldTotal, GOLD_PURITIES, toMilligrams } from '../gold';
import { MAX_AMOUNT_PAISE } from '../limits';
import { trashRecord } from '../trash';
import { vendorAccountRules } from './expense';

function isValidWeight(grams) {
  return Number.isFinite(grams) && grams > 0 && toMilligrams(grams) / 1000 === grams;
}

const goldPurchaseSchema = v.pipe(
  v.object({
    item: nameSchema,
    grams: v.custom(isValidWeight, 'gramsInvalid'),
    purity: v.picklist(GOLD_PURITIES),
    rate_paise_per_g: positivePaiseSchema,
    making_paise: nonNegativePaiseSchema,
    tax_paise: nonNegativePaiseSchema,
    exchange_paise: nonNegativePaiseSchema,
    category_id: idSchema,
    vendor_id: allowNull(idSchema),
    ...spendingFields,
    is_on_account: flagSchema,
  }),
  checkField(
    'grams',
    (purchase) => calculateGoldTotal(purchase) + purchase.tax_paise <= MAX_AMOUNT_PAISE,
    'totalTooLarge',
  ),
  checkField(
    'exchange_paise',
    (purchase) => calculateGoldPayable(purchase) >= 0,
    'exchangeTooLarge',
  ),
);

function saveExpense(draft, purchase, options) {
  const expense = purchase.expense_id && draft.requireRecord('expense', purchase.expense_id);
  const fields = {
    ...pick(purchase, ['category_id', 'vendor_id', 'is_on_account', ...SPENDING_FIELD_NAMES]),
    amount_paise: calculateGoldPayable(purchase),
    description: purchase.item,
    gold_purchase_id: purchase.id,
  };
  if (fields.amount_paise > 0) {
    return expense
      ? draft.updateRecord(expense, fields, options)
      : draft.createRecord('expense', fields, options);
  }
  if (expense) trashRecord(draft, expense);
  return null;
}

function reconcileGoldPurchase(draft, purchase, previous, options) {
  // A trashed purchase keeps its `expense_id`: the expense is its child and is trashed with it.
  const expenseId = purchase.deleted_at
    ? purchase.expense_id
    : (saveExpense(draft, purchase, options)?.id ?? null);
  draft.setDerivedFields(purchase, {
    total_paise: calculateGoldTotal(purchase),
    expense_id: expenseId,
  });
}

export const goldPurchaseRules = {
  schema: goldPurchaseSchema,
  references: { category_id: 'category', vendor_id: 'vendor', ...SPENDING_REFERENCES },
  dateFields: ['date'],
  ...vendorAccountRules,
  derivedDefaults: { total_paise: null, expense_id: null },
  afterSave: reconcileGoldPurchase,
};
