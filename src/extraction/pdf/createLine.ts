import { convertToScript, type ScriptPosition } from '../text/convertToScript';
import { getLast, groupConsecutive } from './collections';
import { getLeftEdge, getRightEdge } from './geometry';
import type { GlyphRun, LineSpan, TextLine } from './layoutTypes';

// Distances are in em.
const MIN_SPACE_WIDTH = 0.15;
/** pdf.js reports even a kern as a space when it misjudges the font size. */
const MAX_KERN = 0.07;
/** An italic correction can look like a space, but is narrower than this. */
const MAX_ITALIC_CORRECTION = 0.2;
const MIN_SUPERSCRIPT_RISE = 0.15;
const MIN_SUBSCRIPT_DROP = 0.06;
const MIN_FULL_SIZE_SCRIPT_SHIFT = 0.2;
const MAX_FRACTION_OFFSET = 0.08;
const MIN_FRACTION_MARGIN = 0.12;

const MAX_SCRIPT_SIZE_RATIO = 0.92;
const MAX_FULL_SIZE_SCRIPT_LENGTH = 3;
const CLOSING_PUNCTUATION = /^[-.,;:)\]]/;

/** Consecutive runs at the same level, of which a script can have several. */
interface RunGroup {
  runs: GlyphRun[];
  script: ScriptPosition | null;
}

function findMainRun(runs: readonly GlyphRun[]): GlyphRun {
  const getArea = (run: GlyphRun): number =>
    run.text.length * run.fontSize ** 3;
  return runs.reduce((main, run) =>
    getArea(run) > getArea(main) ? run : main,
  );
}

function findScript(run: GlyphRun, main: GlyphRun): ScriptPosition | null {
  const rise = (main.baseline - run.baseline) / main.fontSize;
  const isScript =
    run.fontSize <= MAX_SCRIPT_SIZE_RATIO * main.fontSize
      ? rise > MIN_SUPERSCRIPT_RISE || rise < -MIN_SUBSCRIPT_DROP
      : run.text.length <= MAX_FULL_SIZE_SCRIPT_LENGTH &&
        /\d/.test(run.text) &&
        Math.abs(rise) > MIN_FULL_SIZE_SCRIPT_SHIFT;
  if (!isScript) {
    return null;
  }
  return rise > 0 ? 'superscript' : 'subscript';
}

function flattenOperand(runs: GlyphRun[]): string {
  return runs
    .map(run => {
      const script = findScript(run, runs[0]);
      return script ? convertToScript(run.text, script) : run.text;
    })
    .join('');
}

/** The fraction follows a space, so that 6½ does not become "61/2". */
function flattenFraction(upper: GlyphRun[], lower: GlyphRun[]): GlyphRun[] {
  const text = `${flattenOperand(upper)}/${flattenOperand(lower)}`;
  const right = getRightEdge([...upper, ...lower]);
  return [{ ...upper[0], text, right, isAfterSpace: true }];
}

/**
 * Rewrites a superscript with a subscript under it: a fraction becomes "1/2",
 * and an ion gets its count before its charge, as in SO₄²⁻.
 */
function unstackScripts(groups: RunGroup[], fontSize: number): void {
  for (let index = 1; index < groups.length; index++) {
    const [upper, lower] = [groups[index - 1], groups[index]];
    if (upper.script !== 'superscript' || lower.script !== 'subscript') {
      continue;
    }
    const maxOffset = MAX_FRACTION_OFFSET * fontSize;
    const leftOffset = lower.runs[0].left - upper.runs[0].left;
    const rightOffset = getRightEdge(lower.runs) - getRightEdge(upper.runs);
    const baseRight = getRightEdge(groups[index - 2]?.runs ?? []);
    if (getLeftEdge([...upper.runs, ...lower.runs]) - baseRight < maxOffset) {
      groups.splice(index - 1, 2, lower, upper);
    } else if (Math.abs(leftOffset + rightOffset) < maxOffset) {
      const runs = flattenFraction(upper.runs, lower.runs);
      groups.splice(index - 1, 2, { runs, script: null });
    }
  }
}

/** TeX leaves a thin gap before some punctuation and after a decimal comma. */
function isTightPair(previous: LineSpan | undefined, run: GlyphRun): boolean {
  return (
    CLOSING_PUNCTUATION.test(run.text) ||
    (previous?.text === ',' && /^\d/.test(run.text))
  );
}

function createSpans(runs: GlyphRun[], main: GlyphRun): LineSpan[] {
  const groups = groupConsecutive(
    runs,
    (previous, run) =>
      findScript(previous, main) === findScript(run, main) &&
      run.left - previous.right < MIN_FRACTION_MARGIN * main.fontSize,
  ).map(group => ({ runs: group, script: findScript(group[0], main) }));
  unstackScripts(groups, main.fontSize);

  const spans: LineSpan[] = [];
  let right = -Infinity;
  for (const { runs: groupRuns, script } of groups) {
    for (const run of groupRuns) {
      const previous: LineSpan | undefined = getLast(spans);
      const gap = (run.left - right) / main.fontSize;
      const hasSpace =
        script || previous?.script || isTightPair(previous, run)
          ? gap > MAX_ITALIC_CORRECTION
          : gap > (run.isAfterSpace ? MAX_KERN : MIN_SPACE_WIDTH);
      const text = previous && hasSpace ? ` ${run.text}` : run.text;
      const isSameSpan =
        previous?.script === script &&
        (script !== null || previous.fontName === run.fontName);
      if (isSameSpan) {
        previous.text += text;
      } else {
        spans.push({ text, fontName: run.fontName, script });
      }
      right = script ? Math.max(right, run.right) : run.right;
    }
  }
  return spans;
}

/** Builds a line from `runs`, which are in reading order and not empty. */
export function createLine(runs: GlyphRun[], pageNumber: number): TextLine {
  const main = findMainRun(runs);
  const { fontName } = main;
  const spans =
    runs.length === 1
      ? [{ text: main.text, fontName, script: null }]
      : createSpans(runs, main);
  return {
    runs,
    spans,
    text: spans.map(span => span.text).join(''),
    left: getLeftEdge(runs),
    right: getRightEdge(runs),
    baseline: main.baseline,
    fontSize: main.fontSize,
    fontName,
    streamIndex: runs[0].streamIndex,
    pageNumber,
  };
}

/** Joins the segments of one row, which are sorted from left to right. */
export function mergeSegments(row: readonly TextLine[]): TextLine {
  if (row.length === 1) {
    return row[0];
  }
  const runs = row.flatMap(segment => segment.runs);
  return createLine(runs, row[0].pageNumber);
}

export function sharesFont(first: TextLine, second: TextLine): boolean {
  return first.spans.some(({ fontName }) =>
    second.spans.some(span => span.fontName === fontName),
  );
}

/** The line's text without a footnote mark or exponent at its end. */
export function getBaselineText({ spans, text }: TextLine): string {
  const lastSpan = getLast(spans);
  return lastSpan.script === 'superscript'
    ? text.slice(0, -lastSpan.text.length)
    : text;
}
