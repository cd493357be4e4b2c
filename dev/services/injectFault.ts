import type { SqlDriver, SqlValue } from '../../src/database/SqlDriver';
import type { DeviceServices } from '../../src/services/DeviceServices';

export const FAULTS = [
  'stalled-reads',
  'failing-reads',
  'failing-writes',
  'stalled-extraction',
  'unopenable-database',
  'newer-database',
  'render-error',
] as const;
export type Fault = (typeof FAULTS)[number];

type Interceptor = (sql: string) => Promise<void>;

const QUIZ_READ = /^\s*SELECT\b[^]*\b(quizzes|attempts)\b/;
const QUIZ_WRITE = /^\s*(UPDATE|DELETE FROM) quizzes\b/;

const waitForever = (): Promise<never> => new Promise(() => {});

function interceptStatements(
  services: DeviceServices,
  intercept: Interceptor,
): DeviceServices {
  const wrapExecutor = (executor: Pick<SqlDriver, 'execute'>) =>
    async function execute<Row>(
      sql: string,
      parameters?: SqlValue[],
    ): Promise<Row[]> {
      await intercept(sql);
      return executor.execute<Row>(sql, parameters);
    };
  return {
    ...services,
    async openDatabase() {
      const driver = await services.openDatabase();
      return {
        execute: wrapExecutor(driver),
        runTransaction: operation =>
          driver.runTransaction(transaction =>
            operation({ execute: wrapExecutor(transaction) }),
          ),
      };
    },
  };
}

function rejectStatements(pattern: RegExp): Interceptor {
  return async sql => {
    if (pattern.test(sql)) {
      throw new Error(`Injected failure for a statement matching ${pattern}`);
    }
  };
}

/** Returns stand-ins that misbehave, so that the preview can show each state. */
export function injectFault(
  services: DeviceServices,
  fault: Fault,
): DeviceServices {
  switch (fault) {
    case 'stalled-reads':
      return interceptStatements(services, async sql => {
        if (QUIZ_READ.test(sql)) {
          await waitForever();
        }
      });
    case 'failing-reads':
      return interceptStatements(services, rejectStatements(QUIZ_READ));
    case 'failing-writes':
      return interceptStatements(services, rejectStatements(QUIZ_WRITE));
    case 'unopenable-database':
      return interceptStatements(services, rejectStatements(/^/));
    case 'newer-database':
      return {
        ...services,
        async openDatabase() {
          // Only in memory: the stored database keeps its version.
          const driver = await services.openDatabase();
          const execute = async <Row>(): Promise<Row[]> =>
            [{ user_version: Number.MAX_SAFE_INTEGER }] as Row[];
          return {
            ...driver,
            runTransaction: operation => operation({ execute }),
          };
        },
      };
    case 'stalled-extraction':
      return {
        ...services,
        textExtractor: {
          ...services.textExtractor,
          extractText(_source, options) {
            options.onProgress(0.72);
            return waitForever();
          },
        },
      };
    case 'render-error':
      return {
        ...services,
        TimePicker: () => {
          throw new Error('Injected failure while rendering Settings');
        },
      };
  }
}
