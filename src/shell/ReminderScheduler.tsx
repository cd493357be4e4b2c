import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { getNextReminderDate } from '../domain/reminderTime';
import { useSettings, useUpdateSettings } from '../hooks/queries/useSettings';
import { useOnForeground } from '../hooks/useOnForeground';
import { logError } from '../services/logError';
import { useServices } from '../services/ServicesContext';
import { useReminderHintStore } from '../store/reminderHintStore';

/**
 * Keeps the scheduled notification equal to the settings. It also runs on every
 * foreground, because the permission and the time zone can change meanwhile.
 */
export function ReminderScheduler(): null {
  const { t } = useTranslation();
  const { reminders, getCurrentTime } = useServices();
  const { reminderEnabled, reminderTime, uiLanguage } = useSettings();
  const updateSettings = useUpdateSettings();

  async function applyReminderSettings(): Promise<void> {
    if (!reminderEnabled) {
      await reminders.cancelReminder();
    } else if (await reminders.hasPermission()) {
      useReminderHintStore.setState({ isVisible: false });
      await reminders.scheduleReminder({
        firstTriggerAt: getNextReminderDate(reminderTime, getCurrentTime()),
        title: t('reminder.title'),
        body: t('reminder.body'),
        channelName: t('settings.reminder'),
      });
    } else if (!useReminderHintStore.getState().isVisible) {
      // Only once: a failed write restores the setting, which runs this again.
      updateSettings({ reminderEnabled: false });
      useReminderHintStore.setState({ isVisible: true });
      showToast('error', t('reminder.revoked'));
    }
  }

  function synchronizeReminder(): void {
    applyReminderSettings().catch(error => {
      logError('applyReminderSettings', error);
      showToast('error', t('errors.reminder'));
    });
  }

  const handleSettingsChange = useEffectEvent(synchronizeReminder);
  useEffect(
    () => handleSettingsChange(),
    [reminderEnabled, reminderTime, uiLanguage],
  );
  useOnForeground(synchronizeReminder);
  return null;
}
