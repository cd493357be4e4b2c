/**
 * Later stages process a block in one step, so a longer paragraph is split at
 * the first sentence end after this length.
 */
export const TARGET_BLOCK_LENGTH = 4000;
export const MAX_BLOCK_LENGTH = 2 * TARGET_BLOCK_LENGTH;

/** Four characters before the period rule out initials and most abbreviations. */
const SENTENCE_END = /[^\s.]{4}[.!?]["”»)]? +(?=[^a-z])/;

/**
 * Returns how many code units of `text`, from `offset`, go into a block that
 * already holds `blockLength` of them.
 */
export function measureFittingLength(
  text: string,
  offset: number,
  blockLength: number,
): number {
  const remainingLength = text.length - offset;
  const minLength = Math.max(0, TARGET_BLOCK_LENGTH - blockLength);
  if (remainingLength <= minLength) {
    return remainingLength;
  }
  const maxLength = MAX_BLOCK_LENGTH - blockLength;
  const searchedText = text.slice(offset + minLength, offset + maxLength);
  const sentenceEnd = SENTENCE_END.exec(searchedText);
  if (sentenceEnd) {
    return minLength + sentenceEnd.index + sentenceEnd[0].length;
  }
  if (remainingLength <= maxLength) {
    return remainingLength;
  }
  const spaceIndex = searchedText.lastIndexOf(' ');
  return spaceIndex < 0 ? maxLength : minLength + spaceIndex + 1;
}
