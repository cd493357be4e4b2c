import type { TextBlock } from '../../domain/textBlock';
import { MIN_TEXT_LENGTH } from '../limits';
import { addCount } from './collections';
import { containsWord, endsSentence, maskDigits } from './textCues';

const MIN_SENTENCE_WORD_COUNT = 6;

function isSentence(text: string): boolean {
  return (
    endsSentence(text) && text.split(' ').length >= MIN_SENTENCE_WORD_COUNT
  );
}

/**
 * False for a scan, whose only text is a stamp or page numbers. `pageCount` is
 * the number of pages from which `blocks` were read.
 */
export function hasTextLayer(
  blocks: readonly TextBlock[],
  pageCount: number,
): boolean {
  const textCounts = new Map<string, number>();
  let distinctLength = 0;
  for (const block of blocks) {
    const text = maskDigits(block.text);
    distinctLength += textCounts.has(text) ? 0 : text.length;
    addCount(textCounts, text);
    if (distinctLength >= MIN_TEXT_LENGTH) {
      return true;
    }
  }
  // What remains is either a scan or a document that is merely too short.
  const uniqueBlocks = blocks.filter(
    ({ text }) => containsWord(text) && textCounts.get(maskDigits(text)) === 1,
  );
  const textPageCount = new Set(uniqueBlocks.map(block => block.page)).size;
  return pageCount === 1
    ? uniqueBlocks.some(block => isSentence(block.text))
    : textPageCount > pageCount / 2;
}
