import JSZip from 'jszip';
import { ImportError } from '../../domain/ImportError';
import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { readAllBytes, splitBytes } from '../readAllBytes';
import type { ByteSource } from '../TextExtractor';

const CHUNK_SIZE_BYTES = 8 * 1024;

/**
 * Members that JSZip's types omit. `_data` is its only source of an entry's
 * size, without which a ZIP bomb would be refused only after inflating it.
 */
interface ZipObject extends JSZip.JSZipObject {
  _data: { uncompressedSize?: number };
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  /** As the archive declares it; `unzipEntry` holds the entry to it. */
  unzippedSize: number;
  createStream(): JSZip.JSZipStreamHelper<Uint8Array>;
}

function convertZipError(cause: Error): ImportError {
  const code = /encrypted/i.test(cause.message)
    ? 'password-protected'
    : 'corrupt';
  return new ImportError(code, `Cannot unzip: ${cause.message}`, { cause });
}

export async function readZipEntries(
  source: ByteSource,
  slicer: TimeSlicer,
): Promise<ZipEntry[]> {
  const bytes = await readAllBytes(source, slicer);
  await slicer.yieldToEventLoop();
  // JSZip passes over every byte here, in one step that cannot be sliced.
  const archive = await JSZip.loadAsync(bytes).catch(error =>
    Promise.reject(convertZipError(error)),
  );

  return (Object.values(archive.files) as ZipObject[]).map(file => ({
    name: file.name,
    unzippedSize: file._data.uncompressedSize ?? 0,
    createStream: () => file.internalStream('uint8array'),
  }));
}

/** Passes an entry to `onChunk` in small chunks, yielding between them. */
export async function unzipEntry(
  entry: ZipEntry,
  slicer: TimeSlicer,
  onChunk: (chunk: Uint8Array, fraction: number) => void,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  let isFinished = false;
  let failure: Error | undefined;
  let notifyReader = (): void => {};
  const stream = entry
    .createStream()
    .on('data', chunk => {
      pendingChunks.push(...splitBytes(chunk, CHUNK_SIZE_BYTES));
      stream.pause();
      notifyReader();
    })
    .on('error', error => {
      failure = error;
      notifyReader();
    })
    .on('end', () => {
      isFinished = true;
      notifyReader();
    });

  let sizeBytes = 0;
  while (!isFinished && !failure) {
    // Each step inflates 16 KB of input, so it starts with a fresh slice.
    await slicer.yieldToEventLoop();
    await new Promise<void>(resolve => {
      notifyReader = resolve;
      stream.resume();
    });
    await forEachInSlices(pendingChunks.splice(0), slicer, chunk => {
      sizeBytes += chunk.length;
      if (sizeBytes > entry.unzippedSize) {
        throw new ImportError(
          'corrupt',
          `${entry.name} exceeds its declared ${entry.unzippedSize} bytes`,
        );
      }
      onChunk(chunk, sizeBytes / entry.unzippedSize);
    });
  }
  if (failure) {
    throw convertZipError(failure);
  }
}
