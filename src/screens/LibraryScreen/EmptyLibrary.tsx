import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SAMPLE_DOCUMENTS } from '../../assets/samples';
import { Button } from '../../components/Button';
import { PlusIcon } from '../../components/icons';
import { DocumentIllustration } from '../../components/illustrations/DocumentIllustration';
import { ScrollArea } from '../../components/ScrollArea';
import { StatusMessage } from '../../components/StatusMessage';
import { DEFAULT_QUESTION_COUNT } from '../../domain/limits';
import { createMemorySource } from '../../extraction/createMemorySource';
import { useSettings } from '../../hooks/queries/useSettings';
import { useTabBarInset } from '../../hooks/useBottomInset';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLoadImportFile } from '../../hooks/useLoadImportFile';
import type { RootNavigation } from '../../navigation/routes';
import { updateImportDraft } from '../../store/importDraftStore';

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { uiLanguage } = useSettings();
  const loadImportFile = useLoadImportFile();

  async function importSample(): Promise<void> {
    if (!navigation.isFocused()) {
      return;
    }
    const { title, text } = SAMPLE_DOCUMENTS[uiLanguage];
    await loadImportFile({
      ...createMemorySource(new TextEncoder().encode(text)),
      name: `${title}.txt`,
      deleteCopy: () => Promise.resolve(),
    });
    updateImportDraft({ questionCount: DEFAULT_QUESTION_COUNT });
    // Import goes beneath Generation Progress, where Cancel expects it.
    navigation.navigate('Import');
    navigation.navigate('Generation');
  }
  const sampleImport = useExclusiveAction(importSample, t('errors.openFile'));

  return (
    <ScrollArea contentContainerStyle={{ paddingBottom: useTabBarInset() }}>
      <StatusMessage
        illustration={<DocumentIllustration />}
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
      >
        <Button
          icon={PlusIcon}
          label={t('library.import')}
          onPress={() => navigation.navigate('Import')}
        />
        <Button
          variant="plain"
          label={t('library.trySample')}
          isBusy={sampleImport.isPending}
          onPress={sampleImport.run}
        />
      </StatusMessage>
    </ScrollArea>
  );
}
