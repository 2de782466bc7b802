// The status of a vendor in a list or table.

import { DUE_STATUS_APPEARANCE } from '../../constants/statusAppearance';
import { countDaysBetween } from '../../domain/dates';
import { isVendorOverdue, isVendorSettled } from '../../domain/vendorList';
import { formatShortDate } from '../../utils/dateFormats';

const DUE_SOON_DAY_COUNT = 7;

/** Returns the props of a Badge that says settled, overdue or the next due date, or null. */
export function getVendorBadge(account, today, t) {
  if (isVendorSettled(account))
    return { tone: 'success', icon: 'check', label: t('vendors:settled') };
  if (isVendorOverdue(account, today))
    return { ...DUE_STATUS_APPEARANCE.overdue, label: t('common:dueStatus.overdue') };
  if (!account.nextDueBalance) return null;

  const dueDate = account.nextDueBalance.due.due_date;
  const isSoon = countDaysBetween(today, dueDate) <= DUE_SOON_DAY_COUNT;
  return {
    tone: isSoon ? 'warning' : 'primary',
    icon: isSoon ? 'clock-outline' : 'calendar',
    label: formatShortDate(dueDate),
  };
}
