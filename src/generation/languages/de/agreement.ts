import type { LanguageContext } from '../../languageContext';
import type { Gender } from '../../lexicon/wordEntry';
import { findLeadIndex, findNextIndex, getToken } from '../../text/tokens';
import type { Mention, Token } from '../../types';
import type { Agreement } from '../types';

const DATIVE_PREPOSITION =
  /^(aus|bei|mit|nach|seit|von|zu|in|an|unter|zwischen|neben|vor)$/;
const DATIVE_PLURAL_ENDING = /[ns]$/;
const NOMINATIVE_ARTICLES: Record<Gender, string[]> = {
  m: ['der', 'ein'],
  f: ['die', 'eine'],
  n: ['das', 'ein'],
};

function getLead({ sentence: { tokens }, phrase }: Mention): Token {
  return getToken(tokens, findLeadIndex(tokens, phrase.first));
}

function getAdjectiveEnding({
  sentence: { tokens },
  first,
  last,
}: Mention): string {
  const hasAdjective = first < last && tokens[first].tag === 'adjective';
  return (
    (hasAdjective && /e[mnrs]?$/.exec(tokens[first].word.lower)?.[0]) || ''
  );
}

function isGenitive({ head, sentence, last, isPlural }: Mention): boolean {
  const isInflectedName =
    sentence.tokens[last].tag === 'name' &&
    head.lower !== head.lemma &&
    !isPlural;
  return head.inflection === 'genitive' || isInflectedName;
}

function countUmlauts(text: string): number {
  return text.replace(/[^äöü]/g, '').length;
}

/** "Metallen", whose plural in the other cases is "Metalle". */
function isDativePlural(
  { head, isPlural }: Mention,
  { vocabulary }: LanguageContext,
): boolean {
  if (!isPlural || !head.lower.endsWith('n')) {
    return false;
  }
  const shorter = vocabulary.getWord(head.text.slice(0, -1));
  // A plural with an umlaut ends in "n" only in the dative: "Löhnen".
  const hasPluralUmlaut =
    countUmlauts(head.lower) > countUmlauts(head.lemma) &&
    !head.lemma.endsWith('en');
  return (
    hasPluralUmlaut ||
    (shorter.lemma === head.lemma && shorter.inflection !== 'singular')
  );
}

function fitsCase(
  blank: Mention,
  form: Mention,
  context: LanguageContext,
): boolean {
  const followsDativePreposition =
    DATIVE_PREPOSITION.test(getLead(blank).word.lower) &&
    DATIVE_PLURAL_ENDING.test(blank.head.lower);
  const needsDativePlural =
    blank.isPlural &&
    (followsDativePreposition || isDativePlural(blank, context));
  return (
    ['', getAdjectiveEnding(blank)].includes(getAdjectiveEnding(form)) &&
    isGenitive(form) === isGenitive(blank) &&
    (needsDativePlural
      ? DATIVE_PLURAL_ENDING.test(form.head.lower)
      : !isDativePlural(form, context))
  );
}

/** A relative pronoun, perhaps after a preposition, follows the comma. */
function showsGenderAfter({
  sentence: { tokens },
  last,
  isPlural,
}: Mention): boolean {
  const nextIndex = findNextIndex(tokens, last);
  return (
    !isPlural &&
    getToken(tokens, nextIndex).word.text === ',' &&
    [1, 2].some(
      offset =>
        getToken(tokens, nextIndex + offset).word.role === 'definiteArticle',
    )
  );
}

export const AGREEMENT: Agreement = {
  showsGenderBefore: ({ isPlural, determiner, sentence, phrase, first }) =>
    !isPlural &&
    (determiner !== 'none' ||
      phrase.first < first ||
      getToken(sentence.tokens, first - 1).tag === 'adjective' ||
      getToken(sentence.tokens, phrase.first - 1).word.role ===
        'namingParticiple'),
  showsGenderAfter,
  // Only where the case is sure to be the nominative.
  isArticleReplaceable: blank =>
    blank.first === 1 || getLead(blank).word.role === 'copula',
  fitsArticle: (article, gender) =>
    gender !== null && NOMINATIVE_ARTICLES[gender].includes(article),
  fitsCase,
  fitsDeterminer: (blank, { isCountable, determiners }) =>
    blank.determiner !== 'none' ||
    blank.definition === 'naming' ||
    !isCountable ||
    determiners.has('none'),
};
