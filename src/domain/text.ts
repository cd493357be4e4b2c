export type TextError = 'required' | 'tooLong';

/** With the `u` flag, the range matches only surrogates without a partner. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/**
 * Returns the form in which text is validated and stored. The SQLite binding
 * truncates text at NUL, and UTF-8 cannot encode a lone surrogate.
 */
export function cleanText(text: string): string {
  return text.replace(/\0/g, '').replace(LONE_SURROGATE, '\uFFFD').trim();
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
