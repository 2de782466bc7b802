// What a Viewer and a lapsed plan allow.

import { fillExpense, getByRole, openSection, pressButton } from '../../dev/web/webSession';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { createFamily, expirePlan } from '../family/support/workspaces';
import { closeBrowsers, openWedding } from './support/browsers';
import { getRow } from './support/steps';

const EDIT_CONTROL_NAME = /^(Add|Edit|Record|Withdraw|Move to trash|Attach)\b/;

let family;
let page;

beforeAll(async () => {
  const wedding = createWeddingBuilder();
  wedding.createRecord('expense', { description: 'Marigolds', amount_paise: 4000_00 });
  family = await createFamily({ wedding, roles: ['viewer'] });
});

describe('a Viewer', () => {
  beforeAll(async () => {
    page = await openWedding(family.viewer);
  });
  afterAll(closeBrowsers);

  test.each(['Dashboard', 'Expenses', 'Payments', 'Cash', 'Vendors', 'Gift book'])(
    'has no control that edits in %s',
    async (section) => {
      await openSection(page, section);

      await expect(getByRole(page, 'button', 'Search')).toBeVisible();
      expect(await getByRole(page, 'button', EDIT_CONTROL_NAME).count()).toBe(0);
    },
  );

  test('opens an expense, which has no control that edits', async () => {
    await openSection(page, 'Expenses');
    await getRow(page, 'Marigolds').click();

    await expect(getByRole(page, 'heading', 'Marigolds')).toBeVisible();
    await getByRole(page, 'button', /^Added by/).waitFor();
    expect(await getByRole(page, 'button', EDIT_CONTROL_NAME).count()).toBe(0);
  });

  test('has no link to Import', async () => {
    expect(await getByRole(page, 'link', 'Import').count()).toBe(0);
  });

  test('cannot open a form by its URL', async () => {
    await page.goto('/edit/expense');

    await expect(getByRole(page, 'heading', 'You can view, but not change')).toBeVisible();
  });
});

describe('a lapsed plan', () => {
  beforeAll(async () => {
    await expirePlan(family.workspaceId);
    page = await openWedding(family.admin);
  });

  test('shows its banner, which points to the phone for renewal', async () => {
    await expect(page.getByText(/^Read-only since/)).toBeVisible();

    await pressButton(page, 'Renew');

    await expect(page.getByText('Renew it in the Toran app on your phone.')).toBeVisible();
  });

  test('refuses a save and keeps the input', async () => {
    await openSection(page, 'Expenses');
    await fillExpense(page, 'Laddoo', 1200);

    await page.keyboard.press('Enter');

    await expect(page.getByText(/^Not saved: the family plan has ended/)).toBeVisible();
    expect(await getByRole(page, 'textbox', 'Description').inputValue()).toBe('Laddoo');
  });
});
