import type { Attempt, Timestamp } from '../domain/entities';
import { toLocalDate } from '../domain/localDate';
import { calculateAttemptXp, calculateScorePct } from '../domain/scoring';
import { recordStudyDate } from '../domain/streak';
import { deduplicateCalls } from './deduplicateCalls';
import { readProgress } from './progressRepository';
import { readQuestions } from './questionRows';
import type { AttemptRepository } from './Repository';
import type { RepositoryContext } from './RepositoryContext';
import { rateQuestion } from './scheduleRows';
import type { SqlExecutor } from './SqlDriver';
import { insertRows, readRowById, updateSingleton, upsertRows } from './tables';

/** The attempts keep a null `finishedAt`: the time of the kill is unknown. */
export async function abandonInterruptedAttempts(
  transaction: SqlExecutor,
): Promise<void> {
  await transaction.execute(
    "UPDATE attempts SET status = 'abandoned' WHERE status = 'in_progress'",
  );
}

/** Resolves with null if the row was deleted after the attempt's snapshot. */
async function findExistingId(
  transaction: SqlExecutor,
  table: 'questions' | 'choices',
  id: string,
): Promise<string | null> {
  const rows = await transaction.execute(
    `SELECT 1 FROM ${table} WHERE id = ?`,
    [id],
  );
  return rows.length > 0 ? id : null;
}

async function canRecordAnswer(
  transaction: SqlExecutor,
  attempt: Attempt,
  questionId: string,
): Promise<boolean> {
  const answers = await transaction.execute<{ questionId: string | null }>(
    'SELECT questionId FROM attemptAnswers WHERE attemptId = ?',
    [attempt.id],
  );
  return (
    attempt.status === 'in_progress' &&
    answers.length < attempt.total &&
    answers.every(answer => answer.questionId !== questionId)
  );
}

async function recordQuizResult(
  transaction: SqlExecutor,
  { quizId, mode, correct, total }: Attempt,
  lastStudiedAt: Timestamp,
): Promise<void> {
  const quiz = await readRowById(transaction, 'quizzes', quizId);
  const bestScorePct =
    mode === 'full'
      ? Math.max(quiz.bestScorePct ?? 0, calculateScorePct(correct, total))
      : quiz.bestScorePct;
  await upsertRows(transaction, 'quizzes', [
    { ...quiz, lastStudiedAt, bestScorePct },
  ]);
}

export function createAttemptRepository({
  driver,
  getCurrentTime,
  createId,
}: RepositoryContext): AttemptRepository {
  return {
    startAttempt: deduplicateCalls(({ quizId, mode, missedQuestionIds }) =>
      driver.runTransaction(async transaction => {
        const questions = (
          await readQuestions(transaction, 'quizId', [quizId])
        ).filter(
          ({ id }) => mode === 'full' || missedQuestionIds?.includes(id),
        );
        if (questions.length === 0) {
          throw new Error(`quiz ${quizId} has no question for mode ${mode}`);
        }
        const attempt: Attempt = {
          id: createId(),
          quizId,
          mode,
          startedAt: getCurrentTime().toISOString(),
          finishedAt: null,
          status: 'in_progress',
          correct: 0,
          total: questions.length,
          xpEarned: 0,
        };
        await insertRows(transaction, 'attempts', [attempt]);
        return { attemptId: attempt.id, questions };
      }),
    ),

    recordAnswer: answer =>
      driver.runTransaction(async transaction => {
        const { attemptId, correct } = answer;
        const attempt = await readRowById(transaction, 'attempts', attemptId);
        if (!(await canRecordAnswer(transaction, attempt, answer.questionId))) {
          return;
        }
        const questionId = await findExistingId(
          transaction,
          'questions',
          answer.questionId,
        );
        const choiceId = await findExistingId(
          transaction,
          'choices',
          answer.choiceId,
        );
        await insertRows(transaction, 'attemptAnswers', [
          { attemptId, questionId, choiceId, correct },
        ]);
        await transaction.execute(
          'UPDATE attempts SET correct = correct + ? WHERE id = ?',
          [Number(correct), attemptId],
        );
        if (questionId !== null) {
          const today = toLocalDate(getCurrentTime());
          await rateQuestion(transaction, {
            questionId,
            isRecalled: correct,
            today,
          });
        }
      }),

    completeAttempt: attemptId =>
      driver.runTransaction(async transaction => {
        const stored = await readRowById(transaction, 'attempts', attemptId);
        const previousProgress = await readProgress(transaction);
        if (stored.status === 'abandoned') {
          throw new Error(`attempt ${attemptId} has status abandoned`);
        }
        if (stored.status === 'completed') {
          return { attempt: stored, progress: previousProgress };
        }
        const now = getCurrentTime();
        const attempt: Attempt = {
          ...stored,
          status: 'completed',
          finishedAt: now.toISOString(),
          xpEarned: calculateAttemptXp(stored),
        };
        const progress = {
          ...recordStudyDate(previousProgress, toLocalDate(now)),
          totalXp: previousProgress.totalXp + attempt.xpEarned,
        };
        await upsertRows(transaction, 'attempts', [attempt]);
        await recordQuizResult(transaction, attempt, now.toISOString());
        await updateSingleton(transaction, 'progress', progress);
        return { attempt, progress };
      }),

    abandonAttempt: attemptId =>
      driver.runTransaction(async transaction => {
        await transaction.execute(
          `UPDATE attempts SET status = 'abandoned', finishedAt = ?
           WHERE id = ? AND status = 'in_progress'`,
          [getCurrentTime().toISOString(), attemptId],
        );
      }),
  };
}
