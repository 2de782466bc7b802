import range from 'lodash/range';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { addDays } from '../../../domain/dates';
import { planReminders } from '../reminderPlan';

const NOW = '2027-01-08T12:00';

let builder;

function parseLocalTime(text) {
  return new Date(text).getTime();
}

function listReminders({ leadDays = 2, now = NOW } = {}) {
  return planReminders(builder.records, { leadDays, nowMs: parseLocalTime(now) });
}

function listTriggerTimes(options) {
  return listReminders(options).map(({ triggerMs }) => triggerMs);
}

beforeEach(() => {
  builder = createWeddingBuilder({ time: '2026-12-01T12:00' });
});

test.each([
  [0, '2027-02-01T09:00'],
  [2, '2027-01-30T09:00'],
  [14, '2027-01-18T09:00'],
])('with %i lead days, a due on 1 February triggers at %s', (leadDays, expected) => {
  builder.createRecord('due', { due_date: '2027-02-01' });

  expect(listTriggerTimes({ leadDays })).toEqual([parseLocalTime(expected)]);
});

test.each([
  [4_000_00, 1],
  [10_000_00, 0],
])('a payment of %i paise on a ₹10,000 due leaves %i reminders', (amount_paise, expectedCount) => {
  const due = builder.createRecord('due', { due_date: '2027-02-01' });
  builder.createRecord('payment', { due_id: due.id, amount_paise });

  expect(listReminders()).toHaveLength(expectedCount);
});

test('reversing the payment of a due restores its reminder', () => {
  const due = builder.createRecord('due', { due_date: '2027-02-01' });
  builder.reverseEntry(builder.createRecord('payment', { due_id: due.id }));

  expect(listReminders()).toMatchObject([{ record: due }]);
});

test.each([
  ['todo', 1],
  ['doing', 1],
  ['done', 0],
])('a task with status %s has %i reminders', (status, expectedCount) => {
  builder.createRecord('task', { deadline: '2027-02-01', status });

  expect(listReminders()).toHaveLength(expectedCount);
});

test('events, undated tasks and trashed records have no reminder', () => {
  builder.createRecord('event', { date: '2027-02-01' });
  builder.createRecord('task');
  builder.trashRecord(builder.createRecord('task', { deadline: '2027-02-01' }));
  builder.trashRecord(builder.createRecord('due', { due_date: '2027-02-01' }));

  expect(listReminders()).toEqual([]);
});

test("today's reminder is planned until 09:00", () => {
  builder.createRecord('task', { deadline: '2027-01-10' });

  expect(listTriggerTimes({ now: '2027-01-08T08:59' })).toEqual([
    parseLocalTime('2027-01-08T09:00'),
  ]);
});

test('a reminder that has triggered is not planned again', () => {
  builder.createRecord('task', { deadline: '2027-01-10' });

  expect(listReminders({ now: '2027-01-08T09:00' })).toEqual([]);
});

test('a record saved after its lead time triggers on its own date', () => {
  builder.setTime(NOW);
  builder.createRecord('task', { deadline: '2027-01-09' });

  expect(listTriggerTimes()).toEqual([parseLocalTime('2027-01-09T09:00')]);
});

test('a record saved after 09:00 on its own date has no reminder', () => {
  builder.setTime(NOW);
  builder.createRecord('task', { deadline: '2027-01-08' });

  expect(listReminders()).toEqual([]);
});

describe('with one task on each of 70 days', () => {
  let taskIds;

  beforeEach(() => {
    const createTask = (index) =>
      builder.createRecord('task', { deadline: addDays('2027-01-11', index) });
    taskIds = range(70)
      .reverse()
      .map((index) => createTask(index).id)
      .reverse();
  });

  test('the soonest 60 are planned', () => {
    expect(listReminders().map(({ record }) => record.id)).toEqual(taskIds.slice(0, 60));
  });

  test('later reminders replace those that have triggered', () => {
    const reminders = listReminders({ now: '2027-01-13T12:00' });

    expect(reminders.map(({ record }) => record.id)).toEqual(taskIds.slice(5, 65));
  });
});
