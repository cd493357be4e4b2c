import type {
  FlashcardSession,
  LocalDate,
  Question,
  Timestamp,
} from '../domain/entities';
import { REVIEW_ROUND_SIZE } from '../domain/limits';
import { toLocalDate } from '../domain/localDate';
import { calculateCardXp } from '../domain/scoring';
import { isQualifyingRound, recordStudyDate } from '../domain/streak';
import { deduplicateCalls } from './deduplicateCalls';
import { readProgress } from './progressRepository';
import { readQuestions } from './questionRows';
import type {
  CardRatingReceipt,
  FlashcardRepository,
  ReviewStatus,
} from './Repository';
import type { RepositoryContext } from './RepositoryContext';
import { rateQuestion, revertRating } from './scheduleRows';
import type { SqlExecutor, SqlValue } from './SqlDriver';
import { readRowById, updateSingleton, upsertRows } from './tables';

const DUE_QUESTION_IDS = `
  SELECT questionId FROM reviewSchedules WHERE dueDate <= ?
  ORDER BY dueDate, stability, rowid LIMIT ${REVIEW_ROUND_SIZE}`;

const WEAKEST_QUESTION_IDS = `
  SELECT questionId FROM reviewSchedules
  ORDER BY stability, lastRatedDate, rowid LIMIT ${REVIEW_ROUND_SIZE}`;

async function sumDailyCardXp(
  transaction: SqlExecutor,
  quizId: string,
  today: LocalDate,
): Promise<number> {
  const [{ xp }] = await transaction.execute<{ xp: number }>(
    `SELECT TOTAL(xpEarned) AS xp FROM flashcardSessions
     WHERE quizId = ? AND localDate = ?`,
    [quizId, today],
  );
  return xp;
}

async function countRoundCards(
  transaction: SqlExecutor,
  roundId: string,
  today: LocalDate,
): Promise<{ total: number; today: number }> {
  const [cardCounts] = await transaction.execute<{
    total: number;
    today: number;
  }>(
    `SELECT TOTAL(cardsSeen) AS total,
       TOTAL(cardsSeen) FILTER (WHERE localDate = ?) AS today
     FROM flashcardSessions WHERE roundId = ?`,
    [today, roundId],
  );
  return cardCounts;
}

async function setLastStudiedAt(
  transaction: SqlExecutor,
  quizId: string,
  lastStudiedAt: Timestamp | null,
): Promise<void> {
  await transaction.execute(
    'UPDATE quizzes SET lastStudiedAt = ? WHERE id = ?',
    [lastStudiedAt, quizId],
  );
}

async function revertCardRating(
  transaction: SqlExecutor,
  receipt: CardRatingReceipt,
): Promise<void> {
  const { sessionId, previous } = receipt;
  const revertedSessions = await transaction.execute(
    `UPDATE flashcardSessions
     SET cardsSeen = cardsSeen - 1, known = known - ?, xpEarned = xpEarned - ?
     WHERE id = ? AND cardsSeen = ? RETURNING id`,
    [
      Number(receipt.isKnown),
      receipt.xpEarned,
      sessionId,
      previous.cardsSeen + 1,
    ],
  );
  if (revertedSessions.length === 0) {
    return;
  }
  await transaction.execute(
    'DELETE FROM flashcardSessions WHERE id = ? AND cardsSeen = 0',
    [sessionId],
  );
  await revertRating(transaction, receipt.questionId, previous.schedule);
  // A different totalXp means that a later write changed `progress`. Its streak stays.
  const progress = await readProgress(transaction);
  const totalXp = progress.totalXp - receipt.xpEarned;
  if (totalXp === previous.progress.totalXp) {
    await updateSingleton(transaction, 'progress', previous.progress);
    await setLastStudiedAt(transaction, receipt.quizId, previous.lastStudiedAt);
  } else {
    await updateSingleton(transaction, 'progress', { ...progress, totalXp });
  }
}

export function createFlashcardRepository({
  driver,
  getCurrentTime,
  createId,
}: RepositoryContext): FlashcardRepository {
  /** A round that passes midnight starts a new session, for the new date's cap. */
  async function findOrCreateSession(
    transaction: SqlExecutor,
    { roundId, quizId }: Pick<FlashcardSession, 'roundId' | 'quizId'>,
    now: Date,
  ): Promise<FlashcardSession> {
    const localDate = toLocalDate(now);
    const [session] = await transaction.execute<FlashcardSession>(
      'SELECT * FROM flashcardSessions WHERE roundId = ? AND quizId = ? AND localDate = ?',
      [roundId, quizId, localDate],
    );
    return (
      session ?? {
        id: createId(),
        quizId,
        roundId,
        startedAt: now.toISOString(),
        localDate,
        cardsSeen: 0,
        known: 0,
        xpEarned: 0,
      }
    );
  }

  const rateCard: FlashcardRepository['rateCard'] = ({
    roundId,
    questionId,
    isKnown,
  }) =>
    driver.runTransaction(async transaction => {
      const now = getCurrentTime();
      const today = toLocalDate(now);
      const { quizId } = await readRowById(
        transaction,
        'questions',
        questionId,
      );
      const { lastStudiedAt } = await readRowById(
        transaction,
        'quizzes',
        quizId,
      );
      const session = await findOrCreateSession(
        transaction,
        { roundId, quizId },
        now,
      );
      const xpEarned = calculateCardXp(
        await sumDailyCardXp(transaction, quizId, today),
      );
      await upsertRows(transaction, 'flashcardSessions', [
        {
          ...session,
          cardsSeen: session.cardsSeen + 1,
          known: session.known + Number(isKnown),
          xpEarned: session.xpEarned + xpEarned,
        },
      ]);

      const progress = await readProgress(transaction);
      const cardCounts = await countRoundCards(transaction, roundId, today);
      await updateSingleton(transaction, 'progress', {
        ...(isQualifyingRound(cardCounts)
          ? recordStudyDate(progress, today)
          : progress),
        totalXp: progress.totalXp + xpEarned,
      });
      await setLastStudiedAt(transaction, quizId, now.toISOString());
      const schedule = await rateQuestion(transaction, {
        questionId,
        isRecalled: isKnown,
        today,
      });
      return {
        xpEarned,
        questionId,
        quizId,
        isKnown,
        sessionId: session.id,
        previous: {
          cardsSeen: session.cardsSeen,
          lastStudiedAt,
          progress,
          schedule,
        },
      };
    });

  async function getReviewStatus(): Promise<ReviewStatus> {
    const [row] = await driver.execute<{ dueCount: number; hasRows: number }>(
      `SELECT COUNT(*) AS dueCount,
         EXISTS (SELECT 1 FROM reviewSchedules) AS hasRows
       FROM reviewSchedules WHERE dueDate <= ?`,
      [toLocalDate(getCurrentTime())],
    );
    return { dueCount: row.dueCount, hasStudiedQuestions: row.hasRows === 1 };
  }

  /** `questionIdsQuery` sets the order of the round. */
  function listRound(
    questionIdsQuery: string,
    parameters: SqlValue[] = [],
  ): Promise<Question[]> {
    return driver.runTransaction(async transaction => {
      const rows = await transaction.execute<{ questionId: string }>(
        questionIdsQuery,
        parameters,
      );
      const ids = rows.map(row => row.questionId);
      const questions = await readQuestions(transaction, 'id', ids);
      return questions.sort(
        (first, second) => ids.indexOf(first.id) - ids.indexOf(second.id),
      );
    });
  }

  return {
    rateCard: deduplicateCalls(rateCard),
    undoCardRating: receipt =>
      driver.runTransaction(transaction =>
        revertCardRating(transaction, receipt),
      ),
    getReviewStatus,
    listDueQuestions: () =>
      listRound(DUE_QUESTION_IDS, [toLocalDate(getCurrentTime())]),
    listWeakestQuestions: () => listRound(WEAKEST_QUESTION_IDS),
  };
}
