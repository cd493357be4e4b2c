import { analyzeText } from '../../../test/support/analyzeText';
import { findReferences } from './findReferences';

async function getReferences(text: string) {
  const { sentences, mentionsBySentence, context } = await analyzeText(text);
  return findReferences(sentences[0], mentionsBySentence[0], context);
}

describe('findReferences', () => {
  it.each([
    ['"the study of"', 'Botany is the study of green plants and algae.'],
    [
      '"below" before a noun',
      'The hypodermis is a fatty layer below the dermis.',
    ],
  ])('takes %s for no back reference', async (_, text) => {
    expect((await getReferences(text)).backReference).toBe(0);
  });

  it.each([
    [
      'repeats a noun of the sentence',
      'Ecologists count animals and map the homes of these animals.',
    ],
    [
      'follows a semicolon',
      'Water crosses a membrane; this movement is called osmosis.',
    ],
  ])('resolves a demonstrative that %s', async (_, text) => {
    expect(await getReferences(text)).toMatchObject({
      earlyDemonstrative: 0,
      lateDemonstrative: 0,
    });
  });

  it('counts a late "another" in a plain sentence', async () => {
    const references = await getReferences(
      'Hot metal quickly passes its heat from one atom to another.',
    );
    expect(references.weakBackReference).toBe(1);
  });

  it('ignores a late "another" in a definition', async () => {
    const references = await getReferences(
      'Conduction is the transfer of heat from one atom to another.',
    );
    expect(references.weakBackReference).toBe(0);
  });
});
