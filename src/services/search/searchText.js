// Encodes text, sounds and amounts as one searchable string, and a query as substrings to look for.

import { normalizeDigits, parseRupees } from '../../domain/money';
import { normalizeText } from '../../utils/text';
import { isDevanagari, listPhoneticKeys } from './phoneticKeys';

// Control characters delimit the encoded parts, and capitals keep typed text from matching inside one.
const LATIN_MARK = '\x01';
const DEVANAGARI_MARK = '\x02';
const KEY_START = '\x03';
const AMOUNT_START = '\x04';
const END_MARK = '\x05';

const WORD = /[a-z]+|[\u0900-\u0963]+/g;
const MIN_PREFIX_KEY_LENGTH = 3;
// A key this long is distinctive enough to match other spellings in its own script too.
const MIN_RESPELLING_KEY_LENGTH = 5;
const MAX_QUERY_LENGTH = 120;

function foldText(text) {
  return normalizeDigits(normalizeText(text)).replaceAll('ँ', 'ं');
}

function listWords(text) {
  const decomposedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return decomposedText.toLowerCase().match(WORD) ?? [];
}

function encodeWord(word) {
  const mark = isDevanagari(word) ? DEVANAGARI_MARK : LATIN_MARK;
  return listPhoneticKeys(word)
    .map((key) => mark + KEY_START + key.toUpperCase() + END_MARK)
    .join('');
}

/** Returns the searchable form of `text`. `encodedWords` is a Map that caches each word's keys. */
export function encodeText(text, encodedWords) {
  // A phone or reference number is also found without its spaces.
  const digitGroups = /\d[ -]\d/.test(text) ? text.replace(/(\d)[ -](?=\d)/g, '$1') : '';
  let encodedText = `${foldText(`${text} ${digitGroups}`)}\n`;
  for (const word of listWords(text)) {
    if (!encodedWords.has(word)) encodedWords.set(word, encodeWord(word));
    encodedText += encodedWords.get(word);
  }
  return encodedText;
}

/** Returns the searchable form of an amount, whatever its sign. */
export function encodeAmount(paise) {
  const rupeesText = String(Math.abs(paise) / 100);
  let letters = '';
  for (const character of rupeesText) letters += 'ABCDEFGHIJ'[character] ?? 'P';
  return AMOUNT_START + letters + END_MARK;
}

function listPhoneticPatterns(text) {
  const words = listWords(text);
  if (words.length !== 1 || /[\d०-९]/.test(text)) return [];
  const otherScriptMark = isDevanagari(words[0]) ? LATIN_MARK : DEVANAGARI_MARK;
  return listPhoneticKeys(words[0]).map((key) => {
    const start = key.length < MIN_RESPELLING_KEY_LENGTH ? otherScriptMark : '';
    const end = key.length < MIN_PREFIX_KEY_LENGTH ? END_MARK : '';
    return start + KEY_START + key.toUpperCase() + end;
  });
}

function parseTerm(text) {
  const paise = parseRupees(text);
  if (!paise) return { exactPatterns: [foldText(text)], loosePatterns: listPhoneticPatterns(text) };
  const amount = encodeAmount(paise);
  // Plain digits may be the start of an amount that is still being typed.
  const loosePatterns = /^[\d,]+$/.test(text) ? [amount.replace(END_MARK, '')] : [];
  return { exactPatterns: [amount], loosePatterns: [foldText(text), ...loosePatterns] };
}

/** Returns the `{ exactPatterns, loosePatterns }` of each term; "1.5 lakh" is one term. */
export function parseQuery(query) {
  const text = query.slice(0, MAX_QUERY_LENGTH).trim();
  const termTexts = parseRupees(text) ? [text] : text.split(/\s+/);
  return [...new Set(termTexts)].filter(foldText).map(parseTerm);
}
