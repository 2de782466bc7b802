import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { addDays } from '../dates';
import { findDuplicateAdvances, listUnconfirmedDuplicates } from '../duplicateAdvances';
import { buildPaymentOperation } from '../paymentOperation';

let builder;
let vendor;
beforeEach(() => {
  builder = createWeddingBuilder();
  vendor = builder.createRecord('vendor');
});

function buildValues({ dayOffset = 0, ...values } = {}) {
  const date = addDays(builder.today, dayOffset);
  return {
    vendor_id: vendor.id,
    amount_paise: 50_000_00,
    mode: 'upi',
    is_advance: true,
    date,
    ...values,
  };
}

function createAdvance(values) {
  return builder.createRecord('payment', buildValues(values));
}

function submitAdvance(options) {
  builder.submitOperation(
    buildPaymentOperation(builder.records, builder.createId(), buildValues(), options),
  );
}

function findDuplicates(values) {
  return findDuplicateAdvances(builder.records, buildValues(values));
}

describe('a new advance', () => {
  test('matches the same amount on any date', () => {
    createAdvance({ dayOffset: -400 });

    expect(findDuplicates()).toHaveLength(1);
  });

  test.each([
    [-31, 0],
    [-30, 1],
    [30, 1],
    [31, 0],
  ])('of another amount, offset by %i days, has %i matches', (dayOffset, expectedCount) => {
    createAdvance();

    expect(findDuplicates({ dayOffset, amount_paise: 100 })).toHaveLength(expectedCount);
  });

  test('does not match a reversed advance', () => {
    builder.reverseEntry(createAdvance());

    expect(findDuplicates()).toEqual([]);
  });

  test('does not match the advance of another vendor', () => {
    createAdvance({ vendor_id: builder.createRecord('vendor').id });

    expect(findDuplicates()).toEqual([]);
  });

  test('does not match an ordinary payment', () => {
    createAdvance({ is_advance: false });

    expect(findDuplicates()).toEqual([]);
  });

  test('matches a split advance once, by its total', () => {
    builder.createRecord('due', { amount_paise: 20_000_00 });
    submitAdvance({ isSplitAcrossDues: true });

    expect(findDuplicates({ dayOffset: 90 })).toMatchObject([
      { amountPaise: 50_000_00, payments: [{}, {}] },
    ]);
  });

  test.each([
    [50_000_00, 1],
    [30_000_00, 1],
    [100, 0],
  ])(
    'of %i paise has %i matches after an old advance is refunded today',
    (amount_paise, expectedCount) => {
      builder.refundPayment(createAdvance({ dayOffset: -90 }), { amount_paise: 20_000_00 });

      expect(findDuplicates({ amount_paise })).toHaveLength(expectedCount);
    },
  );

  test('lists an equal amount before a newer advance', () => {
    createAdvance();
    createAdvance({ amount_paise: 100 });

    expect(findDuplicates().map(({ amountPaise }) => amountPaise)).toEqual([50_000_00, 100]);
  });
});

test('an ordinary payment is not checked', () => {
  createAdvance();

  expect(findDuplicates({ is_advance: false })).toEqual([]);
});

describe('stored advances', () => {
  test('are an unconfirmed pair when they match', () => {
    const payments = [createAdvance(), createAdvance()];

    expect(listUnconfirmedDuplicates(builder.records)).toMatchObject([
      { vendorId: vendor.id, advances: payments.map((firstPayment) => ({ firstPayment })) },
    ]);
  });

  test('from one operation are not a pair', () => {
    builder.createRecord('due', { amount_paise: 25_000_00 });
    submitAdvance({ isSplitAcrossDues: true });

    expect(listUnconfirmedDuplicates(builder.records)).toEqual([]);
  });

  test('stay confirmed after a refund', () => {
    const first = createAdvance();
    submitAdvance({ confirmedPaymentIds: [first.id] });
    builder.refundPayment(first, { amount_paise: 100 });

    expect(listUnconfirmedDuplicates(builder.records)).toEqual([]);
  });

  test('do not become a pair when a refund makes their amounts equal', () => {
    createAdvance({ dayOffset: -90 });
    builder.refundPayment(createAdvance({ amount_paise: 60_000_00 }), { amount_paise: 10_000_00 });

    expect(listUnconfirmedDuplicates(builder.records)).toEqual([]);
  });

  test('form a new pair when a third arrives after a confirmation', () => {
    submitAdvance({ confirmedPaymentIds: [createAdvance().id] });
    const third = createAdvance();

    expect(listUnconfirmedDuplicates(builder.records)[0].advances[1].firstPayment).toBe(third);
  });
});
