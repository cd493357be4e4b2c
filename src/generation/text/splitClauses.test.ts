import { analyzeText } from '../../../test/support/analyzeText';

describe('splitting clauses', () => {
  it('splits at a semicolon', async () => {
    const { texts } = await analyzeText(
      'An anion is an atom that has gained an electron; a cation has lost one.',
    );
    expect(texts).toEqual([
      'An anion is an atom that has gained an electron.',
      'A cation has lost one.',
    ]);
  });

  it('splits at "and" before a new subject', async () => {
    const { texts } = await analyzeText(
      'The liver makes the bile that breaks up fat, and the kidneys filter the blood.',
    );
    expect(texts).toEqual([
      'The liver makes the bile that breaks up fat.',
      'The kidneys filter the blood.',
    ]);
  });

  it('does not split a list', async () => {
    const { texts } = await analyzeText(
      'The nutrients that come from fats, sugars, and proteins are stored in the liver.',
    );
    expect(texts).toHaveLength(1);
  });

  it('does not split inside a condition', async () => {
    const { texts } = await analyzeText(
      'When the air above the warm sea rises quickly, and the pressure falls, a storm forms.',
    );
    expect(texts).toHaveLength(1);
  });

  it('splits two main clauses that only a comma joins', async () => {
    const { texts } = await analyzeText(
      'Le sommet du massif est nommé le pic du Midi, il est situé en Bigorre.',
      'fr',
    );
    expect(texts).toEqual([
      'Le sommet du massif est nommé le pic du Midi.',
      'Il est situé en Bigorre.',
    ]);
  });

  it('does not take an opening clause for a main clause', async () => {
    const { texts } = await analyzeText(
      'Since a merger combines two large firms into one, it can reduce competition.',
    );
    expect(texts).toHaveLength(1);
  });

  it('makes a closing remark an aside', async () => {
    const { sentences } = await analyzeText(
      'The liver makes the bile that breaks up fat, although this takes a long time.',
    );
    expect(sentences.map(({ text, kind }) => [text, kind])).toEqual([
      ['The liver makes the bile that breaks up fat.', 'prose'],
      ['Although this takes a long time.', 'aside'],
    ]);
  });

  it('keeps a remark that names a term', async () => {
    const { texts } = await analyzeText(
      'El cloro gana un electrón en la reacción, por lo que se llama oxidante.',
      'es',
    );
    expect(texts).toHaveLength(1);
  });

  it('keeps the second half of "not A, but B"', async () => {
    const { texts } = await analyzeText(
      'A virus does not divide like a living cell, but is copied by its host.',
    );
    expect(texts).toHaveLength(1);
  });

  it('splits before a second subject that only a comma joins', async () => {
    const { texts } = await analyzeText(
      'La sonde Giotto a été lancée en 1985, son objectif est une comète.',
      'fr',
    );
    expect(texts[0]).toBe('La sonde Giotto a été lancée en 1985.');
  });

  it('does not take a participle clause for a main clause', async () => {
    const { texts } = await analyzeText(
      'Le prix du blé étant très élevé en ville, le peuple se révolte.',
      'fr',
    );
    expect(texts).toHaveLength(1);
  });

  it('cuts the closing relative clause of a long sentence', async () => {
    const { texts } = await analyzeText(
      `The liver makes a green fluid from old blood cells, which is stored in a ${'very '.repeat(
        25,
      )}small sac.`,
    );
    expect(texts[0]).toBe(
      'The liver makes a green fluid from old blood cells.',
    );
  });

  it('keeps the second half that "zwar" announces', async () => {
    const { texts } = await analyzeText(
      'Gold ist zwar ein sehr seltenes und teures Metall, jedoch wird es oft verwendet.',
      'de',
    );
    expect(texts).toHaveLength(1);
  });

  it('splits at every semicolon', async () => {
    const { texts } = await analyzeText(
      'The liver makes the bile that breaks up fat; the kidneys filter the blood of the body; the heart pumps it.',
    );
    expect(texts).toHaveLength(3);
  });

  it('cuts the closing reason of a long sentence', async () => {
    const { texts } = await analyzeText(
      `The liver stores sugar for the rest of the body, because muscles need ${'very '.repeat(
        28,
      )}much energy.`,
    );
    expect(texts[0]).toBe('The liver stores sugar for the rest of the body.');
  });

  it('keeps the relative clause that completes a long definition', async () => {
    const { texts } = await analyzeText(
      `An employer in the law of contract is a person, who pays ${'very '.repeat(
        28,
      )}many workers.`,
    );
    expect(texts).toHaveLength(1);
  });

  it('does not cut after a word that needs a continuation', async () => {
    const { texts } = await analyzeText(
      'La autora fue admitida como académica honoraria y, aunque dio un discurso de ingreso en Madrid, no volvió.',
      'es',
    );
    expect(texts).toHaveLength(1);
  });

  it('cuts the second predicate of a long sentence', async () => {
    const { texts } = await analyzeText(
      `The liver stores sugar for the rest of the body, and has ${'very '.repeat(
        30,
      )}many cells.`,
    );
    expect(texts[0]).toBe('The liver stores sugar for the rest of the body.');
  });

  it('does not cut a long sentence inside a list', async () => {
    const { texts } = await analyzeText(
      `The liver stores three things for the body, iron, sugar, which is ${'very '.repeat(
        28,
      )}sweet, and fat.`,
    );
    expect(texts).toHaveLength(1);
  });

  it.each([
    [
      'en',
      'Alpha amino acids are the most common form in nature, but only when they occur as L-isomers.',
    ],
    ['es', 'Una falacia es un argumento que parece válido, pero no lo es.'],
    [
      'es',
      'Las paradojas son razonamientos con premisas verdaderas, pero que conducen a contradicciones.',
    ],
  ] as const)(
    'in %s, keeps a restriction of the fact: %s',
    async (language, text) => {
      expect((await analyzeText(text, language)).texts).toEqual([text]);
    },
  );

  it('does not split a reported opinion', async () => {
    const text =
      'Ptolemy believed that the stars are fixed to a sphere, and the planets circle the Earth.';
    expect((await analyzeText(text)).texts).toEqual([text]);
  });

  it.each([
    'If the price of a good rises, buyers want less of it, and the sellers offer more.',
    'In a recession, the demand for most goods is weak, and the wages are lower.',
  ])(
    'makes no stem of a second clause that the opening limits: %s',
    async text => {
      const { sentences } = await analyzeText(text);
      expect(sentences.map(({ kind }) => kind)).toEqual(['prose', 'aside']);
    },
  );

  it('does not cut a long sentence between a subject and its verb', async () => {
    const { texts } = await analyzeText(
      `Councils govern the daily life of a town and national parliaments, such as the Bundestag, have ${'very '.repeat(
        28,
      )}much power.`,
    );
    expect(texts).toHaveLength(1);
  });

  it('does not split after the adverbial that opens a second clause', async () => {
    const text =
      'El juez negó las acusaciones y tras largas deliberaciones, el Senado aprobó su nombramiento.';
    expect((await analyzeText(text, 'es')).texts).toEqual([text]);
  });

  it('does not split at the end of a German apposition', async () => {
    const text =
      'Es kam zu einem Streit, in dem Rohde, ein junger Professor der Universität in Kiel, und Wagner ihn verteidigten.';
    expect((await analyzeText(text, 'de')).texts).toEqual([text]);
  });

  it('does not cut the second half of a condition', async () => {
    const text =
      'A breach is material if the contract promises ornaments, but the buyer receives a box of candies.';
    expect((await analyzeText(text)).texts).toEqual([text]);
  });

  it('does not cut a long cleft sentence at an insertion', async () => {
    const { texts } = await analyzeText(
      `It was under the firm leadership of Max Horkheimer, who became director in 1930, that the institute grew ${'very '.repeat(
        28,
      )}large.`,
    );
    expect(texts).toHaveLength(1);
  });

  it('does not split a numbered list at its semicolons', async () => {
    const text =
      'Beauty consists of (1) the fitness of the parts; (2) the variety that pleases the eye.';
    expect((await analyzeText(text)).texts).toEqual([text]);
  });
});
