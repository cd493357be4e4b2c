import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures, toLogProbability } from '../scoring';
import type { Term } from '../types';
import type { Stem } from './createStem';
import type { Distractor } from './createDistractor';
import { describeTopicCues } from './topic';

const WEIGHTS = {
  base: 1.23,
  person: -0.12,
  otherName: 0.18,

  // The log-probabilities that its parts pass
  sentence: 1.08,
  blank: 0.99,
  /** The sum over the three distractors. */
  distractors: 0.73,
  weakestDistractor: 1.19,

  // What singles out the answer among the four choices?
  /** The stem points to the answer, and to one distractor at most. */
  echo: -0.43,
  longestAnswer: -0.04,
  muchLongerAnswer: -0.53,
  /** Only the answer has several words, or only the answer is an acronym. */
  uniqueShape: -0.4,
  /** A strait among three seas. */
  uniqueHead: -0.05,

  // Does the quiz title give it away? `TopicCues` describes these.
  topicAnswer: -0.79,
  oneOfSeveralTopics: 0.75,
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
    echo: distractors.filter(item => !item.sharesEchoes).length > 1,
    longestAnswer: texts.every(text => text.length < answer.length),
    muchLongerAnswer: distractors.every(item => item.isMuchShorter),
    uniqueShape: distractors.every(item => item.hasOtherShape),
    uniqueHead: findForeignHead(distractors, term) !== null,
    ...describeTopicCues(term, answer, texts, document.topic),
  });
}
