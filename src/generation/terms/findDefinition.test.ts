import { analyzeText } from '../../../test/support/analyzeText';

describe('recognising definitions', () => {
  it.each([
    [
      'en',
      'label',
      'osmosis',
      'Osmosis: the movement of water across a membrane',
    ],
    ['en', 'naming', 'osmosis', 'The movement of water is called osmosis.'],
    [
      'en',
      'subject',
      'osmosis',
      'Osmosis is the movement of water across a membrane.',
    ],
    [
      'en',
      'subject',
      'density',
      'The density of a substance is the ratio of mass to volume.',
    ],
    [
      'en',
      'complement',
      'liver',
      'The organ that makes the bile is the liver.',
    ],
    [
      'en',
      'apposition',
      'rickets',
      'Children can develop rickets, a softening of the growing bones.',
    ],
    [
      'en',
      'topic',
      'osmosis',
      'In osmosis, water moves across a thin membrane.',
    ],
    [
      'en',
      'subject',
      'osmosis',
      'Osmosis, which needs no energy, is the movement of water.',
    ],
    [
      'en',
      'naming',
      'motion',
      'Aristotle defined motion as the actuality of a potential.',
    ],
    [
      'en',
      'apposition',
      'esters',
      'Fruit contains esters, compounds that have a sweet smell.',
    ],
    [
      'en',
      'apposition',
      'frenulum',
      'A fold under the tongue, the frenulum, holds it in place.',
    ],
    [
      'en',
      'apposition',
      'iodine',
      'The hormone has one essential component: iodine.',
    ],
    [
      'es',
      'subject',
      'base',
      'Una base es aquella en la que sobran iones de hidróxido.',
    ],
    ['en', 'concept', 'entropy', 'Clausius introduced the concept of entropy.'],
    ['es', 'naming', 'ósmosis', 'El paso del agua se denomina ósmosis.'],
    ['fr', 'naming', 'osmose', 'On appelle osmose le passage de l’eau.'],
    [
      'de',
      'naming',
      'Osmose',
      'Den Durchtritt von Wasser bezeichnet man als Osmose.',
    ],
    [
      'de',
      'naming',
      'Osmose',
      'Als Osmose wird der Durchtritt von Wasser bezeichnet.',
    ],
    [
      'de',
      'naming',
      'Osmose',
      'Der Durchtritt von Wasser wird Osmose genannt.',
    ],
  ] as const)(
    'in %s, finds the %s pattern for "%s" in: %s',
    async (language, pattern, term, text) => {
      const { getMention } = await analyzeText(text, language);
      expect(getMention(term).definition).toBe(pattern);
    },
  );

  it('does not take a passing "sogenannte" for a naming', async () => {
    const { getMention } = await analyzeText(
      'Pflanzen nutzen die sogenannte Osmose sehr oft.',
      'de',
    );
    expect(getMention('Osmose').definition).toBe('concept');
  });

  it('does not take a remark about a term for its definition', async () => {
    const { getMention } = await analyzeText(
      'Osmosis is important in the roots of all plants.',
    );
    expect(getMention('osmosis').definition).toBeNull();
  });

  it('finds a naming with an adverb before the term', async () => {
    const { getMention } = await analyzeText(
      'Protons and neutrons are called collectively nucleons.',
    );
    expect(getMention('nucleons').definition).toBe('naming');
  });

  it('does not take a bare classification for a definition', async () => {
    const { getMention } = await analyzeText(
      'Potassium is a metal, and iodine is not.',
    );
    expect(getMention('potassium').definition).toBeNull();
  });

  it('does not take a main clause for an apposition', async () => {
    const { getMention } = await analyzeText(
      'When the cell loses glucose, the wall of the vacuole is slack.',
    );
    expect(getMention('glucose').definition).toBeNull();
  });

  it('finds a German subject that follows its verb', async () => {
    const { getMention } = await analyzeText(
      'In der Physik ist die Dichte ein Maß für die Masse je Volumen.',
      'de',
    );
    expect(getMention('Dichte').definition).toBe('subject');
  });

  it('finds a definition whose genus is a pronoun', async () => {
    const { getMention } = await analyzeText(
      'Un ácido es aquel que cede protones en el agua.',
      'es',
    );
    expect(getMention('ácido').definition).toBe('subject');
  });

  it.each([
    [
      'en',
      'hormones',
      'Hormones—secreted by the glands—travel in the blood to the organs.',
    ],
    [
      'en',
      'courts',
      'The plan created courts, a congress, and a president with a veto.',
    ],
    [
      'fr',
      'sud',
      'Au sud, les coulées de lave sont plus récentes que les autres.',
    ],
    ['fr', 'nef', 'La nef mesure 15 mètres de large au milieu.'],
    [
      'de',
      'Wasserdampf',
      'Im Fall von Wasserdampf spricht man von Luftfeuchtigkeit.',
    ],
  ] as const)(
    'in %s, finds no definition of "%s" in: %s',
    async (language, term, text) => {
      const { getMention } = await analyzeText(text, language);
      expect(getMention(term).definition).toBeNull();
    },
  );
});
