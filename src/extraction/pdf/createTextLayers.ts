import type { TextItem } from 'unpdf/pdfjs';
import type { GlyphRun } from './layoutTypes';
import type { PageContent } from './PdfReader';

/** The text of one writing direction, turned upright. */
export interface TextLayer {
  height: number;
  runs: GlyphRun[];
}

/** The unit vectors of text that is turned by 0, 90, 180 and 270 degrees. */
const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];
/** In quarter turns. It admits a skewed scan and rejects a diagonal watermark. */
const MAX_SKEW = 0.08;
/** A direction with less of the page's text holds axis labels or a stamp. */
const MIN_DIRECTION_SHARE = 0.2;
/** In em. */
const SPACE_WIDTH = 0.35;

function findQuarterTurns({ transform }: TextItem): number | null {
  const turns = Math.atan2(transform[1], transform[0]) / (Math.PI / 2);
  const wholeTurns = Math.round(turns);
  return Math.abs(turns - wholeTurns) <= MAX_SKEW ? (wholeTurns + 4) % 4 : null;
}

/** The gap after a single letter is an italic correction before its script. */
function measureTrailingSpace(
  text: string,
  width: number,
  fontSize: number,
): number {
  return text.endsWith(' ') && !/^[A-Za-z] $/.test(text)
    ? Math.min(SPACE_WIDTH * fontSize, width / text.length)
    : 0;
}

function createLayer(
  items: readonly TextItem[],
  [cosine, sine]: number[],
  view: number[],
): TextLayer {
  const cornerDepths = [
    view[0] * sine - view[1] * cosine,
    view[2] * sine - view[3] * cosine,
  ];
  const top = Math.min(...cornerDepths);
  const runs: GlyphRun[] = [];
  let isAfterSpace = false;
  for (const { str, transform, width, fontName } of items) {
    const text = str.trim();
    const left = transform[4] * cosine + transform[5] * sine;
    const fontSize = Math.abs(transform[3] * cosine - transform[2] * sine);
    if (text === '' || !(fontSize > 0 && Number.isFinite(left + width))) {
      isAfterSpace ||= str !== '';
      continue;
    }
    runs.push({
      text,
      left,
      right: left + width - measureTrailingSpace(str, width, fontSize),
      baseline: transform[4] * sine - transform[5] * cosine - top,
      fontSize,
      fontName,
      isAfterSpace: isAfterSpace || str.startsWith(' '),
      streamIndex: runs.length,
    });
    isAfterSpace = str.endsWith(' ');
  }
  return { height: Math.max(...cornerDepths) - top, runs };
}

/**
 * Returns one layer for each writing direction that the page really uses. The
 * text's own direction counts, since a page's /Rotate may or may not undo it.
 */
export function createTextLayers({ items, view }: PageContent): TextLayer[] {
  const groups = DIRECTIONS.map(direction => ({
    direction,
    items: [] as TextItem[],
    textLength: 0,
  }));
  let pageTextLength = 0;
  for (const item of items) {
    const quarterTurns = findQuarterTurns(item);
    if (quarterTurns !== null) {
      groups[quarterTurns].items.push(item);
      groups[quarterTurns].textLength += item.str.length;
      pageTextLength += item.str.length;
    }
  }
  return groups
    .filter(group => group.textLength > MIN_DIRECTION_SHARE * pageTextLength)
    .map(group => createLayer(group.items, group.direction, view));
}
