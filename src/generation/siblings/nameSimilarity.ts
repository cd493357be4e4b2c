import type { Category } from '../categories/types';
import { sumFeatures } from '../scoring';
import { hasArticle, measurePeriodGap } from '../terms/persons';
import type { Person, Term } from '../types';
import {
  areCoordinated,
  hasOverlap,
  haveSameAdjacentWord,
  measureDistance,
} from './termProfile';

const WEIGHTS = {
  base: -0.99,
  coordinated: 0.64,
  sameAdjacentWord: 0.72,
  nearby: 0.89,
};

const NON_PERSON_WEIGHTS = {
  sameCategory: 2.08,
  /** Countries are rarely mistyped, and any two are alternatives. */
  bothCountries: 1.45,
  /** A country, a former state, a region or an island beside another of these. */
  bothTerritories: 1.31,
  bothEvents: 0.52,
  /** An untyped name has only its list to show its sort. */
  untypedCoordinated: 1.3,
  sameHead: 1.8,
  wellKnown: 0.8,
  differentFame: -0.42,
  commonNoun: -0.71,
};

const PERSON_WEIGHTS = {
  personBase: 1.1,
  sameRole: 1,
  sameField: 1.13,
  /** The number of the two who are leaders or artists. */
  nonScholarCount: -0.75,
  unknownRole: -0.56,
  distantPeriod: -0.53,
  /** "Plato" and "Bertrand Russell": the ancients have a single name. */
  differentShape: -1.38,
  importance: 2.58,

  // Is either not a person at all?
  knownGivenName: 0.36,
  answerWithoutGivenName: -0.72,
  /** "David" in an example, or a name that was cut short. */
  givenNameOnly: -0.56,
  /** "Roman Aufzeichnungen" */
  everydaySurname: -1.23,
  /** "the Beagle" */
  takesArticle: -1.43,
};

const TERRITORIES: Category[] = [
  'country',
  'historicalState',
  'region',
  'island',
];
/** A result of `measurePeriodGap`: about 120 years. */
const MIN_DISTANT_PERIOD_GAP = 0.67;
/** Names mentioned this many sentences apart count as half as near. */
const NEARBY_SENTENCE_COUNT = 20;

function isNonScholar({ role }: Person): boolean {
  return role === 'leader' || role === 'artist';
}

/** For a person, only a listed given name sets the gender. */
function hasGivenName({ words, gender }: Term): boolean {
  return words.length > 1 && gender !== null;
}

function scorePersonSimilarity(
  answer: Term,
  other: Term,
  left: Person,
  right: Person,
): number {
  const [{ sentence, last }] = other.mentions;
  const isUnlisted = right.field === null;
  return sumFeatures(PERSON_WEIGHTS, {
    personBase: true,
    sameRole: left.role !== null && left.role === right.role,
    sameField: left.field !== null && left.field === right.field,
    nonScholarCount: [left, right].filter(isNonScholar).length,
    unknownRole: right.role === null,
    distantPeriod: measurePeriodGap(left, right) > MIN_DISTANT_PERIOD_GAP,
    differentShape: answer.words.length > 1 !== other.words.length > 1,
    importance: Math.min(other.importance, 1),
    knownGivenName: hasGivenName(other),
    answerWithoutGivenName: left.field === null && !hasGivenName(answer),
    givenNameOnly:
      isUnlisted && other.words.length === 1 && other.gender !== null,
    everydaySurname: isUnlisted && sentence.tokens[last].word.commonness > 0,
    takesArticle: other.genera.size === 0 && other.mentions.some(hasArticle),
  });
}

function scoreNonPersonSimilarity(answer: Term, other: Term): number {
  const pair = [answer, other];
  const isSameCategory = hasOverlap(answer.categories, other.categories);
  return sumFeatures(NON_PERSON_WEIGHTS, {
    sameCategory: isSameCategory
      ? answer.categoryConfidence * other.categoryConfidence
      : 0,
    bothCountries: pair.every(term => term.categories[0] === 'country'),
    bothTerritories:
      !isSameCategory &&
      pair.every(term => TERRITORIES.includes(term.categories[0])),
    bothEvents: pair.every(term => term.groups[0] === 'event'),
    untypedCoordinated:
      areCoordinated(answer, other) &&
      pair.some(term => term.groups.length === 0),
    sameHead: answer.headLemma === other.headLemma,
    wellKnown: other.isWellKnown,
    differentFame: answer.isWellKnown !== other.isWellKnown,
    commonNoun: !other.isName,
  });
}

/** Scores `other` as the same sort of thing as the name `answer`. */
export function scoreNameSimilarity(answer: Term, other: Term): number {
  const typeScore =
    answer.person && other.person
      ? scorePersonSimilarity(answer, other, answer.person, other.person)
      : scoreNonPersonSimilarity(answer, other);
  return (
    typeScore +
    sumFeatures(WEIGHTS, {
      base: true,
      coordinated: areCoordinated(answer, other),
      sameAdjacentWord: haveSameAdjacentWord(answer, other),
      nearby:
        NEARBY_SENTENCE_COUNT /
        (NEARBY_SENTENCE_COUNT + measureDistance(answer, other)),
    })
  );
}
