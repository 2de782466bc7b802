// English and Hindi hold the same keys and placeholders.

import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import en from '../locales/en';
import hi from '../locales/hi';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    isPlainObject(value) ? flattenTexts(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );
}

function listPlaceholders(text) {
  return uniq(String(text).match(/{{.+?}}/g)).sort();
}

const englishTexts = Object.fromEntries(flattenTexts(en));
const hindiTexts = Object.fromEntries(flattenTexts(hi));

test('both locales have the same keys', () => {
  expect(Object.keys(hindiTexts).sort()).toEqual(Object.keys(englishTexts).sort());
});

test('each text has the same placeholders in both locales', () => {
  expect(mapValues(hindiTexts, listPlaceholders)).toEqual(
    mapValues(englishTexts, listPlaceholders),
  );
});

test('no Hindi text is left as English words', () => {
  const hasLowerCaseWord = (text) => /(^|\s)[a-z]{4,}(\s|$)/.test(text);

  expect(Object.values(hindiTexts).filter(hasLowerCaseWord)).toEqual([]);
});
