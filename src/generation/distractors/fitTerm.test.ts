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
    ).toEqual([null]);
  });

  it.each([
    ['a demonstrative', 'El hígado es aquel que filtra la sangre.'],
    ['an article without a noun', 'El hígado es el que filtra la sangre.'],
    ['a nominalised participle', 'El hígado es el encargado de filtrar.'],
    ['a relative pronoun', 'Crece el hígado, el cual filtra la sangre.'],
  ])('rejects another gender when %s agrees', async (_, stem) => {
    expect(await fit(`${stem} Crece la piel.`, 'hígado', 'piel', 'es')).toEqual(
      [null],
    );
  });

  it('rejects a woman after a masculine title', async () => {
    expect(
      await fit(
        'Luchó el rey Fernando Ruiz. Luchó la reina Isabel Gil.',
        'Fernando Ruiz',
        'Isabel Gil',
        'es',
      ),
    ).toEqual([null]);
  });

  it('rejects a feminine noun with a consonant after French "son"', async () => {
    expect(
      await fit(
        'Il montre son identité. Il aime la culture.',
        'identité',
        'culture',
        'fr',
      ),
    ).toEqual([null]);
  });

  it('has no slot for a surname after its given name', async () => {
    expect(
      await fit(
        'Es kam von Erwin Schrödinger und Werner Heisenberg.',
        'Heisenberg',
        'Erwin Schrödinger',
        'de',
      ),
    ).toEqual([]);
  });

  it('has no slot for a surname after its given name and particle', async () => {
    expect(
      await fit(
        'Ludwig von Mises, ein Vertreter der Schule, schrieb viel. Mises las Adam Smith.',
        'Mises',
        'Adam Smith',
        'de',
      ),
    ).toEqual([]);
  });

  it('rejects another gender before a German genitive relative', async () => {
    expect(
      await fit(
        'Die Leber, deren Zellen wachsen, entgiftet. Das Herz schlägt.',
        'Leber',
        'Herz',
        'de',
      ),
    ).toEqual([null]);
  });

  it('rejects another gender after a German adjective', async () => {
    expect(
      await fit(
        'Bei anhaltendem, chronischem Stress steigt der Puls. Furcht lähmt.',
        'Stress',
        'Furcht',
        'de',
      ),
    ).toEqual([null]);
  });

  it('rejects a German dative plural with an umlaut in another case', async () => {
    expect(
      await fit(
        'Wir sehen die Preise. Er spricht von Reallöhnen.',
        'Preise',
        'Reallöhnen',
        'de',
      ),
    ).toEqual([null]);
  });

  it('has no slot for the first part of a name with a particle', async () => {
    expect(
      await fit(
        'La cour part à Rio de Janeiro. Elle revient à Lisbonne.',
        'Rio',
        'Lisbonne',
        'fr',
      ),
    ).toEqual([]);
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

  it('accepts another gender before an adjective with one form', async () => {
    expect(
      await fit('El hígado es vital. Crece la piel.', 'hígado', 'piel', 'es'),
    ).toEqual([null, 'La piel']);
  });

  it('takes the genitive of a neuter noun for a feminine genitive', async () => {
    expect(
      await fit(
        'Er prüft das Gewicht der Leber. Das Gehirn denkt. Die Größe des Gehirns zählt.',
        'Leber',
        'Gehirn',
        'de',
      ),
    ).toEqual([null, 'des Gehirns']);
  });

  it('takes a German country that ends like a plural', async () => {
    expect(
      await fit(
        'Er lebt in Frankreich. Sie lebt in Polen.',
        'Frankreich',
        'Polen',
        'de',
      ),
    ).toEqual(['Polen']);
  });

  it('takes a noun with the same invariant head in either number', async () => {
    expect(
      await fit(
        'An endemic species is a rare one. An invasive species is a new one.',
        'endemic species',
        'invasive species',
      ),
    ).toEqual(['invasive species', 'An invasive species']);
  });

  it('moves a preposition into the choices with its contracted article', async () => {
    expect(
      await fit('Sale del hígado. Sale de la piel.', 'hígado', 'piel', 'es'),
    ).toEqual([null, 'de la piel']);
  });

  it('rejects a German article that the document uses in another case', async () => {
    expect(
      await fit(
        'Das Herz schlägt. Es kommt aus der Leber.',
        'Herz',
        'Leber',
        'de',
      ),
    ).toEqual([null, null]);
  });
});
