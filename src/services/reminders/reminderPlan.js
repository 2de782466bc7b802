// Decides which dues and tasks get a reminder, and when.

import sortBy from 'lodash/sortBy';
import {
  getCalendarDate,
  isActionable,
  listCalendarDays,
  takeRecordsFrom,
} from '../../domain/calendar';
import { addDays, toCalendarDate, toLocalDate } from '../../domain/dates';

const REMINDER_HOUR = 9;

// iOS keeps at most 64 scheduled notifications per app.
const MAX_REMINDER_COUNT = 60;

function getTriggerMs(calendarDate, leadDays) {
  const triggerDate = toLocalDate(calendarDate);
  triggerDate.setDate(triggerDate.getDate() - leadDays);
  return triggerDate.setHours(REMINDER_HOUR);
}

function buildReminder(record, leadDays) {
  return { record, leadDays, triggerMs: getTriggerMs(getCalendarDate(record), leadDays) };
}

/**
 * Returns the soonest reminders after `nowMs` as `{ record, leadDays, triggerMs }`: 09:00 local time,
 * `leadDays` before each unpaid due and unfinished task. A record that was saved after that time
 * gets its reminder on its own date, with a `leadDays` of 0.
 */
export function planReminders(records, { leadDays, nowMs }) {
  const today = toCalendarDate(nowMs);
  const firstTriggerDate = nowMs < getTriggerMs(today, 0) ? today : addDays(today, 1);
  const startDate = addDays(firstTriggerDate, leadDays);
  const needsReminder = (record) => isActionable(records, record);

  const lateRecords = listCalendarDays(records)
    .filter(({ key }) => key >= firstTriggerDate && key < startDate)
    .flatMap(({ key, items }) => {
      const missedTriggerMs = getTriggerMs(key, leadDays);
      return items.filter((record) => Date.parse(record.updated_at) >= missedTriggerMs);
    })
    .filter(needsReminder);
  const onTimeRecords = takeRecordsFrom(records, {
    startDate,
    limit: MAX_REMINDER_COUNT,
    predicate: needsReminder,
  });

  const reminders = [
    ...lateRecords.map((record) => buildReminder(record, 0)),
    ...onTimeRecords.map((record) => buildReminder(record, leadDays)),
  ];
  return sortBy(reminders, 'triggerMs').slice(0, MAX_REMINDER_COUNT);
}
