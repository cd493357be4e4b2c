import type { LanguageContext } from '../languageContext';
import { getToken, isContentToken } from '../text/tokens';
import type { Mention, Term, Word } from '../types';
import { getRelatedStems } from './relatedStems';

const MIN_WORD_LENGTH = 3;
const MIN_SHORT_ROOT_LENGTH = 4;
/** The length of `Word.root`. */
export const ROOT_LENGTH = 5;
const MAX_ENDING_LENGTH = 3;
/** In tokens, between a person and the word for their nationality. */
const NATIONALITY_DISTANCE = 4;
/** Begin many unrelated words, so the root is what follows them. */
const PREFIX =
  /^(inter|intra|trans|contr[ae]|super|supra|unter|uber|con|com|pro|pre|des|dis|ver)(?=.{4})/;
/** The first element of a formula: "CO2", "Ca²⁺". */
const CHEMICAL_SYMBOL = /^([A-Z][a-z]?)([A-Z][a-z]?)*[\d²³₂₃₄⁺⁻]/;
const LATIN_BY_GREEK_LETTER: Record<string, string> = {
  α: 'a',
  β: 'b',
  γ: 'g',
};

/** A lowercase word without accents. */
interface Spelling {
  text: string;
  /** The first letters, which the word shares with its derivatives. */
  root: string;
}

const nationalityCache = new WeakMap<Word, boolean>();
const wordCache = new WeakMap<Word, Spelling>();
const termCache = new WeakMap<Term, Spelling[]>();

function createSpelling(lower: string): Spelling {
  const text = lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const prefixLength = PREFIX.exec(text)?.[0].length ?? 0;
  const rootLength = Math.max(ROOT_LENGTH, prefixLength + MIN_WORD_LENGTH);
  return { text, root: text.slice(0, rootLength) };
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

/** Also true for the initial of `term`: "m" and "mass". */
function sharesRoot(word: Word, term: Term, context: LanguageContext): boolean {
  const parts = listParts(term, context);
  if (word.lower.length === 1) {
    const letter = LATIN_BY_GREEK_LETTER[word.lower] ?? word.lower;
    return parts.some(({ text }) => text[0] === letter);
  }
  const symbol = CHEMICAL_SYMBOL.exec(word.text)?.[1].toLowerCase();
  if (symbol) {
    return parts.some(({ text }) => text.startsWith(symbol));
  }
  const spelling = getSpelling(word);
  const hasCompounds = context.grammar.capitalizesNouns;
  return parts.some(
    part =>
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

/** The words around `blank` that point to its answer. */
export function listEchoes(blank: Mention, context: LanguageContext): Word[] {
  const { sentence, first, last, term } = blank;
  const { tokens } = sentence;
  const isAbbreviation = (index: number): boolean =>
    index < tokens.length - 2 && getToken(tokens, index + 1).word.text === '.';
  return tokens
    .filter(
      (token, index) =>
        (index < first || index > last) &&
        isContentToken(token) &&
        isEcho(token.word, term, context) &&
        !isAbbreviation(index),
    )
    .map(({ word }) => word);
}
