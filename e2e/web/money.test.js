// Entering and correcting money, and seeing it in another browser.

import {
  fillField,
  getByRole,
  openSection,
  pressButton,
  waitForSync,
} from '../../dev/web/webSession';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { createFamily } from '../family/support/workspaces';
import { openWedding } from './support/browsers';
import {
  addExpense,
  disconnectNetwork,
  getRow,
  listRowTitles,
  listServerExpenses,
  reconnectNetwork,
} from './support/steps';

let family;
let page;
let advance;
let tentPayment;

function createVendorPayment(wedding, name, values) {
  const vendor_id = wedding.createRecord('vendor', { name }).id;
  return wedding.createRecord('payment', { vendor_id, ...values });
}

beforeAll(async () => {
  const wedding = createWeddingBuilder();
  advance = createVendorPayment(wedding, 'Raja Band', {
    amount_paise: 50_000_00,
    is_advance: true,
  });
  tentPayment = createVendorPayment(wedding, 'Tent House', { amount_paise: 8000_00 });
  wedding.createRecord('cash_entry', { kind: 'withdrawal', note: 'From the bank' });
  wedding.createRecord('cash_entry', { kind: 'deposit', note: 'Back to the bank' });
  family = await createFamily({ wedding });
  page = await openWedding(family.editor);
});

test('an expense appears in a second browser without a reload', async () => {
  const secondPage = await openWedding(family.admin, '/expenses');
  await openSection(page, 'Dashboard');

  await addExpense(page, 'Kaju katli', 12_500);

  await expect(getRow(secondPage, 'Kaju katli').getByText('₹12,500')).toBeVisible();
  await secondPage.context().close();
});

test('a second advance of the same amount raises a warning', async () => {
  await page.goto(`/vendors/${advance.vendor_id}`);
  await pressButton(page, 'Record payment');
  await fillField(page, 'Amount', '50000');
  await getByRole(page, 'switch', 'This is an advance').check();

  await pressButton(page, 'Save payment');

  await expect(getByRole(page, 'heading', 'Was this advance already paid?')).toBeVisible();
});

test('a reversed payment stays in the table and leaves the total', async () => {
  await page.goto(`/payments/${tentPayment.id}`);
  await pressButton(page, 'Correct entry');
  await fillField(page, 'Reason', 'Did not happen');
  await pressButton(page, 'Reverse entry');
  await pressButton(page, 'Not needed');
  await page.waitForURL(`/payments/${tentPayment.id}`);

  await openSection(page, 'Payments');

  await expect(getRow(page, 'Reversed').getByText('₹8,000')).toBeVisible();
  await expect(getRow(page, 'Correction: Tent House')).toBeVisible();
  await expect(getByRole(page, 'group', 'Total: ₹50,000')).toBeVisible();
});

test('a changed filter survives a reload', async () => {
  await page.goto(`/spending?vendorId=${tentPayment.vendor_id}`);
  await pressButton(page, /^Vendor: /);
  await getByRole(page, 'radio', 'Raja Band').click();
  await page.waitForURL(`**/spending?vendorId=${advance.vendor_id}`);

  await page.reload();

  await expect(getByRole(page, 'group', 'Total: ₹50,000')).toBeVisible();
});

test('the cash table sorted oldest first keeps the order of one day', async () => {
  await page.goto('/cash');

  await pressButton(page, 'Date');
  await pressButton(page, 'Date');

  expect(await listRowTitles(page)).toEqual(['From the bank', 'Back to the bank']);
});

test('an expense entered offline is sent after reconnecting', async () => {
  await page.goto('/expenses');
  await waitForSync(page);
  await disconnectNetwork(page);
  await addExpense(page, 'Taxi at the venue', 900);
  await expect(getRow(page, 'Taxi at the venue').getByText('Not sent yet')).toBeVisible();
  expect(await listServerExpenses(family.workspaceId)).not.toContain('Taxi at the venue');

  await reconnectNetwork(page);
  await waitForSync(page);

  expect(await listServerExpenses(family.workspaceId)).toContain('Taxi at the venue');
});

test('an expense entered offline is still there after a reload without a network', async () => {
  await page.goto('/expenses');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await waitForSync(page);
  await disconnectNetwork(page);
  await addExpense(page, 'Tea for the band', 350);

  await page.reload();

  await expect(getRow(page, 'Tea for the band').getByText('Not sent yet')).toBeVisible();
});
