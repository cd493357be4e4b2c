import type { Attempt } from './entities';

export const XP_PER_LEVEL = 200;
const XP_PER_CORRECT_ANSWER = 10;
const COMPLETION_XP = 20;
const XP_PER_CARD = 1;
const MAX_DAILY_CARD_XP_PER_QUIZ = 50;

const MIN_EXCELLENT_PCT = 90;
const MIN_STRONG_PCT = 70;
const MIN_KEEP_GOING_PCT = 50;

export type ScoreTier = 'excellent' | 'strong' | 'keepGoing' | 'tryFlashcards';

export function calculateScorePct(correct: number, total: number): number {
  return total === 0 ? 0 : Math.round((100 * correct) / total);
}

export function calculateAttemptXp({
  mode,
  correct,
}: Pick<Attempt, 'mode' | 'correct'>): number {
  const fullXp = XP_PER_CORRECT_ANSWER * correct + COMPLETION_XP;
  return mode === 'missed' ? Math.floor(fullXp / 2) : fullXp;
}

/** `dailyCardXp` is what the quiz's cards have earned on this local date. */
export function calculateCardXp(dailyCardXp: number): number {
  return dailyCardXp < MAX_DAILY_CARD_XP_PER_QUIZ ? XP_PER_CARD : 0;
}

export function calculateLevel(totalXp: number): number {
  return Math.floor(totalXp / XP_PER_LEVEL) + 1;
}

export function calculateXpIntoLevel(totalXp: number): number {
  return totalXp % XP_PER_LEVEL;
}

export function getScoreTier(scorePct: number): ScoreTier {
  if (scorePct >= MIN_EXCELLENT_PCT) {
    return 'excellent';
  }
  if (scorePct >= MIN_STRONG_PCT) {
    return 'strong';
  }
  return scorePct >= MIN_KEEP_GOING_PCT ? 'keepGoing' : 'tryFlashcards';
}
