import type { LocalDate, Progress } from '../domain/entities';
import { addLocalDays, parseLocalDate, toLocalDate } from '../domain/localDate';
import type {
  ProgressRepository,
  RecentAttempt,
  StudyHistory,
} from './Repository';
import type { RepositoryContext } from './RepositoryContext';
import type { SqlExecutor } from './SqlDriver';
import { listColumns, truncateTable, updateSingleton } from './tables';

const CHART_DAY_COUNT = 14;
const RECENT_ATTEMPT_COUNT = 30;

export async function readProgress(executor: SqlExecutor): Promise<Progress> {
  const [progress] = await executor.execute<Progress>(
    `SELECT ${listColumns('progress')} FROM progress`,
  );
  return progress;
}

function countDailyAttempts(
  transaction: SqlExecutor,
  today: LocalDate,
): Promise<StudyHistory['dailyAttemptCounts']> {
  // Each date has its own bounds, because a day is not always 24 hours long.
  const dateRanges = Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = addLocalDays(today, index + 1 - CHART_DAY_COUNT);
    const start = parseLocalDate(date);
    const end = parseLocalDate(addLocalDays(date, 1));
    return [date, start.toISOString(), end.toISOString()];
  });
  return transaction.execute(
    `SELECT column1 AS date,
       (SELECT COUNT(*) FROM attempts
        WHERE status = 'completed' AND finishedAt >= column2 AND finishedAt < column3
       ) AS count
     FROM (VALUES ${dateRanges.map(() => '(?, ?, ?)').join(', ')})
     ORDER BY date`,
    dateRanges.flat(),
  );
}

function listRecentAttempts(
  transaction: SqlExecutor,
): Promise<RecentAttempt[]> {
  return transaction.execute(
    `SELECT attempts.*, quizzes.title AS quizTitle
     FROM attempts JOIN quizzes ON quizzes.id = attempts.quizId
     WHERE status <> 'in_progress'
     ORDER BY startedAt DESC, attempts.rowid DESC
     LIMIT ${RECENT_ATTEMPT_COUNT}`,
  );
}

export function createProgressRepository({
  driver,
  getCurrentTime,
}: RepositoryContext): ProgressRepository {
  return {
    getProgress: () => readProgress(driver),

    getStudyHistory: () =>
      driver.runTransaction(async transaction => ({
        dailyAttemptCounts: await countDailyAttempts(
          transaction,
          toLocalDate(getCurrentTime()),
        ),
        recentAttempts: await listRecentAttempts(transaction),
      })),

    resetProgress: () =>
      driver.runTransaction(async transaction => {
        // The answers go first, so that deleting the attempts cascades to no row.
        await truncateTable(transaction, 'attemptAnswers');
        await transaction.execute('DELETE FROM attempts');
        await truncateTable(transaction, 'flashcardSessions');
        await truncateTable(transaction, 'reviewSchedules');
        await transaction.execute(
          'UPDATE quizzes SET lastStudiedAt = NULL, bestScorePct = NULL',
        );
        await updateSingleton(transaction, 'progress', {
          totalXp: 0,
          currentStreak: 0,
          longestStreak: 0,
          lastStudyDate: null,
        });
      }),
  };
}
