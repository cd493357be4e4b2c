import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { createSlots } from './createSlots';

async function getLastSlot(text: string, answer: string, language: Language) {
  const { getMention, context } = await analyzeText(text, language);
  const slots = createSlots(getMention(answer), context);
  return slots[slots.length - 1];
}

describe('createSlots', () => {
  it.each<[Language, string, string, string]>([
    ['en', 'Cells need an enzyme.', 'enzyme', 'an enzyme'],
    ['es', 'Sale de la piel.', 'piel', 'de la piel'],
    ['fr', 'Le sang va à l’estomac.', 'estomac', 'à l’estomac'],
    ['de', 'Es entsteht in der Leber.', 'Leber', 'in der Leber'],
  ])(
    'blanks the article too in %s "%s"',
    async (language, text, answer, expected) => {
      expect((await getLastSlot(text, answer, language)).answer).toBe(expected);
    },
  );

  it.each([
    ['Die Leber entgiftet.', ['der', 'die', 'das']],
    ['Es fließt durch die Leber.', ['den', 'die', 'das']],
    ['Es kommt aus der Leber.', ['dem', 'der']],
    ['Das Gewicht der Leber steigt.', ['des', 'der']],
  ])(
    'allows the articles of the German case in "%s"',
    async (text, expected) => {
      expect((await getLastSlot(text, 'Leber', 'de')).articles).toEqual(
        expected,
      );
    },
  );

  it('keeps the article in the stem where the German case is in doubt', async () => {
    const slot = await getLastSlot(
      'Alkohol schädigt die Leber.',
      'Leber',
      'de',
    );
    expect(slot.answer).toBe('Leber');
  });
});
