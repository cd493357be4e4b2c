import { sumFeatures } from '../scoring';
import type { Person, Term } from '../types';
import {
  areCoordinated,
  areInterchangeable,
  hasOverlap,
  haveSameAdjacentWord,
  haveSameGenus,
  measureDistance,
} from './termProfile';

const NAME_WEIGHTS = {
  base: -1.13,
  sameCategory: 2.42,
  /** A city and a country are both places, but no alternatives. */
  sameGroup: 0.01,
  differentGroup: -0.01,
  coordinated: 0.35,
  interchangeable: -0.01,
  /** An untyped name has only its list to show its sort. */
  untypedCoordinated: 1.02,
  sameGenus: 0.16,
  sameHead: 1.1,
  /** The only "Strait of…" among three "Sea of…" stands out. */
  differentHead: -0.55,
  /** "Missouri" and "Bull Run Creek" */
  differentShape: -0.26,
  sameAdjacentWord: 0.49,
  nearby: 0.85,
  differentFame: -0.49,
  importance: 0.87,
  commonNoun: -1.16,
};

const PERSON_WEIGHTS = {
  base: 0.71,
  coordinated: 0.58,
  interchangeable: -0.01,
  sameRole: 1.87,
  differentRole: -0.01,
  /** Only one of the two is known as a ruler or an artist. */
  unmatchedRole: -0.37,
  /** Both are called "president", or both "general". */
  sameTitle: 0.11,
  differentTitle: -0.88,
  /** Plato and Darwin are both scholars, but no alternatives. */
  differentField: -0.01,
  sameOrigin: 0.49,
  samePeriod: 0.22,
  differentPeriod: -0.08,
  /** "Plato" and "Bertrand Russell": the ancients have a single name. */
  differentShape: -1.29,
  /** The stem often shows the sex of the person. */
  differentSex: -0.01,
  differentFame: -0.14,
  /** A person who only appears in a list about something else. */
  passingName: -0.01,
  /** One word, used once, with nothing to show that it names a person. */
  doubtfulPerson: -0.22,
  sameAdjacentWord: 0.53,
  nearby: 0.6,
  importance: 1.18,
};

const END_OF_ANTIQUITY_YEAR = 600;
const MAX_CONTEMPORARY_YEAR_COUNT = 50;
const MIN_ANACHRONISM_YEAR_COUNT = 120;
/** Names mentioned this many sentences apart count as half as near. */
const NEARBY_SENTENCE_COUNT = 20;

function measureNearness(left: Term, right: Term): number {
  return (
    NEARBY_SENTENCE_COUNT /
    (NEARBY_SENTENCE_COUNT + measureDistance(left, right))
  );
}

function haveDifferentShape(left: Term, right: Term): boolean {
  return left.words.length > 1 !== right.words.length > 1;
}

/** An undated person with a given name and a surname is seldom an ancient. */
function isAncientBesideModern(ancient: Term, modern: Term): boolean {
  return (
    (ancient.person?.year ?? Infinity) < END_OF_ANTIQUITY_YEAR &&
    modern.person?.year === null &&
    modern.words.length > 1
  );
}

function scorePersonSimilarity(
  answer: Term,
  other: Term,
  left: Person,
  right: Person,
): number {
  const hasBothRoles = left.role !== null && right.role !== null;
  const knownRole = left.role ?? right.role;
  const yearDifference = Math.abs((left.year ?? NaN) - (right.year ?? NaN));
  const isSameTitle = haveSameGenus(answer, other);
  const isCoordinated = areCoordinated(answer, other);
  return sumFeatures(PERSON_WEIGHTS, {
    base: true,
    coordinated: isCoordinated,
    interchangeable: areInterchangeable(answer, other),
    sameRole: hasBothRoles && left.role === right.role,
    differentRole: hasBothRoles && left.role !== right.role,
    unmatchedRole:
      !hasBothRoles && knownRole !== null && knownRole !== 'scholar',
    sameTitle: isSameTitle,
    differentTitle:
      !isSameTitle && answer.genera.size > 0 && other.genera.size > 0,
    differentField:
      left.field !== null && right.field !== null && left.field !== right.field,
    sameOrigin: left.origin !== null && left.origin === right.origin,
    samePeriod: yearDifference <= MAX_CONTEMPORARY_YEAR_COUNT,
    differentPeriod:
      yearDifference > MIN_ANACHRONISM_YEAR_COUNT ||
      isAncientBesideModern(answer, other) ||
      isAncientBesideModern(other, answer),
    differentShape: haveDifferentShape(answer, other),
    differentSex: (answer.gender === 'f') !== (other.gender === 'f'),
    differentFame: answer.isWellKnown !== other.isWellKnown,
    doubtfulPerson:
      other.words.length === 1 &&
      other.mentions.length === 1 &&
      other.genera.size === 0 &&
      other.coordinatedTerms.size === 0,
    passingName:
      other.mentions.length === 1 &&
      other.mentions[0].isListed &&
      !isCoordinated,
    sameAdjacentWord: haveSameAdjacentWord(answer, other),
    nearby: measureNearness(answer, other),
    importance: Math.min(other.importance, 1),
  });
}

/** Scores `other` as the same sort of thing as the name `answer`. */
export function scoreNameSimilarity(answer: Term, other: Term): number {
  if (answer.person && other.person) {
    return scorePersonSimilarity(answer, other, answer.person, other.person);
  }
  const areTyped = answer.groups.length > 0 && other.groups.length > 0;
  const isSameGroup = hasOverlap(answer.groups, other.groups);
  const isCoordinated = areCoordinated(answer, other);
  const isSameHead = answer.headLemma === other.headLemma;
  return sumFeatures(NAME_WEIGHTS, {
    base: true,
    sameCategory: hasOverlap(answer.categories, other.categories)
      ? answer.categoryConfidence * other.categoryConfidence
      : 0,
    sameGroup: isSameGroup,
    differentGroup: areTyped && !isSameGroup,
    coordinated: isCoordinated,
    interchangeable: areInterchangeable(answer, other),
    untypedCoordinated: isCoordinated && !areTyped,
    sameGenus: haveSameGenus(answer, other),
    sameHead: isSameHead,
    differentHead:
      !isSameHead &&
      answer.words.length > 1 &&
      other.words.length > 1 &&
      answer.mentions[0].head.classes.includes('n'),
    differentShape: haveDifferentShape(answer, other),
    sameAdjacentWord: haveSameAdjacentWord(answer, other),
    nearby: measureNearness(answer, other),
    differentFame: answer.isWellKnown !== other.isWellKnown,
    importance: Math.min(other.importance, 1),
    commonNoun: !other.isName,
  });
}
