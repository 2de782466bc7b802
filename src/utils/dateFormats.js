// Formats calendar dates and timestamps for display, in the app's language.

import moment from 'moment';
import 'moment/locale/hi';
import { countDaysBetween, getToday, toCalendarDate } from '../domain/dates';
import i18n from '../i18n';

// Amounts use ASCII digits in Hindi too, so dates do the same. Loading a locale activates it.
moment.updateLocale('hi', { postformat: (text) => text });
moment.locale('en');

const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

/** Formats a calendar date or timestamp with a moment `pattern`. */
export function formatWithPattern(value, pattern) {
  return moment(value).locale(i18n.language).format(pattern);
}

function formatWithOptionalYear(calendarDate, pattern) {
  const isCurrentYear = calendarDate.slice(0, 4) === getToday().slice(0, 4);
  return formatWithPattern(calendarDate, isCurrentYear ? pattern : `${pattern} YYYY`);
}

/** "14 Feb 2027" */
export function formatDate(calendarDate) {
  return formatWithPattern(calendarDate, 'D MMM YYYY');
}

/** "14 Feb", with the year when it is not the current one. */
export function formatShortDate(calendarDate) {
  return formatWithOptionalYear(calendarDate, 'D MMM');
}

/** "Sunday 14 February", with the year when it is not the current one. */
export function formatLongDate(calendarDate) {
  return formatWithOptionalYear(calendarDate, 'dddd D MMMM');
}

/** "Today", "Yesterday", "Tomorrow" or "Wed 6 Jan". */
export function formatDayLabel(calendarDate) {
  const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(getToday(), calendarDate)];
  return relativeKey ? i18n.t(relativeKey) : formatWithOptionalYear(calendarDate, 'ddd D MMM');
}

/** Formats the local time of a timestamp: "4:00 pm". */
export function formatLocalTime(timestamp) {
  return formatWithPattern(timestamp, i18n.t('dates.timePattern'));
}

/** Formats an HH:mm time of day: "4:00 pm". */
export function formatTime(time) {
  return formatLocalTime(moment(time, 'HH:mm'));
}

/** Formats an ISO timestamp in local time: "Wed 6 Jan, 4:00 pm". */
export function formatTimestamp(timestamp) {
  return `${formatDayLabel(toCalendarDate(timestamp))}, ${formatLocalTime(timestamp)}`;
}
