import type { LanguageContext } from '../languageContext';
import { ROOT_LENGTH } from '../lexicon/Vocabulary';
import { isContentToken } from '../text/tokens';
import type { Mention, Term, Word } from '../types';
import { getRelatedStems } from './relatedStems';

const MIN_WORD_LENGTH = 3;
const MIN_SHORT_ROOT_LENGTH = 4;
const MAX_ENDING_LENGTH = 3;
/** In tokens, between a person and the word for their nationality. */
const NATIONALITY_DISTANCE = 4;
/** Begin many unrelated words, so the root is what follows them. */
const PREFIX =
  /^(inter|intra|trans|contr[ae]|super|supra|unter|uber|con|com|pro|pre|des|dis|ver)(?=.{4})/;
/** The first element of a formula: "CO2", "Ca²⁺". */
const CHEMICAL_SYMBOL = /^([A-Z][a-z]?)([A-Z][a-z]?)*[\d²³₂₃₄⁺⁻]/;

/** A lowercase word without accents. */
interface Spelling {
  text: string;
  /** The first letters, which the word shares with its derivatives. */
  root: string;
  /** The fewer letters that cognates share: "nerv" of "nerve" and "nervous". */
  onset: string;
  /** One letter less, which words often share by chance. */
  shortOnset: string;
}

const nationalityCache = new WeakMap<Word, boolean>();
const wordCache = new WeakMap<Word, Spelling>();
const termCache = new WeakMap<Term, Spelling[]>();

function createSpelling(lower: string): Spelling {
  const text = lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const prefixLength = PREFIX.exec(text)?.[0].length ?? 0;
  const rootLength = Math.max(ROOT_LENGTH, prefixLength + MIN_WORD_LENGTH);
  const onsetLength = MIN_SHORT_ROOT_LENGTH + Math.max(0, prefixLength - 1);
  return {
    text,
    root: text.slice(0, rootLength),
    onset: text.slice(0, onsetLength),
    shortOnset: text.slice(0, onsetLength - 1),
  };
}

function getSpelling(word: Word): Spelling {
  const spelling = wordCache.get(word) ?? createSpelling(word.lemma);
  wordCache.set(word, spelling);
  return spelling;
}

/** "Herzkammer" gives itself, "herz" and "kammer". */
function splitCompound(
  word: string,
  { categories, vocabulary, words }: LanguageContext,
): string[] {
  const lastStart = word.length - MIN_SHORT_ROOT_LENGTH;
  for (let start = MIN_WORD_LENGTH; start <= lastStart; start += 1) {
    const head = word.slice(start);
    if (words.derivationalSuffixes.has(head)) {
      break;
    }
    if (
      categories.nouns.has(head) ||
      vocabulary.lookUpEntry(head)?.classes.includes('n')
    ) {
      return [word, word.slice(0, start), head];
    }
  }
  return [word];
}

/** The words of a term, and the two parts of each German compound. */
function listParts(term: Term, context: LanguageContext): Spelling[] {
  const { grammar, words } = context;
  const parts =
    termCache.get(term) ??
    term.key
      .split(/[ '-]/)
      .filter(word => !words.termLinks.has(word))
      .flatMap(word =>
        grammar.capitalizesNouns && !term.isName
          ? splitCompound(word, context)
          : word,
      )
      .map(createSpelling);
  termCache.set(term, parts);
  return parts;
}

function containsRoot(
  { text }: Spelling,
  { root }: Spelling,
  hasCompounds: boolean,
): boolean {
  if (root.length >= ROOT_LENGTH) {
    return text.includes(root);
  }
  if (root.length < MIN_SHORT_ROOT_LENGTH) {
    // "T-Zellen" and "T-Lymphozyten"
    return (
      (text === root && root.length === MIN_WORD_LENGTH) ||
      text.startsWith(`${root}-`)
    );
  }
  return hasCompounds
    ? text.includes(root)
    : text.startsWith(root) && text.length <= root.length + MAX_ENDING_LENGTH;
}

function sharesRoot(word: Word, term: Term, context: LanguageContext): boolean {
  const parts = listParts(term, context);
  const symbol = CHEMICAL_SYMBOL.exec(word.text)?.[1].toLowerCase();
  if (symbol) {
    return parts.some(({ text }) => text.startsWith(symbol));
  }
  const spelling = getSpelling(word);
  const hasCompounds = context.grammar.capitalizesNouns;
  return parts.some(
    part =>
      (part.onset === spelling.onset &&
        part.onset.length >= MIN_SHORT_ROOT_LENGTH) ||
      containsRoot(part, spelling, hasCompounds) ||
      containsRoot(spelling, part, hasCompounds),
  );
}

/** "German", "griechischen": an adjective that the tables relate to a name. */
function isNationality(word: Word, context: LanguageContext): boolean {
  const result =
    nationalityCache.get(word) ??
    getRelatedStems(context).ofNames.some(stem => word.lower.startsWith(stem));
  nationalityCache.set(word, result);
  return result;
}

/** "the German philosopher Kant" */
function isNationalityOf(
  word: Word,
  { mentions, person }: Term,
  context: LanguageContext,
): boolean {
  const { root } = word;
  return (
    person !== null &&
    isNationality(word, context) &&
    mentions.some(({ sentence, first, last }) =>
      sentence.tokens
        .slice(
          Math.max(0, first - NATIONALITY_DISTANCE),
          last + 1 + NATIONALITY_DISTANCE,
        )
        .some(token => token.word.root === root),
    )
  );
}

/** Whether `word` points to `term` for someone who has not read the text. */
export function isEcho(
  word: Word,
  term: Term,
  context: LanguageContext,
): boolean {
  return (
    sharesRoot(word, term, context) ||
    (getRelatedStems(context).byKey.get(term.key) ?? []).some(stem =>
      word.lower.startsWith(stem),
    ) ||
    isNationalityOf(word, term, context)
  );
}

/** The `words` that begin like a part of `term` and like no part of `other`. */
export function listAlliterations(
  words: Word[],
  onset: 'onset' | 'shortOnset',
  [term, other]: [Term, Term],
  context: LanguageContext,
): Word[] {
  const listOnsets = (item: Term): string[] =>
    listParts(item, context).map(part => part[onset]);
  const otherOnsets = listOnsets(other);
  const onsets = listOnsets(term).filter(item => !otherOnsets.includes(item));
  return words.filter(word => onsets.includes(getSpelling(word)[onset]));
}

/** The words around `blank` that point to its answer. */
export function listEchoes(blank: Mention, context: LanguageContext): Word[] {
  const { sentence, first, last, term } = blank;
  return sentence.tokens
    .filter(
      (token, index) =>
        (index < first || index > last) &&
        isContentToken(token) &&
        isEcho(token.word, term, context),
    )
    .map(({ word }) => word);
}
