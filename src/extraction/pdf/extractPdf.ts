import { ImportError } from '../../domain/ImportError';
import type { TextBlock } from '../../domain/textBlock';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { ByteSource, ExtractionOptions } from '../TextExtractor';
import { PdfReader } from './PdfReader';

const MAX_PAGE_COUNT = 300;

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

export async function extractPdf(
  source: ByteSource,
  options: ExtractionOptions,
): Promise<{ blocks: TextBlock[]; pageCount: number }> {
  const reader = await PdfReader.open(source, options.slicer);
  try {
    const pageCount = await countPagesWithinLimit(reader);
    const last = Math.min(options.pageRange?.last ?? pageCount, pageCount);
    const first = Math.min(options.pageRange?.first ?? 1, last);
    const blocks: TextBlock[] = [];
    for (let page = first; page <= last; page++) {
      const { items } = await reader.readPage(page);
      const text = items
        .map(item => item.str)
        .join(' ')
        .normalize('NFKC')
        .replace(/\s+/g, ' ')
        .trim();
      if (text) {
        blocks.push({ kind: 'paragraph', text, emphasis: [], page });
      }
      options.onProgress((page - first + 1) / (last - first + 1));
    }
    if (blocks.length === 0) {
      throw new ImportError('no-text-layer', 'The PDF has no text items');
    }
    return { blocks, pageCount };
  } finally {
    await reader.close();
  }
}
