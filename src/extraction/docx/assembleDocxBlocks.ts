import type { TextBlock } from '../../domain/textBlock';
import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { TARGET_BLOCK_LENGTH } from '../text/blockLength';
import { buildBlock, removeRunPrefix, type TextRun } from '../text/buildBlock';
import { collectVocabulary } from '../text/collectVocabulary';
import { chooseLineJoin, type Vocabulary } from '../text/dehyphenation';
import {
  endsMidPhrase,
  endsSentence,
  isNextDefinition,
  isSentenceContinued,
  isTitleLike,
  MIN_WRAPPED_LINE_LENGTH,
  startsLowercase,
} from '../text/lineBreaks';
import { findListMarker } from '../text/listMarker';
import type { DocxLine, DocxParagraph } from './DocxParagraph';

/** Longer text in a heading style is a paragraph that was styled by mistake. */
const MAX_HEADING_LENGTH = 200;

interface Line {
  paragraph: DocxParagraph;
  /** Without a typed list marker. */
  runs: TextRun[];
  /** Trimmed. */
  text: string;
  hasMarker: boolean;
  isAfterEmptyLine: boolean;
}

interface LineGroup {
  firstLine: Line;
  lastLine: Line;
  runs: TextRun[];
  length: number;
}

function appendLine(
  lines: Line[],
  { paragraph, runs }: DocxLine,
  previous: DocxLine | undefined,
): void {
  const rawText = runs.map(run => run.text).join('');
  const markerLength = previous?.paragraph.isMergedWithNext
    ? 0
    : findListMarker(rawText)?.length ?? 0;
  const text = rawText.slice(markerLength).trim();
  if (text !== '') {
    lines.push({
      paragraph,
      runs: markerLength > 0 ? removeRunPrefix(runs, markerLength) : runs,
      text,
      hasMarker: markerLength > 0,
      isAfterEmptyLine: previous?.length === 0,
    });
  }
}

function isFullyEmphasized(runs: TextRun[]): boolean {
  return runs.every(run => run.isEmphasized || run.text.trim() === '');
}

function isPlainParagraph({ formatting, columnIndex }: DocxParagraph): boolean {
  return (
    !formatting.isHeading && !formatting.isListItem && columnIndex === undefined
  );
}

/** A manual line break wraps a sentence, or separates notes or a title. */
function isLineBreakInSentence(group: LineGroup, nextLine: Line): boolean {
  const { firstLine, lastLine: line } = group;
  if (line.paragraph.formatting.isHeading || endsMidPhrase(line.text)) {
    return true;
  }
  if (endsSentence(line.text) || isFullyEmphasized(line.runs)) {
    return false;
  }
  if (!endsSentence(nextLine.text)) {
    return startsLowercase(nextLine.text) && !startsLowercase(firstLine.text);
  }
  return (
    startsLowercase(nextLine.text) ||
    (line.text.length >= MIN_WRAPPED_LINE_LENGTH &&
      isPlainParagraph(line.paragraph) &&
      !line.hasMarker)
  );
}

function isContinuation(group: LineGroup, line: Line): boolean {
  const { firstLine, lastLine } = group;
  if (
    line.hasMarker ||
    line.isAfterEmptyLine ||
    group.length >= TARGET_BLOCK_LENGTH ||
    isNextDefinition(firstLine.text, lastLine.text, line.text)
  ) {
    return false;
  }
  if (line.paragraph === lastLine.paragraph) {
    return isLineBreakInSentence(group, line);
  }
  // Text pasted from a PDF has a paragraph mark at the end of every line.
  return (
    isPlainParagraph(lastLine.paragraph) &&
    isPlainParagraph(line.paragraph) &&
    isSentenceContinued(firstLine.text, lastLine.text, line.text)
  );
}

function appendLineBreak(
  group: LineGroup,
  line: Line,
  vocabulary: Vocabulary,
): void {
  const lastRun = group.runs[group.runs.length - 1];
  const join = chooseLineJoin(group.lastLine.text, line.text, vocabulary);
  if (join === 'space') {
    lastRun.text += ' ';
  } else {
    const text = lastRun.text.trimEnd();
    lastRun.text = join === 'remove-hyphen' ? text.slice(0, -1) : text;
  }
}

function classifyGroup(group: LineGroup): TextBlock['kind'] {
  const { firstLine, lastLine, length, runs } = group;
  // When paragraphs merge, the surviving last mark holds the formatting.
  const { formatting, columnIndex } = lastLine.paragraph;
  if (columnIndex !== undefined) {
    return 'table-cell';
  }
  if (formatting.isHeading && length <= MAX_HEADING_LENGTH) {
    return 'heading';
  }
  if (formatting.isListItem) {
    return 'list-item';
  }
  const isTypedHeading =
    firstLine === lastLine &&
    (formatting.isBold || isFullyEmphasized(runs)) &&
    isTitleLike(firstLine.text);
  if (isTypedHeading) {
    return 'heading';
  }
  return firstLine.hasMarker ? 'list-item' : 'paragraph';
}

function appendToGroups(
  groups: LineGroup[],
  line: Line,
  vocabulary: Vocabulary,
): void {
  const group: LineGroup | undefined = groups[groups.length - 1];
  const isMerged =
    group?.lastLine.paragraph.isMergedWithNext &&
    group.lastLine.paragraph !== line.paragraph &&
    group.lastLine.paragraph.columnIndex === line.paragraph.columnIndex &&
    group.length < TARGET_BLOCK_LENGTH;
  if (!group || !(isMerged || isContinuation(group, line))) {
    const { runs, text } = line;
    groups.push({ firstLine: line, lastLine: line, runs, length: text.length });
    return;
  }
  if (!isMerged) {
    appendLineBreak(group, line, vocabulary);
  }
  group.runs = group.runs.concat(line.runs);
  group.lastLine = line;
  group.length += line.text.length;
}

export async function assembleDocxBlocks(
  paragraphs: DocxParagraph[],
  slicer: TimeSlicer,
): Promise<TextBlock[]> {
  const rawLines: DocxLine[] = [];
  await forEachInSlices(paragraphs, slicer, paragraph =>
    paragraph.lines.forEach(line => rawLines.push(line)),
  );
  const lines: Line[] = [];
  await forEachInSlices(rawLines, slicer, (rawLine, index) =>
    appendLine(lines, rawLine, rawLines[index - 1]),
  );
  const vocabulary = await collectVocabulary(lines, slicer);

  const groups: LineGroup[] = [];
  await forEachInSlices(lines, slicer, line =>
    appendToGroups(groups, line, vocabulary),
  );

  const blocks: TextBlock[] = [];
  await forEachInSlices(groups, slicer, group => {
    const block = buildBlock(classifyGroup(group), group.runs);
    const { columnIndex } = group.lastLine.paragraph;
    if (block) {
      blocks.push(
        columnIndex === undefined ? block : { ...block, columnIndex },
      );
    }
  });
  return blocks;
}
