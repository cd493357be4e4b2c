import type { SqlDriver, SqlExecutor } from '../../src/database/SqlDriver';

export const WRITE_STATEMENTS = /^\s*(INSERT|UPDATE|DELETE)/;

/** Long enough for the app to render an optimistic update first. */
const FAILURE_LATENCY_MS = 150;

/** Wraps `driver` so that a test can fail or delay the statements it matches. */
export function createFaultyDriver(driver: SqlDriver) {
  let interceptStatement = async (_sql: string) => {};

  function wrapExecutor(executor: SqlExecutor): SqlExecutor {
    return {
      async execute(sql, parameters) {
        await interceptStatement(sql);
        return executor.execute(sql, parameters);
      },
    };
  }

  function clearFaults() {
    interceptStatement = async () => {};
  }

  return {
    ...wrapExecutor(driver),
    runTransaction: operation =>
      driver.runTransaction(transaction =>
        operation(wrapExecutor(transaction)),
      ),
    clearFaults,
    failStatements(pattern: RegExp) {
      interceptStatement = async sql => {
        if (pattern.test(sql)) {
          await new Promise(resolve => setTimeout(resolve, FAILURE_LATENCY_MS));
          throw new Error('SQLITE_IOERR: disk I/O error');
        }
      };
    },
    /** Returns the function that lets the delayed statements run. */
    delayStatements(pattern: RegExp) {
      let resume;
      const resumed = new Promise(resolve => (resume = resolve));
      interceptStatement = async sql => {
        if (pattern.test(sql)) {
          await resumed;
        }
      };
      return resume;
    },
  };
}
