import { analyzeText } from '../../../test/support/analyzeText';

describe('Vocabulary', () => {
  it.each([
    ['en', 'nuclei', 'nucleus'],
    ['en', 'bacteria', 'bacterium'],
    ['en', 'thylakoids', 'thylakoid'],
    ['es', 'electrones', 'electrón'],
    ['es', 'gases', 'gas'],
    ['es', 'imágenes', 'imagen'],
    ['fr', 'travaux', 'travail'],
    ['fr', 'journaux', 'journal'],
    ['de', 'Gedächtniszellen', 'gedächtniszelle'],
    ['de', 'Eigenschaften', 'eigenschaft'],
    ['de', 'Löhne', 'lohn'],
    ['de', 'Prozesse', 'prozess'],
    ['de', 'Chloroplasten', 'chloroplast'],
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

  it('reads the genitive of a German noun that only the taxonomy lists', async () => {
    const { context } = await analyzeText([], 'de');
    expect(context.vocabulary.getWord('Genoms')).toMatchObject({
      lemma: 'genom',
      inflection: 'genitive',
    });
  });

  it('keeps the lemma of a German noun that resembles an umlaut plural', async () => {
    const { context } = await analyzeText([], 'de');
    expect(context.vocabulary.getWord('Güte').lemma).toBe('güte');
  });

  it.each([
    ['es', 'requiere'],
    ['es', 'tengan'],
    ['fr', 'passent'],
  ] as const)('in %s, reads "%s" as a verb', async (language, spelling) => {
    const { context } = await analyzeText([], language);
    expect(context.vocabulary.getWord(spelling).classes).toBe('v');
  });

  it('gives a German compound the gender of its last part', async () => {
    const { context } = await analyzeText([], 'de');
    expect(context.vocabulary.getWord('Regenwurmhaus').gender).toBe('n');
  });

  it('does not read an acronym as a function word', async () => {
    const { context } = await analyzeText([]);
    expect(context.vocabulary.getWord('WHO').role).toBeNull();
  });
});
