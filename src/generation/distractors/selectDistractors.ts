import { MAX_CHOICE_LENGTH } from '../../domain/limits';
import type { AnalyzedDocument } from '../analyzeDocument';
import { findBest, sortByScore } from '../collections';
import type { LanguageContext } from '../languageContext';
import { DISTRACTOR_COUNT } from '../questions/questionLimits';
import {
  findForeignHead,
  scoreTermQuestion,
  type StemScores,
} from '../questions/scoreTermQuestion';
import { areNested, areSynonyms, toComparable } from '../siblings/conflicts';
import type { Term } from '../types';
import {
  createDistractor,
  type Distractor,
  type Sibling,
} from './createDistractor';
import type { Stem } from './createStem';
import { isEcho } from './echoes';
import { fitTerm } from './fitTerm';

const MAX_FITTING_COUNT = 9;

export interface DistractorSet {
  distractors: Distractor[];
  /** The score of the whole question. */
  score: number;
}

/** Whether the stem points to the answer, and each such word to `term` too. */
function sharesEchoes(
  term: Term,
  { echoes }: Stem,
  context: LanguageContext,
): boolean {
  return echoes.length > 0 && echoes.every(word => isEcho(word, term, context));
}

/** The siblings that can be written to fit the blank, the best first. */
function listFitting(
  stem: Stem,
  siblings: Sibling[],
  document: AnalyzedDocument,
): Distractor[] {
  const fitting: Distractor[] = [];
  for (const sibling of siblings) {
    const isNeeded =
      fitting.length < MAX_FITTING_COUNT ||
      sharesEchoes(sibling.term, stem, document.context);
    const text = isNeeded
      ? fitTerm(stem.slot, sibling.term, document.context)
      : null;
    if (text !== null && text.length <= MAX_CHOICE_LENGTH) {
      fitting.push(createDistractor(sibling, text, stem, document));
    }
  }
  return sortByScore(fitting, distractor => distractor.logProbability);
}

/** The first distractors that repeat neither the stem nor another choice. */
function takeDistinct(
  distractors: Distractor[],
  stem: Stem,
  context: LanguageContext,
): Distractor[] {
  const selected: Distractor[] = [];
  const comparableChoices = [toComparable(stem.slot.answer)];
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
  stem: Stem,
  stemScores: StemScores,
  siblings: Sibling[],
  document: AnalyzedDocument,
): DistractorSet | null {
  const { context } = document;
  const fitting = listFitting(stem, siblings, document);
  const closest = takeDistinct(fitting, stem, context);
  const repaired = listRepairOrders(
    closest,
    fitting,
    stem.slot.mention.term,
  ).map(order => takeDistinct(order, stem, context));
  const sets = [closest, ...repaired]
    .filter(distractors => distractors.length === DISTRACTOR_COUNT)
    .map(distractors => ({
      distractors,
      score: scoreTermQuestion(stem, stemScores, distractors, document),
    }));
  return findBest(sets, set => set.score) ?? null;
}
