import type { AnalyzedDocument } from '../analyzeDocument';
import { toLogProbability } from '../scoring';
import type { Term } from '../types';
import type { Stem } from './createStem';
import { isAcronym } from './scoreCues';
import { scoreDistractor } from './scoreDistractor';

/** An answer this many times as long as another choice stands out. */
const MUCH_LONGER_RATIO = 1.4;

export interface Sibling {
  term: Term;
  /** A result of `scoreSimilarity`. */
  similarity: number;
}

export interface Distractor {
  term: Term;
  text: string;
  /** That it is of the answer's sort, wrong, and not ruled out by a cue. */
  logProbability: number;
  isMuchShorter: boolean;
  hasOtherShape: boolean;
}

function isMultiword(choice: string, { slot }: Stem): boolean {
  return choice.split(/[ '’]/).length > (slot.articles ? 2 : 1);
}

export function createDistractor(
  { term, similarity }: Sibling,
  text: string,
  stem: Stem,
  document: AnalyzedDocument,
): Distractor {
  const { answer } = stem.slot;
  return {
    term,
    text,
    logProbability:
      toLogProbability(similarity) +
      toLogProbability(scoreDistractor(term, text, stem, document)),
    isMuchShorter: text.length * MUCH_LONGER_RATIO <= answer.length,
    hasOtherShape:
      isAcronym(text) !== isAcronym(answer) ||
      (isMultiword(answer, stem) && !isMultiword(text, stem)),
  };
}
