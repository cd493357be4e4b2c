import type { TextBlock } from '../../domain/textBlock';
import { forEachInSlices } from '../../tasks/forEachInSlices';
import { buildBlock } from '../text/buildBlock';
import type { ByteSource, ExtractionOptions } from '../TextExtractor';
import { classifyGroup } from './classifyGroup';
import { groupLines, type LineGroup } from './groupLines';
import { parseInlineMarkdown } from './parseInlineMarkdown';
import { parseLines } from './parseLines';
import { readLines } from './readLines';

/** The completed share of the extraction after each step. */
const PROGRESS = { read: 0.35, parsed: 0.5, grouped: 0.7 };

function createBlocks(groups: LineGroup[], index: number): TextBlock[] {
  const { firstLine, text } = groups[index];
  if (firstLine.cells) {
    return firstLine.cells.flatMap((cell, columnIndex) => {
      const block = buildBlock('table-cell', parseInlineMarkdown(cell));
      return block ? { ...block, columnIndex } : [];
    });
  }
  const kind = classifyGroup(groups, index);
  const block = buildBlock(kind, parseInlineMarkdown(text));
  return block ? [block] : [];
}

export async function extractTxt(
  source: ByteSource,
  { slicer, onProgress }: ExtractionOptions,
): Promise<TextBlock[]> {
  const rawLines = await readLines(source, slicer, fraction =>
    onProgress(PROGRESS.read * fraction),
  );
  const lines = await parseLines(rawLines, slicer);
  onProgress(PROGRESS.parsed);
  const groups = await groupLines(lines, slicer);
  onProgress(PROGRESS.grouped);

  const blocks: TextBlock[] = [];
  await forEachInSlices(groups, slicer, (_, index) => {
    blocks.push(...createBlocks(groups, index));
  });
  return blocks;
}
