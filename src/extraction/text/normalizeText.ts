/** Anything that normalization could change; most text has none of it. */
const IRREGULAR_TEXT = /[^ -~¡-¬®-˿‒-‧]| {2}/;
const OUTSIDE_NFC_RANGE = /[^ -˿‒-‧]/;

/** Controls, soft hyphens, zero-width and directional marks, private use. */
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ue000-\uf8ff\ufeff\ufffc]/g;
const IRREGULAR_WHITESPACE = /[\s\x85]{2,}|[^\S ]|\x85/g;
const TYPOGRAPHIC_HYPHENS = /[\u2010\u2011]/g;
const LIGATURES = /[\ufb00-\ufb06]/g;

/** Returns `text` in NFC with plain hyphens and expanded ligatures. */
export function composeCharacters(text: string): string {
  // `normalize` is a platform call on Hermes, so it runs only where needed.
  if (!OUTSIDE_NFC_RANGE.test(text)) {
    return text;
  }
  return text
    .replace(TYPOGRAPHIC_HYPHENS, '-')
    .replace(LIGATURES, ligature => ligature.normalize('NFKC'))
    .normalize('NFC');
}

/**
 * Returns `text` in NFC with single spaces, plain hyphens, expanded ligatures
 * and no invisible characters. Leading and trailing spaces stay.
 */
export function normalizeText(text: string): string {
  if (!IRREGULAR_TEXT.test(text)) {
    return text;
  }
  const visibleText = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(IRREGULAR_WHITESPACE, ' ');
  return composeCharacters(visibleText);
}
