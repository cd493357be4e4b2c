import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import type { LanguageContext } from '../languageContext';
import { UPPERCASE_START } from '../text/splitWords';
import { getToken, isFiniteVerb, isQuote } from '../text/tokens';
import type { Sentence, Token } from '../types';
import { canBeStem, countMatches, FULL_STOP } from './canBeStem';
import { findReferences } from './findReferences';
import { countWords } from './questionLimits';
import { hasExplicitDefinition } from './sentenceEvidence';

const WEIGHTS = {
  base: 1.15,

  // Does it need the text before it? `References` describes these.
  backReference: -1.24,
  weakBackReference: -0.68,
  weakReferenceInDescription: -0.01,
  earlyDemonstrative: -3.1,
  lateDemonstrative: -1.21,
  unresolvedPronoun: -0.76,
  laterPronoun: -0.27,
  disagreeingPronoun: -0.28,
  vagueSubject: -0.74,
  genericSubject: -0.01,
  contextNoun: -0.67,
  openComparison: -0.01,
  objectPronoun: -0.6,
  impliedSubject: -0.23,
  lostLink: -0.28,
  /** A definition holds whatever came before it. */
  lostLinkInDefinition: 0.33,
  dateWithoutYear: -1.11,
  documentPart: -0.94,
  paragraphStart: 1.07,

  // Is it a plain fact?
  speaker: -0.23,
  /** "We call…" and "when you…" are usual in a textbook's definitions. */
  speakerInDefinition: 0.03,
  hedge: -0.07,
  attribution: -0.01,
  negation: -0.01,
  quotation: -0.01,

  // Is it easy to read?
  excessWords: -0.01,
  excessCommas: -0.01,
  excessNumbers: -0.01,
  symbols: -0.01,
  secondClause: -0.03,
  /** "Osmosis: the movement of…" is an entry of a list, not a sentence. */
  label: -0.73,
  /** A glossary names the terms that its author wants learned. */
  glossaryLabel: 1.2,
  missingMainVerb: -1.18,
  variable: -0.15,
  missingArticle: -0.58,
  unpunctuated: -1.52,
};

const COMFORTABLE_WORD_COUNT = 28;
const COMFORTABLE_COMMA_COUNT = 3;
const COMFORTABLE_NUMBER_COUNT = 3;
/** In tokens; quotation marks around fewer mark a term, not speech. */
const MAX_QUOTED_TERM_LENGTH = 5;

function measureExcess(count: number, comfortableCount: number): number {
  return Math.max(0, count - comfortableCount);
}

function isFirstPerson(
  { word, tag }: Token,
  { cues: { firstPersonEnding } }: LanguageContext,
): boolean {
  return (
    word.role === 'speaker' ||
    (tag === 'verb' && firstPersonEnding?.test(word.lower) === true)
  );
}

/** "Halley's comet, which returns every 76 years." */
function lacksMainVerb(tokens: Token[], { grammar }: LanguageContext): boolean {
  const verbs = tokens.filter(token => isFiniteVerb(token, grammar));
  const relative = tokens.find(({ word }) => word.role === 'relative');
  return (
    verbs.length === 1 &&
    relative !== undefined &&
    relative.start < verbs[0].start
  );
}

/** "Théorie selon laquelle…": a Spanish or French subject has an article. */
function opensWithBareNoun(
  [{ tag, word }]: Token[],
  { grammar }: LanguageContext,
): boolean {
  return (
    grammar.modifierPosition === 'after' &&
    tag === 'noun' &&
    word.commonness > 0
  );
}

/** "the mass m": the symbol of a formula or of a worked example. */
function hasVariable(tokens: Token[]): boolean {
  return tokens.some(
    ({ word }, index) =>
      word.role === null &&
      /^[a-z]$/.test(word.text) &&
      getToken(tokens, index - 1).tag === 'noun' &&
      getToken(tokens, index + 1).word.text !== '.',
  );
}

/**
 * The log-odds that a sentence is clean and stands alone; null when it cannot
 * be a stem.
 */
export function scoreSentence(
  sentence: Sentence,
  document: AnalyzedDocument,
): number | null {
  const { context } = document;
  const mentions = document.mentionsBySentence[sentence.index];
  const { tokens, text } = sentence;
  const { phrases, words } = context;
  const hasLabel = mentions[0]?.definition === 'label';
  if (!canBeStem(sentence, mentions, context)) {
    return null;
  }
  const hasDefinition = mentions.some(({ definition }) => definition);
  const hasSpeaker = tokens.some(token => isFirstPerson(token, context));
  // "is often called" and "If…, it is called" are no hedges.
  const givesName = mentions.some(({ definition }) => definition === 'naming');
  const hasMonth = tokens.some(
    ({ word }) => word.role === null && words.months.has(word.lower),
  );
  const quotedLength =
    tokens.map(isQuote).lastIndexOf(true) - tokens.findIndex(isQuote);
  return sumFeatures(WEIGHTS, {
    base: true,
    ...findReferences(sentence, mentions, context),
    lostLink: sentence.hasLostLink,
    lostLinkInDefinition:
      sentence.hasLostLink && hasExplicitDefinition(mentions),
    dateWithoutYear: hasMonth && !/\d{3}/.test(text),
    documentPart: tokens.some(({ word }) =>
      words.documentParts.has(word.lower),
    ),
    paragraphStart: sentence.isParagraphStart,
    speaker: hasSpeaker,
    speakerInDefinition: hasSpeaker && givesName,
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
    label: hasLabel,
    glossaryLabel: hasLabel && !UPPERCASE_START.test(text),
    missingMainVerb: !hasDefinition && lacksMainVerb(tokens, context),
    missingArticle: !hasLabel && opensWithBareNoun(tokens, context),
    variable: !hasDefinition && hasVariable(tokens),
    unpunctuated: !hasLabel && !FULL_STOP.test(text),
  });
}
