import { isHeading } from './classifyParagraph';
import { getLast } from './collections';
import { getBaselineText, sharesFont } from './createLine';
import type { DocumentStyle } from './DocumentStyle';
import { findFootnoteLabel } from './footnotes';
import { isSameFontSize } from './geometry';
import type { Paragraph } from './layoutTypes';
import {
  endsSentence,
  endsWithConnector,
  startsCaption,
  startsLowercase,
} from './textCues';

/** A figure can fill the page between the two parts of a paragraph. */
const MAX_PAGE_DISTANCE = 2;
/** Bounds the search among the cells and labels of tables and figures. */
const MAX_SKIPPED_COUNT = 200;
/** A block is built in one step, which must fit in a time slice. */
const MAX_LINE_COUNT = 300;
const MIN_LINE_LENGTH = 20;
const MIN_LONE_LINE_LENGTH = 40;

/** In em. */
const MAX_INDENT_DIFFERENCE = 0.5;

function containsSentenceEnd({ lines }: Paragraph): boolean {
  return lines.some(({ text }) => text.includes('. ') || text.endsWith('.'));
}

/** Whether `paragraph` stops at the right margin or in the middle of prose. */
function isCutOff(paragraph: Paragraph): boolean {
  const { lines, region, marker, isLastLineFull } = paragraph;
  const line = getLast(lines);
  if (region.columnIndex !== undefined) {
    return false;
  }
  // A line that is alone in its region is full by definition.
  const minLength =
    region.lines.length > 1 ? MIN_LINE_LENGTH : MIN_LONE_LINE_LENGTH;
  if (
    line.text.length >= minLength &&
    (isLastLineFull || endsWithConnector(line.text))
  ) {
    return true;
  }
  return (
    line === getLast(region.lines) &&
    marker === null &&
    /[a-zà-ÿ\d,]/i.test(line.text.slice(-1)) &&
    containsSentenceEnd(paragraph) &&
    !startsCaption(lines[0].text)
  );
}

function isUnfinished(paragraph: Paragraph): boolean {
  return !endsSentence(getBaselineText(getLast(paragraph.lines)));
}

/** Footnotes, captions, tables and figure labels interrupt a paragraph. */
function isAside(
  candidate: Paragraph,
  paragraph: Paragraph,
  style: DocumentStyle,
): boolean {
  const [line] = candidate.lines;
  const isInOtherFont =
    !style.isBodyFont(line.fontName) &&
    !startsLowercase(line.text) &&
    !sharesFont(getLast(paragraph.lines), line);
  const isLabel =
    candidate.lines.every(({ text }) => text.length < MIN_LINE_LENGTH) &&
    isUnfinished(candidate);
  return (
    candidate.region.columnIndex !== undefined ||
    !isSameFontSize(getLast(paragraph.lines).fontSize, line.fontSize) ||
    startsCaption(line.text) ||
    isInOtherFont ||
    isLabel
  );
}

/** Judges a candidate whose first word does not show that it is a continuation. */
function looksLikeContinuation(
  candidate: Paragraph,
  paragraph: Paragraph,
): boolean {
  const line = getLast(paragraph.lines);
  const [next] = candidate.lines;
  const expectedIndent =
    paragraph.lines.length > 1 || paragraph.marker
      ? paragraph.indent + line.left - paragraph.lines[0].left
      : 0;

  const maxIndent = expectedIndent + MAX_INDENT_DIFFERENCE * line.fontSize;
  return (
    isUnfinished(paragraph) &&
    candidate.marker === null &&
    next.spans[0].script === null &&
    (endsWithConnector(line.text) ||
      (candidate.indent <= maxIndent &&
        paragraph.marker === null &&
        (paragraph.isLastLineFull || next.pageNumber > line.pageNumber)))
  );
}

/**
 * The first body text after `paragraph` is the usual continuation. A later
 * region of the page wins if it starts in lowercase, as it does past a sidebar.
 */
function findContinuation(
  paragraph: Paragraph,
  followers: readonly Paragraph[],
  style: DocumentStyle,
): Paragraph | null {
  const line = getLast(paragraph.lines);
  const isFootnote = findFootnoteLabel(paragraph.lines[0], style) !== null;
  let fallback: Paragraph | null = null;
  let isFirstCandidate = true;
  let isAfterCaption = false;
  for (const candidate of followers) {
    const [next] = candidate.lines;
    if (next.pageNumber > line.pageNumber + MAX_PAGE_DISTANCE) {
      break;
    }
    const isCandidateHeading =
      candidate.region.columnIndex === undefined && isHeading(candidate, style);
    if (isCandidateHeading || isAside(candidate, paragraph, style)) {
      if (!isUnfinished(paragraph)) {
        break;
      }
      isAfterCaption ||= startsCaption(next.text);
      isFirstCandidate &&= isFootnote || !isCandidateHeading;
      continue;
    }
    if (candidate.region === paragraph.region && !isAfterCaption) {
      break;
    }
    const canContinue =
      isFirstCandidate ||
      (next === candidate.region.lines[0] &&
        next.pageNumber === line.pageNumber &&
        isUnfinished(paragraph));
    if (canContinue && !candidate.marker && startsLowercase(next.text)) {
      return candidate;
    }
    if (isFirstCandidate && looksLikeContinuation(candidate, paragraph)) {
      fallback = candidate;
    }
    isFirstCandidate = false;
    // A later lowercase start may belong to the candidate instead.
    if (
      next.pageNumber > line.pageNumber ||
      (isCutOff(candidate) && isUnfinished(candidate))
    ) {
      break;
    }
  }
  return fallback;
}

/**
 * Appends to `paragraphs[index]` its continuations in later columns and pages,
 * and removes them from `paragraphs`. What lay between them then follows it.
 */
export function joinContinuations(
  paragraphs: Paragraph[],
  index: number,
  style: DocumentStyle,
): void {
  const paragraph = paragraphs[index];
  let searchStart = index + 1;
  while (
    paragraph.lines.length < MAX_LINE_COUNT &&
    isCutOff(paragraph) &&
    !isHeading(paragraph, style)
  ) {
    const continuation = findContinuation(
      paragraph,
      paragraphs.slice(searchStart, searchStart + MAX_SKIPPED_COUNT),
      style,
    );
    if (!continuation) {
      return;
    }
    searchStart = paragraphs.indexOf(continuation, searchStart);
    paragraphs.splice(searchStart, 1);
    paragraph.lines.push(...continuation.lines);
    paragraph.region = continuation.region;
    paragraph.isLastLineFull = continuation.isLastLineFull;
  }
}
