// Expense sheets and bank statements.

import { buildWorkbookFile } from '../../../../dev/sampleSpreadsheets';
import { calculateTotals } from '../../../domain/totals';
import { importFile, previewFile } from './support/importing';

function previewLines(lines, options) {
  return previewFile('expense', lines.join('\n'), options);
}

function listValues({ entries }, field) {
  return entries.map((entry) => entry[field]);
}

describe('layout', () => {
  test('titles, empty rows, repeated headers and totals are skipped with their reasons', async () => {
    const preview = await previewLines([
      'Wedding expenses',
      '',
      'DATE;Item;Cost (₹)',
      '20/01/2027;Dhol;Rs. 4,000/-',
      'DATE;Item;Cost (₹)',
      '21-Jan-27;Turbans;1.2k',
      ';;5,200',
      ';Grand total;5,200',
    ]);

    expect(listValues(preview, 'amountPaise')).toEqual([4000_00, 1200_00]);
    expect(preview.skipCodes).toEqual(['title', 'empty', 'header', 'amountOnly', 'total']);
  });

  test('an unquoted grouped amount is skipped, not cut short', async () => {
    const preview = await previewLines(['Item,Amount,Note', 'Dhol,900,', 'Tea,80,', 'Tent,1,500,']);

    expect(preview.skipCodes).toEqual(['extraCells']);
  });

  test('a second table with other columns is skipped', async () => {
    const preview = await previewLines(['Item,Amount', 'Dhol,900', 'Name,Phone', 'Raju,2345678']);

    expect(preview.skipCodes).toEqual(['otherTable', 'otherTable']);
  });

  test('a labelled subtotal starts unticked', async () => {
    const { rows } = await previewLines(['Item,Amount', 'Dhol,900', 'Music total,900']);

    expect(rows[1].warning).toEqual({ code: 'possibleTotal' });
  });

  test.each([
    ['Item,Budget amount,Actual amount', 'Tent,9000,7000'],
    ['Expense,Expense', 'Tent,7000'],
    ['विवरण,राशि (रु.)', 'Tent,७०००'],
    ['Item,Amount (in lakhs)', 'Tent,0.07'],
    ['Item,Amount ($),Amount (₹)', 'Tent,84,7000'],
  ])('the headers %p give the description and the rupees spent', async (header, row) => {
    const { entries } = await previewLines([header, row]);

    expect(entries).toMatchObject([{ title: 'Tent', amountPaise: 7000_00 }]);
  });
});

describe('dates', () => {
  test('one month-first date decides the whole column, and the preview says so', async () => {
    const preview = await previewLines(['Date,Amount', '02/03/2027,10', '01/25/2027,20']);

    expect(listValues(preview, 'date')).toEqual(['2027-02-03', '2027-01-25']);
    expect(preview.notices).toEqual([
      { code: 'monthFirst', value: '02/03/2027', date: '2027-02-03' },
    ]);
  });

  test('date cells that a month-first spreadsheet swapped are restored with a notice', async () => {
    const secondOfJanuary = { t: 'n', v: 46389, z: 'm/d/yy' };
    const file = buildWorkbookFile({
      Sheet1: [
        ['Date', 'Amount'],
        [secondOfJanuary, 10],
        ['16/2/2027', 20],
      ],
    });

    const preview = await previewFile('expense', file);

    expect(listValues(preview, 'date')).toEqual(['2027-02-01', '2027-02-16']);
    expect(preview.notices).toMatchObject([{ code: 'swappedDates' }]);
  });

  test.each([
    ['', 'noDate'],
    ['29/02/2027', 'invalidDate'],
    ['15/01/2031', 'dateTooFar'],
    ['27-01-15', 'dateTooOld'],
  ])('the date %p is skipped as %s', async (date, code) => {
    const { skipCodes } = await previewLines(['Date,Item,Amount', `${date},Dhol,900`]);

    expect(skipCodes).toEqual([code]);
  });
});

describe('bank statements', () => {
  test.each([
    [
      'Withdrawal Amount (INR ),Deposit Amount (INR ),Balance (INR )',
      '640.00,0.00,9',
      '0.00,75.00,9',
    ],
    ['DR,CR,BAL', '640,,9', ',75,9'],
    ['Amount,Dr / Cr,Balance,Dr / Cr', '640,DR,9,CR', '75,CR,9,CR'],
    ['Type,Amount', 'Debit,640', 'Credit,75'],
    ['Amount,Balance', '640.00 (Dr),9.00 (Cr)', '2 (Cr),9.00 (Cr)'],
    ['Amount,Closing balance', '-640,9', '75,84'],
  ])('with the columns %p, only the debit is imported', async (header, debit, credit) => {
    const preview = await previewLines([
      'Account name,MRS R RAO',
      `Txn Date,Transaction Remarks,${header}`,
      `18/01/2027,UPI/SWEETS,${debit}`,
      `19/01/2027,INTEREST,${credit}`,
    ]);

    expect(preview.entries).toMatchObject([{ title: 'UPI/SWEETS', amountPaise: 640_00 }]);
    expect(preview.skipCodes).toEqual(['title', 'credit']);
  });
});

describe('names', () => {
  const LINES = [
    'Category,Function,Paid by,Amount',
    'Fireworks,Baraat,Nani,10',
    'FIREWORKS,,nani ,20',
  ];

  test('a default category is matched by its Hindi name or a common synonym', async () => {
    const { entries } = await previewLines(['Category,Amount', 'कपड़े,10', 'Photography,20']);

    expect(entries.map(({ links }) => links.category.name)).toEqual(['Clothes', 'Photos']);
  });

  test('an Admin creates each new name once', async () => {
    const { batches } = await previewLines(LINES);

    expect(batches[0].operation.changes.map(({ fields }) => fields.name)).toEqual([
      'Fireworks',
      'Nani',
      'Baraat',
    ]);
  });

  test('an Editor creates people, but no category or event', async () => {
    const { batches, notices } = await previewLines(LINES, { canEditWedding: false });

    expect(batches[0].operation.changes).toMatchObject([{ entity: 'person' }]);
    expect(notices).toContainEqual({ code: 'unknownEvents', count: 1, names: ['Baraat'] });
  });
});

test('cash lowers cash in hand only when no payer is named', async () => {
  const builder = await importFile(
    'expense',
    'Item,Amount,Mode,Paid by\nTea,80,cash,\nDhol,900,नकद,Nani',
  );

  expect(calculateTotals(builder.records).cashBalancePaise).toBe(-80_00);
});

test('a negative row lowers or cancels the earlier row with its description', async () => {
  const rows = ['Tent,900', 'Dhol,500', 'Tea,80', 'Paan,40', 'Tent,-200', 'Dhol,-500', 'Bus,-10'];

  const preview = await previewLines(['Item,Amount', ...rows]);

  expect(listValues(preview, 'amountPaise')).toEqual([700_00, 80_00, 40_00]);
  expect(preview.skipCodes).toEqual(['reversed', 'refund', 'refund', 'negativeAmount']);
});
