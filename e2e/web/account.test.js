// Signing in, invitations and signing out.

import { getByRole, openSection, pressButton, signIn } from '../../dev/web/webSession';
import { callAs } from '../../dev/emulators/server';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { createEmail } from '../family/support/accounts';
import { addMember, createFamily } from '../family/support/workspaces';
import { closeBrowsers, openBrowser, openWedding } from './support/browsers';
import {
  addExpense,
  corruptStoredWedding,
  disconnectNetwork,
  readBrowserStorage,
  signOut,
} from './support/steps';

let family;
let vendor;

beforeAll(async () => {
  const wedding = createWeddingBuilder();
  vendor = wedding.createRecord('vendor', { name: 'Raja Band' });
  family = await createFamily({ wedding });
});

beforeEach(closeBrowsers);

test('an invited relative signs in with the e-mailed code and accepts the invitation', async () => {
  const email = createEmail();
  const invitation = { email, role: 'editor', display_name: 'Neha' };
  await callAs(family.admin, 'inviteMember', { workspace_id: family.workspaceId, ...invitation });
  const page = await openBrowser();

  await signIn(page, email);
  await pressButton(page, 'Accept and open');

  await expect(getByRole(page, 'group', 'Remaining of ₹45,00,000: ₹45,00,000')).toBeVisible();
});

test('a link opened before sign-in shows its record after sign-in', async () => {
  const page = await openWedding(family.admin, `/vendors/${vendor.id}`);

  await expect(getByRole(page, 'heading', 'Raja Band')).toBeVisible();
  expect(await page.title()).toBe('Raja Band · Vendor · Toran');
});

test('signing out warns about an entry that has not been sent', async () => {
  const page = await openWedding(family.editor);
  await disconnectNetwork(page);
  await addExpense(page, 'Laddoo', 1200);

  await openSection(page, 'Settings');
  await pressButton(page, 'Sign out');

  await expect(page.getByText('Not in the cloud yet: 1 entry')).toBeVisible();
  await expect(page.getByText('This will be lost if you go on now.')).toBeVisible();
});

test('signing out erases the wedding and the session from the browser', async () => {
  const page = await openWedding(family.viewer, '/settings');
  expect(await readBrowserStorage(page)).toContain('Raja Band');

  await signOut(page);

  expect(await readBrowserStorage(page)).not.toMatch(/Raja Band|@example\.com/);
  expect(new URL(page.url()).pathname).toBe('/');
});

test('a damaged copy is downloaded again after signing out and in', async () => {
  const member = await addMember(family, 'editor', 'Mummy');
  const page = await openWedding(member, '/vendors');
  await corruptStoredWedding(page, family.workspaceId);
  await page.reload();

  await signOut(page);
  await signIn(page, member.email);

  await expect(getByRole(page, 'link', 'Raja Band')).toBeVisible();
});
