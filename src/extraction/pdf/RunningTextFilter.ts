import { addCount } from './collections';
import type { DocumentStyle } from './DocumentStyle';
import { groupIntoRows } from './geometry';
import type { PageLayout, TextLine } from './layoutTypes';
import { endsSentence, maskDigits, startsLowercase } from './textCues';

// Shares of the page's height.
const MARGIN_DEPTH = 0.17;
const OUTER_MARGIN_DEPTH = 0.065;

const MAX_MARGIN_ROW_COUNT = 5;
/** In line spacings: the gap that sets a header or footer off from the body. */
const MIN_BODY_DISTANCE = 1.45;
const SMALL_FONT_RATIO = 0.95;
const LARGE_FONT_RATIO = 1.1;
const MIN_WRAPPED_LINE_LENGTH = 55;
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
        if (this.isSetApart(outerRow) && this.isRepeated(outerRow, 0)) {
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
          this.isRepeated(row, MIN_PAGE_SHARE) ||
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
    const proseIndex = marginRows.findIndex((row, index) =>
      this.isWrappedBodyText(row, rows[index + 1]),
    );
    const lastDetachedIndex = marginRows
      .slice(0, proseIndex === -1 ? undefined : proseIndex)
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

  /** Whether two neighbouring rows are lines of one paragraph of body text. */
  private isWrappedBodyText(
    [line]: TextLine[],
    neighbours?: TextLine[],
  ): boolean {
    if (!neighbours) {
      return false;
    }
    const [upper, lower] = [line, neighbours[0]].sort(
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

  private isRepeated(row: MarginRow, minPageShare: number): boolean {
    const pageCount = this.marginsByPage.size;
    const isShortDocument = pageCount < 2 * MIN_REPEAT_COUNT;
    const minCount = this.isLarge(row)
      ? Math.max(MIN_REPEAT_COUNT, MIN_LARGE_TEXT_PAGE_SHARE * pageCount)
      : Math.max(
          isShortDocument ? 2 : MIN_REPEAT_COUNT,
          minPageShare * pageCount,
        );
    return row.keys.every(key => (this.textCounts.get(key) ?? 0) >= minCount);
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
      ((hasPageNumber && texts.length <= 3) ||
        (row.isInOuterMargin && (this.isSmall(row) || !isProse)))
    );
  }
}
