import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useExclusiveAction, type ExclusiveAction } from './useExclusiveAction';
import { useLoadImportFile } from './useLoadImportFile';

/** Opens the system picker. A cancelled pick leaves the draft as it is. */
export function usePickImportFile(): ExclusiveAction<void, void> {
  const { t } = useTranslation();
  const { files } = useServices();
  const loadImportFile = useLoadImportFile();

  async function pickImportFile(): Promise<void> {
    const file = await files.pickFile('document');
    if (file) {
      await loadImportFile(file);
    }
  }

  return useExclusiveAction(pickImportFile, t('errors.openFile'));
}
