// The vendor list's filter state and the accounts that match it.

import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { listVendorAccounts } from '../../domain/vendorAccounts';
import { VENDOR_FILTERS, VENDOR_SORT_KEYS } from '../../domain/vendorList';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useWorkspace';
import { normalizeText } from '../../utils/text';

/** `sortOrder` is a key of VENDOR_SORT_KEYS. `query` matches a vendor's name or its category's. */
export function useVendorList(sortOrder) {
  const records = useRecords();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const allAccounts = listVendorAccounts(records);

  const listFiltered = (filterName) =>
    allAccounts.filter((account) => VENDOR_FILTERS[filterName](account, today));

  function matchesQuery({ vendor }) {
    const category = records.getRecord('category', vendor.category_id);
    return normalizeText(`${vendor.name} ${category.name}`).includes(normalizeText(query));
  }

  function clearFilters() {
    setQuery('');
    setFilter('all');
  }

  return {
    records,
    today,
    accounts: sortBy(listFiltered(filter).filter(matchesQuery), VENDOR_SORT_KEYS[sortOrder]),
    hasVendors: allAccounts.length > 0,
    countVendors: (filterName) => listFiltered(filterName).length,
    query,
    setQuery,
    filter,
    setFilter,
    clearFilters,
  };
}
