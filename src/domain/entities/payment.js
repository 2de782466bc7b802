// Payment: an append-only entry in the vendor ledger, with its reversal and refund rules.

import pick from 'lodash/pick';
import * as v from 'valibot';
import {
  allowNull,
  flagSchema,
  idSchema,
  modeSchema,
  nameSchema,
  noteSchema,
  positivePaiseSchema,
  SPENDING_REFERENCES,
  spendingFields,
} from '../fieldSchemas';
import { OperationRejection } from '../rejection';
import {
  appendCashReversal,
  buildSpendFields,
  createLinkedCashEntry,
  isSelfFunded,
} from './linkedCash';

export const paymentSchema = v.object({
  vendor_id: idSchema,
  due_id: allowNull(idSchema),
  amount_paise: positivePaiseSchema,
  ...spendingFields,
  is_advance: flagSchema,
  reference: allowNull(nameSchema),
  note: allowNull(noteSchema),
});

/** The money that a vendor returned, and how it came back. */
export const refundSchema = v.object({ amount_paise: positivePaiseSchema, mode: modeSchema });

function copyPaymentFields(draft, payment) {
  return {
    ...pick(payment, [...Object.keys(paymentSchema.entries), 'group_id']),
    date: draft.context.today,
  };
}

function linkPayment(draft, payment) {
  if (payment.reverses_id) return;
  if (
    payment.due_id &&
    draft.requireRecord('due', payment.due_id).vendor_id !== payment.vendor_id
  ) {
    throw new OperationRejection('vendor_mismatch', { due_id: payment.due_id });
  }
  const cashEntry =
    payment.mode === 'cash'
      ? createLinkedCashEntry(draft, { ...buildSpendFields(payment), payment_id: payment.id })
      : null;
  draft.setDerivedFields(payment, {
    cash_entry_id: cashEntry?.id ?? null,
    group_id: payment.group_id ?? draft.context.operationId,
  });
}

function recordRetainedAmount(draft, payment, retainedPaise) {
  const retainedPayment = draft.createRecord('payment', {
    ...copyPaymentFields(draft, payment),
    amount_paise: retainedPaise,
    retained_from_id: payment.id,
  });
  for (const expense of draft.findRecords('expense', 'payment_id', payment.id)) {
    draft.setDerivedFields(expense, { payment_id: retainedPayment.id });
  }
}

// The reversal returns the money the way it was paid; this moves it to where it really arrived.
function recordRefundTransfer(draft, payment, refund, reversalId) {
  const usedSharedCash = payment.mode === 'cash' && !isSelfFunded(payment);
  if (usedSharedCash === (refund.mode === 'cash')) return;
  createLinkedCashEntry(draft, {
    kind: usedSharedCash ? 'deposit' : 'withdrawal',
    amount_paise: refund.amount_paise,
    date: draft.context.today,
    payer_id: payment.payer_id,
    refund_id: reversalId,
  });
}

/** Appends the reversal of `payment` and of its cash entry. With `refund`, records what is retained. */
export function reversePayment(draft, payment, { reason, refund }) {
  if (refund && refund.amount_paise > payment.amount_paise)
    throw new OperationRejection('refund_exceeds_payment');
  const reversal = draft.createRecord('payment', {
    ...copyPaymentFields(draft, payment),
    amount_paise: -payment.amount_paise,
    reverses_id: payment.id,
    reason,
    refund_paise: refund?.amount_paise ?? null,
    refund_mode: refund?.mode ?? null,
  });
  if (payment.cash_entry_id) {
    const cashEntry = draft.requireRecord('cash_entry', payment.cash_entry_id);
    draft.setDerivedFields(reversal, {
      cash_entry_id: appendCashReversal(draft, cashEntry, reason).id,
    });
  }
  if (!refund) return;
  const retainedPaise = payment.amount_paise - refund.amount_paise;
  if (retainedPaise > 0) recordRetainedAmount(draft, payment, retainedPaise);
  recordRefundTransfer(draft, payment, refund, reversal.id);
}

export const paymentRules = {
  schema: paymentSchema,
  actions: ['create', 'reverse'],
  references: { vendor_id: 'vendor', due_id: 'due', ...SPENDING_REFERENCES },
  dateFields: ['date'],
  derivedDefaults: {
    // Shared by the payments of one operation, their reversals and their retained amounts.
    group_id: null,
    cash_entry_id: null,
    reverses_id: null,
    reason: null,
    // Set on the reversal that a refund appends.
    refund_paise: null,
    refund_mode: null,
    // Set on the part of a refunded payment that the vendor kept.
    retained_from_id: null,
  },
  afterSave: linkPayment,
  reverseEntry: reversePayment,
};
