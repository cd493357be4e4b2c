import { analyzeText } from '../../../test/support/analyzeText';
import { buildNumberQuestion } from './buildNumberQuestion';
import { findNumbers } from './findNumbers';

/** The score of the question that blanks the first number of `text`. */
async function scoreNumber(text: string) {
  const { sentences, context, document } = await analyzeText(text);
  const numbers = sentences.flatMap(sentence => findNumbers(sentence, context));
  const sameUnit = numbers.filter(({ unit }) => unit === numbers[0].unit);
  return buildNumberQuestion(numbers[0], 0, sameUnit, document)!.score;
}

describe('buildNumberQuestion', () => {
  it.each([
    [
      'the year of a battle to that of a journey',
      'In 1815, the army reached the Battle of Waterloo.',
      'In 1815, the army reached the village of Waterloo.',
    ],
    [
      'the year of a first to that of a repeat',
      'In 1903, the first aircraft flew over the dunes.',
      'In 1903, the new aircraft flew over the dunes.',
    ],
    [
      'the year of a famous person to that of an unknown one',
      'In 1898, Marie Curie discovered radium.',
      'In 1898, Marie Dulac discovered radium.',
    ],
    [
      'a constant to a figure of one year',
      'Forests cover 30% of the land in the north.',
      'Forests covered 30% of the land in 1990.',
    ],
    [
      'a plain fact to a cited one',
      'The volcano last erupted in 1707.',
      'According to some, the volcano last erupted in 1707.',
    ],
    [
      'a small count to one in millions',
      'The genome has 46 chromosomes.',
      'The genome has 46 million chromosomes.',
    ],
    [
      'a length to a share from a survey',
      'The road covers 40 km of the coast.',
      'The road covers 40% of the coast.',
    ],
    [
      'distant years to adjacent ones as distractors',
      'The mine opened in 1850. It grew in 1860, in 1870 and in 1880.',
      'The mine opened in 1850. It grew in 1849, in 1851 and in 1852.',
    ],
  ])('prefers %s', async (_, better, worse) => {
    expect(await scoreNumber(better)).toBeGreaterThan(await scoreNumber(worse));
  });
});
