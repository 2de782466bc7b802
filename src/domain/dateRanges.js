// Inclusive ranges of calendar dates: `{ startDate, endDate }`, or null for all dates.

import moment from 'moment';
import { addDays, toCalendarDate } from './dates';
import { getEffectiveDate } from './ledgerEntries';

const DATED_MONEY_ENTITIES = ['expense', 'payment', 'cash_entry', 'reimbursement'];
// India's financial year runs from April to March.
const FINANCIAL_YEAR_OFFSET_MONTHS = 3;

function buildMonthsRange(start, monthCount) {
  const end = start.clone().add(monthCount, 'months').subtract(1, 'day');
  return { startDate: toCalendarDate(start), endDate: toCalendarDate(end) };
}

/** Each preset maps today's date to a range. */
export const RANGE_PRESETS = {
  all: () => null,
  today: (today) => ({ startDate: today, endDate: today }),
  last7Days: (today) => ({ startDate: addDays(today, -6), endDate: today }),
  thisMonth: (today) => buildMonthsRange(moment(today).startOf('month'), 1),
  lastMonth: (today) => buildMonthsRange(moment(today).startOf('month').subtract(1, 'month'), 1),
  financialYear(today) {
    const yearStart = moment(today)
      .subtract(FINANCIAL_YEAR_OFFSET_MONTHS, 'months')
      .startOf('year');
    return buildMonthsRange(yearStart.add(FINANCIAL_YEAR_OFFSET_MONTHS, 'months'), 12);
  },
};

/** Returns `range` with its `bound` (startDate or endDate) at `date`; a crossed bound follows it. */
export function setRangeBound(range, bound, date) {
  const nextRange = { ...range, [bound]: date };
  return nextRange.startDate <= nextRange.endDate ? nextRange : { startDate: date, endDate: date };
}

/** Returns whether `range` includes `date`. */
export function isInRange(date, range) {
  return range === null || (range.startDate <= date && date <= range.endDate);
}

function isEntryInRange(records, entry, range) {
  return isInRange(getEffectiveDate(records, entry), range);
}

/** Returns the money `entries` whose effective date is in `range`. */
export function filterByRange(records, entries, range) {
  if (range === null) return entries;
  return entries.filter((entry) => isEntryInRange(records, entry, range));
}

/** Returns a RecordSet without the money entries outside `range`, for its sums and totals. */
export function restrictToRange(records, range) {
  if (range === null) return records;
  return records.removeRecords(
    DATED_MONEY_ENTITIES.flatMap((entity) =>
      records.listAll(entity).filter((entry) => !isEntryInRange(records, entry, range)),
    ),
  );
}
