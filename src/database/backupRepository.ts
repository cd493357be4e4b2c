import { mergeProgress, type Backup, type BackupQuiz } from '../domain/backup';
import type { Progress, Quiz, Settings } from '../domain/entities';
import { TimeSlicer } from '../tasks/TimeSlicer';
import { insertBackupQuiz, readBackupQuiz } from './backupRows';
import { readProgress } from './progressRepository';
import type { BackupRepository, RestoreSummary } from './Repository';
import type { RepositoryContext } from './RepositoryContext';
import { readSettings } from './settingsRepository';
import type { SqlExecutor } from './SqlDriver';
import { updateSingleton } from './tables';

interface RestorePlan {
  quizzes: BackupQuiz[];
  progress: Progress;
  settings: Settings;
  summary: RestoreSummary;
}

function haveDifferentFields<Row extends object>(
  first: Row,
  second: Row,
): boolean {
  const fields = Object.keys(first) as (keyof Row)[];
  return fields.some(field => first[field] !== second[field]);
}

async function planRestore(
  transaction: SqlExecutor,
  backup: Backup,
): Promise<RestorePlan> {
  const idRows = await transaction.execute<{ id: string }>(
    'SELECT id FROM quizzes',
  );
  const existingIds = new Set(idRows.map(row => row.id));
  const quizzes = backup.quizzes.filter(quiz => !existingIds.has(quiz.id));

  const currentProgress = await readProgress(transaction);
  const progress = mergeProgress(currentProgress, backup.progress);

  const currentSettings = await readSettings(transaction);
  // This phone may not have granted the notification permission.
  const settings =
    existingIds.size === 0
      ? { ...backup.settings, reminderEnabled: false }
      : currentSettings;

  const countAdded = (field: 'questions' | 'attempts'): number =>
    quizzes.reduce((count, quiz) => count + quiz[field].length, 0);
  const summary = {
    addedQuizCount: quizzes.length,
    addedQuestionCount: countAdded('questions'),
    addedAttemptCount: countAdded('attempts'),
    skippedQuizCount: backup.quizzes.length - quizzes.length,
    changesProgress: haveDifferentFields(currentProgress, progress),
    restoresSettings: haveDifferentFields(currentSettings, settings),
  };
  return { quizzes, progress, settings, summary };
}

export function createBackupRepository({
  driver,
  getCurrentTime,
}: RepositoryContext): BackupRepository {
  return {
    createBackup: () =>
      driver.runTransaction(async transaction => {
        const slicer = new TimeSlicer();
        const quizRows = await transaction.execute<Quiz>(
          'SELECT * FROM quizzes ORDER BY rowid',
        );
        const quizzes: BackupQuiz[] = [];
        for (const quiz of quizRows) {
          quizzes.push(await readBackupQuiz(transaction, quiz));
          await slicer.yieldIfExpired();
        }
        return {
          createdAt: getCurrentTime().toISOString(),
          settings: await readSettings(transaction),
          progress: await readProgress(transaction),
          quizzes,
        };
      }),

    previewRestore: backup =>
      driver.runTransaction(
        async transaction => (await planRestore(transaction, backup)).summary,
      ),

    restoreBackup: backup =>
      driver.runTransaction(async transaction => {
        const slicer = new TimeSlicer();
        const plan = await planRestore(transaction, backup);
        for (const quiz of plan.quizzes) {
          await insertBackupQuiz(transaction, quiz);
          await slicer.yieldIfExpired();
        }
        await updateSingleton(transaction, 'progress', plan.progress);
        await updateSingleton(transaction, 'settings', plan.settings);
        return plan.summary;
      }),
  };
}
