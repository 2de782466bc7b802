// The Home tab, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays, getToday } from '../../src/domain/dates';
import { launchApp, pressButton, typeText } from '../support/phoneDriver';

function buildWeddingWithOverdueDues(dueCount) {
  const builder = createWeddingBuilder();
  const vendor = builder.createRecord('vendor', { name: 'Phoolwala', contract_amount_paise: 0 });
  for (let index = 0; index < dueCount; index += 1) {
    builder.createRecord('due', {
      vendor_id: vendor.id,
      amount_paise: 75_000_00,
      due_date: addDays(getToday(), -3),
    });
  }
  return builder;
}

test('₹12,00,000 spent and ₹26,00,000 owed of ₹45,00,000 leaves ₹7,00,000 free', async () => {
  const builder = createWeddingBuilder({ budget_paise: 45_00_000_00 });
  const vendor = builder.createRecord('vendor', { contract_amount_paise: 38_00_000_00 });
  builder.createRecord('payment', { vendor_id: vendor.id, amount_paise: 12_00_000_00 });
  await launchApp({ builder });

  expect(screen.getByLabelText('Remaining of ₹45,00,000: ₹33,00,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Still owed: ₹26,00,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Free to spend: ₹7,00,000')).toBeOnTheScreen();
});

test('a budget lowered below the spending shows the excess', async () => {
  const builder = createWeddingBuilder();
  builder.createRecord('expense', { amount_paise: 1_20_000_00 });
  await launchApp({ builder });
  await pressButton('Meera & Arjun');
  await typeText('Total budget', '100000');
  await pressButton('Save details');

  expect(await screen.findByLabelText('Over the ₹1,00,000 budget by: ₹20,000')).toBeOnTheScreen();
});

test('an overdue due is paid in two taps', async () => {
  await launchApp({ builder: buildWeddingWithOverdueDues(1) });
  await pressButton('Pay Phoolwala');
  await pressButton('Save payment');

  expect(await screen.findByLabelText('Spent: ₹75,000')).toBeOnTheScreen();
  expect(screen.queryByText('₹75,000 overdue')).toBeNull();
});

test('overdue dues after the third are counted', async () => {
  await launchApp({ builder: buildWeddingWithOverdueDues(5) });

  expect(screen.getAllByText('₹75,000 overdue')).toHaveLength(3);
  expect(screen.getByText('2 more dues are overdue')).toBeOnTheScreen();
});

test('a bar opens the expenses of its category', async () => {
  const builder = createWeddingBuilder();
  const getCategoryId = (name) => builder.findByName('category', name).id;
  builder.createRecord('expense', {
    description: 'Lehenga',
    category_id: getCategoryId('Clothes'),
  });
  builder.createRecord('expense', { description: 'Taxi', category_id: getCategoryId('Travel') });
  await launchApp({ builder });
  await pressButton(/^Clothes: /);

  expect(await screen.findByText('Lehenga')).toBeOnTheScreen();
  expect(screen.queryByText('Taxi')).toBeNull();
});
