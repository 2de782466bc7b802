// URLs, history, dialogs, the keyboard, tables and the narrow layout.

import range from 'lodash/range';
import {
  CONTEXT_OPTIONS,
  fillExpense,
  fillField,
  getByRole,
  openSection,
  pressButton,
} from '../../dev/web/webSession';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { createFamily } from '../family/support/workspaces';
import { openWedding } from './support/browsers';
import { getRow, listRowTitles } from './support/steps';

const GIFT_COUNT = 120;
const DISCARD_TITLE = 'Discard what you entered?';

let page;

beforeAll(async () => {
  const wedding = createWeddingBuilder();
  for (const number of range(1, GIFT_COUNT + 1))
    wedding.createRecord('gift', { guest: `Guest ${number}`, amount_paise: (1000 - number) * 100 });
  page = await openWedding((await createFamily({ wedding, roles: [] })).admin);
});

beforeEach(() => page.setViewportSize(CONTEXT_OPTIONS.viewport));

test('pages are served with a policy that allows only the client’s own scripts', async () => {
  const response = await page.goto('/gifts');

  expect(response.headers()['content-security-policy']).toContain("script-src 'self';");
});

test('a column header sorts the whole table', async () => {
  await page.goto('/gifts');

  await pressButton(page, 'Amount');

  expect((await listRowTitles(page)).slice(0, 2)).toEqual(['Guest 1', 'Guest 2']);
});

test('a long table renders only the rows near the viewport, down to the last', async () => {
  await page.goto('/gifts');
  await pressButton(page, 'Guest');

  await page.mouse.wheel(0, 100_000);

  await expect(getByRole(page, 'link', `Guest ${GIFT_COUNT}`)).toBeVisible();
  expect((await listRowTitles(page)).length).toBeLessThan(GIFT_COUNT / 3);
});

describe('after Back from a record to a filtered table', () => {
  beforeEach(async () => {
    await page.goto('/gifts');
    await page.getByRole('searchbox').fill('Guest 77');
    await getRow(page, 'Guest 77').click();
    await page.waitForURL('**/gifts/*');
    await page.goBack();
    await page.getByRole('searchbox').waitFor();
  });

  test('the table keeps its filter', async () => {
    expect(await page.getByRole('searchbox').inputValue()).toBe('Guest 77');
  });

  test('Forward returns to the record', async () => {
    await page.goForward();

    await expect(getByRole(page, 'heading', 'Guest 77')).toBeVisible();
  });
});

test('a reload keeps the record and the history behind it', async () => {
  await page.goto('/gifts');
  await pressButton(page, 'Guest');
  await getByRole(page, 'link', 'Guest 1').press('Enter');
  await page.waitForURL('**/gifts/*');

  await page.reload();
  await expect(getByRole(page, 'heading', 'Guest 1')).toBeVisible();

  await page.goBack();
  await expect(getByRole(page, 'table', 'Gift book')).toBeVisible();
});

test('Back closes the confirmation of the page that it leaves', async () => {
  await page.goto('/gifts');
  await getRow(page, /Guest \d/)
    .first()
    .click();
  await pressButton(page, 'Move to trash');
  await page.getByRole('dialog').waitFor();

  await page.goBack();

  await expect(getByRole(page, 'table', 'Gift book')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a phone-only screen has no URL', async () => {
  await page.goto('/Backup');

  await expect(getByRole(page, 'heading', 'There is no such page')).toBeVisible();
});

test.each(['/gifts/unknown', '/edit/payment?vendorId=unknown', '/edit/expense?copyId=unknown'])(
  '%s says that its record is missing',
  async (path) => {
    await page.goto(path);

    await expect(getByRole(page, 'heading', 'This entry is not here')).toBeVisible();
  },
);

test('Escape closes an untouched form and returns the focus to its button', async () => {
  await page.goto('/gifts');
  await pressButton(page, 'Add gift');
  await getByRole(page, 'dialog', 'Add gift').waitFor();

  await page.keyboard.press('Escape');

  await expect(getByRole(page, 'button', 'Add gift').and(page.locator(':focus'))).toBeVisible();
});

test.each([
  ['Escape', () => page.keyboard.press('Escape')],
  ['Back', () => page.goBack()],
])('%s asks before discarding typed input', async (name, leaveForm) => {
  await page.goto('/');
  await fillExpense(page, 'Laddoo', 1200);

  await leaveForm();
  await pressButton(getByRole(page, 'dialog', DISCARD_TITLE), 'Keep editing');

  await page.waitForURL('/edit/expense');
  expect(await getByRole(page, 'textbox', 'Description').inputValue()).toBe('Laddoo');
});

test('Enter saves right after a category is clicked', async () => {
  await page.goto('/edit/expense');
  await fillField(page, 'Amount', '777');
  await getByRole(page, 'radio', 'Venue').click();

  await page.keyboard.press('Enter');

  await expect(getRow(page, '₹777')).toBeVisible();
});

test('a date typed in the picker fills the form without saving it', async () => {
  await page.goto('/');
  await fillExpense(page, 'Laddoo', 1200);
  await pressButton(page, 'Date: Today');

  await page.locator('input[type=date]').fill('2024-11-05');
  await expect(page).toBeAccessible();
  await page.keyboard.press('Enter');

  await expect(getByRole(page, 'button', 'Date: Tue 5 Nov 2024')).toBeVisible();
});

test('a long list of options is answered from the keyboard, and the focus comes back', async () => {
  await page.goto('/edit/vendor');
  await pressButton(page, /^Category: /);
  await page.getByRole('searchbox').waitFor();

  await page.keyboard.type('musi');
  await page.keyboard.press('Enter');

  await expect(
    getByRole(page, 'button', 'Category: Music').and(page.locator(':focus')),
  ).toBeVisible();
});

test('at 360 px the drawer opens a section, whose table fits the window', async () => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');

  await pressButton(page, 'Menu');
  await openSection(page, 'Gift book');

  const { x, width } = await getByRole(page, 'table', 'Gift book').boundingBox();
  expect(x + width).toBeLessThanOrEqual(360);
  await expect(page.getByRole('navigation')).toBeHidden();
});
