import { detect } from 'tinyld/light';
import { LANGUAGES, type Language } from '../domain/entities';
import type { TextBlock } from '../domain/textBlock';

const SAMPLE_COUNT = 5;
const SAMPLE_LENGTH = 200;
/** Share of the samples that must agree for the text to be in one language. */
const MIN_AGREEMENT = 0.7;

/** Cuts evenly spaced samples, so that the cost is the same for any length. */
function takeSamples(blocks: TextBlock[]): string[] {
  const text = blocks.map(block => block.text).join(' ');
  const stride = Math.max(SAMPLE_LENGTH, text.length / SAMPLE_COUNT);
  // From the middle of each part, which keeps the title page out of a book's.
  const offset = (stride - SAMPLE_LENGTH) / 2;
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const start = offset + index * stride;
    return text.slice(start, start + SAMPLE_LENGTH);
  }).filter(sample => sample.length >= SAMPLE_LENGTH / 2);
}

/**
 * Returns `other` for a text that is clearly in none of the four languages,
 * and null for one that is unclear or mixed.
 */
export function detectLanguage(blocks: TextBlock[]): Language | 'other' | null {
  const votes = takeSamples(blocks).map(sample => {
    const code = detect(sample);
    return code === ''
      ? null
      : LANGUAGES.find(language => language === code) ?? 'other';
  });
  const hasMajority = (candidate: (typeof votes)[number]): boolean =>
    votes.filter(vote => vote === candidate).length >=
    votes.length * MIN_AGREEMENT;
  return votes.find(hasMajority) ?? null;
}
