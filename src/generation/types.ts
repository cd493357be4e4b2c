import type { Origin, PersonField } from './categories/people/types';
import type { BroadGroup, Category } from './categories/types';
import type { Concept } from './lexicon/concept';
import type { Gender, WordEntry } from './lexicon/wordEntry';
import type { Taxon } from './taxonomy/Taxonomy';

/** The closed word classes, which each language lists in full. */
export type FunctionRole =
  | 'definiteArticle'
  | 'indefiniteArticle'
  | 'demonstrative'
  | 'possessive'
  | 'quantifier'
  | 'numeral'
  | 'preposition'
  | 'coordinator'
  | 'subordinator'
  | 'relative'
  /** Stands for something named earlier: "she", "them". */
  | 'anaphor'
  /** Stands for the author or the reader: "we", "your". */
  | 'speaker'
  | 'pronoun'
  /** Introduces a name: "llamado", "sogenannte". */
  | 'namingParticiple'
  | 'copula'
  | 'auxiliary'
  | 'adverb';

export type Tag =
  | 'noun'
  | 'name'
  | 'adjective'
  | 'verb'
  | 'nonFiniteVerb'
  | 'participle'
  | 'adverb'
  | 'determiner'
  | 'preposition'
  | 'conjunction'
  | 'pronoun'
  | 'number'
  | 'punctuation';

/** What is known about a spelling, whatever its context. */
export interface Word extends WordEntry {
  text: string;
  /** Lowercase, with a straight apostrophe. */
  lower: string;
  role: FunctionRole | null;
  /** Null when the tag depends on the context. */
  fixedTag: Tag | null;
  isCapitalized: boolean;
  /** False when `classes` is a guess from the spelling. */
  isInDictionary: boolean;
  /** The first letters, which a word shares with its derivatives. */
  root: string;
}

export interface Token {
  word: Word;
  start: number;
  tag: Tag;
}

export interface Sentence {
  /** Position in the document, from 0. */
  index: number;
  text: string;
  tokens: Token[];
  page: number | null;
  /** `aside` is a caption or exercise: evidence about terms, never a stem. */
  kind: 'prose' | 'note' | 'heading' | 'aside';
  /** The index of the heading above it; -1 if there is none. */
  headingIndex: number;
  isParagraphStart: boolean;
  /** Lowercase. */
  emphasizedTexts: string[];
}

/** Inclusive range of token indexes. */
export interface TokenRange {
  first: number;
  last: number;
}

/** How a sentence defines the term that it mentions. */
export type DefinitionPattern =
  /** "Osmosis: the movement of…" */
  | 'label'
  /** "…is called osmosis." */
  | 'naming'
  /** "Osmosis is the movement of…" */
  | 'subject'
  /** "The organ that makes bile is the liver." */
  | 'complement'
  /** "…osmosis, the movement of…" */
  | 'apposition'
  /** "In osmosis, water moves…" */
  | 'topic'
  /** "…the concept of osmosis." */
  | 'concept';

export type Determiner = 'definite' | 'indefinite' | 'other' | 'none';

/** One occurrence of a term. */
export interface Mention extends TokenRange {
  term: Term;
  sentence: Sentence;
  /** As it would be written in the middle of a sentence. */
  text: string;
  head: Word;
  isPlural: boolean;
  determiner: Determiner;
  /** The whole noun phrase, without its determiner. */
  phrase: TokenRange;
  definition: DefinitionPattern | null;
  isEmphasized: boolean;
  /** One of several coordinated items: "a, b and c". */
  isListed: boolean;
}

/** How the document uses a noun, which shows whether it is countable. */
export interface NounUsage {
  /** Its determiners in the singular. */
  determiners: Set<Determiner>;
  /** It occurs in the plural or with an indefinite article. */
  isCountable: boolean;
}

export type PersonRole = 'scholar' | 'leader' | 'artist';

export interface Person {
  /** The form to show among surnames: "Darwin", but "Henry VIII". */
  shortName: string;
  role: PersonRole | null;
  /** Null unless `FAMOUS_PEOPLE` lists the person. */
  field: PersonField | null;
  origin: Origin | null;
  /** A year in which the person was active; negative before the common era. */
  year: number | null;
}

/** A concept or a name, with all that the document says about it. */
export interface Term {
  /** The lemmas of its words, joined by spaces. */
  key: string;
  /** The parts of `key`. */
  words: string[];
  headLemma: string;
  isName: boolean;
  mentions: Mention[];
  gender: Gender | null;
  categories: Category[];
  /** True when `categories` come from the head or the context alone. */
  isCategoryInferred: boolean;
  /** How far `categories` can be trusted: 1 if listed, 0 if there are none. */
  categoryConfidence: number;
  groups: BroadGroup[];
  concept: Concept | null;
  /** Null unless the taxonomy lists the whole term. */
  taxon: Taxon | null;
  /** That of its head noun or, in a compound, of its last part. */
  headTaxon: Taxon | null;
  /** Null unless the term is a person. */
  person: Person | null;
  /** A name that the bundled tables know. */
  isWellKnown: boolean;
  /** The lemmas of the nouns that definitions use for it: "organelle". */
  genera: Set<string>;
  /** The subjects of the sections that define it, often its parents. */
  sectionTopics: Set<Term>;
  coordinatedTerms: Set<Term>;
  synonyms: Set<Term>;
  /** The strongest pattern that defines it anywhere; 0 to 1. */
  definitionStrength: number;
  /** The index of the sentence that defines it, or else first mentions it. */
  introductionIndex: number;
  /** An adjective or a fragment that was read as a noun; never a choice. */
  isMalformed: boolean;
  /** How likely a teacher is to test the term; about 0 to 1. */
  importance: number;
}

/** A complete question, before the quiz is chosen. */
export interface Candidate {
  kind:
    | 'concept'
    | 'name'
    | 'year'
    | 'century'
    | 'quantity'
    | 'count'
    | 'title';
  sentence: Sentence;
  /** The text on each side of the blank. */
  before: string;
  after: string;
  answer: string;
  /** Null unless the answer is a concept or a name. */
  term: Term | null;
  distractors: string[];
  /** The estimated log-odds that a teacher keeps it. */
  score: number;
  /** Negative; puts it behind other questions without dropping it. */
  rankPenalty?: number;
}
