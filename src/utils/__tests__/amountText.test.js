// Amounts as they are typed and spelled out.

import {
  readAmountText,
  regroupAmountText,
  replaceTypedSeparator,
  spellRupees,
} from '../amountText';

function typeCharacters(characters) {
  return [...characters].reduce((text, character) => regroupAmountText(text, text + character), '');
}

test.each([
  ['150000', '₹1,50,000'],
  ['12345678.5', '₹1,23,45,678.5'],
  ['1,50,000', '₹1,50,000'],
])('typing %s shows %s', (characters, expected) => {
  expect(typeCharacters(characters)).toBe(expected);
});

test('deleting the last digit regroups the rest', () => {
  expect(regroupAmountText('₹1,50,000', '₹1,50,00')).toBe('₹15,000');
});

test('a digit typed in the middle regroups the rest', () => {
  expect(regroupAmountText('₹15,000', '₹125,000')).toBe('₹1,25,000');
});

test('a digit typed before the last regrouping has shown is still a keystroke', () => {
  expect(regroupAmountText('₹12,345', '₹1,23456')).toBe('₹1,23,456');
});

test.each(['', '₹50,000'])(
  'an ambiguous comma pasted over "%s" is not reinterpreted',
  (previousText) => {
    expect(readAmountText(regroupAmountText(previousText, '12,50'))).toBeNaN();
  },
);

test.each([
  [',', '₹12.'],
  ['.', '₹12,'],
])('with the decimal separator "%s", a comma typed after ₹12 gives "%s"', (separator, expected) => {
  expect(replaceTypedSeparator('₹12', '₹12,', separator)).toBe(expected);
});

test('an empty field has no value', () => {
  expect(readAmountText('')).toBeNull();
});

test.each([
  [18_500_00, 'en', 'Eighteen thousand five hundred rupees'],
  [1_00, 'en', 'One rupee'],
  [75_447_50, 'en', 'Seventy five thousand four hundred forty seven rupees and fifty paise'],
  [1_50_000_00, 'hi', 'एक लाख पचास हज़ार रुपये'],
])('%i paise in %s is "%s"', (paise, language, expected) => {
  expect(spellRupees(paise, language).normalize()).toBe(expected.normalize());
});
