import { MAX_CHOICE_LENGTH } from '../../domain/limits';
import { sortByScore, sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { getTokenEnd } from '../text/tokens';
import type { Candidate, Mention, Term } from '../types';
import {
  areNested,
  areOverlapping,
  areSynonyms,
  collectRoots,
  listEchoedWords,
  measureSharedContext,
  toComparable,
} from './conflicts';
import { createSlots, type Slot } from './createSlots';
import { fitTerm } from './fitTerm';
import { DISTRACTOR_COUNT, hasStemLength } from './questionLimits';
import { canBeSimilar, scoreSimilarity } from './similarity';

const WEIGHTS = {
  termImportance: 0.65,
  stem: 1,
  weakestDistractor: 1.2,
  meanDistractor: 0.2,
  /** The stem repeats a word that only the answer has. */
  echo: -0.4,
  unrelatedDistractors: -0.22,
  longestAnswer: -0.06,
};

const DISTRACTOR_WEIGHTS = {
  similarity: 1,
  /** Risks of being true as well; a definition rules out its siblings. */
  sharedContext: -0.6,
  lengthDifference: -0.08,
  /** A surname among full names. */
  nameShape: -0.25,
};

/** Above this similarity a sibling is no better a distractor. */
const MAX_USEFUL_SIMILARITY = 1.2;
/** Below this, nothing shows that a distractor is of the answer's sort. */
const MIN_RELATED_SIMILARITY = 0.55;
const MIN_SIMILARITY = 0;
const MAX_SIBLING_COUNT = 18;
/** The term alone is the better answer, also on a flashcard. */
const MIN_ARTICLED_ADVANTAGE = 0.45;
const MAX_FITTING_COUNT = 7;
/** An acronym or a gloss after the blank would give the answer away. */
const GLOSS = /^ \((?!\d)[^()]*\)/;

interface Sibling {
  term: Term;
  similarity: number;
}

interface Distractor extends Sibling {
  text: string;
  score: number;
}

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

function selectDistractors(
  slot: Slot,
  siblings: Sibling[],
  comparableStem: string,
  context: LanguageContext,
): Distractor[] {
  const { mention, answer } = slot;
  const stemRoots = collectRoots(mention.sentence, mention);
  const fitting: Distractor[] = [];
  for (
    let index = 0;
    index < siblings.length && fitting.length < MAX_FITTING_COUNT;
    index += 1
  ) {
    const { term, similarity } = siblings[index];
    const text = fitTerm(slot, term, context);
    if (text === null || text.length > MAX_CHOICE_LENGTH) {
      continue;
    }
    const score = sumFeatures(DISTRACTOR_WEIGHTS, {
      similarity:
        Math.min(similarity, MAX_USEFUL_SIMILARITY) + similarity / 100,
      sharedContext:
        measureSharedContext(stemRoots, term) * (mention.definition ? 0.4 : 1),
      lengthDifference: Math.abs(Math.log(text.length / answer.length)),
      nameShape:
        term.person !== null && text.includes(' ') !== answer.includes(' '),
    });
    fitting.push({ term, similarity, text, score });
  }
  const selected: Distractor[] = [];
  const comparableChoices = [toComparable(answer)];
  for (const distractor of sortByScore(fitting, item => item.score)) {
    if (selected.length === DISTRACTOR_COUNT) {
      break;
    }
    const comparable = toComparable(distractor.text);
    const isDistinct =
      !comparableStem.includes(comparable) &&
      !comparableChoices.some(choice => areNested(choice, comparable)) &&
      !selected.some(({ term }) => areSynonyms(term, distractor.term, context));
    if (isDistinct) {
      selected.push(distractor);
      comparableChoices.push(comparable);
    }
  }
  return selected;
}

function hasEcho(
  { mention }: Slot,
  distractors: Distractor[],
  context: LanguageContext,
): boolean {
  const listEchoes = (term: Term): string[] =>
    listEchoedWords(term, mention, context);
  const echoCount = listEchoes(mention.term).length;
  return (
    distractors.filter(({ term }) => listEchoes(term).length >= echoCount)
      .length < 2
  );
}

function fillSlot(
  slot: Slot,
  stemScore: number,
  siblings: Sibling[],
  context: LanguageContext,
): Candidate | null {
  const { mention, answer } = slot;
  const { sentence, term } = mention;
  const before = sentence.text.slice(0, sentence.tokens[slot.first].start);
  const after = sentence.text
    .slice(getTokenEnd(sentence.tokens[mention.last]))
    .replace(GLOSS, '');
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
    comparableStem,
    context,
  );
  if (distractors.length < DISTRACTOR_COUNT) {
    return null;
  }
  const scores = distractors.map(({ score }) => score);
  return {
    kind: term.isName ? 'name' : 'concept',
    sentence,
    before,
    after,
    answer,
    term,
    distractors: distractors.map(({ text }) => text),
    score: sumFeatures(WEIGHTS, {
      termImportance: term.importance,
      stem: stemScore,
      weakestDistractor: Math.min(...scores),
      meanDistractor:
        scores.reduce((sum, score) => sum + score) / DISTRACTOR_COUNT,
      unrelatedDistractors: distractors.filter(
        ({ similarity }) => similarity < MIN_RELATED_SIMILARITY,
      ).length,
      echo: hasEcho(slot, distractors, context),
      longestAnswer: distractors.every(
        ({ text }) => text.length < answer.length,
      ),
    }),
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
  const [plain, articled] = createSlots(mention, context).map(slot =>
    fillSlot(slot, stemScore, siblings, context),
  );
  const isArticledBetter =
    articled &&
    (!plain || articled.score > plain.score + MIN_ARTICLED_ADVANTAGE);
  return isArticledBetter ? moveSharedArticle(articled) : plain;
}
