import {
  analyzePages,
  readTexts,
  stackLines,
} from '../../../test/support/pdfFixture';

const LEFT = stackLines([
  'Glaciers form where more snow falls',
  'in winter than can melt in summer, so',
  'that old layers turn slowly into ice.',
]);
const RIGHT = stackLines(
  [
    'Deserts form where sinking air keeps',
    'clouds from growing, so that rain is',
    'rare and the soil stays dry.',
  ],
  { x: 310 },
);
const COLUMN_TEXTS = [
  'Glaciers form where more snow falls in winter than can melt in summer, so that old layers turn slowly into ice.',
  'Deserts form where sinking air keeps clouds from growing, so that rain is rare and the soil stays dry.',
];

function createTable(rows, y) {
  return rows.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => ({
      text,
      x: [72, 310, 430][columnIndex],
      y: y + 14 * rowIndex,
    })),
  );
}

describe('columns', () => {
  it.each([
    ['one after the other', [...LEFT, ...RIGHT]],
    ['right column first', [...RIGHT, ...LEFT]],
    ['row by row', LEFT.flatMap((line, index) => [line, RIGHT[index]])],
  ])('are read from left to right when written %s', async (_, lines) => {
    expect(await readTexts(lines)).toEqual(COLUMN_TEXTS);
  });

  it('follow a title that spans them', async () => {
    const title = {
      text: 'Landscapes of ice and sand compared',
      y: 160,
      size: 20,
    };
    expect(await readTexts([...LEFT, ...RIGHT, title])).toEqual([
      title.text,
      ...COLUMN_TEXTS,
    ]);
  });

  it('are not mixed with a table that shares their gutter', async () => {
    const table = createTable(
      [
        ['Gobi', 'Asia'],
        ['Namib', 'Africa'],
      ],
      300,
    );
    expect(await readTexts([...LEFT, ...RIGHT, ...table])).toEqual([
      ...COLUMN_TEXTS,
      'Gobi',
      'Asia',
      'Namib',
      'Africa',
    ]);
  });

  it('are not seen in the wide spaces of justified lines', async () => {
    const justify = words =>
      words.map((text, index) => ({ text, shift: index > 0 ? 14 : 0 }));
    const lines = stackLines([
      justify(['Winds', 'shape', 'dunes', 'along']),
      justify(['windy', 'sandy', 'ocean', 'coasts.']),
    ]);
    expect(await readTexts(lines)).toEqual([
      'Winds shape dunes along windy sandy ocean coasts.',
    ]);
  });

  it('keep line numbers out of the text', async () => {
    const lines = LEFT.flatMap((line, index) => [
      { text: String(index + 1), x: 40, y: line.y },
      line,
    ]);
    expect(await readTexts(lines)).toEqual([COLUMN_TEXTS[0]]);
  });
});

describe('a table', () => {
  it('gives its cells row by row, with their columns', async () => {
    const blocks = await analyzePages(
      createTable(
        [
          ['Gobi', 'Asia', 'cold'],
          ['Namib', 'Africa', 'mild'],
        ],
        200,
      ),
    );
    expect(
      blocks.map(block => [block.kind, block.columnIndex, block.text]),
    ).toEqual([
      ['table-cell', 0, 'Gobi'],
      ['table-cell', 1, 'Asia'],
      ['table-cell', 2, 'cold'],
      ['table-cell', 0, 'Namib'],
      ['table-cell', 1, 'Africa'],
      ['table-cell', 2, 'mild'],
    ]);
  });

  it('keeps the lines of a cell together', async () => {
    const lines = [
      { text: 'Moraine', y: 200 },
      ...stackLines(['Rubble that a glacier', 'leaves behind'], { x: 200 }),
      { text: 'Dune', y: 234 },
      ...stackLines(['Sand that the wind', 'piles up'], { x: 200, y: 234 }),
    ];
    expect(await readTexts(lines)).toEqual([
      'Moraine',
      'Rubble that a glacier leaves behind',
      'Dune',
      'Sand that the wind piles up',
    ]);
  });
});
