import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { openRepository } from '../database/openRepository';
import { RepositoryContext } from '../hooks/queries/useRepository';
import { SETTINGS_QUERY_KEY } from '../hooks/queries/useSettings';
import { LaunchScreen } from '../screens/LaunchScreen';
import { useServices } from '../services/ServicesContext';
import { AppearanceProvider } from './AppearanceProvider';
import { AppShell } from './AppShell';

/** Opens the database and reads the settings, then shows the app. */
export function LaunchGate(): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const defaultLanguage = services.locale.getPreferredLanguage();
  const launch = useQuery({
    queryKey: ['repository'],
    staleTime: 'static',
    queryFn: async () => {
      const repository = await openRepository({
        driver: await services.openDatabase(),
        getCurrentTime: services.getCurrentTime,
        createId: services.createId,
        defaultLanguage,
      });
      const settings = await repository.getSettings();
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
      return repository;
    },
  });

  if (!launch.data) {
    return (
      <AppearanceProvider language={defaultLanguage} themeMode="system">
        <LaunchScreen error={launch.error} onRetry={launch.refetch} />
      </AppearanceProvider>
    );
  }
  return (
    <RepositoryContext value={launch.data}>
      <AppShell />
    </RepositoryContext>
  );
}
