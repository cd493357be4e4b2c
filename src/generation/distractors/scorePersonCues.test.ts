import { analyzeText } from '../../../test/support/analyzeText';
import { scorePersonCues } from './scorePersonCues';

describe('scorePersonCues', () => {
  it.each([
    [
      "far from the stem's year",
      'In 1687 [Isaac Newton] explained the tides.',
      'Robert Hooke',
      'Paul Dirac',
    ],
    [
      "far from the stem's century",
      'In the 17th century [Isaac Newton] explained the tides.',
      'Robert Hooke',
      'Paul Dirac',
    ],
    ['of another epoch', '[Plato] wrote on justice.', 'Aristotle', 'Rawls'],
    [
      'of no religious role, beside a reformer',
      '[Martin Luther] preached.',
      'John Calvin',
      'Thomas Hobbes',
    ],
    [
      "from outside the stem's country",
      '[Henri Becquerel] found the rays in Paris.',
      'Paul Langevin',
      'Max Planck',
    ],
    [
      'who led another country',
      '[Winston Churchill] led the cabinet.',
      'Neville Chamberlain',
      'Joseph Stalin',
    ],
    [
      'of another nationality than the stem states',
      'The French physicist [Henri Becquerel] found the rays.',
      'Paul Langevin',
      'Max Planck',
    ],
    [
      "without the stem's title",
      'They obeyed President [Lincoln].',
      'President Polk',
      'General McClellan',
    ],
    [
      'without a regnal number, beside a monarch',
      'They obeyed [Louis XIV].',
      'Louis XIII',
      'Jules Mazarin',
    ],
    [
      'of the other sex',
      '[Henri Becquerel] found the rays.',
      'Paul Langevin',
      'Marie Curie',
    ],
  ])('marks down a person %s', async (_, markedStem, fair, unfair) => {
    const [, answer] = markedStem.split(/[[\]]/);
    const { getMention, document } = await analyzeText(
      `${markedStem.replace(
        /[[\]]/g,
        '',
      )} They knew ${fair}. They knew ${unfair}.`,
    );
    const scorePersonIn = (sentenceIndex: number) =>
      scorePersonCues(
        document.mentionsBySentence[sentenceIndex][0].term,
        getMention(answer),
        document,
      );
    expect(scorePersonIn(2)).toBeLessThan(scorePersonIn(1));
  });

  it('is 0 for two places', async () => {
    const { getMention, getTerm, document } = await analyzeText(
      'They visit Spain. They visit Italy.',
    );
    expect(
      scorePersonCues(getTerm('Italy'), getMention('Spain'), document),
    ).toBe(0);
  });
});
