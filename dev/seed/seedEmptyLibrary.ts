import { subDays } from 'date-fns/subDays';
import { openRepository } from '../../src/database/openRepository';
import type { NewQuiz, Repository } from '../../src/database/Repository';
import type { DeviceServices } from '../../src/services/DeviceServices';
import {
  CELL_QUIZ,
  ECONOMICS_QUIZ,
  MEMORY_QUIZ,
  REVOLUTION_QUIZ,
} from './seedQuizzes';

const QUIZZES = [MEMORY_QUIZ, ECONOMICS_QUIZ, REVOLUTION_QUIZ, CELL_QUIZ];
const LIBRARY_AGE_DAYS = 14;

const ATTEMPTS: [daysAgo: number, quiz: NewQuiz, correctCount: number][] = [
  [13, ECONOMICS_QUIZ, 2],
  [13, CELL_QUIZ, 3],
  [13, CELL_QUIZ, 5],
  [11, CELL_QUIZ, 4],
  [11, CELL_QUIZ, 6],
  [10, REVOLUTION_QUIZ, 2],
  [7, ECONOMICS_QUIZ, 3],
  [7, CELL_QUIZ, 6],
  [7, REVOLUTION_QUIZ, 3],
  [5, ECONOMICS_QUIZ, 3],
  [4, CELL_QUIZ, 7],
  [4, ECONOMICS_QUIZ, 4],
  [3, CELL_QUIZ, 7],
  [2, REVOLUTION_QUIZ, 3],
  [2, CELL_QUIZ, 8],
  [1, REVOLUTION_QUIZ, 4],
  [0, CELL_QUIZ, 9],
];

/** Completes an attempt whose first `correctCount` answers are right. */
export async function completeSeedAttempt(
  repository: Repository,
  quizId: string,
  correctCount: number,
): Promise<void> {
  const { attemptId, questions } = await repository.startAttempt({
    quizId,
    mode: 'full',
  });
  for (const [index, question] of questions.entries()) {
    const correct = index < correctCount;
    const choice = question.choices.find(
      ({ isCorrect }) => isCorrect === correct,
    )!;
    await repository.recordAnswer({
      attemptId,
      questionId: question.id,
      choiceId: choice.id,
      correct,
    });
  }
  await repository.completeAttempt(attemptId);
}

/**
 * Adds four quizzes and two weeks of study, unless a quiz already exists.
 * `mainQuiz` takes the place of `CELL_QUIZ`.
 */
export async function seedEmptyLibrary(
  services: Pick<
    DeviceServices,
    'openDatabase' | 'getCurrentTime' | 'createId' | 'locale'
  >,
  mainQuiz: NewQuiz,
): Promise<void> {
  let clockDaysAgo = LIBRARY_AGE_DAYS;
  const repository = await openRepository({
    driver: await services.openDatabase(),
    getCurrentTime: () => subDays(services.getCurrentTime(), clockDaysAgo),
    createId: services.createId,
    defaultLanguage: services.locale.getPreferredLanguage(),
  });
  if ((await repository.listQuizzes()).length > 0) {
    return;
  }

  const quizIds = new Map<NewQuiz, string>();
  for (const quiz of QUIZZES) {
    const content = quiz === CELL_QUIZ ? mainQuiz : quiz;
    quizIds.set(quiz, await repository.createQuiz(content));
  }
  for (const [daysAgo, quiz, correctCount] of ATTEMPTS) {
    clockDaysAgo = daysAgo;
    await completeSeedAttempt(repository, quizIds.get(quiz)!, correctCount);
  }
}
