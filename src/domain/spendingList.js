// Selects and sums the expenses and payments of a list.

import sumBy from 'lodash/sumBy';
import { isCountedExpense } from './ledgerSums';

/** The filter value that matches records whose field is null, such as "No event". */
export const NONE_FILTER_VALUE = 'none';

/** Returns the id of the category that an expense or payment counts under. */
export function getSpendingCategoryId(records, record) {
  return record.category_id ?? records.getRecord('vendor', record.vendor_id).category_id;
}

/**
 * Returns what `record` adds to the total of a list. A refund's reversal and retained payment share
 * their date and links, so they are listed as one row of the returned amount.
 */
export function getListedPaise(record) {
  if (record.entity === 'expense') return isCountedExpense(record) ? record.amount_paise : 0;
  if (record.entity !== 'payment' || record.retained_from_id) return 0;
  return record.refund_paise ? -record.refund_paise : record.amount_paise;
}

/** Returns the actual spend of the listed `entries`. */
export function sumListedPaise(entries) {
  return sumBy(entries, getListedPaise);
}

function createPredicate(records, field, value) {
  const expectedValue = value === NONE_FILTER_VALUE ? null : value;
  if (field === 'category_id')
    return (record) => getSpendingCategoryId(records, record) === expectedValue;
  if (field === 'mode') return (record) => (record.refund_mode ?? record.mode) === expectedValue;
  return (record) => record[field] === expectedValue;
}

/**
 * Returns the listed records of `entity` (expense or payment), unordered. `filters` maps a field
 * name to its required value; a null or missing value does not filter.
 */
export function listSpending(records, entity, filters = {}) {
  let entries = records.listActive(entity);
  for (const [field, value] of Object.entries(filters)) {
    if (value) entries = entries.filter(createPredicate(records, field, value));
  }
  return entity === 'payment' ? entries.filter((payment) => !payment.retained_from_id) : entries;
}
