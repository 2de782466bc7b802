// The search field and filter chips of the vendor list.

import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/ChoiceChips';
import SearchField from '../../components/SearchField';
import { VENDOR_FILTERS } from '../../domain/vendorList';

/** `vendorList` is the result of `useVendorList`. */
export default function VendorFilters({ vendorList }) {
  const { t } = useTranslation('vendors');
  const { countVendors, filters, setFilter } = vendorList;
  const options = Object.keys(VENDOR_FILTERS).map((value) => ({
    value,
    label: t(`filters.${value}`, { count: countVendors(value) }),
  }));
  return (
    <>
      <SearchField
        label={t('search', { count: countVendors('all') })}
        value={filters.query}
        onChange={(query) => setFilter('query', query)}
      />
      <ChoiceChips
        isScrollable
        label={t('filterLabel')}
        options={options}
        value={filters.status}
        onChange={(status) => setFilter('status', status)}
      />
    </>
  );
}
