import { setTimeZone } from '../../test/support/timeZone';
import { getNextReminderDate } from './reminderTime';

it.each([
  ['today before the time', '2026-03-10T19:29', '2026-03-10T19:30'],
  ['tomorrow at the time itself', '2026-03-10T19:30', '2026-03-11T19:30'],
  ['tomorrow after the time', '2026-12-31T23:00', '2027-01-01T19:30'],
  [
    'the same clock time after clocks go forward',
    '2026-03-28T20:00',
    '2026-03-29T19:30',
  ],
  [
    'the same clock time after clocks go back',
    '2026-10-24T20:00',
    '2026-10-25T19:30',
  ],
])('selects %s', (_name, now, expected) => {
  setTimeZone('Europe/Berlin');
  expect(getNextReminderDate('19:30', new Date(now))).toEqual(
    new Date(expected),
  );
});
