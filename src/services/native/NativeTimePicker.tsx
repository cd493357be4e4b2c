import { format } from 'date-fns/format';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { setTimeOfDay } from '../../domain/reminderTime';
import type { TimePickerProps } from '../DeviceServices';
import { localeService } from './localeService';

export function NativeTimePicker({
  isVisible,
  time,
  language,
  isDarkTheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  // A changed `date` reopens the dialog on Android.
  const date = useMemo(() => setTimeOfDay(new Date(), time), [time]);

  const platformProps =
    Platform.OS === 'ios'
      ? {
          confirmTextIOS: confirmLabel,
          cancelTextIOS: cancelLabel,
          // The region decides between the 12-hour and the 24-hour wheel.
          locale: `${language}_${localeService.getCountryCode()}`,
          isDarkModeEnabled: isDarkTheme,
          themeVariant: isDarkTheme ? ('dark' as const) : ('light' as const),
        }
      : {
          positiveButton: { label: confirmLabel },
          negativeButton: { label: cancelLabel },
          is24Hour: localeService.uses24HourClock(),
        };

  return (
    <DateTimePickerModal
      {...platformProps}
      mode="time"
      date={date}
      isVisible={isVisible}
      onConfirm={selectedDate => onConfirm(format(selectedDate, 'HH:mm'))}
      onCancel={onCancel}
    />
  );
}
