import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, showAlert } from '../../components/dialogs';
import {
  DownloadIcon,
  RotateCcwIcon,
  UploadIcon,
  UsersIcon,
} from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/ToastHost';
import { BackupFileError } from '../../export/BackupFileError';
import { createExportFileName } from '../../export/fileName';
import { useRepository } from '../../hooks/queries/useRepository';
import { useToday } from '../../hooks/queries/useToday';
import { useWrite } from '../../hooks/queries/useWrite';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { describeFileFailure } from '../../i18n/describeFileFailure';
import { deleteFileCopy } from '../../services/deleteFileCopy';
import { useServices } from '../../services/ServicesContext';
import { TimeSlicer } from '../../tasks/TimeSlicer';

export function DataRows(): ReactElement {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const repository = useRepository();
  const today = useToday();
  const { restoreBackup } = useRestoreBackup();
  const reset = useWrite(() => repository.resetProgress());

  async function shareBackup(): Promise<void> {
    const { serializeBackup } = await import('../../export/backupFile');
    const backup = await repository.createBackup();
    await sharing.shareTextFile({
      fileName: createExportFileName(
        t('backup.fileName', { date: today }),
        'json',
      ),
      mimeType: 'application/json',
      text: await serializeBackup(backup, new TimeSlicer()),
    });
  }

  async function pickAndRestoreBackup(): Promise<void> {
    const file = await files.pickFile('backup');
    if (!file) {
      return;
    }
    const closeLabel = t('common.ok');
    try {
      const { readPagelightFile } = await import('../../export/backupFile');
      const content = await readPagelightFile(file, new TimeSlicer());
      if (content.kind === 'backup') {
        await restoreBackup(content.backup);
      } else {
        showAlert({
          icon: UsersIcon,
          title: t('backup.sharedQuizTitle'),
          message: t('backup.sharedQuizMessage'),
          closeLabel,
        });
      }
    } catch (error) {
      if (!(error instanceof BackupFileError)) {
        throw error;
      }
      const failure = describeFileFailure(error, t);
      showAlert({ ...failure, isDestructive: true, closeLabel });
    } finally {
      deleteFileCopy(file);
    }
  }

  async function resetProgress(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: RotateCcwIcon,
      title: t('settings.resetTitle'),
      message: t('settings.resetMessage'),
      confirmLabel: t('settings.resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await reset.run()).isDone) {
      showToast('success', t('settings.resetDone'));
    }
  }

  const backupShare = useExclusiveAction(shareBackup, t('errors.export'));
  const restore = useExclusiveAction(
    pickAndRestoreBackup,
    t('errors.openFile'),
  );
  return (
    <RowGroup>
      <ListRow
        icon={DownloadIcon}
        title={t('backup.create')}
        isBusy={backupShare.isPending}
        onPress={backupShare.run}
      />
      <ListRow
        icon={UploadIcon}
        title={t('backup.restore')}
        isBusy={restore.isPending}
        onPress={restore.run}
      />
      <ListRow
        icon={RotateCcwIcon}
        title={t('settings.reset')}
        isDestructive
        isBusy={reset.isPending}
        onPress={resetProgress}
      />
    </RowGroup>
  );
}
