import { analyzeText } from '../../../test/support/analyzeText';

describe('classifyName', () => {
  it.each([
    ['en', 'She left Howard University.', 'Howard University', 'institution'],
    ['en', 'They elected Bill Zorbel.', 'Bill Zorbel', 'person'],
    ['en', 'Then Glimmo Zorbel won the race.', 'Glimmo Zorbel', 'person'],
    ['en', 'In 1905 Anna Zorbel won.', 'Anna Zorbel', 'person'],
    ['fr', 'Ils pensent à Gioachino Rossini.', 'Gioachino Rossini', 'person'],
    ['de', 'Sie besuchten die Insel Zorbin.', 'Zorbin', 'island'],
  ] as const)(
    'in %s, reads in "%s" the name "%s" as of category %s',
    async (language, text, name, category) => {
      const { getTerm } = await analyzeText(text, language);
      expect(getTerm(name).categories).toEqual([category]);
    },
  );

  it('does not take a name with an acronym for a person', async () => {
    const { getTerm } = await analyzeText('Then Douglas DC-10 won the race.');
    expect(getTerm('Douglas DC-10').person).toBeNull();
  });
});
