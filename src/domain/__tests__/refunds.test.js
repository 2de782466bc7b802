import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { getCashPaise, getSpendPaise, listUnreversed } from './support/queries';

let builder;
beforeEach(() => {
  builder = createWeddingBuilder();
});

function createPayment(values) {
  return builder.createRecord('payment', { amount_paise: 1_00_000_00, ...values });
}

test('₹1,00,000 with ₹30,000 returned gives a spend of ₹70,000', () => {
  builder.refundPayment(createPayment(), { amount_paise: 30_000_00 });

  expect(getSpendPaise(builder)).toBe(70_000_00);
});

test('the retained amount keeps the links and the advance group of the payment', () => {
  const links = {
    due_id: builder.createRecord('due').id,
    event_id: builder.createRecord('event').id,
    payer_id: builder.createRecord('person').id,
  };
  const payment = createPayment({ ...links, is_advance: true });
  builder.refundPayment(payment, { amount_paise: 30_000_00 });

  expect(listUnreversed(builder, 'payment')).toMatchObject([
    { ...links, amount_paise: 70_000_00, group_id: payment.group_id, retained_from_id: payment.id },
  ]);
});

test('a linked expense follows the retained amount', () => {
  const payment = createPayment();
  const expense = builder.createRecord('expense', {
    vendor_id: payment.vendor_id,
    is_on_account: true,
  });
  builder.refundPayment(payment, { amount_paise: 30_000_00 });

  expect(builder.getCurrentVersion(expense).payment_id).toBe(
    listUnreversed(builder, 'payment')[0].id,
  );
});

test('a full refund retains nothing', () => {
  builder.refundPayment(createPayment(), { amount_paise: 1_00_000_00 });

  expect(listUnreversed(builder, 'payment')).toEqual([]);
});

test('a retained amount can be refunded in turn', () => {
  builder.refundPayment(createPayment(), { amount_paise: 30_000_00 });
  builder.refundPayment(listUnreversed(builder, 'payment')[0], { amount_paise: 20_000_00 });

  expect(getSpendPaise(builder)).toBe(50_000_00);
});

test('a refund cannot exceed the payment', () => {
  expect(() => builder.refundPayment(createPayment(), { amount_paise: 1_00_000_01 })).toThrow(
    'refund_exceeds_payment',
  );
});

test.each(['cash_entry', 'reimbursement'])('a %s cannot be refunded', (entity) => {
  const entry = builder.createRecord(entity);

  expect(() => builder.refundPayment(entry, { amount_paise: 100, mode: 'cash' })).toThrow(
    'invalid_input',
  );
});

test.each([
  [{ mode: 'cash' }, 'cash', 30_000_00],
  [{ mode: 'cash' }, 'upi', 0],
  [{ mode: 'upi' }, 'cash', 30_000_00],
  [{ mode: 'upi' }, 'upi', 0],
  [{ mode: 'cash', is_self_funded: true }, 'cash', 30_000_00],
  [{ mode: 'cash', is_self_funded: true }, 'upi', 0],
])(
  '₹30,000 of a payment with %j refunded by %s raises cash by %i paise',
  (values, mode, expectedPaise) => {
    const payment = createPayment({ ...values, payer_id: builder.createRecord('person').id });
    const previousCashPaise = getCashPaise(builder);
    builder.refundPayment(payment, { amount_paise: 30_000_00, mode });

    expect(getCashPaise(builder) - previousCashPaise).toBe(expectedPaise);
  },
);

test.each([
  ['cash', 'upi', 'deposit'],
  ['upi', 'cash', 'withdrawal'],
])('a %s payment refunded by %s adds a %s by its payer', (paymentMode, mode, kind) => {
  const payer_id = builder.createRecord('person').id;
  const reversal = builder.refundPayment(createPayment({ mode: paymentMode, payer_id }), {
    amount_paise: 30_000_00,
    mode,
  });

  expect(builder.records.findRecords('cash_entry', 'refund_id', reversal.id)).toMatchObject([
    { kind, payer_id, amount_paise: 30_000_00 },
  ]);
});
