import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { buildNotifications } from '../reminderNotifications';

let builder;

function listNotifications(options) {
  return buildNotifications(builder.records, { leadDays: 2, nowMs: builder.nowMs, ...options });
}

beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-08T12:00' });
});

test("a due's notification names the vendor, the open amount and the date", () => {
  const due = builder.createRecord('due', { due_date: '2027-01-12', amount_paise: 4_00_000_00 });
  builder.createRecord('payment', { due_id: due.id, amount_paise: 1_00_000_00 });

  expect(listNotifications()).toEqual([
    {
      id: due.id,
      entity: 'due',
      triggerMs: new Date('2027-01-10T09:00').getTime(),
      title: 'Pay ₹3,00,000 to Sharma Caterers',
      body: 'Due Tue 12 Jan · Instalment',
    },
  ]);
});

test("a due's notification asks for no more than the vendor is still owed", () => {
  builder.createRecord('due', { due_date: '2027-01-12', amount_paise: 1_00_000_00 });
  builder.createRecord('payment', { amount_paise: 80_000_00 });

  expect(listNotifications()).toMatchObject([{ title: 'Pay ₹20,000 to Sharma Caterers' }]);
});

test("a task's notification names its time and assignee", () => {
  const assignee_id = builder.createRecord('person').id;
  builder.createRecord('task', { deadline: '2027-01-12', deadline_time: '16:00', assignee_id });

  expect(listNotifications()).toMatchObject([
    { title: 'Book the band', body: 'Due Tue 12 Jan · 4:00 pm · Papa' },
  ]);
});

test('a notification on the date itself says "today"', () => {
  builder.createRecord('task', { deadline: '2027-01-12' });

  expect(listNotifications({ leadDays: 0 })).toMatchObject([{ body: 'Due today' }]);
});

test('hidesAmounts leaves the amount out', () => {
  builder.createRecord('due', { due_date: '2027-01-12' });

  expect(listNotifications({ hidesAmounts: true })).toMatchObject([
    { title: 'Pay Sharma Caterers' },
  ]);
});
