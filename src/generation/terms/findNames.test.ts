import { analyzeText } from '../../../test/support/analyzeText';

describe('finding names', () => {
  it.each([
    ['en', 'They signed the Treaty of Ghent.', 'Treaty of Ghent', 'treaty'],
    ['en', 'They obeyed President Lincoln.', 'Lincoln', 'person'],
    ['en', 'They met the chemist Zorbel.', 'Zorbel', 'person'],
    ['en', 'They read Ulysses S. Grant.', 'Ulysses S. Grant', 'person'],
    ['es', 'Llegaron a Lisboa.', 'Lisboa', 'city'],
    [
      'fr',
      'Ils gagnent la bataille de Saratoga.',
      'bataille de Saratoga',
      'battle',
    ],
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

  it('reads the occupation and the period of a person', async () => {
    const { getTerm } = await analyzeText(
      'In 1911 the physicist Anna Zorbel measured it.',
    );
    expect(getTerm('Anna Zorbel').person).toEqual({
      role: 'scholar',
      year: 1911,
    });
  });
});
