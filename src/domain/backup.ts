import type {
  Attempt,
  Choice,
  FlashcardSession,
  Progress,
  Question,
  Quiz,
  ReviewSchedule,
  Settings,
  Timestamp,
} from './entities';

export interface BackupQuestion
  extends Omit<Question, 'quizId' | 'order' | 'choices'> {
  choices: Omit<Choice, 'questionId' | 'order'>[];
  schedule: ReviewSchedule | null;
}

/**
 * Answers outnumber all other rows, so they hold indexes in place of ids. An
 * index is null if its question or choice was deleted.
 */
export type BackupAnswer = [
  questionIndex: number | null,
  choiceIndex: number | null,
  correct: boolean,
];

export interface BackupAttempt extends Omit<Attempt, 'quizId' | 'status'> {
  status: 'completed' | 'abandoned';
  answers: BackupAnswer[];
}

export interface BackupQuiz extends Quiz {
  questions: BackupQuestion[];
  attempts: BackupAttempt[];
  flashcardSessions: Omit<FlashcardSession, 'quizId'>[];
}

/** Everything that the app stores. */
export interface Backup {
  createdAt: Timestamp;
  settings: Settings;
  progress: Progress;
  quizzes: BackupQuiz[];
}

function selectLaterStreak(first: Progress, second: Progress): Progress {
  if (first.lastStudyDate === second.lastStudyDate) {
    return first.currentStreak >= second.currentStreak ? first : second;
  }
  return (first.lastStudyDate ?? '') > (second.lastStudyDate ?? '')
    ? first
    : second;
}

export function mergeProgress(current: Progress, restored: Progress): Progress {
  const { currentStreak, lastStudyDate } = selectLaterStreak(current, restored);
  return {
    totalXp: Math.max(current.totalXp, restored.totalXp),
    currentStreak,
    longestStreak: Math.max(current.longestStreak, restored.longestStreak),
    lastStudyDate,
  };
}
