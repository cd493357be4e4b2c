import type { z } from 'zod';
import type { NewQuiz } from '../database/Repository';
import type { Backup, BackupQuiz } from '../domain/backup';
import type { QuizWithQuestions } from '../domain/entities';
import { readAllBytes } from '../extraction/readAllBytes';
import { decodeText } from '../extraction/text/decodeText';
import type { ByteSource } from '../extraction/TextExtractor';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { BackupFileError } from './BackupFileError';
import { parseFile, stringifyBackupLines } from './backupLayout';
import { MAX_BACKUP_SIZE_BYTES } from './backupLimits';
import { backupQuizSchema, contentSchema, headerSchema } from './backupSchema';

const FILE_VERSION = 1;
const HEADER = { format: 'pagelight', version: FILE_VERSION };
/** The app writes `format` first, but an editor can reorder the top-level keys. */
const SIGNATURE = /^\s*\{\s*"(format|version|kind|backup|quiz)"\s*:/;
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
  const envelope = { ...HEADER, kind: 'backup' };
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
    ...HEADER,
    kind: 'quiz',
    quiz: sharedQuiz,
  });
}

/** Reads only the first bytes; `readPagelightFile` can still reject the file. */
export async function isPagelightFile(source: ByteSource): Promise<boolean> {
  if (source.size === 0) {
    return false;
  }
  const leadingBytes = await source.readRange(
    0,
    Math.min(source.size, SIGNATURE_SIZE_BYTES),
  );
  return SIGNATURE.test(decodeText(leadingBytes));
}

function assertSupportedHeader(json: unknown): void {
  const header = headerSchema.safeParse(json).data;
  if (header?.format !== HEADER.format) {
    throw new BackupFileError(
      'not-a-backup',
      `format must be "${HEADER.format}", with an integer version`,
    );
  }
  if (header.version !== FILE_VERSION) {
    throw new BackupFileError(
      header.version > FILE_VERSION ? 'newer-version' : 'damaged',
      `version must be ${FILE_VERSION}, got ${header.version}`,
    );
  }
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
  if (!(await isPagelightFile(source))) {
    throw new BackupFileError('not-a-backup', 'The file has no signature');
  }
  const parsed = await parseFile(await readAllBytes(source, slicer), slicer);
  assertSupportedHeader(parsed.json);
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
