import type { LanguageContext } from '../languageContext';
import { getToken, hasTag } from '../text/tokens';
import type { Mention } from '../types';

const MIN_VAGUE_COMMONNESS = 2;

/** A definite noun with nothing to say which one is meant. */
function isBareDefinite(
  { sentence, determiner, phrase }: Mention,
  { words, grammar }: LanguageContext,
): boolean {
  const next = getToken(sentence.tokens, phrase.last + 1);
  const opensAttribute =
    next.tag === 'preposition' && !words.yearLeads.has(next.word.lower);
  const isSpecified =
    phrase.first < phrase.last ||
    opensAttribute ||
    hasTag(next, 'name', 'number', 'participle') ||
    next.word.role === 'relative' ||
    words.complementLeads.has(next.word.lower) ||
    (grammar.capitalizesNouns && next.word.text === ',');
  return determiner === 'definite' && !isSpecified;
}

/** A bare definite noun that is an everyday word and no term of the text. */
export function isVagueNoun(
  mention: Mention,
  context: LanguageContext,
): boolean {
  const { term, head } = mention;
  const isEveryday =
    head.commonness >= MIN_VAGUE_COMMONNESS ||
    context.categories.genericNouns.has(term.key);
  return (
    isEveryday &&
    !term.isName &&
    term.definitionStrength === 0 &&
    isBareDefinite(mention, context)
  );
}

/**
 * Whether a noun such as "the country" or "the treaty" stands for a name that
 * the sentence does not give before it.
 */
export function hasContextNoun(
  mentions: Mention[],
  context: LanguageContext,
): boolean {
  const firstName = mentions.find(
    ({ term }) => term.isName && term.person === null,
  );
  return mentions.some(
    mention =>
      context.words.contextNouns.has(mention.head.lemma) &&
      mention.definition === null &&
      mention.first <= (firstName?.first ?? Infinity) &&
      isBareDefinite(mention, context),
  );
}
