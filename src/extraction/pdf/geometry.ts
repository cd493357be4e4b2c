import type { TextBox } from './layoutTypes';

const FONT_SIZE_TOLERANCE = 0.06;
/** In em. Scripts are within it and the next line is beyond it. */
const MAX_BASELINE_SHIFT = 0.58;

export function isSameFontSize(first: number, second: number): boolean {
  return Math.abs(first - second) <= FONT_SIZE_TOLERANCE * first;
}

export function isSameRow(first: TextBox, second: TextBox): boolean {
  return (
    Math.abs(first.baseline - second.baseline) <=
    MAX_BASELINE_SHIFT * Math.max(first.fontSize, second.fontSize)
  );
}

export function getLeftEdge(boxes: readonly TextBox[]): number {
  return boxes.reduce((edge, box) => Math.min(edge, box.left), Infinity);
}

export function getRightEdge(boxes: readonly TextBox[]): number {
  return boxes.reduce((edge, box) => Math.max(edge, box.right), -Infinity);
}

/** Returns rows from top to bottom, each from left to right. */
export function groupIntoRows<T extends TextBox>(boxes: readonly T[]): T[][] {
  const rows: T[][] = [];
  let largestBox: T | undefined;
  for (const box of [...boxes].sort((a, b) => a.baseline - b.baseline)) {
    if (largestBox && isSameRow(largestBox, box)) {
      rows[rows.length - 1].push(box);
      largestBox = box.fontSize > largestBox.fontSize ? box : largestBox;
    } else {
      rows.push([box]);
      largestBox = box;
    }
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
}
