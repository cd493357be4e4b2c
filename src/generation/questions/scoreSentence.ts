import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { isQuote } from '../text/tokens';
import type { Mention, Sentence } from '../types';
import { canBeStem, countMatches } from './canBeStem';
import { findReferences } from './findReferences';
import { countWords } from './questionLimits';

const WEIGHTS = {
  // Does it need the text before it? `References` describes these.
  backReference: -0.9,
  weakBackReference: -0.48,
  earlyDemonstrative: -1,
  lateDemonstrative: -0.5,
  unresolvedPronoun: -1,
  laterPronoun: -0.22,
  vagueSubject: -0.15,
  genericSubject: -0.35,
  impliedSubject: -0.9,
  lostLink: -0.45,
  dateWithoutYear: -0.25,
  documentPart: -0.5,
  paragraphStart: 0.15,

  // Is it a plain fact?
  speaker: -0.5,
  /** "We call…" and "when you…" are usual in a textbook's definitions. */
  speakerInDefinition: 0.25,
  hedge: -0.15,
  attribution: -0.25,
  negation: -0.15,
  quotation: -0.35,

  // Is it easy to read?
  excessWords: -0.008,
  excessCommas: -0.06,
  excessNumbers: -0.12,
  symbols: -0.12,
  secondClause: -0.18,
  unpunctuated: -0.15,
};

const COMFORTABLE_WORD_COUNT = 24;
const COMFORTABLE_COMMA_COUNT = 3;
const COMFORTABLE_NUMBER_COUNT = 3;
/** In tokens; quotation marks around fewer mark a term, not speech. */
const MAX_QUOTED_TERM_LENGTH = 5;

function measureExcess(count: number, comfortableCount: number): number {
  return Math.max(0, count - comfortableCount);
}

/**
 * Scores how well a sentence stands alone, from about 0 for a clean one
 * downwards. Returns null for a sentence that cannot be a stem.
 */
export function scoreSentence(
  sentence: Sentence,
  mentions: Mention[],
  context: LanguageContext,
): number | null {
  const { tokens, text } = sentence;
  const { phrases, words } = context;
  const hasLabel = mentions[0]?.definition === 'label';
  if (!canBeStem(sentence, hasLabel, context)) {
    return null;
  }
  const hasSpeaker = tokens.some(({ word }) => word.role === 'speaker');
  // "is often called" and "If…, it is called" are no hedges.
  const givesName = mentions.some(({ definition }) => definition === 'naming');
  const hasMonth = tokens.some(
    ({ word }) => word.role === null && words.months.has(word.lower),
  );
  const quotedLength =
    tokens.map(isQuote).lastIndexOf(true) - tokens.findIndex(isQuote);
  return sumFeatures(WEIGHTS, {
    ...findReferences(sentence, mentions, context),
    lostLink: sentence.hasLostLink,
    dateWithoutYear: hasMonth && !/\d{3}/.test(text),
    documentPart: tokens.some(({ word }) =>
      words.documentParts.has(word.lower),
    ),
    paragraphStart: sentence.isParagraphStart,
    speaker: hasSpeaker,
    speakerInDefinition:
      hasSpeaker && mentions.some(({ definition }) => definition),
    hedge: givesName ? 0 : phrases.hedges.countIn(tokens),
    attribution: phrases.attributions.countIn(tokens) > 0,
    negation: tokens.some(({ word }) => words.negations.has(word.lower)),
    quotation: quotedLength > MAX_QUOTED_TERM_LENGTH,
    excessWords: measureExcess(countWords(text), COMFORTABLE_WORD_COUNT),
    excessCommas: measureExcess(
      countMatches(text, /, /g),
      COMFORTABLE_COMMA_COUNT,
    ),
    excessNumbers: measureExcess(
      countMatches(text, /\d[\d.,]*|%/g),
      COMFORTABLE_NUMBER_COUNT,
    ),
    symbols: countMatches(text, /[₀-₉⁰-⁹¹²³⁺⁻/·]/g),
    secondClause: countMatches(text, /[;:—–]/g) - Number(hasLabel),
    unpunctuated: !hasLabel && !text.endsWith('.'),
  });
}
