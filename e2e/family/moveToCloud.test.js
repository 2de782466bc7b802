// Buying the family plan for a local wedding and moving it to the cloud, through the rendered app.

import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createPaidWorkspace } from '../../dev/emulators/seeding';
import { serverServices } from '../../dev/emulators/server';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { extendPlan } from '../../functions/src/plan';
import { unavailableBilling } from '../../src/services/billing';
import { openFromMore } from '../support/appFlows';
import { pressButton, pressTab } from '../support/phoneDriver';
import { createAccount } from './support/accounts';
import {
  addExpense,
  createPhone,
  findSyncButton,
  launchPhone,
  restartPhone,
  signInByCode,
} from './support/familyApp';
import { dropRequest } from './support/SimulatedNetwork';

const MOVE_ACTION = 'Move this wedding to the cloud';

async function openOffer(phone) {
  const builder = createWeddingBuilder();
  builder.createRecord('expense', { amount_paise: 18_500_00 });
  await launchPhone({ phone, builder });
  await openFromMore('Workspace and plan');
}

async function openOfferSignedIn({ isPaid, phone = createPhone() } = {}) {
  const account = await createAccount();
  if (isPaid) await createPaidWorkspace(account);
  await openOffer(phone);
  await pressButton('Sign in to start');
  await signInByCode(account.email);
  await screen.findByText('Family plan');
  return phone;
}

async function startPausedMove() {
  const phone = await openOfferSignedIn({ isPaid: true });
  phone.network.interceptors.uploadChunk = dropRequest;
  await pressButton(MOVE_ACTION);
  await pressButton('Move now');
  await screen.findByText('Paused');
  return phone;
}

test('the offer, the sign-in form and Settings do not initialise Firebase', async () => {
  const phone = createPhone();
  await openOffer(phone);
  await pressButton('Sign in to start');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton('Switch wedding');

  expect(screen.getByText('Only on this device')).toBeOnTheScreen();
  expect(phone.network.clients).toBeNull();
});

test('buying a year and moving gives a family wedding with the same total', async () => {
  await openOfferSignedIn();

  await pressButton('Buy one year');
  await pressButton(MOVE_ACTION);
  await pressButton('Move now');
  await screen.findByText('This wedding is in the cloud');
  await pressButton('Later');

  expect(await findSyncButton('Up to date')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spent: ₹18,500')).toBeOnTheScreen();
});

test.each([
  ['decline', 'The payment was declined. You were not charged.'],
  ['cancel', 'Purchase cancelled. You were not charged.'],
])('the billing outcome "%s" is explained and grants nothing', async (outcome, expectedMessage) => {
  const { services } = await openOfferSignedIn();
  services.billing.outcome = outcome;

  await pressButton('Buy one year');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText(MOVE_ACTION)).toBeNull();
});

test('a paid year that is not recorded yet cannot be bought twice, and arrives by itself', async () => {
  const { network } = await openOfferSignedIn();
  network.interceptors.recordPurchase = dropRequest;
  await pressButton('Buy one year');
  await screen.findByText('Paid. Your year is on its way');
  expect(screen.queryByText('Buy one year')).toBeNull();

  delete network.interceptors.recordPurchase;

  expect(await screen.findByText(MOVE_ACTION)).toBeOnTheScreen();
});

test('restoring records a purchase that the server never received', async () => {
  const { services } = await openOfferSignedIn();
  await services.billing.purchaseYear();

  await pressButton('Restore a purchase');

  expect(await screen.findByText(MOVE_ACTION)).toBeOnTheScreen();
});

test('without billing, the shared reference lets an operator grant the year', async () => {
  const phone = createPhone({ billing: unavailableBilling });
  const { sharedTexts } = (await openOfferSignedIn({ phone })).services;
  await screen.findByText(/^Purchases are unavailable/);
  await pressButton('Request a year');
  await waitFor(() => expect(sharedTexts).toHaveLength(1));

  const [, workspaceId] = sharedTexts[0].split('Reference: ');
  await extendPlan(serverServices.firestore, workspaceId, randomUUID());
  await pressButton('Back');
  await pressButton('Workspace and plan');

  expect(await screen.findByText(MOVE_ACTION)).toBeOnTheScreen();
});

test('an interrupted move finishes after a restart', async () => {
  const phone = await startPausedMove();
  await restartPhone(phone);
  await screen.findByText('Read-only until it finishes');

  delete phone.network.interceptors.uploadChunk;

  expect(await screen.findByText('This wedding is in the cloud')).toBeOnTheScreen();
});

test('cancelling a move makes the local wedding editable again', async () => {
  await startPausedMove();

  await pressButton('Cancel the move');
  await pressButton('Stop the move');
  await pressButton('Back');
  await pressTab('Home');
  await addExpense('1500');

  expect(await screen.findByLabelText('Spent: ₹20,000')).toBeOnTheScreen();
});
