// The spreadsheet import among the browser's history and the sidebar.

import { getByRole, openSection, pressButton } from '../../dev/web/webSession';
import { createFamily } from '../family/support/workspaces';
import { closeBrowsers, openWedding } from './support/browsers';
import { chooseFile } from './support/steps';

const CSV_TEXT = 'Date,Description,Category,Amount\n2024-11-05,Dhol players,Music,5100\n';

let page;

async function openPreview() {
  await openSection(page, 'Import');
  const file = { name: 'Kharcha.csv', mimeType: 'text/csv', buffer: Buffer.from(CSV_TEXT) };
  await chooseFile(page, () => pressButton(page, 'Choose a file'), file);
  await pressButton(page, 'Preview rows');
  await getByRole(page, 'button', 'Import 1 expense').waitFor();
}

function isUnloadBlocked() {
  return page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
}

beforeEach(async () => {
  await closeBrowsers();
  page = await openWedding((await createFamily({ roles: [] })).admin);
  await openPreview();
});

test('a CSV file that is picked in the browser is previewed', async () => {
  await expect(page.getByText('Dhol players')).toBeVisible();
});

test('the back arrow returns from the preview to the columns', async () => {
  await pressButton(page, 'Back');

  await expect(getByRole(page, 'button', 'Preview rows')).toBeVisible();
});

test('an import stops blocking a reload once it is left', async () => {
  expect(await isUnloadBlocked()).toBe(true);

  await openSection(page, 'Expenses');
  await getByRole(page, 'heading', 'Expenses').waitFor();

  expect(await isUnloadBlocked()).toBe(false);
});

test('an earlier preview unticks the rows that a later import saved', async () => {
  await openSection(page, 'Expenses');
  await openPreview();
  await pressButton(page, 'Import 1 expense');
  await page.getByText(/ imported$/).waitFor();

  await page.evaluate(() => history.go(-2));

  await expect(getByRole(page, 'button', 'No rows ticked')).toBeVisible();
});
