// Offline entries, and what two phones see after they sync.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { pressButton, pressTab, setSwitch, typeText, waitUntilGone } from '../support/phoneDriver';
import { launchFamilyApp, queueOfflineExpense } from './support/familyApp';
import { startDevice } from './support/TestDevice';
import { waitUntil } from './support/waitUntil';
import { createFamily } from './support/workspaces';

const MAX_SYNC_DELAY_MS = 10_000;

// One phone runs the rendered app, as the Editor. The Admin's has the same stores and no screens.
async function startTwoPhones() {
  const wedding = createWeddingBuilder();
  const vendor = wedding.createRecord('vendor', { name: 'Drishti Studio' });
  const family = await createFamily({ wedding, roles: ['editor'] });
  const otherDevice = await startDevice(family, family.admin);
  return { vendor, otherDevice, phone: await launchFamilyApp(family, family.editor) };
}

async function openVendorOffline({ network }) {
  await network.setOnline(false);
  await pressTab('Vendors');
  await pressButton('Drishti Studio');
}

test('an expense added offline on phone A reaches phone B after reconnecting', async () => {
  const { phone: phoneA, otherDevice: phoneB } = await startTwoPhones();
  await queueOfflineExpense(phoneA);
  expect(phoneB.totals.actualSpendPaise).toBe(0);

  await phoneA.network.setOnline(true);
  await waitUntil(() => phoneB.totals.actualSpendPaise !== 0);

  expect(phoneB.totals.actualSpendPaise).toBe(7_000_00);
});

test('the open list of phone B shows the expense within 10 s of the sync of phone A', async () => {
  const { otherDevice: phoneA } = await startTwoPhones();
  await pressTab('Money');
  await phoneA.goOffline();
  await phoneA.createRecord('expense', { description: 'Marigolds' });

  await phoneA.goOnline();

  expect(
    await screen.findByText('Marigolds', {}, { timeout: MAX_SYNC_DELAY_MS }),
  ).toBeOnTheScreen();
});

test('an unsent row is marked until the phone reconnects', async () => {
  const family = await createFamily({ roles: [] });
  const phone = await launchFamilyApp(family, family.admin);
  await queueOfflineExpense(phone);
  await pressTab('Money');
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();

  await phone.network.setOnline(true);

  await waitUntilGone('Not sent yet');
});

test('one advance recorded on two phones is counted twice and questioned after the sync', async () => {
  const { vendor, phone, otherDevice } = await startTwoPhones();
  await openVendorOffline(phone);
  await pressButton('Record payment');
  await typeText('Amount', '50000');
  await setSwitch('This is an advance', true);
  await pressButton('Save payment');
  await pressButton('Back');
  await pressTab('Home');
  const advance = { vendor_id: vendor.id, amount_paise: 50_000_00, is_advance: true };
  await otherDevice.createRecord('payment', advance);

  await phone.network.setOnline(true);

  expect(await screen.findByText('Was this advance entered twice?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spent: ₹1,00,000')).toBeOnTheScreen();
});

test('an offline edit that loses to a later one gets a notice', async () => {
  const { vendor, phone, otherDevice } = await startTwoPhones();
  await openVendorOffline(phone);
  await pressButton('Edit');
  await typeText('Vendor name', 'Drishti Films');
  await pressButton('Save vendor');
  await otherDevice.updateRecord(vendor, { name: 'Drishti Photos' });
  await otherDevice.waitForSyncState('synced');

  await phone.network.setOnline(true);

  expect(await screen.findByText(/^Someone changed “Drishti Films” after you/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Drishti Photos' })).toBeOnTheScreen();
});
