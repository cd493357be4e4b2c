// The record layouts are those of PKWARE's APPNOTE, sections 4.3 and 4.5.3.
import { ImportError } from '../../domain/ImportError';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { convertBytesToLatin1 } from '../fileSignature';
import { readAllBytes } from '../readAllBytes';
import type { ByteSource } from '../TextExtractor';

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  isEncrypted: boolean;
  compressedSize: number;
  unzippedSize: number;
  headerOffset: number;
}

/** Each record's signature, fixed size and field offsets. */
const END = { signature: 0x06054b50, size: 22, directoryOffset: 16 };
const ZIP64_END = { signature: 0x06064b50, size: 56, directoryOffset: 48 };
const LOCAL_HEADER = { size: 30, nameLength: 26, extraLength: 28 };
const ENTRY = {
  signature: 0x02014b50,
  size: 46,
  flags: 8,
  compressionMethod: 10,
  compressedSize: 20,
  unzippedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};

/** Stands for a value that is stored in a ZIP64 field instead. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_FIELD_ID = 1;
const MAX_TAIL_SIZE_BYTES = 66 * 1024;
const MAX_NAME_LENGTH = 512;

/** Reads little-endian fields; one beyond the end means a damaged archive. */
class RecordReader {
  readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  readInteger(offset: number, byteCount: 2 | 4 | 8): number {
    if (offset + byteCount > this.bytes.length) {
      throw new ImportError('corrupt', `A ZIP record ends at offset ${offset}`);
    }
    let value = 0;
    for (let index = offset + byteCount - 1; index >= offset; index--) {
      value = value * 256 + this.bytes[index];
    }
    return value;
  }

  findLastRecord(record: typeof END): number {
    for (let offset = this.bytes.length - record.size; offset >= 0; offset--) {
      if (
        this.bytes[offset] === record.signature % 256 &&
        this.readInteger(offset, 4) === record.signature
      ) {
        return offset;
      }
    }
    throw new ImportError('corrupt', 'The ZIP archive has no end record');
  }
}

function sliceSource(
  source: ByteSource,
  start: number,
  end: number,
): ByteSource {
  if (start > end || end > source.size) {
    throw new ImportError(
      'corrupt',
      `The ZIP range ${start}..${end} is outside the file of ${source.size} bytes`,
    );
  }
  return {
    size: end - start,
    readRange: (from, to) => source.readRange(start + from, start + to),
  };
}

async function findDirectoryOffset(source: ByteSource): Promise<number> {
  const tail = new RecordReader(
    await source.readRange(
      Math.max(0, source.size - MAX_TAIL_SIZE_BYTES),
      source.size,
    ),
  );
  const offset = tail.readInteger(
    tail.findLastRecord(END) + END.directoryOffset,
    4,
  );
  return offset === ZIP64_PLACEHOLDER
    ? tail.readInteger(
        tail.findLastRecord(ZIP64_END) + ZIP64_END.directoryOffset,
        8,
      )
    : offset;
}

/** Replaces the placeholders in `entry` from its ZIP64 extra field. */
function readZip64Field(entry: ZipEntry, extra: RecordReader): void {
  const keys = (
    ['unzippedSize', 'compressedSize', 'headerOffset'] as const
  ).filter(key => entry[key] === ZIP64_PLACEHOLDER);
  let offset = 0;
  while (keys.length > 0 && extra.readInteger(offset, 2) !== ZIP64_FIELD_ID) {
    offset += 4 + extra.readInteger(offset + 2, 2);
  }
  keys.forEach((key, index) => {
    entry[key] = extra.readInteger(offset + 4 + 8 * index, 8);
  });
}

function readEntry(
  directory: RecordReader,
  offset: number,
): { entry: ZipEntry; endOffset: number } {
  const readField = (field: keyof typeof ENTRY, byteCount: 2 | 4): number =>
    directory.readInteger(offset + ENTRY[field], byteCount);
  const nameStart = offset + ENTRY.size;
  const extraStart = nameStart + readField('nameLength', 2);
  const extraEnd = extraStart + readField('extraLength', 2);
  const nameEnd = Math.min(extraStart, nameStart + MAX_NAME_LENGTH);
  const entry: ZipEntry = {
    name: convertBytesToLatin1(directory.bytes.subarray(nameStart, nameEnd)),
    compressionMethod: readField('compressionMethod', 2),
    isEncrypted: readField('flags', 2) % 2 === 1,
    compressedSize: readField('compressedSize', 4),
    unzippedSize: readField('unzippedSize', 4),
    headerOffset: readField('headerOffset', 4),
  };
  readZip64Field(
    entry,
    new RecordReader(directory.bytes.subarray(extraStart, extraEnd)),
  );
  return { entry, endOffset: extraEnd + readField('commentLength', 2) };
}

/** Lists an archive's entries from the end of the file alone. */
export async function readZipDirectory(
  source: ByteSource,
  slicer: TimeSlicer,
): Promise<ZipEntry[]> {
  const directoryOffset = await findDirectoryOffset(source);
  const directory = new RecordReader(
    await readAllBytes(
      sliceSource(source, directoryOffset, source.size),
      slicer,
    ),
  );
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (directory.readInteger(offset, 4) === ENTRY.signature) {
    const { entry, endOffset } = readEntry(directory, offset);
    entries.push(entry);
    offset = endOffset;
    await slicer.yieldIfExpired();
  }
  const nextSignature = directory.readInteger(offset, 4);
  if (
    nextSignature !== END.signature &&
    nextSignature !== ZIP64_END.signature
  ) {
    throw new ImportError(
      'corrupt',
      `The ZIP directory breaks off after ${entries.length} entries`,
    );
  }
  return entries;
}

/** Returns the range of `source` that holds the entry's compressed bytes. */
export async function locateEntryData(
  source: ByteSource,
  entry: ZipEntry,
): Promise<ByteSource> {
  const headerEnd = entry.headerOffset + LOCAL_HEADER.size;
  const header = new RecordReader(
    await sliceSource(source, entry.headerOffset, headerEnd).readRange(
      0,
      LOCAL_HEADER.size,
    ),
  );
  const dataStart =
    headerEnd +
    header.readInteger(LOCAL_HEADER.nameLength, 2) +
    header.readInteger(LOCAL_HEADER.extraLength, 2);
  return sliceSource(source, dataStart, dataStart + entry.compressedSize);
}
