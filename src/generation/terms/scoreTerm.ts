import { findBest } from '../collections';
import { sumFeatures } from '../scoring';
import type { LanguageContext } from '../languageContext';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import type { BroadGroup, Category } from '../categories/types';
import type { DefinitionPattern, Mention, Term } from '../types';

const WEIGHTS = {
  /** The strongest pattern that defines it anywhere. */
  definition: 0.35,
  emphasis: 0.3,
  heading: 0.12,
  frequency: 0.3,
  rarity: 0.42,
  listedInCategory: 0.22,
  multiword: 0.05,
  typedName: 0.06,
  /** Much of the document is about things of its category. */
  topicalCategory: 0.15,
  /** The taxonomy lists it under the subject of the document. */
  topicalSubject: 0.6,
  /** Used once, and neither defined nor in a category. */
  strayWord: -0.25,
  untypedName: -0.15,
  genericNoun: -0.5,
  everydayThing: -0.2,
  calendarWord: -1,
  loosePhrase: -0.15,
};

export const DEFINITION_STRENGTH: Record<DefinitionPattern, number> = {
  label: 1,
  naming: 1,
  subject: 0.8,
  complement: 0.6,
  apposition: 0.5,
  topic: 0.45,
  concept: 0.5,
};

/** The number of mentions at which the frequency feature reaches 1. */
const SATURATION_COUNT = 10;
const TOPICAL_CATEGORY_SHARE = 0.08;
const EVERYDAY_GROUPS: BroadGroup[] = ['object', 'role', 'unit'];

/** What the document is about. The shares of each map add up to about 1. */
export interface TopicShares {
  /** Of the mentions of all terms that have a category. */
  byCategory: Map<Category, number>;
  /** Of the terms in the taxonomy, by subject index. */
  bySubject: Map<number, number>;
}

function listSubjects({ taxon }: Term): number[] {
  const sets = taxon ? [...taxon.sets, ...taxon.childSets] : [];
  return [...new Set(sets.map(set => set.subjectIndex))];
}

function addShare<Key>(
  shares: Map<Key, number>,
  key: Key,
  share: number,
): void {
  shares.set(key, (shares.get(key) ?? 0) + share);
}

function getMaxShare<Key>(shares: Map<Key, number>, keys: Key[]): number {
  return Math.max(0, ...keys.map(key => shares.get(key) ?? 0));
}

export function measureTopicShares(terms: Term[]): TopicShares {
  const shares: TopicShares = { byCategory: new Map(), bySubject: new Map() };
  const typedTerms = terms.filter(term => term.categories.length > 0);
  const mentionCount = typedTerms.reduce(
    (sum, term) => sum + term.mentions.length,
    0,
  );
  typedTerms.forEach(({ categories, mentions }) =>
    categories.forEach(category =>
      addShare(shares.byCategory, category, mentions.length / mentionCount),
    ),
  );
  const subjectLists = terms.filter(term => term.taxon).map(listSubjects);
  subjectLists.forEach(subjects =>
    subjects.forEach(subject =>
      addShare(
        shares.bySubject,
        subject,
        1 / subjects.length / subjectLists.length,
      ),
    ),
  );
  return shares;
}

function getStrength({ definition, isEmphasized }: Mention): number {
  return definition
    ? DEFINITION_STRENGTH[definition]
    : Number(isEmphasized) / 2;
}

/** Whether a modifier is an everyday adjective or a participle. */
function hasPlainModifier({ sentence, first, last, head }: Mention): boolean {
  return sentence.tokens
    .slice(first, last + 1)
    .some(
      ({ word, tag }) =>
        word !== head &&
        (tag === 'participle' ||
          (tag === 'adjective' &&
            (word.commonness >= 2 || word.classes.includes('p')))),
    );
}

/** Estimates how likely a teacher of this document is to test the term. */
export function scoreTerm(
  term: Term,
  shares: TopicShares,
  { categories, vocabulary }: LanguageContext,
): void {
  const { mentions, isName, key } = term;
  const isMultiword = key.includes(' ');
  const isTyped = term.categories.length > 0;
  const isListed = term.taxon !== null || (isTyped && !term.isCategoryInferred);
  const introduction = findBest(mentions, getStrength) ?? mentions[0];
  const isInHeading = mentions.some(
    ({ sentence }) => sentence.kind === 'heading',
  );
  term.definitionStrength = getStrength(introduction);
  term.introductionIndex = introduction.sentence.index;
  term.isLoosePhrase =
    isMultiword &&
    !isName &&
    !isListed &&
    !isInHeading &&
    term.definitionStrength === 0 &&
    !vocabulary.hasConcept(key);
  term.importance = sumFeatures(WEIGHTS, {
    definition: term.definitionStrength * (isName ? 0.5 : 1),
    emphasis: mentions.some(mention => mention.isEmphasized),
    heading: isInHeading,
    frequency: Math.min(
      1,
      Math.log(mentions.length) / Math.log(SATURATION_COUNT),
    ),
    rarity:
      isMultiword || isName
        ? 1
        : 1 - mentions[0].head.commonness / MAX_COMMONNESS,
    listedInCategory: isListed,
    multiword: isMultiword,
    loosePhrase: term.isLoosePhrase
      ? 1 + Number(hasPlainModifier(mentions[0]))
      : 0,
    strayWord:
      mentions.length === 1 &&
      !isName &&
      !isTyped &&
      term.definitionStrength === 0,
    topicalCategory: Math.min(
      1,
      getMaxShare(shares.byCategory, term.categories) / TOPICAL_CATEGORY_SHARE,
    ),
    topicalSubject: isName
      ? 0
      : getMaxShare(shares.bySubject, listSubjects(term)),
    typedName: isName && isTyped,
    untypedName: isName && !isTyped,
    genericNoun:
      categories.genericNouns.has(key) && introduction.definition !== 'naming',
    everydayThing:
      !isName && term.groups.some(group => EVERYDAY_GROUPS.includes(group)),
    calendarWord: term.categories.some(
      category => category === 'calendarPeriod' || category === 'timeUnit',
    ),
  });
}
