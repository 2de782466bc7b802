// The Expenses list as a stacked screen, opened from a category, event or vendor.

import { useTranslation } from 'react-i18next';
import StackScreen from '../../../components/layout/StackScreen';
import SpendingList from './SpendingList';
import { toSpendingFilters } from './useSpendingList';

/** `params` are the initial `categoryId`, `eventId` and `vendorId`; an `eventId` of "none" is "No event". */
export default function FilteredExpensesScreen({ params }) {
  const { t } = useTranslation();
  const filters = toSpendingFilters(params);
  return (
    <StackScreen title={t('sections.expenses')}>
      <SpendingList key={JSON.stringify(filters)} entity="expense" initialFilters={filters} />
    </StackScreen>
  );
}
