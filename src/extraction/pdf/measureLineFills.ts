import { getLeftEdge, getRightEdge, isSameFontSize } from './geometry';
import type { TextLine } from './layoutTypes';
import { endsSentence, getFirstWord } from './textCues';

/** In em; covers the error in a word's estimated width. */
const WIDTH_TOLERANCE = 1.5;
const DEFAULT_WORD_LENGTH = 10;
/** In points. */
const JUSTIFIED_EDGE_TOLERANCE = 0.6;
const MIN_NARROW_LINE_LENGTH = 22;
const NEIGHBOUR_COUNT = 2;

export type LineFill =
  /** The next word would not have fitted before the right margin. */
  | 'full'
  /** As long as its neighbours, which may all be wrapped beside a picture. */
  | 'locally-full'
  | 'short';

function estimateNextWordWidth(line: TextLine, next?: TextLine): number {
  const { left, right, text } = next ?? line;
  const length = next ? getFirstWord(text).length + 1 : DEFAULT_WORD_LENGTH;
  return (length * (right - left)) / text.length;
}

/** Tells for each line of a region whether it wrapped or its author ended it. */
export function measureLineFills(lines: readonly TextLine[]): LineFill[] {
  const regionLeft = getLeftEdge(lines);
  const regionRight = getRightEdge(lines);
  return lines.map((line, index) => {
    const next: TextLine | undefined = lines[index + 1];
    const reach =
      line.right +
      estimateNextWordWidth(line, next) +
      WIDTH_TOLERANCE * line.fontSize;
    // Quotations and centred text are indented on both sides.
    const indent = Math.min(line.left, next?.left ?? line.left) - regionLeft;
    if (reach > regionRight - indent) {
      return 'full';
    }
    if (line.text.length < MIN_NARROW_LINE_LENGTH) {
      return 'short';
    }
    const neighbours = lines
      .slice(Math.max(0, index - NEIGHBOUR_COUNT), index + NEIGHBOUR_COUNT + 1)
      .filter(
        other =>
          other !== line && isSameFontSize(line.fontSize, other.fontSize),
      );
    const alignedNeighbours = neighbours.filter(
      other => Math.abs(other.right - line.right) < JUSTIFIED_EDGE_TOLERANCE,
    );
    if (alignedNeighbours.length >= (endsSentence(line.text) ? 2 : 1)) {
      return 'full';
    }
    const isLocallyFull = [lines[index - 1], next].every(
      other => !other || reach > other.right,
    );
    return isLocallyFull ? 'locally-full' : 'short';
  });
}
