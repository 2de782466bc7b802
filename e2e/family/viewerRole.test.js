// The Viewer role, and role changes that take effect while a screen is open.

import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { callAs } from '../../dev/emulators/server';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { openFromMore } from '../support/appFlows';
import { pressButton, pressTab, waitUntilGone } from '../support/phoneDriver';
import { buildCreation, stampChanges } from './support/batches';
import { launchFamilyApp } from './support/familyApp';
import { createFamily, readRecords } from './support/workspaces';

const WRITE_CONTROL_LABELS = [
  'Edit',
  'Move to trash',
  'Record payment',
  'Add due',
  'Attach contract',
  'Camera',
];

async function openVendorAs(role) {
  const wedding = createWeddingBuilder();
  wedding.createRecord('vendor', { name: 'Annapurna Caterers' });
  const family = await createFamily({ wedding, roles: [role] });
  const { services } = await launchFamilyApp(family, family[role]);
  await pressTab('Vendors');
  await pressButton('Annapurna Caterers');
  await screen.findByText('Statement');
  return { family, services };
}

function listShownWriteControls() {
  return WRITE_CONTROL_LABELS.filter(
    (name) => screen.queryAllByRole('button', { name }).length > 0,
  );
}

test('a Viewer sees no edit or add control on a vendor', async () => {
  await openVendorAs('viewer');

  expect(listShownWriteControls()).toEqual([]);
});

test("a Viewer's write through the API is refused", async () => {
  const { family, services } = await openVendorAs('viewer');
  const { workspaceId, viewer } = family;

  const write = services.cloud.writeBatch({
    workspaceId,
    userId: viewer.userId,
    batchId: randomUUID(),
    operations: [stampChanges(viewer, [buildCreation(family, 'expense')])],
  });

  await expect(write).rejects.toMatchObject({ code: 'permission_denied' });
  expect((await readRecords(workspaceId)).listAll('expense')).toEqual([]);
});

test('an Editor who is made a Viewer loses the controls of the open vendor', async () => {
  const { family } = await openVendorAs('editor');
  expect(listShownWriteControls()).toEqual(WRITE_CONTROL_LABELS);

  await callAs(family.admin, 'changeRole', {
    workspace_id: family.workspaceId,
    member_id: family.editor.userId,
    role: 'viewer',
  });

  await waitUntilGone('Record payment');
  expect(listShownWriteControls()).toEqual([]);
});

test('a Viewer sees the people and the plan without their controls', async () => {
  const family = await createFamily({ roles: ['viewer'] });
  await launchFamilyApp(family, family.viewer);

  await openFromMore('Workspace and plan');

  expect(screen.getByText(family.admin.email)).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Invite|Renew|Restore|Rohan/ })).toBeNull();
});
