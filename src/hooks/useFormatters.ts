import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Timestamp } from '../domain/entities';
import { parseLocalDate } from '../domain/localDate';
import { useServices } from '../services/ServicesContext';
import { useToday } from './queries/useToday';

export interface Formatters {
  /** Day, month and year. */
  formatDate(timestamp: Timestamp): string;
  /** "Today", "Yesterday", or a date whose year is omitted if current. */
  formatRelativeDate(timestamp: Timestamp): string;
  formatDayAndMonth(date: Date): string;
  formatWeekdayInitial(date: Date): string;
  /** `time` is 24-hour `HH:mm`. */
  formatTime(time: string): string;
}

/** Date formats for the interface language and the phone's region. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { locale } = useServices();
  const today = useToday();

  return useMemo(() => {
    const languageTag = `${i18n.language}-${locale.getCountryCode()}`;
    const format = (date: Date, options: Intl.DateTimeFormatOptions): string =>
      date.toLocaleString(languageTag, options);
    const formatDayAndMonth = (date: Date): string =>
      format(date, { day: 'numeric', month: 'short' });
    const formatDate = (timestamp: Timestamp): string =>
      format(new Date(timestamp), {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
      });

    return {
      formatDate,
      formatDayAndMonth,
      formatWeekdayInitial: date => format(date, { weekday: 'narrow' }),
      formatRelativeDate: timestamp => {
        const date = new Date(timestamp);
        const todayDate = parseLocalDate(today);
        const elapsedDayCount = differenceInCalendarDays(todayDate, date);
        if (elapsedDayCount === 0) {
          return t('common.today');
        }
        if (elapsedDayCount === 1) {
          return t('common.yesterday');
        }
        return date.getFullYear() === todayDate.getFullYear()
          ? formatDayAndMonth(date)
          : formatDate(timestamp);
      },
      formatTime: time =>
        locale.uses24HourClock()
          ? time
          : format(new Date(`1970-01-01T${time}:00Z`), {
              hour: 'numeric',
              minute: '2-digit',
              hour12: true,
              timeZone: 'UTC',
            }),
    };
  }, [i18n.language, locale, t, today]);
}
