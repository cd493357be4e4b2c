import type { LanguageContext } from '../languageContext';
import { getRangeText, getToken } from '../text/tokens';
import type { Mention } from '../types';

/** A blank, with what the words around it demand of a choice. */
export interface Slot {
  mention: Mention;
  /** The first blanked token: the article, when the choices carry their own. */
  first: number;
  answer: string;
  /** The articles that a choice may carry; null when it carries none. */
  articles: string[] | null;
  needsGender: boolean;
  /** Whether the word before the blank shows that a vowel follows, or none. */
  needsOnset: boolean;
}

function needsGender(mention: Mention, context: LanguageContext): boolean {
  const { term, phrase, first } = mention;
  if (term.person) {
    // "Queen ____"
    return term.gender === 'f' && phrase.first < first;
  }
  return (
    context.agreement.showsGenderBefore(mention, context) ||
    context.agreement.showsGenderAfter(mention)
  );
}

/**
 * Returns the blank alone and, where its article would rule out choices of
 * another gender or first sound, also the blank with the article inside it.
 */
export function createSlots(
  mention: Mention,
  context: LanguageContext,
): Slot[] {
  const { sentence, first, last, phrase } = mention;
  const { grammar, agreement, words } = context;
  const previous = getToken(sentence.tokens, first - 1).word.lower;
  const plainSlot: Slot = {
    mention,
    first,
    answer: getRangeText(sentence, mention),
    articles: null,
    needsGender: needsGender(mention, context),
    needsOnset: words.onsetSensitiveWords.has(previous),
  };
  const articles = grammar.articleSets
    .map(set => set.split(' '))
    .find(set => set.includes(previous));
  const isConstrained = plainSlot.needsGender || plainSlot.needsOnset;
  if (
    !articles ||
    !isConstrained ||
    phrase.first < first ||
    !agreement.isArticleReplaceable(mention)
  ) {
    return [plainSlot];
  }
  const articleSlot: Slot = {
    mention,
    first: first - 1,
    answer: getRangeText(sentence, { first: first - 1, last }),
    articles,
    needsGender: agreement.showsGenderAfter(mention),
    needsOnset: false,
  };
  return [plainSlot, articleSlot];
}
