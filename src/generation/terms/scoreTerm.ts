import type { BroadGroup, Category } from '../categories/types';
import { findBest } from '../collections';
import type { LanguageContext } from '../languageContext';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import { sumFeatures } from '../scoring';
import { measureSubjectRelevance } from '../siblings/subjectRelevance';
import type { DefinitionPattern, Mention, Term } from '../types';
import type { TermIndex } from './collectTerms';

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
  topicalSubject: 0.2,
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

/** Each category's share of the mentions of all terms that have one. */
export function measureCategoryShares(terms: Term[]): Map<Category, number> {
  const typedTerms = terms.filter(term => term.categories.length > 0);
  const total = typedTerms.reduce((sum, term) => sum + term.mentions.length, 0);
  const shares = new Map<Category, number>();
  typedTerms.forEach(({ categories, mentions }) =>
    categories.forEach(category =>
      shares.set(
        category,
        (shares.get(category) ?? 0) + mentions.length / total,
      ),
    ),
  );
  return shares;
}

export function isInHeading({ mentions }: Term): boolean {
  return mentions.some(({ sentence }) => sentence.kind === 'heading');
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
  termIndex: TermIndex,
  categoryShares: Map<Category, number>,
  { categories, vocabulary }: LanguageContext,
): void {
  const { mentions, isName, key, taxon } = term;
  const isMultiword = key.includes(' ');
  const isTyped = term.categories.length > 0;
  const isListed = taxon !== null || (isTyped && !term.isCategoryInferred);
  const introduction = findBest(mentions, getStrength) ?? mentions[0];
  const isHeadingTerm = isInHeading(term);
  term.definitionStrength = getStrength(introduction);
  term.introductionIndex = introduction.sentence.index;
  // Several words that only repetition joins: "lost heat".
  const isLoosePhrase =
    isMultiword &&
    !isName &&
    !isListed &&
    !isHeadingTerm &&
    term.definitionStrength === 0 &&
    !vocabulary.hasConcept(key);
  term.importance = sumFeatures(WEIGHTS, {
    definition: term.definitionStrength * (isName ? 0.5 : 1),
    emphasis: mentions.some(mention => mention.isEmphasized),
    heading: isHeadingTerm,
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
    loosePhrase: isLoosePhrase ? 1 + Number(hasPlainModifier(mentions[0])) : 0,
    strayWord:
      mentions.length === 1 &&
      !isName &&
      !isTyped &&
      term.definitionStrength === 0,
    topicalCategory: Math.min(
      1,
      Math.max(
        0,
        ...term.categories.map(category => categoryShares.get(category) ?? 0),
      ) / TOPICAL_CATEGORY_SHARE,
    ),
    topicalSubject:
      taxon && !isName
        ? measureSubjectRelevance(
            [...taxon.sets, ...taxon.childSets],
            termIndex,
          )
        : 0,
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
