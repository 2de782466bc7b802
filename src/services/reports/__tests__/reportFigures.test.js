// The summary figures of reports after corrections, refunds and payments outside the schedule.

import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { findLinkedCashEntry } from '../../../domain/entities/linkedCash';
import { buildReport } from '../reportCatalog';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

let builder;

function getFigures(kind, range) {
  const { summary } = buildReport(builder.records, kind, { range, today: builder.today });
  return Object.fromEntries(summary.map(({ key, value }) => [key, value]));
}

beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-10T12:00' });
  const withdrawal = { kind: 'withdrawal', amount_paise: 30_000_00, date: '2026-12-01' };
  builder.createRecord('cash_entry', withdrawal);
});

describe('a cash expense of ₹12,000 in December', () => {
  let expense;
  beforeEach(() => {
    const values = { mode: 'cash', amount_paise: 12_000_00, date: '2026-12-15' };
    expense = builder.createRecord('expense', values);
  });

  test('lowered in January counts once in December, at its new amount', () => {
    builder.updateRecord(expense, { amount_paise: 11_000_00 });

    expect(getFigures('ledger', DECEMBER)).toMatchObject({
      rangeSpentPaise: 11_000_00,
      closingPaise: 19_000_00,
    });
  });

  test('reversed and restored in January counts once in December', () => {
    builder.reverseEntry(findLinkedCashEntry(builder.records, 'expense_id', expense.id));
    builder.restoreRecord(expense);

    expect(getFigures('cash', DECEMBER).closingPaise).toBe(18_000_00);
  });

  test('redated to January has its cash entry in January', () => {
    builder.updateRecord(expense, { date: '2027-01-05' });

    expect(getFigures('cash', JANUARY)).toMatchObject({
      openingPaise: 30_000_00,
      cashOutPaise: 12_000_00,
    });
  });
});

describe.each([
  ['the shared cash', false, 20_000_00],
  ["the payer's pocket", true, 30_000_00],
])('a payment of ₹10,000 in December from %s', (_, is_self_funded, closingPaise) => {
  let values;
  let payment;
  beforeEach(() => {
    const payer_id = builder.createRecord('person').id;
    values = {
      mode: 'cash',
      amount_paise: 10_000_00,
      date: '2026-12-15',
      payer_id,
      is_self_funded,
    };
    payment = builder.createRecord('payment', values);
  });

  test('corrected and entered again in January counts once in December', () => {
    builder.reverseEntry(payment);
    builder.createRecord('payment', values);

    expect(getFigures('ledger', DECEMBER)).toMatchObject({
      rangeSpentPaise: 10_000_00,
      closingPaise,
    });
  });

  test("corrected in January leaves January's spend at 0", () => {
    builder.reverseEntry(payment);

    expect(getFigures('budget', JANUARY).rangeSpentPaise).toBe(0);
  });

  test('partly refunded in January still counts whole in December', () => {
    builder.refundPayment(payment, { amount_paise: 3_000_00, mode: 'cash' });

    expect(getFigures('ledger', DECEMBER)).toMatchObject({
      rangeSpentPaise: 10_000_00,
      closingPaise,
    });
  });
});

test.each([
  [80_000_00, 20_000_00],
  [1_00_000_00, 0],
])(
  'of two late dues of ₹50,000, %d paise paid outside the schedule leaves %d overdue',
  (amount_paise, expected) => {
    builder.createRecord('due', { due_date: '2026-12-01', amount_paise: 50_000_00 });
    builder.createRecord('due', { due_date: '2026-12-20', amount_paise: 50_000_00 });
    builder.createRecord('payment', { amount_paise });

    expect(getFigures('dues', null).overduePaise).toBe(expected);
  },
);
