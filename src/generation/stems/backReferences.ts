import type { LanguageContext } from '../languageContext';
import { getToken } from '../text/tokens';
import type { Mention, Token, TokenRange } from '../types';

/** "the study of cells", "the process by which", "below the skin" */
function hasComplement(
  tokens: Token[],
  { first, last }: TokenRange,
  { words }: LanguageContext,
): boolean {
  const next = getToken(tokens, last + 1);
  const hasNoun = tokens
    .slice(first, last + 1)
    .some(({ tag }) => tag === 'noun');
  const isRestricted =
    getToken(tokens, first - 1).word.role === 'copula' ||
    next.word.role === 'relative' ||
    getToken(tokens, last + 2).word.role === 'relative';
  return (
    (tokens[last].tag === 'preposition' && next.tag !== 'punctuation') ||
    (hasNoun && words.complementLeads.has(next.word.lower)) ||
    (tokens[last].tag === 'noun' && isRestricted)
  );
}

export function countBackReferences(
  tokens: Token[],
  context: LanguageContext,
): number {
  return tokens.filter((_, first) => {
    const length = context.phrases.backReferences.measureFrom(tokens, first);
    const last = first + length - 1;
    return length > 0 && !hasComplement(tokens, { first, last }, context);
  }).length;
}

/** The "also" of "also called" and "auch als" is no reference. */
export function countWeakBackReferences(
  tokens: Token[],
  mentions: Mention[],
  { phrases, words }: LanguageContext,
): number {
  const givesName =
    mentions.some(
      ({ definition, term }) =>
        definition === 'naming' ||
        (definition !== null && term.synonyms.size > 0),
    ) && tokens.some(({ word }) => words.namingAdverbs.has(word.lower));
  return Math.max(
    0,
    phrases.weakBackReferences.countIn(tokens) - Number(givesName),
  );
}
