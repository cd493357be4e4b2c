import type { GlyphRun } from './layoutTypes';

const MIN_DROP_CAP_SIZE_RATIO = 1.9;
const DROP_CAP = /^[“«"]?[A-ZÀ-Ý]$/;
/** In em. */
const MIN_QUOTE_DROP = 0.4;

function isDropCap(initial: GlyphRun, next: GlyphRun, drop: number): boolean {
  return (
    initial.fontSize > MIN_DROP_CAP_SIZE_RATIO * next.fontSize &&
    drop > -next.fontSize / 2 &&
    DROP_CAP.test(initial.text)
  );
}

/** Older TeX fonts lack „ and lower a closing quotation mark instead. */
function isLoweredQuote(initial: GlyphRun, drop: number): boolean {
  return initial.text === '”' && drop > MIN_QUOTE_DROP * initial.fontSize;
}

/** Moves each glyph that is set below the word it begins onto that word's line. */
export function alignInitials(runs: readonly GlyphRun[]): void {
  for (let index = 1; index < runs.length; index++) {
    const initial = runs[index - 1];
    const next = runs[index];
    const drop = initial.baseline - next.baseline;
    if (
      (isDropCap(initial, next, drop) || isLoweredQuote(initial, drop)) &&
      drop < initial.fontSize &&
      Math.abs(next.left - initial.right) < next.fontSize
    ) {
      initial.text = initial.text.replace('”', '„');
      initial.baseline = next.baseline;
      initial.fontSize = next.fontSize;

      initial.right = next.left;
    }
  }
}
