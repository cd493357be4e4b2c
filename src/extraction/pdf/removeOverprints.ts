import type { GlyphRun } from './layoutTypes';

/** In em; less than the width of the narrowest letter. */
const MAX_OFFSET = 0.15;
/** Bounds the search on a page that repeats one text thousands of times. */
const MAX_COMPARED_COPIES = 40;

function isOverprint(run: GlyphRun, original: GlyphRun): boolean {
  const maxOffset = MAX_OFFSET * run.fontSize;
  return (
    Math.abs(run.left - original.left) < maxOffset &&
    Math.abs(run.baseline - original.baseline) < maxOffset
  );
}

/** Drops text that is drawn again over itself, as a shadow or as fake bold. */
export function removeOverprints(runs: readonly GlyphRun[]): GlyphRun[] {
  const copiesByText = new Map<string, GlyphRun[]>();
  return runs.filter(run => {
    const copies = copiesByText.get(run.text) ?? [];
    if (copies.some(copy => isOverprint(run, copy))) {
      return false;
    }
    copiesByText.set(run.text, [...copies.slice(-MAX_COMPARED_COPIES), run]);
    return true;
  });
}
