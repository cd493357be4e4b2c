import type { ScriptPosition } from '../text/convertToScript';
import type { ListMarker } from '../text/listMarker';

/** Positions are in points, with the text upright and y growing downwards. */
export interface TextBox {
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

/** Trimmed text in one font, size and baseline. */
export interface GlyphRun extends TextBox {
  text: string;
  fontName: string;
  isAfterSpace: boolean;
  /** The run's position in the page's content stream. */
  streamIndex: number;
}

/** Part of a line, with the space that precedes it in `text`. */
export interface LineSpan {
  text: string;
  fontName: string;
  script: ScriptPosition | null;
}

/** A whole line or, until columns are known, a segment between wide gaps. */
export interface TextLine extends TextBox {
  runs: GlyphRun[];
  spans: LineSpan[];
  text: string;
  /** The font of the line's longest run. */
  fontName: string;
  streamIndex: number;
  pageNumber: number;
}

export interface PageLayout {
  pageNumber: number;
  height: number;
  /** In content stream order. */
  segments: TextLine[];
}

/** A column of text or a table cell, with its lines from top to bottom. */
export interface Region {
  lines: TextLine[];
  /** Set for a table cell. */
  columnIndex?: number;
}

export interface Paragraph {
  lines: TextLine[];
  region: Region;
  /** The bullet or number that starts the first line. */
  marker: ListMarker | null;
  /** The distance of the first line from the region's left edge. */
  indent: number;
  /** The last line reaches the right margin, so the text may go on. */
  isLastLineFull: boolean;
}
