// Groups dated records into the day sections of a list.

import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

/** Returns `{ key, items }` per `date`, newest day first and newest record first; `key` is the date. */
export function groupByDay(records) {
  const recordsByDate = groupBy(records, 'date');
  return Object.keys(recordsByDate)
    .sort()
    .reverse()
    .map((date) => ({ key: date, items: orderBy(recordsByDate[date], 'created_at', 'desc') }));
}
