// The refund form's rules and operation, and the refunds that followed a payment.

import * as v from 'valibot';
import { refundSchema } from './entities/payment';
import { flagSchema, noteSchema } from './fieldSchemas';
import { findReversal } from './ledgerEntries';
import {
  buildDeleteChange,
  buildOperation,
  buildRefundChange,
  buildUpdateChange,
} from './operations';

/** Returns the schema of the form that refunds `payment`. */
export function createRefundFormSchema(payment) {
  return v.object({
    ...refundSchema.entries,
    amount_paise: v.pipe(
      refundSchema.entries.amount_paise,
      v.maxValue(payment.amount_paise, 'refundTooLarge'),
    ),
    reason: noteSchema,
    lowers_contract: flagSchema,
  });
}

/**
 * Returns `{ record, fromPaise, toPaise }` for the vendor's contract and for the due of `payment`,
 * each lowered by `refundPaise`. A trashed record and a contract of 0 are left out.
 */
export function listRefundReductions(records, payment, refundPaise) {
  return [records.getRecord('vendor', payment.vendor_id), records.getRecord('due', payment.due_id)]
    .filter((record) => record && !record.deleted_at)
    .map((record) => {
      const fromPaise =
        record.entity === 'due' ? record.amount_paise : record.contract_amount_paise;
      return { record, fromPaise, toPaise: Math.max(0, fromPaise - refundPaise) };
    })
    .filter(({ fromPaise }) => fromPaise > 0);
}

// A due's amount must be positive, so a due lowered to 0 is trashed.
function buildReductionChange({ record, toPaise }) {
  if (record.entity === 'vendor')
    return buildUpdateChange(record, { contract_amount_paise: toPaise });
  return toPaise > 0
    ? buildUpdateChange(record, { amount_paise: toPaise })
    : buildDeleteChange(record);
}

/** Builds the operation that refunds `payment` from the form's `values`. */
export function buildRefundOperation(records, payment, values) {
  const reductions = values.lowers_contract
    ? listRefundReductions(records, payment, values.amount_paise)
    : [];
  return buildOperation(
    buildRefundChange(payment, values),
    ...reductions.map(buildReductionChange),
  );
}

/**
 * Follows `payment` through its refunds. Returns its `reversals`, oldest first, and the
 * `currentPayment` that still counts: itself, the last retained amount, or null.
 */
export function tracePayment(records, payment) {
  const reversal = findReversal(records, payment);
  if (!reversal) return { reversals: [], currentPayment: payment };
  const [retainedPayment] = records.findRecords('payment', 'retained_from_id', payment.id);
  if (!retainedPayment) return { reversals: [reversal], currentPayment: null };
  const { reversals, currentPayment } = tracePayment(records, retainedPayment);
  return { reversals: [reversal, ...reversals], currentPayment };
}
