import { getVisibleStreak, recordStudyDate } from './streak';

const PROGRESS = {
  totalXp: 0,
  currentStreak: 3,
  longestStreak: 3,
  lastStudyDate: '2026-02-28',
};

describe('recordStudyDate', () => {
  it('starts at 1', () => {
    const initial = {
      totalXp: 0,
      currentStreak: 0,
      longestStreak: 0,
      lastStudyDate: null,
    };
    expect(recordStudyDate(initial, '2026-03-01').currentStreak).toBe(1);
  });

  it('changes nothing on the same date', () => {
    expect(recordStudyDate(PROGRESS, '2026-02-28')).toEqual(PROGRESS);
  });

  it('extends both streaks on the next date', () => {
    expect(recordStudyDate(PROGRESS, '2026-03-01')).toMatchObject({
      currentStreak: 4,
      longestStreak: 4,
      lastStudyDate: '2026-03-01',
    });
  });

  it('restarts after a missed date and keeps the longest streak', () => {
    expect(recordStudyDate(PROGRESS, '2026-03-02')).toMatchObject({
      currentStreak: 1,
      longestStreak: 3,
    });
  });

  it('treats a last study date of tomorrow as today', () => {
    expect(recordStudyDate(PROGRESS, '2026-02-27')).toEqual(PROGRESS);
  });

  it('restarts when the last study date is far in the future', () => {
    expect(recordStudyDate(PROGRESS, '2025-02-28')).toMatchObject({
      currentStreak: 1,
      lastStudyDate: '2025-02-28',
    });
  });
});

it.each([
  ['2026-02-27', 3],
  ['2026-02-28', 3],
  ['2026-03-01', 3],
  ['2026-03-02', 0],
])('on %s shows a streak from 2026-02-28 as %i', (today, expected) => {
  expect(getVisibleStreak(PROGRESS, today)).toBe(expected);
});
