import { findListMarker } from '../text/listMarker';
import { getLast } from './collections';
import { getBaselineText, sharesFont } from './createLine';
import type { DocumentStyle } from './DocumentStyle';
import { findFootnoteLabel } from './footnotes';
import { getLeftEdge, isSameFontSize } from './geometry';
import type { Paragraph, Region, TextLine } from './layoutTypes';
import { measureLineFills, type LineFill } from './measureLineFills';
import {
  endsSentence,
  endsWithConnector,
  getFirstWord,
  startsLowercase,
  startsWithCapitalizedConnector,
} from './textCues';

// Multiples of the usual line spacing.
const MAX_SPACING_AFTER_SENTENCE = 1.12;
const MAX_SPACING_BEFORE_CAPITAL = 1.2;
/** A script or a formula pushes the lines of a sentence apart. */
const MAX_SPACING_IN_SENTENCE = 1.35;

// Distances are in em.
const MAX_DOUBLE_SPACING = 2.5;
const MIN_INDENT = 0.5;
const MIN_LIST_INDENT = 1;

const MIN_DOUBLE_SPACED_LINE_LENGTH = 55;
const MAX_SIZE_RATIO_IN_SENTENCE = 1.2;
const UNCLOSED_PARENTHESIS = /\([^)]*$/;
const REFERENCE_LABEL = /^\[\d{1,3}\] [A-ZÀ-Ý]/;
/** A line of a table of contents ends in dots and a page number. */
const DOT_LEADER = /(?:\. ?){5}\s*[\divx]*$/;

/** The place between a paragraph's last line and the line under it. */
interface LineBoundary {
  paragraph: Paragraph;
  line: TextLine;
  next: TextLine;
  fill: LineFill;
  isSentenceEnd: boolean;
  /** The wording itself shows that the sentence goes on. */
  isRunOn: boolean;
}

function startsListItem(boundary: LineBoundary): boolean {
  const { paragraph, line, next, fill, isSentenceEnd } = boundary;
  const marker = findListMarker(next.text);
  if (!marker) {
    return REFERENCE_LABEL.test(next.text) && isSentenceEnd;
  }
  if (marker.type === 'enumerator' && UNCLOSED_PARENTHESIS.test(line.text)) {
    return false;
  }
  if (marker.type === 'symbol' || isSentenceEnd || fill !== 'full') {
    return true;
  }
  // A dash or a number can also be wrapped to the start of a line.
  const minIndent = MIN_INDENT * next.fontSize;
  return paragraph.marker
    ? next.left < paragraph.lines[0].left + minIndent
    : next.left > line.left + minIndent;
}

function changesFont(boundary: LineBoundary, style: DocumentStyle): boolean {
  const { paragraph, line, next, isSentenceEnd, isRunOn } = boundary;
  if (!isSameFontSize(line.fontSize, next.fontSize)) {
    const ratio = line.fontSize / next.fontSize;
    return !isRunOn || Math.max(ratio, 1 / ratio) > MAX_SIZE_RATIO_IN_SENTENCE;
  }
  const startsWithNewFont =
    next.spans[0].fontName !== getLast(line.spans).fontName &&
    next.spans[0].fontName !== line.fontName;
  const isTitleLine =
    paragraph.lines.length === 1 &&
    line.spans.every(span => !style.isBodyFont(span.fontName)) &&
    (!sharesFont(line, next) || style.isBodyFont(next.spans[0].fontName));
  return (isTitleLine && !isRunOn) || (isSentenceEnd && startsWithNewFont);
}

function hasVerticalGap(boundary: LineBoundary, style: DocumentStyle): boolean {
  const { paragraph, line, next, fill, isSentenceEnd, isRunOn } = boundary;
  const spacing = next.baseline - line.baseline;
  const [first, second] = paragraph.lines;
  const usualSpacing = second
    ? second.baseline - first.baseline
    : style.getLineSpacing(line.fontSize);
  if (isSentenceEnd || fill === 'short') {
    return spacing > MAX_SPACING_AFTER_SENTENCE * usualSpacing;
  }
  const hasScript = [...line.spans, ...next.spans].some(span => span.script);
  if (!isRunOn && !hasScript) {
    return spacing > MAX_SPACING_BEFORE_CAPITAL * usualSpacing;
  }
  const mayBeDoubleSpaced =
    !second &&
    isRunOn &&
    fill === 'full' &&
    line.text.length >= MIN_DOUBLE_SPACED_LINE_LENGTH &&
    Math.abs(next.left - line.left) < 4 * line.fontSize &&
    spacing < MAX_DOUBLE_SPACING * line.fontSize;
  return !mayBeDoubleSpaced && spacing > MAX_SPACING_IN_SENTENCE * usualSpacing;
}

function changesIndent(boundary: LineBoundary): boolean {
  const { paragraph, line, next, isSentenceEnd, isRunOn } = boundary;
  const shift = (next.left - line.left) / next.fontSize;
  const centerShift = shift + (next.right - line.right) / next.fontSize;
  if (isRunOn || Math.abs(shift) < MIN_INDENT) {
    return false;
  }
  if (paragraph.lines.length === 1 && (shift < 0 || paragraph.marker)) {
    return false;
  }
  const isCentered = Math.abs(centerShift) < MIN_INDENT;
  return !isCentered && (isSentenceEnd || shift < 0);
}

function endsEarly(boundary: LineBoundary): boolean {
  const { paragraph, line, next, fill, isSentenceEnd, isRunOn } = boundary;
  if (fill === 'full' || endsWithConnector(line.text)) {
    return false;
  }
  // Slide authors break the lines of an item by hand.
  if (paragraph.marker && next.left > paragraph.lines[0].left) {
    return !startsLowercase(next.text) && (isSentenceEnd || fill === 'short');
  }
  const isParallelItem = getFirstWord(line.text) === getFirstWord(next.text);
  return fill === 'short' || !isRunOn || isParallelItem;
}

/** Browsers draw bullets as shapes, so only the wording shows a new item. */
function startsUnmarkedItem({ paragraph, line, next }: LineBoundary): boolean {
  const [first] = paragraph.lines;
  const isInIndentedBlock =
    paragraph.indent > MIN_LIST_INDENT * first.fontSize &&
    Math.abs(next.left - first.left) < MIN_INDENT * first.fontSize;
  if (!isInIndentedBlock || endsWithConnector(line.text)) {
    return false;
  }
  const getOpening = ({ text }: TextLine): string =>
    text.split(' ', startsLowercase(text) ? 2 : 1).join(' ');
  return (
    !endsSentence(line.text) &&
    (getOpening(first) === getOpening(next) ||
      startsWithCapitalizedConnector(next.text))
  );
}

function isParagraphBreak(
  paragraph: Paragraph,
  next: TextLine,
  fill: LineFill,
  style: DocumentStyle,
): boolean {
  const line = getLast(paragraph.lines);
  const text = getBaselineText(line);
  const isNextLowercase = startsLowercase(next.text);
  const hasFinalPunctuation = endsSentence(text);
  const boundary: LineBoundary = {
    paragraph,
    line,
    next,
    fill,
    isSentenceEnd: hasFinalPunctuation && !(isNextLowercase && fill === 'full'),
    isRunOn: isNextLowercase
      ? !hasFinalPunctuation || fill === 'full'
      : endsWithConnector(text),
  };
  if (paragraph.region.columnIndex !== undefined) {
    return startsListItem(boundary) || hasVerticalGap(boundary, style);
  }
  return (
    hasVerticalGap(boundary, style) ||
    endsEarly(boundary) ||
    changesFont(boundary, style) ||
    changesIndent(boundary) ||
    startsListItem(boundary) ||
    startsUnmarkedItem(boundary) ||
    findFootnoteLabel(next, style) !== null ||
    DOT_LEADER.test(text.slice(-20))
  );
}

/** Groups the lines of `region` into paragraphs, headings and list items. */
export function buildParagraphs(
  region: Region,
  style: DocumentStyle,
): Paragraph[] {
  const fills = measureLineFills(region.lines);
  const regionLeft = getLeftEdge(region.lines);
  const paragraphs: Paragraph[] = [];
  region.lines.forEach((line, index) => {
    if (
      index === 0 ||
      isParagraphBreak(getLast(paragraphs), line, fills[index - 1], style)
    ) {
      const marker = findListMarker(line.text);
      const indent = line.left - regionLeft;
      paragraphs.push({
        lines: [],
        region,
        marker,
        indent,
        isLastLineFull: false,
      });
    }
    getLast(paragraphs).lines.push(line);
    getLast(paragraphs).isLastLineFull = fills[index] === 'full';
  });
  return paragraphs;
}
