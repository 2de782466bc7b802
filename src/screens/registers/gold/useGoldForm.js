// The state and saving of the gold form.

import { calculateGoldPayable } from '../../../domain/gold';
import { buildOperation } from '../../../domain/operations';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSpendingDefaults } from '../../../hooks/useSpendingDefaults';
import { findCategoryId } from '../../../utils/recordOptions';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';
import { usePaymentReview } from '../../money/expenses/usePaymentReview';

const BLANK_PURCHASE = {
  item: '',
  purity: '22K',
  grams: null,
  rate_paise_per_g: null,
  making_paise: null,
  tax_paise: null,
  exchange_paise: null,
  vendor_id: null,
  is_on_account: false,
};

/** Returns the `form`, the stored `expense` of `purchase`, and the props of SpendingFields. */
export function useGoldForm(records, purchase) {
  const { closeBillForm } = usePaymentReview();
  const pendingAttachments = usePendingAttachments();
  const { spendingDefaults, rememberSpending } = useSpendingDefaults();
  const expense = records.getRecord('expense', purchase?.expense_id);

  async function handleSaved(id, values) {
    if (!purchase) rememberSpending(values);
    const { fields } = form.buildChange(values);
    const bill = { ...fields, amount_paise: calculateGoldPayable(fields) };
    await closeBillForm(records, expense, bill);
  }

  const form = useRecordForm({
    entity: 'gold_purchase',
    record: purchase,
    defaultValues: {
      ...BLANK_PURCHASE,
      ...spendingDefaults,
      category_id: findCategoryId(records, 'jewellery'),
    },
    pendingAttachments,
    onSaved: handleSaved,
  });
  const buildPreview = (values) => buildOperation(form.buildChange(values));
  return { form, expense, spendingProps: { pendingAttachments, buildPreview } };
}
