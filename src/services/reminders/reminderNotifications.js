// Formats planned reminders as notifications, in the app's language.

import { getCalendarDate } from '../../domain/calendar';
import { formatRupees } from '../../domain/money';
import { calculatePayableAmount } from '../../domain/vendorAccounts';
import i18n from '../../i18n';
import { formatTime, formatWithPattern } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { planReminders } from './reminderPlan';

/**
 * @typedef {object} ReminderNotification
 * @property {string} id The id of the record that a tap opens.
 * @property {'due'|'task'} entity
 * @property {number} triggerMs
 * @property {string} title
 * @property {string} body
 */

/** The entities whose records decide the time or the text of a notification. */
export const REMINDER_SOURCE_ENTITIES = ['due', 'payment', 'person', 'task', 'vendor'];

// The text is read days after it is written, so it cannot use a label relative to the current date.
function formatDueDay({ record, leadDays }) {
  if (leadDays === 0) return i18n.t('schedule:due.today');
  return i18n.t('schedule:due.onDate', {
    date: formatWithPattern(getCalendarDate(record), 'ddd D MMM'),
  });
}

function describeDue(records, due, { dueDay, hidesAmounts }) {
  return {
    title: i18n.t(hidesAmounts ? 'schedule:due.payVendor' : 'schedule:due.pay', {
      amount: formatRupees(calculatePayableAmount(records, [due])),
      name: records.getRecord('vendor', due.vendor_id)?.name,
    }),
    body: joinDetails(dueDay, due.label),
  };
}

function describeTask(records, task, { dueDay }) {
  return {
    title: task.title,
    body: joinDetails(
      dueDay,
      task.deadline_time && formatTime(task.deadline_time),
      records.getRecord('person', task.assignee_id)?.name,
    ),
  };
}

/** Returns a ReminderNotification per reminder of `planReminders`; `hidesAmounts` leaves rupees out of the text. */
export function buildNotifications(records, { leadDays, nowMs, hidesAmounts }) {
  return planReminders(records, { leadDays, nowMs }).map((reminder) => {
    const { record, triggerMs } = reminder;
    const describeRecord = record.entity === 'due' ? describeDue : describeTask;
    return {
      id: record.id,
      entity: record.entity,
      triggerMs,
      ...describeRecord(records, record, { dueDay: formatDueDay(reminder), hidesAmounts }),
    };
  });
}
