import type { AnalyzedDocument } from '../analyzeDocument';
import {
  isDateMention,
  parseNumber,
  type NumberMention,
} from '../numbers/findNumbers';
import { selectNotationDistractors } from '../numbers/notationDistractors';
import { selectNumberDistractors } from '../numbers/numberDistractors';
import { sumFeatures, toLogProbability } from '../scoring';
import { toComparable } from '../siblings/conflicts';
import { getTokenEnd } from '../text/tokens';
import type { Candidate } from '../types';
import type { StemScores } from './scoreTermQuestion';

const WEIGHTS = {
  year: 1.85,
  quantity: 1.26,

  // The log-probabilities that its parts pass
  sentence: 1.29,
  number: 1.63,

  /** The share of the distractors that the document does not contain. */
  variations: -0.13,
};

/** The "/99" of "1095/99" fits only the years of one century. */
const SHORT_RANGE_END = /^ ?[/–-] ?\d\d?(?!\d)/;

/** The log-odds that a teacher keeps the whole question. */
function scoreNumberQuestion(
  number: NumberMention,
  stemScores: StemScores,
  distractors: string[],
  sameUnit: NumberMention[],
): number {
  const isDate = isDateMention(number);
  const variations = distractors.filter(
    choice =>
      !number.notation &&
      !sameUnit.some(({ value }) => value === parseNumber(choice)),
  );
  return sumFeatures(WEIGHTS, {
    year: isDate,
    quantity: !isDate,
    sentence: toLogProbability(stemScores.sentence),
    number: toLogProbability(stemScores.blank),
    variations: variations.length / distractors.length,
  });
}

/** A question that blanks a date or a figure, if it has three distractors. */
export function buildNumberQuestion(
  number: NumberMention,
  stemScores: StemScores,
  document: AnalyzedDocument,
): Candidate | null {
  const { sentence, index, kind, text, notation } = number;
  const { tokens } = sentence;
  const sameUnit = document.numbers.listSameUnit(number);
  const before = sentence.text.slice(0, tokens[index].start);
  const after = sentence.text.slice(getTokenEnd(tokens[index]));
  const distractors = notation
    ? selectNotationDistractors(number, notation, document.context)
    : selectNumberDistractors(number, sameUnit);
  if (
    !distractors ||
    (kind === 'year' && SHORT_RANGE_END.test(after)) ||
    toComparable(`${before} ${after}`).includes(toComparable(text))
  ) {
    return null;
  }
  return {
    kind,
    sentence,
    before,
    after,
    answer: text,
    term: null,
    distractors,
    score: scoreNumberQuestion(number, stemScores, distractors, sameUnit),
  };
}
