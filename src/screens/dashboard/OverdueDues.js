// The dues whose date has passed, each with a button that pays it.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useShell } from '../../components/layout/ShellContext';
import { countDaysBetween } from '../../domain/dates';
import { formatRupees } from '../../domain/money';
import { listVendorAccounts } from '../../domain/vendorAccounts';
import { listOverdueDues } from '../../domain/vendorList';
import { useToday } from '../../hooks/useClock';
import { usePermissions } from '../../hooks/usePermissions';
import { useRecords } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';

const MAX_BANNER_COUNT = 3;

/** Shows the oldest three, and counts the rest. */
export default function OverdueDues() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { openSection } = useShell();
  const { canEdit } = usePermissions();
  const today = useToday();
  const overdueDues = listOverdueDues(listVendorAccounts(useRecords()), today);
  const hiddenCount = overdueDues.length - MAX_BANNER_COUNT;

  function renderDue({ vendor, due, payablePaise }) {
    const payAction = {
      label: t('common:actions.pay'),
      'aria-label': t('schedule:due.payVendor', { name: vendor.name }),
      onPress: () => navigation.navigate('PaymentForm', { vendorId: vendor.id, dueId: due.id }),
    };
    return (
      <Banner
        key={due.id}
        tone="error"
        title={t('overdue', { amount: formatRupees(payablePaise) })}
        message={joinDetails(
          vendor.name,
          t('dayCount', { count: countDaysBetween(due.due_date, today) }),
        )}
        action={canEdit && payAction}
      />
    );
  }

  return (
    <>
      {overdueDues.slice(0, MAX_BANNER_COUNT).map(renderDue)}
      {hiddenCount > 0 && (
        <Banner
          tone="error"
          title={t('moreOverdue', { count: hiddenCount })}
          action={{ label: t('seeAll'), onPress: () => openSection('vendors') }}
        />
      )}
    </>
  );
}
