import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BellIcon, ClockIcon, ListOrderedIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Stepper } from '../../components/Stepper';
import { Toggle } from '../../components/Toggle';
import {
  MAX_REQUESTED_QUESTION_COUNT,
  MIN_REQUESTED_QUESTION_COUNT,
} from '../../domain/limits';
import {
  useSettings,
  useUpdateSettings,
} from '../../hooks/queries/useSettings';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { useReminderHintStore } from '../../store/reminderHintStore';
import { useTheme } from '../../theme/ThemeProvider';

export function StudyRows(): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { reminders, TimePicker } = useServices();
  const { formatTime } = useFormatters();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const isHintVisible = useReminderHintStore(hint => hint.isVisible);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  async function switchReminder(isOn: boolean): Promise<void> {
    const isDenied = isOn && !(await reminders.requestPermission());
    useReminderHintStore.setState({ isVisible: isDenied });
    updateSettings({ reminderEnabled: isOn && !isDenied });
  }
  const reminderSwitch = useExclusiveAction(
    switchReminder,
    t('errors.reminder'),
  );
  const systemSettings = useExclusiveAction(
    reminders.openSystemSettings,
    t('errors.systemSettings'),
  );

  return (
    <>
      <RowGroup>
        <ListRow icon={ListOrderedIcon} title={t('settings.questionCount')}>
          <Stepper
            label={t('settings.questionCount')}
            value={settings.defaultQuestionCount}
            min={MIN_REQUESTED_QUESTION_COUNT}
            max={MAX_REQUESTED_QUESTION_COUNT}
            onChange={count => updateSettings({ defaultQuestionCount: count })}
          />
        </ListRow>
        <ListRow icon={BellIcon} title={t('settings.reminder')}>
          <Toggle
            label={t('settings.reminder')}
            isOn={settings.reminderEnabled}
            onChange={reminderSwitch.run}
          />
        </ListRow>
        {settings.reminderEnabled && (
          <ListRow
            icon={ClockIcon}
            title={t('settings.reminderTime')}
            subtitle={formatTime(settings.reminderTime)}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
      </RowGroup>
      {isHintVisible && (
        <Notice
          icon={BellIcon}
          title={t('reminder.deniedTitle')}
          message={t('reminder.deniedMessage')}
        >
          <Button
            variant="secondary"
            label={t('reminder.openSettings')}
            onPress={systemSettings.run}
          />
        </Notice>
      )}
      <TimePicker
        isVisible={isPickerVisible}
        time={settings.reminderTime}
        language={settings.uiLanguage}
        isDarkTheme={isDark}
        confirmLabel={t('common.ok')}
        cancelLabel={t('common.cancel')}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={reminderTime => {
          setIsPickerVisible(false);
          updateSettings({ reminderTime });
        }}
      />
    </>
  );
}
