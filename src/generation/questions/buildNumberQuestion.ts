import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { getToken, getTokenEnd } from '../text/tokens';
import type { Candidate, Mention } from '../types';
import { toComparable } from './conflicts';
import type { NumberMention } from './findNumbers';
import { selectNumberDistractors } from './numberDistractors';
import { isInBrackets, measureClues, reportsEvent } from './scoreBlank';

const WEIGHTS = {
  year: 1.55,
  datedEvent: 0.5,
  decade: -0.7,
  /** A recent year without an event usually dates a statistic. */
  undatedState: -0.45,
  overlyPrecise: -0.5,
  quantity: 1.4,
  sentence: 1.2,
  clues: 0.55,
  /** The importance of the best term in the sentence. */
  topic: 0.4,
  namedSubject: 0.2,
  distinction: 0.15,
  repeatedYear: 0.1,
  paired: -0.6,
  inBrackets: -0.7,
  openEnded: -0.35,
  otherNumbers: -0.3,
};

/** Before a year, these allow an earlier or a later one to be true as well. */
const OPEN_ENDED_LEADS =
  /^(by|before|after|since|until|around|desde|hasta|hacia|depuis|dès|vers|avant|après|seit|bis|ab|um|vor|nach|than|over|über|als)$/;

const MAX_MEMORABLE_DIGIT_COUNT = 2;
const RECENT_YEAR = 1995;
const DECADE_WORD = /^(década|años|décennie|années)$/;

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
      decade: [1, 2].some(offset =>
        DECADE_WORD.test(getToken(tokens, index - offset).word.lower),
      ),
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
        context.words.distinctions.has(word.lower),
      ),
      repeatedYear:
        kind === 'year' &&
        sameUnit.some(
          other => other.value === number.value && other.sentence !== sentence,
        ),
      paired: number.isPaired,
      inBrackets: isInBrackets(sentence, blank),
      openEnded: OPEN_ENDED_LEADS.test(getToken(tokens, index - 1).word.lower),
      otherNumbers:
        tokens.filter(
          ({ word }) => /^\d{3}|^\d+[.,]/.test(word.text) || word.text === '%',
        ).length -
        1 -
        Number(number.unit === '%' && /^\d{3}|[.,]/.test(text)) +
        Number(
          kind === 'quantity' && number.unit !== '%' && /^\d\d?$/.test(text),
        ),
    }),
  };
}
