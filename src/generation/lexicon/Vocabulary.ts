import type { BaseForm, LanguageModule } from '../languages/types';
import type { Taxonomy } from '../taxonomy/Taxonomy';
import {
  splitWords,
  toLower,
  UPPERCASE_START,
  WORD_START,
} from '../text/splitWords';
import { toWordSet } from '../text/wordLists';
import type { FunctionRole, Tag, Token, Word } from '../types';
import { lookUpValue } from './bucketTable';
import type { CategoryIndex } from './CategoryIndex';
import { decodeConcept, type Concept } from './concept';
import { createEntry, decodeEntry, type WordEntry } from './wordEntry';

/** The length of `Word.root`. */
export const ROOT_LENGTH = 5;

const TAG_BY_ROLE: Record<FunctionRole, Tag> = {
  definiteArticle: 'determiner',
  indefiniteArticle: 'determiner',
  demonstrative: 'determiner',
  possessive: 'determiner',
  quantifier: 'determiner',
  numeral: 'number',
  preposition: 'preposition',
  coordinator: 'conjunction',
  subordinator: 'conjunction',
  relative: 'pronoun',
  anaphor: 'pronoun',
  speaker: 'pronoun',
  pronoun: 'pronoun',
  namingParticiple: 'participle',
  copula: 'verb',
  auxiliary: 'verb',
  adverb: 'adverb',
};

function getSymbolTag(text: string): Tag | null {
  if (!WORD_START.test(text)) {
    return 'punctuation';
  }
  return /^\d/.test(text) ? 'number' : null;
}

/** Analyses each spelling of a document once. */
export class Vocabulary {
  /** The words that the text so far has capitalised inside a sentence. */
  readonly names = new Set<Word>();
  private readonly words = new Map<string, Word>();
  private readonly tokensByChunk = new Map<string, Token[]>();
  private readonly roles = new Map<string, FunctionRole>();

  constructor(
    private readonly language: LanguageModule,
    private readonly categories: CategoryIndex,
    private readonly taxonomy: Taxonomy,
  ) {
    for (const [role, list] of Object.entries(language.grammar.functionWords)) {
      toWordSet(list).forEach(word =>
        this.roles.set(word, role as FunctionRole),
      );
    }
  }

  getWord(text: string): Word {
    let word = this.words.get(text);
    if (!word) {
      word = this.analyzeWord(text);
      this.words.set(text, word);
    }
    return word;
  }

  /**
   * The tokens of one result of `splitChunks`, tagged without their context.
   * Most chunks recur, so the result is cached and shared.
   */
  getTokens(chunk: string): readonly Readonly<Token>[] {
    let tokens = this.tokensByChunk.get(chunk);
    if (!tokens) {
      tokens = this.analyzeChunk(chunk);
      this.tokensByChunk.set(chunk, tokens);
    }
    return tokens;
  }

  /** Whether the text so far has used exactly this spelling. */
  hasSeen(text: string): boolean {
    return this.words.has(text);
  }

  getConcept(lemma: string): Concept | null {
    const value = lookUpValue(this.language.dictionary.concepts, lemma);
    return value === null ? null : decodeConcept(value);
  }

  hasConcept(lemma: string): boolean {
    return lookUpValue(this.language.dictionary.concepts, lemma) !== null;
  }

  readonly lookUpEntry = (lower: string): WordEntry | null => {
    const value = lookUpValue(this.language.dictionary.words, lower);
    return value === null ? null : decodeEntry(lower, value);
  };

  /** The listed noun of which `lower` is an inflection: "Makrophagen", "Genoms". */
  private findListedBase(
    lower: string,
    entry: WordEntry,
  ): BaseForm | undefined {
    const isListed = (form: string): boolean =>
      this.categories.nouns.has(form) || this.taxonomy.has(form);
    if (isListed(lower) || isListed(entry.lemma)) {
      return undefined;
    }
    // "Rechte" may be the plural of "Recht", but "Güte" is not that of "Gut".
    const isGuessed = this.lookUpEntry(lower) === null;
    return this.language.grammar
      .listBaseForms(lower)
      .find(
        ({ lemma, inflection }) =>
          isListed(lemma) &&
          !this.categories.names.has(lemma) &&
          (isGuessed ||
            (entry.lemma === lower &&
              inflection === 'plural' &&
              lower.startsWith(lemma))),
      );
  }

  /**
   * Where nouns are capitalised, the capital outranks a dictionary that knows
   * "unterschalen" only as a verb or lacks the plural "Makrophagen".
   */
  private reanalyzeAsNoun(lower: string, entry: WordEntry): WordEntry {
    const { grammar } = this.language;
    const base = this.findListedBase(lower, entry);
    if (base) {
      const { gender } =
        this.lookUpEntry(base.lemma) ??
        grammar.guessEntry(base.lemma, this.lookUpEntry);
      return { ...entry, ...base, classes: 'n', gender };
    }
    const guess =
      entry.classes === 'v'
        ? grammar.guessEntry(lower, this.lookUpEntry)
        : entry;
    return guess !== entry && guess.classes === 'n'
      ? { ...guess, classes: 'vn' }
      : entry;
  }

  private analyzeChunk(chunk: string): Token[] {
    let position = 0;
    return splitWords(chunk).map(spelling => {
      const word = this.getWord(spelling);
      const start = chunk.indexOf(spelling, position);
      position = start + spelling.length;
      return { word, start, tag: word.fixedTag ?? 'noun' };
    });
  }

  private analyzeWord(text: string): Word {
    const { grammar } = this.language;
    const lower = toLower(text);
    const isCapitalized = UPPERCASE_START.test(text);
    // "US" and "WHO" are not function words.
    const isAcronym = /^[A-Z]{2,3}$/.test(text);
    const role = isAcronym ? null : this.roles.get(lower) ?? null;
    const fixedTag = role ? TAG_BY_ROLE[role] : getSymbolTag(text);
    const known =
      fixedTag || isAcronym ? createEntry('', lower) : this.lookUpEntry(lower);
    const analysis = known ?? grammar.guessEntry(lower, this.lookUpEntry);
    const isNoun =
      grammar.capitalizesNouns &&
      isCapitalized &&
      !fixedTag &&
      !this.categories.names.has(lower) &&
      analysis.classes[0] !== 'a';
    const entry = isNoun ? this.reanalyzeAsNoun(lower, analysis) : analysis;
    return {
      classes: entry.classes,
      lemma: entry.lemma,
      inflection: entry.inflection,
      gender: entry.gender,
      commonness: entry.commonness,
      text,
      lower,
      role,
      fixedTag,
      isCapitalized,
      isInDictionary:
        !isAcronym &&
        (known !== null ||
          (entry.lemma !== lower && this.lookUpEntry(entry.lemma) !== null)),
      root: entry.lemma.slice(0, ROOT_LENGTH),
    };
  }
}
