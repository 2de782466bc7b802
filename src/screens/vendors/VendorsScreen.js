// The Vendors tab: a searchable, sortable list.

import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import TabScreen from '../../components/layout/TabScreen';
import NoMatchState from '../../components/NoMatchState';
import RecordList from '../../components/RecordList';
import SearchField from '../../components/SearchField';
import { useSheets } from '../../components/sheets/SheetContext';
import { listVendorAccounts } from '../../domain/vendorAccounts';
import { VENDOR_FILTERS, VENDOR_SORT_KEYS } from '../../domain/vendorList';
import { useToday } from '../../hooks/useClock';
import { usePermissions } from '../../hooks/usePermissions';
import { useRecords } from '../../hooks/useWorkspace';
import { normalizeText } from '../../utils/text';
import VendorRow from './VendorRow';

function NoVendorsState({ onAdd }) {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  if (!canEdit)
    return (
      <EmptyState
        icon="storefront"
        title={t('empty.viewerTitle')}
        message={t('empty.viewerMessage')}
      />
    );
  return (
    <EmptyState
      icon="storefront"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('add'), icon: 'plus', onPress: onAdd }}
      secondaryAction={{
        label: t('import'),
        onPress: () => navigation.navigate('Import', { kind: 'vendor' }),
      }}
    />
  );
}

/** The search matches a vendor's name or its category's. */
export default function VendorsScreen() {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const { chooseOption } = useSheets();
  const { canEdit } = usePermissions();
  const records = useRecords();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const [sortOrder, setSortOrder] = useState('nextDue');

  const accounts = listVendorAccounts(records);
  const hasVendors = accounts.length > 0;
  const getCategory = ({ vendor }) => records.getRecord('category', vendor.category_id);
  const listFiltered = (filterName) =>
    accounts.filter((account) => VENDOR_FILTERS[filterName](account, today));
  const matchesQuery = (account) =>
    normalizeText(`${account.vendor.name} ${getCategory(account).name}`).includes(
      normalizeText(query),
    );
  const filterOptions = Object.keys(VENDOR_FILTERS).map((value) => ({
    value,
    label: t(`filters.${value}`, { count: listFiltered(value).length }),
  }));
  const handleAdd = () => navigation.navigate('VendorForm');

  async function handleSort() {
    const options = Object.keys(VENDOR_SORT_KEYS).map((value) => ({
      value,
      label: t(`sorts.${value}`),
    }));
    const choice = await chooseOption({ title: t('sortLabel'), options, selectedValue: sortOrder });
    if (choice) setSortOrder(choice.value);
  }

  function handleClear() {
    setQuery('');
    setFilter('all');
  }

  return (
    <TabScreen
      title={t('common:sections.vendors')}
      actions={[hasVendors && { icon: 'sort', label: t('sortLabel'), onPress: handleSort }]}
    >
      <RecordList
        hasSeparateCards
        items={sortBy(listFiltered(filter).filter(matchesQuery), VENDOR_SORT_KEYS[sortOrder])}
        getKey={({ vendor }) => vendor.id}
        renderRow={(account) => (
          <VendorRow account={account} category={getCategory(account)} today={today} />
        )}
        header={
          hasVendors && (
            <>
              <SearchField
                label={t('search', { count: accounts.length })}
                value={query}
                onChange={setQuery}
              />
              <ChoiceChips
                isScrollable
                label={t('filterLabel')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
            </>
          )
        }
        empty={
          hasVendors ? <NoMatchState onClear={handleClear} /> : <NoVendorsState onAdd={handleAdd} />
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
