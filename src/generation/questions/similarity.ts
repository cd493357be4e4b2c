import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import type { Concept } from '../lexicon/concept';
import type { Term } from '../types';

const WEIGHTS = {
  sameCategory: 0.8,
  sameGroup: 0.03,
  differentGroup: -0.45,
  coordinated: 0.52,
  sameHead: 0.38,
  sameModifier: 0.12,
  sameGenus: 0.45,
  sameEnding: 0.28,
  /** A person who only appears in a list about something else. */
  passingName: -0.2,
  /** "English law" and "labour law" divide their head in different ways. */
  differentModifierKind: -0.45,
  unknownPerson: -0.18,
  differentPeriod: -0.2,
  /** Positive for two scholars, negative for a scholar and a king. */
  personRole: 0.5,
  /** The stem often shows the sex of the person. */
  differentSex: -0.12,
  wordNet: 0.28,
  bothDefined: 0.05,
  definedTogether: 0.28,
  loosePhrase: -0.2,
  parentTerm: -0.05,
  nearby: 0.1,
  importance: 0.3,
  differentShape: -0.2,
};

/** An inferred category is right about this often. */
const INFERRED_CONFIDENCE = 0.75;
const WORDNET_CLOSENESS = {
  sibling: 1,
  family: 0.7,
  domain: 0.25,
  unrelated: -0.4,
};
/** A later sense is less likely to be the one that the document means. */
const LATER_SENSE_FACTOR = 0.85;
const MAX_CONTEMPORARY_YEAR_COUNT = 120;
const SAME_ROLE_SHARE = 0.4;
const MAX_USEFUL_IMPORTANCE = 0.9;
/** In sentences; further apart, two terms need a category or a head in common. */
const MAX_UNRELATED_DISTANCE = 150;
const ENDING_LENGTH = 4;
const MIN_COMPOUND_HEAD_LENGTH = 5;
/** Terms introduced this many sentences apart count as half as near. */
const NEARBY_SENTENCE_COUNT = 15;

function hasOverlap<Item>(
  left: readonly Item[],
  right: readonly Item[],
): boolean {
  for (let index = 0; index < left.length; index += 1) {
    if (right.includes(left[index])) {
      return true;
    }
  }
  return false;
}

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

function hasNationality(
  { words, headLemma }: Term,
  { categories }: LanguageContext,
): boolean {
  return words.some(
    word =>
      word !== headLemma &&
      categories.nouns
        .get(word)
        ?.some(category => category === 'language' || category === 'people'),
  );
}

function comparePersonRoles(
  { person: left }: Term,
  { person: right }: Term,
): number {
  if (!left?.role || !right?.role) {
    return 0;
  }
  return left.role === right.role ? SAME_ROLE_SHARE : -1;
}

/** A cheap test that spares most pairs of a long book the full comparison. */
export function canBeSimilar(answer: Term, other: Term): boolean {
  if (
    answer.headLemma === other.headLemma ||
    answer.coordinatedTerms.has(other) ||
    hasOverlap(answer.categories, other.categories)
  ) {
    return true;
  }
  if (
    Math.abs(answer.introductionIndex - other.introductionIndex) >
    MAX_UNRELATED_DISTANCE
  ) {
    return false;
  }
  const areBothListed = !answer.isCategoryInferred && !other.isCategoryInferred;
  return (
    hasOverlap(answer.groups, other.groups) ||
    (!answer.isName && !other.isName && !areBothListed)
  );
}

/** Scores `other` as the same sort of thing as `answer`; 1 is a true sibling. */
export function scoreSimilarity(
  answer: Term,
  other: Term,
  context: LanguageContext,
): number {
  const confidence =
    (answer.isCategoryInferred ? INFERRED_CONFIDENCE : 1) *
    (other.isCategoryInferred ? INFERRED_CONFIDENCE : 1);
  const areTyped = answer.groups.length > 0 && other.groups.length > 0;
  const isSameGroup = hasOverlap(answer.groups, other.groups);
  const isSameHead = hasSameHead(answer, other, context);
  const hasConcepts =
    answer.concept !== null &&
    other.concept !== null &&
    answer.headLemma !== other.headLemma;
  const distance = Math.abs(answer.introductionIndex - other.introductionIndex);
  const nearness = NEARBY_SENTENCE_COUNT / (NEARBY_SENTENCE_COUNT + distance);
  const bothDefined = Math.min(
    answer.definitionStrength,
    other.definitionStrength,
  );
  return sumFeatures(WEIGHTS, {
    sameCategory: hasOverlap(answer.categories, other.categories)
      ? confidence
      : 0,
    sameGroup: isSameGroup ? confidence : 0,
    differentGroup: areTyped && !isSameGroup ? confidence : 0,
    coordinated:
      answer.coordinatedTerms.has(other) || other.coordinatedTerms.has(answer),
    // An undefined term with the same head is often a kind of the answer.
    sameHead: isSameHead ? (1 + other.definitionStrength) / 2 : 0,
    sameModifier:
      !isSameHead &&
      answer.words.some(word => word.length > 3 && other.words.includes(word)),
    sameGenus:
      answer.genera.size > 0 &&
      other.genera.size > 0 &&
      [...answer.genera].some(genus => other.genera.has(genus)),
    differentSex:
      answer.person !== null &&
      (answer.gender === 'f') !== (other.gender === 'f'),
    personRole: comparePersonRoles(answer, other),
    differentPeriod:
      Math.abs((answer.person?.year ?? NaN) - (other.person?.year ?? NaN)) >
      MAX_CONTEMPORARY_YEAR_COUNT,
    unknownPerson:
      answer.person !== null &&
      (answer.person.role === null || other.person?.role === null),
    differentModifierKind:
      isSameHead &&
      hasNationality(answer, context) !== hasNationality(other, context),
    passingName:
      other.person !== null &&
      other.mentions.length === 1 &&
      other.mentions[0].isListed &&
      !answer.coordinatedTerms.has(other),
    sameEnding:
      !isSameHead &&
      !answer.isName &&
      measureSharedEnding(answer.headLemma, other.headLemma) >= ENDING_LENGTH,
    wordNet:
      hasConcepts && answer.concept && other.concept
        ? measureWordNetCloseness(answer.concept, other.concept)
        : 0,
    bothDefined,
    definedTogether: bothDefined * nearness,
    nearby: nearness,
    loosePhrase: other.isLoosePhrase,
    parentTerm:
      context.categories.parents.has(other.key) &&
      !context.categories.parents.has(answer.key),
    importance: Math.min(other.importance, MAX_USEFUL_IMPORTANCE),
    differentShape:
      answer.words.length > 1 !== other.words.length > 1 && !answer.isName,
  });
}
