import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

export type StreamDecoder = InstanceType<typeof TextDecoder>;

/**
 * Creates a decoder for UTF-8, or for UTF-16 when `leadingBytes` starts with
 * its byte order mark. With `fatal`, invalid bytes throw a `TypeError`;
 * without it they become U+FFFD.
 */
export function createTextDecoder(
  leadingBytes: Uint8Array,
  options: { fatal: boolean },
): StreamDecoder {
  return new TextDecoder(getBOMEncoding(leadingBytes) ?? 'utf-8', options);
}

/** Decodes a whole file. Invalid bytes become U+FFFD. */
export function decodeText(bytes: Uint8Array): string {
  return createTextDecoder(bytes, { fatal: false }).decode(bytes);
}
