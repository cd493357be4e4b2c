import { mergeProgress } from './backup';

const EARLIER = {
  totalXp: 900,
  currentStreak: 8,
  longestStreak: 8,
  lastStudyDate: '2026-03-01',
};
const LATER = {
  totalXp: 100,
  currentStreak: 2,
  longestStreak: 3,
  lastStudyDate: '2026-03-09',
};

it.each([
  ['the phone', LATER, EARLIER],
  ['the backup', EARLIER, LATER],
])(
  'takes the higher totals, and the later streak from %s',
  (_name, current, restored) => {
    expect(mergeProgress(current, restored)).toEqual({
      totalXp: 900,
      currentStreak: 2,
      longestStreak: 8,
      lastStudyDate: '2026-03-09',
    });
  },
);

it('takes the longer streak when the dates are equal', () => {
  expect(
    mergeProgress(LATER, { ...EARLIER, lastStudyDate: '2026-03-09' })
      .currentStreak,
  ).toBe(8);
});
