import type { AnalyzedDocument } from '../analyzeDocument';
import { sortByScore } from '../collections';
import type { Sibling } from '../distractors/createDistractor';
import { createSlots, type Slot } from '../distractors/createSlots';
import { createStem } from '../distractors/createStem';
import { selectDistractors } from '../distractors/selectDistractors';
import { isBook } from '../isBook';
import { areOverlapping } from '../siblings/conflicts';
import {
  areEvidentSiblings,
  canBeSimilar,
  scoreSimilarity,
} from '../siblings/similarity';
import type { Candidate, Mention, Term } from '../types';
import type { StemScores } from './scoreTermQuestion';

const MIN_SIMILARITY = -2.5;
const MAX_BOOK_COMPARISON_COUNT = 60;
const MAX_SIBLING_COUNT = 18;
/** The term alone is the better answer, also on a flashcard. */
const MIN_ARTICLED_ADVANTAGE = 0.3;

/** In a book, only its evident siblings and the terms introduced nearest to it. */
function listComparableTerms(
  answer: Term,
  { terms, sentences, context }: AnalyzedDocument,
): Term[] {
  const comparable = terms.filter(
    term =>
      term !== answer &&
      canBeSimilar(answer, term) &&
      !context.categories.genericNouns.has(term.key),
  );
  return isBook(sentences)
    ? sortByScore(comparable, term =>
        areEvidentSiblings(answer, term)
          ? term.importance
          : -Math.abs(answer.introductionIndex - term.introductionIndex),
      ).slice(0, MAX_BOOK_COMPARISON_COUNT)
    : comparable;
}

/** The terms of the same sort as `answer` that cannot stand for it. */
export function findSiblings(
  answer: Term,
  document: AnalyzedDocument,
): Sibling[] {
  const { context } = document;
  const similar = listComparableTerms(answer, document)
    .map(term => ({
      term,
      similarity: scoreSimilarity(answer, term, document),
    }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
  return sortByScore(similar, sibling => sibling.similarity)
    .slice(0, MAX_SIBLING_COUNT)
    .filter(({ term }) => !areOverlapping(answer, term, context));
}

function fillSlot(
  slot: Slot,
  stemScores: StemScores,
  siblings: Sibling[],
  document: AnalyzedDocument,
): Candidate | null {
  const { sentence, term } = slot.mention;
  const stem = createStem(slot, document.context);
  const set = stem && selectDistractors(stem, stemScores, siblings, document);
  if (!stem || !set) {
    return null;
  }
  return {
    kind: term.isName ? 'name' : 'concept',
    sentence,
    before: stem.before,
    after: stem.after,
    answer: slot.answer,
    term,
    distractors: set.distractors.map(({ text }) => text),
    score: set.score,
  };
}

/** An article that all four choices share belongs in the stem. */
function moveSharedArticle(candidate: Candidate, mention: Mention): Candidate {
  const { before, answer, distractors } = candidate;
  const article = answer.slice(0, -mention.text.length);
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
  stemScores: StemScores,
  siblings: Sibling[],
  document: AnalyzedDocument,
): Candidate | null {
  const [plain = null, articled] = createSlots(mention, document.context).map(
    slot => fillSlot(slot, stemScores, siblings, document),
  );
  const isArticledBetter =
    articled &&
    (!plain || articled.score > plain.score + MIN_ARTICLED_ADVANTAGE);
  return isArticledBetter ? moveSharedArticle(articled, mention) : plain;
}
