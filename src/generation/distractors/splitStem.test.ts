import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { createSlots } from './createSlots';
import { splitStem } from './splitStem';

async function split(text: string, answer: string, language?: Language) {
  const { getMention, context } = await analyzeText(text, language);
  const mention = getMention(answer);
  return splitStem(createSlots(mention, context)[0], context);
}

describe('splitStem', () => {
  it('removes a parenthesis that points to the answer', async () => {
    expect(
      await split(
        'Disinfection kills germs (with a disinfectant, say).',
        'disinfection',
      ),
    ).toMatchObject({ before: '', after: ' kills germs.', echoes: [] });
  });

  it('keeps a parenthesis about something else', async () => {
    const { after } = await split(
      'Disinfection kills germs (with alcohol, say).',
      'disinfection',
    );
    expect(after).toBe(' kills germs (with alcohol, say).');
  });

  it('removes the symbol that follows the blank', async () => {
    const { after } = await split(
      'Die Dichte ρ steigt unter Druck.',
      'Dichte',
      'de',
    );
    expect(after).toBe(' steigt unter Druck.');
  });

  it('removes the nationality between a role and a name', async () => {
    const { before } = await split(
      'El filósofo alemán Immanuel Kant escribió tres libros.',
      'Immanuel Kant',
      'es',
    );
    expect(before).toBe('El filósofo ');
  });

  it('removes the nationality before a role', async () => {
    const { before } = await split(
      'Das Wort steht beim griechischen Historiker Herodot.',
      'Herodot',
      'de',
    );
    expect(before).toBe('Das Wort steht beim Historiker ');
  });
});
