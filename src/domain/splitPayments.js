// One transfer that covers several dues is saved as one payment for each due.

import groupBy from 'lodash/groupBy';

/** Groups `payments` by transfer. Reversals and amounts retained after a refund are left out. */
export function groupPaymentsByTransfer(payments) {
  const originals = payments.filter((payment) => !payment.reverses_id && !payment.retained_from_id);
  return Object.values(
    groupBy(originals, ({ group_id, vendor_id, date }) => `${group_id}/${vendor_id}/${date}`),
  );
}
