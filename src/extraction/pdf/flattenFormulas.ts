import { getLast } from './collections';
import { createLine, mergeSegments } from './createLine';
import { isSameRow } from './geometry';
import type { GlyphRun, TextLine } from './layoutTypes';

// Distances are in em.
const MAX_CENTER_OFFSET = 0.2;
const MAX_FRACTION_HEIGHT = 2;
const MAX_OPERAND_GAP = 2.5;

const EQUATION_NUMBER = /^\((?:[A-Z]\.?)?\d{1,3}(?:[.-]\d{1,3})*[a-z]?\)$/;
const RELATION = /[=≈≤≥<>→⇀⇌⇒∝]/;

/** Whether `upper` and `lower` are a fraction on the baseline of `formula`. */
function isFraction(
  upper: TextLine,
  lower: TextLine,
  formula: TextLine | undefined,
): boolean {
  if (!formula) {
    return false;
  }
  const { baseline, fontSize } = formula;
  const centerOffset =
    (upper.left + upper.right - lower.left - lower.right) / 2;
  const gap = Math.max(
    Math.min(upper.left, lower.left) - formula.right,
    formula.left - Math.max(upper.right, lower.right),
  );
  return (
    upper.baseline < baseline &&
    baseline < lower.baseline &&
    lower.baseline - upper.baseline < MAX_FRACTION_HEIGHT * fontSize &&
    Math.abs(centerOffset) < MAX_CENTER_OFFSET * fontSize &&
    gap < MAX_OPERAND_GAP * fontSize &&
    RELATION.test(formula.text)
  );
}

/** Returns the runs of `operand` on `baseline`, in parentheses if it has terms. */
function moveOperand(operand: TextLine, baseline: number): GlyphRun[] {
  const runs = operand.runs.map(run => ({
    ...run,
    baseline: run.baseline + baseline - operand.baseline,
  }));
  const { fontSize, left, right } = operand;
  const template = { ...runs[0], baseline, fontSize, isAfterSpace: false };
  runs[0].isAfterSpace = false;
  return operand.text.includes(' ')
    ? [
        { ...template, text: '(', left, right: left },
        ...runs,
        { ...template, text: ')', left: right, right },
      ]
    : runs;
}

function createFraction(
  upper: TextLine,
  lower: TextLine,
  { baseline, fontSize }: TextLine,
): TextLine {
  const numerator = moveOperand(upper, baseline);
  const denominator = moveOperand(lower, baseline);
  const slash = { ...denominator[0], text: '/', baseline, fontSize };
  return createLine([...numerator, slash, ...denominator], upper.pageNumber);
}

function continuesFormula(formula: TextLine, segment: TextLine): boolean {
  const gap = (segment.left - formula.right) / formula.fontSize;
  return gap > -1 && gap < MAX_OPERAND_GAP && isSameRow(formula, segment);
}

/**
 * Writes each displayed fraction on one line as "a/b" and drops equation
 * numbers, since both would be taken for columns.
 */
export function flattenFormulas(segments: readonly TextLine[]): TextLine[] {
  const result: TextLine[] = [];
  let isAfterFraction = false;
  for (let index = 0; index < segments.length; index++) {
    let segment = segments[index];
    const previous: TextLine | undefined = getLast(result);
    const lower: TextLine | undefined = segments[index + 1];
    const formula = [previous, segments[index + 2]].find(
      neighbour => lower && isFraction(segment, lower, neighbour),
    );
    if (formula) {
      segment = createFraction(segment, lower, formula);
      index++;
    }
    const isEquationNumber =
      previous?.right < segment.left &&
      EQUATION_NUMBER.test(segment.text) &&
      !(lower && isSameRow(segment, lower));
    if (isEquationNumber) {
      continue;
    }
    if (
      previous &&
      (formula || isAfterFraction) &&
      continuesFormula(previous, segment)
    ) {
      result[result.length - 1] = mergeSegments([previous, segment]);
    } else {
      result.push(segment);
    }
    isAfterFraction = formula !== undefined;
  }
  return result;
}
