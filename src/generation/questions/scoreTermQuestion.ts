import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures, toLogProbability } from '../scoring';
import type { Term } from '../types';
import type { Stem } from './createStem';
import type { Distractor } from './createDistractor';
import { describeTopicCues } from './topic';

const WEIGHTS = {
  base: 1.21,
  person: 0.14,
  otherName: 0.22,

  // The log-probabilities that its parts pass
  sentence: 1.1,
  blank: 0.92,
  /** The sum over the three distractors. */
  distractors: 0.82,
  weakestDistractor: 0.96,

  // What singles out the answer among the four choices?
  /** The stem points to the answer, and to one distractor at most. */
  echo: -0.3,
  longestAnswer: -0.06,
  muchLongerAnswer: -0.35,
  /** Only the answer has several words, or only the answer is an acronym. */
  uniqueShape: -0.5,
  /** A strait among three seas. */
  uniqueHead: -0.05,

  // Does the quiz title give it away? `TopicCues` describes these.
  topicAnswer: -0.87,
  oneOfSeveralTopics: 0.67,
  titleEcho: -1.22,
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
