import type { CategoryTable } from '../categories/types';
import type { KeywordTable } from '../keywords/KeywordIndex';
import type { LanguageContext } from '../languageContext';
import type { BucketTable } from '../lexicon/bucketTable';
import type { Gender, WordEntry } from '../lexicon/wordEntry';
import type { SubjectTaxonomy } from '../taxonomy/Taxonomy';
import type { FunctionRole, Mention, NounUsage, Tag, Token } from '../types';
import type { NumberCues } from './numberCues';

/** Lowercase words, separated by whitespace. */
export type WordList = string;

/** Lowercase phrases, separated by commas. */
export type PhraseList = string;

export type EntryLookup = (word: string) => WordEntry | null;

export type BaseForm = Pick<WordEntry, 'lemma' | 'inflection'>;

export interface Grammar {
  functionWords: Record<FunctionRole, WordList>;
  /** Whether adjectives come before the noun or after it. */
  modifierPosition: 'before' | 'after';
  /** Whether every noun is capitalised and compounds are single words. */
  capitalizesNouns: boolean;
  /** Analyses a form that the dictionary lacks, usually by its ending. */
  guessEntry(word: string, lookUp: EntryLookup): WordEntry;
  /** The nouns of which a capitalised word could be an inflection, the likeliest first. */
  listBaseForms(word: string): BaseForm[];
  /** Chooses the tag of a content word; the tokens before it are tagged. */
  resolveTag(tokens: Token[], index: number): Tag;
  /** Removes the inflection that the lemmas of a term's words still show. */
  normalizeKey(text: string): string;
  /** Null when the plural cannot be derived from the spelling. */
  pluralize(word: string): string | null;
  guessGender(lemma: string): Gender | null;
  /** The determiners that show the gender of their noun. */
  genderedDeterminers: Partial<Record<Gender, WordList>>;
  /** The articles that are always plural. */
  pluralArticles: WordList;
  /** Articles that contain a preposition: "del", "au", "zum". */
  contractedArticles: WordList;
  /** Words whose form depends on whether a vowel sound follows. */
  onsetSensitiveWords: WordList;
  vowelOnset: RegExp;
  /** Prepositions that join the parts of a term: "law of effect". */
  termLinks: WordList;
  /** Nouns that form a term with a possessive name: "Wien's law". */
  eponymHeads: WordList;
  /** Words after a noun that start its complement: "of", "des". */
  complementLeads: WordList;
  /** Introduce the agent of a passive verb: "by". */
  agentLeads: WordList;
  /** Endings that look like nouns without being the head of a compound. */
  derivationalSuffixes: WordList;
  /** Null where a verb needs a subject; else the verbs that precede theirs. */
  verbsBeforeSubject: RegExp | null;
  /** Lowercase words inside the name of a person: "van". */
  nameParticles: WordList;
  /** The endings of adjectives that name a kind of their noun: "volcanic". */
  relationalAdjective: RegExp;
  /** Adjectives that describe a noun without naming a kind of it. */
  descriptiveAdjectives: WordList;
  /** Words that end in a full stop without ending the sentence. */
  abbreviations: WordList;
  /** The abbreviations that can also be the last word of a sentence. */
  finalAbbreviations: WordList;
  /** Whether the past tense is spelled like the participle: "formed". */
  hasParticipleLikePast: boolean;
  /** Whether "20." is an ordinal number. */
  hasOrdinalStops: boolean;
}

export interface Cues {
  /** Precede the term that a sentence defines: "called". */
  namingBefore: PhraseList;
  /** Follow the term that a sentence defines: "genannt". */
  namingAfter: PhraseList;
  /** Present the next term as a concept: "the notion of". */
  conceptLeads: PhraseList;
  /** Open a paraphrase of the term before the comma: "that is". */
  paraphraseLinks: PhraseList;
  /** Report what someone says, which is seldom a fact to learn. */
  attributions: PhraseList;
  /** A word before the term, with verbs that complete it elsewhere. */
  splitNaming: Map<string, string[]>;
  /** Follow the subject that a sentence defines: "refers to". */
  definingVerbs: PhraseList;
  /** Signal a cause, a function or a mechanism: "because", "regulates". */
  explanations: PhraseList;
  /** Signal a general law: "every", "always", "proportional". */
  universals: PhraseList;
  /** Judge, or leave open what and when: "useful", "various", "recently". */
  vagueWords: PhraseList;
  /** Introduce the agent or the means of an action: "by", "through". */
  meansLeads: WordList;
  /** Introduce the place or the occasion of an action: "in", "at". */
  settingLeads: WordList;
  /** Endings of the nouns that are derived from a verb. */
  actionSuffixes: WordList;
  /** After a comma, join two main clauses: "and", "whereas". */
  clauseLinks: PhraseList;
  /** After a comma, open a remark that the main clause does not need. */
  remarkLinks: PhraseList;
  /** The same, for a remark that only a long sentence has to lose. */
  elaborationLinks: PhraseList;
  /** Auxiliaries that make no main clause: "the price being high". */
  absoluteVerbs: WordList;
  /** Narrow the fact before them: "only", "except". */
  restrictives: WordList;
  /** Announce a second half, which a cut would lose: "both". */
  correlatives: WordList;
  /** Open a note on the origin or grammar of a word, or a cross-reference. */
  etymologyLeads: WordList;
  /** Join two names for one thing: "also called". */
  synonymLinks: PhraseList;
  /** Introduce a term as one example among others: "such as". */
  exampleLinks: PhraseList;
  /** Nouns that a definition puts before its real genus: "type". */
  kindNouns: WordList;
  /** Openers that can be cut without changing the fact: "however". */
  removableOpeners: PhraseList;
  /** The same, for openers without a comma: "but", "this means that". */
  removableLeads: PhraseList;
  /** The same, for adverbs inside a sentence. */
  connectives: WordList;
  /** Start with a connective that has another sense there: "thus far". */
  connectiveIdioms: PhraseList;
  /** Openers that continue an earlier sentence. */
  dependentOpeners: PhraseList;
  /** Start like a dependent opener, but need no earlier sentence. */
  independentOpeners: PhraseList;
  /** Open a sentence that can give a name to the one before it. */
  summaryOpeners: PhraseList;
  /** With the spaces around it. */
  semicolon: string;
  /** Phrases that need an earlier sentence, wherever they stand. */
  backReferences: PhraseList;
  /** Like `backReferences`, but the sentence often still stands alone. */
  weakBackReferences: PhraseList;
  /** Lemmas that, after a bare definite article, mean one named earlier. */
  contextNouns: WordList;
  /** Need the other side of the comparison in the sentence: "higher". */
  comparatives: WordList;
  /** Introduce the other side: "than". */
  comparisonLeads: WordList;
  /** Matches a finite verb in a past tense. */
  pastVerb: RegExp;
  /** Matches a verb in the future tense or the conditional. */
  hypotheticalVerb: RegExp;
  /** Pronouns before a verb; most are spelled like an article. */
  objectPronouns: WordList;
  /** No reference to the text in "also called" and the like. */
  namingAdverbs: WordList;
  negations: WordList;
  /** Signal a fact that singles out one thing: "first", "largest". */
  distinctions: WordList;
  /** The first letters of the verbs that credit an idea: "discovered". */
  ideaStems: WordList;
  /** The lemmas of the nouns that do so: "theory", "founder". */
  ideaNouns: WordList;
  /** The first letters of the verbs of war and government: "conquered". */
  powerStems: WordList;
  /** Mark a biographical detail: "married", "friend". */
  privateLifeWords: WordList;
  /** The first letters of the verbs that report a deed or an event. */
  eventStems: WordList;
  /** Open a sentence that describes their object: "In osmosis, …". */
  topicLeads: WordList;
  /** Name a part of the document: "figure". */
  documentParts: WordList;
  /** Headings of sections that teach nothing: references, exercises. */
  skippedHeadings: RegExp;
  /** First words of a task or a learning objective. */
  instructionVerbs: WordList;
  numbers: NumberCues;
  /** Words that can directly precede a year. */
  yearLeads: WordList;
  /** The leads that are enough to mark a three-digit number as a year. */
  strongYearLeads: WordList;
  /** Make the year after them a decade. */
  decadeLeads: WordList;
  /** Mark a number beside them as an estimate: "about". */
  approximationWords: WordList;
  /** Make the number after them a limit, so that others are true as well. */
  limitLeads: WordList;
  /** Follow a year before the common era. */
  eraMarks: PhraseList;
  decimalMark: '.' | ',';
  percentUnits: PhraseList;
  months: WordList;
  /** Make the number beside them a date: "century". */
  dateWords: WordList;
  /** Units and scale words that make a number a figure worth asking. */
  units: WordList;
}

/** Lowercase articles that differ only by gender or first sound: "del", "de la". */
export type ArticleSet = string[];

/** What the words around a blank show about its answer. */
export interface Agreement {
  /** Whether the determiner, or the ending of an adjective, shows the gender. */
  showsGenderBefore(blank: Mention, context: LanguageContext): boolean;
  /** Whether a later adjective, participle or pronoun shows the gender. */
  showsGenderAfter(blank: Mention): boolean;
  /** The sets that suit the blank's case, those with a preposition first. */
  listArticleSets(blank: Mention): ArticleSet[];
  /** The articles of `set` that a noun of `gender` can have in that case. */
  selectArticles(set: ArticleSet, gender: Gender | null): string[];
  /** The genders that the determiner of `mention` allows; none without one. */
  listGenders(mention: Mention, context: LanguageContext): Gender[];
  /** Whether `form` has the case endings that the blank needs. */
  fitsCase(blank: Mention, form: Mention, context: LanguageContext): boolean;
  /** Whether a singular noun with this usage fits the blank's determiner. */
  fitsDeterminer(
    blank: Mention,
    usage: NounUsage,
    answerUsage: NounUsage,
  ): boolean;
}

/** All that the generator knows about one language. */
export interface LanguageModule {
  grammar: Grammar;
  agreement: Agreement;
  cues: Cues;
  categories: CategoryTable;
  taxonomy: readonly SubjectTaxonomy[];
  keywords: KeywordTable;
  dictionary: { words: BucketTable; concepts: BucketTable };
}
