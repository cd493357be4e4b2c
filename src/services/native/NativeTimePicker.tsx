import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { TimePickerProps } from '../DeviceServices';
import { localeService } from './localeService';

function convertTimeToDate(time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(new Date(), { hours, minutes });
}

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
  const date = useMemo(() => convertTimeToDate(time), [time]);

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
