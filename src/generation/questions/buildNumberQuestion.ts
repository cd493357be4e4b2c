import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { getToken, getTokenEnd } from '../text/tokens';
import type { Candidate, Mention } from '../types';
import { toComparable } from './conflicts';
import {
  hasDistinction,
  hasLandmark,
  hasObscurePerson,
  hasYear,
  isCitation,
  isInIntroduction,
  isStatistic,
} from './factEvidence';
import { parseNumber, PERCENT, type NumberMention } from './findNumbers';
import { isAdjacentYear, selectNumberDistractors } from './numberDistractors';
import { isInBrackets, measureClues, reportsEvent } from './sentenceEvidence';

const WEIGHTS = {
  year: 1.6,
  quantity: 1.3,
  sentence: 1.2,
  clues: 0.55,

  // Is it a landmark of the subject?
  datedEvent: 0.4,
  /** The sentence names a war, a treaty or a law. */
  landmark: 0.45,
  /** "the first", "the largest" */
  distinction: 0.4,
  /** The importance of the best term in the sentence. */
  topic: 0.45,
  namedSubject: 0.15,
  famousName: 0.2,
  /** The figure is part of a definition, and so a constant of the subject. */
  definingFigure: 0.3,
  earlyInDocument: 0.25,

  // Or is it incidental?
  /** A recent year without an event usually dates a statistic. */
  undatedState: -0.45,
  /** The year of a statistic, or a figure that held in one year. */
  datedStatistic: -0.7,
  /** The date of a minor figure's work or deed. */
  obscurePerson: -0.3,
  citation: -0.4,
  /** A percentage outside a definition usually comes from a survey. */
  surveyShare: -0.35,
  /** A figure in millions or billions is seldom learnt by heart. */
  scaleWord: -0.4,
  overlyPrecise: -0.5,
  decade: -0.7,
  paired: -0.6,
  inBrackets: -0.9,
  otherNumbers: -0.5,

  // Do the choices test knowledge?
  /** After "since" or "more than", another number is true as well. */
  limit: -0.45,
  /** The share of the distractors that the document does not contain. */
  variations: -0.3,
  /** The share of the distractors that are a year or two from the answer. */
  adjacentYears: -0.35,
};

const MAX_MEMORABLE_DIGIT_COUNT = 2;
const OTHER_FIGURE = /^\d{3}|^\d+[.,]|^%/;
const RECENT_YEAR = 1995;

/** A question that blanks a year or a figure, if it has three distractors. */
export function buildNumberQuestion(
  number: NumberMention,
  sentenceScore: number,
  mentions: Mention[],
  sameUnit: NumberMention[],
  context: LanguageContext,
): Candidate | null {
  const { sentence, index, kind, text } = number;
  const { tokens } = sentence;
  const before = sentence.text.slice(0, tokens[index].start);
  const after = sentence.text.slice(getTokenEnd(tokens[index]));
  const distractors = selectNumberDistractors(number, sameUnit);
  if (
    !distractors ||
    toComparable(`${before} ${after}`).includes(toComparable(text))
  ) {
    return null;
  }
  const { words } = context;
  const leads = tokens
    .slice(Math.max(0, index - 2), index)
    .map(({ word }) => word.lower);
  const isYear = kind === 'year';
  const hasDefinition = mentions.some(({ definition }) => definition);
  const measureShare = (isMatch: (choice: string) => boolean): number =>
    distractors.filter(isMatch).length / distractors.length;
  const blank = { first: index, last: index };
  return {
    kind,
    sentence,
    before,
    after,
    answer: text,
    term: null,
    distractors,
    score: sumFeatures(WEIGHTS, {
      year: isYear,
      quantity: !isYear,
      datedEvent: isYear && reportsEvent(sentence, context),
      overlyPrecise:
        !isYear &&
        text.replace(/\D/g, '').replace(/^0+|0+$/g, '').length >
          MAX_MEMORABLE_DIGIT_COUNT,
      undatedState:
        isYear &&
        number.value >= RECENT_YEAR &&
        !reportsEvent(sentence, context),
      decade: leads.some(lead => words.decadeLeads.has(lead)),
      sentence: sentenceScore,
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
      datedStatistic: isYear
        ? isStatistic(sentence, context)
        : hasYear(sentence),
      citation: isCitation(sentence, context),
      scaleWord: !isYear && getToken(tokens, index + 1).word.role === 'numeral',
      obscurePerson: hasObscurePerson(mentions),
      variations: measureShare(
        choice => !sameUnit.some(other => other.text === choice),
      ),
      adjacentYears: measureShare(choice =>
        isAdjacentYear(number, parseNumber(choice)),
      ),
      paired: number.isPaired,
      inBrackets: isInBrackets(sentence, blank),
      limit: leads
        .slice(isYear ? -1 : 0)
        .some(lead => words.limitLeads.has(lead)),
      otherNumbers: tokens.filter(
        ({ word }, position) =>
          position !== index &&
          OTHER_FIGURE.test(word.text) &&
          !(position === index + 1 && word.text === PERCENT),
      ).length,
    }),
  };
}
