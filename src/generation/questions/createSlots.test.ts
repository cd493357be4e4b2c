import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { createSlots } from './createSlots';
import { splitStem } from './splitStem';

async function splitLastSlot(text: string, answer: string, language: Language) {
  const { getMention, context } = await analyzeText(text, language);
  const slots = createSlots(getMention(answer), context);
  return splitStem(slots[slots.length - 1], context);
}

describe('a neutral article', () => {
  it.each<[Language, string, string, string]>([
    ['en', 'Cells need an enzyme.', 'enzyme', 'Cells need a(n) '],
    ['es', 'El hígado filtra la sangre.', 'hígado', 'El/La '],
    ['es', 'Sale de la piel.', 'piel', 'Sale del/de la '],
    ['fr', 'Le sang va à l’estomac.', 'estomac', 'Le sang va au/à la/à l’ '],
    ['de', 'Die Leber entgiftet.', 'Leber', 'Der/Die/Das '],
    [
      'de',
      'Es fließt durch die Leber.',
      'Leber',
      'Es fließt durch den/die/das ',
    ],
    ['de', 'Es entsteht in der Leber.', 'Leber', 'Es entsteht im/in der '],
    ['de', 'Das Gewicht der Leber steigt.', 'Leber', 'Das Gewicht des/der '],
  ])(
    'replaces the article in %s "%s"',
    async (language, text, answer, expected) => {
      const { before } = await splitLastSlot(text, answer, language);
      expect(before).toBe(expected);
    },
  );

  it('is not offered where the German case is in doubt', async () => {
    const { before } = await splitLastSlot(
      'Alkohol schädigt die Leber.',
      'Leber',
      'de',
    );
    expect(before).toBe('Alkohol schädigt die ');
  });

  it('stays out of the source sentence', async () => {
    const { sourceSentence } = await splitLastSlot(
      'Le sang va à l’estomac.',
      'estomac',
      'fr',
    );
    expect(sourceSentence).toBe('Le sang va à l’estomac.');
  });
});
