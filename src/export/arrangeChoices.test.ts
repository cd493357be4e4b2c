import {
  buildNewQuiz,
  buildQuestion,
  buildStoredQuiz,
} from '../../test/support/quizFixtures';
import { arrangeChoices } from './arrangeChoices';

const QUIZ = buildStoredQuiz(buildNewQuiz(20));

function listCorrectLetters(quiz) {
  return arrangeChoices(quiz).map(
    ({ choices }) => 'ABCDEF'[choices.findIndex(choice => choice.isCorrect)],
  );
}

it('spreads the correct letters evenly', () => {
  expect(listCorrectLetters(QUIZ).sort().join('')).toBe('AAAAABBBBBCCCCCDDDDD');
});

it('spreads them evenly over questions with different choice counts', () => {
  const questions = ['abcd', 'ab', 'abcd', 'ab'].map(texts =>
    buildQuestion('Stem', [...texts]),
  );
  expect(
    listCorrectLetters(buildStoredQuiz(buildNewQuiz(0, { questions })))
      .sort()
      .join(''),
  ).toBe('ABCD');
});

it('gives the same letters in every export', () => {
  expect(listCorrectLetters(QUIZ)).toEqual(listCorrectLetters(QUIZ));
});

it('gives another quiz other letters', () => {
  expect(listCorrectLetters({ ...QUIZ, id: 'other' })).not.toEqual(
    listCorrectLetters(QUIZ),
  );
});

it('keeps the order of the questions and all of their choices', () => {
  const listChoiceIds = questions =>
    questions.map(({ choices }) => choices.map(choice => choice.id).sort());
  expect(listChoiceIds(arrangeChoices(QUIZ))).toEqual(
    listChoiceIds(QUIZ.questions),
  );
});
