import { ImportError } from '../../domain/ImportError';
import { convertBytesToLatin1 } from '../fileSignature';
import { MAX_UNZIPPED_SIZE_BYTES } from '../limits';
import type { ByteSource } from '../TextExtractor';

// The layout of a ZIP archive's directory, from PKWARE's APPNOTE 4.3.12-16.
const END_RECORD = { signature: 0x06054b50, size: 22, directoryOffset: 16 };
const ENTRY = {
  signature: 0x02014b50,
  size: 46,
  unzippedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};
/** Stands for a value that is stored in a ZIP64 field instead. */
const ZIP64_PLACEHOLDER = 0xffffffff;

/** Covers the archive's comment and a directory of over a thousand entries. */
const TAIL_SIZE_BYTES = 96 * 1024;
const MAX_NAME_LENGTH = 256;

const OTHER_FORMAT_ENTRY = /^(?:mimetype$|ppt\/|xl\/|visio\/|index\/.*\.iwa$)/;

/** Unzipped sizes as the archive declares them, by lowercase entry name. */
export type DeclaredSizes = Map<string, number>;

export function assertUnzippedSize(sizeBytes: number): void {
  if (sizeBytes > MAX_UNZIPPED_SIZE_BYTES) {
    throw new ImportError(
      'file-too-large',
      `The unzipped XML must be at most ${MAX_UNZIPPED_SIZE_BYTES} bytes, got at least ${sizeBytes}`,
      { detail: 'unzipped-size' },
    );
  }
}

export function sumXmlSizes(sizes: DeclaredSizes): number {
  return [...sizes].reduce(
    (sum, [name, size]) => sum + (name.endsWith('.xml') ? size : 0),
    0,
  );
}

function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD.size; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new ImportError('corrupt', 'The ZIP archive has no end record');
}

/** Returns no entries when the directory does not start within the tail. */
async function readDeclaredSizes(source: ByteSource): Promise<DeclaredSizes> {
  const tailStart = Math.max(0, source.size - TAIL_SIZE_BYTES);
  const bytes = await source.readRange(tailStart, source.size);
  const tail = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const endOffset = findEndRecord(tail);

  const sizes: DeclaredSizes = new Map();
  let offset =
    tail.getUint32(endOffset + END_RECORD.directoryOffset, true) - tailStart;
  while (
    offset >= 0 &&
    offset + ENTRY.size <= endOffset &&
    tail.getUint32(offset, true) === ENTRY.signature
  ) {
    const nameStart = offset + ENTRY.size;
    const nameLength = tail.getUint16(offset + ENTRY.nameLength, true);
    const name = convertBytesToLatin1(
      bytes.subarray(
        nameStart,
        nameStart + Math.min(nameLength, MAX_NAME_LENGTH),
      ),
    );
    const size = tail.getUint32(offset + ENTRY.unzippedSize, true);
    if (size !== ZIP64_PLACEHOLDER) {
      sizes.set(name.toLowerCase(), size);
    }
    offset =
      nameStart +
      nameLength +
      tail.getUint16(offset + ENTRY.extraLength, true) +
      tail.getUint16(offset + ENTRY.commentLength, true);
  }
  return sizes;
}

/**
 * Refuses a truncated archive, another ZIP-based format or a ZIP bomb from the
 * file's last bytes alone. JSZip needs the whole file and reports no sizes.
 */
export async function inspectDocx(source: ByteSource): Promise<DeclaredSizes> {
  const sizes = await readDeclaredSizes(source);
  const foreignName = [...sizes.keys()].find(name =>
    OTHER_FORMAT_ENTRY.test(name),
  );
  if (foreignName) {
    throw new ImportError(
      'unsupported-format',
      `The ZIP archive has the entry ${foreignName}, which no DOCX has`,
    );
  }
  assertUnzippedSize(sumXmlSizes(sizes));
  return sizes;
}
