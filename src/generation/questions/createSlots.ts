import type { LanguageContext } from '../languageContext';
import { findRoleBefore } from '../terms/persons';
import { capitalize } from '../text/splitWords';
import { getRangeText, getToken } from '../text/tokens';
import type { Mention } from '../types';

/** The text that replaces the article before a blank: "El/La". */
interface ArticleReplacement {
  /** The index of the first replaced token. */
  first: number;
  text: string;
}

/** A blank, with what the words around it demand of a choice. */
export interface Slot {
  mention: Mention;
  answer: string;
  /** Null when the stem keeps the article of the sentence. */
  articles: ArticleReplacement | null;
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

function findArticleReplacement(
  mention: Mention,
  { agreement }: LanguageContext,
): ArticleReplacement | null {
  const { sentence, first, phrase, term } = mention;
  if (phrase.first < first || term.person) {
    return null;
  }
  const textBefore = sentence.tokens
    .slice(0, first)
    .map(({ word }) => ` ${word.lower}`)
    .join('');
  for (const { text, forms } of agreement.listNeutralArticles(mention)) {
    const form = forms.find(item => textBefore.endsWith(` ${item}`));
    if (form) {
      const index = first - form.split(' ').length;
      return {
        first: index,
        text: sentence.tokens[index].word.isCapitalized
          ? text.split('/').map(capitalize).join('/')
          : text,
      };
    }
  }
  return null;
}

/**
 * Returns the blank as the sentence has it and, where its article would rule
 * out choices of another gender or first sound, also with a neutral article.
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
    answer: getRangeText(sentence, mention),
    articles: null,
    needsGender: needsGender(mention, context),
    needsOnset: context.words.onsetSensitiveWords.has(previous),
  };
  const needsGenderAfter = context.agreement.showsGenderAfter(mention);
  const isConstrainedByArticle =
    plainSlot.needsOnset || (plainSlot.needsGender && !needsGenderAfter);
  const articles =
    isConstrainedByArticle && findArticleReplacement(mention, context);
  return articles
    ? [
        plainSlot,
        {
          ...plainSlot,
          articles,
          needsGender: needsGenderAfter,
          needsOnset: false,
        },
      ]
    : [plainSlot];
}
