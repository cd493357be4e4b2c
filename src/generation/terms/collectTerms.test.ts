import { analyzeText } from '../../../test/support/analyzeText';

describe('finding whole terms', () => {
  it('keeps a collocation of the dictionary together', async () => {
    const { mentionTexts } = await analyzeText(
      'Proteins cross the endoplasmic reticulum.',
    );
    expect(mentionTexts).toEqual(['proteins', 'endoplasmic reticulum']);
  });

  it('keeps a repeated phrase together', async () => {
    const { mentionTexts } = await analyzeText(
      'The flashbulb memory fades. A flashbulb memory is vivid.',
    );
    expect(mentionTexts).toEqual(['flashbulb memory', 'flashbulb memory']);
  });

  it('keeps an emphasised phrase together', async () => {
    const { mentionTexts } = await analyzeText([
      {
        text: 'Athletes use elaborative imagery.',
        emphasis: [{ start: 13, end: 32 }],
      },
    ]);
    expect(mentionTexts).toContain('elaborative imagery');
  });

  it('leaves a descriptive adjective out, even when it repeats', async () => {
    const { mentionTexts } = await analyzeText(
      'An important enzyme acts. The important enzyme stops.',
    );
    expect(mentionTexts).toEqual(['enzyme', 'enzyme']);
  });

  it('includes the complement of a named Spanish term', async () => {
    const { mentionTexts } = await analyzeText(
      'Ese valor se llama calor de fusión.',
      'es',
    );
    expect(mentionTexts).toContain('calor de fusión');
  });

  it('treats the singular and the plural as one term', async () => {
    const { getTerm } = await analyzeText(
      'A ribosome is small. Cells have ribosomes.',
    );
    expect(getTerm('ribosomes')).toBe(getTerm('ribosome'));
  });

  it('treats the German case forms as one term', async () => {
    const { getTerm } = await analyzeText(
      'Die direkte Demokratie ist alt. In der direkten Demokratie entscheidet das Volk.',
      'de',
    );
    expect(getTerm('direkten Demokratie')).toBe(getTerm('direkte Demokratie'));
  });

  it('keeps a name with the generic noun that it often follows', async () => {
    const { mentionTexts } = await analyzeText(
      Array(3).fill('El agua hierve a cien grados en la escala Réaumur.'),
      'es',
    );
    expect(mentionTexts).toContain('escala Réaumur');
  });

  it.each([
    ['en', 'Charles de Gaulle', 'The army followed Charles de Gaulle.'],
    ['en', "Wien's law", "The colour of a star follows Wien's law."],
    [
      'en',
      'law of conservation of charge',
      'The rule is called the law of conservation of charge.',
    ],
    [
      'en',
      'palatoglossal arch',
      'The palatoglossal arch lies beside the tongue.',
    ],
    ['es', 'doble enlace', 'Los alquenos tienen un doble enlace.'],
    [
      'es',
      'ánodos de sacrificio',
      'Los bloques se denominan ánodos de sacrificio porque se corroen.',
    ],
    [
      'de',
      'kapillare Steighöhe',
      'Die kapillare Steighöhe hängt vom Radius ab.',
    ],
  ] as const)('in %s, keeps "%s" together', async (language, term, text) => {
    const { mentionTexts } = await analyzeText(text, language);
    expect(mentionTexts).toContain(term);
  });

  it.each([
    ['en', ['forgetting', 'loss'], 'Forgetting is a loss.'],
    ['es', ['líquido', 'solvente'], 'El líquido se denomina solvente.'],
    [
      'es',
      ['metales', 'electrones'],
      'Los metales transfieren electrones aquí.',
    ],
    ['es', ['luz'], 'Es posible que se transmita la luz.'],
    ['fr', ['ville', 'route'], 'Il quitte la ville en empruntant la route.'],
    ['de', ['Elemente'], 'Üblicherweise sind die Elemente geordnet.'],
  ] as const)(
    'in %s, finds only the nouns %j',
    async (language, nouns, text) => {
      const { mentionTexts } = await analyzeText(text, language);
      expect(mentionTexts).toEqual(nouns);
    },
  );
});
