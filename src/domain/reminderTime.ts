import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

/** Returns the first occurrence of the local `HH:mm` time after `now`. */
export function getNextReminderDate(time: string, now: Date): Date {
  const [hours, minutes] = time.split(':').map(Number);
  const timeOfDay = { hours, minutes, seconds: 0, milliseconds: 0 };
  const todayOccurrence = set(now, timeOfDay);
  return todayOccurrence > now
    ? todayOccurrence
    : set(addDays(now, 1), timeOfDay);
}
