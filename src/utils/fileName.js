// Makes text that a user typed safe to use as a file name.

// 60 characters of at most 4 bytes stay under the file systems' limit of 255 bytes.
const MAX_STEM_LENGTH = 60;

/** Returns `name` as one path segment, without reserved or control characters, keeping its extension. */
export function toSafeFileName(name) {
  const [, stem, extension = ''] = /^([^]*?)(\.\w{1,5})?$/.exec(name);
  const words = stem.replace(/[^\w.,&()+\-\u00a0-\uffff]/g, ' ').replace(/\s+/g, ' ');
  const safeStem = [...words.replace(/^[. ]+/, '')].slice(0, MAX_STEM_LENGTH).join('').trim();
  return (safeStem || 'Toran') + extension;
}
