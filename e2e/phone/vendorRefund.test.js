// Refunds from a vendor, through the rendered app.

import { screen } from '@testing-library/react-native';
import {
  buildWeddingWithVendor,
  openMoneySection,
  readDashboardTotal,
  VENDOR_NAME,
} from '../support/moneyFlows';
import { pressButton, pressRadio, setSwitch, typeText } from '../support/phoneDriver';

const PAYMENT_PAISE = 1_00_000_00;

async function enterRefund(amount) {
  await pressButton('Record refund');
  await typeText('Amount returned', amount);
  await pressRadio('Order reduced');
}

async function saveRefund() {
  await pressButton('Save refund');
  await pressButton('Back');
}

beforeEach(async () => {
  const builder = buildWeddingWithVendor({ contract_amount_paise: PAYMENT_PAISE });
  const due = builder.createRecord('due', { amount_paise: PAYMENT_PAISE });
  builder.createRecord('payment', { amount_paise: PAYMENT_PAISE, due_id: due.id });
  await openMoneySection(builder, 'Payments');
  await pressButton(VENDOR_NAME);
});

test('₹30,000 returned from ₹1,00,000 is listed as a refund and leaves a spend of ₹70,000', async () => {
  await enterRefund('30000');
  await saveRefund();

  expect(await screen.findByRole('button', { name: `Refund: ${VENDOR_NAME}` })).toHaveTextContent(
    /Order reduced.*−₹30,000/,
  );
  expect(await readDashboardTotal('Spent')).toBe('₹70,000');
  expect(await readDashboardTotal('Still owed')).toBe('₹30,000');
});

test.each(['30000', '100000'])(
  'lowering the contract and due by a refund of %s leaves nothing owed',
  async (amount) => {
    await enterRefund(amount);
    await setSwitch('Lower the contract and due to match', true);
    await saveRefund();

    expect(await readDashboardTotal('Still owed')).toBe('₹0');
  },
);

test('a UPI payment refunded in cash raises the cash in hand', async () => {
  await enterRefund('30000');
  await pressRadio('Cash');
  await saveRefund();

  expect(await readDashboardTotal('Cash in hand')).toBe('₹30,000');
});

test('a second refund cannot exceed the retained amount', async () => {
  await enterRefund('30000');
  await pressButton('Save refund');
  await enterRefund('70001');
  await pressButton('Save refund');

  expect(screen.getByText('A refund cannot be more than the payment')).toBeOnTheScreen();
});
