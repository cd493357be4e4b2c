import type { Backup } from '../domain/backup';
import type {
  Attempt,
  AttemptMode,
  GeneratedQuestion,
  LocalDate,
  Progress,
  Question,
  QuestionDraft,
  Quiz,
  QuizWithQuestions,
  ReviewSchedule,
  Settings,
  Timestamp,
} from '../domain/entities';

export interface QuizSummary extends Quiz {
  questionCount: number;
}

export interface NewQuiz
  extends Pick<
    Quiz,
    'title' | 'sourceFileName' | 'sourceType' | 'contentLanguage'
  > {
  questions: (GeneratedQuestion &
    Partial<Pick<Question, 'explanation' | 'edited'>>)[];
}

export interface QuizRepository {
  /** Most recently created or studied first. */
  listQuizzes(): Promise<QuizSummary[]>;
  getQuiz(quizId: string): Promise<QuizWithQuestions | null>;
  /** Resolves with the new quiz's id. */
  createQuiz(quiz: NewQuiz): Promise<string>;
  renameQuiz(quizId: string, title: string): Promise<void>;
  deleteQuiz(quizId: string): Promise<void>;
  saveQuestion(quizId: string, draft: QuestionDraft): Promise<Question>;
  /** Rejects for the last question of a quiz. */
  deleteQuestion(questionId: string): Promise<void>;
}

export interface StartedAttempt {
  attemptId: string;
  /** A snapshot, in quiz order. */
  questions: Question[];
}

export interface AttemptOutcome {
  attempt: Attempt;
  /** Includes the attempt's XP and streak. */
  progress: Progress;
}

export interface AttemptRepository {
  /**
   * `missedQuestionIds` selects the questions of a `missed` attempt; deleted
   * ones are skipped. Rejects if no question remains.
   */
  startAttempt(request: {
    quizId: string;
    mode: AttemptMode;
    missedQuestionIds?: string[];
  }): Promise<StartedAttempt>;
  /** Also rates the question. A repeated answer to a question is ignored. */
  recordAnswer(answer: {
    attemptId: string;
    questionId: string;
    choiceId: string;
    correct: boolean;
  }): Promise<void>;
  /** A repeated call resolves with the stored outcome and awards nothing. */
  completeAttempt(attemptId: string): Promise<AttemptOutcome>;
  abandonAttempt(attemptId: string): Promise<void>;
}

export interface CardRatingReceipt {
  /** 0 or 1, after the daily cap. */
  xpEarned: number;
  questionId: string;
  quizId: string;
  isKnown: boolean;
  sessionId: string;
  /** The state before the rating, which `undoCardRating` restores. */
  previous: {
    cardsSeen: number;
    lastStudiedAt: Timestamp | null;
    progress: Progress;
    schedule: ReviewSchedule | null;
  };
}

export interface ReviewStatus {
  dueCount: number;
  /** Whether any question has a review schedule. */
  hasStudiedQuestions: boolean;
}

export interface FlashcardRepository {
  /**
   * Counts one sorted card: its session, XP, the streak and the schedule. The
   * cards of one visit to Flashcards share a `roundId`, which the caller creates.
   */
  rateCard(rating: {
    roundId: string;
    questionId: string;
    isKnown: boolean;
  }): Promise<CardRatingReceipt>;
  /** Reverts all effects of the most recent `rateCard`, once. */
  undoCardRating(receipt: CardRatingReceipt): Promise<void>;
  getReviewStatus(): Promise<ReviewStatus>;
  /** One round of due questions across all quizzes, most overdue first. */
  listDueQuestions(): Promise<Question[]>;
  /** One round of studied questions, weakest memory first. */
  listWeakestQuestions(): Promise<Question[]>;
}

export interface RecentAttempt extends Attempt {
  quizTitle: string;
}

export interface StudyHistory {
  /** Completed attempts on each of the last 14 local dates, oldest first. */
  dailyAttemptCounts: { date: LocalDate; count: number }[];
  /** The latest completed and abandoned attempts, newest first. */
  recentAttempts: RecentAttempt[];
}

export interface ProgressRepository {
  getProgress(): Promise<Progress>;
  getStudyHistory(): Promise<StudyHistory>;
  resetProgress(): Promise<void>;
}

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  /** Resolves with the complete updated settings. */
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
}

export interface RestoreSummary {
  addedQuizCount: number;
  addedQuestionCount: number;
  addedAttemptCount: number;
  /** Quizzes whose id is already in the library. */
  skippedQuizCount: number;
  changesProgress: boolean;
  /** True if the library is empty and the backup's settings differ. */
  restoresSettings: boolean;
}

export interface BackupRepository {
  createBackup(): Promise<Backup>;
  /** Resolves with what `restoreBackup` would do, and writes nothing. */
  previewRestore(backup: Backup): Promise<RestoreSummary>;
  restoreBackup(backup: Backup): Promise<RestoreSummary>;
}

/** Each write is one transaction: it applies whole or not at all. */
export interface Repository
  extends QuizRepository,
    AttemptRepository,
    FlashcardRepository,
    ProgressRepository,
    SettingsRepository,
    BackupRepository {}
