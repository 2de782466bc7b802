// What the Expenses or Payments list shows when it has no rows.

import NoMatchState from '../../../components/NoMatchState';
import EmptyListState from '../../shared/EmptyListState';
import { useAddAction } from './useAddAction';

/** `list` is the result of `useSpendingList`. */
export default function SpendingEmptyState({ list }) {
  const addAction = useAddAction(list);
  const textKey = list.entity === 'expense' ? 'expenses:empty' : 'payments:empty';
  if (list.isFiltered) return <NoMatchState onClear={list.clearFilters} />;
  return <EmptyListState entity={list.entity} textKey={textKey} addAction={addAction} />;
}
