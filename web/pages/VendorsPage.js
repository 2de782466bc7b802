// The vendors as a table: what each is paid and still owed.

import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import GradientCard from '../../src/components/GradientCard';
import HeadlineAmount from '../../src/components/HeadlineAmount';
import NoMatchState from '../../src/components/NoMatchState';
import { isVendorOverdue, isVendorSettled } from '../../src/domain/vendorList';
import NoVendorsState from '../../src/screens/vendors/NoVendorsState';
import { useVendorList } from '../../src/screens/vendors/useVendorList';
import VendorFilters from '../../src/screens/vendors/VendorFilters';
import { getVendorBadge } from '../../src/screens/vendors/vendorBadge';
import { getRecordAppearance } from '../../src/utils/recordOptions';
import { buildVendorColumns } from '../tables/columns';
import DataTable from '../tables/DataTable';
import { describeCategoryPart, listLargestParts } from './breakdown';
import FilterBar from './FilterBar';
import TablePage from './TablePage';
import TableSummary from './TableSummary';

/** Until a column is sorted, the vendor whose due is next comes first. */
export default function VendorsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vendorList = useVendorList('nextDue');
  const { records, today, accounts } = vendorList;
  const columns = useMemo(() => buildVendorColumns(records, t), [records, t]);
  const title = t('sections.vendors');
  const handleAdd = () => navigation.navigate('VendorForm');
  const getOwedPaise = ({ outstandingPaise }) => outstandingPaise;

  function describeItem(account, isCompact) {
    const hasBadge = isCompact || isVendorSettled(account) || isVendorOverdue(account, today);
    return {
      record: account.vendor,
      appearance: getRecordAppearance(records, account.vendor),
      title: account.vendor.name,
      badge: hasBadge && getVendorBadge(account, today, t),
    };
  }

  if (!vendorList.hasVendors)
    return (
      <TablePage title={title}>
        <NoVendorsState onAdd={handleAdd} />
      </TablePage>
    );

  return (
    <TablePage
      title={title}
      addAction={{ label: t('entities.vendor'), description: t('vendors:add'), onPress: handleAdd }}
    >
      <TableSummary
        parts={listLargestParts(accounts, ({ vendor }) => vendor.category_id, getOwedPaise)}
        describeKey={(categoryId) => describeCategoryPart(records, categoryId)}
      >
        <GradientCard>
          <HeadlineAmount label={t('totals.stillOwed')} paise={sumBy(accounts, getOwedPaise)} />
        </GradientCard>
      </TableSummary>
      <FilterBar>
        <VendorFilters vendorList={vendorList} />
      </FilterBar>
      {accounts.length > 0 ? (
        <DataTable label={title} items={accounts} columns={columns} describeItem={describeItem} />
      ) : (
        <NoMatchState onClear={vendorList.clearFilters} />
      )}
    </TablePage>
  );
}
