// Signs that the fact of a sentence is a landmark of the subject, or incidental.
import type { Category } from '../categories/types';
import type { LanguageContext } from '../languageContext';
import type { Mention, Sentence } from '../types';

const LANDMARK_CATEGORIES: Category[] = [
  'conflict',
  'battle',
  'revolution',
  'historicalEvent',
  'treaty',
  'law',
];
const INTRODUCTION_SENTENCE_COUNT = 8;
const MAX_OBSCURE_MENTION_COUNT = 2;
const CITED_YEAR = /\((19|20)\d\d[),]/;

export function isInIntroduction({ index }: Sentence): boolean {
  return index < INTRODUCTION_SENTENCE_COUNT;
}

export function hasWord({ tokens }: Sentence, pattern: RegExp): boolean {
  return tokens.some(({ word }) => pattern.test(word.lower));
}

/** Whether one of `mentions` is a war, a treaty, a law or the like. */
export function hasLandmark(mentions: Mention[]): boolean {
  return mentions.some(({ term }) =>
    LANDMARK_CATEGORIES.includes(term.categories[0]),
  );
}

/** Whether the sentence singles out one thing: "the first", "the largest". */
export function hasDistinction(
  { tokens }: Sentence,
  { words }: LanguageContext,
): boolean {
  return tokens.some(({ word }) => words.distinctions.has(word.lower));
}

/** Whether a person is neither in the bundled tables nor often in the text. */
export function hasObscurePerson(mentions: Mention[]): boolean {
  return mentions.some(
    ({ term }) =>
      term.person !== null &&
      !term.isWellKnown &&
      term.mentions.length <= MAX_OBSCURE_MENTION_COUNT,
  );
}

/** Whether the sentence cites a source: "according to", "Smith (1996)". */
export function isCitation(
  { text, tokens }: Sentence,
  { phrases }: LanguageContext,
): boolean {
  return phrases.attributions.countIn(tokens) > 0 || CITED_YEAR.test(text);
}
