import { TimeSlicer } from '../../tasks/TimeSlicer';
import { createMemorySource } from '../createMemorySource';
import { extractTxt } from './extractTxt';

const WRAPPED_LINES = [
  'A caldera forms when the roof of an emptied magma',
  'chamber collapses. The best known example lies in',
  'Wyoming, where an eruption long ago covered all',
  'North America in ash, although a second eruption',
  'followed later.',
];
const PARAGRAPH = WRAPPED_LINES.join(' ');

function extractBlocks(content) {
  return extractTxt(createMemorySource(Buffer.from(content)), {
    fileName: null,
    slicer: new TimeSlicer(),
    onProgress: () => {},
  });
}

async function extractTexts(content) {
  return (await extractBlocks(content)).map(block => block.text);
}

async function extractKinds(content) {
  return (await extractBlocks(content)).map(block => block.kind);
}

describe('encodings', () => {
  const text = 'Der Ätna ist groß.';

  it.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${text}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    ['NFD', Buffer.from(text.normalize('NFD'))],
  ])('reads %s', async (_, bytes) => {
    expect(await extractTexts(bytes)).toEqual([text]);
  });

  it('keeps characters that straddle a chunk boundary', async () => {
    expect(await extractTexts('€€€.\r\n'.repeat(10_000))).toEqual(
      Array(10_000).fill('€€€.'),
    );
  });

  it.each([
    ['Windows-1252', Buffer.from(text, 'latin1')],
    [
      'a file that ends inside a character',
      Buffer.from('Ätna ß').subarray(0, -1),
    ],
    ['text that was saved garbled', 'Lâ€™Ã©tÃ© dernier'],
    [
      'text that was saved with replacement characters',
      'L\ufffd\ufffdt\ufffd dernier',
    ],
  ])('refuses %s', async (_, content) => {
    await expect(extractBlocks(content)).rejects.toMatchObject({
      code: 'unsupported-encoding',
    });
  });

  it('ignores NUL padding', async () => {
    expect(await extractTexts('Lava cools.\0\0\0\0\0\0')).toEqual([
      'Lava cools.',
    ]);
  });

  it("removes a terminal's color codes", async () => {
    expect(await extractTexts('\x1b[32mLava\x1b[0m cools.')).toEqual([
      'Lava cools.',
    ]);
  });

  it('refuses over 5,000,000 characters', async () => {
    await expect(extractBlocks('a'.repeat(5_000_001))).rejects.toMatchObject({
      code: 'file-too-large',
      detail: 'text-length',
    });
  });
});

describe('hard wrapping', () => {
  it.each(['\n', '\r\n', '\r', '\r\r\n', '\u2028'])(
    'joins lines that end in %j',
    async lineEnd => {
      expect(await extractTexts(WRAPPED_LINES.join(lineEnd))).toEqual([
        PARAGRAPH,
      ]);
    },
  );

  it('recognizes a preposition in NFD at a line end', async () => {
    const lines = [
      'Der Ätna ist seit langem ein großes Risiko für',
      'Catania.',
    ];
    expect(await extractTexts(lines.join('\n').normalize('NFD'))).toEqual([
      lines.join(' '),
    ]);
  });

  it('joins double-spaced lines', async () => {
    expect(await extractTexts(WRAPPED_LINES.join('\n\n'))).toEqual([PARAGRAPH]);
  });

  it('ends a paragraph at a short line', async () => {
    expect(
      await extractTexts([...WRAPPED_LINES, ...WRAPPED_LINES].join('\n')),
    ).toEqual([PARAGRAPH, PARAGRAPH]);
  });

  it('keeps a title apart from the line below it', async () => {
    expect(
      await extractTexts(['Calderas', ...WRAPPED_LINES].join('\n')),
    ).toEqual(['Calderas', PARAGRAPH]);
  });

  it('does not take a wrapped number for a list marker', async () => {
    const lines = [
      ...WRAPPED_LINES.slice(0, 4),
      'is thought to have followed in or around the year',
      '79. It was small.',
    ];
    expect(await extractTexts(lines.join('\n'))).toEqual([lines.join(' ')]);
  });

  it('joins a word that is hyphenated at a line end', async () => {
    expect(await extractTexts('The roof of the cham-\nber collapses.')).toEqual(
      ['The roof of the chamber collapses.'],
    );
  });

  it('joins a sentence across a page number', async () => {
    expect(
      await extractTexts(`${WRAPPED_LINES[0]}\n\n12\n\fchamber collapses.`),
    ).toEqual([
      'A caldera forms when the roof of an emptied magma chamber collapses.',
    ]);
  });

  it('splits a very long line at a sentence end', async () => {
    const texts = await extractTexts('Lava cools quickly. '.repeat(600));
    expect(texts.map(text => text.slice(-8))).toEqual(['quickly.', 'quickly.']);
  });
});

describe('notes', () => {
  it.each([
    [
      'unpunctuated notes',
      [
        'Basalt forms when thin lava cools at the surface',
        'Granite forms when magma cools far below ground',
      ],
    ],
    [
      'lowercase notes',
      [
        'basalt forms when thin lava cools at the surface',
        'granite forms when magma cools far below ground',
        'pumice forms when frothy lava cools in the air',
      ],
    ],
    [
      'glossary entries',
      [
        'magma: molten rock that lies below the surface.',
        'lava: molten rock that has reached the open air',
        'tephra: fragments that an eruption throws upward',
      ],
    ],
  ])('keeps %s apart', async (_, lines) => {
    expect(await extractTexts(lines.join('\n'))).toEqual(lines);
  });

  it.each(['- ', '* ', '• ', '1. ', 'a) ', '  - ', '- [x] '])(
    'reads the list marker %j',
    async marker => {
      expect(
        await extractBlocks(`${marker}Basalt\n${marker}Granite`),
      ).toMatchObject([
        { kind: 'list-item', text: 'Basalt' },
        { kind: 'list-item', text: 'Granite' },
      ]);
    },
  );

  it('joins the indented lines of a list item', async () => {
    expect(await extractTexts('- Etna overlooks\n  Catania\n- Fuji')).toEqual([
      'Etna overlooks Catania',
      'Fuji',
    ]);
  });

  it('reads tab-separated lines as table rows', async () => {
    expect(
      await extractBlocks('magma\tmolten rock\nash\tfine tephra'),
    ).toMatchObject([
      { kind: 'table-cell', text: 'magma', columnIndex: 0 },
      { kind: 'table-cell', text: 'molten rock', columnIndex: 1 },
      { kind: 'table-cell', text: 'ash', columnIndex: 0 },
      { kind: 'table-cell', text: 'fine tephra', columnIndex: 1 },
    ]);
  });
});

describe('headings', () => {
  it.each([
    'Calderas\n',
    '## Calderas',
    '## Calderas ##',
    'Calderas\n========',
    '== Calderas ==',
    '2. Calderas\n',
  ])('reads %j', async heading => {
    const blocks = await extractBlocks(`${heading}\n${PARAGRAPH}`);
    expect(blocks).toMatchObject([
      { kind: 'heading', text: 'Calderas' },
      { kind: 'paragraph' },
    ]);
  });

  it('does not take a series of short notes for headings', async () => {
    expect(
      await extractKinds(`Basalt\nGranite\nPumice\nObsidian\n\n${PARAGRAPH}`),
    ).not.toContain('heading');
  });
});

describe('Markdown', () => {
  it.each(['**', '*', '__', '_', '***'])(
    'turns %s into emphasis',
    async mark => {
      expect(
        await extractBlocks(`Hot ${mark}lava${mark} cools.`),
      ).toMatchObject([
        { text: 'Hot lava cools.', emphasis: [{ start: 4, end: 8 }] },
      ]);
    },
  );

  it('reads emphasis that spans wrapped lines', async () => {
    expect(
      await extractBlocks('It is the **rim of the\ncrater**.'),
    ).toMatchObject([{ emphasis: [{ start: 10, end: 27 }] }]);
  });

  it.each([
    ['See [Etna](https://example.org/Etna_(volcano)).', 'See Etna.'],
    ['See [[Volcano|Etna]].', 'See Etna.'],
    ['![A crater](crater.png) Lava cools.[^1]', 'Lava cools.'],
    ['> Lava `cools`.', 'Lava cools.'],
    ['CO<sub>2</sub> escapes.', 'CO₂ escapes.'],
    ['**Hot *lava* cools**', 'Hot lava cools'],
    ['---\n```\nLava \\*cools\\*.\n```', 'Lava *cools*.'],
  ])('removes the marks of %j', async (markdown, expected) => {
    expect(await extractTexts(markdown)).toEqual([expected]);
  });

  it.each([
    '2*3*4 is 24.',
    'a * b * c',
    'Call read_all_bytes.',
    'Fill in ____ and ____.',
    '#1 is Etna.',
    '>5 km is high.',
    '-5 °C is cold.',
  ])('leaves %j as typed', async text => {
    expect(await extractTexts(text)).toEqual([text]);
  });

  it('reads a table without its border', async () => {
    const blocks = await extractBlocks(
      '| Peak | Land |\n|---|---|\n| Etna | Italy |',
    );
    expect(blocks.map(block => [block.text, block.columnIndex])).toEqual([
      ['Peak', 0],
      ['Land', 1],
      ['Etna', 0],
      ['Italy', 1],
    ]);
  });
});
