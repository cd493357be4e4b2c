import type {
  BackupAnswer,
  BackupAttempt,
  BackupQuestion,
  BackupQuiz,
} from '../domain/backup';
import type {
  Attempt,
  AttemptAnswer,
  FlashcardSession,
  Quiz,
} from '../domain/entities';
import { insertQuestions, readQuestions } from './questionRows';
import type { SqlExecutor } from './SqlDriver';
import { groupRows, insertRows, type TableRows } from './tables';

interface AnswerRow {
  attemptId: string;
  questionIndex: number | null;
  choiceIndex: number | null;
  correct: number;
}

async function readBackupQuestions(
  transaction: SqlExecutor,
  quizId: string,
): Promise<BackupQuestion[]> {
  const questions = await readQuestions(transaction, 'quizId', [quizId]);
  const scheduleRows = await transaction.execute<TableRows['reviewSchedules']>(
    `SELECT reviewSchedules.* FROM questions
     JOIN reviewSchedules ON questionId = questions.id WHERE quizId = ?`,
    [quizId],
  );
  const schedulesByQuestionId = new Map(
    scheduleRows.map(({ questionId, ...schedule }) => [questionId, schedule]),
  );
  return questions.map(question => ({
    id: question.id,
    stem: question.stem,
    explanation: question.explanation,
    sourceSentence: question.sourceSentence,
    sourcePage: question.sourcePage,
    edited: question.edited,
    choices: question.choices.map(({ id, text, isCorrect }) => ({
      id,
      text,
      isCorrect,
    })),
    schedule: schedulesByQuestionId.get(question.id) ?? null,
  }));
}

async function readBackupAttempts(
  transaction: SqlExecutor,
  quizId: string,
): Promise<BackupAttempt[]> {
  const attempts = await transaction.execute<Omit<Attempt, 'quizId'>>(
    `SELECT id, mode, startedAt, finishedAt, status, correct, total, xpEarned
     FROM attempts WHERE quizId = ? ORDER BY rowid`,
    [quizId],
  );
  // "order" counts from 0 without gaps, so it is the index in the backup's arrays.
  const answerRows = await transaction.execute<AnswerRow>(
    `SELECT attemptId, questions."order" AS questionIndex,
       choices."order" AS choiceIndex, attemptAnswers.correct
     FROM attempts
     JOIN attemptAnswers ON attemptId = attempts.id
     LEFT JOIN questions ON questions.id = attemptAnswers.questionId
     LEFT JOIN choices ON choices.id = choiceId
     WHERE attempts.quizId = ? ORDER BY attemptAnswers.rowid`,
    [quizId],
  );
  const answersByAttemptId = groupRows(answerRows, row => row.attemptId);
  return attempts.map(attempt => ({
    ...attempt,
    // A running attempt cannot continue on another phone.
    status: attempt.status === 'completed' ? 'completed' : 'abandoned',
    answers: (answersByAttemptId.get(attempt.id) ?? []).map(
      (row): BackupAnswer => [
        row.questionIndex,
        row.choiceIndex,
        row.correct === 1,
      ],
    ),
  }));
}

export async function readBackupQuiz(
  transaction: SqlExecutor,
  quiz: Quiz,
): Promise<BackupQuiz> {
  return {
    ...quiz,
    questions: await readBackupQuestions(transaction, quiz.id),
    attempts: await readBackupAttempts(transaction, quiz.id),
    flashcardSessions: await transaction.execute<
      Omit<FlashcardSession, 'quizId'>
    >(
      `SELECT id, roundId, startedAt, localDate, cardsSeen, known, xpEarned
       FROM flashcardSessions WHERE quizId = ? ORDER BY rowid`,
      [quiz.id],
    ),
  };
}

function resolveAnswers(
  attempt: BackupAttempt,
  questions: BackupQuestion[],
): AttemptAnswer[] {
  return attempt.answers.map(([questionIndex, choiceIndex, correct]) => {
    const question = questionIndex === null ? null : questions[questionIndex];
    const choice = choiceIndex === null ? null : question?.choices[choiceIndex];
    return {
      attemptId: attempt.id,
      questionId: question?.id ?? null,
      choiceId: choice?.id ?? null,
      correct,
    };
  });
}

export async function insertBackupQuiz(
  transaction: SqlExecutor,
  quiz: BackupQuiz,
): Promise<void> {
  const { id: quizId, questions, attempts, flashcardSessions } = quiz;
  await insertRows(transaction, 'quizzes', [quiz]);
  await insertQuestions(
    transaction,
    questions.map((question, questionOrder) => ({
      ...question,
      quizId,
      order: questionOrder,
      choices: question.choices.map((choice, order) => ({
        ...choice,
        questionId: question.id,
        order,
      })),
    })),
  );
  await insertRows(
    transaction,
    'reviewSchedules',
    questions.flatMap(({ id, schedule }) =>
      schedule ? [{ ...schedule, questionId: id }] : [],
    ),
  );
  await insertRows(
    transaction,
    'attempts',
    attempts.map(attempt => ({ ...attempt, quizId })),
  );
  await insertRows(
    transaction,
    'attemptAnswers',
    attempts.flatMap(attempt => resolveAnswers(attempt, questions)),
  );
  await insertRows(
    transaction,
    'flashcardSessions',
    flashcardSessions.map(session => ({ ...session, quizId })),
  );
}
