// Totals of the gold register, the shopping lists and the gift book.
// Each takes untrashed records and is memoised on the array, such as `records.listActive('gift')`.

import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import { weakMapMemoize } from 'reselect';
import { calculateGoldPayable, GOLD_PURITIES, toMilligrams } from './gold';
import { LARGE_CASH_PAISE } from './largeCash';
import { sumAmounts } from './money';

function sumPurchases(purchases) {
  return {
    purchaseCount: purchases.length,
    milligrams: sumBy(purchases, ({ grams }) => toMilligrams(grams)),
    totalPaise: sumBy(purchases, 'total_paise'),
    payablePaise: sumBy(purchases, calculateGoldPayable),
  };
}

/**
 * Returns `{ purchaseCount, milligrams, totalPaise, payablePaise, purities }`. `purities` holds the
 * same sums, with `purity`, for each of GOLD_PURITIES.
 */
export const summarizeGold = weakMapMemoize((purchases) => ({
  ...sumPurchases(purchases),
  purities: GOLD_PURITIES.map((purity) => ({
    purity,
    ...sumPurchases(purchases.filter((purchase) => purchase.purity === purity)),
  })),
}));

/**
 * Returns `{ itemCount, boughtCount, estimatedPaise, actualPaise, unboughtEstimatePaise }`.
 * An unticked item keeps its `actual_paise`, which does not count.
 */
export const summarizeShopping = weakMapMemoize((items) => {
  const boughtItems = items.filter((item) => item.bought);
  const estimatedPaise = sumBy(items, 'est_paise');
  return {
    itemCount: items.length,
    boughtCount: boughtItems.length,
    estimatedPaise,
    actualPaise: sumBy(boughtItems, (item) => item.actual_paise ?? 0),
    unboughtEstimatePaise: estimatedPaise - sumBy(boughtItems, 'est_paise'),
  };
});

/** Returns `{ giftCount, cashPaise, countByType }`. Only gifts of type cash add to `cashPaise`. */
export const summarizeGifts = weakMapMemoize((gifts) => ({
  giftCount: gifts.length,
  cashPaise: sumAmounts(gifts.filter((gift) => gift.type === 'cash')),
  countByType: { cash: 0, gold: 0, item: 0, ...countBy(gifts, 'type') },
}));

/** Returns whether the cash among one guest's `gifts` reaches LARGE_CASH_PAISE. */
export function hasLargeGuestCash(gifts) {
  return summarizeGifts(gifts).cashPaise >= LARGE_CASH_PAISE;
}
