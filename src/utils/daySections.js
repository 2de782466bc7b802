// Groups dated records into the day sections of a list.

import { buildIndex } from '../domain/RecordTable';

function compareNewestFirst(first, second) {
  if (first.created_at === second.created_at) return 0;
  return first.created_at < second.created_at ? 1 : -1;
}

/** Returns `{ key, items }` per `date`, newest day first and newest record first; `key` is the date. */
export function groupByDay(records) {
  const recordsByDate = buildIndex(records, 'date');
  return [...recordsByDate.keys()]
    .sort()
    .reverse()
    .map((date) => ({ key: date, items: recordsByDate.get(date).sort(compareNewestFirst) }));
}

/** Returns `records` in the order of `groupByDay`, without the sections. */
export function sortNewestFirst(records) {
  return groupByDay(records).flatMap(({ items }) => items);
}
