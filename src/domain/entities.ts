export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SOURCE_TYPES = ['pdf', 'docx', 'txt'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

/** Marks the position of the answer in a stem. */
export const BLANK = '____';

/** ISO 8601 instant in UTC. */
export type Timestamp = string;

/** Calendar date in the phone's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export interface Quiz {
  id: string;
  title: string;
  sourceFileName: string;
  sourceType: SourceType;
  contentLanguage: Language;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  lastStudiedAt: Timestamp | null;
  bestScorePct: number | null;
}

export interface Choice {
  id: string;
  questionId: string;
  text: string;
  isCorrect: boolean;
  order: number;
}

export interface Question {
  id: string;
  quizId: string;
  order: number;
  stem: string;
  explanation: string;
  sourceSentence: string;
  /** 1-based PDF page; null for other formats and for added questions. */
  sourcePage: number | null;
  edited: boolean;
  choices: Choice[];
}

export interface QuizWithQuestions extends Quiz {
  questions: Question[];
}

export interface GeneratedQuestion {
  stem: string;
  choices: Pick<Choice, 'text' | 'isCorrect'>[];
  sourceSentence: string;
  sourcePage: number | null;
}

/** The editable fields of a question. `id` is null until the row is saved. */
export interface QuestionDraft {
  id: string | null;
  stem: string;
  explanation: string;
  choices: { id: string | null; text: string; isCorrect: boolean }[];
}

export type AttemptMode = 'full' | 'missed';

export interface Attempt {
  id: string;
  quizId: string;
  mode: AttemptMode;
  startedAt: Timestamp;
  finishedAt: Timestamp | null;
  status: 'in_progress' | 'completed' | 'abandoned';
  correct: number;
  total: number;
  xpEarned: number;
}

export interface AttemptAnswer {
  attemptId: string;
  /** Null after the question is deleted. */
  questionId: string | null;
  /** Null after the choice is deleted. */
  choiceId: string | null;
  correct: boolean;
}

export interface FlashcardSession {
  id: string;
  quizId: string;
  /** Shared by the sessions of one visit to Flashcards. */
  roundId: string;
  startedAt: Timestamp;
  localDate: LocalDate;
  cardsSeen: number;
  known: number;
  xpEarned: number;
}

export interface Progress {
  totalXp: number;
  currentStreak: number;
  longestStreak: number;
  lastStudyDate: LocalDate | null;
}

export interface Settings {
  uiLanguage: Language;
  themeMode: ThemeMode;
  defaultQuestionCount: number;
  reminderEnabled: boolean;
  /** 24-hour `HH:mm`. */
  reminderTime: string;
  hideAnswers: boolean;
}

/** The FSRS memory state of a question that has been rated at least once. */
export interface ReviewSchedule {
  /** Days after which the probability of recall falls to 90%. */
  stability: number;
  /** In 1..10. */
  difficulty: number;
  lastRatedDate: LocalDate;
  dueDate: LocalDate;
}
