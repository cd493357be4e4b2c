import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { selectNotationDistractors } from './notationDistractors';

/** The sorted distractors of the first number of `text`. */
async function listDistractors(text: string, language?: Language) {
  const { numbers, context } = await analyzeText(text, language);
  const [answer] = numbers.all;
  return selectNotationDistractors(answer, answer.notation!, context)?.sort();
}

const OTHER_COUNTS = 'Fish have two. Frogs have three. Worms have five.';

describe('selectNotationDistractors', () => {
  it('offers the nearest centuries up to the present one', async () => {
    expect(
      await listDistractors('Smartphones spread in the 21st century.'),
    ).toEqual(['18th', '19th', '20th']);
  });

  it('offers only the Roman numerals that the document uses', async () => {
    expect(
      await listDistractors(
        'Nació en el siglo XV. Creció en los siglos XII, XVII y XIX.',
        'es',
      ),
    ).toEqual(['XII', 'XIX', 'XVII']);
  });

  it('rejects a century beside a year', async () => {
    expect(
      await listDistractors('The 19th century brought the war of 1812.'),
    ).toBeUndefined();
  });

  it('offers the number words of the document for a count', async () => {
    expect(
      await listDistractors(`The heart has four chambers. ${OTHER_COUNTS}`),
    ).toEqual(['five', 'three', 'two']);
  });

  it('rejects a count whose items the stem lists', async () => {
    expect(
      await listDistractors(
        `The heart has four chambers: atria and ventricles. ${OTHER_COUNTS}`,
      ),
    ).toBeUndefined();
  });

  it('offers no century that differs from another only in its ending', async () => {
    expect(
      await listDistractors(
        'Il date du XVIIe siècle. Il dura aux XVe, XVIe, XVIIIe, XIXe et XXe siècles.',
        'fr',
      ),
    ).toEqual(['XIXe', 'XVe', 'XXe']);
  });
});
