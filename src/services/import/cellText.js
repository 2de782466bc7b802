// Normalises the words in a cell, and recognises the ones that have a fixed meaning.

import memoize from 'lodash/memoize';
import { normalizeText } from '../../utils/text';

const PUNCTUATION = /[\s!-/:-@[-`{-~₹–—‘’“”·।\u200b-\u200f\ufeff]+/g;
const LOST_WORD = /(^|[\s(/-])\?{2,}($|[\s),./-])|^-?\?\s?\d/;
const PLACEHOLDER = /^([-–—]*|nil|null|none|n\.?\/?a\.?|(₹|rs\.?)\s*-)$/i;

/** Returns the words of `cell` without case, accents or punctuation: "Amt. (Rs)" gives "amt rs". */
export function toMatchKey(cell) {
  return normalizeText(String(cell)).replace(PUNCTUATION, ' ').trim();
}

/** Returns whether `cell` is empty or holds a placeholder such as "-" or "N/A". */
export function isBlankCell(cell) {
  return cell === undefined || (typeof cell === 'string' && PLACEHOLDER.test(cell));
}

/** Returns whether `cell` has the "?" that a non-Unicode CSV leaves for each Hindi letter and ₹. */
export function hasLostLetters(cell) {
  return typeof cell === 'string' && cell.includes('?') && LOST_WORD.test(cell);
}

/** Returns `parseCell` with its results cached in a Map, which is faster than lodash's own cache. */
export function memoizeByCell(parseCell) {
  const memoizedParser = memoize(parseCell);
  memoizedParser.cache = new Map();
  return memoizedParser;
}

/** Splits a comma-separated list of phrases into match keys. */
export function splitPhrases(phrases) {
  return phrases.split(',').map(toMatchKey);
}

/** Returns whether the match key `key` holds `phrase` as whole words. */
export function includesPhrase(key, phrase) {
  return ` ${key} `.includes(` ${phrase} `);
}

/** Returns `findValue(cell)`: the key of `phrasesByValue` with a phrase equal to `cell`, or null. */
export function createCellMatcher(phrasesByValue) {
  const valuesByPhrase = new Map(
    Object.entries(phrasesByValue).flatMap(([value, phrases]) =>
      splitPhrases(phrases).map((phrase) => [phrase, value]),
    ),
  );
  return function findValue(cell) {
    return valuesByPhrase.get(toMatchKey(cell)) ?? null;
  };
}

/** Returns `findValue(cell)`: the first key of `phrasesByValue` with a phrase in `cell`, or null. */
export function createPhraseMatcher(phrasesByValue) {
  const patterns = Object.entries(phrasesByValue).map(([value, phrases]) => ({
    value,
    pattern: new RegExp(` (${splitPhrases(phrases).join('|')}) `),
  }));
  return function findValue(cell) {
    const paddedKey = ` ${toMatchKey(cell)} `;
    return patterns.find(({ pattern }) => pattern.test(paddedKey))?.value ?? null;
  };
}
