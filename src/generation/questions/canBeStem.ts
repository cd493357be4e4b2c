import type { LanguageContext } from '../languageContext';
import { LOWERCASE, UPPERCASE } from '../text/splitWords';
import { getToken, hasTag, isFiniteVerb } from '../text/tokens';
import type { Sentence, Token } from '../types';
import { hasStemLength } from './questionLimits';

const NOISE = new RegExp(
  [
    // Formulas, markup, bullets and blanks
    '[=<>{}|\\\\_^©®•▪●→←⇒×±≈≤≥∑∫√−#*@§†…[\\]]| \\+ ',
    // What extraction leaves: ligatures, stray accents and lost words
    '[\\uFB00-\\uFB04\\uFFFD\\u00AD\\u0300-\\u036f]|[ ,],|[ .]\\.',
    // A word broken at a line end, unlike "Ein- und Ausgang"
    `[${LOWERCASE}]- (?!(und|oder|and|or|bzw)\\b)`,
    // Two words run together, or a footnote number
    `[${LOWERCASE}]{3}([${LOWERCASE}][${UPPERCASE}][${LOWERCASE}]|\\.?\\d+[ .,])`,
    'et al\\.',
  ].join('|'),
);
const SENTENCE_START = new RegExp(`^[${UPPERCASE}\\d]`);

export function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isWellFormed({ text, kind }: Sentence, hasLabel: boolean): boolean {
  const isClosed =
    /\.["”»“]?$/.test(text) || (kind === 'note' && !/[:;,?!-]$/.test(text));
  return (
    isClosed &&
    (hasLabel || SENTENCE_START.test(text)) &&
    hasStemLength(text) &&
    countMatches(text, /\(/g) === countMatches(text, /\)/g) &&
    countMatches(text, /["“”„«»]/g) % 2 === 0 &&
    !NOISE.test(text)
  );
}

/** "Figure 3", "this chapter" */
function refersToDocument(
  tokens: Token[],
  { words }: LanguageContext,
): boolean {
  return tokens.some(
    ({ word }, index) =>
      words.documentParts.has(word.lower) &&
      (getToken(tokens, index + 1).tag === 'number' ||
        getToken(tokens, index + 2).tag === 'number' ||
        getToken(tokens, index - 1).word.role === 'demonstrative'),
  );
}

function isStatement(
  tokens: Token[],
  { phrases, words, grammar }: LanguageContext,
): boolean {
  const [first] = tokens;
  return (
    first.tag !== 'verb' &&
    !words.instructionVerbs.has(first.word.lower) &&
    phrases.dependentOpeners.measureFrom(tokens, 0) === 0 &&
    tokens.some(token => isFiniteVerb(token, grammar)) &&
    !hasTag(
      tokens[tokens.length - 1],
      'determiner',
      'preposition',
      'conjunction',
    )
  );
}

/** The conditions that no merit of a question makes up for. */
export function canBeStem(
  sentence: Sentence,
  hasLabel: boolean,
  context: LanguageContext,
): boolean {
  const { kind, tokens } = sentence;
  return (
    (kind === 'prose' || kind === 'note') &&
    tokens.length > 0 &&
    (hasLabel || isStatement(tokens, context)) &&
    !refersToDocument(tokens, context) &&
    isWellFormed(sentence, hasLabel)
  );
}
