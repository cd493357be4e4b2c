import type { LanguageContext } from '../languageContext';
import type { ArticleSet } from '../languages/types';
import { findRoleBefore } from '../terms/persons';
import { listPossibleArticles } from '../terms/termUsage';
import { getRangeText, getToken } from '../text/tokens';
import type { Mention } from '../types';

/** A blank, with what the words around it demand of a choice. */
export interface Slot {
  mention: Mention;
  /** The first blanked token: the article, when the choices carry their own. */
  first: number;
  answer: string;
  /** The articles that a choice may carry; null when it carries none. */
  articles: ArticleSet | null;
  needsGender: boolean;
  /** Whether the word before the blank shows that a vowel follows, or none. */
  needsOnset: boolean;
}

/** "Queen ____", "el filósofo ____" */
function showsSex(mention: Mention, context: LanguageContext): boolean {
  const { categories, genderByDeterminer } = context;
  const roleNoun = findRoleBefore(mention, context);
  return (
    roleNoun !== null &&
    (genderByDeterminer.size > 0 || categories.personTitles.has(roleNoun))
  );
}

/** "Werner ____", "Ludwig von ____" and "____ de Janeiro" show a part of the answer. */
function splitsName(
  { sentence: { tokens }, first, last, term }: Mention,
  { categories, words }: LanguageContext,
): boolean {
  const { isCapitalized, lower, fixedTag } = getToken(tokens, first - 1).word;
  const followsGivenName =
    isCapitalized &&
    fixedTag === null &&
    !categories.personTitles.has(lower) &&
    (categories.isGivenName(lower) ||
      categories.getGivenNameGender(lower) !== null);
  const precedesNamePart =
    words.nameParticles.has(getToken(tokens, last + 1).word.lower) &&
    getToken(tokens, last + 2).tag === 'name';
  const followsNamePart =
    term.person !== null &&
    words.nameParticles.has(lower) &&
    categories.isGivenName(getToken(tokens, first - 2).word.lower);
  return (
    term.isName && (followsGivenName || followsNamePart || precedesNamePart)
  );
}

function needsGender(mention: Mention, context: LanguageContext): boolean {
  const { term, sentence, first, text } = mention;
  if (term.person) {
    return showsSex(mention, context);
  }
  const { role, lower } = getToken(sentence.tokens, first - 1).word;
  // French "son" is masculine, except before a vowel.
  const followsGenderedPossessive =
    role === 'possessive' &&
    context.words.onsetSensitiveWords.has(lower) &&
    !context.grammar.vowelOnset.test(text);
  return (
    followsGenderedPossessive ||
    context.agreement.showsGenderBefore(mention, context) ||
    context.agreement.showsGenderAfter(mention)
  );
}

/** Null where no other article could replace the one before `mention`. */
function createArticledSlot(
  mention: Mention,
  { agreement }: LanguageContext,
): Slot | null {
  const candidates = listPossibleArticles(mention);
  for (const articles of agreement.listArticleSets(mention)) {
    const article = candidates.find(({ lower }) => articles.includes(lower));
    if (article) {
      const { first } = article;
      return {
        mention,
        first,
        answer: getRangeText(mention.sentence, { first, last: mention.last }),
        articles,
        needsGender: agreement.showsGenderAfter(mention),
        needsOnset: false,
      };
    }
  }
  return null;
}

/**
 * Returns the blank alone and, where its article would rule out choices of
 * another gender or first sound, also the blank with the article inside it.
 * Returns none where the blank would split a name.
 */
export function createSlots(
  mention: Mention,
  context: LanguageContext,
): Slot[] {
  if (splitsName(mention, context)) {
    return [];
  }
  const { sentence, first } = mention;
  const previous = getToken(sentence.tokens, first - 1).word.lower;
  const plainSlot: Slot = {
    mention,
    first,
    answer: getRangeText(sentence, mention),
    articles: null,
    needsGender: needsGender(mention, context),
    needsOnset: context.words.onsetSensitiveWords.has(previous),
  };
  const isConstrainedByArticle =
    plainSlot.needsOnset ||
    (plainSlot.needsGender && !context.agreement.showsGenderAfter(mention));
  const articledSlot =
    isConstrainedByArticle && createArticledSlot(mention, context);
  return articledSlot ? [plainSlot, articledSlot] : [plainSlot];
}
