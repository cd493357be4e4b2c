import { findListMarker } from '../text/listMarker';
import { addCount, getLast } from './collections';
import { createLine } from './createLine';
import { isSameRow } from './geometry';
import type { GlyphRun, TextLine } from './layoutTypes';

// Distances are in em.
const MAX_WORD_GAP = 0.85;
const MIN_CELL_GAP = 0.35;
const MAX_JUSTIFIED_GAP = 5;
const JUSTIFIED_GAP_TOLERANCE = 0.06;
const MAX_MARKER_GAP = 3.5;
/** A stacked script or a denominator starts left of the previous run's end. */
const MAX_BACKTRACK = 2.5;

/** In points. */
const TAB_STOP_PRECISION = 0.25;
const MIN_TAB_STOP_COUNT = 3;
const MAX_MARKER_LENGTH = 8;
const SECTION_NUMBER = /^\d+(?:\.\d+)+\.?$|^\[\d+\]$/;
const LETTER = /[a-zA-ZÀ-ÿ]/;
/** What the bullets of symbol fonts and TeX are read as, when they stand alone. */
const BULLET_GLYPH = /^(?:[o§Øüvqnlu¨◮▷⊲⋆∗\0\ufffd])$/;

/** The gap before each run, in em; NaN where a run starts a new row. */
function measureGaps(runs: readonly GlyphRun[]): number[] {
  let largestRun = runs[0];
  return runs.map((run, index) => {
    const fontSize = Math.max(largestRun.fontSize, run.fontSize);
    const gap = (run.left - (runs[index - 1]?.right ?? NaN)) / fontSize;
    const isOnRow =
      gap > -MAX_BACKTRACK &&
      (isSameRow(largestRun, run) ||
        (run.fontSize < runs[index - 1].fontSize &&
          isSameRow(runs[index - 1], run)));
    if (!isOnRow || run.fontSize >= largestRun.fontSize) {
      largestRun = run;
    }
    return isOnRow ? gap : NaN;
  });
}

function getTabStop(run: GlyphRun): number {
  return Math.round(run.left / TAB_STOP_PRECISION);
}

function isBulletGlyph(run: GlyphRun, next: GlyphRun, gap: number): boolean {
  return (
    BULLET_GLYPH.test(run.text) &&
    run.fontName !== next.fontName &&
    gap > MIN_CELL_GAP
  );
}

function isMarker({ text }: GlyphRun): boolean {
  return (
    text.length <= MAX_MARKER_LENGTH &&
    (findListMarker(`${text} `)?.length === text.length + 1 ||
      SECTION_NUMBER.test(text))
  );
}

/** Justification stretches all spaces of a line alike, leaving single words. */
function isJustifiedGap(
  runs: readonly GlyphRun[],
  gaps: readonly number[],
  index: number,
): boolean {
  const words = runs[index - 1].text + runs[index].text;
  if (gaps[index] > MAX_JUSTIFIED_GAP || words.includes(' ')) {
    return false;
  }
  return (
    LETTER.test(words) &&
    [-2, -1, 1, 2].some(
      offset =>
        Math.abs(gaps[index + offset] - gaps[index]) < JUSTIFIED_GAP_TOLERANCE,
    )
  );
}

/**
 * Joins runs that follow each other on a row into segments. A segment ends at a
 * gap that may be a gutter between columns or table cells.
 */
export function buildSegments(
  runs: readonly GlyphRun[],
  pageNumber: number,
): TextLine[] {
  const gaps = measureGaps(runs);
  const cellGaps = gaps.map((gap, index) =>
    gap > MIN_CELL_GAP && !isJustifiedGap(runs, gaps, index) ? gap : 0,
  );
  const tabStopCounts = new Map<number, number>();
  runs.forEach((run, index) => {
    if (cellGaps[index] > 0) {
      addCount(tabStopCounts, getTabStop(run));
    }
  });

  const groups: GlyphRun[][] = [];
  runs.forEach((run, index) => {
    const gap = gaps[index];
    const isRowStart = Number.isNaN(gap);
    const isSecondRun = !isRowStart && getLast(groups).length === 1;
    if (isSecondRun && isBulletGlyph(runs[index - 1], run, gap)) {
      runs[index - 1].text = '•';
    }
    const isAfterMarker =
      isSecondRun && gap < MAX_MARKER_GAP && isMarker(runs[index - 1]);
    const isCellStart =
      cellGaps[index] > MAX_WORD_GAP ||
      (gap > MIN_CELL_GAP &&
        (tabStopCounts.get(getTabStop(run)) ?? 0) >= MIN_TAB_STOP_COUNT);
    if (isRowStart || (isCellStart && !isAfterMarker)) {
      groups.push([run]);
    } else {
      getLast(groups).push(run);
    }
  });
  return groups.map(group => createLine(group, pageNumber));
}
