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
      'the same head in its name',
      'They cross the Sea of Zorb. They cross the Gulf of Flurn. They cross the Sea of Glim.',
      'Sea of Zorb',
      'Sea of Glim',
      'Gulf of Flurn',
    ],
    [
      'the same period',
      'They met Peter Zorbel in 1610. They met John Flurn in 1950. They met Paul Glimmel in 1620.',
      'Peter Zorbel',
      'Paul Glimmel',
      'John Flurn',
    ],
    [
      'a single name, like an ancient',
      'They read the poet Zorbel (427–347 BC). They read the poet John Flurn. They read the poet Glimmel.',
      'Zorbel',
      'Glimmel',
      'John Flurn',
    ],
    [
      'the same field, among famous people',
      'They met Albert Bandura. They met John Keynes. They met Abraham Maslow.',
      'Albert Bandura',
      'Abraham Maslow',
      'John Keynes',
    ],
    [
      'the same period, among famous people',
      'They met Immanuel Kant. They met Karl Popper. They met David Hume.',
      'Immanuel Kant',
      'David Hume',
      'Karl Popper',
    ],
    [
      'the same origin',
      'They read the Danish poet Zorbel. They read the Polish poet Flurn. They read the Danish poet Glimmel.',
      'Zorbel',
      'Glimmel',
      'Flurn',
    ],
    [
      'no list in common with an undefined name',
      'They visit Spain and Italy. They visit Japan.',
      'Spain',
      'Japan',
      'Italy',
    ],
    [
      'the same title',
      'They met President Zorbel. They met General Flurn. They met President Glimmel.',
      'Zorbel',
      'Glimmel',
      'Flurn',
    ],
    [
      'the nearer mention',
      'They visit Spain. They visit Italy. They rest. They visit Japan.',
      'Spain',
      'Italy',
      'Japan',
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
  ])(
    'ranks first the term with %s',
    async (_, text, answer, sibling, stranger) => {
      const { getTerm, document } = await analyzeText(text);
      const scoreAgainst = (other: string) =>
        scoreSimilarity(getTerm(answer), getTerm(other), document);
      expect(scoreAgainst(sibling)).toBeGreaterThan(scoreAgainst(stranger));
    },
  );
});
