import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { calculateTotals } from '../totals';

let builder;
let expense;
beforeEach(() => {
  builder = createWeddingBuilder();
  expense = builder.createRecord('expense', { amount_paise: 500_00 });
});

test('merging leaves the earlier snapshot unchanged', () => {
  const { records } = builder;
  records.findRecords('expense', 'category_id', expense.category_id);
  records.mergeRecords([{ ...expense, amount_paise: 900_00 }]);

  expect(records.findRecords('expense', 'category_id', expense.category_id)).toEqual([expense]);
  expect(calculateTotals(records).actualSpendPaise).toBe(500_00);
});

test('an unchanged table keeps its identity', () => {
  expect(builder.records.mergeRecords([expense]).getTable('category')).toBe(
    builder.records.getTable('category'),
  );
});

test('an index follows a record to its new value', () => {
  builder.records.findRecords('expense', 'category_id', expense.category_id);
  const moved = builder.updateRecord(expense, {
    category_id: builder.findByName('category', 'Music').id,
  });

  expect(builder.records.findRecords('expense', 'category_id', expense.category_id)).toEqual([]);
  expect(builder.records.findRecords('expense', 'category_id', moved.category_id)).toEqual([moved]);
});

test('only the last of several merged versions counts', () => {
  const versions = [700_00, 900_00].map((amount_paise) => ({ ...expense, amount_paise }));

  expect(calculateTotals(builder.records.mergeRecords(versions)).actualSpendPaise).toBe(900_00);
});

test('a removed record leaves its table and the totals', () => {
  const records = builder.records.removeRecords([{ entity: 'expense', id: expense.id }]);

  expect(records.listAll('expense')).toEqual([]);
  expect(calculateTotals(records).actualSpendPaise).toBe(0);
});
