import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures, toLogProbability } from '../scoring';
import type { Term } from '../types';
import type { Stem } from './createStem';
import type { Distractor } from './createDistractor';
import { findSharedSet } from './taxonomyRelations';
import { describeTopicCues } from './topic';

const WEIGHTS = {
  base: -0.08,
  person: 0.46,
  otherName: 0.08,

  // The log-probabilities that its parts pass
  sentence: 1.11,
  blank: 1.11,
  /** The sum over the three distractors. */
  distractors: 0.05,
  weakestDistractor: 1.59,

  // What counts for more in the whole than in its parts?
  /** The share of the distractors in a sibling set with the answer. */
  listedSiblings: 0.63,
  /** The logarithm of the number of content words. */
  stemLength: 0.32,

  // What singles out the answer among the four choices?
  /** The stem points to the answer, and to one distractor at most. */
  echo: -0.01,
  longestAnswer: -0.01,
  muchLongerAnswer: -0.43,
  /** Only the answer has several words, or only the answer is an acronym. */
  uniqueShape: -0.21,
  /** A strait among three seas. */
  uniqueHead: -0.01,

  // Does the quiz title give it away? `TopicCues` describes these.
  topicAnswer: -0.12,
  oneOfSeveralTopics: 0.93,
  titleEcho: -1.19,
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
    otherName: term.isName && term.person === null,
    sentence: toLogProbability(stemScores.sentence),
    blank: toLogProbability(stemScores.blank),
    distractors: logProbabilities.reduce((sum, value) => sum + value),
    weakestDistractor: Math.min(...logProbabilities),
    listedSiblings:
      distractors.filter(item => findSharedSet(term.taxon, item.term.taxon))
        .length / distractors.length,
    stemLength: Math.log(1 + stem.words.length),
    echo: distractors.filter(item => !item.sharesEchoes).length > 1,
    longestAnswer: texts.every(text => text.length < answer.length),
    muchLongerAnswer: distractors.every(item => item.isMuchShorter),
    uniqueShape: distractors.every(item => item.hasOtherShape),
    uniqueHead: findForeignHead(distractors, term) !== null,
    ...describeTopicCues(term, answer, texts, document.topic),
  });
}
