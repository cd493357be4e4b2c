import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { isTitleLike } from '../text/lineBreaks';
import { findListMarker, type ListMarker } from '../text/listMarker';
import { composeCharacters } from '../text/normalizeText';

/** A line that has content. */
export interface TxtLine {
  /** Trimmed, without quote and heading marks, but with its list marker. */
  text: string;
  indent: number;
  /** Empty lines, rules and page numbers since the previous line. */
  gapBefore: number;
  marker: ListMarker | null;
  /** Marked with `#` or underlined. */
  isHeading: boolean;
  /** Set for a row of a table. */
  cells: string[] | null;
}

const MAX_COLUMN_COUNT = 12;

/** A terminal's color codes. */
// eslint-disable-next-line no-control-regex
const COLOR_CODES = /\x1b\[[\d;]*[mK]/g;
const STARTS_WITH_LETTER = /^[A-Za-zÀ-ÿ]/;
const QUOTE_MARKS = /^(?:>(?: +|$|(?=>)))+/;
const HEADING_MARKS = /^(?:#{1,6}[ \t]+|#{2,6}(?=[^#])|={2,6} +(?=.*=$))/;
const CLOSING_HEADING_MARKS = / [#=]{1,6}$/;
const UNDERLINE = /^(?:={3,}|-{3,}|~{4,})$/;
/** Rules, table borders, code fences, link targets and comments. */
const MARKUP_LINE =
  /^(?:[-=_*~#+|: ─━═]{3,}$|```|~~~|\[[^\]^]+\]: +(?:https?:|[./#])\S*|<!--.*-->$)/;
const PAGE_NUMBER =
  /^(?:\d{1,3}|- ?\d{1,3} ?-|(?:Page|Página|Seite) \d+(?: \S{1,3} \d+)?)$/;
const FOOTNOTE_LABEL = /^\[\^[^\]]+\]: */;

function countTabs(rawLine: string | undefined): number {
  return rawLine?.includes('\t') ? rawLine.trim().split(/\t+/).length - 1 : 0;
}

function isPipeBorder(rawLine: string | undefined): boolean {
  return Boolean(rawLine?.includes('|') && MARKUP_LINE.test(rawLine.trim()));
}

/** Splits a Markdown row, or a tab-separated one whose neighbour matches it. */
function splitCells(
  text: string,
  rawLines: string[],
  index: number,
  isAfterRow: boolean,
): string[] | null {
  if (
    text.includes('|') &&
    (text.startsWith('|') || isAfterRow || isPipeBorder(rawLines[index + 1]))
  ) {
    return text.replace(/^\||\|$/g, '').split('|');
  }
  const tabCount = countTabs(text);
  const isTabRow =
    tabCount > 0 &&
    tabCount < MAX_COLUMN_COUNT &&
    (tabCount === countTabs(rawLines[index - 1]) ||
      tabCount === countTabs(rawLines[index + 1]));
  return isTabRow ? text.split(/\t+/) : null;
}

function isPageNumber(
  text: string,
  rawLines: string[],
  index: number,
): boolean {
  return (
    PAGE_NUMBER.test(text) &&
    !rawLines[index - 1]?.trim() &&
    !rawLines[index + 1]?.trim()
  );
}

/** Recognizes the marks that apply to a whole line, and drops empty lines. */
export async function parseLines(
  rawLines: string[],
  slicer: TimeSlicer,
): Promise<TxtLine[]> {
  const lines: TxtLine[] = [];
  let gapBefore = 0;

  await forEachInSlices(rawLines, slicer, (rawLine, index) => {
    const previous: TxtLine | undefined = lines[lines.length - 1];
    // Composed first, so that a line's length is its visible width.
    let text = composeCharacters(rawLine.replace(COLOR_CODES, '').trim());
    const indent = rawLine.length - rawLine.trimStart().length;
    let isHeading = false;

    if (!STARTS_WITH_LETTER.test(text)) {
      text = text.replace(QUOTE_MARKS, '').replace(FOOTNOTE_LABEL, '');
      if (previous && gapBefore === 0 && UNDERLINE.test(text)) {
        previous.isHeading ||= isTitleLike(previous.text);
      }
      if (MARKUP_LINE.test(text)) {
        gapBefore += isPipeBorder(text) ? 0 : 2;
        return;
      }
      isHeading = HEADING_MARKS.test(text);
      if (isHeading) {
        text = text
          .replace(HEADING_MARKS, '')
          .replace(CLOSING_HEADING_MARKS, '');
      }
    }
    if (text === '' || isPageNumber(text, rawLines, index)) {
      gapBefore += 1;
      return;
    }

    const marker = findListMarker(text);
    const isAfterRow = gapBefore === 0 && Boolean(previous?.cells);
    const cells = marker ? null : splitCells(text, rawLines, index, isAfterRow);
    lines.push({ text, indent, gapBefore, marker, isHeading, cells });
    gapBefore = 0;
  });
  return lines;
}
