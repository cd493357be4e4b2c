import { ImportError } from '../../domain/ImportError';
import type { TextBlock } from '../../domain/textBlock';
import type { ByteSource, ExtractionOptions } from '../TextExtractor';
import { assembleDocxBlocks } from './assembleDocxBlocks';
import { BodyReader } from './BodyReader';
import { ContentFilter } from './ContentFilter';
import { DocxPackage } from './DocxPackage';
import { inspectDocx } from './inspectDocx';
import { StyleSheet } from './StyleSheet';

const DEFAULT_MAIN_PART = 'word/document.xml';

/** The share of the extraction that precedes `assembleDocxBlocks`. */
const PARSING_SHARE = 0.85;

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
  const docx = new DocxPackage(await inspectDocx(source, slicer), slicer);
  const mainPartName = await findMainPart(docx);
  const body = new BodyReader(await readStyleSheet(docx, mainPartName));
  await docx.parsePart(mainPartName, new ContentFilter(body), fraction =>
    onProgress(PARSING_SHARE * fraction),
  );
  return assembleDocxBlocks(body.paragraphs, slicer);
}
