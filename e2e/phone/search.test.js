// Searching from Home, through the rendered app.

import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { launchApp, pressButton, pressRadio, typeText } from '../support/phoneDriver';

async function searchWedding(query) {
  const builder = createWeddingBuilder();
  const vendor = builder.createRecord('vendor', {
    name: 'Sharma Tents',
    contract_amount_paise: 90_000_00,
  });
  builder.createRecord('payment', {
    vendor_id: vendor.id,
    amount_paise: 25_000_00,
    reference: 'UTR 7731',
  });
  builder.createRecord('gift', { guest: 'उषा शर्मा' });
  times(7, (index) => builder.createRecord('expense', { description: `Tent pole ${index}` }));
  await launchApp({ builder });
  await pressButton('Search');
  await typeText('Name, note, reference or amount', query);
}

test('a name typed in English finds the guest written in Hindi', async () => {
  await searchWedding('sharma');

  expect(screen.getByText('उषा शर्मा')).toBeOnTheScreen();
});

test('a result found by its amount opens its record', async () => {
  await searchWedding('90k');
  await pressButton('Sharma Tents');

  expect(screen.getByLabelText('Still owed: ₹65,000')).toBeOnTheScreen();
});

test('a chip narrows the results to one type', async () => {
  await searchWedding('शर्मा');
  await pressRadio('Payments 1');

  expect(screen.getByText(/UTR 7731/)).toBeOnTheScreen();
  expect(screen.queryByText('उषा शर्मा')).toBeNull();
});

test('a long group expands to all its results', async () => {
  await searchWedding('tent');
  await pressButton('Show all 7');

  expect(screen.getAllByText(/^Tent pole/)).toHaveLength(7);
});

test('a query with no match can be cleared to start again', async () => {
  await searchWedding('zzz');
  await pressButton('Search again');

  expect(screen.getByText('Find anything')).toBeOnTheScreen();
});
