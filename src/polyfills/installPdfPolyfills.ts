import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import cloneValue from '@ungap/structured-clone';
import { ReadableStream } from 'web-streams-polyfill';
import { installIteratorHelpers } from './installIteratorHelpers';

/**
 * pdf.js reuses a message after posting it, so the clone must be a real copy.
 * A message with a transfer list is given up by its sender and needs none.
 */
function cloneMessage<T>(value: T, options?: StructuredSerializeOptions): T {
  return options?.transfer ? value : cloneValue(value);
}

/** Defines the globals that pdf.js needs, where the engine lacks them. */
export function installPdfPolyfills(): void {
  const polyfills = {
    ReadableStream,
    TextDecoder,
    structuredClone: cloneMessage,
  };
  for (const [name, polyfill] of Object.entries(polyfills)) {
    if (!(name in globalThis)) {
      Object.assign(globalThis, { [name]: polyfill });
    }
  }
  installIteratorHelpers();
}
