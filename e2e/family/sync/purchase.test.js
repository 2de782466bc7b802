// Buying a year: each outcome, and a payment that the server has not recorded yet.

import { randomUUID } from 'node:crypto';
import moment from 'moment';
import { callAs } from '../../../dev/emulators/server';
import { unavailableBilling } from '../../../src/services/billing';
import { createAccount } from '../support/accounts';
import { dropRequest, dropResponse } from '../support/SimulatedNetwork';
import { startDevice, stopDevices } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { readWorkspace } from '../support/workspaces';

let phone, workspaceId;

beforeEach(async () => {
  const account = await createAccount();
  workspaceId = randomUUID();
  await callAs(account, 'createWorkspace', {
    workspace_id: workspaceId,
    name: 'Wedding',
    display_name: 'Rohan',
  });
  phone = await startDevice();
  await phone.signIn(account);
});
afterEach(stopDevices);

async function countPaidYears() {
  const { plan_expires_at } = await readWorkspace(workspaceId);
  return Math.round(Math.max(moment(plan_expires_at?.toDate()).diff(moment(), 'years', true), 0));
}

test.each([
  ['grant', 'recorded', 1],
  ['decline', 'declined', 0],
  ['cancel', 'cancelled', 0],
])(
  'the billing outcome %s gives %s and %i paid years',
  async (billingOutcome, outcome, yearCount) => {
    phone.services.billing.outcome = billingOutcome;

    expect(await phone.plan.purchaseYear(workspaceId)).toBe(outcome);
    expect(await countPaidYears()).toBe(yearCount);
  },
);

test('a build with no store adapter has no offer and sells nothing', async () => {
  phone.serviceOverrides = { billing: unavailableBilling };
  await phone.restartApp();
  await phone.plan.loadOffer();

  expect(phone.plan.offerStatus).toBe('unavailable');
  expect(await phone.plan.purchaseYear(workspaceId)).toBe('unavailable');
});

test('a double tap buys one year', async () => {
  await Promise.all([phone.plan.purchaseYear(workspaceId), phone.plan.purchaseYear(workspaceId)]);

  expect(await countPaidYears()).toBe(1);
});

test('a lost acknowledgement adds one year', async () => {
  phone.network.interceptOnce('recordPurchase', dropResponse);
  await phone.plan.purchaseYear(workspaceId);
  await waitUntil(() => phone.plan.unrecordedPurchases.length === 0);

  expect(await countPaidYears()).toBe(1);
});

test('a paid year that was not recorded is recorded after a restart', async () => {
  phone.network.interceptors.recordPurchase = dropRequest;
  expect(await phone.plan.purchaseYear(workspaceId)).toBe('unrecorded');
  await phone.restartApp();
  expect(phone.plan.unrecordedPurchases).toMatchObject([{ workspaceId }]);

  phone.network.interceptors = {};
  await waitUntil(() => phone.plan.unrecordedPurchases.length === 0);
  expect(await countPaidYears()).toBe(1);
});

test('buying again while a paid year is unrecorded does not charge twice', async () => {
  phone.network.interceptors.recordPurchase = dropRequest;
  await phone.plan.purchaseYear(workspaceId);
  await phone.plan.purchaseYear(workspaceId);

  expect(await phone.services.billing.restore()).toHaveLength(1);
});

test('restoring records a purchase that the app never saw, once', async () => {
  await phone.services.billing.purchaseYear();
  await phone.plan.restorePurchases(workspaceId);

  expect(await phone.plan.restorePurchases(workspaceId)).toBe('recorded');
  expect(await countPaidYears()).toBe(1);
});

test('a receipt that the server refuses is not retried', async () => {
  phone.services.billing.purchaseYear = async () => ({ status: 'purchased', receipt: 'unknown' });

  expect(await phone.plan.purchaseYear(workspaceId)).toBe('refused');
  expect(phone.plan.unrecordedPurchases).toEqual([]);
});

test('the fake billing can expire a year', async () => {
  await phone.plan.purchaseYear(workspaceId);
  await phone.services.billing.expireYear(workspaceId);

  expect(await countPaidYears()).toBe(0);
});
