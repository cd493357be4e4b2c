import { analyzeText } from '../../../test/support/analyzeText';
import { createSlots } from './createSlots';
import { createStem } from './createStem';
import { selectDistractors } from './selectDistractors';

/** `similarities` maps the spelling of each sibling to its similarity. */
async function select(
  stem: string,
  answer: string,
  similarities: Record<string, number>,
) {
  const sentences = Object.keys(similarities).map(text => `Cells use ${text}.`);
  const { getMention, getTerm, context, document } = await analyzeText([
    stem.replace(/\.$/, ' all day and all night long.'),
    ...sentences,
  ]);
  const mention = getMention(answer);
  const set = selectDistractors(
    createStem(createSlots(mention, context)[0], context)!,
    { sentence: 2, blank: 2 },
    Object.entries(similarities).map(([text, similarity]) => ({
      term: getTerm(text),
      similarity,
    })),
    document,
  );
  return set && { ...set, texts: set.distractors.map(({ text }) => text) };
}

describe('selectDistractors', () => {
  it('takes the three most similar siblings', async () => {
    const set = await select('Plants store starch.', 'starch', {
      glucose: 1.3,
      sucrose: 1.2,
      lactose: 1.1,
      iron: 0.6,
    });
    expect(set?.texts).toEqual(['glucose', 'sucrose', 'lactose']);
  });

  it('prefers siblings that share the root which the stem repeats', async () => {
    const set = await select(
      'Light drives photosynthesis with photons.',
      'photosynthesis',
      {
        fermentation: 1.3,
        glycolysis: 1.2,
        transpiration: 1.1,
        photolysis: 1,
        photorespiration: 0.95,
      },
    );
    expect(set?.texts).toEqual(
      expect.arrayContaining(['photolysis', 'photorespiration']),
    );
  });

  it('includes a long sibling when the answer is much longer than the others', async () => {
    const set = await select('Bones store phosphorus.', 'phosphorus', {
      iron: 1.3,
      zinc: 1.2,
      copper: 1.1,
      magnesium: 1,
    });
    expect(set?.texts).toContain('magnesium');
  });

  it('scores a question lower when the stem points to the answer alone', async () => {
    const similarities = { fermentation: 1, glycolysis: 1, transpiration: 1 };
    const cued = await select(
      'Photons drive photosynthesis.',
      'photosynthesis',
      similarities,
    );
    const plain = await select(
      'Light drives photosynthesis.',
      'photosynthesis',
      similarities,
    );
    expect(cued?.score).toBeLessThan(plain!.score);
  });

  it('avoids three siblings with a head noun that the answer lacks', async () => {
    const set = await select('Cells use sodium chloride.', 'sodium chloride', {
      'nitric acid': 1.3,
      'sulfuric acid': 1.2,
      'acetic acid': 1.1,
      'carbon dioxide': 1,
    });
    expect(set?.texts).toEqual([
      'carbon dioxide',
      'nitric acid',
      'sulfuric acid',
    ]);
  });

  it('avoids a sibling that is built on a word of the stem', async () => {
    const set = await select('Sugary roots store starch.', 'starch', {
      'cane sugar': 1.15,
      glucose: 1.1,
      sucrose: 1.05,
      lactose: 1,
    });
    expect(set?.texts).toEqual(['glucose', 'sucrose', 'lactose']);
  });

  it('returns null for fewer than three siblings', async () => {
    expect(
      await select('Plants store starch.', 'starch', {
        glucose: 1,
        sucrose: 1,
      }),
    ).toBeNull();
  });
});
