import { setTimeZone } from '../../test/support/timeZone';
import {
  addLocalDays,
  countDaysBetween,
  parseLocalDate,
  toLocalDate,
} from './localDate';

it.each([
  ['Pacific/Auckland', '2026-03-11'],
  ['America/Los_Angeles', '2026-03-10'],
])('takes the date of an instant in %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(toLocalDate(new Date('2026-03-10T20:00:00Z'))).toBe(expected);
});

it('parses a date as local midnight', () => {
  setTimeZone('America/New_York');
  expect(parseLocalDate('2026-01-15').toISOString()).toBe(
    '2026-01-15T05:00:00.000Z',
  );
});

it('keeps a date whose midnight daylight saving skips', () => {
  setTimeZone('America/Santiago');
  expect(toLocalDate(parseLocalDate('2026-09-06'))).toBe('2026-09-06');
});

it('adds a calendar day across a 25-hour day', () => {
  setTimeZone('Europe/Berlin');
  expect(addLocalDays('2026-10-25', 1)).toBe('2026-10-26');
});

it('counts a 23-hour day as one day', () => {
  setTimeZone('Europe/Berlin');
  expect(countDaysBetween('2026-03-29', '2026-03-30')).toBe(1);
});
