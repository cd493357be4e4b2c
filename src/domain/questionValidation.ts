import type { Choice } from './entities';
import {
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LENGTH,
  MAX_EXPLANATION_LENGTH,
  MAX_STEM_LENGTH,
  MIN_CHOICE_COUNT,
} from './limits';
import {
  cleanText,
  createComparisonKey,
  validateRequiredText,
  type TextError,
} from './text';

export type ChoiceError = TextError | 'duplicate';

export interface QuestionErrors {
  stem?: TextError;
  explanation?: 'tooLong';
  /** One entry for each choice of the draft. */
  choices: (ChoiceError | null)[];
  correctChoice?: 'required';
  choiceCount?: 'outOfRange';
}

/** The fields that drafts, stored questions and files have in common. */
export interface QuestionContent {
  stem: string;
  explanation: string;
  choices: Pick<Choice, 'text' | 'isCorrect'>[];
}

function validateChoices(
  choices: QuestionContent['choices'],
): QuestionErrors['choices'] {
  const keys = choices.map(choice => createComparisonKey(choice.text));
  return choices.map(
    (choice, index) =>
      validateRequiredText(choice.text, MAX_CHOICE_LENGTH) ??
      (keys.indexOf(keys[index]) < index ? 'duplicate' : null),
  );
}

/** The editor, the Repository and the backup reader all apply these rules. */
export function validateQuestionDraft<Draft extends QuestionContent>({
  stem,
  explanation,
  choices,
}: Draft): QuestionErrors | null {
  const fieldErrors: Omit<QuestionErrors, 'choices'> = {};
  const stemError = validateRequiredText(stem, MAX_STEM_LENGTH);
  if (stemError) {
    fieldErrors.stem = stemError;
  }
  if (cleanText(explanation).length > MAX_EXPLANATION_LENGTH) {
    fieldErrors.explanation = 'tooLong';
  }
  if (choices.filter(choice => choice.isCorrect).length !== 1) {
    fieldErrors.correctChoice = 'required';
  }
  if (choices.length < MIN_CHOICE_COUNT || choices.length > MAX_CHOICE_COUNT) {
    fieldErrors.choiceCount = 'outOfRange';
  }
  const choiceErrors = validateChoices(choices);
  const isValid =
    Object.keys(fieldErrors).length === 0 &&
    choiceErrors.every(error => error === null);
  return isValid ? null : { ...fieldErrors, choices: choiceErrors };
}
