// A vendor in a list: its category, what is paid, and its next due.

import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import IconDisc from '../../components/IconDisc';
import ProgressRow from '../../components/ProgressRow';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { isVendorOverdue } from '../../domain/vendorList';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatShortDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { usePaidProgress } from './usePaidProgress';
import { getVendorBadge } from './vendorBadge';

function VendorRow({ account, category, today }) {
  const { t } = useTranslation();
  const badge = getVendorBadge(account, today, t);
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
      trailing={badge && <Badge {...badge} />}
      progress={{ ...progress, color: appearance.color }}
      onPress={() => openRecord(account.vendor)}
    />
  );
}

/** `account` is a row of `listVendorAccounts`, which is rebuilt on every save and so compared by value. */
export default memo(VendorRow, isEqual);
