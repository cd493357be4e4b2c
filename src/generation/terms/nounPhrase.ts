import type { LanguageContext } from '../languageContext';
import { isPossessiveMark } from '../text/tokens';
import type { Sentence, Token, TokenRange } from '../types';

export const MAX_TERM_TOKEN_COUNT = 6;

/** A stretch of a noun phrase that could be a term. */
export interface Reading extends TokenRange {
  key: string;
  headIndex: number;
}

export interface NounPhrase extends TokenRange {
  sentence: Sentence;
  isName: boolean;
  /** The longest first; the last is the head alone. */
  readings: Reading[];
}

export type PhraseMatch = Omit<NounPhrase, 'sentence'>;

export function createReading(
  tokens: Token[],
  { first, last }: TokenRange,
  headIndex: number,
  { grammar }: LanguageContext,
): Reading {
  let key = '';
  let isAfterLink = false;
  for (let index = first; index <= last; index += 1) {
    const { word, tag } = tokens[index];
    isAfterLink ||= word.fixedTag !== null;
    const isInflected =
      tag !== 'name' &&
      (index === headIndex || (index > headIndex && !isAfterLink));
    const isJoined =
      index === first || key.endsWith("'") || isPossessiveMark(tokens[index]);
    const separator = isJoined ? '' : ' ';
    key += separator + (isInflected ? word.lemma : word.lower);
  }
  return {
    first,
    last,
    headIndex,
    key: first === last ? key : grammar.normalizeKey(key),
  };
}

export function isModifier({ tag }: Token): boolean {
  return tag === 'adjective' || tag === 'noun' || tag === 'name';
}
