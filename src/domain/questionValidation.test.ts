import { buildQuestion } from '../../test/support/quizFixtures';
import { validateQuestionDraft } from './questionValidation';

function validateFields({
  stem = 'Stem',
  choices = ['a', 'b'],
  explanation = '',
}) {
  return validateQuestionDraft(buildQuestion(stem, choices, explanation));
}

it('accepts every field at its limit', () => {
  expect(
    validateFields({
      stem: 's'.repeat(500),
      choices: [...'abcdef'].map(letter => letter.repeat(200)),
      explanation: 'e'.repeat(1000),
    }),
  ).toBeNull();
});

it.each([
  ['a blank stem', { stem: ' \n' }, { stem: 'required' }],
  ['a stem of only NUL', { stem: '\0' }, { stem: 'required' }],
  ['a long stem', { stem: 's'.repeat(501) }, { stem: 'tooLong' }],
  [
    'a long explanation',
    { explanation: 'e'.repeat(1001) },
    { explanation: 'tooLong' },
  ],
  [
    'blank choices',
    { choices: ['', ' '] },
    { choices: ['required', 'required'] },
  ],
  [
    'a long choice',
    { choices: ['a', 'b'.repeat(201)] },
    { choices: [null, 'tooLong'] },
  ],
  [
    'a duplicate in another case',
    { choices: ['Été', ' été '] },
    { choices: [null, 'duplicate'] },
  ],
  [
    'a duplicate in decomposed form',
    { choices: ['é', 'e\u0301'] },
    { choices: [null, 'duplicate'] },
  ],
  ['one choice', { choices: ['a'] }, { choiceCount: 'outOfRange' }],
  ['seven choices', { choices: [...'abcdefg'] }, { choiceCount: 'outOfRange' }],
])('reports %s', (_name, fields, expected) => {
  expect(validateFields(fields)).toMatchObject(expected);
});

it.each([false, true])('rejects isCorrect = %s on every choice', isCorrect => {
  const choices = ['a', 'b'].map(text => ({ text, isCorrect }));
  expect(
    validateQuestionDraft({ stem: 'Stem', explanation: '', choices }),
  ).toEqual({ choices: [null, null], correctChoice: 'required' });
});
