import type { ByteSource } from './TextExtractor';

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    // A copy, because pdf.js takes ownership of the buffers that it receives.
    readRange: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
  };
}
