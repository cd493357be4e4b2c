import {
  calculateAttemptXp,
  calculateCardXp,
  calculateLevel,
  calculateScorePct,
  calculateXpIntoLevel,
  getScoreTier,
} from './scoring';

it.each([
  [8, 10, 80],
  [2, 3, 67],
  [1, 8, 13],
  [0, 5, 0],
])('scores %i of %i as %i percent', (correct, total, expected) => {
  expect(calculateScorePct(correct, total)).toBe(expected);
});

it('awards 10 XP for each correct answer and 20 for completing', () => {
  expect(calculateAttemptXp({ mode: 'full', correct: 8 })).toBe(100);
});

it('halves XP for a missed retry', () => {
  expect(calculateAttemptXp({ mode: 'missed', correct: 3 })).toBe(25);
});

it.each([
  [49, 1],
  [50, 0],
])('after %i card XP in a day, awards %i for a card', (dailyXp, expected) => {
  expect(calculateCardXp(dailyXp)).toBe(expected);
});

it.each([
  [0, 1],
  [199, 1],
  [200, 2],
  [420, 3],
])('puts %i XP at level %i', (totalXp, expected) => {
  expect(calculateLevel(totalXp)).toBe(expected);
});

it('counts XP from the start of the level', () => {
  expect(calculateXpIntoLevel(220)).toBe(20);
});

it.each([
  [90, 'excellent'],
  [89, 'strong'],
  [70, 'strong'],
  [69, 'keepGoing'],
  [50, 'keepGoing'],
  [49, 'tryFlashcards'],
])('puts %i percent in the %s tier', (scorePct, expected) => {
  expect(getScoreTier(scorePct)).toBe(expected);
});
