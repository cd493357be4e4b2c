/**
 * A two-level taxonomy of study terms and the shape of the per-language tables that use it.
 * The tables are model-written for this project, from general knowledge of school and
 * university subjects.
 */

import { SCIENCE_CATEGORIES } from './scienceCategories';
import { SOCIETY_CATEGORIES } from './societyCategories';

export type BroadGroup =
  | 'bodyPart'
  | 'organism'
  | 'condition'
  | 'substance'
  | 'particle'
  | 'process'
  | 'method'
  | 'phenomenon'
  | 'quantity'
  | 'unit'
  | 'device'
  | 'object'
  | 'structure'
  | 'naturalFeature'
  | 'place'
  | 'time'
  | 'event'
  | 'person'
  | 'role'
  | 'peopleGroup'
  | 'organisation'
  | 'document'
  | 'doctrine'
  | 'field'
  | 'formalConcept'
  | 'socialConcept'
  | 'mentalConcept'
  | 'expression'
  | 'computingConcept';

/** The broad group of each category. Members of one category are plausible quiz alternatives. */
export const BROAD_GROUP_BY_CATEGORY = {
  ...SCIENCE_CATEGORIES,
  ...SOCIETY_CATEGORIES,
} as const satisfies Record<string, BroadGroup>;

export type Category = keyof typeof BROAD_GROUP_BY_CATEGORY;

/**
 * NFC entries separated by a comma with no surrounding space: "nucleus,cell wall".
 * An apostrophe is always U+0027.
 */
export type TermList = string;

export type TermListsByCategory = Readonly<Partial<Record<Category, TermList>>>;

export type TermListsByGroup = Readonly<Partial<Record<BroadGroup, TermList>>>;

/** Lowercase names or nouns, and the lowercase prefixes of the words that refer to them. */
export type RelatedWords = readonly [terms: TermList, stems: TermList];

export interface CategoryTable {
  /**
   * Lowercase singular lemmas, German included; plural only where the term is used in the plural.
   * An ambiguous lemma is in at most two categories.
   */
  readonly nouns: TermListsByCategory;
  /** Proper names and acronyms as written, without a leading article. */
  readonly names: TermListsByCategory;
  /** Lowercase whole words that type a proper name containing them: "river", "traité". */
  readonly nameHeads: TermListsByCategory;
  /**
   * Lowercase noun endings and German compound heads, without a hyphen: "itis", "gesetz".
   * The longest match applies, and an entry in `nouns` takes precedence.
   */
  readonly suffixes: TermListsByCategory;
  /** Lowercase singular nouns that have a broad group but no category: "device". */
  readonly generalNouns: TermListsByGroup;
  /** Lowercase endings that only suggest a broad group: "tion". */
  readonly generalSuffixes: TermListsByGroup;
  /** Capitalised given names, the same list in every language. */
  readonly givenNames: TermList;
  /** Lowercase words that precede the name of a person, without a full stop: "dr", "queen". */
  readonly personTitles: TermList;
  /** Lowercase singular nouns too vague to be an answer on their own. None is in `nouns`. */
  readonly genericNouns: TermList;
  /** Each element lists lowercase terms, names and acronyms that mean the same. */
  readonly synonymSets: readonly TermList[];
  /** Lowercase terms that name a category or a large part of it: "organelle", "metal". */
  readonly parentTerms: TermListsByCategory;
  /** Adjectives that reveal a term: "French" for "France", "renal" for "kidney". A term may recur. */
  readonly relatedWords: readonly RelatedWords[];
}
