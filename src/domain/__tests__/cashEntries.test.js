import sortBy from 'lodash/sortBy';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { findLinkedCashEntry } from '../entities/linkedCash';
import { getCashPaise, getSpendPaise, listUnreversed } from './support/queries';

let builder;
beforeEach(() => {
  builder = createWeddingBuilder();
  builder.createRecord('cash_entry', { kind: 'withdrawal', amount_paise: 30_000_00 });
});

function getBalances() {
  return { cash: getCashPaise(builder), spend: getSpendPaise(builder) };
}

function findCashEntry({ entity, id }) {
  return findLinkedCashEntry(builder.records, `${entity}_id`, id);
}

describe.each([
  ['withdrawal', 42_000_00],
  ['deposit', 18_000_00],
  ['spend', 18_000_00],
])('a ₹12,000 %s with ₹30,000 in hand', (kind, expectedPaise) => {
  test('changes the cash and not the spend', () => {
    builder.createRecord('cash_entry', { kind, amount_paise: 12_000_00 });

    expect(getBalances()).toEqual({ cash: expectedPaise, spend: 0 });
  });

  test('is undone by its reversal', () => {
    builder.reverseEntry(builder.createRecord('cash_entry', { kind, amount_paise: 12_000_00 }));

    expect(getCashPaise(builder)).toBe(30_000_00);
  });
});

test('a spend may take the balance below zero', () => {
  builder.createRecord('cash_entry', { kind: 'spend', amount_paise: 31_000_00 });

  expect(getCashPaise(builder)).toBe(-1_000_00);
});

describe('a ₹10,000 cash payment', () => {
  let payment;
  beforeEach(() => {
    payment = builder.createRecord('payment', { mode: 'cash', amount_paise: 10_000_00 });
  });

  test('is created with its cash entry', () => {
    expect(findCashEntry(payment)).toMatchObject({ id: payment.cash_entry_id, kind: 'spend' });
    expect(getBalances()).toEqual({ cash: 20_000_00, spend: 10_000_00 });
  });

  test('is reversed together with its cash entry', () => {
    builder.reverseEntry(payment);

    expect(getBalances()).toEqual({ cash: 30_000_00, spend: 0 });
  });

  test('is reversed when its cash entry is', () => {
    builder.reverseEntry(findCashEntry(payment));

    expect(getBalances()).toEqual({ cash: 30_000_00, spend: 0 });
  });
});

describe('a ₹12,000 cash expense', () => {
  let expense;
  beforeEach(() => {
    expense = builder.createRecord('expense', { mode: 'cash', amount_paise: 12_000_00 });
  });

  test('leaves ₹18,000 in hand', () => {
    expect(getBalances()).toEqual({ cash: 18_000_00, spend: 12_000_00 });
  });

  test('changed to ₹11,000 has its entry reversed and replaced', () => {
    builder.updateRecord(expense, { amount_paise: 11_000_00 });

    const entries = builder.records.findRecords('cash_entry', 'expense_id', expense.id);
    expect(entries.map((entry) => entry.amount_paise)).toEqual([12_000_00, -12_000_00, 11_000_00]);
    expect(getCashPaise(builder)).toBe(19_000_00);
  });

  test('changed to UPI returns the cash', () => {
    builder.updateRecord(expense, { mode: 'upi' });

    expect(getBalances()).toEqual({ cash: 30_000_00, spend: 12_000_00 });
  });

  test('keeps its entry when its description is edited', () => {
    const entry = findCashEntry(expense);
    builder.updateRecord(expense, { description: 'Tempo' });

    expect(findCashEntry(expense)).toBe(entry);
  });

  test('returns the cash when it is trashed', () => {
    builder.trashRecord(expense);

    expect(getBalances()).toEqual({ cash: 30_000_00, spend: 0 });
  });

  test('takes the cash again when it is restored', () => {
    builder.restoreRecord(builder.trashRecord(expense));

    expect(getBalances()).toEqual({ cash: 18_000_00, spend: 12_000_00 });
  });

  test('is trashed when its entry is reversed', () => {
    builder.reverseEntry(findCashEntry(expense));

    expect(builder.records.listActive('expense')).toEqual([]);
    expect(getBalances()).toEqual({ cash: 30_000_00, spend: 0 });
  });
});

describe('cash from own pocket', () => {
  let values;
  beforeEach(() => {
    const payer_id = builder.createRecord('person').id;
    values = {
      kind: 'spend',
      mode: 'cash',
      amount_paise: 5_000_00,
      is_self_funded: true,
      payer_id,
    };
  });

  function listNewEntries() {
    return sortBy(listUnreversed(builder, 'cash_entry'), 'seq').slice(1);
  }

  test.each(['expense', 'payment', 'cash_entry'])(
    'puts a withdrawal by the payer before the spend of the %s',
    (entity) => {
      builder.createRecord(entity, values);

      expect(listNewEntries()).toMatchObject([
        { kind: 'withdrawal', amount_paise: 5_000_00, payer_id: values.payer_id },
        { kind: 'spend', amount_paise: 5_000_00 },
      ]);
    },
  );

  test.each(['withdrawal', 'spend'])('is reversed whole from its %s', (kind) => {
    builder.createRecord('payment', values);
    builder.reverseEntry(listNewEntries().find((entry) => entry.kind === kind));

    expect(listNewEntries()).toEqual([]);
    expect(getSpendPaise(builder)).toBe(0);
  });

  test('moves the withdrawal to a new payer', () => {
    const payer_id = builder.findByName('person', 'Rohan').id;
    builder.updateRecord(builder.createRecord('expense', values), { payer_id });

    expect(listNewEntries()).toMatchObject([{ kind: 'withdrawal', payer_id }, { kind: 'spend' }]);
  });

  test('draws on the shared cash when it has no payer', () => {
    builder.createRecord('expense', { ...values, payer_id: null });

    expect(getCashPaise(builder)).toBe(25_000_00);
  });
});

describe('a reimbursement', () => {
  test('changes neither cash nor spend', () => {
    builder.createRecord('reimbursement');

    expect(getBalances()).toEqual({ cash: 30_000_00, spend: 0 });
  });

  test('cannot go to its own payer', () => {
    const { id } = builder.createRecord('person');

    expect(() => builder.createRecord('reimbursement', { payer_id: id, recipient_id: id })).toThrow(
      'samePerson',
    );
  });
});
