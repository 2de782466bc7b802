// Formats a weight of gold for display.

import { formatGrams } from '../domain/gold';
import i18n from '../i18n';

/** "1,078.4 g". A memoised component passes its own `t`, so that it follows the language. */
export function formatWeight(milligrams, t = i18n.t) {
  return t('gold:grams', { grams: formatGrams(milligrams) });
}
