import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useExclusiveAction,
  type ExclusiveAction,
} from '../../hooks/useExclusiveAction';
import { useLoadImportFile } from '../../hooks/useLoadImportFile';
import { deleteFileCopy } from '../../services/deleteFileCopy';
import { useServices } from '../../services/ServicesContext';

/** Opens the system picker. A cancelled pick leaves the draft as it is. */
export function usePickImportFile(): ExclusiveAction<void, void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const loadImportFile = useLoadImportFile();

  async function pickImportFile(): Promise<void> {
    const file = await files.pickFile('document');
    if (!file) {
      return;
    }
    // Copying a cloud file takes a while, and the learner can leave meanwhile.
    if (navigation.isFocused()) {
      await loadImportFile(file);
    } else {
      deleteFileCopy(file);
    }
  }

  return useExclusiveAction(pickImportFile, t('errors.openFile'));
}
