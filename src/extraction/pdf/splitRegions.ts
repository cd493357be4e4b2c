import {
  getSegments,
  groupIntoBands,
  mergeExtents,
  splitAtGutters,
  type Band,
} from './bands';
import { mergeSegments } from './createLine';
import { findTableCells } from './findTableCells';
import { groupIntoRows } from './geometry';
import type { Region, TextLine } from './layoutTypes';
import { findStackBreaks, groupInterleavedColumns } from './streamOrder';

/** In em: more white space than lies between the lines of a paragraph. */
const MIN_PARAGRAPH_GAP = 0.8;
/** At most this many lines under columns can belong to the text that follows. */
const MAX_TRAILING_BAND_COUNT = 2;
const MAX_NESTING_DEPTH = 4;
const MAX_STACK_BREAK_COUNT = 4;

function createRegion(segments: TextLine[], columnIndex?: number): Region {
  return { lines: groupIntoRows(segments).map(mergeSegments), columnIndex };
}

function hasGutter(band: Band): boolean {
  return band.extents.length > 1;
}

/** Counts the leading `bands` that share a gutter with `initialBands`. */
function countBandsAlongGutter(initialBands: Band[], bands: Band[]): number {
  let extents = mergeExtents(initialBands.flatMap(band => band.extents));
  const closingIndex = bands.findIndex(band => {
    extents = mergeExtents([...extents, ...band.extents]);
    return extents.length < 2;
  });
  return closingIndex === -1 ? bands.length : closingIndex;
}

/** Drops what starts a new paragraph under the last band with a gutter. */
function trimTrailingBands(section: Band[]): Band[] {
  const lastGutterIndex = section.findLastIndex(hasGutter);
  const end = section.findIndex(
    (band, index) =>
      index > lastGutterIndex &&
      band.top - section[index - 1].bottom >
        MIN_PARAGRAPH_GAP * band.segments[0].fontSize,
  );
  return end === -1 ? section : section.slice(0, end);
}

/** A lone line with a wide gap, such as a numbered equation, has no columns. */
function isSingleLine(section: Band[]): boolean {
  const gutterBands = section.filter(hasGutter);
  if (gutterBands.length > 1) {
    return false;
  }
  const [row, ...otherRows] = groupIntoRows(gutterBands[0].segments);
  const runs = row.flatMap(segment => segment.runs);
  const streamLength = runs[runs.length - 1].streamIndex - runs[0].streamIndex;
  return otherRows.length === 0 && Math.abs(streamLength) <= 2 * runs.length;
}

function isTable(bands: Band[]): boolean {
  return findTableCells(splitAtGutters(trimTrailingBands(bands))) !== null;
}

/** Separates a table from the columns above or below it that share its gutter. */
function takeFirstStructure(bands: Band[]): Band[] {
  const end = findStackBreaks(bands)
    .slice(0, MAX_STACK_BREAK_COUNT)
    .find(index => {
      const firstGutterIndex = bands.slice(index).findIndex(hasGutter);
      return (
        firstGutterIndex !== -1 &&
        isTable(bands.slice(0, index)) !==
          isTable(bands.slice(index + firstGutterIndex)) &&
        !isTable(bands)
      );
    });
  return bands.slice(0, end);
}

interface Section {
  start: number;
  end: number;
  regions: Region[];
}

/**
 * Reads the table or columns whose first gutter is in `bands[index]`. Columns
 * may begin as far up as `bands[minStart]`, when one is taller than the other.
 */
function readSection(
  bands: Band[],
  index: number,
  minStart: number,
  depth: number,
): Section | null {
  const following = bands.slice(index);
  const section = takeFirstStructure(
    following.slice(0, countBandsAlongGutter([], following)),
  );
  if (isSingleLine(section)) {
    return null;
  }
  const trimmed = trimTrailingBands(section);
  const tableColumns = splitAtGutters(trimmed);
  const cells = findTableCells(tableColumns);
  if (cells) {
    const hasSpanningFirstRow =
      splitAtGutters(trimmed.slice(1)).length > tableColumns.length;
    if (hasSpanningFirstRow) {
      return null;
    }
    return {
      start: index,
      end: index + trimmed.length,
      regions: cells.map(cell => createRegion(cell.segments, cell.columnIndex)),
    };
  }
  const isTrimmed =
    section.length < following.length &&
    section.length - trimmed.length <= MAX_TRAILING_BAND_COUNT;
  const end = index + (isTrimmed ? trimmed : section).length;
  const start =
    index -
    countBandsAlongGutter(
      bands.slice(index, end),
      bands.slice(minStart, index).reverse(),
    );
  const columns = splitAtGutters(bands.slice(start, end));
  const regions = groupInterleavedColumns(columns).flatMap(column =>
    splitRegions(column, depth + 1),
  );
  return { start, end, regions };
}

/** Splits a page's segments into columns and table cells, in reading order. */
export function splitRegions(segments: TextLine[], depth = 0): Region[] {
  const bands = groupIntoBands(segments);
  const regions: Region[] = [];
  let unreadIndex = 0;
  for (let index = 0; index < bands.length; index++) {
    const section =
      depth < MAX_NESTING_DEPTH && hasGutter(bands[index])
        ? readSection(bands, index, unreadIndex, depth)
        : null;
    if (section) {
      const above = bands.slice(unreadIndex, section.start);
      regions.push(createRegion(getSegments(above)), ...section.regions);
      unreadIndex = section.end;
      index = section.end - 1;
    }
  }
  regions.push(createRegion(getSegments(bands.slice(unreadIndex))));
  return regions.filter(region => region.lines.length > 0);
}
