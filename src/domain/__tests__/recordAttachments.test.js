import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { buildPaymentOperation } from '../paymentOperation';
import { findAttachmentOwner, listAttachments } from '../recordAttachments';

let builder;

function attachReceipt({ entity, id }) {
  return builder.createRecord('attachment', { owner_type: entity, owner_id: id });
}

function listAttachmentsPerRecord(entity) {
  return builder.records.listAll(entity).map((record) => listAttachments(builder.records, record));
}

beforeEach(() => {
  builder = createWeddingBuilder();
});

test.each(['expense', 'cash_entry'])("a gold purchase's receipt is listed on its %s", (entity) => {
  const receipt = attachReceipt(builder.createRecord('gold_purchase', { mode: 'cash' }));

  expect(listAttachmentsPerRecord(entity)).toEqual([[receipt]]);
});

test("a shopping item's receipt is listed before its expense's own", () => {
  const item = builder.createRecord('shopping_item', { bought: true, actual_paise: 500_00 });
  const ownReceipt = attachReceipt({ entity: 'expense', id: item.expense_id });
  const itemReceipt = attachReceipt(item);

  expect(listAttachmentsPerRecord('expense')).toEqual([[itemReceipt, ownReceipt]]);
});

test("a payment's receipt is listed on its refund and its retained amount", () => {
  const payment = builder.createRecord('payment');
  const receipt = attachReceipt(payment);
  builder.refundPayment(payment, { amount_paise: 100_00 });

  expect(listAttachmentsPerRecord('payment')).toEqual([[receipt], [receipt], [receipt]]);
});

test('a receipt that was trashed on its own is not listed', () => {
  builder.trashRecord(attachReceipt(builder.createRecord('expense')));

  expect(listAttachmentsPerRecord('expense')).toEqual([[]]);
});

test("a file attached from a gold purchase's cash entries belongs to the purchase", () => {
  const payer_id = builder.createRecord('person').id;
  const purchase = builder.createRecord('gold_purchase', {
    mode: 'cash',
    payer_id,
    is_self_funded: true,
  });

  const entries = builder.records.listAll('cash_entry');
  expect(entries.map((entry) => findAttachmentOwner(builder.records, entry))).toEqual([
    purchase,
    purchase,
  ]);
});

test('the receipt of a payment that is split across dues is listed on each part', () => {
  const { vendor_id } = builder.createRecord('due', { amount_paise: 1_00_000_00 });
  const id = builder.createId();
  const values = { vendor_id, amount_paise: 1_50_000_00, mode: 'upi', date: builder.today };
  builder.submitOperation(
    buildPaymentOperation(builder.records, id, values, { isSplitAcrossDues: true }),
  );
  const receipt = attachReceipt({ entity: 'payment', id });

  expect(listAttachmentsPerRecord('payment')).toEqual([[receipt], [receipt]]);
});
