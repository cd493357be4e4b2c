import { addCount, findMostFrequent } from './collections';
import type { GlyphRun } from './layoutTypes';

/** In em. */
const AVERAGE_CHARACTER_WIDTH = 0.47;
const MIN_LETTER_WIDTH = 0.3;
/** A reported size that is off by this factor comes from the font's own units. */
const MAX_SIZE_ERROR = 2.5;
/** Bold and italic faces of one size differ this much in average width. */
const FACE_WIDTH_TOLERANCE = 0.18;
const MIN_LENGTH_WITHOUT_C = 300;
/** In points. */
const GAP_TOLERANCE = 0.2;

/** The positions at which TeX's T1 encoding differs from Latin-1. */
const T1_CHARACTERS: Record<string, string> = {
  '\x10': '“',
  '\x11': '”',
  '\x12': '„',
  '\x13': '«',
  '\x14': '»',
  '\x15': '–',
  '\x16': '—',
  '\x1b': 'ff',
  '\x1c': 'fi',
  '\x1d': 'fl',
  '\x1e': 'ffi',
  '\x1f': 'ffl',
  ÿ: 'ß',
};
const T1_CHARACTER = new RegExp(
  `[${Object.keys(T1_CHARACTERS).join('')}]`,
  'g',
);

/** Replaces sizes that contradict the text's width with an estimate from it. */
function estimateFontSizes(runs: readonly GlyphRun[]): void {
  const lengthByFont = new Map<string, number>();
  const widthByFont = new Map<string, number>();
  for (const { fontName, text, left, right } of runs) {
    addCount(lengthByFont, fontName, text.length);
    addCount(widthByFont, fontName, right - left);
  }
  const estimateSize = (fontName = ''): number =>
    Math.round(
      (widthByFont.get(fontName) ?? 0) /
        (lengthByFont.get(fontName) ?? 1) /
        AVERAGE_CHARACTER_WIDTH,
    );
  const bodySize = estimateSize(findMostFrequent(lengthByFont));
  for (const run of runs) {
    const size = estimateSize(run.fontName);
    const error = Math.max(size / run.fontSize, run.fontSize / size);
    if (size > 0 && error > MAX_SIZE_ERROR) {
      const isBodySize = Math.abs(size / bodySize - 1) < FACE_WIDTH_TOLERANCE;
      run.fontSize = isBodySize ? bodySize : size;
    }
  }
}

/**
 * Ghostscript 8 maps "c" to white space, which leaves gaps of one width. Those
 * before "h" and "k" can be told from word spaces.
 */
function restoreLetterC(runs: readonly GlyphRun[]): void {
  const text = runs.map(run => run.text).join('');
  if (text.length < MIN_LENGTH_WITHOUT_C || text.includes('c')) {
    return;
  }
  const candidates = runs
    .map((run, index) => ({ run, gap: run.left - runs[index - 1]?.right }))
    .filter(
      ({ run, gap }) =>
        gap > MIN_LETTER_WIDTH * run.fontSize && /^[hk]/.test(run.text),
    );
  for (const fontName of new Set(candidates.map(({ run }) => run.fontName))) {
    const inFont = candidates.filter(({ run }) => run.fontName === fontName);
    const gapCounts = new Map<number, number>();
    inFont.forEach(({ gap }) => addCount(gapCounts, Math.round(gap * 10) / 10));
    const letterWidth = findMostFrequent(gapCounts) ?? 0;
    for (const { run, gap } of inFont) {
      if (Math.abs(gap - letterWidth) < GAP_TOLERANCE) {
        run.text = `c${run.text}`;
        run.left -= gap;
      }
    }
  }
}

/** Older TeX output has Type 3 fonts, which state neither size nor encoding. */
export function repairBitmapFonts(
  runs: readonly GlyphRun[],
  type3FontNames: ReadonlySet<string>,
): void {
  const type3Runs = runs.filter(run => type3FontNames.has(run.fontName));
  for (const run of type3Runs) {
    run.text = run.text.replace(T1_CHARACTER, code => T1_CHARACTERS[code]);
  }
  estimateFontSizes(type3Runs);
  restoreLetterC(type3Runs);
}
