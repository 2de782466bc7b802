// Who paid an advance, when and how.

import { getToday } from '../../../domain/dates';
import { formatRupees } from '../../../domain/money';
import i18n from '../../../i18n';
import { formatShortDate } from '../../../utils/dateFormats';
import { getRecordName } from '../../../utils/recordSummary';
import { joinDetails } from '../../../utils/text';

/** Returns the `payerName`, `title` and `subtitle` of an Advance. */
export function describeAdvance(records, { firstPayment, amountPaise, recordedPaise }) {
  const t = i18n.getFixedT(null, 'payments');
  const { date, mode, reference, payer_id } = firstPayment;
  const payerName = getRecordName(records, 'person', payer_id) ?? t('duplicate.unknownPayer');
  return {
    payerName,
    title: t(date === getToday() ? 'duplicate.paidToday' : 'duplicate.paidOn', {
      name: payerName,
      date: formatShortDate(date),
    }),
    subtitle: joinDetails(
      t(`common:modes.${mode}`),
      reference && t('duplicate.reference', { reference }),
      recordedPaise !== amountPaise &&
        t('duplicate.originally', { amount: formatRupees(recordedPaise) }),
    ),
  };
}
