import { analyzeText } from '../../../test/support/analyzeText';
import { buildNumberQuestion } from './buildNumberQuestion';

/** The question that blanks the first number of `text`. */
async function buildQuestion(text: string) {
  const { numbers, document } = await analyzeText(text);
  const [number] = numbers.all;
  return buildNumberQuestion(number, { sentence: 0, blank: 0 }, document);
}

describe('buildNumberQuestion', () => {
  it('blanks the number and keeps its unit in the stem', async () => {
    expect(await buildQuestion('The canal is 80 km long.')).toMatchObject({
      before: 'The canal is ',
      answer: '80',
      after: ' km long.',
    });
  });

  it('rejects a stem that repeats the answer', async () => {
    expect(
      await buildQuestion('In 1812, the War of 1812 reached the lakes.'),
    ).toBeNull();
  });

  it('rejects a year before the short end of its range', async () => {
    expect(
      await buildQuestion('The revolt broke out in 1848 / 49.'),
    ).toBeNull();
  });
});
