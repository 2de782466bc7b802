// The vendor list's filter state and the accounts that match it.

import sortBy from 'lodash/sortBy';
import { listVendorAccounts } from '../../domain/vendorAccounts';
import { VENDOR_FILTERS, VENDOR_SORT_KEYS } from '../../domain/vendorList';
import { useToday } from '../../hooks/useClock';
import { useFilters } from '../../hooks/useFilters';
import { useRecords } from '../../hooks/useWorkspace';
import { normalizeText } from '../../utils/text';

const NO_FILTERS = { query: '', status: 'all' };

/** `sortOrder` is a key of VENDOR_SORT_KEYS. `query` matches a vendor's name or its category's. */
export function useVendorList(sortOrder) {
  const records = useRecords();
  const today = useToday();
  const filterState = useFilters(NO_FILTERS);
  const { query, status } = filterState.filters;
  const allAccounts = listVendorAccounts(records);

  const listFiltered = (filterName) =>
    allAccounts.filter((account) => VENDOR_FILTERS[filterName](account, today));

  function matchesQuery({ vendor }) {
    const category = records.getRecord('category', vendor.category_id);
    return normalizeText(`${vendor.name} ${category.name}`).includes(normalizeText(query));
  }

  return {
    records,
    today,
    accounts: sortBy(listFiltered(status).filter(matchesQuery), VENDOR_SORT_KEYS[sortOrder]),
    hasVendors: allAccounts.length > 0,
    countVendors: (filterName) => listFiltered(filterName).length,
    ...filterState,
  };
}
