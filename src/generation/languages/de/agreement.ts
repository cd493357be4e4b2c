import type { LanguageContext } from '../../languageContext';
import { GENDERS, type Gender } from '../../lexicon/wordEntry';
import { findNextIndex, getLeadToken, getToken } from '../../text/tokens';
import type { Mention } from '../../types';
import { parseArticleSets } from '../parseArticleSets';
import type { Agreement, ArticleSet } from '../types';
import { findCase, getArticle, type Case } from './findCase';

const DATIVE_PREPOSITION =
  /^(aus|bei|mit|nach|seit|von|zu|in|an|unter|zwischen|neben|vor)$/;
const RELATIVE_PRONOUN = /^(de[mnr]|die|das|dessen|deren|welche[mnrs]?)$/;
const DATIVE_PLURAL_ENDING = /[ns]$/;
/** In the order of `GENDERS`; the neuter is left out where it is the masculine. */
const ARTICLE_SETS: Record<Case, ArticleSet[]> = {
  nominative: parseArticleSets('der/die/das, ein/eine'),
  accusative: parseArticleSets('den/die/das, einen/eine/ein'),
  dative: parseArticleSets(`im/in der, am/an der, vom/von der,
    beim/bei der, zum/zur, dem/der, einem/einer`),
  genitive: parseArticleSets('des/der, eines/einer'),
};
const SINGULAR_ARTICLES: Record<Gender, RegExp> = {
  m: /^(de[mnrs]|ein(e[mns])?|im|am|vom|zum|beim)$/,
  f: /^(die|der|einer?|zur)$/,
  n: /^(das|de[ms]|ein(e[ms])?|im|am|vom|zum|beim|ins|ans)$/,
};
const STRONG_NOMINATIVE_ENDINGS: Record<Gender, string> = {
  m: 'er',
  f: 'e',
  n: 'es',
};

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
    head.lower.endsWith('s') &&
    head.lower !== head.lemma &&
    !isPlural;
  return head.inflection === 'genitive' || isInflectedName;
}

function countUmlauts(text: string): number {
  return text.replace(/[^äöü]/g, '').length;
}

/** "Metallen", whose plural in the other cases is "Metalle". */
function isDativePlural(
  { head, isPlural, term }: Mention,
  { vocabulary }: LanguageContext,
): boolean {
  if (term.isName || !isPlural || !head.lower.endsWith('n')) {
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

/** For a blank without an adjective or a known case; empty where in doubt. */
function guessAdjectiveEnding(blank: Mention, gender: Gender | null): string {
  const { isPlural, determiner, phrase } = blank;
  if (isPlural && determiner === 'definite') {
    return 'en';
  }
  const isBareSubject = determiner === 'none' && phrase.first === 0;
  if (isBareSubject && isPlural) {
    return 'e';
  }
  return isBareSubject && gender ? STRONG_NOMINATIVE_ENDINGS[gender] : '';
}

/** The ending that the adjective of a noun of `gender` needs in the blank. */
function findAdjectiveEnding(blank: Mention, gender: Gender | null): string {
  const nounCase = findCase(blank);
  if (nounCase === null || gender === null) {
    return getAdjectiveEnding(blank) || guessAdjectiveEnding(blank, gender);
  }
  if (
    nounCase === 'nominative' ||
    (nounCase === 'accusative' && gender !== 'm')
  ) {
    return blank.determiner === 'indefinite'
      ? STRONG_NOMINATIVE_ENDINGS[gender]
      : 'e';
  }
  return 'en';
}

/** Only masculine and neuter nouns have a genitive ending, and not "Virus". */
function fitsGenitive(blank: Mention, form: Mention): boolean {
  if (findCase(blank) !== 'genitive') {
    return isGenitive(form) === isGenitive(blank);
  }
  return form.term.gender === 'f'
    ? !isGenitive(form)
    : isGenitive(form) || form.head.lower.endsWith('us');
}

function fitsCase(
  blank: Mention,
  form: Mention,
  context: LanguageContext,
): boolean {
  const followsDativePreposition =
    DATIVE_PREPOSITION.test(getLeadToken(blank).word.lower) &&
    DATIVE_PLURAL_ENDING.test(blank.head.lower);
  const needsDativePlural =
    blank.isPlural &&
    (followsDativePreposition || isDativePlural(blank, context));
  const ending = getAdjectiveEnding(form);
  return (
    (ending === '' ||
      ending === findAdjectiveEnding(blank, form.term.gender)) &&
    fitsGenitive(blank, form) &&
    (needsDativePlural
      ? DATIVE_PLURAL_ENDING.test(form.head.lower)
      : !isDativePlural(form, context))
  );
}

function listGenders(mention: Mention): Gender[] {
  const { sentence, phrase, head, isPlural } = mention;
  const article = getArticle(mention);
  const mayBePlural =
    isPlural ||
    (head.inflection === 'invariant' && /^(die|de[nr])$/.test(article));
  const isRelativePronoun =
    getToken(sentence.tokens, phrase.first - 2).word.text === ',';
  if (mayBePlural || isRelativePronoun) {
    return [];
  }
  if (article === 'der' && phrase.first === 1) {
    return ['m'];
  }
  return GENDERS.filter(gender => SINGULAR_ARTICLES[gender].test(article));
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
    [1, 2].some(offset =>
      RELATIVE_PRONOUN.test(getToken(tokens, nextIndex + offset).word.lower),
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
  listArticleSets: blank => {
    const nounCase = findCase(blank);
    return nounCase ? ARTICLE_SETS[nounCase] : [];
  },
  selectArticles: (set, gender) =>
    gender ? [set[GENDERS.indexOf(gender)] ?? set[0]] : [],
  listGenders,
  fitsCase,
  fitsDeterminer: (blank, { isCountable, determiners }) =>
    blank.determiner !== 'none' ||
    blank.definition === 'naming' ||
    getLeadToken(blank).word.lower === 'als' ||
    !isCountable ||
    determiners.has('none'),
};
