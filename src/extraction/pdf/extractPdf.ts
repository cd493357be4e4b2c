import { ImportError } from '../../domain/ImportError';
import type { TextBlock } from '../../domain/textBlock';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { assertMaxTextLength } from '../assertTextLength';
import { MAX_PAGE_COUNT } from '../limits';
import type { ByteSource, ExtractionOptions } from '../TextExtractor';
import { hasTextLayer } from './hasTextLayer';
import { LayoutAnalyzer } from './LayoutAnalyzer';
import { PdfReader } from './PdfReader';

/** The share of the extraction time that pdf.js takes. */
const READING_PROGRESS_SHARE = 0.97;

async function countPagesWithinLimit(reader: PdfReader): Promise<number> {
  const pageCount = await reader.countPages();
  if (pageCount > MAX_PAGE_COUNT) {
    throw new ImportError(
      'too-many-pages',
      `pageCount must be at most ${MAX_PAGE_COUNT}, got ${pageCount}`,
    );
  }
  return pageCount;
}

export async function countPdfPages(
  source: ByteSource,
  slicer: TimeSlicer,
): Promise<number> {
  const reader = await PdfReader.open(source, slicer);
  try {
    return await countPagesWithinLimit(reader);
  } finally {
    await reader.close();
  }
}

/** Passes the pages of `pageRange`, cut off at the last page, to `analyzer`. */
async function readPages(
  source: ByteSource,
  { pageRange, slicer, onProgress }: ExtractionOptions,
  analyzer: LayoutAnalyzer,
): Promise<{ pageCount: number; readPageCount: number }> {
  const reader = await PdfReader.open(source, slicer);
  try {
    const pageCount = await countPagesWithinLimit(reader);
    const last = Math.min(pageRange?.last ?? pageCount, pageCount);
    const first = Math.max(1, Math.min(pageRange?.first ?? 1, last));
    const readPageCount = last - first + 1;
    let textLength = 0;
    for (let pageNumber = first; pageNumber <= last; pageNumber++) {
      const content = await reader.readPage(pageNumber);
      textLength += content.items.reduce((sum, { str }) => sum + str.length, 0);
      assertMaxTextLength(textLength);
      await analyzer.addPage(content, pageNumber);
      onProgress(
        (READING_PROGRESS_SHARE * (pageNumber - first + 1)) / readPageCount,
      );
      await slicer.yieldIfExpired();
    }
    return { pageCount, readPageCount };
  } finally {
    await reader.close();
  }
}

export async function extractPdf(
  source: ByteSource,
  options: ExtractionOptions,
): Promise<{ blocks: TextBlock[]; pageCount: number }> {
  const analyzer = new LayoutAnalyzer(options.slicer);
  const { pageCount, readPageCount } = await readPages(
    source,
    options,
    analyzer,
  );
  const blocks = await analyzer.createBlocks();
  if (!hasTextLayer(blocks, readPageCount)) {
    throw new ImportError(
      'no-text-layer',
      `No text besides stamps and page numbers, with readPageCount ${readPageCount}`,
    );
  }
  options.onProgress(1);
  return { blocks, pageCount };
}
