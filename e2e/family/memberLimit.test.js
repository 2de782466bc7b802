// The eleventh person cannot be invited.

import { screen } from '@testing-library/react-native';
import { openFromMore } from '../support/appFlows';
import { pressButton } from '../support/phoneDriver';
import { createEmail } from './support/accounts';
import { launchFamilyApp, submitInvitation } from './support/familyApp';
import { addMember, createFamily, readCollection } from './support/workspaces';

async function openWorkspaceWithMembers(memberCount) {
  const family = await createFamily({ roles: Array(memberCount - 1).fill('viewer') });
  await launchFamilyApp(family, family.admin);
  await openFromMore('Workspace and plan');
  await screen.findByText(`People · ${memberCount} of 10`);
  return family;
}

test('with 10 members, inviting another person is blocked with the full message', async () => {
  await openWorkspaceWithMembers(10);

  await pressButton('Invite');

  expect(screen.getByText('Workspace is full (10)')).toBeOnTheScreen();
  expect(screen.queryByText('Send invitation')).toBeNull();
});

test('the server blocks an invitation when the tenth member joins while the form is open', async () => {
  const family = await openWorkspaceWithMembers(9);
  await pressButton('Invite');
  await addMember(family, 'editor');

  await submitInvitation(createEmail(), 'Neha');

  expect(await screen.findByText('Workspace is full (10)')).toBeOnTheScreen();
  expect(await readCollection(family.workspaceId, 'members')).toHaveLength(10);
});
