// Finds the records that match every term of a query.

import { parseQuery } from './searchText';

const NO_MATCH = 0;
const LOOSE_MATCH = 1;
const EXACT_MATCH = 2;

// These run for every record on every keystroke, and an indexed loop is the fastest without a JIT.
function includesAny(text, patterns) {
  for (let index = 0; index < patterns.length; index += 1) {
    if (text.includes(patterns[index])) return true;
  }
  return false;
}

function rateMatch(text, terms) {
  let rating = EXACT_MATCH;
  for (let index = 0; index < terms.length; index += 1) {
    if (includesAny(text, terms[index].exactPatterns)) continue;
    if (!includesAny(text, terms[index].loosePatterns)) return NO_MATCH;
    rating = LOOSE_MATCH;
  }
  return rating;
}

/** Returns `{ entity, records }` for each entity with a match; exact matches come first. */
export function searchRecords(searchIndex, query) {
  const terms = parseQuery(query);
  if (terms.length === 0) return [];
  return searchIndex
    .map(({ entity, records, texts }) => {
      const exactMatches = [];
      const looseMatches = [];
      for (let index = 0; index < texts.length; index += 1) {
        const rating = rateMatch(texts[index], terms);
        if (rating === EXACT_MATCH) exactMatches.push(records[index]);
        else if (rating === LOOSE_MATCH) looseMatches.push(records[index]);
      }
      return { entity, records: exactMatches.concat(looseMatches) };
    })
    .filter(({ records }) => records.length > 0);
}
