// Two tabs of one browser share one copy and one queue.

import { fillExpense, getByRole, pressButton, waitForSync } from '../../dev/web/webSession';
import { createFamily } from '../family/support/workspaces';
import { closeBrowsers, openTab, openWedding } from './support/browsers';
import {
  addExpense,
  disconnectNetwork,
  getRow,
  listServerExpenses,
  reconnectNetwork,
} from './support/steps';

const INACTIVE_TITLE = 'Toran is open in another tab';

let family;
let firstTab;
let secondTab;

beforeEach(async () => {
  await closeBrowsers();
  family = await createFamily({ roles: [] });
  firstTab = await openWedding(family.admin);
  secondTab = await openTab(firstTab.context());
  await getByRole(secondTab, 'heading', INACTIVE_TITLE).waitFor();
});

test('entries queued offline in two tabs are each stored and sent once', async () => {
  await disconnectNetwork(firstTab);
  await addExpense(firstTab, 'Laddoo', 1200);
  await pressButton(secondTab, 'Use Toran here');
  await expect(getByRole(firstTab, 'heading', INACTIVE_TITLE)).toBeVisible();
  await addExpense(secondTab, 'Taxi', 300);

  await reconnectNetwork(secondTab);
  await waitForSync(secondTab);
  await pressButton(firstTab, 'Use Toran here');
  await waitForSync(firstTab);

  await expect(getByRole(firstTab, 'group', 'Spent: ₹1,500')).toBeVisible();
  expect((await listServerExpenses(family.workspaceId)).sort()).toEqual(['Laddoo', 'Taxi']);
});

test('a tab with unsaved input stays active', async () => {
  await fillExpense(firstTab, 'Laddoo', 1200);

  await pressButton(secondTab, 'Use Toran here');

  await expect(secondTab.getByText(/^The other tab has an entry that is not saved/)).toBeVisible();
  expect(await getByRole(firstTab, 'textbox', 'Description').inputValue()).toBe('Laddoo');
});

test('closing the active tab passes its unsent entry to the other tab', async () => {
  await disconnectNetwork(firstTab);
  await addExpense(firstTab, 'Laddoo', 1200);

  await firstTab.close();

  await expect(getRow(secondTab, 'Laddoo')).toBeVisible();
});
