import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { MAX_BLOCK_LENGTH, TARGET_BLOCK_LENGTH } from '../text/blockLength';
import { collectVocabulary } from '../text/collectVocabulary';
import { chooseLineJoin, type Vocabulary } from '../text/dehyphenation';
import {
  endsSentence,
  isNextDefinition,
  isSentenceContinued,
  MIN_WRAPPED_LINE_LENGTH,
  startsLowercase,
} from '../text/lineBreaks';
import { detectWrapping, type Wrapping } from './detectWrapping';
import type { TxtLine } from './parseLines';

/** The lines of one paragraph, heading, list item or table row. */
export interface LineGroup {
  firstLine: TxtLine;
  lastLine: TxtLine;
  /** The joined lines, without the list marker. */
  text: string;
}

/** A line is full when it and the next word reach this share of the median. */
const MIN_FULL_SHARE = 0.9;
/** A line this much longer than the median was not wrapped. */
const MAX_FULL_SHARE = 1.4;

function isLineFull(
  line: TxtLine,
  nextLine: TxtLine,
  wrapping: Wrapping | null,
): boolean {
  if (!wrapping || line.text.length > wrapping.lineLength * MAX_FULL_SHARE) {
    return false;
  }
  const nextWordLength = `${nextLine.text} `.indexOf(' ');
  return (
    line.indent + line.text.length + 1 + nextWordLength >=
    wrapping.lineLength * MIN_FULL_SHARE
  );
}

/** In prose, unlike in notes, a line that ends without a period is wrapped. */
function isProse({ firstLine, lastLine }: LineGroup): boolean {
  return !firstLine.marker && firstLine !== lastLine;
}

function canContinue(
  { firstLine, lastLine, text }: LineGroup,
  line: TxtLine,
): boolean {
  const maxLength = endsSentence(lastLine.text)
    ? TARGET_BLOCK_LENGTH
    : MAX_BLOCK_LENGTH;
  return (
    text.length < maxLength &&
    !(lastLine.isHeading || line.isHeading || lastLine.cells || line.cells) &&
    !isNextDefinition(firstLine.text, lastLine.text, line.text)
  );
}

function isContinuation(
  group: LineGroup,
  line: TxtLine,
  wrapping: Wrapping | null,
): boolean {
  const { firstLine, lastLine } = group;
  if (line.gapBefore > (wrapping?.lineGap ?? 0)) {
    // A page break can leave empty lines inside a sentence.
    return (
      !line.marker &&
      !firstLine.marker &&
      startsLowercase(line.text) &&
      isSentenceContinued(firstLine.text, lastLine.text, line.text)
    );
  }
  const isFull = isLineFull(lastLine, line, wrapping);
  if (line.marker) {
    // Wrapping can put a dash or "12." at the start of a line of prose.
    return (
      line.marker.type !== 'symbol' &&
      isFull &&
      !firstLine.marker &&
      !endsSentence(lastLine.text)
    );
  }
  if (firstLine.marker && line.indent > firstLine.indent) {
    return isFull || !endsSentence(lastLine.text) || startsLowercase(line.text);
  }
  if (isFull) {
    const isIndentChanged = firstLine.marker
      ? line.indent < lastLine.indent
      : line.indent > lastLine.indent;
    // An indented second line is a hanging indent, not a new paragraph.
    const canEndHere = endsSentence(lastLine.text) || firstLine !== lastLine;
    return !(isIndentChanged && canEndHere) || startsLowercase(line.text);
  }
  if (
    !wrapping &&
    isProse(group) &&
    lastLine.text.length >= MIN_WRAPPED_LINE_LENGTH
  ) {
    return !endsSentence(lastLine.text);
  }
  return isSentenceContinued(firstLine.text, lastLine.text, line.text);
}

function appendLine(
  group: LineGroup,
  line: TxtLine,
  vocabulary: Vocabulary,
): void {
  const join = chooseLineJoin(group.lastLine.text, line.text, vocabulary);
  if (join === 'remove-hyphen') {
    group.text = group.text.slice(0, -1);
  }
  group.text += join === 'space' ? ` ${line.text}` : line.text;
  group.lastLine = line;
}

/** Undoes hard wrapping. */
export async function groupLines(
  lines: TxtLine[],
  slicer: TimeSlicer,
): Promise<LineGroup[]> {
  const vocabulary = await collectVocabulary(lines, slicer);
  const wrapping = detectWrapping(lines);
  const groups: LineGroup[] = [];
  await forEachInSlices(lines, slicer, line => {
    const group: LineGroup | undefined = groups[groups.length - 1];
    if (
      group &&
      isContinuation(group, line, wrapping) &&
      canContinue(group, line)
    ) {
      appendLine(group, line, vocabulary);
    } else {
      const text = line.text.slice(line.marker?.length);
      groups.push({ firstLine: line, lastLine: line, text });
    }
  });
  return groups;
}
