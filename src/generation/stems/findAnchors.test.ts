import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { findAnchors } from './findAnchors';

async function getLastAnchors(text: string, language?: Language) {
  const { sentences, document } = await analyzeText(text, language);
  return findAnchors(sentences[sentences.length - 1], undefined, document);
}

describe('findAnchors', () => {
  it('finds a word of the title', async () => {
    const anchors = await getLastAnchors('Glaciers\n\nA glacier carves rock.');
    expect(anchors.titleWord).toBe(true);
  });

  it('finds a term of the nearest heading', async () => {
    const anchors = await getLastAnchors(
      'Glaciers\n\nMoraines\n\nIce melts. A moraine stays.',
    );
    expect(anchors.headingTerm).toBe(true);
  });

  it('ignores a term of an earlier heading', async () => {
    const anchors = await getLastAnchors(
      'Glaciers\n\nMoraines\n\nA glacier carves rock.',
    );
    expect(anchors.headingTerm).toBe(false);
  });

  it('measures the share of plural terms', async () => {
    expect((await getLastAnchors('Rivers carry sand.')).pluralShare).toBe(0.5);
  });

  it.each([
    ['en', 'The army crossed the river.'],
    ['es', 'El ejército cruzó el río.'],
    ['fr', 'Les soldats traversèrent le fleuve.'],
    ['de', 'Das Heer erreichte den Fluss.'],
  ] as const)(
    'finds a past tense without a date (%s)',
    async (language, text) => {
      expect((await getLastAnchors(text, language)).undatedPast).toBe(true);
    },
  );

  it('takes a century for a date', async () => {
    const anchors = await getLastAnchors('The town grew in the ninth century.');
    expect(anchors).toMatchObject({ date: true, undatedPast: false });
  });

  it('lets a name anchor a past tense', async () => {
    const anchors = await getLastAnchors('The army crossed the Rhine.');
    expect(anchors.unnamedPast).toBe(false);
  });
});
