// Receipts, downloads, printing and import.

import { readFile } from 'node:fs/promises';
import { read as readWorkbook, utils as sheetUtils } from 'xlsx';
import { openSection, pressButton } from '../../dev/web/webSession';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { MAX_IMAGE_SIDE_PX } from '../../src/services/attachments/imageSize';
import { waitUntil } from '../family/support/waitUntil';
import { createFamily, readRecords } from '../family/support/workspaces';
import { openWedding } from './support/browsers';
import { chooseFile, readBrowserStorage, signOut } from './support/steps';

let family;
let page;
let expensePath;

async function createImage(mimeType, width, height) {
  const dataUrl = await page.evaluate(
    ({ type, size }) => Object.assign(document.createElement('canvas'), size).toDataURL(type),
    { type: mimeType, size: { width, height } },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

async function attachFile(file) {
  await page.goto(expensePath);
  await chooseFile(page, () => pressButton(page, 'Attach a photo or PDF'), file);
}

async function waitForUpload(name) {
  const isUploaded = (attachment) => attachment.name === name && attachment.remote_key;
  await waitUntil(async () =>
    (await readRecords(family.workspaceId)).listAll('attachment').some(isUploaded),
  );
}

beforeAll(async () => {
  const wedding = createWeddingBuilder();
  const expense = wedding.createRecord('expense', {
    description: 'Marigolds',
    amount_paise: 4250_50,
  });
  expensePath = `/expenses/${expense.id}`;
  family = await createFamily({ wedding, roles: ['viewer'] });
  page = await openWedding(family.admin);
});

test.each([
  ['Bill.jpg', 'image/jpeg'],
  ['Bill.png', 'image/png'],
])('an uploaded %s is downscaled and opens in another member’s browser', async (name, mimeType) => {
  await attachFile({ name, mimeType, buffer: await createImage(mimeType, 3000, 1500) });
  await waitForUpload(name);
  const viewerPage = await openWedding(family.viewer, expensePath);

  await pressButton(viewerPage, new RegExp(name));

  const image = viewerPage.getByAltText(name);
  const width = await image.evaluate((element) =>
    element.decode().then(() => element.naturalWidth),
  );
  expect(width).toBe(MAX_IMAGE_SIDE_PX);
  await expect(viewerPage).toBeAccessible();
  await viewerPage.context().close();
});

test('a PDF opens in the page', async () => {
  await attachFile({ name: 'Contract.pdf', mimeType: 'application/pdf', buffer: await page.pdf() });

  await pressButton(page, /Contract\.pdf/);

  await expect(page.locator('iframe[src^="blob:"]')).toBeVisible();
});

test('a file that is not a photo or a PDF is refused', async () => {
  await attachFile({ name: 'Bill.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('<html>') });

  await expect(page.getByText(/could not be read as a photo or a PDF/)).toBeVisible();
});

test('a report downloads as an Excel workbook with numeric amounts', async () => {
  await page.goto('/reports/ledger');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download Excel'),
  ]);

  const { Sheets } = readWorkbook(await readFile(await download.path()));
  const rows = Object.values(Sheets).flatMap((sheet) =>
    sheetUtils.sheet_to_json(sheet, { header: 1 }),
  );
  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
  expect(rows).toContainEqual(expect.arrayContaining(['Marigolds', 4250.5]));
});

test('a report is printed as its own document', async () => {
  await page.goto('/reports/ledger');
  await page.evaluate(() => {
    window.printedText = new Promise((resolve) => {
      const listenForPrint = ({ target }) =>
        target.contentWindow?.addEventListener('beforeprint', () =>
          resolve(target.contentDocument.body.textContent),
        );
      document.addEventListener('load', listenForPrint, true);
    });
  });

  await pressButton(page, 'Print or save PDF');

  expect(await page.evaluate(() => window.printedText)).toMatch(/Marigolds.*₹4,250\.50/s);
});

test('signing out erases the stored files', async () => {
  const buffer = await createImage('image/png', 20, 20);
  await attachFile({ name: 'Memo.png', mimeType: 'image/png', buffer });
  await page.getByText('Memo.png').first().waitFor();
  expect(await readBrowserStorage(page)).toContain('attachments/');

  await openSection(page, 'Settings');
  await signOut(page);

  expect(await readBrowserStorage(page)).not.toContain('attachments/');
});

test('signing out removes the last printed report', async () => {
  const adminPage = await openWedding(family.admin, '/reports/ledger');
  await pressButton(adminPage, 'Print or save PDF');
  await adminPage.locator('iframe').waitFor({ state: 'attached' });

  await openSection(adminPage, 'Settings');
  await signOut(adminPage);

  expect(await adminPage.locator('iframe').count()).toBe(0);
});
