import type { Choice, Question } from '../domain/entities';
import type { SqlExecutor } from './SqlDriver';
import {
  createPlaceholders,
  groupRows,
  insertRows,
  type StoredRow,
  type TableRows,
} from './tables';

/** Reads the questions whose `column` is one of `values`, in quiz order. */
export async function readQuestions(
  transaction: SqlExecutor,
  column: 'id' | 'quizId',
  values: string[],
): Promise<Question[]> {
  const condition = `questions.${column} IN (${createPlaceholders(
    values.length,
  )})`;
  const questionRows = await transaction.execute<
    StoredRow<TableRows['questions']>
  >(`SELECT * FROM questions WHERE ${condition} ORDER BY "order"`, values);
  const choiceRows = await transaction.execute<StoredRow<Choice>>(
    `SELECT choices.* FROM questions
     JOIN choices ON choices.questionId = questions.id
     WHERE ${condition} ORDER BY choices."order"`,
    values,
  );
  const choicesByQuestionId = groupRows(
    choiceRows.map(row => ({ ...row, isCorrect: row.isCorrect === 1 })),
    choice => choice.questionId,
  );
  return questionRows.map(row => ({
    ...row,
    edited: row.edited === 1,
    choices: choicesByQuestionId.get(row.id) ?? [],
  }));
}

export async function insertQuestions(
  transaction: SqlExecutor,
  questions: Question[],
): Promise<void> {
  await insertRows(transaction, 'questions', questions);
  const choices = questions.flatMap(question => question.choices);
  await insertRows(transaction, 'choices', choices);
}
