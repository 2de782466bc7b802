// Adding, listing and changing expenses, through the rendered app.

import { screen } from '@testing-library/react-native';
import { trashOpenRecord } from '../support/appFlows';
import {
  buildWeddingWithVendor,
  openMoneySection,
  pressButtonTwice,
  readDashboardTotal,
  VENDOR_NAME,
} from '../support/moneyFlows';
import {
  launchApp,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  restartApp,
  selectOption,
  typeText,
} from '../support/phoneDriver';

let builder;
beforeEach(() => {
  builder = buildWeddingWithVendor();
});

async function enterExpense(amount) {
  const services = await launchApp({ builder });
  await pressButton('Add expense');
  await typeText('Amount', amount);
  await pressRadio('Decor');
  return services;
}

async function openExpense(description) {
  await openMoneySection(builder, 'Expenses');
  await pressButton(description);
}

test('three taps save an expense that is named after its category and survives a restart', async () => {
  const services = await enterExpense('18500');
  await pressButton('Save expense');
  await restartApp(services);
  await pressTab('Money');

  expect(screen.getByRole('button', { name: 'Decor' })).toHaveTextContent(/UPI · Rohan₹18,500/);
});

test('the form shows what the category will have left', async () => {
  await enterExpense('5000');

  expect(screen.getByText('Decor will have ₹4,00,000 left')).toBeOnTheScreen();
});

test('a cash expense above the cash in hand warns', async () => {
  await enterExpense('5000');
  await selectOption('Mode', 'Cash');

  expect(await screen.findByText('Cash in hand will be ₹5,000 below zero')).toBeOnTheScreen();
});

test('a double tap on Save adds one expense', async () => {
  await enterExpense('18500');
  await pressButtonTwice('Save expense');

  expect(await readDashboardTotal('Spent')).toBe('₹18,500');
});

test('a full disk keeps the input for a retry', async () => {
  const { keyValueStorage } = await enterExpense('18500');
  keyValueStorage.writeError = new Error('ENOSPC');
  await pressButton('Save expense');

  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();

  keyValueStorage.writeError = null;
  await pressButton('Save expense');

  expect(await readDashboardTotal('Spent')).toBe('₹18,500');
});

test('a category filter adds the payments of its vendors to the total', async () => {
  builder.createRecord('expense', { amount_paise: 5_000_00 });
  builder.createRecord('payment', { amount_paise: 20_000_00 });
  builder.createRecord('expense', { category_id: builder.findByName('category', 'Travel').id });
  await openMoneySection(builder, 'Expenses');
  await selectOption('Category', 'Catering');

  expect(await screen.findByLabelText('Total: ₹25,000')).toBeOnTheScreen();
});

test('changing a cash expense from ₹12,000 to ₹11,000 announces and gives cash of ₹19,000', async () => {
  builder.createRecord('cash_entry', { amount_paise: 30_000_00 });
  builder.createRecord('expense', { amount_paise: 12_000_00, mode: 'cash' });
  await openExpense('Sweets');
  await pressButton('Edit');
  await typeText('Amount', '11000');

  expect(screen.getByText(/cash in hand will be ₹19,000/)).toBeOnTheScreen();

  await pressButton('Save expense');
  await pressButton('Back');

  expect(await readDashboardTotal('Cash in hand')).toBe('₹19,000');
});

test('the expense of a gold purchase leads to the purchase instead of a form', async () => {
  builder.createRecord('gold_purchase');
  await openExpense('Necklace');

  expect(screen.getByRole('button', { name: 'Open purchase' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

describe('a ₹3,00,000 bill after a ₹1,00,000 advance', () => {
  beforeEach(async () => {
    builder.createRecord('payment', { amount_paise: 1_00_000_00 });
    await enterExpense('300000');
    await selectOption('Vendor', VENDOR_NAME);
  });

  test.each([
    ['Part of their account', '₹3,00,000'],
    ['An extra', '₹4,00,000'],
  ])('as "%s" gives a spend of %s', async (answer, expectedSpend) => {
    await pressRadio(answer);
    await pressButton('Save expense');

    expect(await readDashboardTotal('Spent')).toBe(expectedSpend);
  });

  test('is not saved until the account question is answered', async () => {
    await screen.findByRole('radio', { name: 'An extra' });
    await pressButton('Save expense');

    expect(screen.getByText('Choose one, so that this money is counted once')).toBeOnTheScreen();
  });
});

describe('a linked ₹50,000 bill', () => {
  let payment;
  beforeEach(() => {
    payment = builder.createRecord('payment', { amount_paise: 50_000_00 });
    builder.createRecord('expense', {
      amount_paise: 50_000_00,
      vendor_id: payment.vendor_id,
      is_on_account: true,
    });
  });

  test('offers to correct its payment when it is lowered', async () => {
    await openExpense('Sweets');
    await pressButton('Edit');
    await typeText('Amount', '40000');
    await pressButton('Save expense');
    await pressButton('Correct or refund a payment');

    expect(await screen.findByRole('button', { name: 'Correct entry' })).toBeOnTheScreen();
  });

  test('offers no payer to change, since its payment has one', async () => {
    await openExpense('Sweets');
    await pressButton('Edit');

    expect(screen.getByText(/Correct a payment to change it/)).toBeOnTheScreen();
    expect(screen.queryByText('Paid by')).toBeNull();
  });

  test('asks who paid the difference when it is raised', async () => {
    await openExpense('Sweets');
    await pressButton('Edit');
    await typeText('Amount', '60000');

    expect(screen.getByText('Paid by')).toBeOnTheScreen();
  });

  test('says that its payment still counts when it is trashed', async () => {
    await openExpense('Sweets');
    await trashOpenRecord();

    expect(await screen.findByText(/₹50,000 still counts as spent/)).toBeOnTheScreen();
  });

  test('counts again when it is unlinked from a reversed payment', async () => {
    builder.reverseEntry(payment);
    await openExpense('Sweets');
    await pressButton('Unlink');

    expect(await readDashboardTotal('Spent')).toBe('₹50,000');
  });

  test("paid anew with another of the vendor's bills suggests their sum", async () => {
    builder.reverseEntry(payment);
    builder.createRecord('expense', {
      description: 'Lights',
      amount_paise: 30_000_00,
      vendor_id: payment.vendor_id,
    });
    await openExpense('Sweets');
    await pressButton('Link to a payment');

    await pressControl('checkbox', /Lights/);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹80,000');
  });

  test('can be relinked from a reversed payment to another', async () => {
    builder.reverseEntry(payment);
    builder.createRecord('payment', { amount_paise: 50_000_00, mode: 'cheque' });
    await openExpense('Sweets');
    await pressButton('Link to a payment');
    await pressButton('₹50,000 · Cheque');

    expect(await screen.findByText(/This bill is counted in the payments/)).toBeOnTheScreen();
  });
});
