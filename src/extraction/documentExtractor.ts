import type { SourceType } from '../domain/entities';
import { ImportError } from '../domain/ImportError';
import { assertMaxTextLength, assertMinTextLength } from './assertTextLength';
import { detectSourceType } from './detectSourceType';
import { MAX_FILE_SIZE_BYTES } from './limits';
import type {
  ByteSource,
  ExtractedDocument,
  ExtractionOptions,
  TextExtractor,
} from './TextExtractor';

function assertFileSize(source: ByteSource): void {
  if (source.size > MAX_FILE_SIZE_BYTES) {
    throw new ImportError(
      'file-too-large',
      `source.size must be at most ${MAX_FILE_SIZE_BYTES} bytes, got ${source.size}`,
    );
  }
}

/** Each format's module loads on first use, to keep it out of start-up. */
async function extractBlocks(
  sourceType: SourceType,
  source: ByteSource,
  options: ExtractionOptions,
): Promise<Omit<ExtractedDocument, 'sourceType'>> {
  switch (sourceType) {
    case 'pdf': {
      const { extractPdf } = await import('./pdf/extractPdf');
      return extractPdf(source, options);
    }
    case 'docx': {
      const { extractDocx } = await import('./docx/extractDocx');
      return { blocks: await extractDocx(source, options), pageCount: null };
    }
    case 'txt': {
      const { extractTxt } = await import('./txt/extractTxt');
      return { blocks: await extractTxt(source, options), pageCount: null };
    }
  }
}

export const documentExtractor: TextExtractor = {
  async inspectDocument(source, options) {
    assertFileSize(source);
    const sourceType = await detectSourceType(source, options);
    if (sourceType !== 'pdf') {
      return { sourceType, pageCount: null };
    }
    const { countPdfPages } = await import('./pdf/extractPdf');
    const pageCount = await countPdfPages(source, options.slicer);
    return { sourceType, pageCount };
  },

  async extractText(source, options) {
    assertFileSize(source);
    const sourceType = await detectSourceType(source, options);
    const { blocks, pageCount } = await extractBlocks(
      sourceType,
      source,
      options,
    );
    const textLength = blocks.reduce((sum, { text }) => sum + text.length, 0);
    assertMinTextLength(textLength);
    assertMaxTextLength(textLength);
    options.onProgress(1);
    return { sourceType, pageCount, blocks };
  },
};
