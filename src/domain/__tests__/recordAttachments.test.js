import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { listAttachments } from '../recordAttachments';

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
