import { useTranslation } from 'react-i18next';
import { confirmAction, showAlert } from '../components/dialogs';
import { CircleCheckIcon, UploadIcon } from '../components/icons';
import { showToast } from '../components/ToastHost';
import type { RestoreSummary } from '../database/Repository';
import type { Backup } from '../domain/backup';
import type { Translate } from '../i18n/createI18n';
import { useWrite } from './queries/useWrite';

function describeRestore(summary: RestoreSummary, t: Translate): string {
  const { addedQuizCount, skippedQuizCount } = summary;
  const sentences = [
    addedQuizCount > 0 &&
      t('backup.adds', {
        quizzes: t('library.quizCount', { count: addedQuizCount }),
        questions: t('quiz.questionCount', {
          count: summary.addedQuestionCount,
        }),
        attempts: t('progress.attemptCount', {
          count: summary.addedAttemptCount,
        }),
      }),
    skippedQuizCount > 0 && t('backup.skips', { count: skippedQuizCount }),
    summary.changesProgress && t('backup.raisesProgress'),
    summary.restoresSettings && t('backup.restoresSettings'),
    t('backup.losesNothing'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/**
 * Says what a backup would add and applies it on confirmation. `restoreBackup`
 * resolves with whether it was applied.
 */
export function useRestoreBackup(): {
  restoreBackup(backup: Backup): Promise<boolean>;
  isRestoring: boolean;
} {
  const { t } = useTranslation();
  const restore = useWrite(async (repository, backup: Backup) => {
    const summary = await repository.previewRestore(backup);
    const message = describeRestore(summary, t);
    const hasChanges =
      summary.addedQuizCount > 0 ||
      summary.changesProgress ||
      summary.restoresSettings;
    if (!hasChanges) {
      await showAlert({
        title: t('backup.nothingNew'),
        message,
        icon: CircleCheckIcon,
        closeLabel: t('common.ok'),
      });
      return false;
    }
    const isConfirmed = await confirmAction({
      title: t('backup.confirmTitle'),
      message,
      icon: UploadIcon,
      confirmLabel: t('backup.restore'),
    });
    if (isConfirmed) {
      await repository.restoreBackup(backup);
      showToast('success', t('backup.restored'));
    }
    return isConfirmed === true;
  });

  return {
    async restoreBackup(backup) {
      const result = await restore.run(backup);
      return result.isDone && result.value;
    },
    isRestoring: restore.isPending,
  };
}
