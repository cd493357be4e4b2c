import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import type { LanguageContext } from '../languageContext';
import type { Concept } from '../lexicon/concept';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import type { Term } from '../types';
import { getModifiers } from './modifiers';
import { scoreNameSimilarity } from './nameSimilarity';
import { findSharedSet, scoreTaxonomyCloseness } from './taxonomyRelations';
import {
  areCoordinated,
  areInterchangeable,
  getProfile,
  hasOverlap,
  haveSameAdjacentWord,
  haveSameGenus,
  measureDistance,
} from './termProfile';

const WEIGHTS = {
  base: -2.33,
  sameCategory: 1.64,
  /** Two of a hundred diseases have less in common than two of five forces. */
  broadCategory: -0.47,
  sameGroup: 1.09,
  differentGroup: -0.01,
  coordinated: 1.77,
  interchangeable: -1.01,
  sameHead: 3.54,
  sameGenus: 0.74,
  sameEnding: 1.04,
  /** "English law" and "labour law" divide their head in different ways. */
  differentModifierKind: -0.01,
  wordNet: 1.17,
  definedTogether: 1.16,
  bothInHeadings: 0.53,
  sameAdjacentWord: 0.52,
  nearby: 0.68,
  importance: 1.13,
  loosePhrase: -0.01,
  description: -0.08,
  parentTerm: -0.11,
  /** An everyday word beside a technical term. */
  commonnessDifference: -0.53,
  differentShape: -0.21,
  /** A long name beside a concept is often a title or two glued phrases. */
  longName: -0.35,
  name: -0.08,
};

/** The number of listed terms at which `broadCategory` reaches 1. */
const BROAD_CATEGORY_SIZE = 120;
const WORDNET_CLOSENESS = {
  sibling: 1,
  family: 0.7,
  domain: 0.25,
  unrelated: -0.4,
};
/** A later sense is less likely to be the one that the document means. */
const LATER_SENSE_FACTOR = 0.85;
const MAX_USEFUL_IMPORTANCE = 0.9;
/** In sentences; further apart, two terms need a category or a head in common. */
const MAX_WEAKLY_RELATED_DISTANCE = 150;
/** The same, for terms that are not both defined and share no ending. */
const MAX_UNRELATED_DISTANCE = 40;
const ENDING_LENGTH = 4;
const MIN_COMPOUND_HEAD_LENGTH = 5;
/** Terms this many sentences apart count as half as near. */
const NEARBY_SENTENCE_COUNT = 15;

function measureWordNetCloseness(left: Concept, right: Concept): number {
  let best = WORDNET_CLOSENESS.unrelated;
  left.senses.forEach((a, leftIndex) =>
    right.senses.forEach((b, rightIndex) => {
      if (a.domain === b.domain) {
        const closeness =
          a.parent === b.parent
            ? WORDNET_CLOSENESS.sibling
            : a.family === b.family || a.grandparent === b.grandparent
            ? WORDNET_CLOSENESS.family
            : WORDNET_CLOSENESS.domain;
        best = Math.max(
          best,
          closeness * LATER_SENSE_FACTOR ** (leftIndex + rightIndex),
        );
      }
    }),
  );
  return best;
}

function measureSharedEnding(left: string, right: string): number {
  let length = 0;
  while (
    length < left.length &&
    left[left.length - 1 - length] === right[right.length - 1 - length]
  ) {
    length += 1;
  }
  return length;
}

/** "active transport" and "passive transport"; "Herzkammer" and "Vorkammer". */
function hasSameHead(
  left: Term,
  right: Term,
  { grammar, vocabulary, words }: LanguageContext,
): boolean {
  if (left.headLemma === right.headLemma) {
    return true;
  }
  const length = grammar.capitalizesNouns
    ? measureSharedEnding(left.headLemma, right.headLemma)
    : 0;
  for (let start = -length; start <= 1 - MIN_COMPOUND_HEAD_LENGTH; start += 1) {
    const head = left.headLemma.slice(start);
    if (
      !words.derivationalSuffixes.has(head) &&
      vocabulary.lookUpEntry(head)?.classes.includes('n')
    ) {
      return true;
    }
  }
  return false;
}

/** A repeated phrase with a participle describes, and names nothing: "lost heat". */
function isDescription({ isLoosePhrase, mentions }: Term): boolean {
  const [{ sentence, first, last }] = mentions;
  return (
    isLoosePhrase &&
    sentence.tokens
      .slice(first, last + 1)
      .some(({ word }) => word.classes.includes('p'))
  );
}

function getCommonness({ words, mentions }: Term): number {
  return words.length > 1 ? 0 : mentions[0].head.commonness / MAX_COMMONNESS;
}

function measureNearness(distance: number): number {
  return NEARBY_SENTENCE_COUNT / (NEARBY_SENTENCE_COUNT + distance);
}

/** A cheap test that spares most pairs of a long book the full comparison. */
export function canBeSimilar(answer: Term, other: Term): boolean {
  if (answer.isMalformed || other.isMalformed) {
    return false;
  }
  if (
    answer.headLemma === other.headLemma ||
    answer.coordinatedTerms.has(other) ||
    findSharedSet(answer.taxon, other.taxon) ||
    hasOverlap(answer.categories, other.categories)
  ) {
    return true;
  }
  const hasWeakEvidence =
    (answer.definitionStrength > 0 && other.definitionStrength > 0) ||
    measureSharedEnding(answer.headLemma, other.headLemma) >= ENDING_LENGTH;
  if (
    Math.abs(answer.introductionIndex - other.introductionIndex) >
    (hasWeakEvidence ? MAX_WEAKLY_RELATED_DISTANCE : MAX_UNRELATED_DISTANCE)
  ) {
    return false;
  }
  const areBothListed = !answer.isCategoryInferred && !other.isCategoryInferred;
  return (
    hasOverlap(answer.groups, other.groups) ||
    (!answer.isName && !other.isName && !areBothListed)
  );
}

function scoreConceptSimilarity(
  answer: Term,
  other: Term,
  context: LanguageContext,
): number {
  const { categories } = context;
  const confidence = answer.categoryConfidence * other.categoryConfidence;
  const category = answer.categories.find(item =>
    other.categories.includes(item),
  );
  const isSameGroup = hasOverlap(answer.groups, other.groups);
  const isSameHead = hasSameHead(answer, other, context);
  const introductionDistance = Math.abs(
    answer.introductionIndex - other.introductionIndex,
  );
  return sumFeatures(WEIGHTS, {
    base: true,
    sameCategory: category ? confidence : 0,
    broadCategory: category
      ? confidence *
        Math.min(1, categories.countNouns(category) / BROAD_CATEGORY_SIZE)
      : 0,
    sameGroup: isSameGroup ? confidence : 0,
    differentGroup: isSameGroup ? 0 : confidence,
    coordinated: areCoordinated(answer, other),
    interchangeable: areInterchangeable(answer, other),
    // An undefined term with the same head is often a kind of the answer.
    sameHead: isSameHead ? (2 + other.definitionStrength) / 3 : 0,
    sameGenus: haveSameGenus(answer, other),
    sameEnding:
      !isSameHead &&
      measureSharedEnding(answer.headLemma, other.headLemma) >= ENDING_LENGTH,
    differentModifierKind:
      isSameHead &&
      getModifiers(answer, context).hasNationality !==
        getModifiers(other, context).hasNationality,
    wordNet:
      answer.concept && other.concept && answer.headLemma !== other.headLemma
        ? measureWordNetCloseness(answer.concept, other.concept)
        : 0,
    definedTogether:
      Math.min(answer.definitionStrength, other.definitionStrength) *
      measureNearness(introductionDistance),
    bothInHeadings:
      getProfile(answer).isInHeading && getProfile(other).isInHeading,
    sameAdjacentWord: haveSameAdjacentWord(answer, other),
    nearby: measureNearness(measureDistance(answer, other)),
    importance: Math.min(other.importance, MAX_USEFUL_IMPORTANCE),
    loosePhrase: other.isLoosePhrase,
    description: isDescription(other),
    parentTerm:
      categories.parents.has(other.key) && !categories.parents.has(answer.key),
    commonnessDifference: Math.abs(
      getCommonness(answer) - getCommonness(other),
    ),
    differentShape: answer.words.length > 1 !== other.words.length > 1,
    name: other.isName,
    longName: other.isName && other.words.length > answer.words.length + 1,
  });
}

/** The log-odds that `other` is the same sort of thing as `answer`. */
export function scoreSimilarity(
  answer: Term,
  other: Term,
  { context }: AnalyzedDocument,
): number {
  return (
    scoreTaxonomyCloseness(answer, other) +
    (answer.isName
      ? scoreNameSimilarity(answer, other)
      : scoreConceptSimilarity(answer, other, context))
  );
}
