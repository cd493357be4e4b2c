import type { TextBlock } from '../../domain/textBlock';
import { MIN_TEXT_LENGTH } from '../limits';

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
  const firstPageByText = new Map<string, number | null>();
  const repeatedTexts = new Set<string>();
  let originalLength = 0;
  for (const block of blocks) {
    const text = maskDigits(block.text);
    const firstPage = firstPageByText.get(text) ?? block.page;
    firstPageByText.set(text, firstPage);
    if (firstPage === block.page) {
      originalLength += text.length;
    } else {
      repeatedTexts.add(text);
    }
    if (originalLength >= MIN_TEXT_LENGTH) {
      return true;
    }
  }
  // What remains is either a scan or a document that is merely too short.
  const uniqueBlocks = blocks.filter(
    ({ text }) => containsWord(text) && !repeatedTexts.has(maskDigits(text)),
  );
  const textPageCount = new Set(uniqueBlocks.map(block => block.page)).size;
  return pageCount === 1
    ? uniqueBlocks.some(block => isSentence(block.text))
    : textPageCount > pageCount / 2;
}
