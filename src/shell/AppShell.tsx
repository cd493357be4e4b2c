import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { DialogHost } from '../components/DialogHost';
import { ToastHost } from '../components/ToastHost';
import { useSettings } from '../hooks/queries/useSettings';
import { useRefreshOnDateChange } from '../hooks/queries/useToday';
import { RootNavigator } from '../navigation/RootNavigator';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { useServices } from '../services/ServicesContext';
import { dismissDialog } from '../store/dialogStore';
import { AppearanceProvider } from './AppearanceProvider';
import { ReminderScheduler } from './ReminderScheduler';

export function AppShell(): ReactElement {
  const services = useServices();
  const { uiLanguage, themeMode } = useSettings();
  useEffect(() => services.applyThemeMode(themeMode), [services, themeMode]);
  useRefreshOnDateChange();
  return (
    <AppearanceProvider language={uiLanguage} themeMode={themeMode}>
      <ErrorBoundary FallbackComponent={RecoveryScreen} onError={dismissDialog}>
        <DialogHost>
          <RootNavigator />
        </DialogHost>
      </ErrorBoundary>
      <ToastHost />
      <ReminderScheduler />
    </AppearanceProvider>
  );
}
