import { createTestStem } from '../../../test/support/createTestStem';
import { scoreCues } from './scoreCues';

async function score(sentence: string, answer: string, distractor: string) {
  const { stem, getTerm, document } = await createTestStem(
    `${sentence} They saw the ${distractor}.`,
    answer,
  );
  return scoreCues(getTerm(distractor), distractor, stem, document);
}

const PLAIN_STEM = 'The doctor looked for a long time at the retina.';

describe('scoreCues', () => {
  it.each([
    [
      'a derivative of the answer',
      'The doctor looked for retinal damage at the retina.',
    ],
    [
      'three letters of the answer',
      'The doctor returned for a long look at the retina.',
    ],
    [
      'a derivative of the distractor',
      'The doctor looked for corneal damage at the retina.',
    ],
  ])('is lower when the stem has %s', async (_, sentence) => {
    expect(await score(sentence, 'retina', 'cornea')).toBeLessThan(
      await score(PLAIN_STEM, 'retina', 'cornea'),
    );
  });

  it('is lower when the stem has a synonym of the answer', async () => {
    const opening = 'The doctor looked for a long time at the';
    expect(
      await score(`${opening} larynx, or voice box.`, 'larynx', 'trachea'),
    ).toBeLessThan(await score(`${opening} larynx.`, 'larynx', 'trachea'));
  });

  it('is lower for an echo of the modifier than of the head that both choices have', async () => {
    const scoreEcho = (word: string) =>
      score(
        `The doctor looked at ${word} changes in the optic nerve.`,
        'optic nerve',
        'vagus nerve',
      );
    expect(await scoreEcho('optical')).toBeLessThan(await scoreEcho('nervous'));
  });

  it('is lower for an acronym beside a word', async () => {
    expect(await score(PLAIN_STEM, 'retina', 'NADPH')).toBeLessThan(
      await score(PLAIN_STEM, 'retina', 'pupil'),
    );
  });
});
