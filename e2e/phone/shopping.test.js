// Shopping lists and their items, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { launchAndOpen, trashOpenRecord } from '../support/appFlows';
import { readDashboardTotal } from '../support/moneyFlows';
import {
  pressButton,
  pressControl,
  pressRadio,
  selectOption,
  setSwitch,
  typeText,
} from '../support/phoneDriver';

const BOUGHT = { bought: true, actual_paise: 16_000_00 };

async function openListWithSuits(itemValues, options) {
  const builder = createWeddingBuilder();
  builder.createRecord('cash_entry', { amount_paise: 30_000_00 });
  builder.createRecord(
    'shopping_item',
    { name: 'Silk suits', qty: 4, est_paise: 18_000_00, ...itemValues },
    options,
  );
  await launchAndOpen(builder, 'Shopping');
  await pressButton('Trousseau');
}

function toggleSuits() {
  return pressControl('checkbox', 'Silk suits');
}

test('a new list takes an item with its quantity, estimate and assignee', async () => {
  await launchAndOpen(createWeddingBuilder(), 'Shopping');
  await pressButton('Add list');
  await typeText('List name', 'Puja samagri');
  await selectOption('Category', 'Rituals');
  await pressButton('Save list');
  await pressButton('Add item');
  await typeText('Item', 'Coconuts');
  await typeText('Quantity', '21');
  await typeText('Estimated cost', '900');
  await pressRadio('Rohan');
  await pressButton('Save item');

  expect(await screen.findByText('Qty 21 · Rohan')).toBeOnTheScreen();
  expect(screen.getByText('Estimated ₹900')).toBeOnTheScreen();
});

test('several items can be added without leaving the form', async () => {
  await openListWithSuits();
  await pressButton('Add item');
  await setSwitch('Add another after this', true);
  for (const name of ['Juttis', 'Shawl']) {
    await typeText('Item', name);
    await pressButton('Save and next');
  }
  await pressButton('Close');

  expect(await screen.findByText('0 of 3 bought')).toBeOnTheScreen();
});

test('ticking with a cost spends the line total', async () => {
  await openListWithSuits();
  await toggleSuits();
  await typeText('Total cost', '16000');
  await pressButton('Mark as bought');

  expect(await screen.findByText('Qty 4 · ₹2,000 saved')).toBeOnTheScreen();
  expect(await readDashboardTotal('Spent')).toBe('₹16,000');
});

test('ticking with no cost spends nothing', async () => {
  await openListWithSuits();
  await toggleSuits();
  await pressButton('Mark as bought');

  expect(await screen.findByText('No cost entered')).toBeOnTheScreen();
  expect(await readDashboardTotal('Spent')).toBe('₹0');
});

test('an item bought in cash at its estimate takes that from cash in hand', async () => {
  await openListWithSuits();
  await toggleSuits();
  await pressButton('As estimated: ₹18,000');
  await selectOption('Mode', 'Cash');
  await pressButton('Mark as bought');

  expect(await readDashboardTotal('Cash in hand')).toBe('₹12,000');
});

test('unticking takes the expense out of spend', async () => {
  await openListWithSuits(BOUGHT);
  await toggleSuits();
  await pressButton('Untick');

  expect(await screen.findByText('0 of 1 bought')).toBeOnTheScreen();
  expect(await readDashboardTotal('Spent')).toBe('₹0');
});

test('ticking again counts the cost once', async () => {
  await openListWithSuits(BOUGHT);
  await toggleSuits();
  await pressButton('Untick');
  await toggleSuits();
  await pressButton('Mark as bought');

  expect(await readDashboardTotal('Spent')).toBe('₹16,000');
});

test('changing the cost keeps the mode of the expense', async () => {
  await openListWithSuits(BOUGHT, { spending: { date: '2025-01-15', mode: 'cash' } });
  await pressButton('Silk suits');
  await pressButton('Change cost');
  await typeText('Total cost', '15000');
  await pressButton('Save cost');

  expect(await readDashboardTotal('Cash in hand')).toBe('₹15,000');
});

test('trashing a list keeps what was spent on it', async () => {
  await openListWithSuits(BOUGHT);
  await trashOpenRecord();

  expect(await screen.findByText('No lists yet — add your first')).toBeOnTheScreen();
  expect(await readDashboardTotal('Spent')).toBe('₹16,000');
});

describe("an item billed to a vendor's account", () => {
  beforeEach(async () => {
    const builder = createWeddingBuilder();
    builder.createRecord('shopping_item', { name: 'Silk suits', ...BOUGHT });
    const vendor_id = builder.createRecord('vendor').id;
    builder.updateRecord(builder.findByName('expense', 'Silk suits'), {
      vendor_id,
      is_on_account: true,
    });
    await launchAndOpen(builder, 'Shopping');
    await pressButton('Trousseau');
  });

  test('says that the payments stay when it is unticked', async () => {
    await toggleSuits();

    expect(screen.getByText(/The payments to the vendor stay as they are/)).toBeOnTheScreen();
  });

  test('offers to correct the payments once it is unticked', async () => {
    await toggleSuits();
    await pressButton('Untick');
    await pressButton('Correct or refund a payment');

    expect(await screen.findByRole('button', { name: 'Record refund' })).toBeOnTheScreen();
  });

  test('says that a higher cost is recorded as a payment', async () => {
    await pressButton('Silk suits');
    await pressButton('Change cost');
    await typeText('Amount', '17000');

    expect(screen.getByText(/^₹1,000 is not covered yet/)).toBeOnTheScreen();
  });
});
