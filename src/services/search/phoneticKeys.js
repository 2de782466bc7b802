// Reduces a Latin or Devanagari word to its consonants and first vowel, so that both spellings meet.

const DEVANAGARI = /[\u0900-\u097f]/;

function buildLetterMap(lettersBySound) {
  return new Map(
    Object.entries(lettersBySound).flatMap(([sound, letters]) =>
      [...letters].map((letter) => [letter, sound]),
    ),
  );
}

// Latin spellings do not mark aspiration, retroflexion or vowel length reliably, so neither do keys.
const SOUNDS = buildLetterMap({
  a: 'अआाऐैॅ',
  i: 'इईिीएे',
  u: 'उऊुूओोऔौऑॉ',
  ri: 'ऋृ',
  k: 'कख',
  g: 'गघ',
  c: 'चछ',
  j: 'जझ',
  t: 'टठतथ',
  d: 'डढदध',
  n: 'ङञणनंँ',
  p: 'पफ',
  b: 'बभ',
  m: 'म',
  y: 'य',
  r: 'र',
  l: 'लळ',
  v: 'व',
  s: 'शषस',
  h: 'ह',
});

const DEVANAGARI_RULES = [
  [/\u093c/g, ''],
  [/ज्ञ/g, 'ग्य'],
  [/िंह/g, 'िंग'],
  [/ं(?=[पफबभ])/g, 'म्'],
  // A consonant with no vowel sign or virama carries the inherent vowel.
  [/([क-ह])(?![\u093e-\u094d])/g, '$1अ'],
];

const LATIN_RULES = [
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/([bcdgjkpst])h+/g, '$1'],
  [/x/g, 'ks'],
  [/f/g, 'p'],
  [/z/g, 'j'],
  [/[ao]w(?![aeiou])|au|o/g, 'u'],
  [/w/g, 'v'],
  [/e/g, 'i'],
];

function applyRules(word, rules) {
  return rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}

function transliterateWord(word) {
  return [...applyRules(word, DEVANAGARI_RULES)].map((letter) => SOUNDS.get(letter) ?? '').join('');
}

function reduceSounds(sounds) {
  const [, firstSyllable, remainder] = /^([^aiu]*[aiu]?)(.*)$/.exec(
    sounds.replace(/(.)\1+/g, '$1'),
  );
  return firstSyllable + remainder.replace(/[aiuy]/g, '');
}

/** Returns whether `word` has a Devanagari letter. */
export function isDevanagari(word) {
  return DEVANAGARI.test(word);
}

/** Returns the keys of a lower-case NFD `word`: "sharma" and "शर्मा" both give ["sarm"]. */
export function listPhoneticKeys(word) {
  const pronunciations = isDevanagari(word)
    ? // साड़ी is written both "sadi" and "saree".
      [word, word.replace(/[डढ]\u093c/g, 'र')].map(transliterateWord)
    : // The inherent vowel is also written as in "mummy", "lehenga" and "verma".
      [word, word.replace(/^([^aeiou]*)(u(?=[^aeiouh]{2})|e(?=h|r[^aeiou]))/, '$1a')].map(
        (spelling) => applyRules(spelling, LATIN_RULES),
      );
  return [...new Set(pronunciations.map(reduceSounds))].filter(Boolean);
}
