// Decides when to remind the user to back up.

import { weakMapMemoize } from 'reselect';
import { countDaysBetween, toCalendarDate } from '../../domain/dates';
import { ENTITY_NAMES } from '../../domain/entities';

const REMINDER_INTERVAL_DAYS = 14;

// New records are last in a table, so the search usually ends at once.
const hasTableChanged = weakMapMemoize(
  (table, timestamp) =>
    table.listAll().findLast((record) => record.updated_at > timestamp) !== undefined,
);

/** Returns whether any of `records` was created, edited, trashed or restored after `timestamp`. */
export function hasChangesSince(records, timestamp) {
  return ENTITY_NAMES.some((entity) => hasTableChanged(records.getTable(entity), timestamp));
}

/**
 * Returns whether `records` has changes that no backup holds, and two weeks have passed since the
 * last backup (or the wedding's creation) and since the last dismissal.
 */
export function isBackupReminderDue(records, { lastBackupAt, dismissedAt, today }) {
  const baseline = lastBackupAt ?? records.getWorkspace().created_at;
  const hasIntervalPassed = (timestamp) =>
    !timestamp || countDaysBetween(toCalendarDate(timestamp), today) >= REMINDER_INTERVAL_DAYS;
  return [baseline, dismissedAt].every(hasIntervalPassed) && hasChangesSince(records, baseline);
}
