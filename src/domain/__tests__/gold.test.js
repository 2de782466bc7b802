import { calculateGoldPayable, formatGrams, parseGrams, readGoldBill } from '../gold';

test.each([
  ['10.5', 10.5],
  ['10.', 10],
  ['.125', 0.125],
  [' 38.2 gms ', 38.2],
  ['१०.५ ग्राम', 10.5],
  ['10,5', null],
  ['1.2345', null],
  ['1e3', null],
  ['-2', null],
  ['2 kg', null],
  ['.', null],
])('parseGrams reads %j as %p', (text, expected) => {
  expect(parseGrams(text)).toBe(expected);
});

test.each([
  [0, '0'],
  [1, '0.001'],
  [10_500, '10.5'],
  [1_078_400, '1,078.4'],
])('formatGrams writes %i mg as %s', (milligrams, expected) => {
  expect(formatGrams(milligrams)).toBe(expected);
});

test('a partly typed bill counts empty and invalid fields as 0', () => {
  const bill = readGoldBill({
    grams: 2,
    rate_paise_per_g: 6_500_00,
    making_paise: NaN,
    tax_paise: null,
    exchange_paise: -1,
  });

  expect(calculateGoldPayable(bill)).toBe(13_000_00);
});

test('a typed bill over the amount limit is null', () => {
  expect(readGoldBill({ grams: 999_999_999, rate_paise_per_g: 10_00_00_000_00 })).toBeNull();
});
