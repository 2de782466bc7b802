// The colours that tie each contributor's row to its part of the contribution bar.

import sortBy from 'lodash/sortBy';
import { AVATAR_COLORS } from '../../constants/appearance';

export const UNATTRIBUTED_APPEARANCE = {
  giftCash: { icon: 'gift', color: 'gold' },
  noPayer: { icon: 'account-question', color: 'neutral' },
};

/** Returns a theme colour by order of creation, so that the first ten people all differ. */
export function getPersonColor(records, person) {
  const people = sortBy(records.listAll('person'), ['created_at', 'id']);
  return AVATAR_COLORS[people.findIndex(({ id }) => id === person.id) % AVATAR_COLORS.length];
}
