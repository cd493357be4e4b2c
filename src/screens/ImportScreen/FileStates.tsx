import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FileFailure } from '../../components/FileFailure';
import { Footer } from '../../components/Footer';
import { DatabaseIcon, FileTextIcon, UploadIcon } from '../../components/icons';
import { DocumentIllustration } from '../../components/illustrations/DocumentIllustration';
import { ScrollArea } from '../../components/ScrollArea';
import { Skeleton } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import type { Backup } from '../../domain/backup';
import { MAX_FILE_SIZE_BYTES, MAX_PAGE_COUNT } from '../../extraction/limits';
import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { formatFileSize } from '../../i18n/formatFileSize';
import { PrivacyLine } from './PrivacyLine';

interface FileStateProps {
  fileCard: ReactElement;
}

export function FilePrompt({
  isBusy,
  onPick,
}: {
  isBusy: boolean;
  onPick(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollArea>
        <StatusMessage
          illustration={<DocumentIllustration />}
          title={t('import.promptTitle')}
          message={t('import.promptMessage', {
            size: formatFileSize(MAX_FILE_SIZE_BYTES, t),
            pageCount: MAX_PAGE_COUNT,
          })}
        />
        <PrivacyLine />
      </ScrollArea>
      <Footer>
        <Button
          icon={FileTextIcon}
          label={t('import.chooseFile')}
          isBusy={isBusy}
          onPress={onPick}
        />
      </Footer>
    </>
  );
}

export function CheckingFile({ fileCard }: FileStateProps): ReactElement {
  return (
    <ScrollArea>
      {fileCard}
      <Skeleton heights={[52, 120, 52]} />
    </ScrollArea>
  );
}

export function RejectedFile({
  fileCard,
  error,
  onPick,
}: FileStateProps & { error: unknown; onPick(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollArea>
        {fileCard}
        <FileFailure error={error} />
      </ScrollArea>
      <Footer>
        <Button label={t('import.chooseAnother')} onPress={onPick} />
      </Footer>
    </>
  );
}

export function BackupPrompt({
  fileCard,
  backup,
}: FileStateProps & { backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restoreBackup, isRestoring } = useRestoreBackup();

  async function restoreAndLeave(): Promise<void> {
    if ((await restoreBackup(backup)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ScrollArea>
        {fileCard}
        <StatusMessage
          icon={DatabaseIcon}
          title={t('import.backupTitle')}
          message={t('import.backupMessage')}
        />
      </ScrollArea>
      <Footer>
        <Button
          icon={UploadIcon}
          label={t('backup.restore')}
          isBusy={isRestoring}
          onPress={restoreAndLeave}
        />
      </Footer>
    </>
  );
}
