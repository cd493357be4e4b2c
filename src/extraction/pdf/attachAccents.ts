import { isSameRow } from './geometry';
import type { GlyphRun } from './layoutTypes';

const COMBINING_MARKS = new Map([
  ['`', '\u0300'],
  ['´', '\u0301'],
  ['ˆ', '\u0302'],
  ['^', '\u0302'],
  ['˜', '\u0303'],
  ['~', '\u0303'],
  ['¯', '\u0304'],
  ['˘', '\u0306'],
  ['˙', '\u0307'],
  ['¨', '\u0308'],
  ['˚', '\u030a'],
  ['˝', '\u030b'],
  ['ˇ', '\u030c'],
  ['¸', '\u0327'],
]);
const BASE_LETTER = /[a-zA-Zı]/;
/** In em: how far an accent reaches over its letter, at least and at most. */
const MIN_OVERLAP = 0.1;
const MAX_OVERLAP = 1.2;
const SPACE_WIDTH = 0.25;

/** An accent glyph at the boundary of two overlapping runs. */
interface DetachedAccent {
  accentRun: GlyphRun;
  letterRun: GlyphRun;
  isBeforeLetter: boolean;
}

function findAccent(first: GlyphRun, second: GlyphRun): DetachedAccent | null {
  const overlap = (first.right - second.left) / second.fontSize;
  if (overlap < MIN_OVERLAP || overlap > MAX_OVERLAP) {
    return null;
  }
  const [before, after] = [first.text.slice(-1), second.text[0]];
  if (!isSameRow(first, second)) {
    return null;
  }
  if (COMBINING_MARKS.has(before) && BASE_LETTER.test(after)) {
    return { accentRun: first, letterRun: second, isBeforeLetter: true };
  }
  if (COMBINING_MARKS.has(after) && BASE_LETTER.test(before)) {
    return { accentRun: second, letterRun: first, isBeforeLetter: false };
  }
  return null;
}

function getTextBesideAccent(accent: DetachedAccent): string {
  const { text } = accent.accentRun;
  return accent.isBeforeLetter ? text.slice(0, -1) : text.slice(1);
}

function getLetter({ letterRun, isBeforeLetter }: DetachedAccent): string {
  return isBeforeLetter ? letterRun.text[0] : letterRun.text.slice(-1);
}

/** The word next to the accent; empty when a space lies between them. */
function getAdjacentWord(accent: DetachedAccent, text: string): string {
  const words = text.split(' ');
  return words[accent.isBeforeLetter ? words.length - 1 : 0];
}

function isInUppercaseWord(accent: DetachedAccent): boolean {
  return (
    /^[A-Z]{2}/.test(accent.letterRun.text) &&
    /[A-Z] $/.test(getTextBesideAccent(accent))
  );
}

/**
 * A narrow accent that is centred on a wide letter leaves a gap, which pdf.js
 * reports as a space ("cin ´etica"). In such a font no accent over a wide letter
 * touches its word. Returns a test for whether a space beside an accent is real.
 */
function createSpaceTest(
  accents: readonly DetachedAccent[],
  runs: readonly GlyphRun[],
): (accent: DetachedAccent) => boolean {
  const areSpacesReliable = accents.some(
    accent =>
      !'iıc'.includes(getLetter(accent)) &&
      getAdjacentWord(accent, getTextBesideAccent(accent)) !== '',
  );
  if (areSpacesReliable) {
    return accent => !isInUppercaseWord(accent);
  }
  const wholeWords = new Set(
    runs.flatMap(run => run.text.toLowerCase().split(' ').slice(1, -2)),
  );
  return accent =>
    /^[A-Z]|^a(?: |$)/.test(
      accent.isBeforeLetter ? accent.letterRun.text : '',
    ) ||
    wholeWords.has(
      getAdjacentWord(accent, getTextBesideAccent(accent).trim()).toLowerCase(),
    );
}

function moveAccent(accent: DetachedAccent, isSpaceReal: boolean): void {
  const { accentRun, letterRun, isBeforeLetter } = accent;
  const glyph = isBeforeLetter ? accentRun.text.slice(-1) : accentRun.text[0];
  const letter = getLetter(accent).replace('ı', 'i');
  const accented = (letter + COMBINING_MARKS.get(glyph)).normalize('NFC');
  const remainder = getTextBesideAccent(accent);
  const hasSpace = isSpaceReal && remainder !== remainder.trim();
  const spaceWidth = hasSpace ? SPACE_WIDTH * letterRun.fontSize : 0;
  accentRun.text = remainder.trim();
  if (isBeforeLetter) {
    letterRun.text = accented + letterRun.text.slice(1);
    accentRun.right = letterRun.left - spaceWidth;
  } else {
    letterRun.text = letterRun.text.slice(0, -1) + accented;
    accentRun.left = letterRun.right + spaceWidth;
  }
}

/** Combines accents that are drawn as separate glyphs with their letters. */
export function attachAccents(runs: GlyphRun[]): GlyphRun[] {
  const accents: DetachedAccent[] = [];
  for (let index = 1; index < runs.length; index++) {
    const accent = findAccent(runs[index - 1], runs[index]);
    if (accent) {
      accents.push(accent);
    }
  }
  if (accents.length === 0) {
    return runs;
  }
  const spaceFlags = accents.map(createSpaceTest(accents, runs));
  accents.forEach((accent, index) => {
    if (accent.accentRun.text !== '') {
      moveAccent(accent, spaceFlags[index]);
    }
  });
  return runs.filter(run => run.text !== '');
}
