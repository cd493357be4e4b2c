import { analyzeText } from '../../../test/support/analyzeText';
import type { Candidate } from '../types';
import { favourKeyTerms } from './favourKeyTerms';

/** The rank penalty of `answer` in a text that prints it in bold. */
async function getBoldPenalty(answer: string, text: string) {
  const start = text.indexOf(answer);
  const { getMention, terms } = await analyzeText([
    { text, emphasis: [{ start, end: start + answer.length }] },
  ]);
  const { term, sentence } = getMention(answer);
  const candidate: Candidate = {
    kind: 'concept',
    sentence,
    before: '',
    after: '',
    answer,
    term,
    distractors: [],
    score: 0,
  };
  return favourKeyTerms([candidate], terms)[0].rankPenalty;
}

describe('favourKeyTerms', () => {
  const text = 'Marie Curie studied radioactivity in Paris.';

  it('takes a concept in bold for a key term', async () => {
    expect(await getBoldPenalty('radioactivity', text)).toBe(0);
  });

  it('does not take a person in bold for a key term', async () => {
    expect(await getBoldPenalty('Marie Curie', text)).toBeLessThan(0);
  });
});
