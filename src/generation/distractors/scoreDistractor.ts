import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import type { Term } from '../types';
import type { Stem } from './createStem';
import { scoreAmbiguity } from './scoreAmbiguity';
import { scoreCues } from './scoreCues';
import { scorePersonCues } from './scorePersonCues';

const WEIGHTS = {
  base: 1.3,
};

/**
 * The log-odds that `term`, spelled `text`, is a fair wrong choice for `stem`,
 * given that it is of the answer's sort.
 */
export function scoreDistractor(
  term: Term,
  text: string,
  stem: Stem,
  document: AnalyzedDocument,
): number {
  return (
    sumFeatures(WEIGHTS, { base: true }) +
    scoreAmbiguity(term, stem, document.context) +
    scoreCues(term, text, stem, document) +
    scorePersonCues(term, stem.slot.mention, document)
  );
}
