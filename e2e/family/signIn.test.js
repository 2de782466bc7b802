// Signing in by e-mailed code and reaching a wedding, through the rendered app.

import { screen, waitFor } from '@testing-library/react-native';
import { callAs, serverServices } from '../../dev/emulators/server';
import { getSignInReference } from '../../functions/src/accounts/signIn';
import { pressButton, typeText } from '../support/phoneDriver';
import { createEmail } from './support/accounts';
import { writeDocument } from './support/documents';
import {
  findSyncButton,
  launchFamilyApp,
  launchPhone,
  requestCode,
  restartPhone,
  signInByCode,
} from './support/familyApp';
import { listMessages } from './support/mailbox';
import { createFamily } from './support/workspaces';

async function openSignIn() {
  const phone = await launchPhone();
  await pressButton('Sign in to family workspace');
  return phone;
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

async function signInWithInvitation() {
  const { admin, workspaceId } = await createFamily({ roles: [] });
  const invitation = { email: createEmail(), display_name: 'Neha', role: 'editor' };
  await callAs(admin, 'inviteMember', { workspace_id: workspaceId, ...invitation });
  await openSignIn();
  await signInByCode(invitation.email);
}

async function openWeddingOffline() {
  const family = await createFamily({ roles: [] });
  const phone = await openSignIn();
  await signInByCode(family.admin.email);
  await screen.findByText('Meera & Arjun');
  await phone.network.setOnline(false);
  await pressButton('Meera & Arjun');
  await screen.findByText('Waiting for a connection');
  return phone;
}

test('an account with no wedding is told which address to have invited', async () => {
  const email = createEmail();
  await openSignIn();

  await signInByCode(email);

  expect(await screen.findByText(`Ask the wedding’s Admin to invite ${email}.`)).toBeOnTheScreen();
});

test('accepting an invitation opens the wedding', async () => {
  await signInWithInvitation();

  await pressButton('Accept and open');

  expect(await findSyncButton('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Meera & Arjun')).toBeOnTheScreen();
});

test('declining an invitation leaves the account with no wedding', async () => {
  await signInWithInvitation();

  await pressButton('Decline');
  await pressButton('Decline invitation');

  expect(await screen.findByText('No family wedding yet')).toBeOnTheScreen();
});

test('wrong codes count down to a 15-minute lock', async () => {
  await openSignIn();
  const wrongCode = getWrongCode(await requestCode(createEmail()));

  for (const remainingAttempts of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await typeText('6-digit code', wrongCode);
    await screen.findByText(`That code is not right. ${remainingAttempts} left.`);
  }
  await typeText('6-digit code', wrongCode);

  expect(
    await screen.findByText('Too many wrong codes. Try again in 15 minutes.'),
  ).toBeOnTheScreen();
});

test('an expired code asks for a new one', async () => {
  const email = createEmail();
  await openSignIn();
  const code = await requestCode(email);
  await writeDocument(getSignInReference(serverServices, email), { expires_at_ms: 0 });

  await typeText('6-digit code', code);

  expect(await screen.findByText('That code has expired. Send a new one.')).toBeOnTheScreen();
});

test('another code can be sent after 30 seconds', async () => {
  const email = createEmail();
  await openSignIn();
  await requestCode(email);
  expect(screen.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();

  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await screen.findByText('Send a new code').finally(() => clockSpy.mockRestore());
  await pressButton('Send a new code');

  await waitFor(async () => expect(await listMessages(email)).toHaveLength(2));
});

test('a code typed while the server is unreachable is kept for a retry', async () => {
  const { network } = await openSignIn();
  const code = await requestCode(createEmail());
  await network.setOnline(false);
  await typeText('6-digit code', code);
  await screen.findByText('Toran could not be reached. Check your connection and try again.');

  await network.setOnline(true);
  await pressButton('Sign in');

  expect(await screen.findByText('No family wedding yet')).toBeOnTheScreen();
});

test('the first download shows no amounts offline, and finishes after reconnecting', async () => {
  const { network } = await openWeddingOffline();
  expect(screen.queryByText(/₹/)).toBeNull();

  await network.setOnline(true);

  expect(await findSyncButton('Up to date')).toBeOnTheScreen();
});

test('an unfinished download can be closed', async () => {
  await openWeddingOffline();

  await pressButton('Close');

  expect(await screen.findByText('Start on this device')).toBeOnTheScreen();
});

test('the session survives a restart while offline', async () => {
  const family = await createFamily({ roles: [] });
  const phone = await launchFamilyApp(family, family.admin);

  await phone.network.setOnline(false);
  await restartPhone(phone);

  expect(await findSyncButton('Offline')).toBeOnTheScreen();
});

test('a session that ends outside the app closes the wedding and says so', async () => {
  const family = await createFamily({ roles: [] });
  const { services } = await launchFamilyApp(family, family.admin);

  await services.cloud.signOut();

  expect(await screen.findByText('Start on this device')).toBeOnTheScreen();
  expect(screen.getByText('You have been signed out')).toBeOnTheScreen();
});

test('a sheet that is open when the session ends closes with its wedding', async () => {
  const family = await createFamily({ roles: [] });
  const { services } = await launchFamilyApp(family, family.admin);
  await pressButton('Add expense');
  await pressButton(/^Vendor: /);
  await screen.findByRole('button', { name: 'New vendor' });

  await services.cloud.signOut();

  expect(await screen.findByText('Start on this device')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New vendor' })).toBeNull();
});
