import type JSZip from 'jszip';
import { ImportError } from '../../domain/ImportError';
import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';

/** `internalStream` is documented, but missing from JSZip's types. */
interface StreamableEntry extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/**
 * Passes an entry to `onChunk` in chunks of at most 16 KB. JSZip inflates one
 * compressed block at a time; it is paused until that block's chunks are used.
 */
export async function unzipEntry(
  entry: JSZip.JSZipObject,
  slicer: TimeSlicer,
  onChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  const stream = (entry as StreamableEntry).internalStream('uint8array');
  const chunks: Uint8Array[] = [];
  let isFinished = false;
  let failure: Error | undefined;
  let notifyReader = (): void => {};

  stream
    .on('data', chunk => {
      stream.pause();
      chunks.push(chunk);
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

  while (!isFinished && !failure) {
    // Inflating one block can take a whole slice.
    await slicer.yieldToEventLoop();
    await new Promise<void>(resolve => {
      notifyReader = resolve;
      stream.resume();
    });
    await forEachInSlices(chunks.splice(0), slicer, onChunk);
  }
  if (failure) {
    throw new ImportError(
      'corrupt',
      `Cannot unzip ${entry.name}: ${failure.message}`,
      { cause: failure },
    );
  }
}
