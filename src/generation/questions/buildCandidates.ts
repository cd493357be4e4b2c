import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { AnalyzedDocument } from '../analyzeDocument';
import { scoreBlank } from '../blanks/scoreBlank';
import { sortByScore } from '../collections';
import type { Sibling } from '../distractors/createDistractor';
import { isBook } from '../isBook';
import type { NumberMention } from '../numbers/findNumbers';
import { scoreNumber } from '../numbers/scoreNumber';
import { toLogProbability } from '../scoring';
import { scoreSentence } from '../stems/scoreSentence';
import type { Candidate, Mention, Sentence, Term } from '../types';
import { buildNumberQuestion } from './buildNumberQuestion';
import { buildTermQuestion, findSiblings } from './buildTermQuestion';
import { buildTitleQuestions } from './buildTitleQuestions';
import { favourKeyTerms } from './favourKeyTerms';
import type { StemScores } from './scoreTermQuestion';

// These bound the work on a long book.
const MAX_ANSWER_TERM_COUNT = 220;
const MAX_PLAIN_MENTION_COUNT = 10;
const MAX_DEFINITION_COUNT = 10;
const MAX_STEMS_PER_TERM = 3;
const MAX_NUMBER_COUNT = 60;
const MAX_BOOK_STEM_COUNT = 280;
const MAX_BOOK_BLANK_COUNT = 5;

const MIN_ANSWER_IMPORTANCE = 0.1;
/** The log-probability that a stem stands alone and is worth asking. */
const MIN_STEM_LOG_PROBABILITY = -3;

/** A cached `scoreSentence`; minus infinity for a sentence that is no stem. */
type SentenceScorer = (sentence: Sentence) => number;

interface ScoredMention extends StemScores {
  mention: Mention;
  logProbability: number;
}

interface ScoredNumber {
  number: NumberMention;
  /** A result of `scoreNumber`. */
  blank: number;
}

function isRepeated(
  mention: Mention,
  { mentionsBySentence }: AnalyzedDocument,
): boolean {
  return mentionsBySentence[mention.sentence.index].some(
    other => other !== mention && other.term === mention.term,
  );
}

/** The mentions of a term that make the best stems. */
function selectStems(
  term: Term,
  document: AnalyzedDocument,
  getSentenceScore: SentenceScorer,
): ScoredMention[] {
  const mentions = [
    ...term.mentions
      .filter(mention => mention.definition)
      .slice(0, MAX_DEFINITION_COUNT),
    ...term.mentions
      .filter(mention => !mention.definition)
      .slice(0, MAX_PLAIN_MENTION_COUNT),
  ];
  const blanks = mentions
    .filter(mention => !isRepeated(mention, document))
    .map(mention => ({ mention, blank: scoreBlank(mention, document) }));
  const bestBlanks = isBook(document.sentences)
    ? sortByScore(blanks, ({ blank }) => blank).slice(0, MAX_BOOK_BLANK_COUNT)
    : blanks;
  const stems = bestBlanks
    .map(({ mention, blank }) => {
      const sentence = getSentenceScore(mention.sentence);
      const logProbability =
        toLogProbability(sentence) + toLogProbability(blank);
      return { mention, sentence, blank, logProbability };
    })
    .filter(({ logProbability }) => logProbability >= MIN_STEM_LOG_PROBABILITY);
  return sortByScore(stems, stem => stem.logProbability).slice(
    0,
    MAX_STEMS_PER_TERM,
  );
}

function keepBestStems(stems: ScoredMention[]): ScoredMention[] {
  return sortByScore(
    stems,
    ({ mention, logProbability }) => logProbability + mention.term.importance,
  ).slice(0, MAX_BOOK_STEM_COUNT);
}

async function collectStems(
  document: AnalyzedDocument,
  getSentenceScore: SentenceScorer,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<ScoredMention[]> {
  const answerTerms = document.terms
    .slice(0, MAX_ANSWER_TERM_COUNT)
    .filter(term => term.importance >= MIN_ANSWER_IMPORTANCE);
  const stems: ScoredMention[] = [];
  await forEachInSlices(
    answerTerms,
    slicer,
    term => stems.push(...selectStems(term, document, getSentenceScore)),
    onProgress,
  );
  return isBook(document.sentences) ? keepBestStems(stems) : stems;
}

async function buildTermQuestions(
  stems: ScoredMention[],
  document: AnalyzedDocument,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<Candidate[]> {
  const siblingsByTerm = new Map<Term, Sibling[]>();
  const candidates: Candidate[] = [];
  const addCandidate = (stem: ScoredMention): void => {
    const { mention } = stem;
    const siblings =
      siblingsByTerm.get(mention.term) ?? findSiblings(mention.term, document);
    siblingsByTerm.set(mention.term, siblings);
    const shownTerms = document.mentionsBySentence[mention.sentence.index].map(
      other => other.term,
    );
    const hiddenSiblings = siblings.filter(
      sibling => !shownTerms.includes(sibling.term),
    );
    const candidate = buildTermQuestion(
      mention,
      stem,
      hiddenSiblings,
      document,
    );
    if (candidate) {
      candidates.push(candidate);
    }
  };
  await forEachInSlices(stems, slicer, addCandidate, onProgress);
  return candidates;
}

async function buildNumberQuestions(
  document: AnalyzedDocument,
  getSentenceScore: SentenceScorer,
  slicer: TimeSlicer,
): Promise<Candidate[]> {
  const { numbers } = document;
  const scoredNumbers: ScoredNumber[] = [];
  await forEachInSlices(numbers.all, slicer, number =>
    scoredNumbers.push({ number, blank: scoreNumber(number, document) }),
  );
  await slicer.yieldToEventLoop();
  const candidates: Candidate[] = [];
  let stemCount = 0;
  const addCandidate = ({ number, blank }: ScoredNumber): void => {
    const sentence =
      stemCount < MAX_NUMBER_COUNT
        ? getSentenceScore(number.sentence)
        : -Infinity;
    if (sentence === -Infinity) {
      return;
    }
    stemCount += 1;
    const candidate = buildNumberQuestion(
      number,
      { sentence, blank },
      document,
    );
    if (candidate) {
      candidates.push(candidate);
    }
  };
  await forEachInSlices(
    sortByScore(scoredNumbers, ({ blank }) => blank),
    slicer,
    addCandidate,
  );
  return candidates;
}

/** Builds the possible questions, often several for one term or sentence. */
export async function buildCandidates(
  document: AnalyzedDocument,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<Candidate[]> {
  const { sentences, terms } = document;
  const sentenceScores = new Map<Sentence, number>();
  const getSentenceScore: SentenceScorer = sentence => {
    const score =
      sentenceScores.get(sentence) ??
      scoreSentence(sentence, document) ??
      -Infinity;
    sentenceScores.set(sentence, score);
    return score;
  };
  const stems = await collectStems(
    document,
    getSentenceScore,
    slicer,
    fraction => onProgress(fraction / 3),
  );
  const candidates = [
    ...(await buildTermQuestions(stems, document, slicer, fraction =>
      onProgress((1 + 2 * fraction) / 3),
    )),
    ...(await buildNumberQuestions(document, getSentenceScore, slicer)),
    ...(await buildTitleQuestions(sentences, getSentenceScore, slicer)),
  ];
  return favourKeyTerms(candidates, terms);
}
