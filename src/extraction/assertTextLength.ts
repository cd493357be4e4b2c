import { ImportError } from '../domain/ImportError';
import { MAX_TEXT_LENGTH, MIN_TEXT_LENGTH } from './limits';

/** Extractors call this with their running total, so that they stop early. */
export function assertMaxTextLength(textLength: number): void {
  if (textLength > MAX_TEXT_LENGTH) {
    throw new ImportError(
      'file-too-large',
      `textLength must be at most ${MAX_TEXT_LENGTH}, got at least ${textLength}`,
      { detail: 'text-length' },
    );
  }
}

export function assertMinTextLength(textLength: number): void {
  if (textLength < MIN_TEXT_LENGTH) {
    throw new ImportError(
      'insufficient-text',
      `textLength must be at least ${MIN_TEXT_LENGTH}, got ${textLength}`,
    );
  }
}
