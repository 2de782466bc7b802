// What the Expenses or Payments list shows when it has no rows.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import NoMatchState from '../../../components/NoMatchState';
import { ENTITY_APPEARANCE } from '../../../constants/appearance';
import LedgerEmptyState from './LedgerEmptyState';
import { useAddAction } from './useAddAction';

/** `list` is the result of `useSpendingList`. */
export default function SpendingEmptyState({ list }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const addAction = useAddAction(list);
  const isExpense = list.entity === 'expense';
  if (list.isFiltered) return <NoMatchState onClear={list.clearFilters} />;
  return (
    <LedgerEmptyState
      namespace={isExpense ? 'expenses' : 'payments'}
      icon={ENTITY_APPEARANCE[list.entity].icon}
      action={{ ...addAction, icon: 'plus' }}
      secondaryAction={
        isExpense && {
          label: t('import'),
          onPress: () => navigation.navigate('Import', { kind: 'expense' }),
        }
      }
    />
  );
}
