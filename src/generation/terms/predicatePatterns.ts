// The predicates that define their subject: "is the movement of…".
import type { LanguageContext } from '../languageContext';
import { getToken, hasTag, isArticle } from '../text/tokens';
import type { Token } from '../types';

/** The shortest description that can single out one term. */
export const MIN_DESCRIPTION_TOKEN_COUNT = 5;

/** Skips the remark in "X, or Y, is…" and "of a gas" in "The X of a gas is…". */
export function findPredicateIndex(
  tokens: Token[],
  nextIndex: number,
  { phrases, words, grammar }: LanguageContext,
): number {
  const next = getToken(tokens, nextIndex).word;
  const opensRemark =
    phrases.synonymLinks.measureFrom(tokens, nextIndex + 1) > 0 ||
    getToken(tokens, nextIndex + 1).word.role === 'relative';
  if (next.text === ',' && opensRemark) {
    return (
      tokens.findIndex(
        ({ word }, index) => index > nextIndex && word.text === ',',
      ) + 1
    );
  }
  const articleIndex = nextIndex + Number(words.termLinks.has(next.lower));
  const hasOwner =
    (articleIndex > nextIndex || grammar.capitalizesNouns) &&
    getToken(tokens, articleIndex).word.role === 'indefiniteArticle';
  if (hasOwner) {
    return tokens.findIndex(
      ({ tag }, index) =>
        index > articleIndex && tag !== 'noun' && tag !== 'adjective',
    );
  }
  // "Die Entropie S ist…"
  return /^[A-Za-zΑ-ω]$/.test(next.text) && next.role === null
    ? nextIndex + 1
    : nextIndex;
}

/** "X is a metal, and…" names a class without describing the term. */
function isBareClassification(
  tokens: Token[],
  copulaIndex: number,
  { grammar }: LanguageContext,
): boolean {
  return tokens
    .slice(copulaIndex, copulaIndex + MIN_DESCRIPTION_TOKEN_COUNT)
    .some(({ word }, offset) => {
      const { role } = getToken(tokens, copulaIndex + offset + 1).word;
      // A German article after a comma usually opens a relative clause.
      return (
        word.text === ',' &&
        (role === 'coordinator' ||
          (role === 'definiteArticle' && !grammar.capitalizesNouns))
      );
    });
}

export function startsDefinition(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): boolean {
  const { phrases, grammar, words } = context;
  const verbLength = phrases.definingVerbs.measureFrom(tokens, index);
  if (verbLength > 0) {
    // Neither "is represented by…" nor "mide 80 cm".
    const object = getToken(tokens, index + verbLength).word;
    return !words.agentLeads.has(object.lower) && !/^\d/.test(object.text);
  }
  const complement = getToken(tokens, index + 1);
  const second = getToken(tokens, index + 2);
  // Not an adjective that the tagger took for a noun: "es responsable de".
  const { classes, inflection } = complement.word;
  const isClearNoun =
    inflection === 'plural' ||
    (classes[0] !== 'a' &&
      !classes.includes('p') &&
      (second.tag !== 'preposition' || !grammar.capitalizesNouns));
  const isBareNoun = complement.tag === 'noun' && isClearNoun;
  const hasNounComplement =
    (isArticle(complement) &&
      !words.contractedArticles.has(complement.word.lower)) ||
    complement.word.role === 'quantifier' ||
    isBareNoun ||
    // "es aquella que…", "est celle qui…"
    complement.word.role === 'demonstrative' ||
    (hasTag(complement, 'determiner', 'pronoun') &&
      second.word.role === 'relative') ||
    (complement.tag === 'adjective' && second.tag === 'noun');
  return (
    getToken(tokens, index).word.role === 'copula' &&
    hasNounComplement &&
    !isBareClassification(tokens, index, context)
  );
}
