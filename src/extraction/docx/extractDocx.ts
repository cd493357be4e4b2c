import { ImportError } from '../../domain/ImportError';
import type { TextBlock } from '../../domain/textBlock';
import { readAllBytes } from '../readAllBytes';
import type { ByteSource, ExtractionOptions } from '../TextExtractor';
import { assembleDocxBlocks } from './assembleDocxBlocks';
import { BodyReader } from './BodyReader';
import { ContentFilter } from './ContentFilter';
import { DocxPackage } from './DocxPackage';
import { inspectDocx, sumXmlSizes } from './inspectDocx';
import { StyleSheet } from './StyleSheet';

const DEFAULT_MAIN_PART = 'word/document.xml';

/** The time to parse a byte of XML, relative to reading a byte of the file. */
const PARSING_COST = 4;
/** The share of the extraction that precedes `assembleDocxBlocks`. */
const READING_SHARE = 0.9;

async function findMainPart(docx: DocxPackage): Promise<string> {
  const partName = await docx.findRelatedPart('', 'officeDocument');
  if (!partName && !docx.hasPart(DEFAULT_MAIN_PART)) {
    throw new ImportError(
      'unsupported-format',
      'The ZIP archive has no officeDocument relationship',
    );
  }
  return partName ?? DEFAULT_MAIN_PART;
}

async function readStyleSheet(
  docx: DocxPackage,
  mainPartName: string,
): Promise<StyleSheet> {
  const styles = new StyleSheet();
  const partName = await docx.findRelatedPart(mainPartName, 'styles');
  if (partName && docx.hasPart(partName)) {
    await docx.parsePart(partName, styles);
  }
  return styles;
}

export async function extractDocx(
  source: ByteSource,
  { slicer, onProgress }: ExtractionOptions,
): Promise<TextBlock[]> {
  const declaredSizes = await inspectDocx(source);
  const xmlCost = PARSING_COST * sumXmlSizes(declaredSizes);
  const fileShare = source.size / (source.size + xmlCost);
  const reportProgress = (fileFraction: number, xmlFraction: number): void =>
    onProgress(
      READING_SHARE *
        (fileShare * fileFraction + (1 - fileShare) * xmlFraction),
    );

  const bytes = await readAllBytes(source, slicer, fraction =>
    reportProgress(fraction, 0),
  );
  await slicer.yieldToEventLoop();
  const docx = await DocxPackage.open(bytes, declaredSizes, slicer);
  const mainPartName = await findMainPart(docx);
  const body = new BodyReader(await readStyleSheet(docx, mainPartName));
  await docx.parsePart(mainPartName, new ContentFilter(body), fraction =>
    reportProgress(1, fraction),
  );
  return assembleDocxBlocks(body.paragraphs, slicer);
}
