// An entry that was queued offline and then refused, through the rendered app.

import { screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { buildReverseChange } from '../../src/domain/operations';
import { calculateTotals } from '../../src/domain/totals';
import { pressButton } from '../support/phoneDriver';
import { launchFamilyApp, queueOfflineExpense } from './support/familyApp';
import { startDevice } from './support/TestDevice';
import { waitUntil } from './support/waitUntil';
import { createFamily, expirePlan, readRecords, setPlanExpiry } from './support/workspaces';

async function queueExpenseBeforeLapse() {
  const family = await createFamily({ roles: [] });
  const phone = await launchFamilyApp(family, family.admin);
  await queueOfflineExpense(phone);
  await expirePlan(family.workspaceId);
  await phone.network.setOnline(true);
  await screen.findByText(/^“Clothes” was undone\. Not saved: the family plan has ended/);
  return family.workspaceId;
}

function renewPlan(workspaceId) {
  return setPlanExpiry(workspaceId, moment().add(1, 'year').toISOString());
}

async function renewAndOpenNotSaved(workspaceId) {
  await renewPlan(workspaceId);
  await screen.findByText('1 entry was not saved');
  await pressButton('Review');
}

async function listStoredExpenses(workspaceId) {
  return (await readRecords(workspaceId)).listAll('expense');
}

test('a refused entry leaves the totals and is listed under "Not saved"', async () => {
  await queueExpenseBeforeLapse();
  expect(screen.getByLabelText('Spent: ₹0')).toBeOnTheScreen();

  await pressButton('Sync: Up to date');
  await pressButton('Not saved');

  expect(screen.getByText('₹7,000')).toBeOnTheScreen();
});

test('a refused entry can be sent again after a renewal', async () => {
  const workspaceId = await queueExpenseBeforeLapse();
  await renewAndOpenNotSaved(workspaceId);

  await pressButton('Send again: Clothes');

  await waitFor(async () =>
    expect(await listStoredExpenses(workspaceId)).toMatchObject([{ amount_paise: 7_000_00 }]),
  );
});

test('a dismissed entry leaves the list and is never stored', async () => {
  const workspaceId = await queueExpenseBeforeLapse();
  await renewAndOpenNotSaved(workspaceId);

  await pressButton('Dismiss: Clothes');
  await pressButton('Dismiss entry');

  expect(await screen.findByText('Nothing was refused')).toBeOnTheScreen();
  expect(await listStoredExpenses(workspaceId)).toEqual([]);
});

test('a refused cash payment and its correction count once when both are sent again', async () => {
  const wedding = createWeddingBuilder();
  wedding.createRecord('vendor');
  const family = await createFamily({ wedding, roles: [] });
  const device = await startDevice(family, family.admin);
  await device.goOffline();
  const payment = await device.createRecord('payment', { amount_paise: 1_00_000_00, mode: 'cash' });
  const cashEntry = { entity: 'cash_entry', id: payment.cash_entry_id };
  await device.submitChange(buildReverseChange(cashEntry, 'Extra zero'));
  await device.createRecord('payment', { amount_paise: 10_000_00, mode: 'cash' });
  await expirePlan(family.workspaceId);
  await device.goOnline();
  await renewPlan(family.workspaceId);
  await waitUntil(() => Date.parse(device.workspace.access.planExpiresAt) > Date.now());

  for (const { id } of device.workspace.rejectedOperations)
    await device.workspace.resendOperation(id);
  await device.waitForSyncState('synced');

  expect(calculateTotals(await readRecords(family.workspaceId)).actualSpendPaise).toBe(10_000_00);
});
