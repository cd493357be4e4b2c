import type { z } from 'zod';
import type { NewQuiz } from '../database/Repository';
import type { Backup, BackupQuiz } from '../domain/backup';
import type { QuizWithQuestions } from '../domain/entities';
import { readAllBytes } from '../extraction/readAllBytes';
import { decodeText } from '../extraction/text/decodeText';
import type { ByteSource } from '../extraction/TextExtractor';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { BackupFileError } from './BackupFileError';
import { parseFileLines, stringifyBackupLines } from './backupLayout';
import { MAX_BACKUP_SIZE_BYTES } from './backupLimits';
import { backupQuizSchema, contentSchema } from './backupSchema';

const FILE_VERSION = 1;
const SIGNATURE_FIELDS = { format: 'pagelight', version: FILE_VERSION };
/** Every version of the file starts with these two fields. */
const SIGNATURE =
  /^\s*\{\s*"format"\s*:\s*"pagelight"\s*,\s*"version"\s*:\s*(\d+)/;
const SIGNATURE_SIZE_BYTES = 256;

export type PagelightFile =
  | { kind: 'backup'; backup: Backup }
  | { kind: 'quiz'; quiz: NewQuiz };

function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new BackupFileError(
      'too-large',
      `size must be at most ${MAX_BACKUP_SIZE_BYTES} bytes, got ${sizeBytes}`,
    );
  }
}

/** Rejects with `too-large` in place of a file that could not be restored. */
export async function serializeBackup(
  backup: Backup,
  slicer: TimeSlicer,
): Promise<string> {
  const envelope = { ...SIGNATURE_FIELDS, kind: 'backup' };
  const pieces = await stringifyBackupLines(envelope, backup, slicer);
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  for (const piece of pieces) {
    sizeBytes += encoder.encode(piece).length;
    assertSizeLimit(sizeBytes);
    await slicer.yieldIfExpired();
  }
  return pieces.join('');
}

/** The file holds no ids, dates, scores or history. */
export function serializeSharedQuiz(quiz: QuizWithQuestions): string {
  const sharedQuiz: NewQuiz = {
    title: quiz.title,
    sourceFileName: quiz.sourceFileName,
    sourceType: quiz.sourceType,
    contentLanguage: quiz.contentLanguage,
    questions: quiz.questions.map(question => ({
      stem: question.stem,
      explanation: question.explanation,
      sourceSentence: question.sourceSentence,
      sourcePage: question.sourcePage,
      edited: question.edited,
      choices: question.choices.map(({ text, isCorrect }) => ({
        text,
        isCorrect,
      })),
    })),
  };
  return JSON.stringify({
    ...SIGNATURE_FIELDS,
    kind: 'quiz',
    quiz: sharedQuiz,
  });
}

/** Resolves with null for a file without the signature. */
async function readFileVersion(source: ByteSource): Promise<number | null> {
  if (source.size === 0) {
    return null;
  }
  const leadingBytes = await source.readRange(
    0,
    Math.min(source.size, SIGNATURE_SIZE_BYTES),
  );
  const match = SIGNATURE.exec(decodeText(leadingBytes));
  return match ? Number(match[1]) : null;
}

export async function isPagelightFile(source: ByteSource): Promise<boolean> {
  return (await readFileVersion(source)) !== null;
}

function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new BackupFileError('damaged', `${path.join('.')}: ${message}`);
  }
  return result.data;
}

function listRowIds(quiz: BackupQuiz): string[] {
  const choices = quiz.questions.flatMap(question => question.choices);
  return [
    quiz,
    ...quiz.questions,
    ...choices,
    ...quiz.attempts,
    ...quiz.flashcardSessions,
  ].map(row => row.id);
}

async function validateQuizzes(
  values: unknown[],
  slicer: TimeSlicer,
): Promise<BackupQuiz[]> {
  const quizzes: BackupQuiz[] = [];
  const seenIds = new Set<string>();
  for (const value of values) {
    const quiz = parseWithSchema(backupQuizSchema, value);
    for (const id of listRowIds(quiz)) {
      if (seenIds.has(id)) {
        throw new BackupFileError('damaged', `id ${id} occurs twice`);
      }
      seenIds.add(id);
    }
    quizzes.push(quiz);
    await slicer.yieldIfExpired();
  }
  return quizzes;
}

/** Rejects with `BackupFileError` or `CancellationError`. */
export async function readPagelightFile(
  source: ByteSource,
  slicer: TimeSlicer,
): Promise<PagelightFile> {
  assertSizeLimit(source.size);
  const version = await readFileVersion(source);
  if (version === null) {
    throw new BackupFileError('not-a-backup', 'The file has no signature');
  }
  if (version !== FILE_VERSION) {
    throw new BackupFileError(
      version > FILE_VERSION ? 'newer-version' : 'damaged',
      `version must be ${FILE_VERSION}, got ${version}`,
    );
  }
  const parsed = await parseFileLines(
    await readAllBytes(source, slicer),
    slicer,
  );
  const content = parseWithSchema(contentSchema, parsed.json);
  if (content.kind === 'quiz') {
    return content;
  }
  const quizzes = await validateQuizzes(
    [...content.backup.quizzes, ...parsed.quizzes],
    slicer,
  );
  return { kind: 'backup', backup: { ...content.backup, quizzes } };
}
