import {
  analyzePages,
  lower,
  raise,
  readTexts,
  stackLines,
} from '../../../test/support/pdfFixture';

async function readLine(...parts) {
  const [text] = await readTexts(stackLines([parts]));
  return text;
}

describe('a hyphen at the end of a line', () => {
  it.each([
    [
      'is removed from a split word',
      ['Plants store energy through photo-', 'synthesis.'],
      'Plants store energy through photosynthesis.',
    ],
    [
      'stays in a compound',
      ['A wind-blown dune is made of wind-', 'blown sand.'],
      'A wind-blown dune is made of wind-blown sand.',
    ],
    [
      'stays when suspended',
      ['Im Gleichgewicht laufen die Hin-', 'und die Rückreaktion ab.'],
      'Im Gleichgewicht laufen die Hin- und die Rückreaktion ab.',
    ],
  ])('%s', async (_, lines, expected) => {
    expect(await readTexts(stackLines(lines))).toEqual([expected]);
  });
});

it('keeps every line-end hyphen in a long document that splits no words', async () => {
  const filler = stackLines(
    Array(35).fill('Rivers carry sand down to the sea.'),
  );
  const lines = stackLines([
    'The cytoplasm of a cell is a jelly-',
    'like fluid.',
  ]);
  const texts = await readTexts(filler, filler, lines);
  expect(texts.at(-1)).toBe('The cytoplasm of a cell is a jelly-like fluid.');
});

it('expands ligatures', async () => {
  expect(await readLine('The ﬁrst ﬂood came.')).toBe('The first flood came.');
});

it('removes the dots that lead to a page number', async () => {
  expect(await readLine('Glaciers . . . . . . . . . 12')).toBe('Glaciers 12');
});

describe('an accent that is drawn separately', () => {
  it('joins the letter drawn after it', async () => {
    expect(
      await readLine(
        'Die L',
        { text: '¨', shift: 1 },
        { text: 'osung kocht.', shift: -4.7 },
      ),
    ).toBe('Die Lösung kocht.');
  });

  it('joins the letter drawn before it', async () => {
    expect(
      await readLine(
        'El a',
        'n',
        { text: '˜', shift: -4.9 },
        { text: 'o pasa.', shift: 1.2 },
      ),
    ).toBe('El año pasa.');
  });

  it('leaves no space when it is centred on a wide letter', async () => {
    expect(
      await readLine(
        'La mol',
        { text: '´', shift: 1.3 },
        { text: 'ecula vibra.', shift: -5 },
      ),
    ).toBe('La molécula vibra.');
  });

  it('keeps the space before a word that starts with it', async () => {
    expect(
      await readLine(
        'Il pleut ',
        { text: '`', shift: 1.3 },
        { text: 'a Paris.', shift: -5 },
      ),
    ).toBe('Il pleut à Paris.');
  });
});

describe('scripts', () => {
  it.each([
    [['Water is H', lower('2'), 'O.'], 'Water is H₂O.'],
    [
      ['A litre is 10', raise('3'), ' cm', raise('3'), '.'],
      'A litre is 10³ cm³.',
    ],
    [['Oxygen is O', lower('2(g)'), '.'], 'Oxygen is O₂(g).'],
    [['Dating uses ', raise('14'), 'C atoms.'], 'Dating uses ¹⁴C atoms.'],
    [
      [
        'Sulfate is SO',
        raise('2-'),
        { ...lower('4'), shift: -6.2 },
        { text: ' here.', shift: 2.3 },
      ],
      'Sulfate is SO₄²⁻ here.',
    ],
    [
      ['It began in the 19', raise('th'), ' century.'],
      'It began in the 19th century.',
    ],
    [
      [
        'It takes 6',
        { ...raise('1'), shift: 1.2 },
        { ...lower('2'), shift: -3.9 },
        ' turns.',
      ],
      'It takes 6 1/2 turns.',
    ],
  ])('are kept: %#', async (parts, expected) => {
    expect(await readLine(...parts)).toBe(expected);
  });
});

describe('a reference mark', () => {
  it.each([
    [
      'a word',
      ['Glaciers', raise('1'), ' carve valleys.'],
      'Glaciers carve valleys.',
    ],
    [
      'a period',
      ['Ice flows.', raise('2,3'), ' It also melts.'],
      'Ice flows. It also melts.',
    ],
    [
      'a year',
      ['It melted in 1850', raise('4'), ' and later.'],
      'It melted in 1850 and later.',
    ],
  ])('is removed after %s', async (_, parts, expected) => {
    expect(await readLine(...parts)).toBe(expected);
  });

  it('is removed after a number when the page has that footnote', async () => {
    const lines = [
      {
        text: ['The survey counted 25', raise('3'), ' glaciers in the valley.'],
        y: 200,
      },
      {
        text: [{ ...raise('3'), size: 5 }, 'Two have melted.'],
        y: 680,
        size: 8,
      },
    ];
    expect(await readTexts(lines)).toEqual([
      'The survey counted 25 glaciers in the valley.',
      'Two have melted.',
    ]);
  });
});

it('writes a displayed fraction on one line, without its equation number', async () => {
  const lines = [
    { text: 'v =', x: 250, y: 200 },
    { text: 'a + b', x: 270, y: 192.5 },
    { text: 't', x: 281, y: 207.5 },
    { text: '(2.1)', x: 500, y: 200 },
  ];
  expect(await readTexts(lines)).toEqual(['v = (a + b)/t']);
});

describe('emphasis', () => {
  it.each(['bold', 'italic'])('covers a %s term', async font => {
    const [block] = await analyzePages(
      stackLines([
        ['A ', { text: 'moraine', font }, ' is rubble left by ice.'],
      ]),
    );
    expect(block.emphasis).toEqual([{ start: 2, end: 9 }]);
  });

  it('does not cover a font change inside a word', async () => {
    const [block] = await analyzePages(
      stackLines([
        ['A mo', { text: 'ra', font: 'bold' }, 'ine is rubble left by ice.'],
      ]),
    );
    expect(block.emphasis).toEqual([]);
  });
});
