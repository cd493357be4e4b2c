import { createTestStem } from '../../../test/support/createTestStem';
import { createDistractor } from '../distractors/createDistractor';
import { scoreTermQuestion } from './scoreTermQuestion';

const STEM = 'Green plants store the energy of bright light as starch.';

/** Scores `STEM` with three distractors, each of the similarity at its index. */
async function score({
  texts = ['glycogen', 'cellulose', 'chitin'],
  similarities = [2, 2, 2],
  sentence = 2,
  blank = 2,
}) {
  const { stem, document, getTerm } = await createTestStem(
    [STEM, ...texts.map(text => `Cells use ${text}.`)].join('\n\n'),
    'starch',
  );
  const distractors = texts.map((text, index) =>
    createDistractor(
      { term: getTerm(text), similarity: similarities[index] },
      text,
      stem,
      document,
    ),
  );
  return scoreTermQuestion(stem, { sentence, blank }, distractors, document);
}

describe('scoreTermQuestion', () => {
  it.each([
    ['a stem that may not stand alone', { sentence: 0 }],
    ['a blank that may not be worth asking', { blank: 0 }],
    [
      'distractors outside the sibling sets of the answer',
      { texts: ['pepper', 'timber', 'marble'] },
    ],
  ])('marks down %s', async (_, options) => {
    expect(await score(options)).toBeLessThan(await score({}));
  });

  it('does not let two strong distractors make up for a weak one', async () => {
    expect(await score({ similarities: [6, 6, 0] })).toBeLessThan(
      await score({ similarities: [2, 2, 2] }),
    );
  });
});
