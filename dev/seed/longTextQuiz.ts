import type { NewQuiz } from '../../src/database/Repository';
import {
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LENGTH,
  MAX_EXPLANATION_LENGTH,
  MAX_STEM_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../src/domain/limits';
import { CELL_QUIZ } from './seedQuizzes';

const FILLER =
  ' and the membranes that surround each organelle of a living cell';

function padText(text: string, length: number): string {
  return `${text.padEnd(length - 1, FILLER)}s`;
}

/** Every field at its maximum length, for checking layouts. */
export const LONG_TEXT_QUIZ: NewQuiz = {
  ...CELL_QUIZ,
  title: padText(CELL_QUIZ.title, MAX_TITLE_LENGTH),
  sourceFileName: `${padText(CELL_QUIZ.title, MAX_TITLE_LENGTH)}.pdf`,
  questions: CELL_QUIZ.questions.map(question => ({
    ...question,
    stem: padText(question.stem, MAX_STEM_LENGTH),
    explanation: padText('Think of the cytoplasm', MAX_EXPLANATION_LENGTH),
    choices: Array.from({ length: MAX_CHOICE_COUNT }, (_, index) => ({
      text: padText(
        question.choices[index]?.text ?? `part ${index}`,
        MAX_CHOICE_LENGTH,
      ),
      isCorrect: index === 0,
    })),
  })),
};
