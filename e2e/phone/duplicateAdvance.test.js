// The duplicate-advance warning in the payment form, and the question on the dashboard.

import { screen } from '@testing-library/react-native';
import { buildWeddingWithVendor, readDashboardTotal, VENDOR_NAME } from '../support/moneyFlows';
import {
  launchApp,
  pressButton,
  restartApp,
  selectOption,
  setSwitch,
  typeText,
} from '../support/phoneDriver';

const QUESTION = 'Was this advance entered twice?';

async function recordAdvance() {
  await pressButton('Record payment');
  await selectOption('Vendor', VENDOR_NAME);
  await typeText('Amount', '50000');
  await setSwitch('This is an advance', true);
  await pressButton('Save payment');
}

function buildWeddingWithAdvances(...payerNames) {
  const builder = buildWeddingWithVendor();
  for (const name of payerNames) {
    const payer_id = builder.createRecord('person', { name }).id;
    builder.createRecord('payment', {
      amount_paise: 50_000_00,
      is_advance: true,
      payer_id,
      reference: '4021',
    });
  }
  return builder;
}

test('a second ₹50,000 advance raises a warning, and cancelling saves nothing', async () => {
  const services = await launchApp({ builder: buildWeddingWithVendor() });
  await recordAdvance();
  await recordAdvance();

  expect(screen.getByText('Was this advance already paid?')).toBeOnTheScreen();

  await pressButton('Don’t save');
  await screen.findByRole('button', { name: 'Save payment', busy: false });
  await restartApp(services);

  expect(await readDashboardTotal('Spent')).toBe('₹50,000');
});

test('the warning says who paid, when and how', async () => {
  await launchApp({ builder: buildWeddingWithAdvances('Papa') });
  await recordAdvance();

  expect(screen.getByText('Papa paid today')).toBeOnTheScreen();
  expect(screen.getByText('UPI · ref 4021')).toBeOnTheScreen();
});

test('an advance confirmed in the form is saved and not questioned again', async () => {
  await launchApp({ builder: buildWeddingWithAdvances('Papa') });
  await recordAdvance();
  await pressButton('Save as another advance');

  expect(await readDashboardTotal('Spent')).toBe('₹1,00,000');
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('"Both are real" keeps both advances and ends the question', async () => {
  const services = await launchApp({ builder: buildWeddingWithAdvances('Papa', 'Mummy') });
  await pressButton('Both are real');
  await restartApp(services);

  expect(await readDashboardTotal('Spent')).toBe('₹1,00,000');
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('"Reverse one" leaves one advance and ends the question', async () => {
  await launchApp({ builder: buildWeddingWithAdvances('Papa', 'Mummy') });
  await pressButton('Reverse one');
  await pressButton('₹50,000 · Mummy paid today');
  await pressButton('Reverse entry');

  expect(await screen.findByLabelText('Spent: ₹50,000')).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).toBeNull();
});
