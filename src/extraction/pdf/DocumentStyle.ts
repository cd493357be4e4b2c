import { addCount, findMostFrequent } from './collections';
import { isSameFontSize } from './geometry';
import type { GlyphRun, PageLayout, TextLine } from './layoutTypes';
import { endsSentence, startsLowercase } from './textCues';

// Distances are in em.
const MAX_RAGGEDNESS = 4;
const DEFAULT_LINE_SPACING = 1.3;
const MIN_LINE_SPACING = 0.8;
const MAX_LINE_SPACING = 2.8;
const MIN_WRAPPED_LINE_LENGTH = 25;
const MIN_BODY_FONT_RATIO = 0.4;
const MIN_SLANT_GAP_COUNT = 4;

/** In TeX's math italic, pdf.js reads the gap after these as a space: "N H₃". */
export const SLANTED_LETTERS = 'FMNPTUVWYf';

function roundTo(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** What is usual in a document: its fonts, body size and line spacing. */
export class DocumentStyle {
  private readonly lengthByFont = new Map<string, number>();
  private readonly lengthByFontSize = new Map<number, number>();
  private readonly spacingCounts = new Map<number, number>();
  private readonly spacingCountsBySize = new Map<number, Map<number, number>>();
  private readonly spacedRunCounts = new Map<string, number>();
  private readonly slantGapCounts = new Map<string, number>();
  private currentBodyFontSize = 0;
  private maxFontUsage = 0;

  get bodyFontSize(): number {
    return this.currentBodyFontSize;
  }

  addPage({ segments }: PageLayout): void {
    segments.forEach((segment, index) => {
      const fontSize = roundTo(segment.fontSize, 0.25);
      addCount(this.lengthByFontSize, fontSize, segment.text.length);
      for (const span of segment.spans) {
        addCount(this.lengthByFont, span.fontName, span.text.length);
        this.maxFontUsage = Math.max(
          this.maxFontUsage,
          this.getFontUsage(span.fontName),
        );
      }
      segment.runs.forEach(run => this.addSpaces(run));
      if (index > 0) {
        this.addLineSpacing(segments[index - 1], segment);
      }
    });

    this.currentBodyFontSize = findMostFrequent(this.lengthByFontSize) ?? 0;
  }

  /** The number of characters that the document sets in `fontName`. */
  getFontUsage(fontName: string): number {
    return this.lengthByFont.get(fontName) ?? 0;
  }

  /** Some producers embed the body font anew on each page, under a new name. */
  isBodyFont(fontName: string): boolean {
    return (
      this.getFontUsage(fontName) >= MIN_BODY_FONT_RATIO * this.maxFontUsage
    );
  }

  /** Whether the spaces in `fontName` are only the gaps after slanted letters. */
  isMathFont(fontName: string): boolean {
    const count = this.slantGapCounts.get(fontName) ?? 0;
    const spacedRunCount = this.spacedRunCounts.get(fontName) ?? 0;
    return count >= MIN_SLANT_GAP_COUNT && count > spacedRunCount / 2;
  }

  /** The usual distance between the baselines of a paragraph, in points. */
  getLineSpacing(fontSize: number): number {
    const counts =
      this.spacingCountsBySize.get(Math.round(fontSize)) ?? this.spacingCounts;
    return fontSize * (findMostFrequent(counts) ?? DEFAULT_LINE_SPACING);
  }

  private addSpaces({ text, fontName }: GlyphRun): void {
    const spaceIndex = text.indexOf(' ');
    if (spaceIndex > 0) {
      addCount(this.spacedRunCounts, fontName);
      if (SLANTED_LETTERS.includes(text[spaceIndex - 1])) {
        addCount(this.slantGapCounts, fontName);
      }
    }
  }

  /** Only a sentence that wraps proves that two lines share a paragraph. */
  private addLineSpacing(line: TextLine, next: TextLine): void {
    const spacing = (next.baseline - line.baseline) / line.fontSize;
    const isWrapped =
      spacing > MIN_LINE_SPACING &&
      spacing < MAX_LINE_SPACING &&
      line.text.length >= MIN_WRAPPED_LINE_LENGTH &&
      next.right - line.right < MAX_RAGGEDNESS * line.fontSize &&
      isSameFontSize(line.fontSize, next.fontSize) &&
      startsLowercase(next.text) &&
      !endsSentence(line.text);
    if (!isWrapped) {
      return;
    }
    const fontSize = Math.round(line.fontSize);
    const counts = this.spacingCountsBySize.get(fontSize) ?? new Map();
    this.spacingCountsBySize.set(fontSize, counts);
    addCount(counts, roundTo(spacing, 0.05));
    addCount(this.spacingCounts, roundTo(spacing, 0.05));
  }
}
