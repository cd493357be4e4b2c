import { analyzeText } from '../../../test/support/analyzeText';
import type { Candidate } from '../types';
import { markDownTopic } from './markDownTopic';

const BODY = [
  'Copper is a metal that conducts heat well.',
  'Copper sulfate is a salt that kills algae.',
  'Zinc is a metal that protects steel.',
];

/** The score of a question that starts at 0. */
async function scoreAnswer(
  answer: string,
  { title = '', body = BODY, distractors = ['lead', 'gold', 'iron'] },
) {
  const analysis = await analyzeText(
    title ? [{ kind: 'heading', text: title }, ...body] : body,
  );
  const { term, sentence } = analysis.getMention(answer);
  const candidate: Candidate = {
    kind: 'concept',
    sentence,
    before: '',
    after: '',
    answer,
    term,
    distractors,
    score: 0,
  };
  const { sentences, context } = analysis;
  return markDownTopic([candidate], sentences, analysis, context)[0].score;
}

describe('markDownTopic', () => {
  it('marks down an answer that is the title', async () => {
    expect(await scoreAnswer('copper', { title: 'Copper' })).toBe(-3);
  });

  it('keeps the score of an answer that the title lacks', async () => {
    expect(await scoreAnswer('zinc', { title: 'Copper' })).toBe(0);
  });

  it('marks down less when the title names a distractor too', async () => {
    expect(
      await scoreAnswer('copper', { title: 'Copper and lead' }),
    ).toBeCloseTo(-0.6);
  });

  it('marks down the only choice that repeats the title', async () => {
    expect(await scoreAnswer('copper sulfate', { title: 'Copper' })).toBe(-0.9);
  });

  it('keeps the score when a distractor repeats the title too', async () => {
    expect(
      await scoreAnswer('copper sulfate', {
        title: 'Copper',
        distractors: ['copper oxide', 'lime', 'borax'],
      }),
    ).toBe(0);
  });

  it('finds the topic of a document without a title by frequency', async () => {
    expect(await scoreAnswer('zinc', { body: Array(8).fill(BODY[2]) })).toBe(
      -3,
    );
  });

  it('marks down an answer that is one word of the title', async () => {
    expect(await scoreAnswer('copper', { title: 'Copper sulfate' })).toBe(-3);
  });

  it('marks down a derivative of the title', async () => {
    expect(
      await scoreAnswer('legislator', {
        title: 'Legislatures',
        body: ['A legislator is a delegate of the people.'],
      }),
    ).toBe(-3);
  });
});
