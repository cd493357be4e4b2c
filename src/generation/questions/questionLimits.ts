import { BLANK } from '../../domain/entities';
import { MAX_STEM_LENGTH } from '../../domain/limits';

export const DISTRACTOR_COUNT = 3;

const MIN_WORD_COUNT = 8;
const MAX_WORD_COUNT = 40;
/** In characters; spares most sentences the word count. */
const MIN_OVERLONG_LENGTH = 200;
const WORD = /[0-9A-Za-zÀ-ÖØ-öø-žΑ-ω]\S*/g;

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

export function exceedsStemLength(text: string): boolean {
  return (
    text.length > MIN_OVERLONG_LENGTH &&
    text.split(' ').length > MAX_WORD_COUNT &&
    countWords(text) > MAX_WORD_COUNT
  );
}

/** Whether a sentence has 8 to 40 words and fits a stem once it is blanked. */
export function hasStemLength(text: string): boolean {
  if (text.length + BLANK.length > MAX_STEM_LENGTH) {
    return false;
  }
  const wordCount = countWords(text);
  return wordCount >= MIN_WORD_COUNT && wordCount <= MAX_WORD_COUNT;
}
