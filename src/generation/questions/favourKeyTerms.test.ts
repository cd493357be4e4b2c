import { analyzeText } from '../../../test/support/analyzeText';
import type { Candidate } from '../types';
import { favourKeyTerms } from './favourKeyTerms';

async function getPenalty(
  answer: string,
  input: Parameters<typeof analyzeText>[0],
) {
  const { getMention, terms } = await analyzeText(input);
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
  return favourKeyTerms([candidate], terms)[0].rankPenalty ?? 0;
}

/** The rank penalty of `answer` in a text that prints it in bold. */
function getBoldPenalty(answer: string, text: string) {
  const start = text.indexOf(answer);
  return getPenalty(answer, [
    { text, emphasis: [{ start, end: start + answer.length }] },
  ]);
}

describe('favourKeyTerms', () => {
  const text = 'Marie Curie studied radioactivity in Paris.';

  it('takes a concept in bold for a key term', async () => {
    expect(await getBoldPenalty('radioactivity', text)).toBe(0);
  });

  it('does not take a person in bold for a key term', async () => {
    expect(await getBoldPenalty('Marie Curie', text)).toBeLessThan(0);
  });

  it.each([
    ['an undefined concept', 'diffusion', 'osmosis'],
    ['a substance', 'glucose', 'diffusion'],
    ['a person', 'Marie Curie', 'diffusion'],
  ])('in a text with definitions, ranks %s lower', async (_, lower, higher) => {
    const lesson =
      'The passage of water is called osmosis. Marie Curie saw diffusion in glucose.';
    expect(await getPenalty(lower, lesson)).toBeLessThan(
      await getPenalty(higher, lesson),
    );
  });
});
