import {
  buildNewQuiz,
  buildQuestion,
  buildStoredQuiz,
} from '../../test/support/quizFixtures';
import { suggestChoices } from './question';

/** The draft is the quiz's first question; `terms` are the second's choices. */
function suggestFromTerms(draftChoices, terms, stem = 'It is ____.') {
  const { questions } = buildStoredQuiz(
    buildNewQuiz(0, {
      questions: [
        buildQuestion(stem, draftChoices),
        buildQuestion('____ forms in the cell wall.', terms),
      ],
    }),
  );
  return suggestChoices(questions[0], questions);
}

it('offers numbers for a number, the nearest of the same format first', () => {
  expect(
    suggestFromTerms(['1914', '1900'], ['12%', '1789', 'Paris', '1918']),
  ).toEqual(['1918', '1789', '12%']);
});

it('ranks names before words for a name', () => {
  expect(
    suggestFromTerms(
      ['Marie Curie', 'x'],
      ['osmosis', 'Paris', 'Isaac Newton'],
    ),
  ).toEqual(['Isaac Newton', 'Paris', 'Osmosis']);
});

it('ranks plurals first for a plural', () => {
  expect(suggestFromTerms(['proteins', 'x'], ['membrane', 'lipids'])).toEqual([
    'lipids',
    'membrane',
  ]);
});

it('lowers the capital of a word that only started a sentence', () => {
  expect(suggestFromTerms(['nucleus', 'x'], ['Cell wall'])).toEqual([
    'cell wall',
  ]);
});

it('keeps the spelling of a term with an inner capital', () => {
  expect(suggestFromTerms(['Insulin', 'x'], ['mRNA'])).toEqual(['mRNA']);
});

it('leaves out a term that is already a choice', () => {
  expect(
    suggestFromTerms(['nucleus', 'Ribosome'], ['ribosome', 'vacuole']),
  ).toEqual(['vacuole']);
});

it('leaves out a term that is a whole word of the stem', () => {
  expect(
    suggestFromTerms(['heart', 'x'], ['organ', 'gan'], 'This Organ, the ____.'),
  ).toEqual(['gan']);
});

it('offers at most six', () => {
  const { questions } = buildStoredQuiz(buildNewQuiz(10));
  expect(suggestChoices(questions[0], questions)).toHaveLength(6);
});

it('offers nothing before the draft has an answer', () => {
  expect(suggestFromTerms(['', ''], ['vacuole'])).toEqual([]);
});
