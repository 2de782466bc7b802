// Saving an import: duplicates, operation limits, and arbitrary tables.

import * as fc from 'fast-check';
import times from 'lodash/times';
import { buildCsvFile, buildExpenseRows } from '../../../../dev/sampleSpreadsheets';
import { FIELDS_BY_KIND, IMPORT_KINDS } from '../importFields';
import { createBuilder, importFile, previewFile } from './support/importing';

test.each([
  ['expense', 'Date,Item,Amount\n20/01/2027,Dhol,900'],
  ['expense', 'Item,Amount\nDhol,900'],
  ['vendor', 'Vendor,Contract,Advance\nSur Band,900,100'],
  ['gift', 'Guest,Amount,Gift\nNani,501,\nMr Rao,,Clock'],
])('importing %s file %# again on a later day ticks nothing', async (kind, text) => {
  const builder = await importFile(kind, text);
  builder.setTime('2027-03-20T06:00:00Z');

  const { rows } = await previewFile(kind, text, { builder });

  expect(new Set(rows.map(({ warning }) => warning?.code))).toEqual(new Set(['duplicate']));
});

test('an interrupted import resumes with exactly the unsaved rows', async () => {
  const file = buildCsvFile([
    ['No', 'Item', 'Amount'],
    ...times(150, (index) => [index, 'Auto', 50]),
  ]);
  const { builder, batches } = await previewFile('expense', file);
  builder.submitOperation(batches[0].operation);

  await importFile('expense', file, { builder });

  expect(builder.records.listAll('expense')).toHaveLength(150);
});

test("a debit with a vendor payment's date and amount starts unticked", async () => {
  const builder = createBuilder();
  const vendor_id = builder.createRecord('vendor', { name: 'Sur Band' }).id;
  builder.createRecord('payment', { vendor_id, date: '2027-01-20', amount_paise: 900_00 });

  const { rows } = await previewFile('expense', 'Date,Narration,Debit\n20/01/27,NEFT,900', {
    builder,
  });

  expect(rows[0].warning).toEqual({ code: 'similar', title: 'Sur Band' });
});

test('a row that repeats an earlier one starts unticked', async () => {
  const { rows } = await previewFile('expense', 'Item,Amount\nDhol,900\ndhol,900');

  expect(rows.map(({ warning }) => warning)).toEqual([null, { code: 'repeatedRow', rowNumber: 2 }]);
});

test.each([
  ['expense', 'many rows', buildExpenseRows(450)],
  [
    'expense',
    'long notes',
    [['Item', 'Amount'], ...times(90, (index) => ['ख'.repeat(2000), index + 1])],
  ],
  [
    'vendor',
    'three changes a row',
    [
      ['Vendor', 'Contract', 'Advance', 'Due date'],
      ...times(90, (index) => [`V${index}`, 9, 1, '1 May']),
    ],
  ],
])('an import of kind %s with %s stays within the operation limits', async (kind, _, rows) => {
  const { records } = await importFile(kind, buildCsvFile(rows));

  expect(records.listAll(kind)).toHaveLength(rows.length - 1);
});

test.each(IMPORT_KINDS)('every ticked row of an arbitrary %s table is saved', async (kind) => {
  const TYPICAL_CELLS = {
    amount: ['500', '1.5L', '-20', '0', '', '9 cr', '40 Dr'],
    date: ['05/02/2027', '2/14/27', '3 Nov', ''],
    mode: ['cash', 'GPay', ''],
    direction: ['DR', 'CR', ''],
    status: ['Paid', 'Failed', 'Pending', ''],
    name: ['Nani', 'Gold', 'cash', '?', 'x'.repeat(120), ''],
    note: ['Dhol', '=1+1', '501', '__proto__', 'y'.repeat(1500), ''],
  };
  const fields = Object.values(FIELDS_BY_KIND[kind]);
  const cellArbitraries = fields.map(({ type }) =>
    fc.oneof({ weight: 12, arbitrary: fc.constantFrom(...TYPICAL_CELLS[type]) }, fc.string()),
  );
  const property = fc.asyncProperty(fc.array(fc.tuple(...cellArbitraries)), async (rows) => {
    const file = buildCsvFile([fields.map(({ headers }) => headers[0]), ...rows]);
    const { builder, batches, entries } = await previewFile(kind, file);
    for (const { operation } of batches) builder.submitOperation(operation);
    expect(builder.records.listAll(kind)).toHaveLength(entries.length);
  });
  await fc.assert(property, { seed: 7, numRuns: 150 });
});
