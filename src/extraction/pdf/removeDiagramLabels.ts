import type { Paragraph } from './layoutTypes';
import { containsWord } from './textCues';

const MAX_LABEL_LENGTH = 16;

function isLabel(paragraph: Paragraph | undefined): boolean {
  return (
    paragraph !== undefined &&
    paragraph.marker === null &&
    paragraph.region.columnIndex === undefined &&
    paragraph.lines.every(
      ({ text }) => text.length <= MAX_LABEL_LENGTH && !containsWord(text),
    )
  );
}

/** Drops series of loose symbols: the atoms of a structure, the ticks of an axis. */
export function removeDiagramLabels(
  paragraphs: readonly Paragraph[],
): Paragraph[] {
  return paragraphs.filter(
    (paragraph, index) =>
      !isLabel(paragraph) ||
      !(
        paragraph.lines.length > 1 ||
        isLabel(paragraphs[index - 1]) ||
        isLabel(paragraphs[index + 1])
      ),
  );
}
