import type { LanguageContext } from '../languageContext';
import { hasStemLength } from '../questions/questionLimits';
import { endsOpenly } from '../text/clauses';
import { LOWERCASE, UPPERCASE } from '../text/splitWords';
import { getToken, hasTag, isFiniteVerb } from '../text/tokens';
import type { Mention, Sentence, Token } from '../types';
import { hasExplicitDefinition } from './sentenceEvidence';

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
    // Two sentences without a space between them
    `[${LOWERCASE}]{3}\\.[${LOWERCASE}${UPPERCASE}]{2}`,
    `\\d\\.[${UPPERCASE}][${LOWERCASE}]`,
    // A Greek letter that extraction lost: "die -Zellen"
    ` -[${UPPERCASE}]|""`,
    // Phonetic symbols
    '[\\u0250-\\u02AF]',
    'et al\\.',
  ].join('|'),
);
const SENTENCE_START = new RegExp(`^[${UPPERCASE}\\d]`);
export const FULL_STOP = /\.["”»“]?$/;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isWellFormed({ text, kind }: Sentence, hasLabel: boolean): boolean {
  const isClosed =
    FULL_STOP.test(text) || (kind === 'note' && !/[:;,?!-]$/.test(text));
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

/** "Llamamos vapor a…", "Ist die Angst unbegründet, spricht man von…" */
function canOpenWithVerb(
  tokens: Token[],
  mentions: Mention[],
  { grammar, phrases }: LanguageContext,
): boolean {
  return (
    mentions.some(({ definition }) => definition === 'naming') &&
    (grammar.capitalizesNouns ||
      phrases.namingBefore.measureFrom(tokens, 0) > 0)
  );
}

/** "There are…" and "The term osmosis…", unlike "The term is…" */
function hasIndependentOpener(
  tokens: Token[],
  { phrases }: LanguageContext,
): boolean {
  const length = phrases.independentOpeners.measureFrom(tokens, 0);
  const next = getToken(tokens, length);
  const lacksTerm =
    getToken(tokens, length - 1).tag === 'noun' &&
    hasTag(next, 'verb', 'participle', 'adverb', 'pronoun');
  return length > 0 && !lacksTerm;
}

/** "The idea that… is called…" continues nothing. */
function continuesEarlierSentence(
  tokens: Token[],
  mentions: Mention[],
  context: LanguageContext,
): boolean {
  const { phrases, words } = context;
  const length = phrases.dependentOpeners.measureFrom(tokens, 0);
  // "The Second World War"
  const opensName =
    length > 1 &&
    tokens[length - 1].word.isCapitalized &&
    getToken(tokens, length).word.isCapitalized;
  if (length === 0 || opensName || hasIndependentOpener(tokens, context)) {
    return false;
  }
  const next = getToken(tokens, length).word;
  const isSpecified =
    next.role === 'relative' || words.complementLeads.has(next.lower);
  return !(
    tokens[length - 1].tag === 'noun' &&
    isSpecified &&
    hasExplicitDefinition(mentions)
  );
}

function isStatement(
  tokens: Token[],
  mentions: Mention[],
  context: LanguageContext,
): boolean {
  const [first] = tokens;
  const hasVerb =
    tokens.some(token => isFiniteVerb(token, context.grammar)) ||
    mentions.some(({ definition }) => definition === 'subject');
  return (
    (first.tag !== 'verb' ||
      hasIndependentOpener(tokens, context) ||
      canOpenWithVerb(tokens, mentions, context)) &&
    !context.words.instructionVerbs.has(first.word.lower) &&
    !continuesEarlierSentence(tokens, mentions, context) &&
    hasVerb &&
    !endsOpenly(tokens, context)
  );
}

/** The conditions that no merit of a question makes up for. */
export function canBeStem(
  sentence: Sentence,
  mentions: Mention[],
  context: LanguageContext,
): boolean {
  const { kind, tokens } = sentence;
  const hasLabel = mentions[0]?.definition === 'label';
  return (
    (kind === 'prose' || kind === 'note') &&
    tokens.length > 0 &&
    (hasLabel || isStatement(tokens, mentions, context)) &&
    !refersToDocument(tokens, context) &&
    isWellFormed(sentence, hasLabel)
  );
}
