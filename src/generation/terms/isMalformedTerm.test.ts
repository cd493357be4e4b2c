import { analyzeText } from '../../../test/support/analyzeText';

describe('isMalformedTerm', () => {
  it.each([
    ['an adjective', 'en', 'They study justice in particular.', 'particular'],
    [
      'a clause',
      'en',
      'The dead skin is called the surface sheds.',
      'surface sheds',
    ],
    [
      'an etymology',
      'fr',
      "Il vient de l'islandais gjósa. On cite l'islandais gjósa.",
      'islandais gjósa',
    ],
    ['a symbol', 'es', 'Se mide el θc del rayo.', 'θc'],
    [
      'half of a compound',
      'de',
      'Man spricht von einer Schrägauf- oder Schrägabschiebung.',
      'Schrägauf',
    ],
  ] as const)('is true for %s', async (_, language, text, spelling) => {
    const { getTerm } = await analyzeText(text, language);
    expect(getTerm(spelling).isMalformed).toBe(true);
  });

  it('is false for an adjective that an article makes a noun', async () => {
    const { getTerm } = await analyzeText('They study the unconscious.');
    expect(getTerm('unconscious').isMalformed).toBe(false);
  });
});
