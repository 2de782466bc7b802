// Searches the gift book, and finds the gifts of one guest.

import { weakMapMemoize } from 'reselect';
import { parseRupees } from '../domain/money';
import { NONE_FILTER_VALUE } from '../domain/spendingList';
import { selectTopItems } from './selectTopItems';
import { normalizeText } from './text';

// Keyed on the gift, so that a save normalises only the new record.
const getSearchText = weakMapMemoize(({ guest, relation, description }) =>
  normalizeText(`${guest} ${relation ?? ''} ${description ?? ''}`),
);

function normalizeGuestName(name) {
  return normalizeText(name).replace(/[\s.,]/g, '');
}

const getGuestKey = weakMapMemoize((gift) => normalizeGuestName(gift.guest));

/**
 * Returns a predicate on gifts; a null `eventId` or `type` matches all. `query` matches when it is
 * the gift's amount, or when each of its words is in the guest, relation or description.
 */
export function createGiftMatcher({ query, eventId, type }) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  const queryPaise = parseRupees(query) ?? NaN;
  return (gift) =>
    (type === null || gift.type === type) &&
    (eventId === null || (gift.event_id ?? NONE_FILTER_VALUE) === eventId) &&
    (gift.amount_paise === queryPaise || words.every((word) => getSearchText(gift).includes(word)));
}

/** Returns the `gifts` from `guest`, ignoring case, accents, spaces, full stops and commas. */
export function listGuestGifts(gifts, guest) {
  const guestKey = normalizeGuestName(guest);
  return guestKey === '' ? [] : gifts.filter((gift) => getGuestKey(gift) === guestKey);
}

/** Returns the `count` most recently entered of `gifts`, newest first, without sorting them all. */
export function listLatestGifts(gifts, count) {
  return selectTopItems(gifts, count, (gift, other) => gift.created_at >= other.created_at);
}
