// The Vendors tab: a searchable, sortable list.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import TabScreen from '../../components/layout/TabScreen';
import NoMatchState from '../../components/NoMatchState';
import RecordList from '../../components/RecordList';
import { useSheets } from '../../components/sheets/SheetContext';
import { VENDOR_SORT_KEYS } from '../../domain/vendorList';
import { usePermissions } from '../../hooks/usePermissions';
import NoVendorsState from './NoVendorsState';
import { useVendorList } from './useVendorList';
import VendorFilters from './VendorFilters';
import VendorRow from './VendorRow';

/** Starts with the vendor whose due is next. */
export default function VendorsScreen() {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const { chooseOption } = useSheets();
  const { canEdit } = usePermissions();
  const [sortOrder, setSortOrder] = useState('nextDue');
  const vendorList = useVendorList(sortOrder);
  const { records, today, accounts, hasVendors, clearFilters } = vendorList;
  const getCategory = ({ vendor }) => records.getRecord('category', vendor.category_id);
  const handleAdd = () => navigation.navigate('VendorForm');

  async function handleSort() {
    const options = Object.keys(VENDOR_SORT_KEYS).map((value) => ({
      value,
      label: t(`sorts.${value}`),
    }));
    const choice = await chooseOption({ title: t('sortLabel'), options, selectedValue: sortOrder });
    if (choice) setSortOrder(choice.value);
  }

  return (
    <TabScreen
      title={t('common:sections.vendors')}
      actions={[hasVendors && { icon: 'sort', label: t('sortLabel'), onPress: handleSort }]}
    >
      <RecordList
        hasSeparateCards
        items={accounts}
        getKey={({ vendor }) => vendor.id}
        renderRow={(account) => (
          <VendorRow account={account} category={getCategory(account)} today={today} />
        )}
        header={hasVendors && <VendorFilters vendorList={vendorList} />}
        empty={
          hasVendors ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <NoVendorsState onAdd={handleAdd} />
          )
        }
      />
      {canEdit && hasVendors && (
        <FloatingButton
          label={t('common:entities.vendor')}
          description={t('add')}
          onPress={handleAdd}
        />
      )}
    </TabScreen>
  );
}
