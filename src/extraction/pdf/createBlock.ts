import type { TextBlock } from '../../domain/textBlock';
import { buildBlock, removeRunPrefix, type TextRun } from '../text/buildBlock';
import { convertToScript } from '../text/convertToScript';
import type { Vocabulary } from '../text/dehyphenation';

import { addCount } from './collections';
import { SLANTED_LETTERS, type DocumentStyle } from './DocumentStyle';
import { findFootnoteLabel, isReferenceMark } from './footnotes';
import type { LineSpan, Paragraph, TextLine } from './layoutTypes';
import type { LineJoiner } from './LineJoiner';
import { restoreLigatures } from './restoreLigatures';

export interface BlockContext {
  style: DocumentStyle;
  vocabulary: Vocabulary;
  lineJoiner: LineJoiner;
  footnoteLabelsByPage: Map<number, Set<string>>;
}

const WORD = /[a-zA-ZÀ-ÿ]{2}/;
const LETTER_PAIR = /^[a-zA-ZÀ-ÿ]{2}$/;
/** TeX authors write the degree sign as a raised circle or letter. */
const RAISED_DEGREE = /^[o◦∘]$/;
const SLANT_GAP = new RegExp(`([${SLANTED_LETTERS}]) (?=[A-Za-z])`, 'g');
/** A font with less of a paragraph's text is not its plain font. */
const MIN_PLAIN_FONT_SHARE = 0.2;
const NO_LABELS: ReadonlySet<string> = new Set();

/**
 * pdf.js gives no weight or slant with text, so the plain font of a paragraph is
 * taken to be the one that the document uses most, and any other as emphasis.
 */
function findPlainFont(lines: TextLine[], style: DocumentStyle): string {
  const lengthByFont = new Map<string, number>();
  let totalLength = 0;
  for (const { fontName, text } of lines.flatMap(line => line.spans)) {
    addCount(lengthByFont, fontName, text.length);
    totalLength += text.length;
  }
  const [plainFont] = [...lengthByFont]
    .filter(([, length]) => length >= MIN_PLAIN_FONT_SHARE * totalLength)
    .map(([fontName]) => fontName)
    .sort((a, b) => style.getFontUsage(b) - style.getFontUsage(a));
  return plainFont ?? lines[0].fontName;
}

/** A font that changes inside a word only supplies a missing glyph. */
function coversWholeWords(spans: LineSpan[], index: number): boolean {
  const { text } = spans[index];
  const textBefore = spans[index - 1]?.text ?? '';
  const textAfter = spans[index + 1]?.text ?? '';
  return (
    WORD.test(text) &&
    !LETTER_PAIR.test(textBefore.slice(-1) + text[0]) &&
    (text.length > 4 || !LETTER_PAIR.test(text.slice(-1) + textAfter.charAt(0)))
  );
}

/** Dots lead to a page number or leave room for an answer. */
function removeDotLeaders(text: string): string {
  return text.includes('. . .') || text.includes('...')
    ? text.replace(/(?: ?\.){6,}/g, ' ')
    : text;
}

function convertSpan(
  line: TextLine,
  index: number,
  context: BlockContext,
): string {
  const { text, script, fontName } = line.spans[index];
  if (script === null) {
    return context.style.isMathFont(fontName)
      ? text.replace(SLANT_GAP, '$1')
      : restoreLigatures(removeDotLeaders(text), context.vocabulary);
  }
  if (script === 'superscript') {
    const labels = context.footnoteLabelsByPage.get(line.pageNumber);
    if (
      (index === 0 && findFootnoteLabel(line, context.style) !== null) ||
      isReferenceMark(line, index, labels ?? NO_LABELS)
    ) {
      return '';
    }
    const isTemperature = /^ ?[CF]\b/.test(line.spans[index + 1]?.text ?? '');
    if (RAISED_DEGREE.test(text) && (text !== 'o' || isTemperature)) {
      return '°';
    }
  }
  // The count in O₂(g) is lowered even if Unicode cannot lower what follows it.
  const parts =
    script === 'subscript' ? text.split(/^(\d+)(?=[(a-z])/) : [text];
  return parts.map(part => convertToScript(part, script)).join('');
}

function createRuns(
  line: TextLine,
  plainFont: string,
  context: BlockContext,
): TextRun[] {
  return line.spans.map((span, index) => ({
    text: convertSpan(line, index, context),
    isEmphasized:
      span.fontName !== plainFont &&
      span.script === null &&
      !context.style.isMathFont(span.fontName) &&
      coversWholeWords(line.spans, index),
    page: line.pageNumber,
  }));
}

function getRunText(runs: readonly TextRun[]): string {
  return runs.map(run => run.text).join('');
}

/** Ends `runs` so that `nextRuns` can follow: with a space, or without a hyphen. */
function endLine(
  runs: TextRun[],
  nextRuns: readonly TextRun[],
  lineJoiner: LineJoiner,
): void {
  const lastRun = runs.findLast(run => run.text !== '') ?? runs[0];
  const join = lineJoiner.chooseJoin(getRunText(runs), getRunText(nextRuns));
  if (join === 'space') {
    lastRun.text += ' ';
  } else if (join === 'remove-hyphen') {
    lastRun.text = lastRun.text.slice(0, -1);
  }
}

/** Returns null when `paragraph` has no visible text. */
export function createBlock(
  paragraph: Paragraph,
  kind: TextBlock['kind'],
  context: BlockContext,
): TextBlock | null {
  const { lines, marker, region } = paragraph;
  const plainFont = findPlainFont(lines, context.style);
  const runsByLine = lines.map(line => createRuns(line, plainFont, context));
  for (let index = 1; index < lines.length; index++) {
    endLine(runsByLine[index - 1], runsByLine[index], context.lineJoiner);
  }
  const runs = runsByLine.flat();
  const block = buildBlock(
    kind,
    marker ? removeRunPrefix(runs, marker.length) : runs,
  );
  return block && kind === 'table-cell'
    ? { ...block, columnIndex: region.columnIndex }
    : block;
}
