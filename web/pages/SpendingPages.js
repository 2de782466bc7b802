// The Expenses and Payments tables.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getListedPaise, getSpendingCategoryId } from '../../src/domain/spendingList';
import SpendingEmptyState from '../../src/screens/money/lists/SpendingEmptyState';
import SpendingFilters from '../../src/screens/money/lists/SpendingFilters';
import SpendingTotal from '../../src/screens/money/lists/SpendingTotal';
import { useAddAction } from '../../src/screens/money/lists/useAddAction';
import { toSpendingFilters, useSpendingList } from '../../src/screens/money/lists/useSpendingList';
import SpendingTable from '../tables/SpendingTable';
import { describeCategoryPart, describeEventPart, listLargestParts } from './breakdown';
import TablePage from './TablePage';
import TableSummary from './TableSummary';

function SpendingPage({ entity, initialFilters }) {
  const { t } = useTranslation();
  const list = useSpendingList(entity, initialFilters);
  const { records, entries, isEmpty } = list;
  const { label: description, onPress } = useAddAction(list);
  const title = t(`sections.${entity}s`);
  const isSplitByEvent = Boolean(list.filters.category_id || list.filters.vendor_id);
  const describePart = isSplitByEvent ? describeEventPart : describeCategoryPart;
  const parts = useMemo(() => {
    const getKey = (entry) =>
      isSplitByEvent ? entry.event_id : getSpendingCategoryId(records, entry);
    return listLargestParts(entries, getKey, getListedPaise);
  }, [records, entries, isSplitByEvent]);

  return (
    <TablePage
      title={title}
      addAction={!isEmpty && { label: t(`entities.${entity}`), description, onPress }}
    >
      {!isEmpty && (
        <>
          <TableSummary parts={parts} describeKey={(key) => describePart(records, key)}>
            <SpendingTotal list={list} />
          </TableSummary>
          <SpendingFilters list={list} />
        </>
      )}
      {entries.length > 0 ? (
        <SpendingTable label={title} records={records} entity={entity} items={entries} />
      ) : (
        <SpendingEmptyState list={list} />
      )}
    </TablePage>
  );
}

/** `params` are the initial `categoryId`, `eventId` and `vendorId`. */
export function ExpensesPage({ params }) {
  return <SpendingPage entity="expense" initialFilters={toSpendingFilters(params)} />;
}

/** Lists every payment to a vendor. */
export function PaymentsPage() {
  return <SpendingPage entity="payment" />;
}
