// Arithmetic on calendar dates, which are YYYY-MM-DD strings with no time zone.

import moment from 'moment';
import { MAX_YEARS_AHEAD } from './limits';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the device-local calendar date of a Date, moment, epoch value or ISO timestamp. */
export function toCalendarDate(instant) {
  return moment(instant).locale('en').format(DATE_FORMAT);
}

/** Returns the device's local date. */
export function getToday() {
  return toCalendarDate(Date.now());
}

/** Returns a Date at local midnight of `calendarDate`. */
export function toLocalDate(calendarDate) {
  return moment(calendarDate, DATE_FORMAT).toDate();
}

/** Returns `calendarDate` moved by `dayCount` days, which may be negative. */
export function addDays(calendarDate, dayCount) {
  return toCalendarDate(moment(calendarDate, DATE_FORMAT).add(dayCount, 'days'));
}

/** Returns the number of days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return moment(endDate, DATE_FORMAT).diff(moment(startDate, DATE_FORMAT), 'days');
}

/** Returns the latest date that a record written on `today` may hold. */
export function getLatestAllowedDate(today) {
  return toCalendarDate(moment(today, DATE_FORMAT).add(MAX_YEARS_AHEAD, 'years'));
}
