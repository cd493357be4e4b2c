import type { AnalyzedDocument } from '../analyzeDocument';
import { measureTermKeywords } from '../keywords/measureKeywords';
import { sumFeatures } from '../scoring';
import type { Mention } from '../types';
import { scoreConcept } from './scoreConcept';
import { scoreName } from './scoreName';

/** The evidence that counts alike for concepts and names. */
const WEIGHTS = {
  /** The sentence states the fact for which the term is known. */
  keywords: 1.18,
};

/** The log-odds that a teacher would ask for `mention` in its sentence. */
export function scoreBlank(
  mention: Mention,
  document: AnalyzedDocument,
): number {
  const scoreKind = mention.term.isName ? scoreName : scoreConcept;
  return (
    scoreKind(mention, document) +
    sumFeatures(WEIGHTS, {
      keywords: measureTermKeywords(mention, document.context),
    })
  );
}
