import type { Band } from './bands';
import type { TextLine } from './layoutTypes';

/** In em. */
const MIN_STACK_GAP = 1.2;

interface StreamRange {
  first: number;
  last: number;
}

const EMPTY_RANGE: StreamRange = { first: Infinity, last: -Infinity };

function extendRange(range: StreamRange, segments: TextLine[]): StreamRange {
  return segments.reduce(
    ({ first, last }, { streamIndex }) => ({
      first: Math.min(first, streamIndex),
      last: Math.max(last, streamIndex),
    }),
    range,
  );
}

/** Returns the indexes that split `parts` into two separately written halves. */
function findStreamBreaks(parts: TextLine[][]): number[] {
  const suffixRanges: StreamRange[] = [];
  for (let index = parts.length - 1; index > 0; index--) {
    const range = suffixRanges[index + 1] ?? EMPTY_RANGE;
    suffixRanges[index] = extendRange(range, parts[index]);
  }
  const breaks: number[] = [];
  let prefix = EMPTY_RANGE;
  for (let index = 1; index < parts.length; index++) {
    prefix = extendRange(prefix, parts[index - 1]);
    const suffix = suffixRanges[index];
    if (prefix.last < suffix.first || suffix.last < prefix.first) {
      breaks.push(index);
    }
  }
  return breaks;
}

/** Returns each index at which a wide gap separates two stacked structures. */
export function findStackBreaks(bands: Band[]): number[] {
  return findStreamBreaks(bands.map(band => band.segments)).filter(
    index =>
      bands[index].top - bands[index - 1].bottom >
      MIN_STACK_GAP * bands[index].segments[0].fontSize,
  );
}

/** Unites the columns that were written together, as those of a table are. */
export function groupInterleavedColumns(columns: TextLine[][]): TextLine[][] {
  const breaks = findStreamBreaks(columns);
  return breaks.length === 0
    ? columns
    : [0, ...breaks].map((start, index) =>
        columns.slice(start, breaks[index]).flat(),
      );
}
