import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { ByteSource } from './TextExtractor';

/** A multiple of 3, so that base64 needs no padding; decodes in about 10 ms. */
const CHUNK_SIZE_BYTES = 96 * 1024;

/** Passes the file to `onChunk` in order, yielding between chunks. */
export async function readChunks(
  source: ByteSource,
  slicer: TimeSlicer,
  onChunk: (chunk: Uint8Array, offset: number) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < source.size; offset += CHUNK_SIZE_BYTES) {
    await slicer.yieldIfExpired();
    const end = Math.min(offset + CHUNK_SIZE_BYTES, source.size);
    await onChunk(await source.readRange(offset, end), offset);
  }
}

export async function readAllBytes(
  source: ByteSource,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(source.size);
  await readChunks(source, slicer, (chunk, offset) => bytes.set(chunk, offset));
  return bytes;
}

export function splitBytes(bytes: Uint8Array, sizeBytes: number): Uint8Array[] {
  return Array.from(
    { length: Math.ceil(bytes.length / sizeBytes) },
    (_, index) => bytes.subarray(index * sizeBytes, (index + 1) * sizeBytes),
  );
}
