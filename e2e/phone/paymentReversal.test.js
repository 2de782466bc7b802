// Correcting a payment, through the rendered app.

import { screen } from '@testing-library/react-native';
import {
  buildWeddingWithVendor,
  openMoneySection,
  readDashboardTotal,
  reverseOpenEntry,
  VENDOR_NAME,
} from '../support/moneyFlows';
import {
  launchApp,
  pressButton,
  pressRadio,
  pressTab,
  selectOption,
  typeText,
} from '../support/phoneDriver';

function buildWeddingWithCashPayment() {
  const builder = buildWeddingWithVendor();
  builder.createRecord('cash_entry', { amount_paise: 30_000_00 });
  builder.createRecord('payment', { amount_paise: 10_000_00, mode: 'cash' });
  return builder;
}

test('reversing a ₹10,000 cash payment lists both entries, marks the original and lowers the spend', async () => {
  await launchApp({ builder: buildWeddingWithVendor() });
  await pressButton('Record payment');
  await selectOption('Vendor', VENDOR_NAME);
  await typeText('Amount', '10000');
  await pressRadio('Cash');
  await pressButton('Save payment');

  expect(await readDashboardTotal('Spent')).toBe('₹10,000');

  await pressTab('Money');
  await pressTab('Payments');
  await pressButton(VENDOR_NAME);
  await reverseOpenEntry('Paid by the other family');
  await pressButton('Not needed');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: VENDOR_NAME })).toHaveTextContent(
    /₹10,000.*Reversed/,
  );
  expect(screen.getByRole('button', { name: `Correction: ${VENDOR_NAME}` })).toHaveTextContent(
    /Paid by the other family.*−₹10,000/,
  );
  expect(await readDashboardTotal('Spent')).toBe('₹0');
});

test.each(['Payments', 'Cash'])(
  'a correction from %s reverses the payment and its cash entry',
  async (section) => {
    await openMoneySection(buildWeddingWithCashPayment(), section);
    await pressButton(VENDOR_NAME);
    await reverseOpenEntry('Mistake');
    await pressButton('Not needed');
    await pressButton('Back');

    expect(await readDashboardTotal('Cash in hand')).toBe('₹30,000');
    expect(await readDashboardTotal('Spent')).toBe('₹0');
  },
);

test('a correction needs a reason', async () => {
  await openMoneySection(buildWeddingWithCashPayment(), 'Payments');
  await pressButton(VENDOR_NAME);
  await reverseOpenEntry('  ');

  expect(screen.getByText('This is needed')).toBeOnTheScreen();
});

test('the form offered after a correction keeps the vendor and mode', async () => {
  await openMoneySection(buildWeddingWithCashPayment(), 'Payments');
  await pressButton(VENDOR_NAME);
  await reverseOpenEntry('Typing mistake');
  await pressButton('Add the right entry');
  await typeText('Amount', '1000');
  await pressButton('Save payment');
  await pressButton('Back');

  expect(await readDashboardTotal('Cash in hand')).toBe('₹29,000');
});

test.each([VENDOR_NAME, `Correction: ${VENDOR_NAME}`])(
  '"%s" cannot be corrected after the reversal',
  async (title) => {
    const builder = buildWeddingWithVendor();
    builder.reverseEntry(builder.createRecord('payment'));
    await openMoneySection(builder, 'Payments');
    await pressButton(title);

    expect(screen.getByText('Linked entries')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Correct entry' })).toBeNull();
  },
);
