import { analyzeText } from '../../../test/support/analyzeText';
import { scoreNumber } from './scoreNumber';

const PASSAGE = 'The shaft was deep. '.repeat(20);

async function scoreFirstNumber(text: string) {
  const { numbers, document } = await analyzeText(text);
  return scoreNumber(
    numbers.all.find(({ sentence }) => sentence.kind === 'prose')!,
    document,
  );
}

async function expectHigherScore(_: string, better: string, worse: string) {
  expect(await scoreFirstNumber(better)).toBeGreaterThan(
    await scoreFirstNumber(worse),
  );
}

describe('scoreNumber', () => {
  it.each([
    [
      'a year that another passage repeats',
      `The mine flooded in 1851. ${PASSAGE} It shut in 1851.`,
      `The mine flooded in 1851. ${PASSAGE} It shut in 1852.`,
    ],
    [
      'the only year to one of many',
      'The mine flooded in 1851. It shut. It burnt.',
      'The mine flooded in 1851. It shut in 1861. It burnt in 1871.',
    ],
    [
      'a year of a heading',
      'The flood of 1851\n\nThe mine flooded in 1851.',
      'The flood of 1852\n\nThe mine flooded in 1851.',
    ],
    [
      'a single year to one of a pair',
      'The mine flooded in 1851.',
      'The mine flooded in 1851 and 1852.',
    ],
    [
      'the year of a founding',
      'The town was founded in 1851.',
      'The town was painted in 1851.',
    ],
    [
      'the year of a turning point',
      'The colony gained independence in 1851.',
      'The colony gained wealth in 1851.',
    ],
    [
      'the year of a theory',
      'The idea was proposed in 1851.',
      'The idea was mocked in 1851.',
    ],
    [
      'the year of a battle',
      'In 1815, the army reached the Battle of Waterloo.',
      'In 1815, the army reached the village of Genappe.',
    ],
    [
      'a full date to a year',
      'The mine flooded on May 4, 1851.',
      'The mine flooded in 1851.',
    ],
    [
      'a year to a month',
      'The mine flooded in 1851.',
      'The mine flooded in May 1851.',
    ],
    [
      'a date to a limit',
      'The mine flooded in 1852.',
      'The mine flooded after 1852.',
    ],
    [
      'a year of a history text',
      'The king sold the castle in 1852.',
      'The king sold the sulfur in 1852.',
    ],
    [
      'an early sentence',
      'The mine flooded in 1852.\n\nIt was deep.',
      'It was deep.\n\nThe mine flooded in 1852.',
    ],
    [
      'an exact year to an estimate',
      'The mine flooded in 1851.',
      'The mine flooded around 1851.',
    ],
    [
      'an old year to a recent one',
      'The mine flooded in 1851.',
      'The mine flooded in 2015.',
    ],
    [
      'the year of a famous person',
      'In 1898, Marie Curie discovered radium.',
      'In 1898, Marie Dulac discovered radium.',
    ],
    [
      'a constant to a past figure',
      'Forests are 30% of the land.',
      'Forests were 30% of the land.',
    ],
    [
      'a figure of the whole world',
      'Forests cover 30% of the world.',
      'Forests cover 30% of the valley.',
    ],
    [
      'a figure with a named dimension',
      'The crater has a diameter of 40 km.',
      'The crater has a trail of 40 km.',
    ],
    [
      'a figure in the main clause',
      'The canal runs for 80 km.',
      'Ships use a canal which runs for 80 km.',
    ],
  ])('prefers %s', expectHigherScore);
});
