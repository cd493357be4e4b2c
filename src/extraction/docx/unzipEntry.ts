import { Inflate } from 'pako';
import { ImportError } from '../../domain/ImportError';
import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { readChunks, splitBytes } from '../readAllBytes';
import type { ByteSource } from '../TextExtractor';
import { locateEntryData, type ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
const OUTPUT_CHUNK_BYTES = 8 * 1024;
/** Deflate expands at most 1,032 times, so one step gives at most 520 KB. */
const INPUT_CHUNK_BYTES = 512;

/** Passes an entry to `onChunk` in small chunks, yielding between them. */
export async function unzipEntry(
  source: ByteSource,
  entry: ZipEntry,
  slicer: TimeSlicer,
  onChunk: (chunk: Uint8Array, fraction: number) => void,
): Promise<void> {
  const createError = (reason: string): ImportError =>
    new ImportError('corrupt', `Cannot unzip ${entry.name}: ${reason}`);

  let sizeBytes = 0;
  const emitChunks = (chunks: Uint8Array[]): Promise<void> =>
    forEachInSlices(chunks, slicer, chunk => {
      sizeBytes += chunk.length;
      // The limit was checked against the declared size, so it must hold.
      if (sizeBytes > entry.unzippedSize) {
        throw createError(`more than the declared ${entry.unzippedSize} bytes`);
      }
      onChunk(chunk, sizeBytes / entry.unzippedSize);
    });

  const inflatedChunks: Uint8Array[] = [];
  const inflator = new Inflate({ raw: true, chunkSize: OUTPUT_CHUNK_BYTES });
  inflator.onData = chunk => inflatedChunks.push(chunk as Uint8Array);
  const inflateChunk = async (chunk: Uint8Array): Promise<void> => {
    for (const input of splitBytes(chunk, INPUT_CHUNK_BYTES)) {
      inflator.push(input);
      if (inflator.err) {
        throw createError(inflator.msg);
      }
      await emitChunks(inflatedChunks.splice(0));
    }
  };

  await readChunks(await locateEntryData(source, entry), slicer, chunk =>
    entry.compressionMethod === STORED_METHOD
      ? emitChunks(splitBytes(chunk, OUTPUT_CHUNK_BYTES))
      : inflateChunk(chunk),
  );
  if (sizeBytes < entry.unzippedSize) {
    throw createError(`${sizeBytes} of ${entry.unzippedSize} declared bytes`);
  }
}
