import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';
import { createSlots } from './createSlots';
import { fitTerm } from './fitTerm';

/** The choice for each slot of the answer: without, then with its article. */
async function fit(
  text: string,
  answer: string,
  other: string,
  language?: Language,
) {
  const { getMention, getTerm, context } = await analyzeText(text, language);
  return createSlots(getMention(answer), context).map(slot =>
    fitTerm(slot, getTerm(other), context),
  );
}

describe('fitting a distractor to a blank', () => {
  it('moves "a" into the choices when the first sounds differ', async () => {
    expect(
      await fit(
        'Cells need a hormone. Cells need an enzyme.',
        'hormone',
        'enzyme',
      ),
    ).toEqual([null, 'an enzyme']);
  });

  it('puts the distractor into the plural', async () => {
    expect(
      await fit(
        'Cells need hormones. Cells need an enzyme.',
        'hormones',
        'enzyme',
      ),
    ).toEqual(['enzymes']);
  });

  it('rejects a count noun where there is no article', async () => {
    expect(
      await fit('Cells need water. Cells need an enzyme.', 'water', 'enzyme'),
    ).toEqual([null]);
  });

  it('capitalises the distractor at the start of a sentence', async () => {
    expect(
      await fit('Iron rusts. Smiths use copper.', 'iron', 'copper'),
    ).toEqual(['Copper']);
  });

  it('rejects a capitalised distractor among lowercase choices', async () => {
    expect(
      await fit('Cells store starch. Cells store ATP.', 'starch', 'ATP'),
    ).toEqual([null]);
  });

  it('shortens a person to the surname when the answer is one', async () => {
    expect(
      await fit(
        'They read Kepler. They read Isaac Newton.',
        'Kepler',
        'Isaac Newton',
      ),
    ).toEqual(['Newton']);
  });

  it('moves a Spanish article into the choices when the genders differ', async () => {
    expect(
      await fit(
        'La sangre llega hasta el hígado. Crece la piel.',
        'hígado',
        'piel',
        'es',
      ),
    ).toEqual([null, 'la piel']);
  });

  it('rejects another gender when a later participle agrees', async () => {
    expect(
      await fit(
        'El hígado está formado por lóbulos. Crece la piel.',
        'hígado',
        'piel',
        'es',
      ),
    ).toEqual([null, null]);
  });

  it('respects French elision', async () => {
    expect(
      await fit(
        'Le sang irrigue l’estomac. Il irrigue le foie.',
        'estomac',
        'foie',
        'fr',
      ),
    ).toEqual([null, 'le foie']);
  });

  it('gives a German subject its own nominative article', async () => {
    expect(
      await fit(
        'Die Leber entgiftet. Nun schlägt das Herz.',
        'Leber',
        'Herz',
        'de',
      ),
    ).toEqual([null, 'Das Herz']);
  });

  it('rejects a German plural that lacks the dative ending', async () => {
    expect(
      await fit(
        'Wasser besteht aus Molekülen. Wir sehen die Atome.',
        'Molekülen',
        'Atome',
        'de',
      ),
    ).toEqual([null]);
  });
});
