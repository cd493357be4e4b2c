import {
  degrees,
  PDFDict,
  PDFDocument,
  PDFName,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';
import { createMemorySource } from '../../src/extraction/createMemorySource';
import { LayoutAnalyzer } from '../../src/extraction/pdf/LayoutAnalyzer';
import { PdfReader } from '../../src/extraction/pdf/PdfReader';
import { TimeSlicer } from '../../src/tasks/TimeSlicer';

export interface Piece {
  text: string;
  font?: 'regular' | 'bold' | 'italic';
  size?: number;
  /** Points above the line's baseline. */
  rise?: number;
  /** Points to move right before drawing. */
  shift?: number;
}

/** `y` is the baseline's distance from the top of an A4 page. */
export interface Line extends Pick<Piece, 'font' | 'size'> {
  text: string | (string | Piece)[];
  x?: number;
  y: number;
  /** Counterclockwise, in degrees. */
  angle?: number;
}

export type Page = Line[] | { lines: Line[]; rotation: number };

type Fonts = Record<NonNullable<Piece['font']>, PDFFont>;

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const LEFT_MARGIN = 72;
const BODY_FONT_SIZE = 11;
const LINE_SPACING = 14;

/** WinAnsi has no ligatures, so they take the codes of ¤ and ¦. */
async function addLigatures(document: PDFDocument, font: PDFFont) {
  await font.embed();
  document.context.lookup(font.ref, PDFDict).set(
    PDFName.of('Encoding'),
    document.context.obj({
      BaseEncoding: 'WinAnsiEncoding',
      Differences: [0xa4, 'fi', 0xa6, 'fl'],
    }),
  );
}

/** `widthOfTextAtSize` applies kerning that `drawText` does not draw. */
function measureText(text: string, font: PDFFont, size: number) {
  return [...text].reduce(
    (width, character) => width + font.widthOfTextAtSize(character, size),
    0,
  );
}

function drawLine(page: PDFPage, line: Line, fonts: Fonts) {
  let x = line.x ?? LEFT_MARGIN;
  for (const part of [line.text].flat()) {
    const piece = typeof part === 'string' ? { text: part } : part;
    const text = piece.text.replaceAll('ﬁ', '¤').replaceAll('ﬂ', '¦');
    const font = fonts[piece.font ?? line.font ?? 'regular'];
    const size = piece.size ?? line.size ?? BODY_FONT_SIZE;
    const y = PAGE_HEIGHT - line.y + (piece.rise ?? 0);
    x += piece.shift ?? 0;
    page.drawText(text, { x, y, font, size, rotate: degrees(line.angle ?? 0) });
    x += measureText(text, font, size);
  }
}

/** Draws the lines of each page in the order given. */
export async function createPdf(pages: Page[]): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const fonts = {
    regular: await document.embedFont(StandardFonts.Helvetica),
    bold: await document.embedFont(StandardFonts.HelveticaBold),
    italic: await document.embedFont(StandardFonts.HelveticaOblique),
  };
  for (const spec of pages) {
    const { lines, rotation } = Array.isArray(spec)
      ? { lines: spec, rotation: 0 }
      : spec;
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    page.setRotation(degrees(rotation));
    lines.forEach(line => drawLine(page, line, fonts));
  }
  await addLigatures(document, fonts.regular);
  return document.save({ useObjectStreams: false });
}

/** Sets `texts` under each other, at the line spacing of a paragraph. */
export function stackLines(
  texts: Line['text'][],
  {
    y = 200,
    spacing = LINE_SPACING,
    ...style
  }: Partial<Line> & { spacing?: number } = {},
): Line[] {
  return texts.map((text, index) => ({
    ...style,
    text,
    y: y + index * spacing,
  }));
}

export function raise(text: string): Piece {
  return { text, size: 7, rise: 4 };
}

export function lower(text: string): Piece {
  return { text, size: 7, rise: -2 };
}

/** Runs layout analysis alone, so that a fixture may be as short as a line. */
export async function analyzePages(...pages: Page[]) {
  const slicer = new TimeSlicer();
  const source = createMemorySource(await createPdf(pages));
  const reader = await PdfReader.open(source, slicer);
  const analyzer = new LayoutAnalyzer(slicer);
  for (let pageNumber = 1; pageNumber <= pages.length; pageNumber++) {
    await analyzer.addPage(await reader.readPage(pageNumber), pageNumber);
  }
  await reader.close();
  return analyzer.createBlocks();
}

export async function readTexts(...pages: Page[]) {
  return (await analyzePages(...pages)).map(block => block.text);
}
