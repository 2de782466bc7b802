import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import {
  buildAgenda,
  listCalendarDays,
  listMonthDays,
  listUpcomingRecords,
  sumPayablePaise,
} from '../calendar';

const YESTERDAY = '2027-01-07';
const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';

let builder;

beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-08T10:00:00+05:30' });
});

test('a day lists events, then dues, then tasks by time', () => {
  const untimedTask = builder.createRecord('task', { deadline: TODAY });
  const eveningTask = builder.createRecord('task', { deadline: TODAY, deadline_time: '18:00' });
  const morningTask = builder.createRecord('task', { deadline: TODAY, deadline_time: '09:30' });
  const due = builder.createRecord('due', { due_date: TODAY });
  const event = builder.createRecord('event', { date: TODAY });

  expect(listCalendarDays(builder.records)).toEqual([
    { key: TODAY, items: [event, due, morningTask, eveningTask, untimedTask] },
  ]);
});

test('records with no date are not on the calendar', () => {
  builder.createRecord('task');
  builder.createRecord('event');

  expect(listCalendarDays(builder.records)).toEqual([]);
});

test('the due of a vendor who was paid in full outside the schedule is not upcoming', () => {
  const vendor = builder.createRecord('vendor', { contract_amount_paise: 50_000_00 });
  builder.createRecord('due', {
    vendor_id: vendor.id,
    amount_paise: 50_000_00,
    due_date: TOMORROW,
  });
  builder.createRecord('payment', { vendor_id: vendor.id, amount_paise: 50_000_00 });

  expect(listUpcomingRecords(builder.records, TODAY, 5)).toEqual([]);
});

test('the dues of a trashed vendor leave the calendar', () => {
  const vendor = builder.createRecord('vendor');
  builder.createRecord('due', { vendor_id: vendor.id });
  builder.trashRecord(vendor);

  expect(listCalendarDays(builder.records)).toEqual([]);
});

test('saving an expense reuses the computed days', () => {
  builder.createRecord('task', { deadline: TODAY });
  const days = listCalendarDays(builder.records);
  builder.createRecord('expense');

  expect(listCalendarDays(builder.records)).toBe(days);
});

test('a month holds its first and last day and no other month', () => {
  for (const deadline of ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'])
    builder.createRecord('task', { deadline });

  expect(listMonthDays(builder.records, '2027-01').map(({ key }) => key)).toEqual([
    '2027-01-01',
    '2027-01-31',
  ]);
});

test('upcoming records start today and stop at the limit', () => {
  const [, todayTask, tomorrowTask] = [YESTERDAY, TODAY, TOMORROW, TOMORROW].map((deadline) =>
    builder.createRecord('task', { deadline }),
  );

  expect(listUpcomingRecords(builder.records, TODAY, 2)).toEqual([todayTask, tomorrowTask]);
});

test('paid dues and finished tasks are not upcoming', () => {
  builder.createRecord('payment', { due_id: builder.createRecord('due').id });
  builder.createRecord('task', { deadline: TODAY, status: 'done' });

  expect(listUpcomingRecords(builder.records, TODAY, 5)).toEqual([]);
});

test('only unpaid dues and unfinished tasks are overdue in the agenda', () => {
  const due = builder.createRecord('due', { due_date: YESTERDAY });
  const task = builder.createRecord('task', { deadline: YESTERDAY });
  builder.createRecord('task', { deadline: YESTERDAY, status: 'done' });
  builder.createRecord('event', { date: YESTERDAY });

  expect(buildAgenda(builder.records, TODAY)).toEqual({ overdueRecords: [due, task], days: [] });
});

test("a day's total is what is left to pay on its dues", () => {
  const due = builder.createRecord('due', { amount_paise: 4_00_000_00 });
  builder.createRecord('payment', { due_id: due.id, amount_paise: 1_00_000_00 });
  builder.createRecord('due', { amount_paise: 50_000_00 });
  builder.createRecord('task', { deadline: TODAY });
  const [{ items }] = listCalendarDays(builder.records);

  expect(sumPayablePaise(builder.records, items)).toBe(3_50_000_00);
});

test("a day's total is no more than its vendor is still owed", () => {
  builder.createRecord('due', { amount_paise: 1_00_000_00 });
  builder.createRecord('due', { amount_paise: 1_00_000_00 });
  builder.createRecord('payment', { amount_paise: 1_50_000_00 });
  const [{ items }] = listCalendarDays(builder.records);

  expect(sumPayablePaise(builder.records, items)).toBe(50_000_00);
});
