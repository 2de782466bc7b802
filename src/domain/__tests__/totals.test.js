import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { calculateTotals, listCategoryTotals, listEventTotals } from '../totals';
import { getSpendPaise } from './support/queries';

let builder;
beforeEach(() => {
  builder = createWeddingBuilder({ budget_paise: 45_00_000_00 });
});

function findCategoryTotal(name) {
  return listCategoryTotals(builder.records).find(({ category }) => category.name === name);
}

test('a new wedding has its whole budget free', () => {
  expect(calculateTotals(builder.records)).toEqual({
    budgetPaise: 45_00_000_00,
    actualSpendPaise: 0,
    remainingPaise: 45_00_000_00,
    outstandingPaise: 0,
    uncommittedPaise: 45_00_000_00,
    cashBalancePaise: 0,
  });
});

test('₹12,00,000 spent and ₹26,00,000 owed leave ₹33,00,000 remaining and ₹7,00,000 free', () => {
  builder.createRecord('vendor', { contract_amount_paise: 36_00_000_00 });
  builder.createRecord('payment', { amount_paise: 10_00_000_00 });
  builder.createRecord('expense', { amount_paise: 2_00_000_00 });

  expect(calculateTotals(builder.records)).toMatchObject({
    actualSpendPaise: 12_00_000_00,
    outstandingPaise: 26_00_000_00,
    remainingPaise: 33_00_000_00,
    uncommittedPaise: 7_00_000_00,
  });
});

test('reversing the only ₹10,000 payment gives a spend of ₹0', () => {
  builder.reverseEntry(builder.createRecord('payment', { amount_paise: 10_000_00 }));

  expect(getSpendPaise(builder)).toBe(0);
});

test('dues that exceed the contract set what is still owed', () => {
  builder.createRecord('vendor', { contract_amount_paise: 50_000_00 });
  builder.createRecord('due', { amount_paise: 80_000_00 });

  expect(calculateTotals(builder.records).outstandingPaise).toBe(80_000_00);
});

test('overpaying one vendor does not lower what another is owed', () => {
  const overpaid = builder.createRecord('vendor', { contract_amount_paise: 10_000_00 });
  builder.createRecord('vendor', { contract_amount_paise: 40_000_00 });
  builder.createRecord('payment', { vendor_id: overpaid.id, amount_paise: 25_000_00 });

  expect(calculateTotals(builder.records).outstandingPaise).toBe(40_000_00);
});

test('a payment counts under the current category of its vendor', () => {
  const vendor = builder.createRecord('vendor');
  builder.createRecord('payment', { amount_paise: 7_000_00 });
  builder.updateRecord(vendor, { category_id: builder.findByName('category', 'Venue').id });

  expect(findCategoryTotal('Venue').spentPaise).toBe(7_000_00);
  expect(findCategoryTotal('Catering').spentPaise).toBe(0);
});

test('spending without an event has the last row of the event totals', () => {
  const event = builder.createRecord('event');
  builder.createRecord('payment', { event_id: event.id, amount_paise: 7_000_00 });
  builder.createRecord('expense', { amount_paise: 500_00 });

  expect(listEventTotals(builder.records)).toEqual([
    { event, spentPaise: 7_000_00 },
    { event: null, spentPaise: 500_00 },
  ]);
});

test('a trashed category keeps its row while it has spend', () => {
  const category = builder.findByName('category', 'Music');
  builder.createRecord('expense', { category_id: category.id, amount_paise: 500_00 });
  builder.trashRecord(category);

  expect(findCategoryTotal('Music').spentPaise).toBe(500_00);
});

test('a trashed category without spend has no row', () => {
  builder.trashRecord(builder.findByName('category', 'Music'));

  expect(findCategoryTotal('Music')).toBeUndefined();
});
