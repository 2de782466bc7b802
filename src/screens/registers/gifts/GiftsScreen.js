// The gift book: every gift by day, under the cash total of those that match the filters.

import { useNavigation } from '@react-navigation/native';
import ListSectionHeader from '../../../components/ListSectionHeader';
import NoMatchState from '../../../components/NoMatchState';
import { formatRupees } from '../../../domain/money';
import { summarizeGifts } from '../../../domain/registerTotals';
import { formatDayLabel } from '../../../utils/dateFormats';
import RegisterScreen from '../RegisterScreen';
import GiftFilters from './GiftFilters';
import GiftRow from './GiftRow';
import GiftSummary from './GiftSummary';
import NoGiftsState from './NoGiftsState';
import { useGiftList } from './useGiftList';

function renderDayHeader({ key: date, items }) {
  const { cashPaise } = summarizeGifts(items);
  return (
    <ListSectionHeader
      title={formatDayLabel(date)}
      summary={cashPaise > 0 && formatRupees(cashPaise)}
    />
  );
}

/** A new gift starts with the event that the list is filtered by. */
export default function GiftsScreen() {
  const navigation = useNavigation();
  const giftList = useGiftList();
  const { records, summary, filters, hasGifts } = giftList;
  const getEvent = (eventId) => records.getRecord('event', eventId);

  return (
    <RegisterScreen
      namespace="gifts"
      hasRecords={hasGifts}
      onAdd={() => navigation.navigate('GiftForm', { eventId: getEvent(filters.eventId)?.id })}
      hero={<GiftSummary summary={summary} />}
      header={<GiftFilters giftList={giftList} />}
      sections={giftList.sections}
      renderSectionHeader={renderDayHeader}
      renderRow={(gift) => <GiftRow gift={gift} detail={getEvent(gift.event_id)?.name} />}
      empty={hasGifts ? <NoMatchState onClear={giftList.clearFilters} /> : <NoGiftsState />}
    />
  );
}
