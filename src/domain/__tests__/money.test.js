import * as fc from 'fast-check';
import { formatCompactRupees, formatRupees, formatSignedRupees, parseRupees } from '../money';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

describe('parseRupees', () => {
  test.each([
    ['1,50,000', 15000000],
    ['150,000', 15000000],
    ['Rs. 110.7/-', 11070],
    ['.47', 47],
    ['1196.11', 119611],
    ['1.5L', 15000000],
    ['1.5 lakh', 15000000],
    ['1.5 Lacs', 15000000],
    ['50k', 5000000],
    ['1.2 cr', 1200000000],
    ['₹५,१००', 510000],
    ['२ लाख', 20000000],
    ['5 ह\u095bार रुपये', 500000],
    ['Rs.47', 4700],
    ['₨ 500', 50000],
    ['INR\u00a02,500', 250000],
    ['  500 rupees  ', 50000],
    ['0', 0],
    ['−₹10,000', -1000000],
  ])('reads %j as %i paise', (text, expectedPaise) => {
    expect(parseRupees(text)).toBe(expectedPaise);
  });

  test.each([
    '12,50',
    '1.2.3',
    '10.999',
    'abc',
    '1e5',
    '',
    '.',
    '₹',
    '5 00',
    '500¹',
    '100-200',
    '9'.repeat(20),
    null,
    undefined,
  ])('returns null for %j', (text) => {
    expect(parseRupees(text)).toBeNull();
  });

  test('returns null for a megabyte of text', () => {
    expect(parseRupees(`1${' '.repeat(1_000_000)}1`)).toBeNull();
  });

  test('returns null or a safe integer for any text', () => {
    const token = fc.constantFrom(...'0159५.,-/ ₹kL', 'Rs.', 'cr', 'लाख');
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: token }));
    const property = fc.property(text, (input) => {
      expect(Number.isSafeInteger(parseRupees(input) ?? 0)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reads back every formatted amount', () => {
    const property = fc.property(fc.oneof(fc.integer(), fc.maxSafeInteger()), (paise) => {
      expect(parseRupees(formatRupees(paise))).toBe(paise);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatRupees', () => {
  test.each([
    [1234567800, '₹1,23,45,678'],
    [7544750, '₹75,447.50'],
    [-1000000, '−₹10,000'],
    [5, '₹0.05'],
    [0, '₹0'],
  ])('formats %i paise as %s', (paise, expectedText) => {
    expect(formatRupees(paise)).toBe(expectedText);
  });

  test('throws for a fraction of a paisa', () => {
    expect(() => formatRupees(10.5)).toThrow('paise must be a safe integer, received 10.5');
  });
});

test('formatSignedRupees marks an inflow with a plus sign', () => {
  expect(formatSignedRupees(10_000_00)).toBe('+₹10,000');
});

test.each([
  [950_00, '₹950'],
  [50_000_00, '₹50K'],
  [99_990_00, '₹1L'],
  [4_22_500_00, '₹4.2L'],
  [-1_20_00_000_00, '−₹1.2Cr'],
])('formatCompactRupees rounds %i paise to %s', (paise, expectedText) => {
  expect(formatCompactRupees(paise)).toBe(expectedText);
});
