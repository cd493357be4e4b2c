import { useTranslation } from 'react-i18next';
import { createDefaultTitle } from '../domain/title';
import type { TextExtractor } from '../extraction/TextExtractor';
import { getFailureCause } from '../i18n/describeFileFailure';
import type { LocalFile } from '../services/DeviceServices';
import { logError } from '../services/logError';
import { useServices } from '../services/ServicesContext';
import {
  discardImportDraft,
  updateImportDraft,
  useImportDraftStore,
  type FileContent,
} from '../store/importDraftStore';
import { TimeSlicer } from '../tasks/TimeSlicer';
import { useSettings } from './queries/useSettings';

async function inspectFile(
  file: LocalFile,
  textExtractor: TextExtractor,
): Promise<FileContent> {
  const slicer = new TimeSlicer();
  try {
    const backupFile = await import('../export/backupFile');
    if (await backupFile.isPagelightFile(file)) {
      return await backupFile.readPagelightFile(file, slicer);
    }
    const options = { fileName: file.name, slicer };
    const info = await textExtractor.inspectDocument(file, options);
    return { kind: 'document', info };
  } catch (error) {
    if (getFailureCause(error) === 'unexpected') {
      logError('inspectFile', error);
    }
    return { kind: 'rejected', error };
  }
}

/** Returns a function that makes a file the import draft and checks it. */
export function useLoadImportFile(): (file: LocalFile) => Promise<void> {
  const { t } = useTranslation();
  const { textExtractor } = useServices();
  const { defaultQuestionCount, uiLanguage } = useSettings();

  return async file => {
    // Changing the file keeps the options that the learner already chose.
    const previousDraft = useImportDraftStore.getState();
    const { questionCount, language } = previousDraft.file
      ? previousDraft
      : { questionCount: defaultQuestionCount, language: uiLanguage };
    discardImportDraft();
    updateImportDraft({ file, questionCount, language });

    const content = await inspectFile(file, textExtractor);
    if (useImportDraftStore.getState().file === file) {
      const title =
        content.kind === 'quiz'
          ? content.quiz.title
          : createDefaultTitle(file.name ?? t('import.defaultTitle'));
      updateImportDraft({ content, title });
    }
  };
}
