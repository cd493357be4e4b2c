import type { TextBlock } from '../../domain/textBlock';
import { MIN_TEXT_LENGTH } from '../limits';
import { endsSentence, maskDigits } from './textCues';

const MIN_SENTENCE_WORD_COUNT = 6;
/** A note that is merely too short fits on this many pages. */
const MAX_SHORT_NOTE_PAGE_COUNT = 2;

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
  const distinctTexts = new Set<string>();
  let distinctLength = 0;
  for (const block of blocks) {
    const text = maskDigits(block.text);
    distinctLength += distinctTexts.has(text) ? 0 : text.length;
    distinctTexts.add(text);
    if (distinctLength >= MIN_TEXT_LENGTH) {
      return true;
    }
  }
  const hasRepeatedText = distinctTexts.size < blocks.length;
  return (
    pageCount <= MAX_SHORT_NOTE_PAGE_COUNT &&
    !hasRepeatedText &&
    blocks.some(block => isSentence(block.text))
  );
}
