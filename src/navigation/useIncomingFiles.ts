import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useLoadImportFile } from '../hooks/useLoadImportFile';
import type { LocalFile } from '../services/DeviceServices';
import { logError } from '../services/logError';
import { useServices } from '../services/ServicesContext';
import { dismissDialog } from '../store/dialogStore';
import type { RootParams } from './routes';

/**
 * Opens Import with each file that arrives through "Open with". Import goes on
 * top of the stack, so a running attempt or an open editor stays beneath it.
 */
export function useIncomingFiles(
  navigation: NavigationContainerRef<RootParams>,
): void {
  const { t } = useTranslation();
  const { files } = useServices();
  const loadImportFile = useLoadImportFile();

  const handleFile = useEffectEvent((file: LocalFile) => {
    dismissDialog();
    navigation.navigate('Import', undefined, { pop: true });
    loadImportFile(file);
  });
  const handleError = useEffectEvent((error: unknown) => {
    logError('subscribeToIncomingFiles', error);
    showToast('error', t('errors.openFile'));
  });

  useEffect(() => {
    // The clean-up comes first, so that it cannot delete an incoming copy.
    const subscription = files
      .deleteTemporaryFiles()
      .catch(error => logError('deleteTemporaryFiles', error))
      .then(() => files.subscribeToIncomingFiles(handleFile, handleError));
    return () => {
      subscription.then(unsubscribe => unsubscribe());
    };
  }, [files]);
}
