import type { TextBlock, TextSpan } from '../../domain/textBlock';
import { normalizeText } from './normalizeText';

/** Raw text with uniform formatting. Runs are concatenated without separator. */
export interface TextRun {
  text: string;
  isEmphasized: boolean;
  /** 1-based PDF page. */
  page?: number;
}

const LEADING_COMBINING_MARKS = /^[\u0300-\u036f]+/;

/** Joins equally formatted neighbours and keeps each accent with its letter. */
function mergeRuns(runs: readonly TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  let previous: TextRun | undefined;
  for (const { text, isEmphasized, page } of runs) {
    if (previous?.isEmphasized === isEmphasized && previous.page === page) {
      previous.text += text;
      continue;
    }
    let markCount = 0;
    if (previous) {
      markCount = LEADING_COMBINING_MARKS.exec(text)?.[0].length ?? 0;
      previous.text += text.slice(0, markCount);
    }
    previous = { text: text.slice(markCount), isEmphasized, page };
    mergedRuns.push(previous);
  }
  return mergedRuns;
}

/**
 * Builds a block that meets the `TextBlock` contract, with `emphasis`, `page`
 * and `pageBreaks` taken from `runs`. Returns null when no text is visible.
 */
export function buildBlock(
  kind: TextBlock['kind'],
  runs: readonly TextRun[],
): TextBlock | null {
  const emphasis: TextSpan[] = [];
  const pageStarts: { offset: number; page: number }[] = [];
  let text = '';
  let isSpacePending = false;
  let isPreviousEmphasized = false;
  let currentPage: number | undefined;

  for (const run of mergeRuns(runs)) {
    const runText = normalizeText(run.text);
    const visibleText = runText.trim();
    isSpacePending ||= runText.startsWith(' ');
    if (visibleText === '') {
      continue;
    }
    if (isSpacePending && text !== '') {
      text += ' ';
    }
    const start = text.length;
    text += visibleText;
    isSpacePending = runText.endsWith(' ');

    if (run.isEmphasized && isPreviousEmphasized) {
      emphasis[emphasis.length - 1].end = text.length;
    } else if (run.isEmphasized) {
      emphasis.push({ start, end: text.length });
    }
    isPreviousEmphasized = run.isEmphasized;

    if (run.page !== undefined && run.page !== currentPage) {
      pageStarts.push({ offset: start, page: run.page });
      currentPage = run.page;
    }
  }

  if (text === '') {
    return null;
  }
  const block: TextBlock = {
    kind,
    text,
    emphasis,
    page: pageStarts[0]?.page ?? null,
  };
  if (pageStarts.length > 1) {
    block.pageBreaks = pageStarts.slice(1);
  }
  return block;
}

/** Drops the first `length` code units, such as a list marker, from `runs`. */
export function removeRunPrefix(
  runs: readonly TextRun[],
  length: number,
): TextRun[] {
  let remainingLength = length;
  return runs.map(run => {
    const text = run.text.slice(remainingLength);
    remainingLength -= run.text.length - text.length;
    return { ...run, text };
  });
}
