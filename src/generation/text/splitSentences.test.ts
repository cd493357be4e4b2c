import { analyzeText } from '../../../test/support/analyzeText';

describe('splitting sentences', () => {
  it.each([
    ['en', 'Dr. Snow mapped the deaths.', 'The pump was closed.'],
    ['en', 'John F. Kennedy won in 1960.', 'Nixon lost.'],
    ['en', 'Limes contain vitamin C.', 'The navy issued them.'],
    ['en', 'Pi is about 3.14 in value.', 'Euler named it.'],
    ['en', 'Caesar said "I came."', 'Rome listened.'],
    ['de', 'Am 20. März begann der Frühling.', 'Die Tage wurden länger.'],
    ['de', 'In der Nacht vom 4./5. August tagte man.', 'Der Adel gab nach.'],
    ['de', 'Metalle wie z. B. Eisen rosten.', 'Gold rostet nicht.'],
    ['fr', 'César meurt en 44 av. J.-C. à Rome.', 'Octave lui succède.'],
    ['es', 'La ayuda de EE. UU. llegó tarde.', '¿Quién la pagó?'],
  ] as const)(
    'in %s, ends the first one with: %s',
    async (language, first, second) => {
      const { texts } = await analyzeText(`${first} ${second}`, language);
      expect(texts).toEqual([first, second]);
    },
  );

  it('cuts text without punctuation into bounded pieces', async () => {
    const { texts } = await analyzeText('word '.repeat(1000));
    expect(texts).toHaveLength(4);
  });
});
