import { analyzeText } from '../../../test/support/analyzeText';
import { describeSurroundings } from './describeSurroundings';

async function listSurroundings(text: string) {
  const { sentences, document } = await analyzeText(text);
  return sentences.map(sentence => describeSurroundings(sentence, document));
}

describe('describeSurroundings', () => {
  it('marks the first sentence after a heading', async () => {
    const [, first, second] = await listSurroundings(
      'Glaciers\n\nIce flows.\n\nSnow falls.',
    );
    expect([first.sectionStart, second.sectionStart]).toEqual([true, false]);
  });

  it('gives a depth of 1 to a late sentence', async () => {
    const surroundings = await listSurroundings('Ice flows. '.repeat(300));
    expect(surroundings[299].depth).toBe(1);
  });

  it('counts the definitions nearby', async () => {
    const [first] = await listSurroundings(
      'Ice flows. A pile of rocks that ice leaves is called a moraine.',
    );
    expect(first.nearbyDefinitions).toBe(1);
  });
});
