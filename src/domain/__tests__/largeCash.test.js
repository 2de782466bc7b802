import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { hasLargeVendorCash } from '../largeCash';
import { previewOperation } from '../operationPreview';
import { buildOperation, buildUpdateChange } from '../operations';

let builder;
let vendor;
beforeEach(() => {
  builder = createWeddingBuilder();
  vendor = builder.createRecord('vendor');
  payCash('payment', { amount_paise: 1_50_000_00 });
});

function payCash(entity, values) {
  return builder.createRecord(entity, {
    vendor_id: vendor.id,
    mode: 'cash',
    amount_paise: 50_000_00,
    ...values,
  });
}

test.each([
  ['payment', {}, true],
  ['payment', { amount_paise: 49_999_99 }, false],
  ['payment', { mode: 'upi' }, false],
  ['expense', {}, true],
  ['expense', { vendor_id: null }, false],
  ['expense', { is_on_account: true }, false],
])('after ₹1,50,000 in cash, a ₹50,000 cash %s with %j gives %s', (entity, values, expected) => {
  payCash(entity, values);

  expect(hasLargeVendorCash(builder.records, vendor.id)).toBe(expected);
});

test('a reversed payment does not count', () => {
  builder.reverseEntry(payCash('payment'));

  expect(hasLargeVendorCash(builder.records, vendor.id)).toBe(false);
});

test.each([
  [45_000_00, false],
  [50_000_00, true],
])(
  'an unsaved edit to %i paise replaces the stored amount and gives %s',
  (amount_paise, expected) => {
    const expense = payCash('expense', { amount_paise: 40_000_00 });
    const writes = previewOperation(
      builder.records,
      buildOperation(buildUpdateChange(expense, { amount_paise })),
    );

    expect(hasLargeVendorCash(builder.records, vendor.id, writes)).toBe(expected);
  },
);
