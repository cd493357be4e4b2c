import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import { hasTag } from '../text/tokens';
import { hasWord } from './factEvidence';
import type { NumberMention } from './findNumbers';

const WEIGHTS = {
  base: -1.31,
  count: -0.5,

  // Is it a constant of the subject? `NumberCues` describes the word classes.
  universal: 0.71,
  dimension: 0.58,
  /** A count of the parts of a whole. */
  partCount: 1,
  firstNumber: 0.49,

  // Or is it incidental?
  pastTense: -0.8,
  inSubordinateClause: -0.57,
  /** Years per sentence; the figures of a chronicle are details. */
  yearDensity: -1.31,
};

/** The part of `scoreNumber` that is particular to quantities and counts. */
export function scoreFigure(
  { sentence, index, kind }: NumberMention,
  { context, numbers, sentences }: AnalyzedDocument,
): number {
  const cues = context.cues.numbers;
  const tokensBefore = sentence.tokens.slice(0, index);
  return sumFeatures(WEIGHTS, {
    base: 1,
    count: kind === 'count',
    universal: hasWord(sentence, cues.universalWords),
    dimension: hasWord(sentence, cues.dimensionNouns),
    partCount:
      kind === 'count' &&
      tokensBefore.some(({ word }) => cues.compositionWords.test(word.lower)),
    firstNumber: !tokensBefore.some(token => hasTag(token, 'number')),
    pastTense: sentence.tokens.some(
      token => token.tag === 'verb' && cues.pastVerbs.test(token.word.lower),
    ),
    inSubordinateClause: tokensBefore.some(
      ({ word }) => word.role === 'relative' || word.role === 'subordinator',
    ),
    yearDensity: Math.sqrt(numbers.yearCount / sentences.length),
  });
}
