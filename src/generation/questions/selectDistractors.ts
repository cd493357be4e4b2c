import { MAX_CHOICE_LENGTH } from '../../domain/limits';
import { findBest, sortByScore, sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import type { Term, Word } from '../types';
import {
  areNested,
  areSynonyms,
  collectRoots,
  measureSharedContext,
  toComparable,
} from './conflicts';
import type { Slot } from './createSlots';
import { isEcho, ROOT_LENGTH } from './echoes';
import { fitTerm } from './fitTerm';
import { DISTRACTOR_COUNT } from './questionLimits';

const DISTRACTOR_WEIGHTS = {
  similarity: 1,
  /** Risks of being true as well; a definition rules out its siblings. */
  sharedContext: -0.6,
  /** A term built on a word of the stem is often true, or of another sort. */
  ownStemWord: -0.22,
  lengthDifference: -0.08,
  /** A surname among full names. */
  nameShape: -0.25,
  /** "NADH" beside "chlorophyll". */
  acronymShape: -0.2,
};

const SET_WEIGHTS = {
  weakestDistractor: 1.2,
  /** How far the weakest distractor exceeds `CLOSE_SIBLING_SCORE`. */
  closeSiblings: 0.45,
  meanDistractor: 0.2,
  unrelatedDistractors: -0.22,
  longestAnswer: -0.06,
};

/** The share of its score that a question loses to each cue. */
const CUE_LOSSES = {
  /** The stem points to the answer, and to one distractor at most. */
  echo: 0.52,
  /** The stem points to all choices but one. */
  partialEcho: 0.1,
  muchLongerAnswer: 0.2,
  /** Only the answer has several words, or only the answer is an acronym. */
  uniqueShape: 0.18,
  /** A strait among three seas. */
  uniqueHead: 0.25,
};

const CLOSE_SIBLING_SCORE = 0.85;
/** Above this similarity a sibling is no better a distractor. */
const MAX_USEFUL_SIMILARITY = 1.4;
/** Below this, nothing shows that a distractor is of the answer's sort. */
const MIN_RELATED_SIMILARITY = 0.55;
const MAX_FITTING_COUNT = 7;
/** An answer this many times as long as another choice stands out. */
const MUCH_LONGER_RATIO = 1.4;
const ACRONYM = /(^|[ '’])[A-Z][A-Z\d]+s?$/;

export interface Sibling {
  term: Term;
  similarity: number;
}

interface Distractor extends Sibling {
  text: string;
  score: number;
  /** Whether every word that points to the answer points to this one too. */
  sharesEchoes: boolean;
  isMuchShorter: boolean;
  hasOtherShape: boolean;
}

export interface DistractorSet {
  texts: string[];
  /** The score of the whole question. */
  score: number;
}

/** The stem as a learner sees it. */
export interface Stem {
  /** A result of `toComparable`. */
  comparable: string;
  /** The words that point to the answer. */
  echoes: Word[];
  /** The score of the question without its distractors. */
  score: number;
}

function listFitting(
  slot: Slot,
  siblings: Sibling[],
  { echoes }: Stem,
  context: LanguageContext,
): Distractor[] {
  const { mention, answer } = slot;
  const stemRoots = collectRoots(mention.sentence, mention);
  const isAnswerAcronym = ACRONYM.test(answer);
  const countWords = (text: string): number => text.split(/[ '’]/).length;
  const singleWordCount = slot.articles ? 2 : 1;
  const isAnswerMultiword = countWords(answer) > singleWordCount;
  const fitting: Distractor[] = [];
  for (const { term, similarity } of siblings) {
    const sharesEchoes = echoes.every(word => isEcho(word, term, context));
    const isNeeded =
      fitting.length < MAX_FITTING_COUNT || (echoes.length > 0 && sharesEchoes);
    const text = isNeeded ? fitTerm(slot, term, context) : null;
    if (text === null || text.length > MAX_CHOICE_LENGTH) {
      continue;
    }
    const isMultiword = countWords(text) > singleWordCount;
    const acronymShape = ACRONYM.test(text) !== isAnswerAcronym;
    fitting.push({
      term,
      similarity,
      text,
      score: sumFeatures(DISTRACTOR_WEIGHTS, {
        similarity:
          Math.min(similarity, MAX_USEFUL_SIMILARITY) + similarity / 100,
        sharedContext:
          measureSharedContext(stemRoots, term) *
          (mention.definition ? 0.4 : 1),
        ownStemWord: term.words.some(
          word =>
            stemRoots.has(word.slice(0, ROOT_LENGTH)) &&
            !mention.term.words.includes(word),
        ),
        lengthDifference: Math.abs(Math.log(text.length / answer.length)),
        nameShape: term.person !== null && isMultiword !== isAnswerMultiword,
        acronymShape,
      }),
      sharesEchoes,
      isMuchShorter: text.length * MUCH_LONGER_RATIO <= answer.length,
      hasOtherShape: acronymShape || (isAnswerMultiword && !isMultiword),
    });
  }
  return sortByScore(fitting, distractor => distractor.score);
}

/** The first distractors that repeat neither the stem nor another choice. */
function takeDistinct(
  distractors: Distractor[],
  answer: string,
  stem: Stem,
  context: LanguageContext,
): Distractor[] {
  const selected: Distractor[] = [];
  const comparableChoices = [toComparable(answer)];
  for (const distractor of distractors) {
    if (selected.length === DISTRACTOR_COUNT) {
      break;
    }
    const comparable = toComparable(distractor.text);
    const isDistinct =
      !stem.comparable.includes(comparable) &&
      !comparableChoices.some(choice => areNested(choice, comparable)) &&
      !selected.some(({ term }) => areSynonyms(term, distractor.term, context));
    if (isDistinct) {
      selected.push(distractor);
      comparableChoices.push(comparable);
    }
  }
  return selected;
}

function scoreSet(distractors: Distractor[], answer: string): number {
  const scores = distractors.map(({ score }) => score);
  const weakestScore = Math.min(...scores);
  return sumFeatures(SET_WEIGHTS, {
    weakestDistractor: weakestScore,
    closeSiblings: Math.max(0, weakestScore - CLOSE_SIBLING_SCORE),
    meanDistractor:
      scores.reduce((sum, score) => sum + score) / DISTRACTOR_COUNT,
    unrelatedDistractors: distractors.filter(
      ({ similarity }) => similarity < MIN_RELATED_SIMILARITY,
    ).length,
    longestAnswer: distractors.every(({ text }) => text.length < answer.length),
  });
}

/** The head noun that all `distractors` have and `answer` lacks, if any. */
function findForeignHead(
  distractors: Distractor[],
  answer: Term,
): string | null {
  const heads = new Set(distractors.map(({ term }) => term.headLemma));
  return heads.size === 1 && !heads.has(answer.headLemma)
    ? distractors[0].term.headLemma
    : null;
}

function measureCueLoss(distractors: Distractor[], answer: Term): number {
  const ruledOutCount = distractors.filter(item => !item.sharesEchoes).length;
  return sumFeatures(CUE_LOSSES, {
    echo: ruledOutCount > 1,
    partialEcho: ruledOutCount === 1,
    muchLongerAnswer: distractors.every(item => item.isMuchShorter),
    uniqueShape: distractors.every(item => item.hasOtherShape),
    uniqueHead: findForeignHead(distractors, answer) !== null,
  });
}

/**
 * For each cue that singles out the answer among `selected`, an order of
 * `fitting` that starts with enough distractors to hide that cue.
 */
function listRepairOrders(
  selected: Distractor[],
  fitting: Distractor[],
  answer: Term,
): Distractor[][] {
  const foreignHead = findForeignHead(selected, answer);
  const isSimilarInForm = (item: Distractor): boolean =>
    !item.isMuchShorter && !item.hasOtherShape;
  const preferredLists = [
    selected.every(item => item.sharesEchoes)
      ? []
      : fitting.filter(item => item.sharesEchoes),
    selected.some(isSimilarInForm)
      ? []
      : fitting.filter(isSimilarInForm).slice(0, 1),
    foreignHead === null
      ? []
      : fitting
          .filter(({ term }) => term.headLemma !== foreignHead)
          .slice(0, 1),
  ];
  return preferredLists
    .filter(preferred => preferred.length > 0)
    .map(preferred => [...preferred, ...fitting]);
}

/** The three siblings that hide the answer best; null when fewer fit the slot. */
export function selectDistractors(
  slot: Slot,
  siblings: Sibling[],
  stem: Stem,
  context: LanguageContext,
): DistractorSet | null {
  const { answer, mention } = slot;
  const fitting = listFitting(slot, siblings, stem, context);
  const closest = takeDistinct(fitting, answer, stem, context);
  const repaired = listRepairOrders(closest, fitting, mention.term).map(order =>
    takeDistinct(order, answer, stem, context),
  );
  const sets = [closest, ...repaired]
    .filter(distractors => distractors.length === DISTRACTOR_COUNT)
    .map(distractors => ({
      texts: distractors.map(({ text }) => text),
      score:
        (stem.score + scoreSet(distractors, answer)) *
        (1 - measureCueLoss(distractors, mention.term)),
    }));
  return findBest(sets, set => set.score) ?? null;
}
