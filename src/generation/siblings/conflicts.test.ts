import { analyzeText } from '../../../test/support/analyzeText';
import { areOverlapping } from './conflicts';

async function overlap(text: string, left: string, right: string) {
  const { getTerm, context } = await analyzeText(text);
  return areOverlapping(getTerm(left), getTerm(right), context);
}

describe('areOverlapping', () => {
  it.each([
    [
      'a synonym in the text',
      'They sell zorbite (glimstone).',
      'zorbite',
      'glimstone',
    ],
    [
      'a synonym in the tables',
      'They count erythrocytes. They count red blood cells.',
      'erythrocytes',
      'red blood cells',
    ],
    [
      'a spelling with a hyphen',
      'They sell zorbglims. They sell zorb-glims.',
      'zorbglims',
      'zorb-glims',
    ],
    [
      'the genus in the text',
      'A zorb is a glim that rolls down hills.',
      'zorb',
      'glim',
    ],
    [
      'the topic of the section',
      'Cells\n\nEndocytosis\n\nThe uptake of large particles is called phagocytosis.',
      'phagocytosis',
      'endocytosis',
    ],
    [
      'the name of the category',
      'They stain the lysosome. They stain an organelle.',
      'lysosome',
      'organelle',
    ],
    [
      'a parent in WordNet',
      'They fear the cobra. They fear a snake.',
      'cobra',
      'snake',
    ],
    [
      'the head of a compound',
      'They find an anion. They find an ion.',
      'anion',
      'ion',
    ],
    [
      'an acronym',
      'They join the World Health Organization. They fund the WHO.',
      'World Health Organization',
      'WHO',
    ],
    [
      'another spelling of a person',
      'They cite Erin Brockovich. They cite Erin Brokovich.',
      'Erin Brockovich',
      'Erin Brokovich',
    ],
    [
      'a reordered name',
      'They sue the Department of Justice. They sue the Justice Department.',
      'Department of Justice',
      'Justice Department',
    ],
    [
      'a term with one more modifier',
      'One is called a zorbic gland. One is called a zorbic sweat gland.',
      'zorbic gland',
      'zorbic sweat gland',
    ],
    [
      'a part and its whole',
      'They stain the stroma of the chloroplast.',
      'stroma',
      'chloroplast',
    ],
    [
      'an adjective in place of its noun',
      'They join the British Assembly. They join the UK Assembly.',
      'British Assembly',
      'UK Assembly',
    ],
  ])('is true for %s', async (_, text, left, right) => {
    expect(await overlap(text, left, right)).toBe(true);
  });

  it('is false for terms that differ in a final numeral', async () => {
    expect(
      await overlap(
        'They served Henry VII well. They served Henry VIII well.',
        'Henry VII',
        'Henry VIII',
      ),
    ).toBe(false);
  });

  it('is false for siblings', async () => {
    expect(
      await overlap(
        'They stain the lysosome. They stain a ribosome.',
        'lysosome',
        'ribosome',
      ),
    ).toBe(false);
  });

  it('is false for a word that only begins like the other', async () => {
    expect(
      await overlap(
        'They sell glim. They sell glimstone.',
        'glim',
        'glimstone',
      ),
    ).toBe(false);
  });
});
