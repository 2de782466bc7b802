// The schema, suggested values and operations of the payment form.

import * as v from 'valibot';
import { paymentSchema } from './entities/payment';
import { flagSchema, idSchema } from './fieldSchemas';
import { deriveId } from './ids';
import { buildCreateChange, buildOperation, buildUpdateChange } from './operations';
import { calculatePayableAmount, getDueBalance } from './vendorAccounts';
import { allocateToDues, listVendorDues } from './vendorCredit';

const ADVANCE_LABEL_PATTERN = /advance|bayana|बयान|एडवांस|पेशगी/i;

export const paymentFormSchema = v.object({
  ...paymentSchema.entries,
  is_split: flagSchema,
  expense_ids: v.array(idSchema),
});

/** Returns the vendor's oldest due that is not fully paid, or null. */
export function findOldestUnpaidDue(records, vendorId) {
  return (
    listVendorDues(records, vendorId).find((due) => getDueBalance(records, due).openPaise > 0) ??
    null
  );
}

/** Returns the `due_id`, `amount_paise` and `is_advance` to prefill for `due`, which may be null. */
export function suggestDueValues(records, due) {
  if (!due) return { due_id: null, amount_paise: null, is_advance: false };
  return {
    due_id: due.id,
    amount_paise: calculatePayableAmount(records, [due]) || null,
    is_advance: ADVANCE_LABEL_PATTERN.test(due.label),
  };
}

/** Builds the change that links `expense` to `paymentId`, or unlinks it when `paymentId` is null. */
export function buildLinkChange(records, expense, paymentId) {
  const owner = expense.gold_purchase_id
    ? records.getRecord('gold_purchase', expense.gold_purchase_id)
    : expense;
  return buildUpdateChange(
    owner,
    { is_on_account: paymentId !== null },
    paymentId ? { payment_id: paymentId } : {},
  );
}

/**
 * Builds the operation that records the payment `id` from the form's `values`.
 *
 * @param options.isSplitAcrossDues Record one payment per unpaid due, starting at `values.due_id`.
 * @param options.linkedExpenses The vendor's expenses that this payment pays for.
 * @param options.confirmedPaymentIds Earlier advances that the user says are separate from this one.
 */
export function buildPaymentOperation(records, id, values, options = {}) {
  const { isSplitAcrossDues = false, linkedExpenses = [], confirmedPaymentIds = [] } = options;
  const parts = isSplitAcrossDues
    ? allocateToDues(records, values.vendor_id, values.amount_paise, values.due_id)
    : [{}];
  const paymentChanges = parts.map((part, index) =>
    buildCreateChange('payment', index === 0 ? id : deriveId(id, `part/${index}`), {
      ...values,
      ...part,
    }),
  );
  const changes = [
    ...paymentChanges,
    ...linkedExpenses.map((expense) => buildLinkChange(records, expense, id)),
  ];
  if (confirmedPaymentIds.length > 0) {
    const confirmation = {
      vendor_id: values.vendor_id,
      payment_ids: [...confirmedPaymentIds, ...paymentChanges.map((change) => change.id)],
    };
    changes.push(
      buildCreateChange('advance_confirmation', deriveId(id, 'confirmation'), confirmation),
    );
  }
  return buildOperation(...changes);
}
