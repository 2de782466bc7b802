// Splits a list's total into its largest parts.

import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { AVATAR_COLORS, CATEGORY_APPEARANCE } from '../../src/constants/appearance';
import i18n from '../../src/i18n';

const MAX_PART_COUNT = 5;

/**
 * Returns `{ key, paise }` for each value of `getKey(item)`, largest first. The smallest parts are
 * merged into `{ isRemainder: true, paise }`, so the parts always add up to the total.
 */
export function listLargestParts(items, getKey, getPaise) {
  const paiseByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    paiseByKey.set(key, (paiseByKey.get(key) ?? 0) + getPaise(item));
  }
  const parts = sortBy(
    [...paiseByKey].map(([key, paise]) => ({ key, paise })).filter(({ paise }) => paise !== 0),
    ({ paise }) => -paise,
  );
  if (parts.length <= MAX_PART_COUNT) return parts;
  const smallestParts = parts.splice(MAX_PART_COUNT - 1);
  return [...parts, { isRemainder: true, paise: sumBy(smallestParts, 'paise') }];
}

/** Returns the `{ label, color }` of the part whose key is `categoryId`. */
export function describeCategoryPart(records, categoryId) {
  const { name, appearance } = records.getRecord('category', categoryId);
  return { label: name, color: CATEGORY_APPEARANCE[appearance].color };
}

/** Returns the `{ label, color }` of the part whose key is `eventId`, which may be null. */
export function describeEventPart(records, eventId) {
  const events = records.listAll('event');
  const index = events.findIndex(({ id }) => id === eventId);
  if (index === -1) return { label: i18n.t('noEvent'), color: 'brown' };
  return { label: events[index].name, color: AVATAR_COLORS[index % AVATAR_COLORS.length] };
}
