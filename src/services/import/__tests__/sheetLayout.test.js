// Footers, unit titles, merged cells and letters lost in saving.

import { buildWorkbookFile } from '../../../../dev/sampleSpreadsheets';
import { listTickedPaise, listWarningCodes, previewFile } from './support/importing';

function previewLines(...lines) {
  return previewFile('expense', lines.join('\n'));
}

describe('footers', () => {
  const LINES = ['Item,Amount', 'Dhol,900', 'Total,900'];

  test.each(['Budget', 'Balance', 'Remaining budget', 'Pending:', 'बजट', 'बाकी', 'शेष राशि'])(
    '%p under the total is skipped',
    async (label) => {
      const { skipCodes } = await previewLines(...LINES, '', `${label},5000`);

      expect(skipCodes).toEqual(['total', 'empty', 'summary']);
    },
  );

  test('any other undated row under the last total starts unticked', async () => {
    const preview = await previewLines(...LINES, 'Papa’s share,450');

    expect(listWarningCodes(preview)).toEqual([null, 'belowTotal']);
  });

  test('a dated row under the last total is an entry', async () => {
    const preview = await previewLines(
      'Date,Item,Amount',
      '20/01/27,Dhol,900',
      ',Total,900',
      '21/01/27,Tea,80',
    );

    expect(listTickedPaise(preview)).toEqual([900_00, 80_00]);
  });

  test('a section between two totals holds entries', async () => {
    const preview = await previewLines(...LINES, 'Tea,80', 'Total,80');

    expect(listTickedPaise(preview)).toEqual([900_00, 80_00]);
  });

  test('a budget row with no total above it starts unticked', async () => {
    const preview = await previewLines('Item,Amount', 'Budget,5000', 'Tent balance,900');

    expect(listWarningCodes(preview)).toEqual(['possibleTotal', null]);
  });
});

describe('summary blocks', () => {
  const ENTRY_LINES = ['Item,Amount', 'Dhol,900', 'Tea,100'];
  const BLOCK_LINES = ['Papa,700', 'Mummy,300', 'Total,1000'];

  test.each([
    ['a total', ['Total,1000', 'By person,']],
    ['an empty row', ['']],
  ])('a block that repeats the sum after %s starts unticked', async (_, separatorLines) => {
    const preview = await previewLines(...ENTRY_LINES, ...separatorLines, ...BLOCK_LINES);

    expect(listWarningCodes(preview)).toEqual([null, null, 'summaryBlock', 'summaryBlock']);
  });

  test('a second summary block starts unticked too', async () => {
    const categoryLines = ['Music,900', 'Food,100', 'Total,1000'];

    const preview = await previewLines(...ENTRY_LINES, '', ...categoryLines, ...BLOCK_LINES);

    expect(listTickedPaise(preview)).toEqual([900_00, 100_00]);
  });

  test('a block of the payers above starts unticked even when its sum is out of date', async () => {
    const entryLines = ['Item,Amount,Paid by', 'Dhol,900,Papa', 'Tea,150,Mummy', 'Total,1050'];

    const preview = await previewLines(...entryLines, ...BLOCK_LINES);

    expect(listTickedPaise(preview)).toEqual([900_00, 150_00]);
  });

  test('a section that repeats the items above at other amounts holds entries', async () => {
    const preview = await previewLines(
      'Item,Amount,Paid by',
      'Dhol,900,Papa',
      'Tea,100,Mummy',
      'Total,1000',
      'Tea,80',
      'Total,80',
    );

    expect(listTickedPaise(preview)).toEqual([900_00, 100_00, 80_00]);
  });

  test('a dated section with the same sum holds entries', async () => {
    const preview = await previewLines(
      'Date,Item,Amount',
      '20/01/27,Dhol,900',
      ',Total,900',
      '21/01/27,Tent,900',
      ',Total,900',
    );

    expect(listTickedPaise(preview)).toEqual([900_00, 900_00]);
  });
});

describe('units', () => {
  test.each([
    ['Wedding costs (all amounts in lakhs)', 5_50_000_00],
    ['₹ in lacs', 5_50_000_00],
    ['Costs (Rs. lakh)', 5_50_000_00],
    ['सभी रकम लाख में', 5_50_000_00],
    ["Figures in '000", 5500_00],
    ['Amounts in lakhs 26-27', 5_50_000_00],
    ["Amounts in thousands ('000)", 5500_00],
    ['Budget 45 lakh', 5_50],
    ['Budget in lakhs: 45', 5_50_000_00],
    ['Budget in lakhs: 4', 5_50],
    ['45 लाख में शादी', 5_50],
  ])('under the title %p, 5.5 is %i paise', async (title, expectedPaise) => {
    const preview = await previewLines(`${title},`, 'Item,Amount', 'Hall,5.5');

    expect(listTickedPaise(preview)).toEqual([expectedPaise]);
  });

  test('rupee amounts under a title in lakhs stay rupees, with a notice', async () => {
    const preview = await previewLines('Budget (lakhs),25', 'Item,Amount', 'Hall,500000', 'Tea,80');

    expect(listTickedPaise(preview)).toEqual([5_00_000_00, 80_00]);
    expect(preview.notices).toContainEqual({ code: 'unit.rupee', header: 'Budget (lakhs)' });
  });

  test('one large number does not cancel the unit', async () => {
    const preview = await previewLines('In lakhs,', 'Item,Amount', 'Tent,5.5', 'Palace,120');

    expect(listTickedPaise(preview)).toEqual([5_50_000_00, 1_20_00_000_00]);
  });

  test('an entry with no amount is not a footnote', async () => {
    const preview = await previewLines('Item,Amount', 'Tea,80', 'Bangles (lac),');

    expect(listTickedPaise(preview)).toEqual([80_00]);
  });

  test('a footnote gives the unit too', async () => {
    const preview = await previewLines('Item,Amount', 'Hall,5.5', 'All amounts in lakhs,');

    expect(listTickedPaise(preview)).toEqual([5_50_000_00]);
  });
});

describe('merged cells', () => {
  function previewMerged(kind, rows, mergedRanges) {
    return previewFile(
      kind,
      buildWorkbookFile({ Notes: [['Ideas']], List: { rows, mergedRanges } }),
    );
  }

  test('a date, event, payer, mode and category apply to every row that they span', async () => {
    const rows = [
      ['Date', 'Function', 'Paid by', 'Mode', 'Category', 'Item', 'Amount'],
      ['20/01/27', 'Haldi', 'Papa', 'Cash', 'Decor', 'Flowers', 200],
      [null, null, null, null, null, 'Tent', 800],
    ];

    const { entries } = await previewMerged('expense', rows, [
      'A2:A3',
      'B2:B3',
      'C2:C3',
      'D2:D3',
      'E2:E3',
    ]);

    expect(entries[1]).toMatchObject({
      date: '2027-01-20',
      mode: 'cash',
      links: { event: { name: 'Haldi' }, payer: { name: 'Papa' }, category: { name: 'Decor' } },
    });
  });

  test.each([
    ['expense', ['Item', 'Amount']],
    ['gift', ['Name', 'Gift']],
  ])('a merged amount of kind %s counts once', async (kind, header) => {
    const preview = await previewMerged(kind, [header, ['One', 500], ['Two']], ['B2:B3']);

    expect(listTickedPaise(preview)).toEqual([500_00]);
  });

  test('an unlabelled subtotal inside a merged category is not an entry', async () => {
    const rows = [
      ['Category', 'Item', 'Amount'],
      ['Decor', 'Tent', 800],
      [null, null, 800],
    ];

    expect((await previewMerged('expense', rows, ['A2:A3'])).skipCodes).toEqual(['amountOnly']);
  });

  test('a merged vendor has one contract and every payment', async () => {
    const rows = [
      ['Vendor', 'Total', 'Paid'],
      ['Sur Band', 900, 200],
      [null, null, 300],
    ];

    const { entries } = await previewMerged('vendor', rows, ['A2:A3', 'B2:B3']);

    expect(entries).toMatchObject([{ amountPaise: 900_00, advancePaise: 500_00 }]);
  });
});

describe('question marks from a non-Unicode CSV', () => {
  test('a lost name starts unticked, and a notice names the cause', async () => {
    const preview = await previewFile('gift', 'Name,Amount\n???? ??,5100');

    expect(listWarningCodes(preview)).toEqual(['lostLetters']);
    expect(preview.notices).toContainEqual({ code: 'lostLetters', count: 1 });
  });

  test('a lost rupee sign is skipped with that cause', async () => {
    expect((await previewLines('Item,Amount', 'Dhol,?900')).skipCodes).toEqual(['lostLetters']);
  });

  test('a typed question is ordinary text', async () => {
    expect(listWarningCodes(await previewLines('Item,Amount', 'Dhol??,900'))).toEqual([null]);
  });
});
