import { analyzeText } from '../../../test/support/analyzeText';

describe('Vocabulary', () => {
  it.each([
    ['en', 'nuclei', 'nucleus'],
    ['en', 'bacteria', 'bacterium'],
    ['en', 'thylakoids', 'thylakoid'],
    ['es', 'electrones', 'electrón'],
    ['es', 'gases', 'gas'],
    ['fr', 'journaux', 'journal'],
    ['de', 'Gedächtniszellen', 'gedächtniszelle'],
    ['de', 'Makrophagen', 'makrophage'],
  ] as const)(
    'in %s, reads "%s" as the plural of "%s"',
    async (language, spelling, lemma) => {
      const { context } = await analyzeText([], language);
      expect(context.vocabulary.getWord(spelling)).toMatchObject({
        lemma,
        inflection: 'plural',
      });
    },
  );

  it('gives a German compound the gender of its last part', async () => {
    const { context } = await analyzeText([], 'de');
    expect(context.vocabulary.getWord('Regenwurmhaus').gender).toBe('n');
  });

  it('does not read an acronym as a function word', async () => {
    const { context } = await analyzeText([]);
    expect(context.vocabulary.getWord('WHO').role).toBeNull();
  });
});
