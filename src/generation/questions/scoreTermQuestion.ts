import type { AnalyzedDocument } from '../analyzeDocument';
import type { Distractor } from '../distractors/createDistractor';
import type { Stem } from '../distractors/createStem';
import { sumFeatures, toLogProbability } from '../scoring';
import { findSharedSet } from '../siblings/taxonomyRelations';
import { measureTitleEcho } from '../terms/topic';
import type { Term } from '../types';

const WEIGHTS = {
  base: -0.07,
  person: 0.45,

  // The log-probabilities that its parts pass
  sentence: 1.13,
  blank: 1.21,
  weakestDistractor: 1.84,

  // What counts for more in the whole than in its parts?
  /** The share of the distractors in a sibling set with the answer. */
  listedSiblings: 0.64,
  /** The logarithm of the number of content words. */
  stemLength: 0.36,

  // What singles out the answer among the four choices?
  muchLongerAnswer: -0.42,
  /** Only the answer has several words, or only the answer is an acronym. */
  uniqueShape: -0.06,
  /** A strait among three seas. Too rare in the labels to fit. */
  uniqueHead: -0.4,
  titleEcho: -0.87,
};

/** The log-odds that the stem stands alone and that its blank is worth asking. */
export interface StemScores {
  sentence: number;
  blank: number;
}

/** The head noun that all `distractors` have and `answer` lacks, if any. */
export function findForeignHead(
  distractors: Distractor[],
  answer: Term,
): string | null {
  const heads = new Set(distractors.map(({ term }) => term.headLemma));
  return heads.size === 1 && !heads.has(answer.headLemma)
    ? distractors[0].term.headLemma
    : null;
}

/** The log-odds that a teacher keeps the whole question. */
export function scoreTermQuestion(
  stem: Stem,
  stemScores: StemScores,
  distractors: Distractor[],
  document: AnalyzedDocument,
): number {
  const { mention, answer } = stem.slot;
  const { term } = mention;
  const logProbabilities = distractors.map(item => item.logProbability);
  const texts = distractors.map(({ text }) => text);
  return sumFeatures(WEIGHTS, {
    base: true,
    person: term.person !== null,
    sentence: toLogProbability(stemScores.sentence),
    blank: toLogProbability(stemScores.blank),
    weakestDistractor: Math.min(...logProbabilities),
    listedSiblings:
      distractors.filter(item => findSharedSet(term.taxon, item.term.taxon))
        .length / distractors.length,
    stemLength: Math.log(1 + stem.words.length),
    muchLongerAnswer: distractors.every(item => item.isMuchShorter),
    uniqueShape: distractors.every(item => item.hasOtherShape),
    uniqueHead: findForeignHead(distractors, term) !== null,
    titleEcho: measureTitleEcho(answer, texts, document.topic),
  });
}
