import { getLast, groupConsecutive } from './collections';
import type { TextLine } from './layoutTypes';
import { containsWord, endsSentence, startsLowercase } from './textCues';

const MIN_ROW_COUNT = 2;
/** A longer "cell" is a column of text beside a margin note or a figure. */
const MAX_CELL_SEGMENT_COUNT = 16;
const MIN_PROSE_LINE_LENGTH = 24;
const MIN_WRAPPED_SHARE = 0.5;

export interface TableCell {
  segments: TextLine[];
  columnIndex: number;
}

function isWrapped(cell: TableCell, cellBelow: TableCell): boolean {
  const { text } = getLast(cell.segments);
  return !endsSentence(text) && startsLowercase(cellBelow.segments[0].text);
}

/** Whether the sentences of one column run on from cell to cell. */
function isProseColumn(cells: readonly TableCell[]): boolean {
  const wrappedCount = cells.filter(
    (cell, index) =>
      index + 1 < cells.length &&
      getLast(cell.segments).text.length >= MIN_PROSE_LINE_LENGTH &&
      !endsSentence(getLast(cell.segments).text),
  ).length;
  const lowercaseCount = cells.filter(
    (cell, index) => index > 0 && isWrapped(cells[index - 1], cell),
  ).length;
  const minCount = MIN_WRAPPED_SHARE * (cells.length - 1);
  return wrappedCount >= minCount && lowercaseCount >= minCount / 2;
}

/**
 * A table is written cell by cell and row by row, and a column of text from top
 * to bottom, so the content stream tells them apart and also delimits the cells.
 * Returns null when `columns` are columns of text.
 */
export function findTableCells(
  columns: readonly TextLine[][],
): TableCell[] | null {
  const entries = columns
    .flatMap((segments, columnIndex) =>
      segments.map(segment => ({ segment, columnIndex })),
    )
    .sort((a, b) => a.segment.streamIndex - b.segment.streamIndex);
  const cells = groupConsecutive(
    entries,
    (previous, entry) => previous.columnIndex === entry.columnIndex,
  ).map(group => ({
    segments: group.map(entry => entry.segment),
    columnIndex: group[0].columnIndex,
  }));
  const rows = groupConsecutive(
    cells,
    (previous, cell) => previous.columnIndex < cell.columnIndex,
  );
  const textColumnCount = columns.filter(
    segments => !segments.every(({ text }) => /^\d+$/.test(text)),
  ).length;
  const proseColumnCount = columns.filter((_, index) =>
    isProseColumn(cells.filter(cell => cell.columnIndex === index)),
  ).length;
  const isTable =
    entries.some(({ segment }) => containsWord(segment.text)) &&
    rows.filter(row => row.length > 1).length >= MIN_ROW_COUNT &&
    cells.every(cell => cell.segments.length <= MAX_CELL_SEGMENT_COUNT) &&
    (proseColumnCount === 0 || proseColumnCount < textColumnCount);
  return isTable ? cells : null;
}
