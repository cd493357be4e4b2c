import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { RootScreenProps } from '../../navigation/routes';
import {
  discardImportDraft,
  useImportDraftStore,
} from '../../store/importDraftStore';
import { DocumentForm } from './DocumentForm';
import { FileCard } from './FileCard';
import {
  BackupPrompt,
  CheckingFile,
  FilePrompt,
  RejectedFile,
} from './FileStates';
import { SharedQuizForm } from './SharedQuizForm';
import { usePickImportFile } from './usePickImportFile';

export function ImportScreen({
  route,
}: RootScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const file = useImportDraftStore(draft => draft.file);
  const content = useImportDraftStore(draft => draft.content);
  const picker = usePickImportFile();
  useEffect(() => discardImportDraft, []);

  // Each request from Generation Progress arrives as a new `params` object.
  const openPicker = useEffectEvent(picker.run);
  useEffect(() => {
    if (route.params?.shouldOpenPicker) {
      openPicker();
    }
  }, [route.params]);

  function renderContent(): ReactElement {
    if (!file) {
      return <FilePrompt isBusy={picker.isPending} onPick={picker.run} />;
    }
    const fileCard = (
      <FileCard
        file={file}
        content={content}
        isBusy={picker.isPending}
        onChange={picker.run}
      />
    );
    switch (content.kind) {
      case 'checking':
        return <CheckingFile fileCard={fileCard} />;
      case 'rejected':
        return (
          <RejectedFile
            fileCard={fileCard}
            error={content.error}
            onPick={picker.run}
          />
        );
      case 'document':
        return (
          <DocumentForm
            fileCard={fileCard}
            pageCount={content.info.pageCount}
          />
        );
      case 'quiz':
        return <SharedQuizForm fileCard={fileCard} quiz={content.quiz} />;
      case 'backup':
        return <BackupPrompt fileCard={fileCard} backup={content.backup} />;
    }
  }

  return (
    <Screen>
      <TopBar title={t('import.title')} />
      {renderContent()}
    </Screen>
  );
}
