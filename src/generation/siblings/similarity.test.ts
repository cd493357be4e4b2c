import { analyzeText } from '../../../test/support/analyzeText';
import { canBeSimilar, scoreSimilarity } from './similarity';

describe('scoreSimilarity', () => {
  it.each([
    [
      'the same category',
      'They saw the liver. They saw the kidney. They saw the planet.',
      'liver',
      'kidney',
      'planet',
    ],
    [
      'a shared list',
      'They sell zorb and glim. They buy flurn.',
      'zorb',
      'glim',
      'flurn',
    ],
    [
      'the same genus',
      'A zorb is a boat with two long masts. A glim is a boat with three short masts. A flurn is a hat with two long feathers.',
      'zorb',
      'glim',
      'flurn',
    ],
    [
      'the same head',
      'One is called latent zorb. One is called manifest zorb. One is called manifest glim.',
      'latent zorb',
      'manifest zorb',
      'manifest glim',
    ],
    [
      'the same adjacent word',
      'They melt a zorb. They paint a flurn. They melt a glim.',
      'zorb',
      'glim',
      'flurn',
    ],
    [
      'a listed category, before an inferred one',
      'They treat asthma. They treat zorbitis. They treat malaria.',
      'asthma',
      'malaria',
      'zorbitis',
    ],
    [
      'the same modifier',
      'One is called marginal zorb. One is called latent flurn. One is called marginal glim.',
      'marginal zorb',
      'marginal glim',
      'latent flurn',
    ],
    [
      'the longer shared ending',
      'They see a zorbograph. They see a flurnaph. They see a glimograph.',
      'zorbograph',
      'glimograph',
      'flurnaph',
    ],
    [
      'a sibling in its list',
      'They see the liver. They see the flurn. They see the zorb and the kidney.',
      'liver',
      'zorb',
      'flurn',
    ],
    [
      'the same preposition',
      'They rest during the zorb. They rest. They walk under the flurn. They sing during the glim.',
      'zorb',
      'glim',
      'flurn',
    ],
    [
      'the same use without an article',
      'They sell zorb. They buy a flurn. They eat glim.',
      'zorb',
      'glim',
      'flurn',
    ],
    [
      'a head of the same broad group',
      'One is called zorbic device. One is called flurnic crisis. One is called glimmic apparatus.',
      'zorbic device',
      'glimmic apparatus',
      'flurnic crisis',
    ],
    [
      'a suffix of the same supertype',
      'They see the zorbation. They see the flurnity. They see the glimmolysis.',
      'zorbation',
      'glimmolysis',
      'flurnity',
    ],
    [
      'the nearer mention',
      'They sell zorb. They sell glim. They rest. They sell flurn.',
      'zorb',
      'glim',
      'flurn',
    ],
    [
      'the same head and construction',
      'One is called latent zorb. One is called zorb of glim. One is called manifest zorb.',
      'latent zorb',
      'manifest zorb',
      'zorb of glim',
    ],
  ])(
    'ranks first the term with %s',
    async (_, text, answer, sibling, stranger) => {
      const { getTerm, document } = await analyzeText(text);
      const scoreAgainst = (other: string) =>
        scoreSimilarity(getTerm(answer), getTerm(other), document);
      expect(scoreAgainst(sibling)).toBeGreaterThan(scoreAgainst(stranger));
    },
  );

  it.each([
    [
      'the same compound head',
      'Sie sehen die Zorbzelle. Sie sehen die Glimquelle. Sie sehen die Flurnzelle.',
      'Zorbzelle',
      'Flurnzelle',
      'Glimquelle',
    ],
    [
      'the same gender',
      'Sie sehen das Zorb. Sie sehen den Glim. Sie sehen das Flurn.',
      'Zorb',
      'Flurn',
      'Glim',
    ],
  ])(
    'ranks first the German term with %s',
    async (_, text, answer, sibling, stranger) => {
      const { getTerm, document } = await analyzeText(text, 'de');
      const scoreAgainst = (other: string) =>
        scoreSimilarity(getTerm(answer), getTerm(other), document);
      expect(scoreAgainst(sibling)).toBeGreaterThan(scoreAgainst(stranger));
    },
  );
});

describe('canBeSimilar', () => {
  it.each([
    ['the same broad group', 'liver', 'femur', true],
    ['a long shared ending', 'zorbograph', 'glimograph', true],
    ['nothing in common', 'zorb', 'glim', false],
  ])('for distant terms with %s', async (_, left, right, expected) => {
    const { getTerm } = await analyzeText(
      `They see the ${left}. ${'They rest. '.repeat(
        200,
      )}They see the ${right}.`,
    );
    expect(canBeSimilar(getTerm(left), getTerm(right))).toBe(expected);
  });

  it('is true for nearby terms without a category', async () => {
    const { getTerm } = await analyzeText(
      'They see the zorb. They see the glim.',
    );
    expect(canBeSimilar(getTerm('zorb'), getTerm('glim'))).toBe(true);
  });
});
