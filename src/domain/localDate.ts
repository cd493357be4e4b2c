import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from './entities';

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the first instant of `localDate` in the phone's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(
  localDate: LocalDate,
  dayCount: number,
): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}

/** A stored date of tomorrow counts as today: the learner has flown west. */
export function isCurrentDate(
  storedDate: LocalDate,
  today: LocalDate,
): boolean {
  return storedDate === today || storedDate === addLocalDays(today, 1);
}
