import { ImportError } from '../domain/ImportError';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { convertBytesToLatin1 } from './fileSignature';
import { readChunks } from './readAllBytes';
import type { ByteSource } from './TextExtractor';

/** Directory entries are aligned to this size and start with a UTF-16LE name. */
const ENTRY_SIZE_BYTES = 128;

function hasEntry(chunk: Uint8Array, name: string): boolean {
  const encodedName = [...name, '\0'].join('\0');
  for (let offset = 0; offset < chunk.length; offset += ENTRY_SIZE_BYTES) {
    if (
      chunk[offset] === name.charCodeAt(0) &&
      convertBytesToLatin1(
        chunk.subarray(offset, offset + encodedName.length),
      ) === encodedName
    ) {
      return true;
    }
  }
  return false;
}

/**
 * An encrypted DOCX, a Word 97-2003 file and other legacy Office files share
 * one signature. The names of their streams tell them apart.
 */
export async function createCompoundFileError(
  source: ByteSource,
  slicer: TimeSlicer,
): Promise<ImportError> {
  let isEncrypted = false;
  let isLegacyWord = false;
  await readChunks(source, slicer, chunk => {
    isEncrypted ||= hasEntry(chunk, 'EncryptedPackage');
    isLegacyWord ||= hasEntry(chunk, 'WordDocument');
  });
  if (isEncrypted) {
    return new ImportError(
      'password-protected',
      'The compound file has an EncryptedPackage stream',
    );
  }
  return new ImportError(
    'unsupported-format',
    `The compound file has ${isLegacyWord ? 'a' : 'no'} WordDocument stream`,
    { detail: isLegacyWord ? 'legacy-word' : undefined },
  );
}
