import { analyzeText } from '../../../test/support/analyzeText';

describe('joinNaming', () => {
  it('joins a naming sentence to the description before it', async () => {
    const { texts } = await analyzeText(
      'Water crosses a membrane. This is called osmosis.',
    );
    expect(texts).toEqual([
      'Water crosses a membrane; this is called osmosis.',
    ]);
  });

  it('puts a space before a French semicolon', async () => {
    const { texts } = await analyzeText(
      "Le cristallin se bombe. Cela s'appelle l'accommodation.",
      'fr',
    );
    expect(texts).toEqual([
      "Le cristallin se bombe ; cela s'appelle l'accommodation.",
    ]);
  });

  it('does not join a sentence that gives no name', async () => {
    const { texts } = await analyzeText(
      'Water crosses a membrane. This takes time.',
    );
    expect(texts).toHaveLength(2);
  });

  it('does not join two paragraphs', async () => {
    const { texts } = await analyzeText([
      'Water crosses a membrane.',
      'This is called osmosis.',
    ]);
    expect(texts).toHaveLength(2);
  });

  it('does not make a sentence that is too long for a stem', async () => {
    const { texts } = await analyzeText(
      `Water crosses a ${'very '.repeat(
        35,
      )}thin membrane. This is called osmosis.`,
    );
    expect(texts).toHaveLength(2);
  });
});
