import {
  useMutation,
  useQueryClient,
  useSuspenseQuery,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost';
import type { Settings } from '../../domain/entities';
import { logError } from '../../services/logError';
import { useRepository } from './useRepository';

export const SETTINGS_QUERY_KEY = ['settings'];

/** Never suspends: the launch caches the settings before any screen renders. */
export function useSettings(): Settings {
  const repository = useRepository();
  return useSuspenseQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => repository.getSettings(),
  }).data;
}

/** Applies a change at once, and reverts it if the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const repository = useRepository();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) =>
      repository.updateSettings(changes),
    onMutate: async changes => {
      await queryClient.cancelQueries({ queryKey: SETTINGS_QUERY_KEY });
      queryClient.setQueryData<Settings>(
        SETTINGS_QUERY_KEY,
        settings => settings && { ...settings, ...changes },
      );
    },
    onError: error => {
      logError('updateSettings', error);
      showToast('error', t('errors.write'));
      return queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY });
    },
  }).mutate;
}
