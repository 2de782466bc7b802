// The Expenses and Payments tables.

import { useNavigation } from '@react-navigation/native';
import pickBy from 'lodash/pickBy';
import { useEffect, useMemo } from 'react';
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

// Keeps the filters in the URL, so that a reload or a shared link shows the same rows.
function useFilterParams({ category_id: categoryId, event_id: eventId, vendor_id: vendorId }) {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.replaceParams(pickBy({ categoryId, eventId, vendorId }));
  }, [navigation, categoryId, eventId, vendorId]);
}

function SpendingPage({ entity, params }) {
  const { t } = useTranslation();
  const list = useSpendingList(entity, toSpendingFilters(params));
  useFilterParams(list.filters);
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
  return <SpendingPage entity="expense" params={params} />;
}

/** Lists the payments to vendors; `params` are as above. */
export function PaymentsPage({ params }) {
  return <SpendingPage entity="payment" params={params} />;
}
