import type { LocalDate, Progress } from './entities';
import { countDaysBetween, isCurrentDate } from './localDate';

const MIN_STREAK_CARD_COUNT = 5;

/** Returns `progress` after a qualifying activity on `today`. */
export function recordStudyDate(
  progress: Progress,
  today: LocalDate,
): Progress {
  const { lastStudyDate } = progress;
  if (lastStudyDate !== null && isCurrentDate(lastStudyDate, today)) {
    return progress;
  }
  const studiedYesterday =
    lastStudyDate !== null && countDaysBetween(lastStudyDate, today) === 1;
  const currentStreak = studiedYesterday ? progress.currentStreak + 1 : 1;
  return {
    ...progress,
    currentStreak,
    longestStreak: Math.max(progress.longestStreak, currentStreak),
    lastStudyDate: today,
  };
}

export function getVisibleStreak(progress: Progress, today: LocalDate): number {
  const { lastStudyDate, currentStreak } = progress;
  const isBroken =
    lastStudyDate === null || countDaysBetween(lastStudyDate, today) > 1;
  return isBroken ? 0 : currentStreak;
}

/**
 * A round qualifies on the date of its 5th card. If it continues past
 * midnight, the new date needs 5 cards of its own.
 */
export function isQualifyingRound(cardCounts: {
  total: number;
  today: number;
}): boolean {
  return (
    cardCounts.total === MIN_STREAK_CARD_COUNT ||
    cardCounts.today >= MIN_STREAK_CARD_COUNT
  );
}
