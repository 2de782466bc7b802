// Importing spreadsheets, through the rendered app.

import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildCsvFile, buildWorkbookFile, formatSheetDate } from '../../dev/sampleSpreadsheets';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { launchAsMember, openFromMore } from '../support/appFlows';
import {
  launchApp,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  restartApp,
  runAndSettle,
  selectOption,
} from '../support/phoneDriver';

const DATE = formatSheetDate(-3);
const YEAR = new Date().getFullYear();
const EXPENSE_FILE = buildCsvFile([
  ['Shaadi ka hisaab'],
  ['Date', 'Particulars', 'Category', 'Amount', 'Paid by'],
  [DATE, 'Dhol', 'Music', '4,000', 'Nani'],
  [DATE, 'Rockets', 'Fireworks', 'Rs. 2,500.50', 'Nani'],
  [DATE, 'Turbans', 'Clothes', 'ask Mama', ''],
]);

async function chooseFile(services, file, kindName = 'Expenses') {
  await openFromMore('Import');
  await pressRadio(kindName);
  services.queueDocument(file);
  await pressButton('Choose a file');
}

async function launchWithFile(file, kindName) {
  const services = await launchApp({ builder: createWeddingBuilder() });
  await chooseFile(services, file, kindName);
  return services;
}

test('imported expenses count as spent after a restart', async () => {
  const services = await launchWithFile(EXPENSE_FILE);
  await pressButton('Preview rows');
  await pressButton('Import 2 expenses');
  await screen.findByText('2 expenses imported');

  await restartApp(services);

  expect(await screen.findByLabelText(/^Spent.*₹6,500\.50/)).toBeOnTheScreen();
});

test('an unticked row is left out', async () => {
  await launchWithFile(EXPENSE_FILE);
  await pressButton('Preview rows');
  await pressControl('checkbox', 'Rockets');
  await pressButton('Import 1 expense');
  await pressButton('Done');
  await pressTab('Money');

  expect(screen.getByText('Dhol')).toBeOnTheScreen();
  expect(screen.queryByText('Rockets')).toBeNull();
});

test('each skipped row is shown with its reason', async () => {
  await launchWithFile(EXPENSE_FILE);
  await pressButton('Preview rows');
  await pressTab('Skipped 2');

  expect(screen.getByText('Title above the headings')).toBeOnTheScreen();
  expect(screen.getByText('“ask Mama” is not a clear amount in rupees')).toBeOnTheScreen();
});

test('importing a file again starts with every row unticked', async () => {
  const services = await launchWithFile(EXPENSE_FILE);
  await pressButton('Preview rows');
  await pressButton('Import 2 expenses');
  await pressButton('Done');

  await chooseFile(services, EXPENSE_FILE);
  await pressButton('Preview rows');

  expect(await screen.findAllByText('Already in Toran')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'No rows ticked' })).toBeDisabled();
});

test("a bank statement's debits are previewed once a category is chosen", async () => {
  await launchWithFile(
    buildCsvFile(`Date,Narration,Debit,Credit\n${DATE},POS SILK,640,\n${DATE},PAY,,900`),
  );
  await pressButton('Preview rows');
  await pressRadio('Clothes');

  expect(await screen.findByLabelText('Total: ₹640')).toBeOnTheScreen();
});

test('an ATM withdrawal starts unticked with its reason', async () => {
  await launchWithFile(buildCsvFile(`Date,Narration,Debit\n${DATE},ATM CASH WDL,30000`));
  await pressButton('Preview rows');
  await pressRadio('Other');

  expect(await screen.findByText(/^Cash taken out, not spent/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'No rows ticked' })).toBeDisabled();
});

test('a vendor listed once per instalment is previewed once', async () => {
  const rows = ['Sur Band,Music,80000,15000', 'Sur Band,Music,80000,25000'];
  await launchWithFile(buildCsvFile(['Vendor,Category,Total,Paid', ...rows].join('\n')), 'Vendors');
  await pressButton('Preview rows');

  expect(await screen.findByLabelText('Contracts: ₹80,000')).toBeOnTheScreen();
  expect(screen.getByText(/₹40,000 in 2 payments/)).toBeOnTheScreen();
});

test("a workbook's chosen sheet gives vendors with their advances", async () => {
  const header = ['Vendor', 'Category', 'Contract', 'Advance'];
  const file = buildWorkbookFile({
    Quotes: [header, ['Taal Band', 'Music', 99_000]],
    Booked: [header, ['Sur Band', 'Music', 80_000, 15_000]],
  });
  await launchWithFile(file, 'Vendors');
  await selectOption('Sheet', 'Booked');
  await pressButton('Preview rows');
  await pressButton('Import 1 vendor');
  await pressButton('Done');
  await pressTab('Vendors');
  await pressButton('Sur Band');

  expect(screen.getByLabelText('Still owed: ₹65,000')).toBeOnTheScreen();
});

test('a file with no headings is imported after its columns are chosen', async () => {
  await launchWithFile(buildCsvFile('नानी,२१००\nMr Rao,501'), 'Gifts');
  await pressButton('Preview rows');
  await screen.findByText('Choose the column for “Guest”.');
  await selectOption('Guest', 'Column A');
  await pressButton('Match more columns');
  await selectOption('Amount', 'Column B');
  await pressButton('Preview rows');

  expect(await screen.findByLabelText('Cash gifts: ₹2,601')).toBeOnTheScreen();
});

test('ambiguous dates can be read month first', async () => {
  await launchWithFile(buildCsvFile(`Date,Category,Amount\n02/03/${YEAR},Music,10`));
  await pressButton('Preview rows');
  await pressButton('Read month first');

  expect(await screen.findByText(new RegExp(`^3 Feb ${YEAR} · Music`))).toBeOnTheScreen();
});

test('Back returns from the preview to the columns', async () => {
  await launchWithFile(EXPENSE_FILE);
  await pressButton('Preview rows');
  await pressButton('Back');

  expect(screen.getByText('Check the columns')).toBeOnTheScreen();
});

test('a PDF is refused with the cause', async () => {
  await launchWithFile(buildCsvFile('%PDF-1.7', 'Statement.xls'));

  expect(await screen.findByText(/^This is a PDF, not a spreadsheet/)).toBeOnTheScreen();
});

test('a Windows-1252 file is read after one confirmation', async () => {
  const bytes = new Uint8Array(Buffer.from('Item,Amount\nCafé bill,300', 'latin1'));
  await launchWithFile({ name: 'Book1.csv', bytes });
  await pressButton('Read as Windows text');

  expect(await screen.findByText('Café bill')).toBeOnTheScreen();
});

test('an import that fails on full storage continues once there is space', async () => {
  const services = await launchWithFile(EXPENSE_FILE);
  await pressButton('Preview rows');
  services.keyValueStorage.writeError = new Error('ENOSPC');
  await pressButton('Import 2 expenses');
  await screen.findByText(/storage may be full/);

  services.keyValueStorage.writeError = null;
  await pressButton('Continue importing');

  expect(await screen.findByText('2 expenses imported')).toBeOnTheScreen();
});

test('Stop ends an import after the rows that are being saved', async () => {
  const rows = times(100, (index) => [DATE, `Dhol ${index}`, 'Music', 4000]);
  const { keyValueStorage } = await launchWithFile(
    buildCsvFile([['Date', 'Particulars', 'Category', 'Amount'], ...rows]),
  );
  await pressButton('Preview rows');
  let finishWrite;
  jest
    .spyOn(keyValueStorage, 'setItem')
    .mockImplementationOnce(() => new Promise((resolve) => (finishWrite = resolve)));
  await pressButton('Import 100 expenses');

  await pressButton('Stop');
  await runAndSettle(() => finishWrite());

  expect(await screen.findByText('The import stopped')).toBeOnTheScreen();
  expect(screen.getByText('66 of 100 saved')).toBeOnTheScreen();
});

test('an Editor imports rows of an unknown category under an existing one', async () => {
  await chooseFile(await launchAsMember(createWeddingBuilder(), { role: 'editor' }), EXPENSE_FILE);
  await pressButton('Preview rows');
  await pressButton('Choose category');
  await pressRadio('Other');
  await pressButton('Import 2 expenses');

  expect(await screen.findByText('2 expenses imported')).toBeOnTheScreen();
  expect(screen.queryByText('New categories')).toBeNull();
});

test('a Viewer is not offered an import', async () => {
  await launchAsMember(createWeddingBuilder(), { role: 'viewer' });
  await pressTab('More');

  expect(screen.getByRole('button', { name: 'Reports' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});
