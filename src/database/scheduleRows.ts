import type { LocalDate, ReviewSchedule } from '../domain/entities';
import { scheduleNextReview } from '../domain/reviewSchedule';
import type { SqlExecutor } from './SqlDriver';
import { upsertRows } from './tables';

async function readSchedule(
  transaction: SqlExecutor,
  questionId: string,
): Promise<ReviewSchedule | null> {
  const [schedule] = await transaction.execute<ReviewSchedule>(
    `SELECT stability, difficulty, lastRatedDate, dueDate
     FROM reviewSchedules WHERE questionId = ?`,
    [questionId],
  );
  return schedule ?? null;
}

export async function deleteSchedule(
  transaction: SqlExecutor,
  questionId: string,
): Promise<void> {
  await transaction.execute(
    'DELETE FROM reviewSchedules WHERE questionId = ?',
    [questionId],
  );
}

/** Resolves with the schedule that the question had before. */
export async function rateQuestion(
  transaction: SqlExecutor,
  rating: { questionId: string; isRecalled: boolean; today: LocalDate },
): Promise<ReviewSchedule | null> {
  const { questionId, isRecalled, today } = rating;
  const previous = await readSchedule(transaction, questionId);
  await upsertRows(transaction, 'reviewSchedules', [
    { questionId, ...scheduleNextReview(previous, isRecalled, today) },
  ]);
  return previous;
}

/** A schedule that an edit or deletion has removed since stays removed. */
export async function revertRating(
  transaction: SqlExecutor,
  questionId: string,
  previous: ReviewSchedule | null,
): Promise<void> {
  if (previous === null) {
    await deleteSchedule(transaction, questionId);
  } else if (await readSchedule(transaction, questionId)) {
    await upsertRows(transaction, 'reviewSchedules', [
      { questionId, ...previous },
    ]);
  }
}
