import { detect } from 'tinyld/light';
import { LANGUAGES, type Language } from '../domain/entities';
import type { TextBlock } from '../domain/textBlock';

const SAMPLE_COUNT = 5;
const SAMPLE_LENGTH = 200;
/** Share of the samples that must agree for the text to be in one language. */
const MIN_AGREEMENT = 0.7;

/** Cuts evenly spaced samples, so that the cost is the same for any length. */
function takeSamples(blocks: TextBlock[]): string[] {
  const totalLength = blocks.reduce((sum, { text }) => sum + text.length, 0);
  const stride = Math.max(SAMPLE_LENGTH, totalLength / SAMPLE_COUNT);
  const samples: string[] = [];
  let blockStart = 0;
  for (const { text } of blocks) {
    const blockEnd = blockStart + text.length;
    const lastIndex = Math.min(SAMPLE_COUNT - 1, blockEnd / stride);
    for (let i = Math.floor(blockStart / stride); i <= lastIndex; i += 1) {
      const start = i * stride - blockStart;
      if (start + SAMPLE_LENGTH > 0) {
        const part = text.slice(Math.max(0, start), start + SAMPLE_LENGTH);
        samples[i] = `${samples[i] ?? ''} ${part}`;
      }
    }
    blockStart = blockEnd;
  }
  return samples.filter(sample => sample.length >= SAMPLE_LENGTH / 2);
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
