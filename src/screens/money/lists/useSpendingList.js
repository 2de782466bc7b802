// The rows, totals and filters of the Expenses or Payments list.

import { useMemo } from 'react';
import { listSpending, sumListedPaise } from '../../../domain/spendingList';
import { useFilters } from '../../../hooks/useFilters';
import { useRecords } from '../../../hooks/useWorkspace';
import { groupByDay } from '../../../utils/daySections';

const NO_FILTERS = {};

/** Returns the filters that a route's `params` stand for. */
export function toSpendingFilters({ categoryId, eventId, vendorId }) {
  return { category_id: categoryId, event_id: eventId, vendor_id: vendorId };
}

/**
 * `entity` is expense or payment, and `initialFilters` are those of `listSpending`. A filtered
 * expense list also holds the matching payments, so that its total is the actual spend.
 */
export function useSpendingList(entity, initialFilters) {
  const records = useRecords();
  const { filters, ...filterActions } = useFilters(NO_FILTERS, initialFilters);
  const isFiltered = Object.values(filters).some(Boolean);

  const contents = useMemo(() => {
    const expenses = entity === 'expense' ? listSpending(records, 'expense', filters) : [];
    const payments =
      entity === 'payment' || isFiltered ? listSpending(records, 'payment', filters) : [];
    const sections = groupByDay(expenses.concat(payments));
    const expensePaise = sumListedPaise(expenses);
    const paymentPaise = sumListedPaise(payments);
    return {
      sections,
      entries: sections.flatMap(({ items }) => items),
      expensePaise,
      paymentPaise,
      totalPaise: expensePaise + paymentPaise,
    };
  }, [records, entity, filters, isFiltered]);

  return {
    ...contents,
    records,
    entity,
    filters,
    isFiltered,
    isEmpty: !isFiltered && contents.entries.length === 0,
    ...filterActions,
  };
}
