import { analyzeText } from '../../../test/support/analyzeText';
import { scoreSimilarity } from './similarity';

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
      'the same occupation',
      'They met the chemist Zorbel. They met the physicist Glimmel. They met King Flurn.',
      'Zorbel',
      'Glimmel',
      'Flurn',
    ],
  ])(
    'ranks first the term with %s',
    async (_, text, answer, sibling, stranger) => {
      const { getTerm, context } = await analyzeText(text);
      const scoreAgainst = (other: string) =>
        scoreSimilarity(getTerm(answer), getTerm(other), context);
      expect(scoreAgainst(sibling)).toBeGreaterThan(scoreAgainst(stranger));
    },
  );
});
