import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { getCashPaise, getSpendPaise, listUnreversed } from '../../__tests__/support/queries';
import { calculateGoldGst, calculateGoldTotal } from '../../gold';

const BILL = { grams: 10.5, rate_paise_per_g: 6_500_00, making_paise: 5_000_00 };

let builder;
beforeEach(() => {
  builder = createWeddingBuilder();
});

function createPurchase(values) {
  return builder.createRecord('gold_purchase', { ...BILL, ...values });
}

test('1.13 g at ₹6,500.50 rounds half up to 734557 paise', () => {
  expect(calculateGoldTotal({ grams: 1.13, rate_paise_per_g: 6_500_50, making_paise: 0 })).toBe(
    734557,
  );
});

test('10.5 g at ₹6,500 with ₹5,000 making counts ₹73,250 once', () => {
  expect(createPurchase().total_paise).toBe(73_250_00);
  expect(getSpendPaise(builder)).toBe(73_250_00);
});

test('3% GST makes ₹73,250 into ₹75,447.50 payable', () => {
  createPurchase({ tax_paise: calculateGoldGst(73_250_00) });

  expect(getSpendPaise(builder)).toBe(75_447_50);
});

test('old gold lowers the payable amount', () => {
  createPurchase({ exchange_paise: 20_000_00 });

  expect(getSpendPaise(builder)).toBe(53_250_00);
});

test('a zero payable creates no expense', () => {
  createPurchase({ exchange_paise: 73_250_00 });

  expect(builder.records.listAll('expense')).toEqual([]);
});

test.each([
  [{ exchange_paise: 73_250_01 }, 'exchangeTooLarge'],
  [{ grams: 0 }, 'gramsInvalid'],
  [{ grams: 1.2345 }, 'gramsInvalid'],
  [{ grams: 20_000 }, 'totalTooLarge'],
  [{ rate_paise_per_g: 0 }, 'amountNotPositive'],
])('a purchase with %j is refused as %s', (values, message) => {
  expect(() => createPurchase(values)).toThrow(message);
});

test('editing a purchase updates its expense', () => {
  const purchase = createPurchase();
  builder.updateRecord(purchase, { item: 'Chain', making_paise: 0 });

  expect(builder.records.listAll('expense')).toMatchObject([
    { id: purchase.expense_id, description: 'Chain', amount_paise: 68_250_00 },
  ]);
});

test('editing the payable amount to zero removes the spend', () => {
  builder.updateRecord(createPurchase(), { exchange_paise: 73_250_00 });

  expect(getSpendPaise(builder)).toBe(0);
});

test.each(['updateRecord', 'trashRecord'])('its expense refuses %s', (methodName) => {
  const expense = { entity: 'expense', id: createPurchase().expense_id };

  expect(() => builder[methodName](expense)).toThrow('owned_by_gold_purchase');
});

test('trashing a cash purchase removes its spend and returns the cash', () => {
  builder.trashRecord(createPurchase({ mode: 'cash' }));

  expect([getSpendPaise(builder), getCashPaise(builder)]).toEqual([0, 0]);
});

test('restoring a cash purchase counts it once again', () => {
  builder.restoreRecord(builder.trashRecord(createPurchase({ mode: 'cash' })));

  expect([getSpendPaise(builder), getCashPaise(builder)]).toEqual([73_250_00, -73_250_00]);
});

test('reversing its cash entry trashes the purchase', () => {
  createPurchase({ mode: 'cash' });
  builder.reverseEntry(builder.records.listAll('cash_entry')[0]);

  expect(builder.records.listActive('gold_purchase')).toEqual([]);
});

test('a purchase on account pays only what the advance does not cover', () => {
  const { vendor_id } = builder.createRecord('payment', { amount_paise: 50_000_00 });
  createPurchase({ vendor_id, is_on_account: true });

  expect(listUnreversed(builder, 'payment').at(-1).amount_paise).toBe(23_250_00);
  expect(getSpendPaise(builder)).toBe(73_250_00);
});
