// A vendor's payments as the options of a sheet.

import { formatRupees } from '../../../domain/money';
import { listUnreversedPayments } from '../../../domain/vendorCredit';
import { formatShortDate } from '../../../utils/dateFormats';
import { sortNewestFirst } from '../../../utils/daySections';
import { joinDetails } from '../../../utils/text';
import { describeEntry } from '../rows/entrySummary';

/** Returns an option for each unreversed payment of the vendor, newest first. */
export function listPaymentOptions(records, vendorId) {
  return sortNewestFirst(listUnreversedPayments(records, vendorId)).map((payment) => {
    const { appearance, title, subtitle } = describeEntry(records, payment, { omitsVendor: true });
    return {
      value: payment.id,
      label: joinDetails(formatRupees(payment.amount_paise), title),
      subtitle: joinDetails(formatShortDate(payment.date), subtitle),
      ...appearance,
    };
  });
}
