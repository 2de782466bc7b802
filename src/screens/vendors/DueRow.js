// One due of a vendor's payment schedule.

import { useTranslation } from 'react-i18next';
import AmountText from '../../components/AmountText';
import Badge from '../../components/Badge';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import { DUE_STATUS_APPEARANCE } from '../../constants/statusAppearance';
import { formatRupees } from '../../domain/money';
import { getDatedDueStatus } from '../../domain/vendorAccounts';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatShortDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';

/** `dueBalance` is one of the `dueBalances` of `getVendorAccount`. */
export default function DueRow({ dueBalance, today }) {
  const { t } = useTranslation('vendors');
  const openRecord = useOpenRecord();
  const { due, openPaise, status } = dueBalance;
  const shownStatus = getDatedDueStatus(dueBalance, today);
  const { icon, tone } = DUE_STATUS_APPEARANCE[shownStatus];
  return (
    <ListRow
      leading={<IconDisc icon={icon} color={tone} size={34} />}
      title={due.label}
      subtitle={joinDetails(
        formatShortDate(due.due_date),
        status === 'partly_paid' && t('openAmount', { amount: formatRupees(openPaise) }),
      )}
      trailing={
        <>
          <AmountText paise={due.amount_paise} />
          <Badge icon={icon} tone={tone} label={t(`common:dueStatus.${shownStatus}`)} />
        </>
      }
      onPress={() => openRecord(due)}
    />
  );
}
