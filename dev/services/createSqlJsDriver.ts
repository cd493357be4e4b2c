import type { Database } from 'sql.js';
import type {
  SqlDriver,
  SqlExecutor,
  SqlValue,
} from '../../src/database/SqlDriver';

/** A SELECT, or a PRAGMA without an assignment. */
const READ_ONLY_STATEMENT = /^\s*(SELECT\b|PRAGMA [^=]*$)/;

function runStatement<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const columns = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const row: Record<string, unknown> = {};
      statement.get().forEach((value, index) => {
        row[columns[index]] = value;
      });
      rows.push(row as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** `onCommit` runs after each committed write, before the next operation. */
export function createSqlJsDriver(
  database: Database,
  onCommit?: () => Promise<void>,
): SqlDriver {
  let queueTail: Promise<unknown> = Promise.resolve();
  let hasWritten = false;
  database.run('PRAGMA foreign_keys = ON');

  const executor: SqlExecutor = {
    async execute(sql, parameters = []) {
      hasWritten ||= !READ_ONLY_STATEMENT.test(sql);
      return runStatement(database, sql, parameters);
    },
  };

  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const completion = queueTail.then(async () => {
      hasWritten = false;
      const result = await operation();
      if (hasWritten && onCommit) {
        await onCommit();
      }
      return result;
    });
    // The caller receives a rejection through `completion`.
    queueTail = Promise.allSettled([completion]);
    return completion;
  }

  return {
    execute: (sql, parameters) =>
      enqueueOperation(() => executor.execute(sql, parameters)),

    runTransaction: operation =>
      enqueueOperation(async () => {
        database.run('BEGIN');
        try {
          const result = await operation(executor);
          database.run('COMMIT');
          return result;
        } catch (error) {
          database.run('ROLLBACK');
          throw error;
        }
      }),
  };
}
