export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement and resolves with its result rows. */
  execute<Row = Record<string, SqlValue>>(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Row[]>;
}

/**
 * An open SQLite connection with foreign keys enforced. Statements and
 * transactions run one at a time, in call order.
 */
export interface SqlDriver extends SqlExecutor {
  /**
   * Commits when `operation` resolves. Otherwise rolls back and rejects with
   * the error that `operation` threw. `operation` must use only `transaction`:
   * awaiting the driver inside it deadlocks.
   */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}
