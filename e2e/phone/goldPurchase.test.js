// The gold register, through the rendered app.

import { screen } from '@testing-library/react-native';
import { buildSamplePdf } from '../../dev/sampleFiles';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { launchAndOpen, trashOpenRecord } from '../support/appFlows';
import { readDashboardTotal } from '../support/moneyFlows';
import {
  pressButton,
  pressControl,
  pressRadio,
  selectOption,
  typeText,
} from '../support/phoneDriver';

async function enterBill(builder = createWeddingBuilder()) {
  const services = await launchAndOpen(builder, 'Gold');
  await pressButton('Add gold purchase');
  await typeText('Item', 'Mangalsutra');
  await typeText('Weight in grams', '10.5');
  await typeText('Rate per gram', '6500');
  await typeText('Making charges', '5000');
  return services;
}

function buildWeddingWithAdvance() {
  const builder = createWeddingBuilder();
  const jeweller = builder.createRecord('vendor', { name: 'Kanak Jewellers' });
  builder.createRecord('payment', { amount_paise: 50_000_00, is_advance: true });
  return { builder, jeweller };
}

test('gold at 10.5 g, ₹6,500/g, ₹5,000 making: the total shows ₹73,250', async () => {
  await enterBill();

  expect(screen.getByLabelText('Total: ₹73,250')).toBeOnTheScreen();
});

test('a purchase with the GST chip counts ₹75,447.50 once', async () => {
  await enterBill();
  await pressControl('checkbox', 'GST 3%');
  await pressButton('Save purchase');

  expect(await readDashboardTotal('Spent')).toBe('₹75,447.50');
});

test('prefilled GST follows a change to the bill', async () => {
  await enterBill();
  await pressControl('checkbox', 'GST 3%');
  await typeText('Weight in grams', '10');

  expect(screen.getByLabelText('Payable: ₹72,100')).toBeOnTheScreen();
});

test('typed GST is kept when the bill changes', async () => {
  await enterBill();
  await pressControl('checkbox', 'GST 3%');
  await typeText('GST', '2000');
  await typeText('Weight in grams', '10');

  expect(screen.getByLabelText('Payable: ₹72,000')).toBeOnTheScreen();
});

test('old gold worth more than the bill is refused', async () => {
  await enterBill();
  await pressControl('checkbox', 'Old gold given');
  await typeText('Value of old gold', '73251');
  await pressButton('Save purchase');

  expect(screen.getByText('The old gold cannot be worth more than the bill')).toBeOnTheScreen();
});

test.each([
  ['10.5555', 'Enter a weight above 0, with up to 3 decimals'],
  ['999999999', 'The bill can be at most ₹10,00,00,000'],
])('a weight of %s is refused', async (weight, expectedMessage) => {
  await enterBill();
  await typeText('Weight in grams', weight);
  await pressButton('Save purchase');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

test.each([
  ['Part of their account', '₹73,250'],
  ['An extra', '₹1,23,250'],
])('after a ₹50,000 advance, answering "%s" brings spend to %s', async (answer, expectedSpend) => {
  await enterBill(buildWeddingWithAdvance().builder);
  await selectOption('Jeweller', 'Kanak Jewellers');
  await pressRadio(answer);
  await pressButton('Save purchase');

  expect(await readDashboardTotal('Spent')).toBe(expectedSpend);
});

test('a receipt is saved with its purchase', async () => {
  const receipt = buildSamplePdf();
  const services = await enterBill();
  services.queueDocument(receipt);
  await pressButton('Files');
  await pressButton('Save purchase');
  await pressButton('Mangalsutra');

  expect(await screen.findByText(receipt.name)).toBeOnTheScreen();
});

test('lowering a bill on account offers to correct the payments', async () => {
  const { builder, jeweller } = buildWeddingWithAdvance();
  builder.createRecord('gold_purchase', { vendor_id: jeweller.id, is_on_account: true });
  await launchAndOpen(builder, 'Gold');
  await pressButton('Necklace');
  await pressButton('Edit');
  await typeText('Weight in grams', '8');
  await pressButton('Save purchase');

  expect(
    await screen.findByText(/Kanak Jewellers.*₹65,000|₹65,000.*Kanak Jewellers/),
  ).toBeOnTheScreen();
});

test('a trashed purchase leaves the weight of its purity', async () => {
  const builder = createWeddingBuilder();
  builder.createRecord('gold_purchase', { item: 'Necklace', grams: 38.2 });
  builder.createRecord('gold_purchase', { item: 'Bangles', grams: 20.5 });
  await launchAndOpen(builder, 'Gold');
  await pressButton('Necklace');
  await trashOpenRecord();

  expect(await screen.findByLabelText('22K: 20.5 g')).toBeOnTheScreen();
});
