import { createRepositoryHarness } from '../../test/support/repositoryHarness';
import { setTimeZone } from '../../test/support/timeZone';

let harness;
let repository;
let quiz;

beforeEach(async () => {
  harness = await createRepositoryHarness();
  ({ repository } = harness);
  quiz = await harness.addQuiz(2);
});

async function completeQuizAt(...times) {
  for (const time of times) {
    harness.setTime(time);
    await harness.completeQuiz(quiz.id, 2);
  }
}

async function listActiveDates() {
  const { dailyAttemptCounts } = await repository.getStudyHistory();
  return dailyAttemptCounts.filter(({ count }) => count > 0);
}

describe('getStudyHistory', () => {
  it('covers the 14 dates up to today', async () => {
    const dates = (await repository.getStudyHistory()).dailyAttemptCounts.map(
      ({ date }) => date,
    );
    expect([dates.length, dates[0], dates[13]]).toEqual([
      14,
      '2026-02-25',
      '2026-03-10',
    ]);
  });

  it('counts attempts by local date across a 25-hour day', async () => {
    setTimeZone('Europe/Berlin');
    await completeQuizAt(
      '2026-10-12T23:59',
      '2026-10-25T00:00',
      '2026-10-25T23:59',
      '2026-10-26T00:00',
    );
    expect(await listActiveDates()).toEqual([
      { date: '2026-10-25', count: 2 },
      { date: '2026-10-26', count: 1 },
    ]);
  });

  it('leaves an abandoned attempt out of the chart', async () => {
    await repository.abandonAttempt(await harness.answerQuiz(quiz.id, 1));
    expect(await listActiveDates()).toEqual([]);
  });

  it('lists ended attempts, newest first', async () => {
    await harness.completeQuiz(quiz.id, 2);
    await repository.abandonAttempt(await harness.answerQuiz(quiz.id, 1));
    await harness.answerQuiz(quiz.id, 0);
    expect((await repository.getStudyHistory()).recentAttempts).toMatchObject([
      { status: 'abandoned', quizTitle: 'Cell biology' },
      { status: 'completed', quizTitle: 'Cell biology' },
    ]);
  });
});

it('resets every table to its state before any study', async () => {
  await repository.updateSettings({ uiLanguage: 'fr' });
  const expected = await harness.readTables();
  await harness.completeQuiz(quiz.id, 2);
  await harness.rateCards(quiz.questions, 5);
  await repository.resetProgress();
  expect(await harness.readTables()).toEqual(expected);
});

it('keeps every table and index definition after a reset', async () => {
  const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const expected = await harness.driver.execute(schemaQuery);
  await repository.resetProgress();
  expect(await harness.driver.execute(schemaQuery)).toEqual(expected);
});
