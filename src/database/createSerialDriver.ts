import { logError } from '../services/logError';
import { createTaskQueue } from '../tasks/createTaskQueue';
import type { SqlDriver, SqlExecutor } from './SqlDriver';

/** Adds call ordering and transactions to one SQLite connection. */
export function createSerialDriver(connection: SqlExecutor): SqlDriver {
  const enqueueTask = createTaskQueue();

  async function runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.execute('BEGIN');
    try {
      const result = await operation(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails if SQLite has already rolled back, as on a full disk.
      await connection
        .execute('ROLLBACK')
        .catch(rollbackError => logError('ROLLBACK', rollbackError));
      throw error;
    }
  }

  return {
    execute: (sql, parameters) =>
      enqueueTask(() => connection.execute(sql, parameters)),
    runTransaction: operation => enqueueTask(() => runTransaction(operation)),
  };
}
