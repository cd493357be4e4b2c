import type { Database } from 'sql.js';
import { createSerialDriver } from '../../src/database/createSerialDriver';
import type { SqlDriver, SqlValue } from '../../src/database/SqlDriver';

const TRANSACTION_STATEMENTS = ['BEGIN', 'COMMIT', 'ROLLBACK'];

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
  let isInTransaction = false;
  let hasUnsavedWrite = false;
  database.run('PRAGMA foreign_keys = ON');

  return createSerialDriver({
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = runStatement<Row>(database, sql, parameters);
      if (TRANSACTION_STATEMENTS.includes(sql)) {
        isInTransaction = sql === 'BEGIN';
        hasUnsavedWrite &&= sql === 'COMMIT';
      } else {
        hasUnsavedWrite ||= !READ_ONLY_STATEMENT.test(sql);
      }
      if (hasUnsavedWrite && !isInTransaction) {
        hasUnsavedWrite = false;
        await onCommit?.();
      }
      return rows;
    },
  });
}
