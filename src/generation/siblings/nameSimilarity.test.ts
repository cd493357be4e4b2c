import { analyzeText } from '../../../test/support/analyzeText';
import { scoreNameSimilarity } from './nameSimilarity';

describe('scoreNameSimilarity', () => {
  // The stranger is mentioned nearer to the answer than the sibling.
  it.each([
    ['category', 'Lisbon', 'Dublin', 'Spain'],
    ['role', 'Isaac Newton', 'Adam Smith', 'Oliver Cromwell'],
    ['field', 'Isaac Newton', 'Robert Hooke', 'John Locke'],
    ['period', 'Immanuel Kant', 'David Hume', 'Karl Popper'],
    ['name shape', 'Plato', 'Plotinus', 'Marcus Aurelius'],
    ['head', 'Zorb Sea', 'Flurn Sea', 'Glim Gulf'],
    ['rank of territory', 'Spain', 'Prussia', 'Lisbon'],
  ])('prefers a name of the same %s', async (_, answer, sibling, stranger) => {
    const { getTerm } = await analyzeText(
      `They knew ${answer}. They knew ${stranger}. They knew ${sibling}.`,
    );
    expect(
      scoreNameSimilarity(getTerm(answer), getTerm(sibling)),
    ).toBeGreaterThan(scoreNameSimilarity(getTerm(answer), getTerm(stranger)));
  });

  it('prefers the name that is mentioned nearer', async () => {
    const { getTerm } = await analyzeText(
      'They visit Spain. They visit Italy. They rest. They visit Japan.',
    );
    expect(
      scoreNameSimilarity(getTerm('Spain'), getTerm('Italy')),
    ).toBeGreaterThan(scoreNameSimilarity(getTerm('Spain'), getTerm('Japan')));
  });

  it('marks down a supposed person with an everyday word as surname', async () => {
    const { getTerm } = await analyzeText(
      'They knew Peter Zorbel. They knew Martin House. They knew Martin Flurn.',
    );
    const answer = getTerm('Peter Zorbel');
    expect(scoreNameSimilarity(answer, getTerm('Martin House'))).toBeLessThan(
      scoreNameSimilarity(answer, getTerm('Martin Flurn')),
    );
  });
});
