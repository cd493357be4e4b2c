import { analyzeText } from '../../../test/support/analyzeText';

describe('tagging', () => {
  it.each([
    ['en', 'The cell forms a wall.', 'forms', 'verb'],
    ['en', 'The life forms are small.', 'forms', 'noun'],
    ['en', 'The conditioned stimulus is a bell.', 'conditioned', 'adjective'],
    ['en', 'Darwin sailed south.', 'Darwin', 'name'],
    ['en', 'Water boils quickly.', 'Water', 'noun'],
    ['es', 'La membrana forma una barrera.', 'forma', 'verb'],
    ['es', 'La forma de la célula cambia.', 'forma', 'noun'],
    [
      'es',
      'Las fuerzas intermoleculares son débiles.',
      'intermoleculares',
      'adjective',
    ],
    ['fr', 'La membrane forme une barrière.', 'forme', 'verb'],
    ['fr', 'Une grande cellule se divise.', 'cellule', 'noun'],
    ['fr', 'La théorie vient de Edwin A. Locke.', 'A', 'name'],
    ['de', 'Pflanzen bilden Zucker.', 'bilden', 'verb'],
    [
      'de',
      'Eis schmilzt bei einer ganz bestimmten Temperatur.',
      'bestimmten',
      'adjective',
    ],
  ] as const)(
    'in %s, reads "%s" with "%s" as %s',
    async (language, text, spelling, tag) => {
      const { sentences } = await analyzeText(text, language);
      expect(
        sentences[0].tokens.find(token => token.word.text === spelling)?.tag,
      ).toBe(tag);
    },
  );

  it('does not take the end of "d. C." for an initial', async () => {
    const { mentionTexts } = await analyzeText(
      'En el siglo II d. C. Roma dominaba el mar.',
      'es',
    );
    expect(mentionTexts).toContain('Roma');
  });

  it('takes no term from the letters of a formula', async () => {
    const { mentionTexts } = await analyzeText('Los iones Ca²⁺ brillan.', 'es');
    expect(mentionTexts).toEqual(['iones']);
  });
});
