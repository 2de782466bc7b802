// Recording and listing payments, through the rendered app.

import { screen } from '@testing-library/react-native';
import { addDays } from '../../src/domain/dates';
import {
  buildWeddingWithVendor,
  openMoneySection,
  pressButtonTwice,
  readDashboardTotal,
  reverseOpenEntry,
  VENDOR_NAME,
} from '../support/moneyFlows';
import {
  launchApp,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  selectOption,
  typeText,
} from '../support/phoneDriver';

function buildWeddingWithDues() {
  const builder = buildWeddingWithVendor();
  for (const [label, dayCount] of [
    ['Final', 20],
    ['Booking advance', 10],
  ])
    builder.createRecord('due', {
      label,
      amount_paise: 1_00_000_00,
      due_date: addDays(builder.today, dayCount),
    });
  return builder;
}

async function openPaymentForm(builder) {
  await launchApp({ builder });
  await pressTab('Vendors');
  await pressButton(VENDOR_NAME);
  await pressButton('Record payment');
}

test('the form is prefilled from the oldest unpaid due', async () => {
  const builder = buildWeddingWithDues();
  builder.createRecord('payment', {
    due_id: builder.findByName('due', 'Booking advance').id,
    amount_paise: 25_000_00,
  });
  await openPaymentForm(builder);

  expect(screen.getByRole('radio', { name: 'Booking advance' })).toBeChecked();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹75,000');
});

test('paying a due that is labelled as an advance records an advance', async () => {
  await openPaymentForm(buildWeddingWithDues());
  await pressButton('Save payment');

  expect(await screen.findByRole('button', { name: 'UPI payment' })).toHaveTextContent(/Advance/);
});

test('choosing another due keeps a typed amount', async () => {
  await openPaymentForm(buildWeddingWithDues());
  await typeText('Amount', '40000');
  await pressRadio('Final');

  expect(screen.getByRole('radio', { name: 'Final' })).toBeChecked();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹40,000');
});

test('₹1,50,000 against two dues of ₹1,00,000 leaves ₹50,000 open', async () => {
  await openPaymentForm(buildWeddingWithDues());
  await typeText('Amount', '150000');
  await pressButton('Save payment');

  expect(await screen.findByRole('button', { name: 'Final' })).toHaveTextContent(/₹50,000 left/);
});

test('a ₹50,000 bill linked to its payment counts once', async () => {
  const builder = buildWeddingWithVendor();
  builder.createRecord('expense', {
    description: 'Dhol',
    amount_paise: 50_000_00,
    vendor_id: builder.findByName('vendor', VENDOR_NAME).id,
  });
  await openPaymentForm(builder);
  await pressControl('checkbox', 'Dhol');
  await pressButton('Save payment');

  expect(await screen.findByRole('button', { name: 'UPI payment' })).toHaveTextContent(/₹50,000/);
  expect(await readDashboardTotal('Spent')).toBe('₹50,000');
});

test('cash that brings a vendor to ₹2,00,000 shows the income-tax note and still saves', async () => {
  const builder = buildWeddingWithVendor();
  builder.createRecord('payment', { amount_paise: 1_50_000_00, mode: 'cash' });
  await openPaymentForm(builder);
  await typeText('Amount', '50000');
  await pressRadio('Cash');

  expect(screen.getByText(/Income-tax law restricts/)).toBeOnTheScreen();

  await pressButton('Save payment');
  await pressButton('Back');

  expect(await readDashboardTotal('Spent')).toBe('₹2,00,000');
});

test('a cash payment above the cash in hand warns', async () => {
  await openPaymentForm(buildWeddingWithDues());
  await pressRadio('Cash');

  expect(screen.getByText('Cash in hand will be ₹1,00,000 below zero')).toBeOnTheScreen();
});

test('a double tap on Save records one payment', async () => {
  await openPaymentForm(buildWeddingWithDues());
  await pressButtonTwice('Save payment');
  await pressButton('Back');

  expect(await readDashboardTotal('Spent')).toBe('₹1,00,000');
});

test('the mode filter totals the matching payments', async () => {
  const builder = buildWeddingWithVendor();
  builder.createRecord('payment', { amount_paise: 7_000_00, mode: 'cheque' });
  builder.createRecord('payment', { mode: 'upi' });
  await openMoneySection(builder, 'Payments');
  await selectOption('Mode', 'Cheque');

  expect(await screen.findByLabelText('Total: ₹7,000')).toBeOnTheScreen();
});

describe('a due that a payment outside the schedule has partly covered', () => {
  beforeEach(() => {
    const builder = buildWeddingWithDues();
    builder.createRecord('payment', { amount_paise: 1_60_000_00 });
    return openPaymentForm(builder);
  });

  test('prefills only what the vendor is still owed', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹40,000');
  });

  test('shows the excess when it is paid in full', async () => {
    await typeText('Amount', '100000');

    expect(screen.getByText(/₹60,000 over what was agreed/)).toBeOnTheScreen();
  });
});

test('a typed amount is kept when the vendor changes, even if it equals a due', async () => {
  const builder = buildWeddingWithDues();
  builder.createRecord('vendor', { name: 'Sharma Tents' });
  await launchApp({ builder });
  await pressButton('Record payment');
  await typeText('Amount', '100000');

  await selectOption('Vendor', VENDOR_NAME);
  await selectOption('Vendor', 'Sharma Tents');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹1,00,000');
});

test('the amount and event follow the bill that is ticked last', async () => {
  const builder = buildWeddingWithVendor();
  const vendor_id = builder.findByName('vendor', VENDOR_NAME).id;
  for (const [description, amount_paise, name] of [
    ['Dhol', 30_000_00, 'Haldi'],
    ['Lights', 20_000_00, 'Reception'],
  ]) {
    const event_id = builder.createRecord('event', { name }).id;
    builder.createRecord('expense', { vendor_id, description, amount_paise, event_id });
  }
  await openPaymentForm(builder);

  for (const name of [/Dhol/, /Dhol/, /Lights/]) await pressControl('checkbox', name);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹20,000');
  expect(screen.getByRole('button', { name: 'Event: Reception' })).toBeOnTheScreen();
});

test('a payment that is entered again keeps its amount under another vendor', async () => {
  const builder = buildWeddingWithDues();
  const vendor_id = builder.createRecord('vendor', { name: 'Sharma Tents' }).id;
  const due_id = builder.createRecord('due', { vendor_id, amount_paise: 50_000_00 }).id;
  builder.createRecord('payment', { vendor_id, due_id, amount_paise: 50_000_00 });
  await openMoneySection(builder, 'Payments');
  await pressButton('Sharma Tents');
  await reverseOpenEntry('Wrong vendor');
  await pressButton('Add the right entry');

  await selectOption('Vendor', VENDOR_NAME);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹50,000');
});
