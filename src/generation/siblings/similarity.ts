import type { AnalyzedDocument } from '../analyzeDocument';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import { sumFeatures } from '../scoring';
import type { Term } from '../types';
import { scoreNameSimilarity } from './nameSimilarity';
import {
  hasComplement,
  haveSameHead,
  haveSameModifier,
  measureSharedEnding,
} from './spellingRelations';
import { measureSubjectRelevance } from './subjectRelevance';
import { findSharedSet, scoreTaxonomyCloseness } from './taxonomyRelations';
import {
  areCoordinated,
  getProfile,
  hasOverlap,
  haveSameAdjacentWord,
  haveSameGenus,
  measureDistance,
  measureFrameOverlap,
  measureUsageDifference,
} from './termProfile';
import { scoreTypeCloseness } from './typeRelations';

const WEIGHTS = {
  base: -2.01,

  // Spelling
  sameHead: 3.89,
  sharedEnding: 1.81,
  sameModifier: 1.23,
  /** "droit anglais" and "droit de vote" divide their head in different ways. */
  differentConstruction: -0.84,
  sameGender: 0.26,
  /** Only one of them has several words. */
  differentShape: -0.18,
  /** An everyday word beside a technical term. */
  commonnessDifference: -0.43,

  // What the document says of them
  coordinated: 1.52,
  /** One is listed together with a sibling of the other. */
  coordinatedWithSibling: 1.07,
  sameGenus: 0.67,
  definedTogether: 0.59,
  bothInHeadings: 0.33,
  nearby: 0.68,

  // Their grammatical contexts
  sameAdjacentWord: 0.39,
  sameFrames: 1.21,
  usageDifference: -0.68,
  bothPlural: 0.37,

  // Is the other a term of the subject?
  importance: 0.99,
  subjectRelevance: 0.31,
  onlyOneInTaxonomy: -0.39,
};

const MAX_USEFUL_IMPORTANCE = 0.9;
/** In sentences; further apart, two terms need a group, a head or a long ending in common. */
const MAX_WEAKLY_RELATED_DISTANCE = 150;
/** The same, for terms that are not both defined and share no ending. */
const MAX_UNRELATED_DISTANCE = 15;
const WEAK_ENDING_LENGTH = 4;
const STRONG_ENDING_LENGTH = 5;
/** In characters; `sharedEnding` rises from 0 to 1 between these. */
const CHANCE_ENDING_LENGTH = 2;
const FULL_ENDING_LENGTH = 7;
/** Terms this many sentences apart count as half as near. */
const NEARBY_SENTENCE_COUNT = 15;

function getCommonness({ words, mentions }: Term): number {
  return words.length > 1 ? 0 : mentions[0].head.commonness / MAX_COMMONNESS;
}

function measureNearness(distance: number): number {
  return NEARBY_SENTENCE_COUNT / (NEARBY_SENTENCE_COUNT + distance);
}

function measureEndingStrength(left: Term, right: Term): number {
  const length = Math.min(measureSharedEnding(left, right), FULL_ENDING_LENGTH);
  return (
    Math.max(0, length - CHANCE_ENDING_LENGTH) /
    (FULL_ENDING_LENGTH - CHANCE_ENDING_LENGTH)
  );
}

export function areEvidentSiblings(left: Term, right: Term): boolean {
  return (
    left.headLemma === right.headLemma ||
    areCoordinated(left, right) ||
    findSharedSet(left.taxon, right.taxon) !== null ||
    hasOverlap(left.categories, right.categories)
  );
}

function isCoordinatedWithSibling(term: Term, other: Term): boolean {
  return (
    term.coordinatedTerms.size > 0 &&
    [...term.coordinatedTerms].some(item => areEvidentSiblings(item, other))
  );
}

/** A cheap test that spares most pairs of a long book the full comparison. */
export function canBeSimilar(answer: Term, other: Term): boolean {
  if (answer.isMalformed || other.isMalformed) {
    return false;
  }
  const endingLength = measureSharedEnding(answer, other);
  if (
    (endingLength >= STRONG_ENDING_LENGTH && !answer.isName) ||
    hasOverlap(answer.groups, other.groups) ||
    areEvidentSiblings(answer, other)
  ) {
    return true;
  }
  const areBothListed = !answer.isCategoryInferred && !other.isCategoryInferred;
  const hasWeakEvidence =
    (answer.definitionStrength > 0 && other.definitionStrength > 0) ||
    endingLength >= WEAK_ENDING_LENGTH;
  return (
    !answer.isName &&
    !other.isName &&
    !areBothListed &&
    Math.abs(answer.introductionIndex - other.introductionIndex) <=
      (hasWeakEvidence ? MAX_WEAKLY_RELATED_DISTANCE : MAX_UNRELATED_DISTANCE)
  );
}

function scoreConceptSimilarity(
  answer: Term,
  other: Term,
  document: AnalyzedDocument,
): number {
  const isSameHead = haveSameHead(answer, other, document.context);
  const left = getProfile(answer);
  const right = getProfile(other);
  const introductionDistance = Math.abs(
    answer.introductionIndex - other.introductionIndex,
  );
  return (
    scoreTypeCloseness(answer, other, isSameHead, document.context) +
    sumFeatures(WEIGHTS, {
      base: true,
      // An undefined term with the same head is often a kind of the answer.
      sameHead: isSameHead ? (2 + other.definitionStrength) / 3 : 0,
      sharedEnding: isSameHead ? 0 : measureEndingStrength(answer, other),
      differentConstruction:
        isSameHead &&
        hasComplement(answer, document.context) !==
          hasComplement(other, document.context),
      sameGender: answer.gender !== null && answer.gender === other.gender,
      sameModifier: haveSameModifier(answer, other),
      differentShape: answer.words.length > 1 !== other.words.length > 1,
      commonnessDifference: Math.abs(
        getCommonness(answer) - getCommonness(other),
      ),
      coordinated: areCoordinated(answer, other),
      coordinatedWithSibling:
        !areEvidentSiblings(answer, other) &&
        (isCoordinatedWithSibling(answer, other) ||
          isCoordinatedWithSibling(other, answer)),
      sameGenus: haveSameGenus(answer, other),
      definedTogether:
        Math.min(answer.definitionStrength, other.definitionStrength) *
        measureNearness(introductionDistance),
      bothInHeadings: left.isInHeading && right.isInHeading,
      nearby: measureNearness(measureDistance(answer, other)),
      sameAdjacentWord: haveSameAdjacentWord(answer, other),
      sameFrames: measureFrameOverlap(answer, other),
      usageDifference: measureUsageDifference(answer, other),
      bothPlural: Math.min(left.usageShares.plural, right.usageShares.plural),
      importance: Math.min(other.importance, MAX_USEFUL_IMPORTANCE),
      subjectRelevance: measureSubjectRelevance(
        other.taxon?.sets ?? [],
        document,
      ),
      onlyOneInTaxonomy: (answer.taxon === null) !== (other.taxon === null),
    })
  );
}

/** The log-odds that `other` is the same sort of thing as `answer`. */
export function scoreSimilarity(
  answer: Term,
  other: Term,
  document: AnalyzedDocument,
): number {
  return (
    scoreTaxonomyCloseness(answer, other, document) +
    (answer.isName
      ? scoreNameSimilarity(answer, other)
      : scoreConceptSimilarity(answer, other, document))
  );
}
