// The cash ledger, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { openMoneySection, readDashboardTotal, reverseOpenEntry } from '../support/moneyFlows';
import { pressButton, setSwitch, typeText } from '../support/phoneDriver';

function buildWeddingWithCash() {
  const builder = createWeddingBuilder();
  builder.createRecord('cash_entry', { amount_paise: 30_000_00 });
  return builder;
}

async function enterSpend(amount) {
  await pressButton('Spend');
  await typeText('Amount', amount);
  await typeText('Note', 'Tempo');
}

test('withdrawing ₹30,000 and spending ₹12,000 shows a running balance of ₹18,000', async () => {
  await openMoneySection(createWeddingBuilder(), 'Cash');
  await pressButton('Withdraw');
  await typeText('Amount', '30000');
  await pressButton('Save withdrawal');
  await enterSpend('12000');
  await pressButton('Save spend');

  expect(await screen.findByRole('button', { name: 'Tempo' })).toHaveTextContent(/−₹12,000₹18,000/);
  expect(screen.getByLabelText('Cash in hand: ₹18,000')).toBeOnTheScreen();
  expect(await readDashboardTotal('Spent')).toBe('₹12,000');
});

test('a spend outside the budget changes only the cash', async () => {
  await openMoneySection(buildWeddingWithCash(), 'Cash');
  await enterSpend('12000');
  await setSwitch('Count in the budget', false);
  await pressButton('Save spend');

  expect(await readDashboardTotal('Cash in hand')).toBe('₹18,000');
  expect(await readDashboardTotal('Spent')).toBe('₹0');
});

test('a deposit lowers the cash in hand', async () => {
  await openMoneySection(buildWeddingWithCash(), 'Cash');
  await pressButton('Deposit');
  await typeText('Amount', '5000');
  await pressButton('Save deposit');

  expect(await screen.findByLabelText('Cash in hand: ₹25,000')).toBeOnTheScreen();
});

test('a spend that takes the balance below zero warns and still saves', async () => {
  await openMoneySection(buildWeddingWithCash(), 'Cash');
  await enterSpend('35000');

  expect(screen.getByText('Cash in hand will be ₹5,000 below zero')).toBeOnTheScreen();

  await pressButton('Save spend');

  expect(await screen.findByLabelText('Cash in hand: −₹5,000')).toBeOnTheScreen();
});

test('a spend from own pocket leaves the cash in hand unchanged', async () => {
  await openMoneySection(buildWeddingWithCash(), 'Cash');
  await enterSpend('35000');
  await setSwitch('From own pocket', true);
  await pressButton('Save spend');

  expect(await readDashboardTotal('Spent')).toBe('₹35,000');
  expect(await readDashboardTotal('Cash in hand')).toBe('₹30,000');
});

test('correcting the entry of a cash expense replaces that expense', async () => {
  const builder = buildWeddingWithCash();
  builder.createRecord('expense', { description: 'Tempo', amount_paise: 12_000_00, mode: 'cash' });
  await openMoneySection(builder, 'Cash');
  await pressButton('Tempo');
  await reverseOpenEntry('Typing mistake');
  await pressButton('Add the right entry');
  await typeText('Amount', '1200');
  await pressButton('Save expense');
  await pressButton('Back');

  expect(await readDashboardTotal('Spent')).toBe('₹1,200');
  expect(await readDashboardTotal('Cash in hand')).toBe('₹28,800');
});
