// Explicit ranges, because the Unicode property escapes compile to classes that
// Hermes matches several times more slowly.
export const UPPERCASE = 'A-ZÀ-ÖØ-ÞŒŠŽČŁ';
export const LOWERCASE = 'a-zß-öø-ÿœšžčł';
const WORD_CHARACTER = '[0-9A-Za-zÀ-ÖØ-öø-žΑ-ω]';

const TOKEN_PATTERN = new RegExp(
  [
    // The commonest case first, for speed.
    '[a-z]+(?= )',
    // "12 000", "3.14"
    '\\d{1,3}(?:[ \\u00a0\\u202f]\\d{3})+(?!\\d)|\\d+(?:[.,]\\d+)+',
    // French elisions and the English possessive
    "(?:[cdjlmnstCDJLMNST]|[Qq]u|[Jj]usqu|[Ll]orsqu|[Pp]uisqu)['’](?!s\\b)|['’]s\\b",
    `${WORD_CHARACTER}+(?:(?:-|['’](?!s\\b))${WORD_CHARACTER}+)*`,
    '\\S',
  ].join('|'),
  'g',
);
/** Most chunks match this, which is much faster than `TOKEN_PATTERN`. */
const PLAIN_WORD = new RegExp(`^${WORD_CHARACTER}+$`);

export const UPPERCASE_START = new RegExp(`^[${UPPERCASE}]`);
export const WORD_START = new RegExp(`^${WORD_CHARACTER}`);

/** Splits text into words, numbers and single punctuation marks. */
export function splitWords(text: string): string[] {
  return PLAIN_WORD.test(text) ? [text] : text.match(TOKEN_PATTERN) ?? [];
}

/** Splits text at its spaces, unless one may be inside a number: "12 000". */
export function splitChunks(text: string): string[] {
  return /\d \d/.test(text) ? [text] : text.split(' ');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function uncapitalize(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Lowercase, with a straight apostrophe. */
export function toLower(text: string): string {
  const lower = text.toLowerCase();
  return lower.includes('’') ? lower.replace(/’/g, "'") : lower;
}
