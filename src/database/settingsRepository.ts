import type { Settings } from '../domain/entities';
import { areSettingsValid } from '../domain/settings';
import type { SettingsRepository } from './Repository';
import type { RepositoryContext } from './RepositoryContext';
import type { SqlExecutor } from './SqlDriver';
import { listColumns, updateSingleton, type StoredRow } from './tables';

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  const [row] = await executor.execute<StoredRow<Settings>>(
    `SELECT ${listColumns('settings')} FROM settings`,
  );
  return {
    ...row,
    reminderEnabled: row.reminderEnabled === 1,
    hideAnswers: row.hideAnswers === 1,
  };
}

export function createSettingsRepository({
  driver,
}: RepositoryContext): SettingsRepository {
  return {
    getSettings: () => readSettings(driver),

    updateSettings: changes =>
      driver.runTransaction(async transaction => {
        const settings = { ...(await readSettings(transaction)), ...changes };
        if (!areSettingsValid(settings)) {
          throw new Error(`changes are invalid: ${JSON.stringify(changes)}`);
        }
        await updateSingleton(transaction, 'settings', settings);
        return settings;
      }),
  };
}
