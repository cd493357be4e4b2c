import { analyzeText } from '../../../test/support/analyzeText';

describe('finding names', () => {
  it.each([
    ['en', 'They signed the Treaty of Ghent.', 'Treaty of Ghent', 'treaty'],
    ['en', 'They obeyed President Lincoln.', 'Lincoln', 'person'],
    ['en', 'They met the chemist Zorbel.', 'Zorbel', 'person'],
    ['en', 'They read Ulysses S. Grant.', 'Ulysses S. Grant', 'person'],
    ['en', 'They obeyed Peter the Great.', 'Peter the Great', 'person'],
    ['es', 'Llegaron a Lisboa.', 'Lisboa', 'city'],
    [
      'fr',
      'Ils gagnent la bataille de Saratoga.',
      'bataille de Saratoga',
      'battle',
    ],
    ['de', 'Dort forschte Zorbon G. Glimmel.', 'Zorbon G. Glimmel', 'person'],
    ['de', 'Dort forschte der Physiker Max Planck.', 'Max Planck', 'person'],
  ] as const)(
    'in %s, finds in "%s" the name "%s" of a %s',
    async (language, text, name, category) => {
      const { getTerm } = await analyzeText(text, language);
      expect(getTerm(name).categories).toContain(category);
    },
  );

  it('does not take the capital of a German noun for a name', async () => {
    const { getTerm } = await analyzeText('Dort wächst der Baum.', 'de');
    expect(getTerm('Baum').isName).toBe(false);
  });

  it('folds a surname into the full name', async () => {
    const { getTerm } = await analyzeText(
      'Charles Darwin sailed south. The voyage changed Darwin.',
    );
    expect(getTerm('Darwin')).toBe(getTerm('Charles Darwin'));
  });

  it('folds a shared surname into its most mentioned bearer', async () => {
    const { getTerm } = await analyzeText(
      'They met Anna Zorbel. They met Peter Zorbel. They thanked Peter Zorbel. They quoted Zorbel.',
    );
    expect(getTerm('Zorbel')).toBe(getTerm('Peter Zorbel'));
  });

  it('takes a name for a person when its last word is used alone', async () => {
    const { getTerm } = await analyzeText(
      'They met Glimmo Zorbel. They quoted Zorbel.',
    );
    expect(getTerm('Glimmo Zorbel').categories).toEqual(['person']);
  });

  it('does not fold a country into the name of its ruler', async () => {
    const { getTerm } = await analyzeText(
      'They met Elisabeth of Austria. They never saw Austria.',
    );
    expect(getTerm('Austria').categories).toEqual(['country']);
  });

  it('joins a German given name to a famous surname over a particle', async () => {
    const { mentionTexts } = await analyzeText(
      'Dort forschte Wilhelm von Humboldt.',
      'de',
    );
    expect(mentionTexts).toContain('Wilhelm von Humboldt');
  });

  it('continues a name after the full stop of "St."', async () => {
    const { mentionTexts } = await analyzeText(
      'They crossed the Gulf of St. Lawrence by ship.',
    );
    expect(mentionTexts).toContain('Gulf of St. Lawrence');
  });

  it('keeps the particle of a foreign name in English', async () => {
    const { mentionTexts } = await analyzeText('They met Charles de Gaulle.');
    expect(mentionTexts).toEqual(['Charles de Gaulle']);
  });

  it('parts a place from the person after it', async () => {
    const { mentionTexts } = await analyzeText(
      'En Lisboa Mozart escribió una ópera.',
      'es',
    );
    expect(mentionTexts.slice(0, 2)).toEqual(['Lisboa', 'Mozart']);
  });

  it('ends a German name at a famous surname', async () => {
    const { mentionTexts } = await analyzeText(
      'Dort traf Platon Zorbion.',
      'de',
    );
    expect(mentionTexts).toContain('Platon');
  });

  it('leaves out an epithet before the given name', async () => {
    const { mentionTexts } = await analyzeText(
      'They met Texas-born Peter Zorbel.',
    );
    expect(mentionTexts).toContain('Peter Zorbel');
  });

  it.each([
    ['Charles Darwin', 'Darwin'],
    ['Henri IV', 'Henri IV'],
    ['Charles de Gaulle', 'Charles de Gaulle'],
    ['William James', 'William James'],
  ])('shortens "%s" to "%s"', async (name, shortName) => {
    const { getTerm } = await analyzeText(`Ils citent ${name} souvent.`, 'fr');
    expect(getTerm(name).person?.shortName).toBe(shortName);
  });

  it('reads the sex from a German given name that ends like an adjective', async () => {
    const { getTerm } = await analyzeText('Dort forschte Marie Curie.', 'de');
    expect(getTerm('Marie Curie').gender).toBe('f');
  });

  it('gives an unknown name the category of its list', async () => {
    const { getTerm } = await analyzeText(
      'They visit Spain, Zorbia and Italy.',
    );
    expect(getTerm('Zorbia').categories).toEqual(['country']);
  });

  it('gives an unknown name the category of its genus', async () => {
    const { getTerm } = await analyzeText(
      'They cross rivers such as the Zorb.',
    );
    expect(getTerm('Zorb').categories).toEqual(['river']);
  });

  it('ends a German name at its regnal number', async () => {
    const { mentionTexts } = await analyzeText(
      'Danach ächtete Karl V. Luther in Worms.',
      'de',
    );
    expect(mentionTexts).toContain('Karl V');
  });

  it('does not join a lone letter to the place after it', async () => {
    const { mentionTexts } = await analyzeText(
      'They chose option C. Spain won.',
    );
    expect(mentionTexts).toContain('Spain');
  });

  it('takes a person with a regnal number for a leader', async () => {
    const { getTerm } = await analyzeText('They served Henry IV for years.');
    expect(getTerm('Henry IV').person?.role).toBe('leader');
  });

  it('reads a year before the common era as negative', async () => {
    const { getTerm } = await analyzeText(
      'The philosopher Zorbel (427–347 BC) taught here.',
    );
    expect(getTerm('Zorbel').person?.year).toBe(-427);
  });

  it('reads the occupation and the period of a person', async () => {
    const { getTerm } = await analyzeText(
      'In 1911 the physicist Anna Zorbel measured it.',
    );
    expect(getTerm('Anna Zorbel').person).toEqual({
      shortName: 'Zorbel',
      role: 'scholar',
      field: null,
      origin: null,
      year: 1911,
    });
  });
});
