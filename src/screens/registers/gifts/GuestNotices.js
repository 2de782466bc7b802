// Non-blocking notes on the guest in the gift form: earlier gifts, and a large cash total.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { hasLargeGuestCash } from '../../../domain/registerTotals';
import { useRecords } from '../../../hooks/useWorkspace';
import { formatShortDate } from '../../../utils/dateFormats';
import { listGuestGifts } from '../../../utils/giftSearch';
import { joinDetails } from '../../../utils/text';
import LargeCashNotice from '../../money/LargeCashNotice';
import { describeGift } from './giftTypes';

const MAX_LISTED_GIFT_COUNT = 3;

/** Leaves out the stored version of the gift `giftId`. */
export default function GuestNotices({ giftId }) {
  const { t } = useTranslation('gifts');
  const records = useRecords();
  const [guest, type, amountPaise] = useWatch({ name: ['guest', 'type', 'amount_paise'] });
  const otherGifts = listGuestGifts(records.listActive('gift'), guest).filter(
    ({ id }) => id !== giftId,
  );
  const describeOtherGift = (gift) =>
    joinDetails(
      describeGift(gift),
      records.getRecord('event', gift.event_id)?.name,
      formatShortDate(gift.date),
    );

  return (
    <>
      {otherGifts.length > 0 && (
        <Banner
          tone="warning"
          icon="account-check-outline"
          title={t('alreadyEntered', { count: otherGifts.length })}
          message={otherGifts.slice(-MAX_LISTED_GIFT_COUNT).map(describeOtherGift).join('\n')}
        />
      )}
      {hasLargeGuestCash([...otherGifts, { type, amount_paise: amountPaise || 0 }]) && (
        <LargeCashNotice name={guest.trim() || t('thisGuest')} />
      )}
    </>
  );
}
