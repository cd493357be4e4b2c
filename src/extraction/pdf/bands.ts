import { getLast } from './collections';
import type { TextLine } from './layoutTypes';

// Distances are in em.
const ASCENT = 0.75;
const DESCENT = 0.15;
const MIN_GUTTER_WIDTH = 0.35;

/** A horizontal range that is covered with text. */
export interface Extent {
  left: number;
  right: number;
  fontSize: number;
}

/** Segments that no horizontal line of white space separates. */
export interface Band {
  segments: TextLine[];
  top: number;
  bottom: number;
  /** From left to right, with a gutter between each two. */
  extents: Extent[];
}

/** Unites the extents that overlap or are too close to have a gutter. */
export function mergeExtents(extents: readonly Extent[]): Extent[] {
  const merged: Extent[] = [];
  for (const extent of [...extents].sort((a, b) => a.left - b.left)) {
    const { left, right, fontSize } = extent;
    const previous: Extent | undefined = getLast(merged);
    if (previous && left - previous.right < MIN_GUTTER_WIDTH * fontSize) {
      previous.right = Math.max(previous.right, right);
    } else {
      merged.push({ left, right, fontSize });
    }
  }
  return merged;
}

function getTop(segment: TextLine): number {
  return segment.baseline - ASCENT * segment.fontSize;
}

/** Returns the bands of `segments` from top to bottom. */
export function groupIntoBands(segments: readonly TextLine[]): Band[] {
  const bands: Band[] = [];
  for (const segment of [...segments].sort((a, b) => getTop(a) - getTop(b))) {
    const top = getTop(segment);
    const bottom = segment.baseline + DESCENT * segment.fontSize;
    const band: Band | undefined = getLast(bands);
    if (band && top < band.bottom) {
      band.segments.push(segment);
      band.bottom = Math.max(band.bottom, bottom);
    } else {
      bands.push({ segments: [segment], top, bottom, extents: [] });
    }
  }
  for (const band of bands) {
    band.extents = mergeExtents(band.segments);
  }
  return bands;
}

export function getSegments(bands: readonly Band[]): TextLine[] {
  return bands.flatMap(band => band.segments);
}

/** Splits `bands` at the gutters that pass through all of them. */
export function splitAtGutters(bands: readonly Band[]): TextLine[][] {
  const extents = mergeExtents(bands.flatMap(band => band.extents));
  const columns: TextLine[][] = extents.map(() => []);
  for (const segment of getSegments(bands)) {
    const index = extents.findLastIndex(({ left }) => left <= segment.left);
    columns[index].push(segment);
  }
  return columns;
}
