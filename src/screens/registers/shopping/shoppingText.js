// Wording that the shopping screens share.

import { formatRupees } from '../../../domain/money';

/** Returns the props of LabeledProgress for a `summarizeShopping` result. `t` is bound to "shopping". */
export function getBoughtProgress({ boughtCount, itemCount, estimatedPaise }, t) {
  return {
    value: boughtCount,
    total: itemCount,
    valueLabel: itemCount > 0 ? t('progress', { boughtCount, itemCount }) : t('noItems'),
    totalLabel: estimatedPaise > 0 ? t('estimated', { amount: formatRupees(estimatedPaise) }) : '',
  };
}

/** Compares an item's cost with its estimate; returns null unless it is bought, has both and they differ. */
export function describeVariance({ bought, actual_paise, est_paise }, t) {
  if (!bought || !actual_paise || !est_paise || actual_paise === est_paise) return null;
  const amount = formatRupees(Math.abs(actual_paise - est_paise));
  return t(actual_paise > est_paise ? 'overEstimate' : 'underEstimate', { amount });
}
