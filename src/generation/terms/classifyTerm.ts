import { BROAD_GROUP_BY_CATEGORY, type Category } from '../categories/types';
import { findBest } from '../collections';
import type { LanguageContext } from '../languageContext';
import type { Taxon } from '../taxonomy/Taxonomy';
import type { Term } from '../types';
import { classifyName } from './classifyName';
import { isMalformedTerm } from './isMalformedTerm';
import { getLastWord } from './persons';
import { findGender } from './findGender';

/** How far each source of a category can be trusted. */
const CONFIDENCE = {
  table: 1,
  suffix: 0.85,
  head: 0.76,
  list: 0.8,
  taxonomy: 0.9,
  wordNet: 0.6,
  genus: 0.45,
};

const MIN_SIBLING_VOTE_SHARE = 0.25;
const MIN_COMPOUND_PART_LENGTH = 4;

interface Classification {
  categories: Category[];
  confidence: number;
}

const UNCLASSIFIED: Classification = { categories: [], confidence: 0 };

/** The commonest of `votes`, if it occurs more than `minCount` times. */
function findMajority(votes: Category[], minCount: number): Category | null {
  const countVotes = (category: Category): number =>
    votes.filter(vote => vote === category).length;
  const majority = findBest([...new Set(votes)], countVotes);
  return majority && countVotes(majority) > minCount ? majority : null;
}

/** The listed category of most of the names that a term is coordinated with. */
function classifyByList(
  { coordinatedTerms }: Term,
  { categories }: LanguageContext,
): Classification | null {
  const votes = [...coordinatedTerms].flatMap(
    ({ key }) => categories.names.get(key) ?? [],
  );
  const majority = findMajority(votes, coordinatedTerms.size / 2);
  return majority
    ? { categories: [majority], confidence: CONFIDENCE.list }
    : null;
}

/** The listed category of most of a term's siblings in the taxonomy. */
function classifyBySiblings(
  { taxon, isName }: Term,
  { categories }: LanguageContext,
): Classification | null {
  const table = isName ? categories.names : categories.nouns;
  const members = (taxon?.sets ?? []).flatMap(set => set.members);
  const votes = members.flatMap(([key]) => table.get(key) ?? []);
  const majority = findMajority(votes, members.length * MIN_SIBLING_VOTE_SHARE);
  return majority
    ? { categories: [majority], confidence: CONFIDENCE.taxonomy }
    : null;
}

/** "Spain, Zorbia and Italy", "rivers such as the Zorb" */
function inferNameCategories(
  term: Term,
  context: LanguageContext,
): Classification {
  const [byGenus] = [...term.genera].flatMap(
    genus => context.categories.nameHeads.get(genus) ?? [],
  );
  return (
    classifyByList(term, context) ??
    (byGenus
      ? { categories: [byGenus], confidence: CONFIDENCE.genus }
      : UNCLASSIFIED)
  );
}

function inferCategories(
  term: Term,
  { categories }: LanguageContext,
): Classification {
  // "white light" is a kind of light, and so no sibling of "heat".
  const byHead = categories.nouns.get(term.headLemma);
  if (byHead) {
    return { categories: byHead, confidence: CONFIDENCE.head };
  }
  const bySuffix =
    categories.findBySuffix(term.headLemma) ??
    (term.key === term.headLemma
      ? undefined
      : categories.parents.get(term.headLemma));
  if (bySuffix) {
    return { categories: bySuffix, confidence: CONFIDENCE.suffix };
  }
  if (term.concept?.category) {
    return {
      categories: [term.concept.category],
      confidence: CONFIDENCE.wordNet,
    };
  }
  const byGenus = [...term.genera].flatMap(
    genus => categories.parents.get(genus) ?? [],
  );
  return byGenus.length === 1 && byGenus[0] !== 'partOfSpeech'
    ? { categories: byGenus, confidence: CONFIDENCE.genus }
    : UNCLASSIFIED;
}

function findHeadTaxon(
  { headLemma, isName }: Term,
  { grammar, taxonomy, words }: LanguageContext,
): Taxon | null {
  const taxon = taxonomy.findTaxon(headLemma);
  if (taxon || isName || !grammar.capitalizesNouns) {
    return taxon;
  }
  const lastStart = headLemma.length - MIN_COMPOUND_PART_LENGTH;
  for (let start = MIN_COMPOUND_PART_LENGTH; start <= lastStart; start += 1) {
    const ending = headLemma.slice(start);
    if (taxonomy.has(ending) && !words.derivationalSuffixes.has(ending)) {
      return taxonomy.findTaxon(ending);
    }
  }
  return null;
}

/** Sets the categories, the concept and the gender of a term. */
export function classifyTerm(term: Term, context: LanguageContext): void {
  const { categories, taxonomy, vocabulary } = context;
  const spelling = context.grammar.normalizeKey(
    term.mentions[0].text.toLowerCase().replace(/’/g, "'"),
  );
  term.taxon = taxonomy.findTaxon(term.key) ?? taxonomy.findTaxon(spelling);
  term.headTaxon = findHeadTaxon(term, context);
  const listedName =
    categories.names.get(term.key) ?? categories.names.get(spelling);
  const listedNoun =
    categories.nouns.get(term.key) ?? categories.nouns.get(spelling);
  const isCapitalized = term.isName || /[A-ZÀ-Þ]/.test(term.mentions[0].text);
  const listed = term.isName
    ? listedName ?? listedNoun ?? classifyName(term, context)
    : listedNoun ??
      (isCapitalized || term.key.includes(' ') ? listedName : undefined);
  term.concept = term.isName
    ? null
    : vocabulary.getConcept(term.key) ?? vocabulary.getConcept(term.headLemma);
  const inferClassification = term.isName
    ? inferNameCategories
    : inferCategories;
  const unlisted = listed
    ? UNCLASSIFIED
    : classifyBySiblings(term, context) ?? inferClassification(term, context);
  term.categories = listed ?? unlisted.categories;
  term.categoryConfidence = listed ? CONFIDENCE.table : unlisted.confidence;
  term.isCategoryInferred = !listed;
  term.isMalformed =
    !listed && !term.taxon && !term.isName && isMalformedTerm(term, context);
  term.groups = term.categories.map(
    category => BROAD_GROUP_BY_CATEGORY[category],
  );
  term.gender = findGender(term, context);
  term.isWellKnown =
    term.isName &&
    (listedName !== undefined ||
      term.taxon !== null ||
      categories.names.has(getLastWord(term)) ||
      categories.findWellKnownName(getLastWord(term)) !== null);
}
