import { analyzeText } from '../../../test/support/analyzeText';

describe('the gender of a term', () => {
  it('is masculine after "Der" at the start of a sentence', async () => {
    const { getTerm } = await analyzeText('Der Reichsrat tagt.', 'de');
    expect(getTerm('Reichsrat').gender).toBe('m');
  });

  it('is the one that two ambiguous articles share', async () => {
    const { getTerm } = await analyzeText(
      'Heute tagt der Reichsrat. Sie sitzt im Reichsrat.',
      'de',
    );
    expect(getTerm('Reichsrat').gender).toBe('m');
  });

  it('comes from the dictionary where no article shows it', async () => {
    const { getTerm } = await analyzeText('Il boit de l’eau.', 'fr');
    expect(getTerm('eau').gender).toBe('f');
  });
});
