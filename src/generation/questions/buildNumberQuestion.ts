import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { getTokenEnd } from '../text/tokens';
import type { Candidate, Mention } from '../types';
import { toComparable } from './conflicts';
import { PERCENT, type NumberMention } from './findNumbers';
import { selectNumberDistractors } from './numberDistractors';
import { isInBrackets, measureClues, reportsEvent } from './sentenceEvidence';

const WEIGHTS = {
  year: 1.7,
  datedEvent: 0.5,
  decade: -0.7,
  /** A recent year without an event usually dates a statistic. */
  undatedState: -0.45,
  overlyPrecise: -0.5,
  quantity: 1.6,
  sentence: 1.2,
  clues: 0.55,
  /** The importance of the best term in the sentence. */
  topic: 0.4,
  namedSubject: 0.2,
  distinction: 0.15,
  repeatedYear: 0.1,
  paired: -0.6,
  inBrackets: -0.7,
  /** After "since" or "more than", another number is true as well. */
  limit: -0.45,
  otherNumbers: -0.3,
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
      year: kind === 'year',
      quantity: kind === 'quantity',
      datedEvent: kind === 'year' && reportsEvent(sentence, context),
      overlyPrecise:
        kind === 'quantity' &&
        text.replace(/\D/g, '').replace(/^0+|0+$/g, '').length >
          MAX_MEMORABLE_DIGIT_COUNT,
      undatedState:
        kind === 'year' &&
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
      distinction: tokens.some(({ word }) =>
        words.distinctions.has(word.lower),
      ),
      repeatedYear:
        kind === 'year' &&
        sameUnit.some(
          other => other.value === number.value && other.sentence !== sentence,
        ),
      paired: number.isPaired,
      inBrackets: isInBrackets(sentence, blank),
      limit: leads
        .slice(kind === 'year' ? -1 : 0)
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
