import type { Language } from '../domain/entities';
import { createDefaultSettings } from '../domain/settings';
import {
  abandonInterruptedAttempts,
  createAttemptRepository,
} from './attemptRepository';
import { createBackupRepository } from './backupRepository';
import { createFlashcardRepository } from './flashcardRepository';
import { applyMigrations } from './migrations/applyMigrations';
import { createProgressRepository } from './progressRepository';
import { createQuizRepository } from './quizRepository';
import type { Repository } from './Repository';
import type { RepositoryContext } from './RepositoryContext';
import { createSettingsRepository } from './settingsRepository';
import { insertRows } from './tables';

/** With SQLite's default of 2 MB, a large restore rereads its indexes constantly. */
const PAGE_CACHE_SIZE_KIB = 32 * 1024;

export interface RepositoryOptions extends RepositoryContext {
  /** The interface language of a new database. */
  defaultLanguage: Language;
}

/**
 * Rejects with `NewerDatabaseError` or the driver's error, and then leaves the
 * database as it was.
 */
export async function openRepository({
  defaultLanguage,
  ...context
}: RepositoryOptions): Promise<Repository> {
  // Overwrites deleted rows, so that a deleted quiz leaves no text in the file.
  await context.driver.execute('PRAGMA secure_delete = ON');
  await context.driver.execute(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KIB}`);
  await context.driver.runTransaction(async transaction => {
    const previousVersion = await applyMigrations(transaction);
    if (previousVersion === 0) {
      const settings = createDefaultSettings(defaultLanguage);
      await insertRows(transaction, 'settings', [settings]);
    }
    await abandonInterruptedAttempts(transaction);
  });
  return {
    ...createQuizRepository(context),
    ...createAttemptRepository(context),
    ...createFlashcardRepository(context),
    ...createProgressRepository(context),
    ...createSettingsRepository(context),
    ...createBackupRepository(context),
  };
}
