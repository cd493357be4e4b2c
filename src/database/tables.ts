import type {
  Attempt,
  AttemptAnswer,
  Choice,
  FlashcardSession,
  Progress,
  Question,
  Quiz,
  ReviewSchedule,
  Settings,
} from '../domain/entities';
import type { SqlExecutor, SqlValue } from './SqlDriver';

/** Bounds the time that one statement takes to cross into native code. */
const MAX_ROWS_PER_INSERT = 250;

export interface TableRows {
  quizzes: Quiz;
  questions: Omit<Question, 'choices'>;
  choices: Choice;
  reviewSchedules: ReviewSchedule & { questionId: string };
  attempts: Attempt;
  attemptAnswers: AttemptAnswer;
  flashcardSessions: FlashcardSession;
  progress: Progress;
  settings: Settings;
}

type TableName = keyof TableRows;

/** An entity as SQLite returns it, with 0 and 1 for booleans. */
export type StoredRow<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends boolean
    ? number
    : Entity[Field];
};

// prettier-ignore
const COLUMNS: { [Table in TableName]: (keyof TableRows[Table] & string)[] } = {
  quizzes: ['id', 'title', 'sourceFileName', 'sourceType', 'contentLanguage', 'createdAt', 'updatedAt', 'lastStudiedAt', 'bestScorePct'],
  questions: ['id', 'quizId', 'order', 'stem', 'explanation', 'sourceSentence', 'sourcePage', 'edited'],
  choices: ['id', 'questionId', 'text', 'isCorrect', 'order'],
  reviewSchedules: ['questionId', 'stability', 'difficulty', 'lastRatedDate', 'dueDate'],
  attempts: ['id', 'quizId', 'mode', 'startedAt', 'finishedAt', 'status', 'correct', 'total', 'xpEarned'],
  attemptAnswers: ['attemptId', 'questionId', 'choiceId', 'correct'],
  flashcardSessions: ['id', 'quizId', 'roundId', 'startedAt', 'localDate', 'cardsSeen', 'known', 'xpEarned'],
  progress: ['totalXp', 'currentStreak', 'longestStreak', 'lastStudyDate'],
  settings: ['uiLanguage', 'themeMode', 'defaultQuestionCount', 'reminderEnabled', 'reminderTime', 'hideAnswers'],
};

/** Returns `?, ?, ?` for a `count` of 3. */
export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

export function listColumns(table: TableName): string {
  return COLUMNS[table].map(column => `"${column}"`).join(', ');
}

function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

function splitIntoBatches<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

async function writeRows<Table extends TableName>(
  transaction: SqlExecutor,
  table: Table,
  rows: TableRows[Table][],
  conflictClause: string,
): Promise<void> {
  const columns = COLUMNS[table];
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  for (const batch of splitIntoBatches(rows, MAX_ROWS_PER_INSERT)) {
    await transaction.execute(
      `INSERT INTO ${table} (${listColumns(table)})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
      batch.flatMap(row => columns.map(column => toSqlValue(row[column]))),
    );
  }
}

export function insertRows<Table extends TableName>(
  transaction: SqlExecutor,
  table: Table,
  rows: TableRows[Table][],
): Promise<void> {
  return writeRows(transaction, table, rows, '');
}

/** Updates existing rows in place, so that references to them survive. */
export function upsertRows<Table extends TableName>(
  transaction: SqlExecutor,
  table: Table,
  rows: TableRows[Table][],
): Promise<void> {
  const assignments = COLUMNS[table]
    .filter(column => column !== 'id')
    .map(column => `"${column}" = excluded."${column}"`);
  const conflictClause = `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`;
  return writeRows(transaction, table, rows, conflictClause);
}

export async function updateSingleton<Table extends 'progress' | 'settings'>(
  transaction: SqlExecutor,
  table: Table,
  row: TableRows[Table],
): Promise<void> {
  const columns = COLUMNS[table];
  await transaction.execute(
    `UPDATE ${table} SET (${listColumns(table)}) =
     (${createPlaceholders(columns.length)})`,
    columns.map(column => toSqlValue(row[column])),
  );
}

/**
 * Deletes all rows of a table that no foreign key refers to. It recreates the
 * table, because with foreign keys on, DELETE updates each index row by row.
 */
export async function truncateTable(
  transaction: SqlExecutor,
  table: 'attemptAnswers' | 'flashcardSessions' | 'reviewSchedules',
): Promise<void> {
  const definitions = await transaction.execute<{ sql: string }>(
    'SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND sql IS NOT NULL ORDER BY rowid',
    [table],
  );
  await transaction.execute(`DROP TABLE ${table}`);
  for (const { sql } of definitions) {
    await transaction.execute(sql);
  }
}

/** Rejects if `table` has no row with this `id`. */
export async function readRowById<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  id: string,
): Promise<StoredRow<TableRows[Table]>> {
  const [row] = await executor.execute<StoredRow<TableRows[Table]>>(
    `SELECT * FROM ${table} WHERE id = ?`,
    [id],
  );
  if (!row) {
    throw new Error(`${table} has no row with id ${id}`);
  }
  return row;
}

export function groupRows<Row>(
  rows: Row[],
  getKey: (row: Row) => string,
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) {
      group.push(row);
    } else {
      groups.set(getKey(row), [row]);
    }
  }
  return groups;
}
