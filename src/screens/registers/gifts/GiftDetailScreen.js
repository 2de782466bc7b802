// One gift, with its cash entry and the same guest's other gifts.

import { useTranslation } from 'react-i18next';
import DetailCard from '../../../components/DetailCard';
import HeadlineAmount from '../../../components/HeadlineAmount';
import HeroTitle from '../../../components/layout/HeroTitle';
import RowCard from '../../../components/RowCard';
import Section from '../../../components/Section';
import { findLinkedCashEntry } from '../../../domain/entities/linkedCash';
import { formatRupees } from '../../../domain/money';
import { hasLargeGuestCash } from '../../../domain/registerTotals';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useRecords } from '../../../hooks/useWorkspace';
import { formatDate, formatShortDate } from '../../../utils/dateFormats';
import { listGuestGifts, listLatestGifts } from '../../../utils/giftSearch';
import LargeCashNotice from '../../money/LargeCashNotice';
import RecordDetailScreen from '../../shared/RecordDetailScreen';
import { useDetailRows } from '../../shared/useDetailRows';
import GiftRow from './GiftRow';

const MAX_OTHER_GIFT_COUNT = 10;

function GiftDetails({ records, gift, cashEntry }) {
  const { t } = useTranslation('gifts');
  const openRecord = useOpenRecord();
  const { buildLinkRow } = useDetailRows(records);
  const cashRows = [
    {
      label: t('common:totals.cashInHand'),
      value: t(cashEntry ? 'addedToCash' : 'keptApart'),
      onPress: cashEntry ? () => openRecord(cashEntry) : undefined,
    },
    { label: t('common:fields.note'), value: gift.description },
  ];
  const nonCashRows = [
    { label: t('fields.description'), value: gift.description },
    { label: t('worth'), value: gift.amount_paise && formatRupees(gift.amount_paise) },
  ];
  return (
    <DetailCard
      rows={[
        { label: t('fields.type'), value: t(`types.${gift.type}`) },
        ...(gift.type === 'cash' ? cashRows : nonCashRows),
        buildLinkRow('event', gift.event_id),
        { label: t('common:fields.date'), value: formatDate(gift.date) },
      ]}
    />
  );
}

/** `record` is the gift. */
export default function GiftDetailScreen({ record: gift }) {
  const { t } = useTranslation('gifts');
  const records = useRecords();
  const cashEntry = findLinkedCashEntry(records, 'gift_id', gift.id);
  const guestGifts = listGuestGifts(records.listActive('gift'), gift.guest);
  const otherGifts = listLatestGifts(
    guestGifts.filter(({ id }) => id !== gift.id),
    MAX_OTHER_GIFT_COUNT,
  );

  return (
    <RecordDetailScreen
      record={gift}
      formRoute="GiftForm"
      trashConsequence={
        cashEntry && t('trashCash', { amount: formatRupees(cashEntry.amount_paise) })
      }
      hero={
        <>
          <HeroTitle title={gift.guest} subtitle={gift.relation} />
          {gift.type === 'cash' && (
            <HeadlineAmount label={t('cashGift')} paise={gift.amount_paise} />
          )}
        </>
      }
    >
      {hasLargeGuestCash(guestGifts) && <LargeCashNotice name={gift.guest} />}
      <GiftDetails records={records} gift={gift} cashEntry={cashEntry} />
      {otherGifts.length > 0 && (
        <Section title={t('sameGuest')}>
          <RowCard>
            {otherGifts.map((other) => (
              <GiftRow key={other.id} gift={other} detail={formatShortDate(other.date)} />
            ))}
          </RowCard>
        </Section>
      )}
    </RecordDetailScreen>
  );
}
