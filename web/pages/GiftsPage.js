// The gift book as a table.

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import GradientCard from '../../src/components/GradientCard';
import NoMatchState from '../../src/components/NoMatchState';
import GiftFilters from '../../src/screens/registers/gifts/GiftFilters';
import GiftSummary from '../../src/screens/registers/gifts/GiftSummary';
import { GIFT_TYPE_APPEARANCE } from '../../src/screens/registers/gifts/giftTypes';
import NoGiftsState from '../../src/screens/registers/gifts/NoGiftsState';
import { useGiftList } from '../../src/screens/registers/gifts/useGiftList';
import { formatShortDate } from '../../src/utils/dateFormats';
import { joinDetails } from '../../src/utils/text';
import { buildGiftColumns } from '../tables/columns';
import DataTable from '../tables/DataTable';
import { describeEventPart, listLargestParts } from './breakdown';
import FilterBar from './FilterBar';
import TablePage from './TablePage';
import TableSummary from './TableSummary';

function listCashByEvent(gifts) {
  return listLargestParts(
    gifts.filter(({ type }) => type === 'cash'),
    ({ event_id }) => event_id,
    ({ amount_paise }) => amount_paise,
  );
}

function describeItem(gift, isCompact) {
  const compactDetails = isCompact ? [formatShortDate(gift.date), gift.relation] : [];
  return {
    record: gift,
    appearance: GIFT_TYPE_APPEARANCE[gift.type],
    title: gift.guest,
    subtitle: joinDetails(gift.description, ...compactDetails),
  };
}

/** A new gift starts with the event that the table is filtered by. */
export default function GiftsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const giftList = useGiftList();
  const { records, gifts, filters, hasGifts } = giftList;
  const columns = useMemo(() => buildGiftColumns(records, t), [records, t]);
  const parts = useMemo(() => listCashByEvent(gifts), [gifts]);
  const title = t('gifts:title');

  function handleAdd() {
    navigation.navigate('GiftForm', { eventId: records.getRecord('event', filters.eventId)?.id });
  }

  if (!hasGifts)
    return (
      <TablePage title={title}>
        <NoGiftsState />
      </TablePage>
    );

  return (
    <TablePage
      title={title}
      addAction={{ label: t('gifts:addShort'), description: t('gifts:add'), onPress: handleAdd }}
    >
      <TableSummary parts={parts} describeKey={(eventId) => describeEventPart(records, eventId)}>
        <GradientCard>
          <GiftSummary summary={giftList.summary} />
        </GradientCard>
      </TableSummary>
      <FilterBar>
        <GiftFilters giftList={giftList} />
      </FilterBar>
      {gifts.length > 0 ? (
        <DataTable label={title} items={gifts} columns={columns} describeItem={describeItem} />
      ) : (
        <NoMatchState onClear={giftList.clearFilters} />
      )}
    </TablePage>
  );
}
