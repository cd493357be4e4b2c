import type { TextBlock } from '../../domain/textBlock';
import { getLast } from './collections';
import { getBaselineText } from './createLine';
import type { DocumentStyle } from './DocumentStyle';
import { isSameFontSize } from './geometry';
import type { Paragraph } from './layoutTypes';
import { containsWord, startsCaption, startsLowercase } from './textCues';

const MAX_HEADING_LINE_COUNT = 3;
const MAX_UNMARKED_ITEM_LINE_COUNT = 3;
const MAX_LARGE_HEADING_LENGTH = 160;
const MAX_BODY_SIZE_HEADING_LENGTH = 90;
const LARGE_FONT_RATIO = 1.15;
const SMALL_FONT_RATIO = 0.94;
const PROSE_ENDING = /[.,;…]["”»)]?$/;

/** In em. */
const MIN_LIST_INDENT = 1;

export function isHeading(paragraph: Paragraph, style: DocumentStyle): boolean {
  const { lines, marker } = paragraph;
  if (lines.length > MAX_HEADING_LINE_COUNT) {
    return false;
  }
  const text = lines.map(getBaselineText).join(' ');
  const sizeRatio = lines[0].fontSize / style.bodyFontSize;
  if (
    (marker && marker.type !== 'enumerator') ||
    sizeRatio < SMALL_FONT_RATIO ||
    PROSE_ENDING.test(text) ||
    !containsWord(text) ||
    text.includes('=') ||
    startsCaption(text)
  ) {
    return false;
  }
  if (sizeRatio >= LARGE_FONT_RATIO) {
    return text.length <= MAX_LARGE_HEADING_LENGTH;
  }
  const hasOwnFont = lines.every(line =>
    line.spans.every(span => !style.isBodyFont(span.fontName)),
  );
  return (
    text.length <= MAX_BODY_SIZE_HEADING_LENGTH &&
    !startsLowercase(text) &&
    (hasOwnFont || (text === text.toUpperCase() && /[A-Z]{4}/.test(text)))
  );
}

function isIndentedBlock({ lines, indent, marker }: Paragraph): boolean {
  const [first] = lines;
  return (
    marker === null &&
    lines.length <= MAX_UNMARKED_ITEM_LINE_COUNT &&
    indent > MIN_LIST_INDENT * first.fontSize &&
    Math.abs(getLast(lines).left - first.left) < 1
  );
}

/** Browsers draw bullets as shapes, which leaves equally indented paragraphs. */
function isUnmarkedListItem(
  paragraph: Paragraph,
  neighbours: readonly Paragraph[],
): boolean {
  return (
    isIndentedBlock(paragraph) &&
    neighbours.some(
      other =>
        isIndentedBlock(other) &&
        Math.abs(other.indent - paragraph.indent) < 1 &&
        isSameFontSize(other.lines[0].fontSize, paragraph.lines[0].fontSize),
    )
  );
}

/** `neighbours` are the paragraphs before and after `paragraph`. */
export function classifyParagraph(
  paragraph: Paragraph,
  neighbours: readonly Paragraph[],
  style: DocumentStyle,
): TextBlock['kind'] {
  if (paragraph.region.columnIndex !== undefined) {
    return 'table-cell';
  }
  if (isHeading(paragraph, style)) {
    return 'heading';
  }
  return paragraph.marker || isUnmarkedListItem(paragraph, neighbours)
    ? 'list-item'
    : 'paragraph';
}
