// The action that adds an entry to the Expenses or Payments list.

import { useNavigation } from '@react-navigation/native';
import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';
import { NONE_FILTER_VALUE } from '../../../domain/spendingList';

/** Returns `{ label, onPress }`. The form starts with the category, event and vendor of `filters`. */
export function useAddAction({ entity, filters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpense = entity === 'expense';
  const params = pickBy(
    { categoryId: filters.category_id, eventId: filters.event_id, vendorId: filters.vendor_id },
    (value) => value && value !== NONE_FILTER_VALUE,
  );
  return {
    label: t(isExpense ? 'expenses:add' : 'payments:add'),
    onPress: () => navigation.navigate(isExpense ? 'ExpenseForm' : 'PaymentForm', params),
  };
}
