import type { LanguageContext } from '../languageContext';
import type { Vocabulary } from '../lexicon/Vocabulary';
import type { Token, Word } from '../types';
import { splitChunks } from './splitWords';
import { getToken, getTokenEnd, isQuote } from './tokens';

const SUB_OR_SUPERSCRIPT = /[₀-₉²³⁺⁻]/;

/** Whether a capital at the start of a sentence belongs to the word itself. */
function isInitialName(
  tokens: Token[],
  index: number,
  { categories, vocabulary }: LanguageContext,
): boolean {
  const { word } = tokens[index];
  const next = getToken(tokens, index + 1).word;
  const isKnownNoun = categories.nouns.has(word.lemma);
  if (vocabulary.names.has(word) && !vocabulary.hasSeen(word.lower)) {
    return true;
  }
  if (
    categories.isGivenName(word.lower) ||
    categories.personTitles.has(word.lower)
  ) {
    return next.isCapitalized || !word.isInDictionary;
  }
  if (categories.names.has(word.lower) && !isKnownNoun) {
    return true;
  }
  if (
    next.isCapitalized &&
    next.fixedTag === null &&
    /^[na]/.test(word.classes)
  ) {
    return (
      categories.names.has(`${word.lower} ${next.lower}`) ||
      categories.nameHeads.has(next.lower) ||
      !word.isInDictionary ||
      !next.isInDictionary
    );
  }
  return (
    !word.isInDictionary &&
    !isKnownNoun &&
    !vocabulary.hasSeen(word.lower) &&
    word.classes[0] !== 'r' &&
    /^n?$/.test(word.classes) &&
    !word.text.includes('-')
  );
}

function hasInnerCapital({ text }: Word): boolean {
  return /^.+[A-Z]/.test(text) && !/^[A-ZÀ-Þ-]{6,}$/.test(text);
}

export function isSentenceStart(tokens: Token[], index: number): boolean {
  return index === 0 || (index === 1 && isQuote(tokens[0]));
}

/** The "A" of "Edwin A. Locke" is no article. */
function isMiddleInitial(tokens: Token[], index: number): boolean {
  const { text, role } = tokens[index].word;
  return (
    role !== null &&
    text.length === 1 &&
    getToken(tokens, index + 1).word.text === '.'
  );
}

/** The "C" of "d. C." is no initial of the name that follows. */
function endsAbbreviation(tokens: Token[], index: number): boolean {
  return (
    tokens[index].word.text.length === 1 &&
    getToken(tokens, index - 1).word.text === '.' &&
    /^[a-z]$/.test(getToken(tokens, index - 2).word.text)
  );
}

/** The "Ca" of "Ca²⁺" is part of a formula, and no name. */
function opensFormula(text: string, token: Token): boolean {
  return SUB_OR_SUPERSCRIPT.test(text.charAt(getTokenEnd(token)));
}

function isCapitalizedName(
  tokens: Token[],
  index: number,
  isHeading: boolean,
  context: LanguageContext,
): boolean {
  const { word } = tokens[index];
  if (
    isHeading ||
    isSentenceStart(tokens, index) ||
    tokens[index - 1].word.text === ':'
  ) {
    return hasInnerCapital(word) || isInitialName(tokens, index, context);
  }
  context.vocabulary.names.add(word);
  return true;
}

function splitTokens(text: string, vocabulary: Vocabulary): Token[] {
  const tokens: Token[] = [];
  let chunkStart = 0;
  for (const chunk of splitChunks(text)) {
    for (const { word, start, tag } of vocabulary.getTokens(chunk)) {
      tokens.push({ word, start: chunkStart + start, tag });
    }
    chunkStart += chunk.length + 1;
  }
  return tokens;
}

/** Splits a sentence into tokens and gives each its word class. */
export function tokenize(
  text: string,
  isHeading: boolean,
  context: LanguageContext,
): Token[] {
  const { grammar, vocabulary } = context;
  const tokens = splitTokens(text, vocabulary);
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (
      token.word.isCapitalized &&
      (endsAbbreviation(tokens, index) || opensFormula(text, token))
    ) {
      token.tag = 'adverb';
    } else if (token.word.isCapitalized && isMiddleInitial(tokens, index)) {
      token.tag = 'name';
    } else if (token.word.fixedTag === null) {
      const isName =
        token.word.isCapitalized &&
        !grammar.capitalizesNouns &&
        isCapitalizedName(tokens, index, isHeading, context);
      token.tag = isName ? 'name' : grammar.resolveTag(tokens, index);
    }
  }
  return tokens;
}
