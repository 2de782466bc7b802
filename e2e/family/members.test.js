// Inviting, changing roles, removing and leaving, through the rendered app.

import { screen } from '@testing-library/react-native';
import { callAs } from '../../dev/emulators/server';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { listStoredWeddings } from '../../src/services/storage/weddingCatalog';
import { openFromMore } from '../support/appFlows';
import { pressButton, pressRadio, typeText } from '../support/phoneDriver';
import { createEmail } from './support/accounts';
import { launchFamilyApp, submitInvitation } from './support/familyApp';
import { createFamily, readCollection } from './support/workspaces';

async function openWorkspaceAs(role, wedding) {
  const family = await createFamily({ wedding, roles: ['editor'] });
  const phone = await launchFamilyApp(family, family[role]);
  await openFromMore('Workspace and plan');
  return { family, ...phone };
}

async function readMember({ workspaceId }, email) {
  return (await readCollection(workspaceId, 'members')).find((member) => member.email === email);
}

test('an invitation can be tied to a person whom the wedding already has', async () => {
  const wedding = createWeddingBuilder();
  const person = wedding.createRecord('person', { name: 'Dadi' });
  const { family } = await openWorkspaceAs('admin', wedding);
  const email = createEmail();

  await pressButton('Invite');
  await typeText('E-mail address', email);
  await pressRadio('Dadi');
  await pressRadio('Viewer');
  await pressButton('Send invitation');

  expect(await screen.findByText('People · 3 of 10')).toBeOnTheScreen();
  expect(await readMember(family, email)).toMatchObject({ person_id: person.id, role: 'viewer' });
});

test('a cancelled invitation no longer counts toward the limit', async () => {
  await openWorkspaceAs('admin');
  await pressButton('Invite');
  await submitInvitation(createEmail(), 'Neha');
  await screen.findByText('People · 3 of 10');

  await pressButton('Neha');
  await pressButton('Cancel invitation');

  expect(await screen.findByText('People · 2 of 10')).toBeOnTheScreen();
});

test('an Admin changes the role of a member', async () => {
  const { family } = await openWorkspaceAs('admin');

  await pressButton(family.editor.email);
  await pressRadio('Viewer');

  await screen.findByText('Editor is now a Viewer');
  expect(await readMember(family, family.editor.email)).toMatchObject({ role: 'viewer' });
});

test('an Admin removes a member', async () => {
  const { family } = await openWorkspaceAs('admin');

  await pressButton(family.editor.email);
  await pressButton('Remove from this wedding');
  await pressButton('Remove');

  expect(await screen.findByText('People · 1 of 10')).toBeOnTheScreen();
});

test('the only Admin cannot give up the role', async () => {
  await openWorkspaceAs('admin');

  await pressButton('Rohan (you)');
  await pressRadio('Editor');
  await pressButton('Change my role');

  expect(await screen.findByText(/^A wedding needs at least one Admin/)).toBeOnTheScreen();
});

test('inviting offline says why it is blocked', async () => {
  const { network } = await openWorkspaceAs('admin');
  await network.setOnline(false);

  await pressButton('Invite');

  expect(screen.getByText(/^This needs an internet connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Send invitation')).toBeNull();
});

test('leaving ends the membership and closes the wedding', async () => {
  const { family } = await openWorkspaceAs('editor');

  await pressButton('Leave this wedding');
  await pressButton('Leave');

  expect(await screen.findByText('Start on this device')).toBeOnTheScreen();
  expect(await readMember(family, family.editor.email)).toMatchObject({ status: 'removed' });
});

test('a removed member is told at once, and can erase their copy', async () => {
  const family = await createFamily({ roles: ['editor'] });
  const { services } = await launchFamilyApp(family, family.editor);
  const input = { workspace_id: family.workspaceId, member_id: family.editor.userId };
  await callAs(family.admin, 'removeMember', input);
  await screen.findByText('You are no longer a member');

  await pressButton('View');
  await pressButton('Remove from this device');
  await pressButton('Remove');

  await screen.findByText('Start on this device');
  expect(await listStoredWeddings(services.keyValueStorage)).toEqual([]);
});
