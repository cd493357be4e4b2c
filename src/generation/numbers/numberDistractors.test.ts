import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { selectNumberDistractors } from './numberDistractors';

async function readNumbers(text: string, language?: Language) {
  return (await analyzeText(text, language)).numbers.all;
}

/** The distractors of the first number, in ascending order. */
async function listDistractors(text: string, language?: Language) {
  const numbers = await readNumbers(text, language);
  return selectNumberDistractors(numbers[0], numbers)!.sort();
}

describe('selectNumberDistractors', () => {
  it('uses the years of the document', async () => {
    expect(
      await listDistractors(
        'It began in 1914. It grew in 1916. It ended in 1918. Peace came in 1919.',
      ),
    ).toEqual(['1916', '1918', '1919']);
  });

  it('skips a year of another age', async () => {
    expect(
      await listDistractors('It began in 1914. A king won in 1066.'),
    ).not.toContain('1066');
  });

  it('keeps the choices on the same side of another year in the stem', async () => {
    expect(
      await listDistractors('It began in 1914 and ended in 1915.'),
    ).toEqual(['1911', '1912', '1913']);
  });

  it('varies a percentage by about a tenth, below 100', async () => {
    expect(
      await listDistractors('Nitrogen and oxygen are 99% of the air.'),
    ).toEqual(['69', '79', '89']);
  });

  it('writes variations with the separator of the answer', async () => {
    const distractors = await listDistractors(
      'Das Seil misst 4,5 Meter.',
      'de',
    );
    expect(distractors.join(' ')).toMatch(/^\d,\d \d,\d \d,\d$/);
  });

  it('puts the answer at each rank about equally often', async () => {
    const text = Array.from(
      { length: 400 },
      (_, index) => `Ship number ${index} sank in 1805.`,
    );
    const numbers = await readNumbers(text.join(' '));
    const ranks = numbers.map(
      number =>
        selectNumberDistractors(number, [])!.filter(year => year < '1805')
          .length,
    );
    const counts = [0, 1, 2, 3].map(
      rank => ranks.filter(item => item === rank).length,
    );
    expect(Math.min(...counts)).toBeGreaterThan(70);
  });

  it('prefers years of the document that are not adjacent', async () => {
    expect(
      await listDistractors(
        'It began in 1914. It grew in 1915, in 1920, in 1925 and in 1930.',
      ),
    ).toEqual(['1920', '1925', '1930']);
  });

  it.each([
    ['an estimated year', 'The mill was built around 1823.', 1823, 5],
    ['a round year before the common era', 'It fell in 1700 BC.', 1700, 50],
    ['an estimated figure', 'It covers about 22% of the land.', 22, 5],
    ['the hours of a day', 'The cycle lasts 24 hours.', 24, 12],
    ['a multiple of five', 'The wall has 35 towers.', 35, 5],
  ])('varies %s in wide steps', async (_, text, answer, step) => {
    const distractors = await listDistractors(text);
    expect(
      distractors.map(choice => Math.abs(Number(choice) - answer) % step),
    ).toEqual([0, 0, 0]);
  });

  it('offers decades for a decade', async () => {
    const distractors = await listDistractors(
      'Le rock naît dans les années 1950.',
      'fr',
    );
    expect(distractors.map(choice => Number(choice) % 10)).toEqual([0, 0, 0]);
  });

  it('varies a power of two by powers of two', async () => {
    const distractors = await listDistractors('The code has 128 characters.');
    expect(distractors.map(choice => Math.log2(Number(choice)) % 1)).toEqual([
      0, 0, 0,
    ]);
  });

  it('offers no percentage above an answer of 100', async () => {
    expect(
      await listDistractors('The clones took 100% of the market.'),
    ).toEqual(['70', '80', '90']);
  });

  it('groups the digits of every choice like those of the answer', async () => {
    expect(
      await listDistractors(
        'One river is 2,770 km long. One is 4810 km long. One is 1500 km long. One is 6,400 km long.',
      ),
    ).toEqual(['1,500', '4,810', '6,400']);
  });

  it('writes every choice with the decimal mark of the answer', async () => {
    expect(
      await listDistractors(
        'Il mesure 2,5 m. Elle mesure 1.5 m. Il mesure 3,5 m. Elle mesure 4.5 m.',
        'fr',
      ),
    ).toEqual(['1,5', '3,5', '4,5']);
  });
});
