import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeFile } from '../fakes/createFakeFiles';
import { createPdf, stackLines } from './pdfFixture';

export function readFixture(relativePath: string) {
  return readFileSync(
    path.join(__dirname, '../fixtures', relativePath),
    'utf8',
  );
}

/** 2,000 words with names and dates. */
export const HISTORY_TEXT = readFixture('text/history-of-science.txt');

export const HISTORY_PARAGRAPHS = HISTORY_TEXT.split('\n').filter(line =>
  line.endsWith('.'),
);

export function createHistoryFile(name: string | null = 'History.txt') {
  return createFakeFile(name, HISTORY_TEXT);
}

/** Sets one paragraph on each page; an empty one gives a page without text. */
export async function createPdfFile(name: string, paragraphs: string[]) {
  const pages = paragraphs.map(text =>
    stackLines(text.match(/\S.{0,80}(?=\s|$)/g) ?? []),
  );
  // pdf-lib yields to timers while it saves.
  const [bytes] = await Promise.all([
    createPdf(pages),
    jest.runAllTimersAsync(),
  ]);
  return createFakeFile(name, bytes);
}
