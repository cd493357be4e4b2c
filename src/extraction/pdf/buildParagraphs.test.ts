import {
  analyzePages,
  readTexts,
  stackLines,
} from '../../../test/support/pdfFixture';

const BODY = stackLines([
  'Glaciers form where more snow falls in winter than can melt in the',
  'following summer, so that the older layers are pressed into blue ice.',
]);
const BODY_TEXT = BODY.map(line => line.text).join(' ');

async function readKinds(lines) {
  return (await analyzePages(lines)).map(block => [block.kind, block.text]);
}

describe('a paragraph', () => {
  it('ends at a vertical gap', async () => {
    expect(
      await readTexts([...BODY, { text: 'Deserts are dry.', y: 236 }]),
    ).toEqual([BODY_TEXT, 'Deserts are dry.']);
  });

  it('ends before an indented line', async () => {
    expect(
      await readTexts([...BODY, { text: 'Deserts are dry.', x: 90, y: 228 }]),
    ).toEqual([BODY_TEXT, 'Deserts are dry.']);
  });

  it('ends with a short line', async () => {
    expect(
      await readTexts([{ text: 'Deserts are dry.', y: 186 }, ...BODY]),
    ).toEqual(['Deserts are dry.', BODY_TEXT]);
  });

  it('goes on after a full line that ends a sentence', async () => {
    expect(await readTexts([...BODY, { text: 'It flows.', y: 228 }])).toEqual([
      `${BODY_TEXT} It flows.`,
    ]);
  });

  it('stays whole when double-spaced', async () => {
    expect(await readTexts([BODY[0], { ...BODY[1], y: 226 }])).toEqual([
      BODY_TEXT,
    ]);
  });

  it('stays whole when a number with a period wraps', async () => {
    const lines = stackLines([
      'The glacier lost a third of its length before the survey numbered',
      '12. Its lake has grown since.',
    ]);
    expect(await readTexts(lines)).toEqual([
      'The glacier lost a third of its length before the survey numbered 12. Its lake has grown since.',
    ]);
  });

  it('keeps its drop cap', async () => {
    const lines = [
      { text: 'G', y: 214, size: 30 },
      ...stackLines(
        [
          'laciers form where more snow falls in',
          'winter than melts in summer.',
        ],
        { x: 97 },
      ),
    ];
    expect(await readTexts(lines)).toEqual([
      'Glaciers form where more snow falls in winter than melts in summer.',
    ]);
  });
});

describe('a heading', () => {
  it.each([
    ['larger', { size: 16 }],
    ['bold', { font: 'bold' }],
  ])('is a short line in a %s font', async (_, style) => {
    expect(
      await readKinds([{ text: 'Mountain ice', y: 186, ...style }, ...BODY]),
    ).toEqual([
      ['heading', 'Mountain ice'],
      ['paragraph', BODY_TEXT],
    ]);
  });
});

describe('a list', () => {
  it.each([
    ['•', '•'],
    ['–', '–'],
    ['1.', '2.'],
    ['a)', 'b)'],
  ])('marked with %s gives items without markers', async (first, second) => {
    const lines = [
      { text: first, y: 200 },
      ...stackLines(['Valley glaciers follow the beds of former', 'rivers'], {
        x: 92,
      }),
      { text: second, y: 228 },
      { text: 'Ice sheets cover continents', x: 92, y: 228 },
    ];
    expect(await readKinds(lines)).toEqual([
      ['list-item', 'Valley glaciers follow the beds of former rivers'],
      ['list-item', 'Ice sheets cover continents'],
    ]);
  });

  it('whose bullets are not text is found by its indent', async () => {
    const items = stackLines(['valley glaciers', 'ice sheets'], {
      x: 100,
      y: 240,
    });
    expect((await readKinds([...BODY, ...items])).slice(1)).toEqual([
      ['list-item', 'valley glaciers'],
      ['list-item', 'ice sheets'],
    ]);
  });

  it('on a slide keeps an item whose line was broken by hand', async () => {
    const lines = [
      { text: '• Ice moves', y: 200, size: 28 },
      { text: 'under its own weight', x: 90, y: 234, size: 28 },
      { text: '• Meltwater makes it slide over rock', y: 268, size: 28 },
    ];
    expect(await readTexts(lines)).toEqual([
      'Ice moves under its own weight',
      'Meltwater makes it slide over rock',
    ]);
  });
});
