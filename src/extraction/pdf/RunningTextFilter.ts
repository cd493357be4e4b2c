import { addCount } from './collections';
import type { DocumentStyle } from './DocumentStyle';
import { groupIntoRows, isSameFontSize } from './geometry';
import type { PageLayout, TextLine } from './layoutTypes';
import {
  containsWord,
  endsSentence,
  maskDigits,
  startsLowercase,
} from './textCues';

// Shares of the page's height.
const MARGIN_DEPTH = 0.17;
const OUTER_MARGIN_DEPTH = 0.065;

const MAX_MARGIN_ROW_COUNT = 5;
/** In line spacings: the gap that sets a header or footer off from the body. */
const MIN_BODY_DISTANCE = 1.45;
const SMALL_FONT_RATIO = 0.95;
const LARGE_FONT_RATIO = 1.1;
const MIN_WRAPPED_LINE_LENGTH = 55;
const MAX_SHORT_CELL_LENGTH = 12;
const MAX_HEADER_SEGMENT_COUNT = 3;
const MIN_REPEAT_COUNT = 3;
/** Odd and even pages may each have their own header. */
const MIN_PAGE_SHARE = 0.3;
/** Large text is a slide's title unless it is on this share of the pages. */
const MIN_LARGE_TEXT_PAGE_SHARE = 0.7;
/** A baseline with running text on this share of its pages holds no body text. */
const MIN_RUNNING_BASELINE_SHARE = 0.4;

const PAGE_NUMBER =
  /^[-–—[(| ]*(?:(?:page|página|pág\.|seite|slide|folie|p\.|s\.) ?)?(?:\d{1,4}|[ivx]{1,6})(?: ?(?:\/|of|de|sur|von) ?\d{1,4})?[-–—\])| ]*$/i;

/** A row of text near the top or bottom edge of a page. */
interface MarginRow {
  segments: TextLine[];
  /** For each segment, what it has in common with its copies on other pages. */
  keys: string[];
  baselineKey: string;
  fontSize: number;
  isInOuterMargin: boolean;
  /** A wide gap lies between the row, or the rows next to it, and the body. */
  isDetached: boolean;
}

/** A table row that ends in a number looks like a header with a page number. */
function areTableRows(row: TextLine[], neighbour: TextLine[]): boolean {
  return (
    row.length > 1 &&
    row.length === neighbour.length &&
    neighbour.some(({ text }) => text.length <= MAX_SHORT_CELL_LENGTH) &&
    row.every(
      (cell, index) =>
        isSameFontSize(cell.fontSize, neighbour[index].fontSize) &&
        cell.left < neighbour[index].right &&
        neighbour[index].left < cell.right,
    )
  );
}

/** Finds running headers, footers and page numbers by comparing pages. */
export class RunningTextFilter {
  private readonly style: DocumentStyle;
  /** Each page's top and bottom margins, with rows from the edge inwards. */
  private readonly marginsByPage = new Map<PageLayout, MarginRow[][]>();
  private readonly textCounts = new Map<string, number>();
  private readonly baselineCounts = new Map<string, number>();
  private readonly runningBaselineCounts = new Map<string, number>();

  constructor(style: DocumentStyle) {
    this.style = style;
  }

  addPage(page: PageLayout): void {
    const rows = groupIntoRows(page.segments);
    const margins = [
      this.findMarginRows(rows, 'top', page.height),
      this.findMarginRows([...rows].reverse(), 'bottom', page.height),
    ];
    this.marginsByPage.set(page, margins);
    const candidates = margins.flat().filter(row => this.isSetApart(row));
    for (const key of new Set(candidates.flatMap(row => row.keys))) {
      addCount(this.textCounts, key);
    }
  }

  /** Call once, after the last `addPage`. */
  countRunningBaselines(): void {
    for (const [outerRow] of [...this.marginsByPage.values()].flat()) {
      if (outerRow) {
        addCount(this.baselineCounts, outerRow.baselineKey);
        const hasRepeatedTitle = this.findRepeated(outerRow, 0).some(
          ({ text }) => containsWord(text),
        );
        if (this.isSetApart(outerRow) && hasRepeatedTitle) {
          addCount(this.runningBaselineCounts, outerRow.baselineKey);
        }
      }
    }
  }

  /** Returns the segments of `page` that are not running text. */
  getBodySegments(page: PageLayout): TextLine[] {
    const runningSegments = new Set<TextLine>();
    for (const rows of this.marginsByPage.get(page) ?? []) {
      for (const [index, row] of rows.entries()) {
        const isRunningText =
          this.findRepeated(row, MIN_PAGE_SHARE).length ===
            row.segments.length ||
          (index === 0 && this.isRunning(row));
        if (!isRunningText) {
          break;
        }
        row.segments.forEach(segment => runningSegments.add(segment));
      }
    }
    return page.segments.filter(segment => !runningSegments.has(segment));
  }

  private findMarginRows(
    rows: TextLine[][],
    edge: 'top' | 'bottom',
    pageHeight: number,
  ): MarginRow[] {
    const getDepth = ([{ baseline }]: TextLine[]): number =>
      edge === 'top' ? baseline : pageHeight - baseline;
    const marginRows = rows
      .slice(0, MAX_MARGIN_ROW_COUNT)
      .filter(row => getDepth(row) < MARGIN_DEPTH * pageHeight);
    const bodyIndex = marginRows.findIndex(
      (row, index) =>
        index + 1 < rows.length &&
        (this.isWrappedBodyText(row[0], rows[index + 1][0]) ||
          areTableRows(row, rows[index + 1])),
    );
    const lastDetachedIndex = marginRows
      .slice(0, bodyIndex === -1 ? undefined : bodyIndex)
      .findLastIndex(
        (row, index) =>
          index + 1 === rows.length ||
          getDepth(rows[index + 1]) - getDepth(row) >
            MIN_BODY_DISTANCE * this.style.getLineSpacing(row[0].fontSize),
      );
    return marginRows.map((segments, index) => ({
      segments,
      keys: segments.map(
        ({ text, fontSize }) =>
          `${edge} ${Math.round(fontSize)} ${maskDigits(text)}`,
      ),
      baselineKey: `${edge} ${Math.round(getDepth(segments))}`,
      fontSize: segments[0].fontSize,
      isInOuterMargin: getDepth(segments) < OUTER_MARGIN_DEPTH * pageHeight,
      isDetached: index <= lastDetachedIndex,
    }));
  }

  /** Whether two neighbouring lines belong to one paragraph of body text. */
  private isWrappedBodyText(line: TextLine, neighbour: TextLine): boolean {
    const [upper, lower] = [line, neighbour].sort(
      (a, b) => a.baseline - b.baseline,
    );
    return (
      !this.isSmall(line) &&
      upper.text.length >= MIN_WRAPPED_LINE_LENGTH &&
      lower.text.includes(' ') &&
      lower.baseline - upper.baseline <=
        MIN_BODY_DISTANCE * this.style.getLineSpacing(line.fontSize)
    );
  }

  private isSmall(row: { fontSize: number }): boolean {
    return row.fontSize < SMALL_FONT_RATIO * this.style.bodyFontSize;
  }

  private isLarge(row: MarginRow): boolean {
    return row.fontSize > LARGE_FONT_RATIO * this.style.bodyFontSize;
  }

  private isSetApart(row: MarginRow): boolean {
    return row.isDetached || this.isSmall(row);
  }

  /** Returns the segments that recur on at least `minPageShare` of the pages. */
  private findRepeated(row: MarginRow, minPageShare: number): TextLine[] {
    const pageCount = this.marginsByPage.size;
    const isShortDocument = pageCount < 2 * MIN_REPEAT_COUNT;
    const minCount = this.isLarge(row)
      ? Math.max(MIN_REPEAT_COUNT, MIN_LARGE_TEXT_PAGE_SHARE * pageCount)
      : Math.max(
          isShortDocument ? 2 : MIN_REPEAT_COUNT,
          minPageShare * pageCount,
        );
    return row.segments.filter(
      (_, index) => (this.textCounts.get(row.keys[index]) ?? 0) >= minCount,
    );
  }

  /** Judges an outermost row whose text changes, or whose page stands alone. */
  private isRunning(row: MarginRow): boolean {
    if (!this.isSetApart(row) || this.isLarge(row)) {
      return false;
    }
    const runningCount = this.runningBaselineCounts.get(row.baselineKey) ?? 0;
    const baselineCount = this.baselineCounts.get(row.baselineKey) ?? 0;
    if (runningCount > MIN_RUNNING_BASELINE_SHARE * baselineCount) {
      return true;
    }
    const texts = row.segments.map(segment => segment.text);
    const hasPageNumber = [texts[0], texts[texts.length - 1]].some(text =>
      PAGE_NUMBER.test(text),
    );
    const isProse = texts.some(
      text => endsSentence(text) || startsLowercase(text),
    );
    return (
      row.isDetached &&
      ((hasPageNumber && texts.length <= MAX_HEADER_SEGMENT_COUNT) ||
        (row.isInOuterMargin && (this.isSmall(row) || !isProse)))
    );
  }
}
