// The rules and initial values of the gift form, which enters gifts one after another.

import maxBy from 'lodash/maxBy';
import * as v from 'valibot';
import { getToday } from './dates';
import { giftSchema } from './entities/gift';

export const BLANK_GIFT = {
  type: 'cash',
  guest: '',
  relation: '',
  amount_paise: null,
  description: '',
};

// `is_added_to_cash` stays on in the form while a gold or item gift is entered.
export const giftFormSchema = v.pipe(
  giftSchema,
  v.transform((gift) => ({
    ...gift,
    is_added_to_cash: gift.type === 'cash' && gift.is_added_to_cash,
  })),
);

/** Returns the values of a new gift, resuming the queue that `userId` was entering today. */
export function suggestGiftValues(records, userId, eventId) {
  const date = getToday();
  const ownGifts = records
    .listActive('gift')
    .filter((gift) => gift.date === date && gift.created_by === userId);
  const lastCashGift = maxBy(
    ownGifts.filter((gift) => gift.type === 'cash'),
    'created_at',
  );
  const event = [
    records.getRecord('event', eventId),
    records.getRecord('event', maxBy(ownGifts, 'created_at')?.event_id),
    ...records.findRecords('event', 'date', date),
  ].find((candidate) => candidate && !candidate.deleted_at);
  return {
    ...BLANK_GIFT,
    date,
    event_id: event?.id ?? null,
    is_added_to_cash: lastCashGift?.is_added_to_cash ?? false,
  };
}
