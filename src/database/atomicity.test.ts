import { createMemoryDriver } from '../../test/fakes/createMemoryDriver';
import { buildNewQuiz } from '../../test/support/quizFixtures';
import {
  createRepositoryHarness,
  readAllTables,
} from '../../test/support/repositoryHarness';
import { openRepository } from './openRepository';

const INJECTED_ERROR = new Error('disk I/O error');

/** Runs a fault in place of the Nth statement or commit after `injectFault`. */
function createFaultInjector() {
  let pendingFault = null;

  async function runPendingFault(executor) {
    if (pendingFault && pendingFault.remainingCount-- === 0) {
      await pendingFault.runFault(executor);
    }
  }

  function wrapExecutor(executor) {
    return {
      async execute(sql, parameters) {
        await runPendingFault(executor);
        return executor.execute(sql, parameters);
      },
    };
  }

  return {
    injectFault(statementIndex, runFault) {
      pendingFault = { remainingCount: statementIndex, runFault };
    },
    wrapDriver: driver => ({
      ...wrapExecutor(driver),
      runTransaction: operation =>
        driver.runTransaction(async transaction => {
          const result = await operation(wrapExecutor(transaction));
          await runPendingFault(transaction);
          return result;
        }),
    }),
  };
}

async function createScenario() {
  const otherPhone = await createRepositoryHarness();
  const otherQuiz = await otherPhone.addQuiz(5);
  await otherPhone.completeQuiz(otherQuiz.id, 5);
  await otherPhone.rateCards(otherQuiz.questions, 1);

  const { injectFault, wrapDriver } = createFaultInjector();
  const harness = await createRepositoryHarness({ wrapDriver });
  const quiz = await harness.addQuiz(3);
  await harness.completeQuiz(quiz.id, 2);
  harness.setTime('2026-03-11T12:00');
  const receipts = await harness.rateCards(quiz.questions, 4, {
    roundId: 'round',
  });
  const { attemptId } = await harness.repository.startAttempt({
    quizId: quiz.id,
    mode: 'full',
  });
  return {
    ...harness,
    injectFault,
    quizId: quiz.id,
    question: quiz.questions[0],
    attemptId,
    receipt: receipts[3],
    backup: await otherPhone.repository.createBackup(),
  };
}

const CHOICES = [
  { id: null, text: 'yes', isCorrect: true },
  { id: null, text: 'no', isCorrect: false },
];

const WRITES = {
  createQuiz: ({ repository }) => repository.createQuiz(buildNewQuiz()),
  renameQuiz: ({ repository, quizId }) => repository.renameQuiz(quizId, 'New'),
  deleteQuiz: ({ repository, quizId }) => repository.deleteQuiz(quizId),
  'saveQuestion, adding': ({ repository, quizId, question }) =>
    repository.saveQuestion(quizId, { ...question, id: null }),
  'saveQuestion, editing': ({ repository, quizId, question }) =>
    repository.saveQuestion(quizId, { ...question, choices: CHOICES }),
  deleteQuestion: ({ repository, question }) =>
    repository.deleteQuestion(question.id),
  startAttempt: ({ repository, quizId }) =>
    repository.startAttempt({ quizId, mode: 'full' }),
  recordAnswer: ({ repository, attemptId, question }) =>
    repository.recordAnswer({
      attemptId,
      questionId: question.id,
      choiceId: question.choices[0].id,
      correct: true,
    }),
  completeAttempt: ({ repository, attemptId }) =>
    repository.completeAttempt(attemptId),
  abandonAttempt: ({ repository, attemptId }) =>
    repository.abandonAttempt(attemptId),
  rateCard: ({ repository, question }) =>
    repository.rateCard({
      roundId: 'round',
      questionId: question.id,
      isKnown: true,
    }),
  undoCardRating: ({ repository, receipt }) =>
    repository.undoCardRating(receipt),
  resetProgress: ({ repository }) => repository.resetProgress(),
  updateSettings: ({ repository }) =>
    repository.updateSettings({ themeMode: 'dark' }),
  restoreBackup: ({ repository, backup }) => repository.restoreBackup(backup),
};

/** Fails each statement in turn, until `write` has none left and succeeds. */
async function expectAtomicWrite(driver, injectFault, write) {
  const previousTables = await readAllTables(driver);
  let failureCount = 0;
  for (; ; failureCount += 1) {
    injectFault(failureCount, () => Promise.reject(INJECTED_ERROR));
    const [outcome] = await Promise.allSettled([write()]);
    if (outcome.status === 'fulfilled') {
      break;
    }
    expect(outcome.reason).toBe(INJECTED_ERROR);
    expect(await readAllTables(driver)).toEqual(previousTables);
  }
  expect(failureCount).toBeGreaterThan(1);
  expect(await readAllTables(driver)).not.toEqual(previousTables);
}

describe('a failure at any statement', () => {
  it.each(Object.keys(WRITES))(
    'of %s leaves the previous state',
    async name => {
      const scenario = await createScenario();
      await expectAtomicWrite(scenario.driver, scenario.injectFault, () =>
        WRITES[name](scenario),
      );
    },
  );

  it('of the first migration leaves an empty database', async () => {
    const driver = await createMemoryDriver();
    const { injectFault, wrapDriver } = createFaultInjector();
    await expectAtomicWrite(driver, injectFault, () =>
      openRepository({ driver: wrapDriver(driver), defaultLanguage: 'en' }),
    );
  });
});

/** Resolves with the database file, or with null if `write` ended before the kill. */
function killDuringWrite(scenario, write, statementIndex) {
  return new Promise((resolve, reject) => {
    scenario.injectFault(statementIndex, async executor => {
      // What SQLite does with the journal of a killed process. No app code runs after it.
      await executor.execute('ROLLBACK');
      resolve(scenario.driver.exportBytes());
      return new Promise(() => {});
    });
    write(scenario).then(() => resolve(null), reject);
  });
}

describe('a kill at any statement', () => {
  it.each(['createQuiz', 'recordAnswer', 'completeAttempt', 'restoreBackup'])(
    'of %s relaunches as if the write had not begun',
    async name => {
      let killCount = 0;
      for (; ; killCount += 1) {
        const scenario = await createScenario();
        const expected = await createRepositoryHarness({
          bytes: scenario.driver.exportBytes(),
        });
        const bytes = await killDuringWrite(scenario, WRITES[name], killCount);
        if (bytes === null) {
          break;
        }
        const relaunched = await createRepositoryHarness({ bytes });
        expect(await relaunched.readTables()).toEqual(
          await expected.readTables(),
        );
      }
      expect(killCount).toBeGreaterThan(3);
    },
  );
});
