import type { LanguageContext } from '../languageContext';
import { toLower, uncapitalize } from '../text/splitWords';
import { isSentenceStart } from '../text/tokenize';
import { findDeterminerIndex, getRangeText, getToken } from '../text/tokens';
import type {
  Determiner,
  Mention,
  Sentence,
  Term,
  Token,
  TokenRange,
  Word,
} from '../types';
import { findDefinition } from './findDefinition';
import type { NounPhrase, Reading } from './nounPhrase';

export function isEmphasized(sentence: Sentence, reading: Reading): boolean {
  if (sentence.emphasizedTexts.length === 0) {
    return false;
  }
  const text = toLower(getRangeText(sentence, reading));
  return sentence.emphasizedTexts.some(
    emphasized => emphasized.replace(/ ?\(.*/, '') === text,
  );
}

function classifyDeterminer(tokens: Token[], first: number): Determiner {
  const { tag, word } = getToken(tokens, findDeterminerIndex(tokens, first));
  if (word.role === 'definiteArticle') {
    return 'definite';
  }
  if (word.role === 'indefiniteArticle') {
    return 'indefinite';
  }
  // The year of "In 1905 physicists…" counts nothing.
  const isCount = tag === 'number' && !/^\d{4}$/.test(word.text);
  return tag === 'determiner' || isCount ? 'other' : 'none';
}

/** The article decides where the noun does not show its number. */
function isPluralPhrase(
  { sentence: { tokens }, first, isName }: NounPhrase,
  head: Word,
  { grammar, words, genderByDeterminer }: LanguageContext,
): boolean {
  if (head.inflection !== 'invariant' && !(isName && !head.isInDictionary)) {
    return head.inflection === 'plural';
  }
  const { word, tag } = getToken(tokens, findDeterminerIndex(tokens, first));
  // Invariant German nouns are masculine or neuter count nouns.
  const isBareOrFeminine =
    tag !== 'determiner' || genderByDeterminer.get(word.lower) === 'f';
  return (
    (grammar.capitalizesNouns && !isName && isBareOrFeminine) ||
    words.pluralArticles.has(word.lower)
  );
}

/** Undoes the capitals that a term has only because of its position. */
function getNeutralText(
  { sentence }: NounPhrase,
  reading: Reading,
  { grammar }: LanguageContext,
): string {
  const text = getRangeText(sentence, reading);
  const { tokens, kind } = sentence;
  const { tag, word } = tokens[reading.first];
  if (
    grammar.capitalizesNouns
      ? tag !== 'adjective' || !isSentenceStart(tokens, reading.first)
      : tag === 'name' || !word.isCapitalized
  ) {
    return text;
  }
  const isTitleCase =
    kind === 'heading' &&
    !grammar.capitalizesNouns &&
    tokens
      .slice(reading.first, reading.last + 1)
      .every(token => token.tag !== 'name');
  return isTitleCase ? text.toLowerCase() : uncapitalize(text);
}

export function createMention(
  term: Term,
  phrase: NounPhrase,
  reading: Reading,
  context: LanguageContext,
): Mention {
  const { sentence } = phrase;
  const head = sentence.tokens[reading.headIndex].word;
  const wholePhrase: TokenRange = {
    first: phrase.first,
    last: Math.max(phrase.last, reading.last),
  };
  const isWholePhrase =
    phrase.isName ||
    (reading.first === wholePhrase.first && reading.last === wholePhrase.last);
  const pattern = isWholePhrase
    ? findDefinition(sentence, wholePhrase, context)
    : null;
  // In "is called the law of X", "law" alone is not what is defined.
  const nextWord = getToken(sentence.tokens, reading.last + 1).word.lower;
  const isCutOff =
    pattern !== 'subject' &&
    reading.first === reading.last &&
    context.words.termLinks.has(nextWord) &&
    context.words.complementLeads.has(nextWord);
  return {
    term,
    sentence,
    first: reading.first,
    last: reading.last,
    text: getNeutralText(phrase, reading, context),
    head,
    isPlural: isPluralPhrase(phrase, head, context),
    determiner: classifyDeterminer(sentence.tokens, phrase.first),
    phrase: wholePhrase,
    definition: isCutOff ? null : pattern,
    isEmphasized: isEmphasized(sentence, reading),
    isListed: false,
  };
}
