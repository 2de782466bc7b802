// AdvanceConfirmation: a statement that the listed advances are separate, real payments.

import * as v from 'valibot';
import { idSchema } from '../fieldSchemas';
import { OperationRejection } from '../rejection';

function assertPaymentsOfVendor(draft, confirmation) {
  for (const paymentId of confirmation.payment_ids) {
    if (draft.requireRecord('payment', paymentId).vendor_id !== confirmation.vendor_id) {
      throw new OperationRejection('vendor_mismatch', { payment_id: paymentId });
    }
  }
}

export const advanceConfirmationRules = {
  schema: v.object({
    vendor_id: idSchema,
    payment_ids: v.pipe(v.array(idSchema), v.minLength(2), v.maxLength(1000)),
  }),
  actions: ['create'],
  references: { vendor_id: 'vendor' },
  afterSave: assertPaymentsOfVendor,
};
