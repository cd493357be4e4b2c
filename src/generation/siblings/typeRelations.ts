import {
  SUPERTYPE_BY_GROUP,
  WORDNET_DOMAINS,
  type Supertype,
} from '../categories/supertypes';
import type { BroadGroup } from '../categories/types';
import type { LanguageContext } from '../languageContext';
import type { Concept } from '../lexicon/concept';
import { sumFeatures } from '../scoring';
import type { Term } from '../types';
import { findSharedSet } from './taxonomyRelations';
import { hasOverlap } from './termProfile';

const WEIGHTS = {
  sameCategory: 1.95,
  /** Two of a hundred diseases have less in common than two of five forces. */
  broadCategory: -0.95,
  inferredCategory: -0.3,
  /** One of them has two categories, so the document may mean the other. */
  ambiguousCategory: -0.3,
  /** The category repeats what the taxonomy says. */
  categoryOfSiblings: -0.84,
  /** The category repeats what the shared head says. */
  categoryOfSameHead: -0.97,
  sameGroup: 1.11,
  uniformGroup: 0.62,
  mixedGroup: -0.35,
  /** A term without a category has the group of its head: "recording device". */
  sameGeneralGroup: 0.8,
  sameSupertype: 0.5,
  wordNet: 0.84,
};

/** The number of listed terms at which `broadCategory` reaches 1. */
const BROAD_CATEGORY_SIZE = 120;
/** Any two members are plausible alternatives. */
const UNIFORM_GROUPS: BroadGroup[] = [
  'condition',
  'doctrine',
  'field',
  'peopleGroup',
  'role',
  'time',
];
/** The members differ in level or in nature. */
const MIXED_GROUPS: BroadGroup[] = [
  'computingConcept',
  'expression',
  'formalConcept',
  'organism',
  'particle',
  'place',
];
const WORDNET_CLOSENESS = {
  sibling: 1,
  family: 0.7,
  domain: 0.25,
  unrelated: -0.4,
};
/** A later sense is less likely to be the one that the document means. */
const LATER_SENSE_FACTOR = 0.85;

/** The type of a term by the best evidence, even if it has no category. */
interface BroadType {
  groups: BroadGroup[];
  supertypes: Supertype[];
}

const broadTypeCache = new WeakMap<Term, BroadType>();

function toSupertypes(groups: BroadGroup[]): Supertype[] {
  return groups.map(group => SUPERTYPE_BY_GROUP[group]);
}

function inferBroadType(
  term: Term,
  { categories }: LanguageContext,
): BroadType {
  const groups =
    term.groups.length > 0
      ? term.groups
      : categories.findGeneralGroups(term.headLemma);
  if (groups) {
    return { groups, supertypes: toSupertypes(groups) };
  }
  const domain = term.concept?.senses[0].domain ?? -1;
  const byDomain = (Object.keys(WORDNET_DOMAINS) as Supertype[]).filter(
    supertype => WORDNET_DOMAINS[supertype].includes(domain),
  );
  return {
    groups: [],
    supertypes:
      byDomain.length > 0
        ? byDomain
        : toSupertypes(categories.guessGroups(term.headLemma) ?? []),
  };
}

function getBroadType(term: Term, context: LanguageContext): BroadType {
  let type = broadTypeCache.get(term);
  if (!type) {
    type = inferBroadType(term, context);
    broadTypeCache.set(term, type);
  }
  return type;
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

/** What the category tables and WordNet add to the log-odds that two concepts are of one sort. */
export function scoreTypeCloseness(
  answer: Term,
  other: Term,
  isSameHead: boolean,
  context: LanguageContext,
): number {
  const confidence = answer.categoryConfidence * other.categoryConfidence;
  const category = answer.categories.find(item =>
    other.categories.includes(item),
  );
  const group = answer.groups.find(item => other.groups.includes(item));
  const needsBroadType = !group && !isSameHead;
  const left = getBroadType(answer, context);
  const right = getBroadType(other, context);
  return sumFeatures(WEIGHTS, {
    sameCategory: category ? confidence : 0,
    broadCategory: category
      ? confidence *
        Math.min(
          1,
          context.categories.countNouns(category) / BROAD_CATEGORY_SIZE,
        )
      : 0,
    inferredCategory: category !== undefined && !isSameHead && confidence < 1,
    ambiguousCategory:
      category !== undefined &&
      answer.categories.length + other.categories.length > 2,
    categoryOfSiblings:
      category !== undefined &&
      findSharedSet(answer.taxon, other.taxon) !== null,
    categoryOfSameHead: category !== undefined && isSameHead,
    sameGroup: group ? confidence : 0,
    uniformGroup: group && UNIFORM_GROUPS.includes(group) ? confidence : 0,
    mixedGroup: group && MIXED_GROUPS.includes(group) ? confidence : 0,
    sameGeneralGroup: needsBroadType && hasOverlap(left.groups, right.groups),
    sameSupertype:
      needsBroadType && hasOverlap(left.supertypes, right.supertypes),
    wordNet:
      answer.concept && other.concept && answer.headLemma !== other.headLemma
        ? measureWordNetCloseness(answer.concept, other.concept)
        : 0,
  });
}
