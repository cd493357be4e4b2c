import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { UPPERCASE_START } from '../text/splitWords';
import { getToken, isFiniteVerb, isQuote } from '../text/tokens';
import type { Mention, Sentence, Token } from '../types';
import { canBeStem, countMatches, FULL_STOP } from './canBeStem';
import { findReferences } from './findReferences';
import { countWords } from './questionLimits';
import { hasExplicitDefinition } from './sentenceEvidence';

const WEIGHTS = {
  // Does it need the text before it? `References` describes these.
  backReference: -1.1,
  weakBackReference: -0.6,
  weakReferenceInDescription: -0.2,
  earlyDemonstrative: -1,
  lateDemonstrative: -0.7,
  unresolvedPronoun: -1.2,
  laterPronoun: -0.15,
  disagreeingPronoun: -0.6,
  vagueSubject: -0.55,
  genericSubject: -0.35,
  contextNoun: -0.75,
  openComparison: -1.5,
  objectPronoun: -1.5,
  impliedSubject: -1.3,
  lostLink: -0.45,
  /** A definition holds whatever came before it. */
  lostLinkInDefinition: 0.15,
  dateWithoutYear: -0.25,
  documentPart: -0.5,
  paragraphStart: 0.15,

  // Is it a plain fact?
  speaker: -0.5,
  /** "We call…" and "when you…" are usual in a textbook's definitions. */
  speakerInDefinition: 0.25,
  hedge: -0.15,
  attribution: -0.1,
  negation: -0.15,
  quotation: -0.35,

  // Is it easy to read?
  excessWords: -0.025,
  excessCommas: -0.06,
  excessNumbers: -0.12,
  symbols: -0.12,
  secondClause: -0.18,
  /** "Osmosis: the movement of…" is an entry of a list, not a sentence. */
  label: -0.45,
  /** A glossary names the terms that its author wants learned. */
  glossaryLabel: 0.35,
  missingMainVerb: -0.7,
  variable: -0.4,
  missingArticle: -0.6,
  unpunctuated: -0.15,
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
