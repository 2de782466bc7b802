// The amount and date parsers.

import * as fc from 'fast-check';
import moment from 'moment';
import { formatRupeeDigits } from '../../../domain/money';
import { parseAmountCell } from '../amountCells';
import { resolveDate, splitDateCell } from '../dateCells';

const FUZZ_OPTIONS = { seed: 7, numRuns: 3000 };

function parseDate(cell) {
  return resolveDate(splitDateCell(cell), { windowStart: '2026-05-01' });
}

function buildCellArbitrary(...tokens) {
  const text = fc
    .array(fc.constantFrom(...tokens), { maxLength: 8 })
    .map((parts) => parts.join(''));
  return fc.oneof(text, fc.string({ unit: 'binary' }), fc.double());
}

describe('amounts', () => {
  test.each([
    ['INR 2,450.00', 2450_00, null],
    ['1 20 000', 1_20_000_00, null],
    ['(1,200)', -1200_00, null],
    ['1,200.00-', -1200_00, null],
    ['+75', 75_00, null],
    ['333.3333333', 333_33, null],
    [1.005, 1_01, null],
    [0.1 + 0.2, 30, null],
    ['2,450.00 Dr', 2450_00, 'debit'],
    ['900(Cr)', 900_00, 'credit'],
    ['5.00 CR', 5_00, 'credit'],
    ['1.2 cr', 1_20_00_000_00, null],
  ])('%p is %i paise', (cell, paise, direction) => {
    expect(parseAmountCell(cell)).toEqual({ paise, direction });
  });

  test.each(['12,50', '18.500', '1.85E+04', '$40', '2 x 500', '500 20', '#REF!', '2027-01-05'])(
    '%p is refused',
    (cell) => {
      expect(parseAmountCell(cell)).toBeNull();
    },
  );

  test('"Cr" in a statement is a credit, not a crore', () => {
    expect(parseAmountCell('2 Cr', { isStatement: true })).toEqual({
      paise: 2_00,
      direction: 'credit',
    });
  });

  test("a cell's own unit overrides its column's", () => {
    expect(parseAmountCell('50k', { unit: 'lakh' }).paise).toBe(50_000_00);
  });

  test('any cell gives null or whole paise', () => {
    const cells = buildCellArbitrary(
      '0',
      '19',
      '५',
      ',',
      '.',
      '-',
      '(',
      ')',
      ' ',
      'Dr',
      'cr',
      '₹',
      'L',
    );
    const property = fc.property(cells, fc.constantFrom(null, 'lakh'), (cell, unit) => {
      const { paise } = parseAmountCell(cell, { unit }) ?? { paise: 0 };
      expect(Number.isSafeInteger(paise)).toBe(true);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  test('any amount reads back exactly, as text or as a number', () => {
    const property = fc.property(fc.integer({ min: 1, max: 1e10 }), (paise) => {
      for (const cell of [formatRupeeDigits(paise), paise / 100, `${formatRupeeDigits(paise)} Dr`])
        expect(parseAmountCell(cell).paise).toBe(paise);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});

describe('dates', () => {
  test.each([
    '05/02/2027',
    '5.2.27',
    '2027/2/5',
    '20270205',
    '05FEB2027',
    "5th Feb '27",
    'Friday, February 5, 2027',
    '05-02-2027 18:45:10',
    '2027-02-04T18:30:00.000Z',
    '५ फ़रवरी २०२७',
    '5-Feb',
    46423,
  ])('%p is 5 February 2027', (cell) => {
    expect(parseDate(cell)).toBe('2027-02-05');
  });

  test.each(['30/02/2027', '5/2', 'Feb-27', 'Feb 2027', '5 Fib 2027', 'next week', '#N/A', 12])(
    '%p is refused',
    (cell) => {
      expect(parseDate(cell)).toBeNull();
    },
  );

  test('any cell gives null or a real date', () => {
    const cells = buildCellArbitrary(
      '0',
      '2',
      '31',
      '2027',
      '/',
      '-',
      ' ',
      'feb',
      'मई',
      'T',
      '10:30',
      'Z',
    );
    const property = fc.property(cells, (cell) => {
      expect(moment(parseDate(cell) ?? '2027-01-01', 'YYYY-MM-DD', true).isValid()).toBe(true);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  test('any date reads back from each common spelling', () => {
    const patterns = fc.constantFrom(
      'D/M/YY',
      'DD-MMM-YYYY',
      'ddd, Do MMMM YYYY',
      'MMM D, YYYY h:mm A',
    );
    const property = fc.property(fc.nat(5000), patterns, (dayCount, pattern) => {
      const date = moment('2020-01-01').add(dayCount, 'days');
      expect(parseDate(date.format(pattern))).toBe(date.format('YYYY-MM-DD'));
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});

test.each([
  ['Rs 2.5', { paise: 2_50_000_00, direction: null }],
  ['Rs 800', null],
])('%s among amounts in lakhs reads as %j', (cell, expected) => {
  expect(parseAmountCell(cell, { unit: 'lakh' })).toEqual(expected);
});
