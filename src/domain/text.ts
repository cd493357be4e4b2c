export type TextError = 'required' | 'tooLong';

/**
 * A surrogate pair or a lone surrogate. It has no `u` flag, because Babel's
 * translation of that flag also matches the character before a low surrogate.
 */
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/**
 * Returns the form in which text is validated and stored. The SQLite binding
 * truncates text at NUL, and UTF-8 cannot encode a lone surrogate.
 */
export function cleanText(text: string): string {
  return text
    .replace(/\0/g, '')
    .replace(SURROGATES, match => (match.length === 2 ? match : '\uFFFD'))
    .trim();
}

export function validateRequiredText(
  text: string,
  maxLength: number,
): TextError | null {
  const { length } = cleanText(text);
  if (length === 0) {
    return 'required';
  }
  return length > maxLength ? 'tooLong' : null;
}

/** Equal for texts that differ only in case or surrounding whitespace. */
export function createComparisonKey(text: string): string {
  return cleanText(text).normalize('NFC').toLowerCase();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Cuts to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
