import { analyzeText } from '../../../test/support/analyzeText';

async function clean(text: string, language?: 'de') {
  return (await analyzeText(text, language)).texts[0];
}

describe('cleaning a sentence', () => {
  it('removes a figure reference', async () => {
    expect(await clean('Cells have walls (Figure 3.5).')).toBe(
      'Cells have walls.',
    );
  });

  it('removes an author-year citation', async () => {
    expect(await clean('Sleep aids recall (Smith & Lee, 2004).')).toBe(
      'Sleep aids recall.',
    );
  });

  it('removes a numbered citation', async () => {
    expect(await clean('Sleep aids recall [3, 7].')).toBe('Sleep aids recall.');
  });

  it('removes an etymology', async () => {
    expect(await clean('An atom (from Greek atomos) is small.')).toBe(
      'An atom is small.',
    );
  });

  it('keeps a date in brackets', async () => {
    expect(await clean('The prison fell (Paris, 14 July 1789).')).toBe(
      'The prison fell (Paris, 14 July 1789).',
    );
  });

  it('removes an opening connective and restores the capital', async () => {
    expect(await clean('However, bacteria lack a nucleus.')).toBe(
      'Bacteria lack a nucleus.',
    );
  });

  it('removes the number of a definition', async () => {
    expect(
      await clean('Definition 2.1 Eine Säure gibt Protonen ab.', 'de'),
    ).toBe('Eine Säure gibt Protonen ab.');
  });

  it('removes the marks around a block quotation', async () => {
    expect(await clean('“All people are born free.”')).toBe(
      'All people are born free.',
    );
  });

  it('removes the commas that lost footnote marks leave', async () => {
    expect(await clean('Sleep aids recall,, and so does rest,.')).toBe(
      'Sleep aids recall, and so does rest.',
    );
  });

  it('removes a pronunciation', async () => {
    expect(await clean('Camus (/kamy ʁ/) wrote novels.')).toBe(
      'Camus wrote novels.',
    );
  });

  it.each([
    ['brackets', '(a soft organ)'],
    ['dashes', '— a soft organ —'],
  ])('shortens a long sentence by an insertion in %s', async (_, insertion) => {
    const predicate = `is ${'very '.repeat(35)}large.`;
    expect(await clean(`The liver ${insertion} ${predicate}`)).toBe(
      `The liver ${predicate}`,
    );
  });

  it.each([
    'Metals (but not all) are solid.',
    'Water boils at that heat (only at the pressure of the air at the level of the sea).',
    `The liver (except in birds) is ${'very '.repeat(35)}large.`,
  ])('keeps a restriction in brackets: %s', async text => {
    expect(await clean(text)).toBe(text);
  });

  it('keeps an opener that admits exceptions', async () => {
    expect(await clean('In general, metals are solid.')).toBe(
      'In general, metals are solid.',
    );
  });
});
