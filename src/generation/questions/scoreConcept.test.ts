import { analyzeText } from '../../../test/support/analyzeText';
import { scoreConcept } from './scoreConcept';

async function score(text: string, answer: string) {
  const { getMention, document } = await analyzeText(text);
  return scoreConcept(getMention(answer), document);
}

describe('scoreConcept', () => {
  it('prefers a term where the sentence defines it', async () => {
    expect(
      await score(
        'The wearing away of rock by rivers is called erosion.',
        'erosion',
      ),
    ).toBeGreaterThan(
      await score(
        'The wearing away of rock by rivers causes erosion.',
        'erosion',
      ),
    );
  });

  it('marks down an item of a list', async () => {
    const stem = 'Miners in the mountains of Bolivia extract';
    expect(await score(`${stem} tin, zinc and lead.`, 'tin')).toBeLessThan(
      await score(`${stem} tin.`, 'tin'),
    );
  });

  it('marks down an occupation that only stands for a person', async () => {
    expect(
      await score(
        'The philosopher wrote a letter to a friend in Paris.',
        'philosopher',
      ),
    ).toBeLessThan(
      await score(
        'The monastery wrote a letter to a friend in Paris.',
        'monastery',
      ),
    );
  });

  it('marks down an everyday word that the sentence only uses', async () => {
    const stem = 'Miners in the mountains of Bolivia need more';
    expect(await score(`${stem} water.`, 'water')).toBeLessThan(
      await score(`${stem} dynamite.`, 'dynamite'),
    );
  });

  it('marks down a field of study that only sets the scene', async () => {
    const rest = 'water moves across a thin membrane.';
    expect(await score(`In cytology, ${rest}`, 'cytology')).toBeLessThan(
      await score(`In osmosis, ${rest}`, 'osmosis'),
    );
  });
});
