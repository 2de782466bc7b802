import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { captureRejection, getCashPaise, getSpendPaise } from '../../__tests__/support/queries';
import { buildUpdateChange } from '../../operations';

const BOUGHT = { bought: true, actual_paise: 16_000_00 };

let builder;
let list;
let item;
beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-08T10:00:00+05:30' });
  list = builder.createRecord('shopping_list', {
    category_id: builder.findByName('category', 'Clothes').id,
  });
  item = builder.createRecord('shopping_item', { name: 'Silk suits', qty: 4 });
});

// Returns the expense of the item.
function markItemBought(spending) {
  const options = { spending: { date: builder.today, mode: 'upi', ...spending } };
  const { expense_id } = builder.updateRecord(item, BOUGHT, options);
  return builder.records.getRecord('expense', expense_id);
}

test('ticking creates an expense of the line total in the category of the list', () => {
  expect(markItemBought()).toMatchObject({
    amount_paise: 16_000_00,
    description: 'Silk suits',
    category_id: list.category_id,
  });
});

test('ticking without a cost creates no expense', () => {
  builder.updateRecord(item, { bought: true });

  expect(builder.records.listAll('expense')).toEqual([]);
});

test('unticking trashes the expense', () => {
  markItemBought();
  builder.updateRecord(item, { bought: false });

  expect(getSpendPaise(builder)).toBe(0);
});

describe('ticking again', () => {
  let firstExpense;
  beforeEach(() => {
    firstExpense = markItemBought();
    builder.updateRecord(item, { bought: false });
  });

  test('creates a new expense', () => {
    expect(markItemBought().id).not.toBe(firstExpense.id);
    expect(getSpendPaise(builder)).toBe(16_000_00);
  });

  test('keeps the first expense from being restored', () => {
    markItemBought();

    expect(() => builder.restoreRecord(firstExpense)).toThrow('item_already_bought');
  });
});

test('two phones ticking one item give one expense', () => {
  builder.submitChange(buildUpdateChange(item, BOUGHT));
  builder.submitChange(buildUpdateChange(item, { ...BOUGHT, actual_paise: 15_000_00 }));

  expect(builder.records.listAll('expense')).toMatchObject([{ amount_paise: 15_000_00 }]);
});

test('an item bought in cash takes the cash', () => {
  markItemBought({ mode: 'cash' });

  expect(getCashPaise(builder)).toBe(-16_000_00);
});

test('editing the expense updates the cost of the item', () => {
  builder.updateRecord(markItemBought(), { amount_paise: 14_000_00 });

  expect(builder.getCurrentVersion(item).actual_paise).toBe(14_000_00);
});

test('trashing the expense unticks the item', () => {
  builder.trashRecord(markItemBought());

  expect(builder.getCurrentVersion(item)).toMatchObject({ bought: false, expense_id: null });
});

test('restoring the expense ticks the item', () => {
  const expense = builder.restoreRecord(builder.trashRecord(markItemBought()));

  expect(builder.getCurrentVersion(item)).toMatchObject({ bought: true, expense_id: expense.id });
});

test('the expense follows its list to another category', () => {
  const expense = markItemBought();
  const category_id = builder.findByName('category', 'Gifts').id;
  builder.updateRecord(list, { category_id });

  expect(builder.getCurrentVersion(expense).category_id).toBe(category_id);
});

test('trashing the list keeps its spending', () => {
  markItemBought();
  builder.trashRecord(list);

  expect(getSpendPaise(builder)).toBe(16_000_00);
});

test.each([
  ['payer_id', 'person'],
  ['event_id', 'event'],
])('a spending option whose %s is unknown is refused', (field, entity) => {
  const id = builder.createId();

  expect(captureRejection(() => markItemBought({ [field]: id }))).toEqual({
    code: 'not_found',
    entity,
    id,
  });
});

test('a spending option dated more than two years ahead is refused', () => {
  expect(() => markItemBought({ date: '2029-01-09' })).toThrow('date_too_far');
});
