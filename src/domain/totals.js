// The wedding's totals, overall and by category and event.

import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { weakMapMemoize } from 'reselect';
import { CATEGORY_SORT_KEYS } from './entities/category';
import { EVENT_SORT_KEYS } from './entities/event';
import { getVendorBalance } from './vendorAccounts';

/** Returns whether a budget is set and `spentPaise` exceeds it. */
export function isOverBudget(spentPaise, budgetPaise) {
  return budgetPaise > 0 && spentPaise > budgetPaise;
}

/** Returns the part of the wedding's budget that the untrashed categories hold. */
export function sumCategoryBudgets(records) {
  return sumBy(records.listActive('category'), 'budget_paise');
}

/** Returns the headline totals of the dashboard, in paise. */
export const calculateTotals = weakMapMemoize((records) => {
  const budgetPaise = records.getWorkspace().budget_paise;
  const actualSpendPaise = sum([...records.sums.spendPaiseByEvent.values()]);
  const outstandingPaise = sumBy(
    records.listActive('vendor'),
    (vendor) => getVendorBalance(records, vendor).outstandingPaise,
  );
  return {
    budgetPaise,
    actualSpendPaise,
    remainingPaise: budgetPaise - actualSpendPaise,
    outstandingPaise,
    uncommittedPaise: budgetPaise - actualSpendPaise - outstandingPaise,
    cashBalancePaise: records.sums.cashBalancePaise,
  };
});

/** Returns `{ category, spentPaise }` in category order. A trashed category stays while it has spend. */
export const listCategoryTotals = weakMapMemoize((records) => {
  const { expensePaiseByCategory, paidPaiseByVendor } = records.sums;
  return sortBy(records.listAll('category'), CATEGORY_SORT_KEYS)
    .map((category) => {
      const vendors = records.findRecords('vendor', 'category_id', category.id);
      const paidPaise = sumBy(vendors, (vendor) => paidPaiseByVendor.get(vendor.id) ?? 0);
      return { category, spentPaise: paidPaise + (expensePaiseByCategory.get(category.id) ?? 0) };
    })
    .filter(({ category, spentPaise }) => !category.deleted_at || spentPaise !== 0);
});

/**
 * Returns `{ event, spentPaise }` in date order, then one row with a null `event` for "No event".
 * A trashed event stays while it has spend.
 */
export const listEventTotals = weakMapMemoize((records) =>
  [...sortBy(records.listAll('event'), EVENT_SORT_KEYS), null]
    .map((event) => ({
      event,
      spentPaise: records.sums.spendPaiseByEvent.get(event?.id ?? null) ?? 0,
    }))
    .filter(({ event, spentPaise }) => !event?.deleted_at || spentPaise !== 0),
);
