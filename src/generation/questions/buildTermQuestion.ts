import { MAX_CHOICE_LENGTH } from '../../domain/limits';
import { sortByScore, sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import type { Candidate, Mention, Term } from '../types';
import { areOverlapping, toComparable } from './conflicts';
import { createSlots, type Slot } from './createSlots';
import { hasStemLength } from './questionLimits';
import { selectDistractors, type Sibling } from './selectDistractors';
import { canBeSimilar, scoreSimilarity } from './similarity';
import { splitStem } from './splitStem';

const WEIGHTS = {
  termImportance: 0.65,
  stem: 1,
};

const MIN_SIMILARITY = 0;
const MAX_SIBLING_COUNT = 18;
/** The term alone is the better answer, also on a flashcard. */
const MIN_ARTICLED_ADVANTAGE = 0.45;

/** The terms of the same sort as `answer` that cannot stand for it. */
export function findSiblings(
  answer: Term,
  terms: Term[],
  context: LanguageContext,
): Sibling[] {
  const similar = terms
    .filter(
      term =>
        term !== answer &&
        canBeSimilar(answer, term) &&
        !context.categories.genericNouns.has(term.key),
    )
    .map(term => ({ term, similarity: scoreSimilarity(answer, term, context) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
  return sortByScore(similar, sibling => sibling.similarity)
    .slice(0, MAX_SIBLING_COUNT)
    .filter(({ term }) => !areOverlapping(answer, term, context));
}

function fillSlot(
  slot: Slot,
  stemScore: number,
  siblings: Sibling[],
  context: LanguageContext,
): Candidate | null {
  const { mention, answer } = slot;
  const { sentence, term } = mention;
  const { before, after, echoes } = splitStem(slot, context);
  const comparableStem = toComparable(`${before} 0 ${after}`);
  const isAnswerVisible = comparableStem.includes(toComparable(mention.text));
  if (
    isAnswerVisible ||
    answer.length > MAX_CHOICE_LENGTH ||
    !hasStemLength(before + answer + after)
  ) {
    return null;
  }
  const distractors = selectDistractors(
    slot,
    siblings,
    {
      comparable: comparableStem,
      echoes,
      score: sumFeatures(WEIGHTS, {
        termImportance: term.importance,
        stem: stemScore,
      }),
    },
    context,
  );
  if (distractors === null) {
    return null;
  }
  return {
    kind: term.isName ? 'name' : 'concept',
    sentence,
    before,
    after,
    answer,
    term,
    distractors: distractors.texts,
    score: distractors.score,
  };
}

/** An article that all four choices share belongs in the stem. */
function moveSharedArticle(candidate: Candidate): Candidate {
  const { before, answer, distractors } = candidate;
  const [article] = /^[^ '’]*[ '’]/.exec(answer) ?? [''];
  if (!distractors.every(text => text.startsWith(article))) {
    return candidate;
  }
  return {
    ...candidate,
    before: before + article,
    answer: answer.slice(article.length),
    distractors: distractors.map(text => text.slice(article.length)),
  };
}

/** The best question that blanks `mention`, if it has three distractors. */
export function buildTermQuestion(
  mention: Mention,
  stemScore: number,
  siblings: Sibling[],
  context: LanguageContext,
): Candidate | null {
  const [plain = null, articled] = createSlots(mention, context).map(slot =>
    fillSlot(slot, stemScore, siblings, context),
  );
  const isArticledBetter =
    articled &&
    (!plain || articled.score > plain.score + MIN_ARTICLED_ADVANTAGE);
  return isArticledBetter ? moveSharedArticle(articled) : plain;
}
