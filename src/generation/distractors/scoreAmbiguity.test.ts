import { createTestStem } from '../../../test/support/createTestStem';
import { scoreAmbiguity } from './scoreAmbiguity';

async function score(text: string, answer: string, distractor: string) {
  const { stem, getTerm, context } = await createTestStem(text, answer);
  return scoreAmbiguity(getTerm(distractor), stem, context);
}

function scoreStem(opening: string) {
  return score(
    `${opening} zorbite. They sell glimstone.`,
    'zorbite',
    'glimstone',
  );
}

const PLAIN_OPENING = 'The hard rock in the old hills is mixed with';

describe('scoreAmbiguity', () => {
  it.each([
    ['names the answer', 'The hard rock in the old hills is called'],
    ['has a figure', 'The hard rock in the 12 old hills is mixed with'],
    ['has a superlative', 'The largest rock in the old hills is mixed with'],
  ])('is higher when the stem %s', async (_, opening) => {
    expect(await scoreStem(opening)).toBeGreaterThan(
      await scoreStem(PLAIN_OPENING),
    );
  });

  it('is lower when the answer is an example', async () => {
    expect(
      await scoreStem('The old hills are full of hard rock such as'),
    ).toBeLessThan(await scoreStem(PLAIN_OPENING));
  });

  it('is higher when the document defines the distractor', async () => {
    expect(
      await score(
        `${PLAIN_OPENING} zorbite. A soft clay is called glimstone.`,
        'zorbite',
        'glimstone',
      ),
    ).toBeGreaterThan(await scoreStem(PLAIN_OPENING));
  });

  it('is lower for a distractor with the head of the answer', async () => {
    const text = `${PLAIN_OPENING} zorbite sand. They sell glimstone sand and glimstone clay. They mix zorbite sand, glimstone sand and glimstone clay.`;
    expect(await score(text, 'zorbite sand', 'glimstone sand')).toBeLessThan(
      await score(text, 'zorbite sand', 'glimstone clay'),
    );
  });
});
