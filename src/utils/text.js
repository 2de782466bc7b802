// Small text helpers for rows and search fields.

/** Joins the truthy `parts` of a subtitle: "UPI · Papa". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the truthy `sentences` of a message. */
export function joinSentences(...sentences) {
  return sentences.filter(Boolean).join(' ');
}

/** Returns `text` without case, Latin accents or the Devanagari nukta, for comparing and searching. */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|\u093c/g, '')
    .toLowerCase()
    .trim();
}
