import { analyzeText } from '../../../test/support/analyzeText';
import { measureRarity } from './measureRarity';

describe('measureRarity', () => {
  it('is one half for a word in a tenth of the sentences', async () => {
    const { getMention, document } = await analyzeText(
      'They saw the retina. '.repeat(10) + 'They slept. '.repeat(90),
    );
    expect(measureRarity([getMention('retina').head], document)).toBe(0.5);
  });

  it('is 0 without words', async () => {
    const { document } = await analyzeText('They saw the retina.');
    expect(measureRarity([], document)).toBe(0);
  });
});
