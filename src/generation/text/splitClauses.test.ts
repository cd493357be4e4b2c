import { analyzeText } from '../../../test/support/analyzeText';

describe('splitting clauses', () => {
  it('splits at a semicolon', async () => {
    const { texts } = await analyzeText(
      'An anion is an atom that has gained an electron; a cation has lost one.',
    );
    expect(texts).toEqual([
      'An anion is an atom that has gained an electron.',
      'A cation has lost one.',
    ]);
  });

  it('splits at "and" before a new subject', async () => {
    const { texts } = await analyzeText(
      'The liver makes the bile that breaks up fat, and the kidneys filter the blood.',
    );
    expect(texts).toEqual([
      'The liver makes the bile that breaks up fat.',
      'The kidneys filter the blood.',
    ]);
  });

  it('does not split a list', async () => {
    const { texts } = await analyzeText(
      'The nutrients that come from fats, sugars, and proteins are stored in the liver.',
    );
    expect(texts).toHaveLength(1);
  });

  it('does not split inside a condition', async () => {
    const { texts } = await analyzeText(
      'When the air above the warm sea rises quickly, and the pressure falls, a storm forms.',
    );
    expect(texts).toHaveLength(1);
  });
});
