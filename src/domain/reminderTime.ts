import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

/** Returns the local date of `date` at the 24-hour `HH:mm` `time`. */
export function setTimeOfDay(date: Date, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Returns the first occurrence of the local `HH:mm` time after `now`. */
export function getNextReminderDate(time: string, now: Date): Date {
  const todayOccurrence = setTimeOfDay(now, time);
  return todayOccurrence > now
    ? todayOccurrence
    : setTimeOfDay(addDays(now, 1), time);
}
