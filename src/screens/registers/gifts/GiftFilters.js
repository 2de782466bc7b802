// The search field and the event and type filters of the gift book.

import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import FilterChip from '../../../components/FilterChip';
import SearchField from '../../../components/SearchField';
import { NONE_APPEARANCE } from '../../../constants/appearance';
import { NONE_FILTER_VALUE } from '../../../domain/spendingList';
import { listRecordOptions } from '../../../utils/recordOptions';
import { useGiftTypeOptions } from './giftTypes';

/** `giftList` is the result of `useGiftList`. */
export default function GiftFilters({ giftList: { records, filters, setFilter } }) {
  const { t } = useTranslation('gifts');
  const typeOptions = useGiftTypeOptions();
  const noEventOption = {
    value: NONE_FILTER_VALUE,
    label: t('common:noEvent'),
    ...NONE_APPEARANCE,
  };
  return (
    <>
      <SearchField
        label={t('search', { count: records.listActive('gift').length })}
        value={filters.query}
        onChange={(query) => setFilter('query', query)}
      />
      <ChipRow>
        <FilterChip
          label={t('common:entities.event')}
          options={[...listRecordOptions(records, 'event', filters.eventId), noEventOption]}
          value={filters.eventId}
          onChange={(eventId) => setFilter('eventId', eventId)}
        />
        <FilterChip
          label={t('fields.type')}
          options={typeOptions}
          value={filters.type}
          onChange={(type) => setFilter('type', type)}
        />
      </ChipRow>
    </>
  );
}
