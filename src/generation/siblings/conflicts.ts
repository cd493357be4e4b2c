import type { LanguageContext } from '../languageContext';
import type { Concept } from '../lexicon/concept';
import { getLastWord } from '../terms/persons';
import { getToken, isContentToken } from '../text/tokens';
import type { Sentence, Term } from '../types';
import { haveEquivalentModifiers } from './modifiers';
import {
  areTaxonomySynonyms,
  findSharedSet,
  isTaxonomyAncestor,
} from './taxonomyRelations';

/** Two words that share this much of the shorter one are forms of one word. */
const SAME_STEM_SHARE = 0.8;
const MIN_STEM_LENGTH = 4;
/** Anything longer makes another word: "Wasser" and "Wasserstoff". */
const MAX_ENDING_LENGTH = 4;
/** The letters that `removePluralEnding` always keeps. */
const MIN_BASE_LENGTH = 3;
const NAME_BY_GREEK_LETTER: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
};
const SURNAME_START_LENGTH = 3;
/** Bounds the work for a very frequent term. */
const MAX_COMPARED_MENTION_COUNT = 8;

function removePluralEnding(word: string): string {
  if (!'esy'.includes(word[word.length - 1])) {
    return word;
  }
  let end = word.length;
  while (end > MIN_BASE_LENGTH && 'eisy'.includes(word[end - 1])) {
    end -= 1;
  }
  return word.slice(0, end);
}

/** Lowercase words without accents or a plural ending, between spaces. */
export function toComparable(text: string): string {
  const lower = text.toLowerCase();
  const unaccented = /[^ -~]/.test(lower)
    ? lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : lower;
  const words = unaccented
    .replace(/[^0-9a-zß-žα-ω ]/g, ' ')
    .split(' ')
    .filter(word => word !== '');
  return ` ${words.map(removePluralEnding).join(' ')} `;
}

/** Takes two results of `toComparable`. */
export function areNested(left: string, right: string): boolean {
  return left.includes(right) || right.includes(left);
}

function hasSameStem(left: string, right: string): boolean {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length += 1;
  }
  return (
    length >= MIN_STEM_LENGTH &&
    length >= SAME_STEM_SHARE * Math.min(left.length, right.length) &&
    Math.max(left.length, right.length) - length <= MAX_ENDING_LENGTH &&
    !left.slice(length).includes(' ') &&
    !right.slice(length).includes(' ')
  );
}

/** The keys differ only in the ending of the last word; "type A" is not "type B". */
function areInflections(left: Term, right: Term): boolean {
  return (
    findSharedSet(left.taxon, right.taxon) === null &&
    hasSameStem(left.key, right.key) &&
    hasSameStem(getLastWord(left), getLastWord(right))
  );
}

/** "G. Colletis" and "Gabriel Colettis" may be one person. */
function arePersonVariants(left: Term, right: Term): boolean {
  const getSurnameStart = (term: Term): string =>
    getLastWord(term).slice(0, SURNAME_START_LENGTH);
  return (
    left.person !== null &&
    left.key[0] === right.key[0] &&
    !/ [ivx]+$/.test(left.key) &&
    (getSurnameStart(left) === getSurnameStart(right) ||
      right.key.includes(getLastWord(left)) ||
      left.key.includes(getLastWord(right)))
  );
}

/** The words of a term without function words, accents and endings. */
function listStems({ key }: Term): string[] {
  return toComparable(key)
    .split(' ')
    .filter(word => word.length >= MIN_STEM_LENGTH);
}

/**
 * One term has the head and all the modifiers of the other: "Department of
 * Justice" and "Justice Department", "eccrine gland" and "eccrine sweat gland".
 */
function haveNestedModifiers(left: Term, right: Term): boolean {
  if (left.headLemma !== right.headLemma) {
    return false;
  }
  const containsAll = (outer: string[], inner: string[]): boolean =>
    inner.length > 1 &&
    inner.every(stem => outer.some(other => hasSameStem(stem, other)));
  const leftStems = listStems(left);
  const rightStems = listStems(right);
  return (
    left.words.length !== right.words.length &&
    (containsAll(leftStems, rightStems) || containsAll(rightStems, leftStems))
  );
}

const spellingCache = new WeakMap<Term, string>();

/** Equal for "Wärme-Leitfähigkeit" and "Wärmeleitfähigkeit", or "rayo α" and "rayo alfa". */
function normalizeSpelling(term: Term, { words }: LanguageContext): string {
  const spelling =
    spellingCache.get(term) ??
    toComparable(
      term.words.filter(word => !words.termLinks.has(word)).join(' '),
    )
      .replace(/[αβγ]/g, letter => NAME_BY_GREEK_LETTER[letter])
      .replace(/ph/g, 'f')
      .replace(/[kz](?! )/g, 'c')
      .replace(/ /g, '');
  spellingCache.set(term, spelling);
  return spelling;
}

function isAcronymOf(acronym: Term, term: Term): boolean {
  return (
    acronym.isName &&
    term.words.length > 1 &&
    acronym.key ===
      term.key
        .split(/[ -]/)
        .filter(word => word.length > 3)
        .map(word => word[0])
        .join('')
  );
}

function isKindOf(child: Concept, parent: Concept): boolean {
  return child.senses.some(sense =>
    parent.senses.some(
      ({ synset, domain }) =>
        domain === sense.domain &&
        (sense.synset === synset ||
          sense.parent === synset ||
          sense.grandparent === synset ||
          sense.family === synset),
    ),
  );
}

/** "the stroma of the chloroplast" */
function isPartOf(
  part: Term,
  whole: Term,
  { words }: LanguageContext,
): boolean {
  return part.mentions
    .slice(0, MAX_COMPARED_MENTION_COUNT)
    .some(({ sentence: { tokens }, last }) => {
      if (!words.complementLeads.has(getToken(tokens, last + 1).word.lower)) {
        return false;
      }
      const hasDeterminer = getToken(tokens, last + 2).tag === 'determiner';
      const { lemma } = getToken(tokens, last + (hasDeterminer ? 3 : 2)).word;
      return lemma === whole.key;
    });
}

function isParentOf(
  parent: Term,
  child: Term,
  { categories }: LanguageContext,
): boolean {
  if (findSharedSet(parent.taxon, child.taxon)) {
    return isTaxonomyAncestor(parent, child);
  }
  const isCompoundHead =
    child.key.endsWith(parent.key) ||
    child.key.replace('ó', 'o').endsWith(parent.key);
  const hasOwnConcept =
    parent.key === parent.headLemma || parent.headLemma !== child.headLemma;
  return (
    isCompoundHead ||
    isTaxonomyAncestor(parent, child) ||
    child.genera.has(parent.key) ||
    (child.sectionTopics.has(parent) && !child.coordinatedTerms.has(parent)) ||
    ` ${child.key} `.includes(` ${parent.key} `) ||
    (categories.parents.get(parent.key) ?? []).some(category =>
      child.categories.includes(category),
    ) ||
    (hasOwnConcept &&
      !child.coordinatedTerms.has(parent) &&
      child.concept !== null &&
      parent.concept !== null &&
      isKindOf(child.concept, parent.concept))
  );
}

/** Whether two terms are names or forms of one thing. */
export function areSynonyms(
  left: Term,
  right: Term,
  context: LanguageContext,
): boolean {
  const { categories } = context;
  const rightSets = categories.synonymSets.get(right.key) ?? [];
  return (
    left.synonyms.has(right) ||
    areTaxonomySynonyms(left, right) ||
    (categories.synonymSets.get(left.key) ?? []).some(index =>
      rightSets.includes(index),
    ) ||
    [...left.synonyms].some(synonym => right.synonyms.has(synonym)) ||
    normalizeSpelling(left, context) === normalizeSpelling(right, context) ||
    areInflections(left, right) ||
    arePersonVariants(left, right) ||
    haveNestedModifiers(left, right) ||
    haveEquivalentModifiers(left, right, context) ||
    isAcronymOf(left, right) ||
    isAcronymOf(right, left)
  );
}

/** Whether one term is a synonym, a parent, a kind or a part of the other. */
export function areOverlapping(
  left: Term,
  right: Term,
  context: LanguageContext,
): boolean {
  return (
    areSynonyms(left, right, context) ||
    isPartOf(left, right, context) ||
    isPartOf(right, left, context) ||
    [left, ...left.synonyms].some(
      term =>
        isParentOf(term, right, context) || isParentOf(right, term, context),
    ) ||
    [...right.synonyms].some(
      term =>
        isParentOf(term, left, context) || isParentOf(left, term, context),
    )
  );
}

/** The roots of the content words and years of a sentence. */
export function collectRoots({ tokens }: Sentence): Set<string> {
  return new Set(
    tokens
      .filter(token => isContentToken(token) || /^\d{3}/.test(token.word.text))
      .map(({ word }) => word.root),
  );
}
