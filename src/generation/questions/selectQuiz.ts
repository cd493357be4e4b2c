import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { findBest } from '../collections';
import { sumFeatures } from '../scoring';
import { collectRoots, toComparable } from '../siblings/conflicts';
import type { Candidate } from '../types';

// A weaker question is dropped, even if the quiz then falls short. The limit is
// lower until the quiz is as long as the text should allow, and lower still
// while it is so short that the import would hardly be of use.
const MIN_SCORE = -1.5;
const MIN_SCORE_BELOW_EXPECTED_COUNT = -3;
const MIN_SCORE_BELOW_USEFUL_COUNT = -4;
const SENTENCES_PER_EXPECTED_QUESTION = 5;
const USEFUL_QUESTION_COUNT = 7;

/** What a chosen question costs each remaining candidate. */
const PENALTIES = {
  // These two are divided by the question count: a longer quiz allows more.
  sameKind: -1.2,
  sameCategory: -0.8,
  sameRegion: -0.08,
  sharedChoices: -0.03,
  /** One stem shows the other's answer among the same words. */
  leak: -1.2,
};

/** Stems that share this much of their content words state one fact. */
const MIN_LEAK_OVERLAP = 0.25;

interface Entry {
  candidate: Candidate;
  score: number;
  comparableAnswer: string;
  comparableStem: string;
  roots: Set<string>;
}

function getMinScore(chosenCount: number, sentenceCount: number): number {
  if (chosenCount < USEFUL_QUESTION_COUNT) {
    return MIN_SCORE_BELOW_USEFUL_COUNT;
  }
  return chosenCount < sentenceCount / SENTENCES_PER_EXPECTED_QUESTION
    ? MIN_SCORE_BELOW_EXPECTED_COUNT
    : MIN_SCORE;
}

function createEntry(candidate: Candidate): Entry {
  return {
    candidate,
    score: candidate.score + (candidate.rankPenalty ?? 0),
    comparableAnswer: toComparable(candidate.answer),
    comparableStem: toComparable(`${candidate.before} 0 ${candidate.after}`),
    roots: collectRoots(candidate.sentence),
  };
}

function isDuplicate(left: Entry, right: Entry): boolean {
  const { term, sentence } = left.candidate;
  const otherTerm = right.candidate.term;
  return (
    sentence.text === right.candidate.sentence.text ||
    left.comparableAnswer === right.comparableAnswer ||
    (term !== null &&
      otherTerm !== null &&
      (term === otherTerm || term.synonyms.has(otherTerm)))
  );
}

function measureLeak(left: Entry, right: Entry): number {
  const leakCount =
    Number(left.comparableStem.includes(right.comparableAnswer)) +
    Number(right.comparableStem.includes(left.comparableAnswer));
  if (leakCount === 0) {
    return 0;
  }
  const overlap =
    [...left.roots].filter(root => right.roots.has(root)).length /
    Math.min(left.roots.size, right.roots.size);
  return leakCount === 2
    ? Math.max(overlap, 0.5)
    : overlap >= MIN_LEAK_OVERLAP
    ? overlap
    : 0;
}

/** Picks the best question in turn, and marks down those that resemble it. */
export async function selectQuiz(
  candidates: Candidate[],
  questionCount: number,
  sentenceCount: number,
  slicer: TimeSlicer,
): Promise<Candidate[]> {
  let entries: Entry[] = [];
  await forEachInSlices(candidates, slicer, candidate => {
    if (candidate.score >= getMinScore(0, sentenceCount)) {
      entries.push(createEntry(candidate));
    }
  });
  const regionLength = sentenceCount / questionCount;
  const quiz: Candidate[] = [];
  while (quiz.length < questionCount) {
    const chosen = findBest(entries, entry => entry.score);
    if (!chosen) {
      break;
    }
    const { kind, sentence, answer, distractors, term } = chosen.candidate;
    const category = term?.categories[0];
    const choices = [answer, ...distractors];
    quiz.push(chosen.candidate);
    const minScore = getMinScore(quiz.length, sentenceCount);
    entries = entries.filter(
      entry => entry.candidate.score >= minScore && !isDuplicate(entry, chosen),
    );
    await forEachInSlices(entries, slicer, entry => {
      const other = entry.candidate;
      const distance = Math.abs(other.sentence.index - sentence.index);
      entry.score += sumFeatures(PENALTIES, {
        sameKind: Number(term === null && other.kind === kind) / questionCount,
        sameCategory:
          Number(
            category !== undefined && other.term?.categories[0] === category,
          ) / questionCount,
        sameRegion: Math.max(0, 1 - distance / regionLength),
        sharedChoices: [other.answer, ...other.distractors].filter(text =>
          choices.includes(text),
        ).length,
        leak: measureLeak(entry, chosen),
      });
    });
  }
  return quiz;
}
