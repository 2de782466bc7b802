// A vendor in a list: its category, what is paid, and its next due.

import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import IconDisc from '../../components/IconDisc';
import ProgressRow from '../../components/ProgressRow';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { DUE_STATUS_APPEARANCE } from '../../constants/statusAppearance';
import { countDaysBetween } from '../../domain/dates';
import { isVendorOverdue, isVendorSettled } from '../../domain/vendorList';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatShortDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { usePaidProgress } from './usePaidProgress';

const DUE_SOON_DAY_COUNT = 7;

function VendorBadge({ account, today }) {
  const { t } = useTranslation('vendors');
  if (isVendorSettled(account)) return <Badge tone="success" icon="check" label={t('settled')} />;
  if (isVendorOverdue(account, today))
    return <Badge {...DUE_STATUS_APPEARANCE.overdue} label={t('common:dueStatus.overdue')} />;
  if (!account.nextDueBalance) return null;

  const dueDate = account.nextDueBalance.due.due_date;
  const isSoon = countDaysBetween(today, dueDate) <= DUE_SOON_DAY_COUNT;
  return (
    <Badge
      tone={isSoon ? 'warning' : 'primary'}
      icon={isSoon ? 'clock-outline' : 'calendar'}
      label={formatShortDate(dueDate)}
    />
  );
}

function VendorRow({ account, category, today }) {
  const openRecord = useOpenRecord();
  const progress = usePaidProgress(account.paidPaise, account.committedPaise);
  const appearance = CATEGORY_APPEARANCE[category.appearance];
  const overdueDate =
    isVendorOverdue(account, today) && formatShortDate(account.nextDueBalance.due.due_date);
  return (
    <ProgressRow
      leading={<IconDisc {...appearance} />}
      title={account.vendor.name}
      subtitle={joinDetails(category.name, overdueDate)}
      trailing={<VendorBadge account={account} today={today} />}
      progress={{ ...progress, color: appearance.color }}
      onPress={() => openRecord(account.vendor)}
    />
  );
}

/** `account` is a row of `listVendorAccounts`, which is rebuilt on every save and so compared by value. */
export default memo(VendorRow, isEqual);
