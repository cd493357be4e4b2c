import type { LanguageContext } from '../languageContext';
import { isContentToken, isNominal } from '../text/tokens';
import type { Mention, Sentence, Token, TokenRange } from '../types';

/** The number of telling words at which a sentence has all the clues it needs. */
const SATURATION_CLUE_COUNT = 6;
const NON_NOUN_CLUE_SHARE = 0.5;
const EVERYDAY_CLUE_SHARE = 0.6;
const EVERYDAY_COMMONNESS = 4;

export function isInBrackets(
  { tokens }: Sentence,
  { first }: TokenRange,
): boolean {
  const marks = tokens.slice(0, first).map(({ word }) => word.text);
  return marks.lastIndexOf('(') > marks.lastIndexOf(')');
}

/** "Osmosis is…" or "…is called osmosis." */
export function hasExplicitDefinition(mentions: Mention[]): boolean {
  return mentions.some(
    ({ definition }) => definition === 'subject' || definition === 'naming',
  );
}

function weighClue(token: Token, { categories }: LanguageContext): number {
  const { word, tag } = token;
  if (tag === 'name' || (tag === 'number' && word.text.length === 4)) {
    return 1;
  }
  if (!isContentToken(token) || categories.genericNouns.has(word.lemma)) {
    return 0;
  }
  return (
    (isNominal(token) ? 1 : NON_NOUN_CLUE_SHARE) *
    (word.commonness >= EVERYDAY_COMMONNESS ? EVERYDAY_CLUE_SHARE : 1)
  );
}

/** How far the rest of the sentence narrows down the answer, from 0 to 1. */
export function measureClues(
  { tokens }: Sentence,
  blank: TokenRange,
  context: LanguageContext,
): number {
  const clueCount = tokens
    .filter((_, index) => index < blank.first || index > blank.last)
    .reduce((sum, token) => sum + weighClue(token, context), 0);
  return Math.min(1, clueCount / SATURATION_CLUE_COUNT);
}
