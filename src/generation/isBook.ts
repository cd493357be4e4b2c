import type { Sentence } from './types';

const MIN_BOOK_SENTENCE_COUNT = 2000;

/**
 * Whether a text has so many more good questions than the longest quiz needs
 * that each step can skip its weakest items.
 */
export function isBook(sentences: Sentence[]): boolean {
  return sentences.length >= MIN_BOOK_SENTENCE_COUNT;
}
