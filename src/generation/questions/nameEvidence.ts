// What a sentence says about the names in it.
import type { LanguageContext } from '../languageContext';
import { findLeadIndex, getToken, hasTag } from '../text/tokens';
import type { Mention, Sentence, Token } from '../types';

const MIN_VERB_STEM_LENGTH = 3;
const MAX_VERB_ENDING_LENGTH = 5;

function hasStemIn(verb: string, stems: Set<string>): boolean {
  const minLength = Math.max(
    MIN_VERB_STEM_LENGTH,
    verb.length - MAX_VERB_ENDING_LENGTH,
  );
  for (let length = minLength; length <= verb.length; length += 1) {
    if (stems.has(verb.slice(0, length))) {
      return true;
    }
  }
  return false;
}

/** Whether a verb of the sentence starts with one of `stems`. */
export function hasVerbStem({ tokens }: Sentence, stems: Set<string>): boolean {
  return tokens.some(
    token =>
      hasTag(token, 'verb', 'participle', 'nonFiniteVerb') &&
      hasStemIn(token.word.lower, stems),
  );
}

/** The token before the noun phrase of `mention` and its determiner. */
export function getLeadToken({ sentence: { tokens }, phrase }: Mention): Token {
  return getToken(tokens, findLeadIndex(tokens, phrase.first));
}

/** "Montgomery, Alabama", "Erasmus of Rotterdam" */
export function isPartOfAddress(
  { sentence: { tokens }, first }: Mention,
  { words }: LanguageContext,
): boolean {
  const { lower } = getToken(tokens, first - 1).word;
  return (
    (lower === ',' || words.termLinks.has(lower)) &&
    getToken(tokens, first - 2).tag === 'name'
  );
}
