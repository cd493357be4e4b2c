import type { Backup } from '../domain/backup';
import { createTextDecoder, decodeText } from '../extraction/text/decodeText';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { BackupFileError } from './BackupFileError';

// A backup is plain JSON with one quiz on each line. One `JSON.parse` or
// `JSON.stringify` of a large library would block the interface for seconds.

const CLOSING_BRACKETS = ']}}';
const FOOTER = `\n${CLOSING_BRACKETS}\n`;
const LINE_FEED = 0x0a;

/** Returns the file in pieces; `envelope` supplies the fields before `backup`. */
export async function stringifyBackupLines(
  envelope: object,
  { quizzes, ...fields }: Backup,
  slicer: TimeSlicer,
): Promise<string[]> {
  const emptyFile = JSON.stringify({
    ...envelope,
    backup: { ...fields, quizzes: [] },
  });
  const pieces = [emptyFile.slice(0, -CLOSING_BRACKETS.length)];
  for (const [index, quiz] of quizzes.entries()) {
    pieces.push(`${index === 0 ? '' : ','}\n${JSON.stringify(quiz)}`);
    await slicer.yieldIfExpired();
  }
  return [...pieces, FOOTER];
}

function parseJson(bytes: Uint8Array, suffix = ''): unknown {
  try {
    const text = createTextDecoder(bytes, { fatal: true }).decode(bytes);
    return JSON.parse(text.replace(/,$/, '') + suffix);
  } catch (error) {
    throw new BackupFileError('damaged', 'The file is not valid JSON', {
      cause: error,
    });
  }
}

interface ParsedFile {
  json: unknown;
  /** The quizzes that were parsed separately, which `json` leaves out. */
  quizzes: unknown[];
}

/** Resolves with null unless the lines are those of `stringifyBackupLines`. */
async function parseBackupLines(
  bytes: Uint8Array,
  slicer: TimeSlicer,
): Promise<ParsedFile | null> {
  const footerOffset = bytes.length - FOOTER.length;
  if (decodeText(bytes.subarray(footerOffset)) !== FOOTER) {
    return null;
  }
  try {
    let lineEnd = bytes.indexOf(LINE_FEED);
    const json = parseJson(bytes.subarray(0, lineEnd), CLOSING_BRACKETS);
    const quizzes: unknown[] = [];
    while (lineEnd < footerOffset) {
      const lineStart = lineEnd + 1;
      lineEnd = bytes.indexOf(LINE_FEED, lineStart);
      quizzes.push(parseJson(bytes.subarray(lineStart, lineEnd)));
      await slicer.yieldIfExpired();
    }
    return { json, quizzes };
  } catch (error) {
    if (error instanceof BackupFileError) {
      return null;
    }
    throw error;
  }
}

/** A shared quiz, or a backup that an editor has reformatted, is parsed whole. */
export async function parseFile(
  bytes: Uint8Array,
  slicer: TimeSlicer,
): Promise<ParsedFile> {
  const parsedLines = await parseBackupLines(bytes, slicer);
  return parsedLines ?? { json: parseJson(bytes), quizzes: [] };
}
