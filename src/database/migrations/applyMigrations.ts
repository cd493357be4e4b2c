import { NewerDatabaseError } from '../NewerDatabaseError';
import type { SqlExecutor } from '../SqlDriver';
import { INITIAL_SCHEMA } from './001-initialSchema';

/**
 * The entry at index N upgrades version N to N + 1. A released entry never
 * changes. Each string is one statement, because the driver runs only one.
 */
const MIGRATIONS: string[][] = [INITIAL_SCHEMA];

/** Resolves with the version that the database had; 0 for a new one. */
export async function applyMigrations(
  transaction: SqlExecutor,
): Promise<number> {
  const [{ user_version: version }] = await transaction.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(version, MIGRATIONS.length);
  }
  if (version < MIGRATIONS.length) {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  }
  return version;
}
