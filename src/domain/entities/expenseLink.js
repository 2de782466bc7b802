// Links an on-account expense to a vendor payment, recording any shortfall as a new payment.

import pick from 'lodash/pick';
import * as v from 'valibot';
import { SPENDING_FIELD_NAMES } from '../fieldSchemas';
import { OperationRejection } from '../rejection';
import {
  allocateToDues,
  calculateShortfall,
  findPaymentForBill,
  listUnreversedPayments,
} from '../vendorCredit';
import { paymentSchema } from './payment';

function recordShortfall(draft, expense, shortfallPaise) {
  const fields = pick(expense, ['vendor_id', ...SPENDING_FIELD_NAMES]);
  return allocateToDues(draft, expense.vendor_id, shortfallPaise).map((part) =>
    draft.createRecord('payment', v.parse(paymentSchema, { ...fields, ...part })),
  );
}

/**
 * Returns the `payment_id` that `expense` must hold, or null when it is not on account.
 * `requestedPaymentId` links it to that payment and never records a shortfall.
 */
export function resolvePaymentId(draft, expense, previous, requestedPaymentId) {
  if (!expense.is_on_account) return null;
  if (!expense.vendor_id)
    throw new OperationRejection('invalid_input', { field: 'vendor_id', message: 'required' });

  const currentPaymentId = previous?.vendor_id === expense.vendor_id ? previous.payment_id : null;
  if (expense.deleted_at) return currentPaymentId;

  const payments = listUnreversedPayments(draft, expense.vendor_id);
  if (requestedPaymentId) {
    if (payments.some(({ id }) => id === requestedPaymentId)) return requestedPaymentId;
    throw new OperationRejection('payment_not_linkable', { payment_id: requestedPaymentId });
  }

  const shortfallPaise = calculateShortfall(draft, expense, previous);
  const newPayments = shortfallPaise > 0 ? recordShortfall(draft, expense, shortfallPaise) : [];
  return currentPaymentId ?? newPayments[0]?.id ?? findPaymentForBill(draft, expense).id;
}
