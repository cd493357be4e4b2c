import type { Language } from '../../src/domain/entities';
import { createSlots } from '../../src/generation/distractors/createSlots';
import { createStem } from '../../src/generation/distractors/createStem';
import { analyzeText } from './analyzeText';

/** Analyses `text` and blanks the first mention that is spelled `answer`. */
export async function createTestStem(
  text: string,
  answer: string,
  language: Language = 'en',
) {
  const analysis = await analyzeText(text, language);
  const [slot] = createSlots(analysis.getMention(answer), analysis.context);
  const stem = createStem(slot, analysis.context);
  if (!stem) {
    throw new Error(`Expected "${answer}" to make a stem in: ${text}`);
  }
  return { ...analysis, stem };
}
