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

const idSchema = z.string().regex(/^[!-~]{1,100}$/);
const textSchema = z.string().overwrite(cleanText);
const countSchema = z.int().nonnegative();
// One fixed format, because the database compares timestamps as text.
const timestampSchema = z.iso.datetime({ precision: 3 });
const localDateSchema = z.iso.date();

function isValidQuestion(question: QuestionContent): boolean {
  return validateQuestionDraft(question) === null;
}

const choiceFields = { text: textSchema, isCorrect: z.boolean() };

const questionFields = {
  stem: textSchema,
  explanation: textSchema,
  sourceSentence: textSchema,
  sourcePage: z.int().positive().nullable(),
  edited: z.boolean(),
};

const quizFields = {
  title: textSchema.refine(title => validateTitle(title) === null),
  sourceFileName: textSchema,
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
  lastRatedDate: localDateSchema,
  dueDate: localDateSchema,
});

const questionSchema = z
  .object({
    id: idSchema,
    ...questionFields,
    choices: z.array(z.object({ id: idSchema, ...choiceFields })),
    schedule: scheduleSchema.nullable(),
  })
  .refine(isValidQuestion);

const attemptSchema = z
  .object({
    id: idSchema,
    mode: z.enum(['full', 'missed']),
    startedAt: timestampSchema,
    finishedAt: timestampSchema.nullable(),
    status: z.enum(['completed', 'abandoned']),
    correct: countSchema,
    total: z.int().positive(),
    xpEarned: countSchema,
    answers: z.array(
      z.tuple([countSchema.nullable(), countSchema.nullable(), z.boolean()]),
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
    id: idSchema,
    roundId: idSchema,
    startedAt: timestampSchema,
    localDate: localDateSchema,
    cardsSeen: countSchema,
    known: countSchema,
    xpEarned: countSchema,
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
    id: idSchema,
    ...quizFields,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    lastStudiedAt: timestampSchema.nullable(),
    bestScorePct: countSchema.max(100).nullable(),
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
  createdAt: timestampSchema,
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
      totalXp: countSchema,
      currentStreak: countSchema,
      longestStreak: countSchema,
      lastStudyDate: localDateSchema.nullable(),
    })
    .refine(
      ({ currentStreak, longestStreak }) => currentStreak <= longestStreak,
    ),
  quizzes: z.array(z.unknown()),
});

/** The fields that every version of the file has. */
export const headerSchema = z.object({ format: z.string(), version: z.int() });

export const contentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('backup'), backup: backupOutlineSchema }),
  z.object({ kind: z.literal('quiz'), quiz: sharedQuizSchema }),
]);
