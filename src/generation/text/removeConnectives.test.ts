import { analyzeText } from '../../../test/support/analyzeText';

describe('removing connectives', () => {
  it('removes one that is set off by commas', async () => {
    const { texts } = await analyzeText('Bacteria, however, lack a nucleus.');
    expect(texts).toEqual(['Bacteria lack a nucleus.']);
  });

  it('removes an opening conjunction', async () => {
    const { texts } = await analyzeText('But bacteria lack a nucleus.');
    expect(texts).toEqual(['Bacteria lack a nucleus.']);
  });

  it('removes one after the verb', async () => {
    const { texts } = await analyzeText('Gold ist jedoch sehr weich.', 'de');
    expect(texts).toEqual(['Gold ist sehr weich.']);
  });

  it.each([
    ['en', 'Plants need not only light but also water.'],
    ['en', 'Table salt is also called halite.'],
    ['fr', 'Le fer est aussi dur que le nickel.'],
    ['de', 'Gold ist weich, daher wird es legiert.'],
    ['de', 'Die Mehrheit stimmte dagegen.'],
    ['es', 'El mar contiene agua además de sal.'],
    ['es', 'Los dos sucesos son igualmente probables.'],
    ['en', 'Probes have thus far found no life.'],
  ] as const)(
    'in %s, keeps one that the sentence needs: %s',
    async (language, text) => {
      expect((await analyzeText(text, language)).texts).toEqual([text]);
    },
  );

  it('removes a phrase that commas set off after the verb', async () => {
    const { texts } = await analyzeText(
      'El oro es, sin embargo, muy blando.',
      'es',
    );
    expect(texts).toEqual(['El oro es muy blando.']);
  });

  it('keeps a phrase that introduces an example', async () => {
    const text = 'Plants need minerals, for example, iron.';
    expect((await analyzeText(text)).texts).toEqual([text]);
  });

  it('keeps a phrase that links two clauses', async () => {
    const text = 'El oro es un metal, es decir, conduce el calor.';
    expect((await analyzeText(text, 'es')).texts).toEqual([text]);
  });

  it.each([
    ['Auch Pilze speichern Zucker.', 'Pilze speichern Zucker.'],
    [
      'Auch wenn es regnet, wachsen Pilze.',
      'Auch wenn es regnet, wachsen Pilze.',
    ],
  ])(
    'removes an opening "Auch" only before a phrase: %s',
    async (text, expected) => {
      expect((await analyzeText(text, 'de')).texts).toEqual([expected]);
    },
  );
});
