import { setTimeZone } from '../../test/support/timeZone';
import { scheduleNextReview } from './reviewSchedule';

const KNOWN = scheduleNextReview(null, true, '2026-03-10');

it('schedules a missed new question for the next day', () => {
  expect(scheduleNextReview(null, false, '2026-03-10').dueDate).toBe(
    '2026-03-11',
  );
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'schedules a known new question 3 days later in %s',
  timeZone => {
    setTimeZone(timeZone);
    expect(scheduleNextReview(null, true, '2026-03-10').dueDate).toBe(
      '2026-03-13',
    );
  },
);

it('ignores a second rating on the same date', () => {
  expect(scheduleNextReview(KNOWN, false, '2026-03-10')).toEqual(KNOWN);
});

it('ignores a rating after travel back to the previous date', () => {
  expect(scheduleNextReview(KNOWN, false, '2026-03-09')).toEqual(KNOWN);
});

it('accepts a rating after the clock was corrected by a year', () => {
  expect(scheduleNextReview(KNOWN, false, '2025-03-10').dueDate).toBe(
    '2025-03-11',
  );
});
