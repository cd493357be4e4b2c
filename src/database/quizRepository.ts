import type {
  Question,
  QuestionDraft,
  Quiz,
  QuizWithQuestions,
} from '../domain/entities';
import { getCorrectChoice } from '../domain/question';
import {
  validateQuestionDraft,
  type QuestionContent,
} from '../domain/questionValidation';
import { cleanText, createComparisonKey } from '../domain/text';
import { validateTitle } from '../domain/title';
import { deduplicateCalls } from './deduplicateCalls';
import { insertQuestions, readQuestions } from './questionRows';
import type { NewQuiz, QuizRepository, QuizSummary } from './Repository';
import type { RepositoryContext } from './RepositoryContext';
import { deleteSchedule } from './scheduleRows';
import type { SqlExecutor } from './SqlDriver';
import {
  createPlaceholders,
  insertRows,
  readRowById,
  upsertRows,
} from './tables';

/** Returns the title to store. Throws if it is invalid. */
function parseTitle(title: string): string {
  const error = validateTitle(title);
  if (error) {
    throw new Error(`title is invalid: ${error}`);
  }
  return cleanText(title);
}

/** Returns the content to store. Throws if it is invalid. */
function parseContent(content: QuestionContent): QuestionContent {
  const errors = validateQuestionDraft(content);
  if (errors) {
    throw new Error(`question is invalid: ${JSON.stringify(errors)}`);
  }
  return {
    stem: cleanText(content.stem),
    explanation: cleanText(content.explanation),
    choices: content.choices.map(({ text, isCorrect }) => ({
      text: cleanText(text),
      isCorrect,
    })),
  };
}

function buildNewQuestion(
  source: NewQuiz['questions'][number],
  position: Pick<Question, 'quizId' | 'order'>,
  createId: () => string,
): Question {
  const id = createId();
  const { choices, ...content } = parseContent({
    ...source,
    explanation: source.explanation ?? '',
  });
  return {
    id,
    ...position,
    ...content,
    sourceSentence: cleanText(source.sourceSentence),
    sourcePage: source.sourcePage,
    edited: source.edited ?? false,
    choices: choices.map((choice, order) => ({
      ...choice,
      id: createId(),
      questionId: id,
      order,
    })),
  };
}

/** Choices keep their ids, which past answers refer to. */
function applyDraft(
  stored: Question,
  draft: QuestionDraft,
  createId: () => string,
): Question {
  const { choices, ...content } = parseContent(draft);
  const reusableIds = new Set(stored.choices.map(choice => choice.id));
  return {
    ...stored,
    ...content,
    edited: true,
    choices: choices.map((choice, order) => {
      const { id } = draft.choices[order];
      return {
        ...choice,
        id: id !== null && reusableIds.delete(id) ? id : createId(),
        questionId: stored.id,
        order,
      };
    }),
  };
}

function getAnswerKey(question: Question): string {
  return createComparisonKey(getCorrectChoice(question).text);
}

async function updateQuestion(
  transaction: SqlExecutor,
  stored: Question,
  edited: Question,
): Promise<void> {
  const choiceIds = edited.choices.map(choice => choice.id);
  await transaction.execute(
    `DELETE FROM choices
     WHERE questionId = ? AND id NOT IN (${createPlaceholders(
       choiceIds.length,
     )})`,
    [edited.id, ...choiceIds],
  );
  await upsertRows(transaction, 'questions', [edited]);
  await upsertRows(transaction, 'choices', edited.choices);
  if (getAnswerKey(stored) !== getAnswerKey(edited)) {
    await deleteSchedule(transaction, edited.id);
  }
}

async function countQuestions(
  transaction: SqlExecutor,
  quizId: string,
): Promise<number> {
  const [{ count }] = await transaction.execute<{ count: number }>(
    'SELECT COUNT(*) AS count FROM questions WHERE quizId = ?',
    [quizId],
  );
  return count;
}

export function createQuizRepository({
  driver,
  getCurrentTime,
  createId,
}: RepositoryContext): QuizRepository {
  async function markQuizUpdated(
    transaction: SqlExecutor,
    quizId: string,
  ): Promise<void> {
    await transaction.execute('UPDATE quizzes SET updatedAt = ? WHERE id = ?', [
      getCurrentTime().toISOString(),
      quizId,
    ]);
  }

  function listQuizzes(): Promise<QuizSummary[]> {
    // "order" counts from 0 without gaps, and MAX is one index lookup.
    return driver.execute<QuizSummary>(
      `SELECT *,
         (SELECT MAX("order") + 1 FROM questions WHERE quizId = quizzes.id) AS questionCount
       FROM quizzes
       ORDER BY MAX(createdAt, COALESCE(lastStudiedAt, '')) DESC, rowid DESC`,
    );
  }

  function getQuiz(quizId: string): Promise<QuizWithQuestions | null> {
    return driver.runTransaction(async transaction => {
      const [quiz] = await transaction.execute<Quiz>(
        'SELECT * FROM quizzes WHERE id = ?',
        [quizId],
      );
      const questions = await readQuestions(transaction, 'quizId', [quizId]);
      return quiz ? { ...quiz, questions } : null;
    });
  }

  async function createQuiz(newQuiz: NewQuiz): Promise<string> {
    if (newQuiz.questions.length === 0) {
      throw new Error('questions must not be empty');
    }
    const createdAt = getCurrentTime().toISOString();
    const quiz: Quiz = {
      id: createId(),
      title: parseTitle(newQuiz.title),
      sourceFileName: cleanText(newQuiz.sourceFileName),
      sourceType: newQuiz.sourceType,
      contentLanguage: newQuiz.contentLanguage,
      createdAt,
      updatedAt: createdAt,
      lastStudiedAt: null,
      bestScorePct: null,
    };
    const questions = newQuiz.questions.map((source, order) =>
      buildNewQuestion(source, { quizId: quiz.id, order }, createId),
    );
    await driver.runTransaction(async transaction => {
      await insertRows(transaction, 'quizzes', [quiz]);
      await insertQuestions(transaction, questions);
    });
    return quiz.id;
  }

  function renameQuiz(quizId: string, title: string): Promise<void> {
    return driver.runTransaction(async transaction => {
      const quiz = await readRowById(transaction, 'quizzes', quizId);
      const updatedAt = getCurrentTime().toISOString();
      await upsertRows(transaction, 'quizzes', [
        { ...quiz, title: parseTitle(title), updatedAt },
      ]);
    });
  }

  function deleteQuiz(quizId: string): Promise<void> {
    return driver.runTransaction(async transaction => {
      // Attempts go first, so that the cascade need not set their answers to null.
      await transaction.execute('DELETE FROM attempts WHERE quizId = ?', [
        quizId,
      ]);
      await transaction.execute('DELETE FROM quizzes WHERE id = ?', [quizId]);
    });
  }

  function saveQuestion(
    quizId: string,
    draft: QuestionDraft,
  ): Promise<Question> {
    return driver.runTransaction(async transaction => {
      await markQuizUpdated(transaction, quizId);
      if (draft.id === null) {
        const question = buildNewQuestion(
          { ...draft, sourceSentence: '', sourcePage: null, edited: true },
          { quizId, order: await countQuestions(transaction, quizId) },
          createId,
        );
        await insertQuestions(transaction, [question]);
        return question;
      }
      const [stored] = await readQuestions(transaction, 'id', [draft.id]);
      if (stored?.quizId !== quizId) {
        throw new Error(`quiz ${quizId} has no question with id ${draft.id}`);
      }
      const edited = applyDraft(stored, draft, createId);
      await updateQuestion(transaction, stored, edited);
      return edited;
    });
  }

  function deleteQuestion(questionId: string): Promise<void> {
    return driver.runTransaction(async transaction => {
      const [question] = await readQuestions(transaction, 'id', [questionId]);
      if (!question) {
        return;
      }
      const { quizId, order } = question;
      if ((await countQuestions(transaction, quizId)) === 1) {
        throw new Error(`question ${questionId} is the last of quiz ${quizId}`);
      }
      await transaction.execute('DELETE FROM questions WHERE id = ?', [
        questionId,
      ]);
      await transaction.execute(
        'UPDATE questions SET "order" = "order" - 1 WHERE quizId = ? AND "order" > ?',
        [quizId, order],
      );
      await markQuizUpdated(transaction, quizId);
    });
  }

  return {
    listQuizzes,
    getQuiz,
    createQuiz: deduplicateCalls(createQuiz),
    renameQuiz,
    deleteQuiz,
    saveQuestion: deduplicateCalls(saveQuestion),
    deleteQuestion,
  };
}
