import { openRepository } from '../../src/database/openRepository';
import type { SqlDriver } from '../../src/database/SqlDriver';
import { createMemoryDriver } from '../fakes/createMemoryDriver';
import { buildNewQuiz } from './quizFixtures';

let idCount = 0;

export async function readAllTables(driver: SqlDriver) {
  const tables = await driver.execute<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await driver.execute(
      `SELECT * FROM ${name} ORDER BY 1, 2, 3, 4`,
    );
  }
  return rowsByTable;
}

/**
 * The real Repository over in-memory SQLite, with a settable clock that starts
 * at local noon on 2026-03-10.
 */
export async function createRepositoryHarness({
  bytes = undefined as Uint8Array | undefined,
  wrapDriver = (driver: SqlDriver) => driver,
} = {}) {
  const driver = await createMemoryDriver(bytes);
  let now = new Date('2026-03-10T12:00');
  const createId = () => `id-${(idCount += 1)}`;
  const repository = await openRepository({
    driver: wrapDriver(driver),
    getCurrentTime: () => now,
    createId,
    defaultLanguage: 'en',
  });

  /** Starts an attempt and answers it; the first `correctCount` are right. */
  async function answerQuiz(quizId, correctCount, request = {}) {
    const { attemptId, questions } = await repository.startAttempt({
      quizId,
      mode: 'full',
      ...request,
    });
    for (const [index, question] of questions.entries()) {
      const correct = index < correctCount;
      await repository.recordAnswer({
        attemptId,
        questionId: question.id,
        choiceId: question.choices.find(choice => choice.isCorrect === correct)
          .id,
        correct,
      });
    }
    return attemptId;
  }

  return {
    repository,
    driver,
    answerQuiz,
    readTables: () => readAllTables(driver),

    /** `time` is local unless it has an offset. */
    setTime(time: string | Date) {
      now = new Date(time);
    },

    async addQuiz(questionCount = 3, fields = {}) {
      return repository.getQuiz(
        await repository.createQuiz(buildNewQuiz(questionCount, fields)),
      );
    },

    async completeQuiz(quizId, correctCount, request = {}) {
      return repository.completeAttempt(
        await answerQuiz(quizId, correctCount, request),
      );
    },

    /** Rates `cardCount` cards in one round, cycling through `questions`. */
    async rateCards(
      questions,
      cardCount,
      { roundId = createId(), isKnown = true } = {},
    ) {
      const receipts = [];
      for (let index = 0; index < cardCount; index += 1) {
        const questionId = questions[index % questions.length].id;
        receipts.push(
          await repository.rateCard({ roundId, questionId, isKnown }),
        );
      }
      return receipts;
    },
  };
}
