import type { AnalyzedDocument } from '../analyzeDocument';
import { hasWord } from '../blanks/factEvidence';
import { sumFeatures } from '../scoring';
import { hasTag } from '../text/tokens';
import type { NumberMention } from './findNumbers';

const WEIGHTS = {
  base: -2.04,
  count: -0.29,

  // Is it a constant of the subject? `NumberCues` describes the word classes.
  universal: 0.5,
  dimension: 0.46,
  /** A count of the parts of a whole. */
  partCount: 0.17,
  sectionOpening: 0.36,
  /** The sentence names the place or the work that the document is about. */
  namedTopic: 0.33,
  firstNumber: 0.64,

  // Or is it incidental?
  pastTense: -0.67,
  inSubordinateClause: -0.46,
};

const SECTION_OPENING_LENGTH = 2;

/** The part of `scoreNumber` that is particular to quantities and counts. */
export function scoreFigure(
  { sentence, index, kind }: NumberMention,
  { context, mentionsBySentence, topic }: AnalyzedDocument,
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
    namedTopic: mentionsBySentence[sentence.index].some(
      ({ term }) => term.isName && topic.terms.has(term),
    ),
    firstNumber: !tokensBefore.some(token => hasTag(token, 'number')),
    pastTense: sentence.tokens.some(
      token => token.tag === 'verb' && cues.pastVerbs.test(token.word.lower),
    ),
    inSubordinateClause: tokensBefore.some(
      ({ word }) => word.role === 'relative' || word.role === 'subordinator',
    ),
    sectionOpening:
      sentence.headingIndex >= 0 &&
      sentence.index - sentence.headingIndex <= SECTION_OPENING_LENGTH,
  });
}
