import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import { getToken } from '../text/tokens';
import {
  hasDistinction,
  hasLandmark,
  hasObscurePerson,
  hasYear,
  isCitation,
  isInIntroduction,
  isStatistic,
} from './factEvidence';
import { PERCENT, type NumberMention } from './findNumbers';
import { isInBrackets, measureClues, reportsEvent } from './sentenceEvidence';

const WEIGHTS = {
  year: -1.48,
  quantity: -1.55,
  clues: 0.01,

  // Is it a landmark of the subject?
  datedEvent: 0.11,
  /** The sentence names a war, a treaty or a law. */
  landmark: 0.9,
  /** "the first", "the largest" */
  distinction: 0.16,
  /** The importance of the best term in the sentence. */
  topic: 0.35,
  namedSubject: 0.01,
  famousName: 0.15,
  /** The figure is part of a definition, and so a constant of the subject. */
  definingFigure: 0.2,
  earlyInDocument: 1.19,

  // Or is it incidental?
  /** A recent year without an event usually dates a statistic. */
  undatedState: -1.04,
  /** The year of a statistic, or a figure that held in one year. */
  datedStatistic: -0.87,
  /** The date of a minor figure's work or deed. */
  obscurePerson: -0.62,
  citation: -0.01,
  /** A percentage outside a definition usually comes from a survey. */
  surveyShare: -0.01,
  /** A figure in millions or billions is seldom learnt by heart. */
  scaleWord: -0.01,
  overlyPrecise: -0.01,
  decade: -0.62,
  paired: -0.74,
  inBrackets: -0.4,
  otherNumbers: -0.46,
};

const MAX_MEMORABLE_DIGIT_COUNT = 2;
const OTHER_FIGURE = /^\d{3}|^\d+[.,]|^%/;
const RECENT_YEAR = 1995;

/** The log-odds that a teacher would ask for `number` in its sentence. */
export function scoreNumber(
  number: NumberMention,
  document: AnalyzedDocument,
): number {
  const { context } = document;
  const { words } = context;
  const { sentence, index, kind, text } = number;
  const { tokens } = sentence;
  const mentions = document.mentionsBySentence[sentence.index];
  const leads = tokens
    .slice(Math.max(0, index - 2), index)
    .map(({ word }) => word.lower);
  const isYear = kind === 'year';
  const hasDefinition = mentions.some(({ definition }) => definition);
  const blank = { first: index, last: index };
  return sumFeatures(WEIGHTS, {
    year: isYear,
    quantity: !isYear,
    datedEvent: isYear && reportsEvent(sentence, context),
    overlyPrecise:
      !isYear &&
      text.replace(/\D/g, '').replace(/^0+|0+$/g, '').length >
        MAX_MEMORABLE_DIGIT_COUNT,
    undatedState:
      isYear && number.value >= RECENT_YEAR && !reportsEvent(sentence, context),
    decade: leads.some(lead => words.decadeLeads.has(lead)),
    clues: measureClues(sentence, blank, context),
    topic: Math.max(
      0,
      ...mentions.map(({ term }) => Math.min(1, term.importance)),
    ),
    namedSubject: mentions.some(
      ({ term }) => term.isName && term.categories.length > 0,
    ),
    famousName: mentions.some(({ term }) => term.isName && term.isWellKnown),
    landmark: isYear && hasLandmark(mentions),
    distinction: hasDistinction(sentence, context),
    definingFigure: !isYear && hasDefinition,
    surveyShare: number.unit === PERCENT && !hasDefinition,
    earlyInDocument: isInIntroduction(sentence),
    datedStatistic: isYear ? isStatistic(sentence, context) : hasYear(sentence),
    citation: isCitation(sentence, context),
    scaleWord: !isYear && getToken(tokens, index + 1).word.role === 'numeral',
    obscurePerson: hasObscurePerson(mentions),
    paired: number.isPaired,
    inBrackets: isInBrackets(sentence, blank),
    otherNumbers: tokens.filter(
      ({ word }, position) =>
        position !== index &&
        OTHER_FIGURE.test(word.text) &&
        !(position === index + 1 && word.text === PERCENT),
    ).length,
  });
}
