import type { TextBlock } from '../../domain/textBlock';
import { readAllBytes } from '../readAllBytes';
import { buildBlock } from '../text/buildBlock';
import { decodeText } from '../text/decodeText';
import type { ByteSource, ExtractionOptions } from '../TextExtractor';

export async function extractTxt(
  source: ByteSource,
  { slicer }: ExtractionOptions,
): Promise<TextBlock[]> {
  return decodeText(await readAllBytes(source, slicer))
    .split(/\r?\n\s*\n/)
    .flatMap(
      text =>
        buildBlock(
          text.length < 80 && !/[.!?]$/.test(text) ? 'heading' : 'paragraph',
          [{ text, isEmphasized: false }],
        ) ?? [],
    );
}
