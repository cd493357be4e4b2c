import { createEmptyCard, fsrs, Rating, State, type Card } from 'ts-fsrs';
import type { LocalDate, ReviewSchedule } from './entities';
import { addLocalDays, isCurrentDate } from './localDate';

const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });

/** ts-fsrs counts UTC days, so it receives each local date as a UTC midnight. */
function toUtcMidnight(localDate: LocalDate): Date {
  return new Date(`${localDate}T00:00:00Z`);
}

function createCard(schedule: ReviewSchedule | null, today: LocalDate): Card {
  const emptyCard = createEmptyCard(toUtcMidnight(today));
  if (schedule === null) {
    return emptyCard;
  }
  const { stability, difficulty, lastRatedDate } = schedule;
  return {
    ...emptyCard,
    state: State.Review,
    stability,
    difficulty,
    // ts-fsrs rejects a future review, which a corrected clock leaves behind.
    last_review: toUtcMidnight(lastRatedDate < today ? lastRatedDate : today),
  };
}

/**
 * Returns the schedule after a rating on `today`. `schedule` is null for an
 * unstudied question. Only the first rating of a local date counts.
 */
export function scheduleNextReview(
  schedule: ReviewSchedule | null,
  isRecalled: boolean,
  today: LocalDate,
): ReviewSchedule {
  if (schedule !== null && isCurrentDate(schedule.lastRatedDate, today)) {
    return schedule;
  }
  const { card } = scheduler.next(
    createCard(schedule, today),
    toUtcMidnight(today),
    isRecalled ? Rating.Good : Rating.Again,
  );
  return {
    stability: card.stability,
    difficulty: card.difficulty,
    lastRatedDate: today,
    dueDate: addLocalDays(today, card.scheduled_days),
  };
}
