import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { listEchoes } from './echoes';

async function listEchoTexts(
  text: string,
  answer: string,
  language: Language = 'en',
) {
  const { getMention, context } = await analyzeText(text, language);
  return listEchoes(getMention(answer), context).map(word => word.text);
}

describe('listEchoes', () => {
  it('finds a derivative of the answer', async () => {
    expect(
      await listEchoTexts(
        'Water that condenses on glass shows condensation.',
        'condensation',
      ),
    ).toEqual(['condenses']);
  });

  it('finds a root inside the answer', async () => {
    expect(
      await listEchoTexts(
        'The length of one cycle is called the wavelength.',
        'wavelength',
      ),
    ).toEqual(['length']);
  });

  it('ignores accents', async () => {
    expect(
      await listEchoTexts(
        'El núcleo libera la energía nuclear.',
        'núcleo',
        'es',
      ),
    ).toEqual(['nuclear']);
  });

  it('finds a part that two German compounds share', async () => {
    expect(
      await listEchoTexts(
        'Der Zeitpunkt des Bruchs ist die Herdzeit.',
        'Herdzeit',
        'de',
      ),
    ).toEqual(['Zeitpunkt']);
  });

  it('finds a cognate that shares four letters', async () => {
    expect(
      await listEchoTexts(
        'Serological tests tell apart the serotypes.',
        'serotypes',
      ),
    ).toEqual(['Serological']);
  });

  it('finds the nationality of a person', async () => {
    expect(
      await listEchoTexts(
        'El filósofo alemán Immanuel Kant escribió tres libros.',
        'Immanuel Kant',
        'es',
      ),
    ).toEqual(['alemán']);
  });

  it('finds an adjective of the answer that has another root', async () => {
    expect(
      await listEchoTexts('The renal artery supplies the kidney.', 'kidney'),
    ).toEqual(['renal']);
  });

  it('finds the element that a formula starts with', async () => {
    expect(
      await listEchoTexts('Burning carbon gives off CO2.', 'carbon'),
    ).toEqual(['CO2']);
  });

  it('finds an inflected nationality', async () => {
    expect(
      await listEchoTexts(
        'Das Wort steht beim griechischen Historiker Herodot.',
        'Herodot',
        'de',
      ),
    ).toEqual(['griechischen']);
  });

  it('ignores a prefix that unrelated words share', async () => {
    expect(
      await listEchoTexts(
        'Cells translate genes during transport.',
        'transport',
      ),
    ).toEqual([]);
  });
});
