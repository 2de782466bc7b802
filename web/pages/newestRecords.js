// Selects the newest few of many records without sorting them all.

import { selectTopItems } from '../../src/utils/selectTopItems';

function isNewer(first, second) {
  return first.date === second.date
    ? first.created_at > second.created_at
    : first.date > second.date;
}

/** Returns the `count` newest of `records` by `date`, then `created_at`, newest first. */
export function listNewestRecords(records, count) {
  return selectTopItems(records, count, isNewer);
}
