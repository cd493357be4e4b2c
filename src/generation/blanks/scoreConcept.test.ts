import { analyzeText } from '../../../test/support/analyzeText';
import { scoreConcept } from './scoreConcept';

type Input = Parameters<typeof analyzeText>[0];

/** The score of the last mention of `answer`. */
async function score(input: Input, answer: string) {
  const { getTerm, document } = await analyzeText(input);
  return scoreConcept(getTerm(answer).mentions.slice(-1)[0], document);
}

describe('scoreConcept', () => {
  it.each([
    [
      'a definition',
      'The wear of rock is called erosion.',
      'The wear of rock brings erosion.',
    ],
    ['an explanation', 'Wind causes erosion.', 'Wind brings erosion.'],
    [
      'a general law',
      'Wind always brings erosion.',
      'Wind slowly brings erosion.',
    ],
    [
      'an exact statement',
      'Erosion shapes steep coasts.',
      'Erosion shapes various coasts.',
    ],
    [
      'a sentence without figures',
      'Wind brings erosion to steep coasts.',
      'Wind brings erosion to 14 coasts.',
    ],
    [
      'a blank outside a list',
      'Wind brings erosion.',
      'Wind brings dust, drought and erosion.',
    ],
    [
      'a whole noun phrase',
      'Wind brings erosion.',
      'Wind brings considerable erosion.',
    ],
    [
      'a term with a gloss',
      'Wind brings erosion (wear).',
      'Wind brings erosion by wear.',
    ],
    [
      'the means to the setting',
      'Coasts shrink through erosion.',
      'Coasts shrink in erosion.',
    ],
    [
      'a blank that a clause narrows down',
      'Erosion shapes coasts that are steep.',
      'Erosion shapes coasts and is slow.',
    ],
    [
      'a statement to a condition',
      'Wind blows and it brings erosion.',
      'When wind blows it brings erosion.',
    ],
    [
      'a definition without names',
      'Erosion is the wear of rock in deserts.',
      'Erosion is the wear of rock in Chile.',
    ],
    [
      'an article to a possessive',
      'Wind brings the erosion.',
      'Wind brings its erosion.',
    ],
    [
      'the end of a clause',
      'Wind slowly brings erosion.',
      'Wind brings erosion slowly.',
    ],
    [
      'a blank that no name follows',
      'Wind brings erosion slowly.',
      'Wind brings erosion Hugo.',
    ],
    ['the subject', 'Erosion shapes coasts.', 'Coasts resist erosion slowly.'],
    [
      'a closing adjunct to an opening one',
      'Coasts shrink after erosion.',
      'After erosion, coasts shrink.',
    ],
    [
      'a term that needs no complement',
      'Wind brings erosion to coasts.',
      'Wind brings erosion of coasts.',
    ],
    [
      'a passage that repeats the term',
      'Wind brings erosion. Rain brings erosion. It is wet. It is cold. It is dark.',
      'Wind brings erosion. It is wet. It is cold. It is dark. Rain brings erosion.',
    ],
  ])('prefers %s', async (_, betterText, worseText) => {
    expect(await score(betterText, 'erosion')).toBeGreaterThan(
      await score(worseText, 'erosion'),
    );
  });

  it('prefers a term in bold', async () => {
    const text = 'Wind brings erosion.';
    expect(
      await score([{ text, emphasis: [{ start: 12, end: 19 }] }], 'erosion'),
    ).toBeGreaterThan((await score(text, 'erosion')) + 1);
  });

  it('prefers the first mention of a term to a later one', async () => {
    const { getTerm, document } = await analyzeText(
      'Wind brings erosion. Wind brings erosion.',
    );
    const [first, second] = getTerm('erosion').mentions;
    expect(scoreConcept(first, document)).toBeGreaterThan(
      scoreConcept(second, document),
    );
  });

  it('marks down the topic of the document', async () => {
    const text = 'Wind brings erosion.';
    expect(
      await score([{ kind: 'heading', text: 'Erosion' }, text], 'erosion'),
    ).toBeLessThan(
      await score(
        [
          { kind: 'heading', text: 'Coasts' },
          { kind: 'heading', text: 'Erosion' },
          text,
        ],
        'erosion',
      ),
    );
  });

  it('marks down an occupation that only stands for a person', async () => {
    const rest = 'wrote a letter to a friend in Paris.';
    expect(await score(`The philosopher ${rest}`, 'philosopher')).toBeLessThan(
      await score(`The monastery ${rest}`, 'monastery'),
    );
  });

  it('marks down an everyday word that the sentence only uses', async () => {
    const stem = 'Miners in the mountains of Bolivia need more';
    expect(await score(`${stem} water.`, 'water')).toBeLessThan(
      await score(`${stem} dynamite.`, 'dynamite'),
    );
  });

  it('marks down a field of study that only sets the scene', async () => {
    const rest = 'water moves across a thin membrane.';
    expect(await score(`In cytology, ${rest}`, 'cytology')).toBeLessThan(
      await score(`In osmosis, ${rest}`, 'osmosis'),
    );
  });

  it('marks down a label that figures follow', async () => {
    expect(
      await score('Erosion: 3 metres of the coast in a year', 'erosion'),
    ).toBeLessThan(
      (await score('Erosion: the wear of the coast in a year', 'erosion')) -
        0.5,
    );
  });

  it('prefers a term in the section that it heads', async () => {
    const scoreAfter = (...headings: string[]) =>
      score(
        [
          ...headings.map(text => ({ kind: 'heading' as const, text })),
          'Wind brings erosion.',
        ],
        'erosion',
      );
    expect(await scoreAfter('Coasts', 'Deserts', 'Erosion')).toBeGreaterThan(
      await scoreAfter('Coasts', 'Erosion', 'Deserts'),
    );
  });

  it('prefers a sentence that names the class of the answer', async () => {
    const rest = 'pumps blood like a heart.';
    expect(await score(`The organ ${rest}`, 'heart')).toBeGreaterThan(
      await score(`The engine ${rest}`, 'heart'),
    );
  });
});
