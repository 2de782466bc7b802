// Vendors and their dues, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays, getToday } from '../../src/domain/dates';
import {
  launchApp,
  pressButton,
  pressRadio,
  pressTab,
  restartApp,
  selectDate,
  selectOption,
  typeText,
} from '../support/phoneDriver';

const CATERER = { name: 'Annapurna Caterers', contract_amount_paise: 9_00_000_00 };

function buildWeddingWithCaterer(vendorValues) {
  const builder = createWeddingBuilder();
  return { builder, vendor: builder.createRecord('vendor', { ...CATERER, ...vendorValues }) };
}

async function openVendorList(builder) {
  const services = await launchApp({ builder });
  await pressTab('Vendors');
  return services;
}

async function openCaterer(builder) {
  const services = await openVendorList(builder);
  await pressButton(CATERER.name);
  return services;
}

test('an empty list explains the first action', async () => {
  await openVendorList(createWeddingBuilder());

  expect(screen.getByText('No vendors yet — add your first')).toBeOnTheScreen();
});

test('a new vendor is still owed its contract amount after a restart', async () => {
  const services = await openVendorList(createWeddingBuilder());
  await pressButton('Add vendor');
  await typeText('Vendor name', 'Drishti Studio');
  await selectOption('Category', 'Photos');
  await typeText('Contract amount', '3L');
  await pressButton('Save vendor');

  await restartApp(services);
  await pressTab('Vendors');
  await pressButton('Drishti Studio');

  expect(screen.getByLabelText('Still owed: ₹3,00,000')).toBeOnTheScreen();
});

test('a name over the limit is refused with the limit', async () => {
  await openVendorList(createWeddingBuilder());
  await pressButton('Add vendor');
  await typeText('Vendor name', 'x'.repeat(121));
  await pressButton('Save vendor');

  expect(screen.getByText('Use at most 120 characters')).toBeOnTheScreen();
});

test('editing the contract changes what is still owed', async () => {
  await openCaterer(buildWeddingWithCaterer().builder);
  await pressButton('Edit');
  await typeText('Contract amount', '850000');
  await pressButton('Save vendor');

  expect(await screen.findByLabelText('Still owed: ₹8,50,000')).toBeOnTheScreen();
});

test('a new due appears in the schedule as open', async () => {
  await openCaterer(buildWeddingWithCaterer().builder);
  await pressButton('Add due');
  await typeText('Amount', '200000');
  await selectDate('Due date', addDays(getToday(), 10));
  await pressButton('Save due');

  expect(await screen.findByRole('button', { name: 'Booking advance' })).toHaveTextContent(
    /₹2,00,000.*Open/,
  );
});

test('after an advance outside the schedule, a new due is an instalment of the unpaid rest', async () => {
  const { builder } = buildWeddingWithCaterer();
  builder.createRecord('payment', { amount_paise: 2_00_000_00, is_advance: true });
  await openCaterer(builder);
  await pressButton('Add due');
  await pressButton('Use this amount');
  await selectDate('Due date', builder.today);
  await pressButton('Save due');

  expect(await screen.findByRole('button', { name: 'Instalment' })).toHaveTextContent(/₹7,00,000/);
});

test('a partly paid due shows what is left', async () => {
  const { builder, vendor } = buildWeddingWithCaterer();
  const due = builder.createRecord('due', {
    vendor_id: vendor.id,
    label: 'Second instalment',
    amount_paise: 4_00_000_00,
    due_date: addDays(getToday(), 4),
  });
  builder.createRecord('payment', {
    vendor_id: vendor.id,
    due_id: due.id,
    amount_paise: 1_00_000_00,
  });
  await openCaterer(builder);

  expect(screen.getByRole('button', { name: 'Second instalment' })).toHaveTextContent(
    /₹3,00,000 left.*Partly paid/,
  );
});

test('a payment with no due shows as paid outside the schedule', async () => {
  const { builder, vendor } = buildWeddingWithCaterer();
  builder.createRecord('payment', { vendor_id: vendor.id });
  await openCaterer(builder);

  expect(screen.getByText('Paid outside the schedule')).toBeOnTheScreen();
});

test.each([
  [9_00_000, 1],
  [7_00_000, 0],
])(
  'after ₹2,00,000 paid outside the schedule, a due of ₹%i shows %i already-paid warnings',
  async (dueRupees, expectedCount) => {
    const { builder } = buildWeddingWithCaterer();
    builder.createRecord('payment', { amount_paise: 2_00_000_00 });
    builder.createRecord('due', { label: 'Final', amount_paise: dueRupees * 100 });
    await openCaterer(builder);
    await pressButton('Final');

    expect(screen.queryAllByText('This may already be paid')).toHaveLength(expectedCount);
  },
);

test('the overdue filter leaves only vendors with a missed due', async () => {
  const { builder, vendor } = buildWeddingWithCaterer();
  builder.createRecord('due', { vendor_id: vendor.id, due_date: addDays(getToday(), -3) });
  builder.createRecord('vendor', { name: 'Raja Band' });
  await openVendorList(builder);
  await pressRadio('Overdue 1');

  expect(screen.getByText(CATERER.name)).toBeOnTheScreen();
  expect(screen.queryByText('Raja Band')).toBeNull();
});

test('clearing a search that matches nothing shows every vendor again', async () => {
  await openVendorList(buildWeddingWithCaterer().builder);
  await typeText('Search 1 vendor', 'tent');
  await pressButton('Clear filters');

  expect(screen.getByText(CATERER.name)).toBeOnTheScreen();
});

test('trashing a vendor says what leaves the calendar and the amount owed', async () => {
  const { builder, vendor } = buildWeddingWithCaterer();
  builder.createRecord('due', { vendor_id: vendor.id });
  await openCaterer(builder);
  await pressButton('Move to trash');

  expect(
    screen.getByText(/1 unpaid due leaves the calendar\. ₹9,00,000 leaves “Still owed”/),
  ).toBeOnTheScreen();
});

test('Call dials only the digits of the phone number', async () => {
  const services = await openCaterer(buildWeddingWithCaterer({ phone: '+91 00000-00001' }).builder);
  await pressButton('Call');

  expect(services.openedUrls).toEqual(['tel:+910000000001']);
});

test('Copy puts the UPI id on the clipboard', async () => {
  const services = await openCaterer(buildWeddingWithCaterer({ upi_id: 'annapurna@bank' }).builder);
  await pressButton('Copy UPI ID');

  expect(services.copiedTexts).toEqual(['annapurna@bank']);
});
