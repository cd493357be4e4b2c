import type { SourceType } from '../domain/entities';
import { ImportError } from '../domain/ImportError';
import { createCompoundFileError } from './compoundFile';
import { readFileSignature } from './fileSignature';
import type { ByteSource, ExtractionOptions } from './TextExtractor';

const CONTAINER_FILE_NAME = /\.(?:pdf|docx)$/i;

/**
 * Returns the format that the file's signature shows, or rejects with the
 * reason why the file cannot be read. `fileName` only selects that reason.
 */
export async function detectSourceType(
  source: ByteSource,
  { fileName, slicer }: Pick<ExtractionOptions, 'fileName' | 'slicer'>,
): Promise<SourceType> {
  const signature = await readFileSignature(source);
  const isNamedAsContainer = CONTAINER_FILE_NAME.test(fileName ?? '');
  if (isNamedAsContainer && (source.size === 0 || signature === 'binary')) {
    throw new ImportError(
      'corrupt',
      `The file of ${source.size} bytes lacks the signature that its extension implies`,
    );
  }
  switch (signature) {
    case 'pdf':
    case 'docx':
    case 'txt':
      return signature;
    case 'compound-file':
      throw await createCompoundFileError(source, slicer);
    case 'wide-text':
      throw new ImportError(
        'unsupported-encoding',
        'The text is UTF-16 or UTF-32 without a byte order mark',
      );
    default:
      throw new ImportError(
        'unsupported-format',
        `Expected a PDF, DOCX or TXT signature, got ${signature} data`,
      );
  }
}
