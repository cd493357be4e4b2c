import {
  endsMidPhrase,
  endsSentence,
  startsLowercase,
} from '../text/lineBreaks';
import type { TxtLine } from './parseLines';

/** How the file breaks its paragraphs into lines. */
export interface Wrapping {
  /** The median length of a wrapped line. */
  lineLength: number;
  /** Empty lines between wrapped lines: 1 in a double-spaced file, else 0. */
  lineGap: number;
}

const MAX_SAMPLE_COUNT = 600;
const MIN_WRAPPED_LINE_COUNT = 2;
const MIN_LINE_LENGTH = 24;
const MAX_LINE_LENGTH = 200;
/** In a wrapped file, most wrapped lines are within this share of the median. */
const LENGTH_TOLERANCE = 0.2;
const MIN_REGULAR_SHARE = 0.7;
/** Notes typed in lowercase have line breaks like these too, but no periods. */
const MIN_SENTENCE_LINE_SHARE = 0.08;

function findMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

function isEvidentlyWrapped(text: string, nextLine: TxtLine): boolean {
  return (
    !endsSentence(text) &&
    !nextLine.marker &&
    (startsLowercase(nextLine.text) || endsMidPhrase(text))
  );
}

/** Returns null for a file that has each paragraph on one line. */
export function detectWrapping(lines: TxtLine[]): Wrapping | null {
  const stride = Math.ceil(lines.length / MAX_SAMPLE_COUNT);
  const lengths: number[] = [];
  const gaps: number[] = [];
  let sentenceLineCount = 0;
  for (let index = 0; index + 1 < lines.length; index += stride) {
    const { text } = lines[index];
    const next = lines[index + 1];
    sentenceLineCount += /[.!?]/.test(text) ? 1 : 0;
    if (isEvidentlyWrapped(text, next)) {
      lengths.push(text.length);
      gaps.push(next.gapBefore);
    }
  }
  if (lengths.length < MIN_WRAPPED_LINE_COUNT) {
    return null;
  }
  const lineLength = findMedian(lengths);
  const regularCount = lengths.filter(
    length => Math.abs(length - lineLength) <= lineLength * LENGTH_TOLERANCE,
  ).length;
  const isWrapped =
    lineLength >= MIN_LINE_LENGTH &&
    lineLength <= MAX_LINE_LENGTH &&
    regularCount >= lengths.length * MIN_REGULAR_SHARE &&
    sentenceLineCount >= lengths.length * MIN_SENTENCE_LINE_SHARE;
  return isWrapped
    ? { lineLength, lineGap: Math.min(1, findMedian(gaps)) }
    : null;
}
