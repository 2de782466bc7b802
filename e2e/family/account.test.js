// Switching weddings, signing out and deleting the account, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createPaidWorkspace } from '../../dev/emulators/seeding';
import { createWeddingBuilder, storeWedding } from '../../dev/weddingBuilder';
import { listStoredWeddings } from '../../src/services/storage/weddingCatalog';
import { openFromMore } from '../support/appFlows';
import { pressButton, pressTab } from '../support/phoneDriver';
import { createAccount } from './support/accounts';
import {
  addExpense,
  createPhone,
  findSyncButton,
  launchFamilyApp,
  launchPhone,
  queueOfflineExpense,
  signInByCode,
} from './support/familyApp';
import { dropRequest } from './support/SimulatedNetwork';
import { createFamily, readRecords, readWorkspace } from './support/workspaces';

async function startSignOutWithUnsentEntry(phone) {
  const family = await createFamily({ roles: [] });
  await launchFamilyApp(family, family.admin, phone);
  await queueOfflineExpense(phone);
  await openFromMore('Settings');
  await pressButton('Sign out');
  await screen.findByText('Not in the cloud yet: 1 entry');
  return family;
}

async function switchToLocalWedding() {
  const family = await createFamily({ roles: ['viewer'] });
  const phone = createPhone();
  await storeWedding(phone.services.keyValueStorage, createWeddingBuilder({ name: 'Kavya & Dev' }));
  await launchFamilyApp(family, family.viewer, phone);
  await openFromMore('Settings');
  await pressButton('Switch wedding');
  await pressButton('Kavya & Dev');
}

async function startMoveThatCannotFinish() {
  const account = await createAccount();
  await createPaidWorkspace(account);
  const { network } = await launchPhone({ builder: createWeddingBuilder() });
  network.interceptors.finishUpload = dropRequest;
  await openFromMore('Workspace and plan');
  await pressButton('Sign in to start');
  await signInByCode(account.email);
  await pressButton('Move this wedding to the cloud');
  await pressButton('Move now');
  await screen.findByText('Paused');
  await pressButton('Back');
}

async function openMoveSignedOut() {
  await startMoveThatCannotFinish();
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Sign in to family workspace');
  await pressButton('Back');
  await pressButton('Workspace and plan');
}

async function requestDeletion() {
  await openFromMore('Settings');
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

test('a Viewer of a family wedding switches to a local wedding that they can edit', async () => {
  await switchToLocalWedding();

  expect(await screen.findByLabelText('Record payment')).toBeOnTheScreen();
  expect(screen.getByText('Kavya & Dev')).toBeOnTheScreen();
});

test('sign-out warns about an unsent entry, which is sent after the next sign-in', async () => {
  const phone = createPhone();
  const family = await startSignOutWithUnsentEntry(phone);
  await pressButton('Sign out');
  await screen.findByText('Start on this device');

  await phone.network.setOnline(true);
  await pressButton('Sign in to family workspace');
  await signInByCode(family.admin.email);
  await pressButton('Meera & Arjun');

  await findSyncButton('Up to date');
  expect((await readRecords(family.workspaceId)).listAll('expense')).toHaveLength(1);
});

test('a client that cannot store local weddings erases its copy on sign-out, and says so first', async () => {
  const phone = createPhone({ canStoreLocalWeddings: false });
  await startSignOutWithUnsentEntry(phone);
  expect(screen.getByText('This will be lost if you go on now.')).toBeOnTheScreen();

  await pressButton('Sign out');

  await screen.findByText('Sign in to family workspace');
  expect(await listStoredWeddings(phone.services.keyValueStorage)).toEqual([]);
});

test('the only Admin of a shared wedding must hand over before deleting the account', async () => {
  const family = await createFamily({ roles: ['editor'] });
  await launchFamilyApp(family, family.admin);

  await requestDeletion();

  expect(await screen.findByText(/^You are the only Admin of Meera & Arjun/)).toBeOnTheScreen();
});

test('a sole member keeps the wedding on the phone when the account is deleted', async () => {
  const wedding = createWeddingBuilder();
  wedding.createRecord('expense', { amount_paise: 18_500_00 });
  const family = await createFamily({ wedding, roles: [] });
  await launchFamilyApp(family, family.admin);

  await requestDeletion();

  await screen.findByText('Your account has been deleted');
  expect(screen.getByLabelText('Spent: ₹18,500')).toBeOnTheScreen();
  expect(await readWorkspace(family.workspaceId)).toBeUndefined();
});

test('deleting the account from a local wedding returns to its Settings, signed out', async () => {
  await switchToLocalWedding();

  await requestDeletion();

  await screen.findByText('Your account has been deleted');
  expect(await screen.findByText('Sign in to family workspace')).toBeOnTheScreen();
});

test('a paused move says so when another account signs in', async () => {
  await openMoveSignedOut();

  await pressButton('Sign in');
  await signInByCode((await createAccount()).email);

  expect(await screen.findByText(/^Another account started the move/)).toBeOnTheScreen();
});

test('after signing out, a move that cannot finish can be cancelled', async () => {
  await openMoveSignedOut();

  await pressButton('Cancel the move');
  await screen.findByText(/it may already have a copy/);
  await pressButton('Stop the move');
  await pressButton('Back');
  await pressTab('Home');
  await addExpense('1500');

  expect(await screen.findByLabelText('Spent: ₹1,500')).toBeOnTheScreen();
});
