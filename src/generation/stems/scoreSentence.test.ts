import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { scoreSentence } from './scoreSentence';

async function score(text: string, language?: Language) {
  const { sentences, document } = await analyzeText(text, language);
  return scoreSentence(sentences[0], document);
}

describe('scoreSentence', () => {
  it.each([
    ['has 7 words', 'Green plants make sugar from bright light.'],
    ['has 41 words', `Plants make ${'very '.repeat(37)}sweet sugar.`],
    [
      'opens with a pronoun',
      'They make sugar from light, water and carbon dioxide.',
    ],
    ['is a question', 'Do green plants make sugar from light and water?'],
    ['is a task', 'Describe the way in which plants make their sugar.'],
    ['points to a figure', 'Plants make sugar in the way that Figure 3 shows.'],
    ['has a formula', 'Plants store the energy E = mc in sweet sugar.'],
    [
      'has a broken word',
      'Plants make sugar by photo- synthesis in their green leaves.',
    ],
    [
      'runs into the next one',
      'Plants make sugar in green leaves.Roots take up the water.',
    ],
    ['has no verb', 'A green leaf of a tall plant in the bright sun.'],
    [
      'has an unclosed bracket',
      'Plants make sugar (from light and water in their leaves.',
    ],
  ])('rejects a sentence that %s', async (_, text) => {
    expect(await score(text)).toBeNull();
  });

  it('accepts a glossary entry without a verb or a capital', async () => {
    expect(
      await score('reflex: an automatic response of the body to a stimulus.'),
    ).not.toBeNull();
  });

  it.each([
    [
      'a demonstrative',
      'Green plants use this energy to make sugar from water.',
    ],
    [
      'a back reference',
      'Green plants use the latter to make sugar from water.',
    ],
    [
      'an unresolved pronoun',
      'In the summer they use light to make sugar from water.',
    ],
    [
      'a generic subject',
      'The event uses light to make sugar from fresh water.',
    ],
    [
      'a date without its year',
      'Green plants used light to make sugar on 3 June.',
    ],
  ])('marks a sentence down for %s', async (_, text) => {
    const plainScore = await score(
      'Green plants use light to make sugar from fresh water.',
    );
    expect(await score(text)).toBeLessThan(plainScore!);
  });

  it('marks a Spanish sentence down for leaving out its subject', async () => {
    const withSubject = await score(
      'En 1605 Cervantes publicó en Madrid una novela muy larga.',
      'es',
    );
    expect(
      await score('En 1605 publicó en Madrid una novela muy larga.', 'es'),
    ).toBeLessThan(withSubject!);
  });

  it.each([
    [
      'a noun that stands for a name',
      'en',
      'Rebels fled the country after a long war in 1920.',
      'Rebels fled to Peru after a long war in 1920.',
    ],
    [
      'a comparison with nothing',
      'en',
      'Green plants use a similar molecule to store light.',
      'Green plants use a large molecule to store light.',
    ],
    [
      'an object pronoun',
      'fr',
      "La Somalie l'a signé à Genève en mars 2015.",
      'La Somalie a signé un traité à Genève en mars 2015.',
    ],
    [
      'a reflexive verb without a subject',
      'es',
      'Se extiende sobre una gran llanura de hierba seca.',
      'Mongolia se extiende sobre una gran llanura de hierba seca.',
    ],
    [
      'a missing main verb',
      'fr',
      'Une comète très brillante qui passe près du Soleil en 1986.',
      'Une comète très brillante passe près du Soleil en 1986.',
    ],
    [
      'a subject without an article',
      'fr',
      'Théorie ancienne, la gravitation explique la chute des corps.',
      'La gravitation explique la chute des corps sur le sol.',
    ],
    [
      'a run-on heading',
      'en',
      'Green Leaves The plants make sugar from light and water.',
      'Green leaves of plants make sugar from light and water.',
    ],
    [
      'a hypothetical verb',
      'en',
      'Green plants would make sugar from light and water.',
      'Green plants can make sugar from light and water.',
    ],
    [
      'a name as its label',
      'en',
      'Carl Jung: a doctor of the mind and of its dreams.',
      'Therapist: a doctor of the mind and of its dreams.',
    ],
    [
      'an open comparison',
      'en',
      'Green plants make more sugar in the bright summer sun.',
      'Green plants make more sugar than the brown algae do.',
    ],
    [
      'an impersonal subject',
      'fr',
      'On produit du sucre dans les feuilles des plantes.',
      'Le soleil produit du sucre dans les feuilles des plantes.',
    ],
    [
      'an inner colon',
      'en',
      'Green plants need light and water to grow: sun and rain.',
      'Green plants need light and water to grow, sun and rain.',
    ],
  ] as const)(
    'marks a sentence down for %s',
    async (_, language, text, plainText) => {
      const plainScore = await score(plainText, language);
      expect(await score(text, language)).toBeLessThan(plainScore!);
    },
  );

  it.each([
    ['a colon', 'Botanists have made the following discovery:'],
    ['a formula', 'The energy is E = mc.'],
    ['an instruction', 'Imagine a large plant.'],
  ])('marks a sentence down after %s', async (_, previous) => {
    const scoreAfter = async (first: string) => {
      const { sentences, document } = await analyzeText([
        first,
        'Green plants use light to make sugar from fresh water.',
      ]);
      return scoreSentence(sentences[1], document);
    };
    expect(await scoreAfter(previous)).toBeLessThan(
      (await scoreAfter('The energy is large.'))!,
    );
  });

  it.each([
    [
      'opens with "The idea that"',
      'en',
      'The idea that species change over time is called evolution.',
    ],
    [
      'opens with its naming verb',
      'es',
      'Llamamos vapor a la fase gaseosa de una sustancia líquida.',
    ],
    [
      'opens with a condition',
      'de',
      'Ist eine Angst stark übertrieben, spricht man von einer Angststörung.',
    ],
  ] as const)('accepts a definition that %s', async (_, language, text) => {
    expect(await score(text, language)).not.toBeNull();
  });

  it.each([
    ['"There are"', 'There are two kinds of acid in a living cell.'],
    [
      '"The term" and a term',
      'The term antibiotic was first used by Selman Waksman.',
    ],
    ['a name', 'The Second World War ended in Europe in May 1945.'],
  ])('accepts a sentence that opens with %s', async (_, text) => {
    expect(await score(text)).not.toBeNull();
  });

  it('rejects "The term" without a term', async () => {
    expect(
      await score('The term was first used by Selman Waksman in 1942.'),
    ).toBeNull();
  });

  it('rejects a French clause that was cut from its subject', async () => {
    expect(
      await score('Se conclut par un traité de paix signé en 1648.', 'fr'),
    ).toBeNull();
  });
});
