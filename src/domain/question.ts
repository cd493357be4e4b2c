import type { Question, QuestionDraft } from './entities';
import { createComparisonKey } from './text';

const MAX_SUGGESTION_COUNT = 6;

// Weights of the distance between a term and the answer. Kind outweighs the rest.
const KIND_WEIGHT = 100;
const NUMBER_FORMAT_WEIGHT = 10;
const WORD_COUNT_WEIGHT = 3;
const PLURAL_WEIGHT = 2;

const NUMBER_START = /^[^\p{L}\d]*\d/u;
/** Spaces and punctuation. On Hermes this is much faster than `\P{L}`. */
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~¡¿«»\u2010-\u2027]+/g;

type TermKind = 'number' | 'name' | 'word';

interface Term {
  text: string;
  kind: TermKind;
}

export function getCorrectChoice<
  QuestionChoice extends { isCorrect: boolean },
>(question: { choices: QuestionChoice[] }): QuestionChoice {
  const correctChoice = question.choices.find(choice => choice.isCorrect);
  if (!correctChoice) {
    throw new Error('question.choices has no choice with isCorrect set');
  }
  return correctChoice;
}

/** Puts one space on both sides of each word, for whole-word `includes`. */
function delimitWords(text: string): string {
  return ` ${text} `.replace(WORD_SEPARATORS, ' ');
}

function lowercaseInitial(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function isCapitalized(text: string): boolean {
  return text !== lowercaseInitial(text);
}

/** A capitalized term is a name unless `quizWords` has it in lower case too. */
function classifyTerm(text: string, quizWords: string): Term {
  if (NUMBER_START.test(text)) {
    return { text, kind: 'number' };
  }
  const isName =
    isCapitalized(text) &&
    !quizWords.includes(delimitWords(lowercaseInitial(text)));
  return { text, kind: isName ? 'name' : 'word' };
}

function calculateRelativeDifference(first: number, second: number): number {
  return Math.abs(first - second) / Math.max(first, second, 1);
}

function calculateNumberDistance(text: string, answerText: string): number {
  const getFormat = (value: string): string => value.replace(/\d/g, '0');
  const getDigits = (value: string): number => Number(value.replace(/\D/g, ''));
  return (
    NUMBER_FORMAT_WEIGHT * Number(getFormat(text) !== getFormat(answerText)) +
    calculateRelativeDifference(getDigits(text), getDigits(answerText))
  );
}

function calculateDistance(term: Term, answer: Term): number {
  if (answer.kind === 'number') {
    return calculateNumberDistance(term.text, answer.text);
  }
  const countWords = ({ text }: Term): number => text.split(' ').length;
  const isPlural = ({ text }: Term): boolean => /[^s]s$/.test(text);
  return (
    KIND_WEIGHT * Number(term.kind !== answer.kind) +
    WORD_COUNT_WEIGHT * Math.abs(countWords(term) - countWords(answer)) +
    PLURAL_WEIGHT * Number(isPlural(term) !== isPlural(answer)) +
    calculateRelativeDifference(term.text.length, answer.text.length)
  );
}

/** Names, and terms such as "pH" or "mRNA", keep their own spelling. */
function matchCapitalization({ text, kind }: Term, answer: Term): string {
  const hasInnerCapital = isCapitalized(text.slice(1));
  if (kind !== 'word' || hasInnerCapital) {
    return text;
  }
  return isCapitalized(answer.text)
    ? text.charAt(0).toUpperCase() + text.slice(1)
    : lowercaseInitial(text);
}

function listUnusedTerms(
  draft: QuestionDraft,
  quizQuestions: Question[],
): string[] {
  const stemWords = delimitWords(createComparisonKey(draft.stem));
  const usedKeys = new Set(
    draft.choices.map(choice => createComparisonKey(choice.text)),
  );
  return quizQuestions
    .filter(question => question.id !== draft.id)
    .flatMap(question => question.choices.map(choice => choice.text))
    .filter(text => {
      const key = createComparisonKey(text);
      const isUsed = usedKeys.has(key) || stemWords.includes(delimitWords(key));
      usedKeys.add(key);
      return !isUsed;
    });
}

/**
 * Returns replacement choices from the quiz's other questions, closest to the
 * draft's answer first. A draft without an answer gets none.
 */
export function suggestChoices(
  draft: QuestionDraft,
  quizQuestions: Question[],
): string[] {
  const answerText = draft.choices
    .find(choice => choice.isCorrect)
    ?.text.trim();
  if (!answerText) {
    return [];
  }
  const quizWords = delimitWords(
    quizQuestions
      .flatMap(({ stem, choices }) => [
        stem,
        ...choices.map(({ text }) => text),
      ])
      .join(' '),
  );
  const answer = classifyTerm(answerText, quizWords);
  return listUnusedTerms(draft, quizQuestions)
    .map(text => classifyTerm(text, quizWords))
    .filter(term => (term.kind === 'number') === (answer.kind === 'number'))
    .map(term => ({ term, distance: calculateDistance(term, answer) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ term }) => matchCapitalization(term, answer));
}
