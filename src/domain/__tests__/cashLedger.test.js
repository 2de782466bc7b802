import * as v from 'valibot';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { cashFormSchema, listRunningBalances, splitByDate } from '../cashLedger';
import { findRecordToReenter, listCorrectionEffects } from '../corrections';
import { addDays } from '../dates';

let builder;
beforeEach(() => {
  builder = createWeddingBuilder();
});

test('a backdated entry keeps its position in the running balance', () => {
  const { today } = builder;
  const date = addDays(today, -3);
  builder.createRecord('cash_entry', { amount_paise: 30_000_00 });
  builder.createRecord('cash_entry', { kind: 'spend', amount_paise: 12_000_00, date });
  builder.createRecord('cash_entry', { kind: 'deposit', amount_paise: 8_000_00 });

  expect(splitByDate(listRunningBalances(builder.records.listAll('cash_entry')))).toMatchObject([
    { date: today, items: [{ balancePaise: 10_000_00 }] },
    { date, items: [{ balancePaise: 18_000_00 }] },
    { date: today, items: [{ balancePaise: 30_000_00 }] },
  ]);
});

test.each([
  [true, false],
  [false, true],
])('a spend with no category and is_counted %s has validity %s', (is_counted, expected) => {
  const values = { kind: 'spend', amount_paise: 100, date: builder.today, is_counted };

  expect(v.is(cashFormSchema, values)).toBe(expected);
});

describe.each([
  ['payment', { mode: 'cash' }, ['cashPayment'], true],
  ['expense', { mode: 'cash' }, ['expense'], true],
  ['cash_entry', {}, [], true],
  ['gold_purchase', { mode: 'cash' }, ['gold'], false],
  ['gift', { is_added_to_cash: true }, ['gift'], false],
])('correcting the cash of a %s', (entity, values, expectedEffects, isReentered) => {
  let source;
  let entry;
  beforeEach(() => {
    source = builder.createRecord(entity, values);
    [entry] = builder.records.listAll('cash_entry');
  });

  test('lists its side effects', () => {
    expect(listCorrectionEffects(builder.records, entry)).toEqual(expectedEffects);
  });

  test('offers to enter the source again unless a register owns it', () => {
    expect(findRecordToReenter(builder.records, entry)).toEqual(isReentered ? source : null);
  });
});

test('correcting an own-pocket withdrawal offers the expense that it funded', () => {
  const payer_id = builder.createRecord('person').id;
  const expense = builder.createRecord('expense', { mode: 'cash', payer_id, is_self_funded: true });
  const [withdrawal] = builder.records.findRecords('cash_entry', 'kind', 'withdrawal');

  expect(findRecordToReenter(builder.records, withdrawal)).toEqual(expense);
});
