import { S_MAX, S_MIN } from 'ts-fsrs';
import { z } from 'zod';
import type { NewQuiz } from '../database/Repository';
import type { Backup, BackupAttempt, BackupQuiz } from '../domain/backup';
import { LANGUAGES, SOURCE_TYPES, THEME_MODES } from '../domain/entities';
import {
  validateQuestionDraft,
  type QuestionContent,
} from '../domain/questionValidation';
import { areSettingsValid } from '../domain/settings';
import { cleanText } from '../domain/text';
import { validateTitle } from '../domain/title';

/** A backup whose quizzes have not been validated yet. */
type BackupOutline = Omit<Backup, 'quizzes'> & { quizzes: unknown[] };

const id = z.string().regex(/^[!-~]{1,100}$/);
const text = z.string().overwrite(cleanText);
const count = z.int().nonnegative();
// One fixed format, because the database compares timestamps as text.
const timestamp = z.iso.datetime({ precision: 3 });
const localDate = z.iso.date();

function isValidQuestion(question: QuestionContent): boolean {
  return validateQuestionDraft(question) === null;
}

const choiceFields = { text, isCorrect: z.boolean() };

const questionFields = {
  stem: text,
  explanation: text,
  sourceSentence: text,
  sourcePage: z.int().positive().nullable(),
  edited: z.boolean(),
};

const quizFields = {
  title: text.refine(title => validateTitle(title) === null),
  sourceFileName: text,
  sourceType: z.enum(SOURCE_TYPES),
  contentLanguage: z.enum(LANGUAGES),
};

const sharedQuizSchema: z.ZodType<NewQuiz> = z.object({
  ...quizFields,
  questions: z
    .array(
      z
        .object({ ...questionFields, choices: z.array(z.object(choiceFields)) })
        .refine(isValidQuestion),
    )
    .min(1),
});

const scheduleSchema = z.object({
  stability: z.number().min(S_MIN).max(S_MAX),
  difficulty: z.number().min(1).max(10),
  lastRatedDate: localDate,
  dueDate: localDate,
});

const questionSchema = z
  .object({
    id,
    ...questionFields,
    choices: z.array(z.object({ id, ...choiceFields })),
    schedule: scheduleSchema.nullable(),
  })
  .refine(isValidQuestion);

const attemptSchema = z
  .object({
    id,
    mode: z.enum(['full', 'missed']),
    startedAt: timestamp,
    finishedAt: timestamp.nullable(),
    status: z.enum(['completed', 'abandoned']),
    correct: count,
    total: z.int().positive(),
    xpEarned: count,
    answers: z.array(
      z.tuple([count.nullable(), count.nullable(), z.boolean()]),
    ),
  })
  .refine(
    ({ correct, total, answers }) =>
      correct <= total && answers.length <= total,
  )
  .refine(
    ({ status, finishedAt }) => status === 'abandoned' || finishedAt !== null,
  );

const sessionSchema = z
  .object({
    id,
    roundId: z.string(),
    startedAt: timestamp,
    localDate,
    cardsSeen: count,
    known: count,
    xpEarned: count,
  })
  .refine(({ known, cardsSeen }) => known <= cardsSeen);

function hasValidReferences(
  { answers }: BackupAttempt,
  questions: BackupQuiz['questions'],
): boolean {
  return answers.every(([questionIndex, choiceIndex]) =>
    questionIndex === null
      ? choiceIndex === null
      : questionIndex < questions.length &&
        (choiceIndex ?? 0) < questions[questionIndex].choices.length,
  );
}

export const backupQuizSchema: z.ZodType<BackupQuiz> = z
  .object({
    id,
    ...quizFields,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastStudiedAt: timestamp.nullable(),
    bestScorePct: count.max(100).nullable(),
    questions: z.array(questionSchema).min(1),
    attempts: z.array(attemptSchema),
    flashcardSessions: z.array(sessionSchema),
  })
  .refine(
    ({ attempts, questions }) =>
      attempts.every(attempt => hasValidReferences(attempt, questions)),
    // Indexes are only safe to follow once their types are known to be right.
    { when: ({ issues }) => issues.length === 0 },
  );

/** The quizzes are validated one at a time, with `backupQuizSchema`. */
const backupOutlineSchema: z.ZodType<BackupOutline> = z.object({
  createdAt: timestamp,
  settings: z
    .object({
      uiLanguage: z.enum(LANGUAGES),
      themeMode: z.enum(THEME_MODES),
      defaultQuestionCount: z.number(),
      reminderEnabled: z.boolean(),
      reminderTime: z.string(),
      hideAnswers: z.boolean(),
    })
    .refine(areSettingsValid),
  progress: z
    .object({
      totalXp: count,
      currentStreak: count,
      longestStreak: count,
      lastStudyDate: localDate.nullable(),
    })
    .refine(
      ({ currentStreak, longestStreak }) => currentStreak <= longestStreak,
    ),
  quizzes: z.array(z.unknown()),
});

export const contentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('backup'), backup: backupOutlineSchema }),
  z.object({ kind: z.literal('quiz'), quiz: sharedQuizSchema }),
]);
