// The calendar: events, dues and tasks by day.

import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { weakMapMemoize } from 'reselect';
import { calculatePayableAmount, getDueBalance } from './vendorAccounts';

const DATE_FIELD_BY_ENTITY = { due: 'due_date', event: 'date', task: 'deadline' };

export const CALENDAR_ENTITIES = Object.keys(DATE_FIELD_BY_ENTITY);

/** Returns the date of an event, due or task, or null when it has none. */
export function getCalendarDate(record) {
  return record[DATE_FIELD_BY_ENTITY[record.entity]];
}

const listDatedRecords = weakMapMemoize((table) =>
  Object.values(groupBy(table.listActive().filter(getCalendarDate), getCalendarDate)).flatMap(
    (dayRecords) => sortBy(dayRecords, ['deadline_time', 'created_at']),
  ),
);

const groupTablesByDay = weakMapMemoize((...tables) => {
  const recordsByDate = groupBy(
    tables.flatMap((table) => listDatedRecords(table)),
    getCalendarDate,
  );
  return Object.keys(recordsByDate)
    .sort()
    .map((date) => ({ key: date, items: recordsByDate[date] }));
});

/**
 * Returns `{ key, items }` for each date that has untrashed records, earliest first; `key` is the
 * date. A day lists its events, then its dues, then its tasks by time.
 */
export function listCalendarDays(records) {
  return groupTablesByDay(
    records.getTable('event'),
    records.getTable('due'),
    records.getTable('task'),
  );
}

/** Returns whether `record` is a finished task, a paid due, or a due of a vendor who is owed nothing. */
export function isCompleted(records, record) {
  if (record.entity !== 'due') return record.status === 'done';
  return (
    getDueBalance(records, record).status === 'paid' ||
    calculatePayableAmount(records, [record]) === 0
  );
}

/** Returns whether `record` is a due or task that someone still has to act on. */
export function isActionable(records, record) {
  return record.entity !== 'event' && !isCompleted(records, record);
}

/** Returns the first `limit` records dated `startDate` or later for which `predicate` holds. */
export function takeRecordsFrom(records, { startDate, limit, predicate }) {
  const matches = [];
  for (const { key, items } of listCalendarDays(records)) {
    if (key >= startDate) matches.push(...items.filter(predicate));
    if (matches.length >= limit) break;
  }
  return matches.slice(0, limit);
}

/** Returns the next `limit` events, unpaid dues and unfinished tasks, starting on `today`. */
export function listUpcomingRecords(records, today, limit) {
  const isUnfinished = (record) => !isCompleted(records, record);
  return takeRecordsFrom(records, { startDate: today, limit, predicate: isUnfinished });
}

/** Returns `overdueRecords`, the actionable records before `today`, and the `days` from it onward. */
export function buildAgenda(records, today) {
  const days = listCalendarDays(records);
  return {
    overdueRecords: days
      .filter(({ key }) => key < today)
      .flatMap(({ items }) => items.filter((record) => isActionable(records, record))),
    days: days.filter(({ key }) => key >= today),
  };
}

/** Returns the days of `listCalendarDays` in `month`, a YYYY-MM string. */
export function listMonthDays(records, month) {
  return listCalendarDays(records).filter(({ key }) => key.startsWith(month));
}

/** Returns what is left to pay on the dues among `calendarRecords`, up to what each vendor is owed. */
export function sumPayablePaise(records, calendarRecords) {
  const dues = calendarRecords.filter(({ entity }) => entity === 'due');
  return sumBy(Object.values(groupBy(dues, 'vendor_id')), (vendorDues) =>
    calculatePayableAmount(records, vendorDues),
  );
}
