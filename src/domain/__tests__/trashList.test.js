import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { listTrashItems } from '../trashList';

test('a due that was trashed with its vendor is listed as its child', () => {
  const builder = createWeddingBuilder();
  const vendor = builder.createRecord('vendor');
  const due = builder.createRecord('due');
  builder.trashRecord(vendor);

  expect(listTrashItems(builder.records)).toMatchObject([
    { record: { id: vendor.id }, children: [{ id: due.id }] },
  ]);
});

test('a due that was trashed before its vendor waits for that vendor', () => {
  const builder = createWeddingBuilder();
  const vendor = builder.createRecord('vendor');
  const due = builder.trashRecord(builder.createRecord('due'));
  builder.trashRecord(vendor);

  expect(listTrashItems(builder.records)).toMatchObject([
    { record: { id: vendor.id }, children: [], trashedParent: null },
    { record: { id: due.id }, trashedParent: { id: vendor.id } },
  ]);
});

test('the expense that a gold purchase discarded is not listed, since it cannot be restored', () => {
  const builder = createWeddingBuilder();
  const purchase = builder.createRecord('gold_purchase');
  builder.updateRecord(purchase, { exchange_paise: purchase.total_paise });

  expect(listTrashItems(builder.records)).toEqual([]);
});
