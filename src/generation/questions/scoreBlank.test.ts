import { analyzeText } from '../../../test/support/analyzeText';
import { scoreBlank } from './scoreBlank';

async function score(text: string, answer: string) {
  const { getMention, document } = await analyzeText(text);
  return scoreBlank(getMention(answer), document);
}

describe('scoreBlank', () => {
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

  it.each([
    [
      'an item of a list',
      'Miners in the mountains of Bolivia extract tin, zinc and lead.',
    ],
    [
      'an example',
      'Miners in the mountains of Bolivia extract ores such as tin.',
    ],
    [
      'a word in brackets',
      'Miners in the mountains of Bolivia extract ore (mostly tin).',
    ],
    [
      'the first part of a compound',
      'Miners in the mountains of Bolivia extract tin- or zinc-rich ore.',
    ],
  ])('marks down %s', async (_, text) => {
    const plainScore = await score(
      'Miners in the mountains of Bolivia extract tin.',
      'tin',
    );
    expect(await score(text, 'tin')).toBeLessThan(plainScore);
  });

  it('marks down an occupation that only stands for a person', async () => {
    expect(
      await score(
        'The philosopher wrote a letter to a friend in Paris.',
        'philosopher',
      ),
    ).toBeLessThan(
      await score(
        'The parliament wrote a letter to a friend in Paris.',
        'parliament',
      ),
    );
  });

  it('prefers a person in a sentence that reports a deed', async () => {
    expect(
      await score(
        'Marie Curie discovered the element radium in Paris.',
        'Marie Curie',
      ),
    ).toBeGreaterThan(
      await score(
        'Marie Curie liked the element radium in Paris.',
        'Marie Curie',
      ),
    );
  });

  it('marks down an everyday word that the sentence only uses', async () => {
    const stem = 'Miners in the mountains of Bolivia need more';
    expect(await score(`${stem} water.`, 'water')).toBeLessThan(
      await score(`${stem} dynamite.`, 'dynamite'),
    );
  });

  it('marks down a name in a statistic', async () => {
    expect(
      await score('Spain sends 49% of the tourists to the coast.', 'Spain'),
    ).toBeLessThan(
      await score('Spain sends ferries of tourists to the coast.', 'Spain'),
    );
  });

  it('prefers a famous person to an unknown one', async () => {
    const deed = 'discovered the element radium in Paris.';
    expect(await score(`Marie Curie ${deed}`, 'Marie Curie')).toBeGreaterThan(
      await score(`Marie Dulac ${deed}`, 'Marie Dulac'),
    );
  });

  it('marks down a field of study that only sets the scene', async () => {
    const rest = 'water moves across a thin membrane.';
    expect(await score(`In cytology, ${rest}`, 'cytology')).toBeLessThan(
      await score(`In osmosis, ${rest}`, 'osmosis'),
    );
  });

  it('marks down a place that only completes a name', async () => {
    expect(
      await score('The delegates chose Stephens of Georgia.', 'Georgia'),
    ).toBeLessThan(
      await score('The delegates chose Stephens in Georgia.', 'Georgia'),
    );
  });

  it('marks down a name among many of its sort', async () => {
    const fact = 'Spain sends wine by ship to';
    expect(
      await score(`${fact} France, Italy and Greece.`, 'Spain'),
    ).toBeLessThan(await score(`${fact} France and its ports.`, 'Spain'));
  });

  it('marks down the author of a cited work', async () => {
    const claim = 'proposes two views of ethics.';
    expect(
      await score(`Marie Dulac (1996) ${claim}`, 'Marie Dulac'),
    ).toBeLessThan(
      await score(`Marie Dulac, in 1996, ${claim}`, 'Marie Dulac'),
    );
  });
});
