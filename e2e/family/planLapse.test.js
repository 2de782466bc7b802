// A lapsed plan and its renewal, through the rendered app.

import { screen, waitFor } from '@testing-library/react-native';
import { openFromMore } from '../support/appFlows';
import { pressButton, waitUntilGone } from '../support/phoneDriver';
import { addExpense, findSyncButton, launchFamilyApp } from './support/familyApp';
import { createFamily, expirePlan, readRecords } from './support/workspaces';

const READ_ONLY_BANNER = /^Read-only since /;

async function launchLapsedFamily() {
  const family = await createFamily({ roles: [] });
  const { services } = await launchFamilyApp(family, family.admin);
  await expirePlan(family.workspaceId);
  await screen.findByText(READ_ONLY_BANNER);
  return { workspaceId: family.workspaceId, services };
}

test('after the expiry an expense is refused with a read-only banner', async () => {
  const { workspaceId } = await launchLapsedFamily();

  await addExpense('7000');

  expect(screen.getByText(/^Not saved: the family plan has ended/)).toBeOnTheScreen();
  expect(screen.getByText(READ_ONLY_BANNER)).toBeOnTheScreen();
  expect((await readRecords(workspaceId)).listAll('expense')).toEqual([]);
});

test('after the expiry a PDF still exports', async () => {
  const { services } = await launchLapsedFamily();
  await openFromMore('Reports');
  await pressButton('Budget vs actual');
  await pressButton('Share as PDF');

  await waitFor(() => expect(services.sharedPdfs).toHaveLength(1));
  expect(services.sharedPdfs[0].html).toContain('45,00,000');
});

test('renewing from the banner restores writes', async () => {
  const { workspaceId } = await launchLapsedFamily();
  await pressButton('Renew');
  await pressButton('Renew one year');
  await waitUntilGone(READ_ONLY_BANNER);
  await pressButton('Back');

  await addExpense('7000');

  await findSyncButton('Up to date');
  expect((await readRecords(workspaceId)).listAll('expense')).toMatchObject([
    { amount_paise: 7_000_00 },
  ]);
});
