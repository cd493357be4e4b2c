import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { scoreBlank } from '../blanks/scoreBlank';
import { scoreNumber } from '../numbers/scoreNumber';
import { measureTermKeywords } from './measureKeywords';

async function measure(text: string, answer: string, language?: Language) {
  const { getMention, context } = await analyzeText(text, language);
  return measureTermKeywords(getMention(answer), context);
}

describe('measureTermKeywords', () => {
  it('is 1 for the fact for which a term is known', async () => {
    expect(
      await measure(
        'Mitochondria release energy as ATP by respiration.',
        'mitochondria',
      ),
    ).toBe(1);
  });

  it('is 0 for a remark about the term', async () => {
    expect(
      await measure('Mitochondria look grey in the picture.', 'mitochondria'),
    ).toBe(0);
  });

  it('is 0 for an unlisted term', async () => {
    expect(await measure('A zorb releases energy as ATP.', 'zorb')).toBe(0);
  });

  it('looks a person up by surname', async () => {
    expect(
      await measure('Isaac Newton explained gravitation.', 'Isaac Newton'),
    ).toBeGreaterThan(0);
  });

  it('finds a keyword inside a German compound', async () => {
    expect(
      await measure(
        'Das Insulin senkt den Nüchternblutzucker.',
        'Insulin',
        'de',
      ),
    ).toBeGreaterThan(0);
  });
});

describe('a sentence with keywords', () => {
  it('makes its term more worth asking', async () => {
    async function score(text: string) {
      const { getMention, document } = await analyzeText(text);
      return scoreBlank(getMention('mitochondria'), document);
    }
    expect(await score('Mitochondria perform respiration.')).toBeGreaterThan(
      await score('Mitochondria perform replication.'),
    );
  });

  it('makes its year more worth asking', async () => {
    async function score(text: string) {
      const { numbers, document } = await analyzeText(text);
      return scoreNumber(numbers.all[0], document);
    }
    expect(await score('A crowd took the Bastille in 1789.')).toBeGreaterThan(
      await score('A crowd took the Bastille in 1786.'),
    );
  });
});
