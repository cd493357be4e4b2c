import {
  createDocx,
  createParagraphXml as createParagraph,
  createRunXml as createRun,
  createTableXml,
} from '../../../test/support/docxFixture';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import { createMemorySource } from '../createMemorySource';
import { extractDocx } from './extractDocx';

const BOLD = '<w:b/>';
const SUBSCRIPT = '<w:vertAlign w:val="subscript"/>';
const SUPERSCRIPT = '<w:vertAlign w:val="superscript"/>';
const LINE_BREAK = '<w:r><w:br/></w:r>';

async function extractBlocks(bodyXml, stylesXml = '') {
  const source = createMemorySource(await createDocx(bodyXml, { stylesXml }));
  return extractDocx(source, {
    fileName: null,
    slicer: new TimeSlicer(),
    onProgress: () => {},
  });
}

async function extractTexts(bodyXml, stylesXml = '') {
  return (await extractBlocks(bodyXml, stylesXml)).map(block => block.text);
}

async function extractKinds(bodyXml, stylesXml = '') {
  return (await extractBlocks(bodyXml, stylesXml)).map(block => block.kind);
}

function extractInline(...children) {
  return extractTexts(createParagraph(children.join('')));
}

function createStyle(styleId, name, propertiesXml = '') {
  return `<w:style w:styleId="${styleId}"><w:name w:val="${name}"/>${propertiesXml}</w:style>`;
}

function createStyledParagraph(text, styleId) {
  return createParagraph(text, `<w:pStyle w:val="${styleId}"/>`);
}

function createFieldCharacter(type) {
  return `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;
}

function createField(instructionXml, resultXml) {
  return [
    createFieldCharacter('begin'),
    instructionXml,
    createFieldCharacter('separate'),
    resultXml,
    createFieldCharacter('end'),
  ].join('');
}

describe('runs', () => {
  it('joins a word that is split over runs', async () => {
    expect(
      await extractInline(createRun('Basa'), createRun('lt', BOLD)),
    ).toEqual(['Basalt']);
  });

  it('decodes entities', async () => {
    expect(
      await extractInline(createRun('a &lt; b &amp; &#233; &#x1D465;')),
    ).toEqual(['a < b & é 𝑥']);
  });

  it.each([
    ['w:noBreakHyphen', 'basalt-rock'],
    ['w:softHyphen', 'basaltrock'],
    ['w:tab', 'basalt rock'],
  ])('reads %s', async (name, expected) => {
    expect(
      await extractInline(
        createRun('basalt'),
        `<w:r><${name}/></w:r>`,
        createRun('rock'),
      ),
    ).toEqual([expected]);
  });

  it('ignores tab stops', async () => {
    const tabStops = '<w:tabs><w:tab w:val="left"/></w:tabs>';
    expect(await extractTexts(createParagraph('Basalt', tabStops))).toEqual([
      'Basalt',
    ]);
  });

  it('keeps bold and italic ranges', async () => {
    const [block] = await extractBlocks(
      createParagraph(
        createRun('Lava', BOLD) +
          createRun(' cools to ') +
          createRun('basalt', '<w:i/>') +
          createRun('.'),
      ),
    );
    expect(block.emphasis).toEqual([
      { start: 0, end: 4 },
      { start: 14, end: 20 },
    ]);
  });

  it('takes emphasis from a character style', async () => {
    const [block] = await extractBlocks(
      createParagraph(
        createRun('Lava', '<w:rStyle w:val="Term"/>') + createRun(' cools.'),
      ),
      createStyle('Term', 'Key Term', `<w:rPr>${BOLD}</w:rPr>`),
    );
    expect(block.emphasis).toEqual([{ start: 0, end: 4 }]);
  });

  it('does not emphasize a run whose bold is switched off', async () => {
    const [block] = await extractBlocks(
      createParagraph(createRun('Lava cools.', '<w:b w:val="0"/>')),
    );
    expect(block.emphasis).toEqual([]);
  });

  it('converts a Symbol character', async () => {
    const mu = '<w:r><w:sym w:font="Symbol" w:char="F06D"/></w:r>';
    expect(await extractInline(createRun('5 '), mu, createRun('m'))).toEqual([
      '5 μm',
    ]);
  });

  it('converts text in the Symbol font', async () => {
    expect(
      await extractInline(
        createRun('a', '<w:rFonts w:ascii="Symbol"/>'),
        createRun('-helix'),
      ),
    ).toEqual(['α-helix']);
  });

  it('converts the arrow that AutoCorrect inserts', async () => {
    const arrow = '<w:r><w:sym w:font="Wingdings" w:char="F0E0"/></w:r>';
    expect(
      await extractInline(createRun('Ice '), arrow, createRun(' water')),
    ).toEqual(['Ice → water']);
  });
});

describe('subscripts and exponents', () => {
  it('keeps a subscript', async () => {
    expect(
      await extractInline(
        createRun('H'),
        createRun('2', SUBSCRIPT),
        createRun('O'),
      ),
    ).toEqual(['H₂O']);
  });

  it('keeps an exponent that is split over runs', async () => {
    expect(
      await extractInline(
        createRun('10'),
        createRun('-', SUPERSCRIPT),
        createRun('3', SUPERSCRIPT),
      ),
    ).toEqual(['10⁻³']);
  });

  it('keeps the exponent of a spelled-out unit', async () => {
    expect(
      await extractInline(createRun('9 metres'), createRun('2', SUPERSCRIPT)),
    ).toEqual(['9 metres²']);
  });

  it.each([
    ['Lava cools.', '12'],
    ['Lava cools', '4,5'],
    ['Lava is hot', '[3]'],
  ])('removes the reference mark after "%s"', async (text, mark) => {
    expect(
      await extractInline(createRun(text), createRun(mark, SUPERSCRIPT)),
    ).toEqual([text]);
  });
});

describe('equations', () => {
  const createMathRun = text => `<m:r><m:t>${text}</m:t></m:r>`;

  it.each([
    [
      'mc²',
      `<m:sSup><m:e>${createMathRun('mc')}</m:e><m:sup>${createMathRun(
        '2',
      )}</m:sup></m:sSup>`,
    ],
    [
      '(a+b)/2',
      `<m:f><m:num>${createMathRun('a+b')}</m:num><m:den>${createMathRun(
        '2',
      )}</m:den></m:f>`,
    ],
    ['√(x+1)', `<m:rad><m:deg/><m:e>${createMathRun('x+1')}</m:e></m:rad>`],
    [
      '[x]',
      `<m:d><m:dPr><m:begChr m:val="["/><m:endChr m:val="]"/></m:dPr><m:e>${createMathRun(
        'x',
      )}</m:e></m:d>`,
    ],
  ])('writes %s on one line', async (expected, xml) => {
    expect(await extractInline(`<m:oMath>${xml}</m:oMath>`)).toEqual([
      expected,
    ]);
  });
});

describe('content that is not shown', () => {
  it.each(['w:del', 'w:moveFrom'])('drops the content of %s', async name => {
    expect(
      await extractInline(
        createRun('In '),
        `<${name}>${createRun('1896')}</${name}>`,
        createRun('1869'),
      ),
    ).toEqual(['In 1869']);
  });

  it.each(['w:ins', 'w:moveTo'])('keeps the content of %s', async name => {
    expect(
      await extractInline(
        createRun('In '),
        `<${name}>${createRun('1869')}</${name}>`,
      ),
    ).toEqual(['In 1869']);
  });

  it('merges paragraphs whose mark is deleted', async () => {
    expect(
      await extractTexts(
        createParagraph('Mount ', '<w:rPr><w:del/></w:rPr>') +
          createParagraph('Etna erupts.'),
      ),
    ).toEqual(['Mount Etna erupts.']);
  });

  it('ignores formatting from before a tracked change', async () => {
    const change = '<w:rPrChange><w:rPr><w:vanish/></w:rPr></w:rPrChange>';
    expect(await extractInline(createRun('Etna', change))).toEqual(['Etna']);
  });

  it.each(['w:vanish', 'w:strike'])('drops a run with %s', async name => {
    expect(
      await extractInline(createRun('Etna'), createRun(' draft', `<${name}/>`)),
    ).toEqual(['Etna']);
  });

  it('drops text that its style hides', async () => {
    expect(
      await extractTexts(
        createStyledParagraph('Answer key', 'Key'),
        createStyle('Key', 'Key', '<w:rPr><w:vanish/></w:rPr>'),
      ),
    ).toEqual([]);
  });

  it("keeps a field's result and drops its instruction", async () => {
    const instruction = '<w:r><w:instrText>SEQ Figure</w:instrText></w:r>';
    expect(
      await extractInline(
        createRun('Figure '),
        createField(instruction, createRun('1')),
      ),
    ).toEqual(['Figure 1']);
  });

  it('drops the result of a field inside an instruction', async () => {
    const innerField = createField('', createRun('condition'));
    expect(
      await extractInline(createField(innerField, createRun('Etna'))),
    ).toEqual(['Etna']);
  });

  it('drops a placeholder prompt', async () => {
    const control = `<w:sdt><w:sdtPr><w:showingPlcHdr/></w:sdtPr><w:sdtContent>${createParagraph(
      'Click to type',
    )}</w:sdtContent></w:sdt>`;
    expect(await extractTexts(control + createParagraph('Etna'))).toEqual([
      'Etna',
    ]);
  });

  it('keeps a content control that was filled in', async () => {
    expect(
      await extractTexts(
        `<w:sdt><w:sdtPr/><w:sdtContent>${createParagraph(
          'Etna',
        )}</w:sdtContent></w:sdt>`,
      ),
    ).toEqual(['Etna']);
  });

  it('drops the entries of a table of contents', async () => {
    expect(
      await extractTexts(
        createStyledParagraph('Volcanoes 3', 'Verzeichnis1'),
        createStyle('Verzeichnis1', 'toc 1'),
      ),
    ).toEqual([]);
  });
});

describe('text boxes', () => {
  it('reads a text box once, after the paragraph that anchors it', async () => {
    const box = `<w:txbxContent>${createParagraph(
      'Ash falls.',
    )}</w:txbxContent>`;
    expect(
      await extractInline(
        createRun('Lava flows '),
        `<w:r><mc:AlternateContent><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent></w:r>`,
        createRun('downhill.'),
      ),
    ).toEqual(['Lava flows downhill.', 'Ash falls.']);
  });
});

describe('line and paragraph breaks', () => {
  it('joins a line break inside a sentence', async () => {
    expect(
      await extractInline(
        createRun('Etna stands on the'),
        LINE_BREAK,
        createRun('Sicilian coast.'),
      ),
    ).toEqual(['Etna stands on the Sicilian coast.']);
  });

  it('splits notes at a line break', async () => {
    expect(
      await extractInline(
        createRun('Shield volcano'),
        LINE_BREAK,
        createRun('Cinder cone'),
      ),
    ).toEqual(['Shield volcano', 'Cinder cone']);
  });

  it('splits glossary entries at a line break', async () => {
    expect(
      await extractInline(
        createRun('magma: molten rock that lies below the surface'),
        LINE_BREAK,
        createRun('tephra: ejected fragments'),
      ),
    ).toEqual([
      'magma: molten rock that lies below the surface',
      'tephra: ejected fragments',
    ]);
  });

  it('joins lines that were pasted as paragraphs', async () => {
    expect(
      await extractTexts(
        createParagraph('A caldera forms when the roof of a magma cham-') +
          createParagraph('ber collapses.'),
      ),
    ).toEqual(['A caldera forms when the roof of a magma chamber collapses.']);
  });

  it('joins a drop cap to its word', async () => {
    expect(
      await extractTexts(
        createParagraph('L', '<w:framePr w:dropCap="drop"/>') +
          createParagraph('ava cools.'),
      ),
    ).toEqual(['Lava cools.']);
  });

  it('splits a very long paragraph at a sentence end', async () => {
    const texts = await extractTexts(
      createParagraph('Lava cools quickly. '.repeat(500)),
    );
    expect(texts.map(text => text.slice(-8))).toEqual([
      'quickly.',
      'quickly.',
      'quickly.',
    ]);
  });
});

describe('block kinds', () => {
  it('recognizes a heading style with a translated identifier', async () => {
    expect(
      await extractKinds(
        createStyledParagraph('Volcans', 'Titre1'),
        createStyle('Titre1', 'heading 1'),
      ),
    ).toEqual(['heading']);
  });

  it('recognizes a style that is based on a heading', async () => {
    expect(
      await extractKinds(
        createStyledParagraph('Volcanoes', 'Mine'),
        createStyle('Mine', 'Mine', '<w:basedOn w:val="Heading2"/>'),
      ),
    ).toEqual(['heading']);
  });

  it('tolerates a style that is based on itself', async () => {
    expect(
      await extractKinds(
        createStyledParagraph('Volcanoes', 'Loop'),
        createStyle('Loop', 'Loop', '<w:basedOn w:val="Loop"/>'),
      ),
    ).toEqual(['paragraph']);
  });

  it('takes a short bold line as a heading', async () => {
    expect(
      await extractKinds(createParagraph(createRun('Volcanoes', BOLD))),
    ).toEqual(['heading']);
  });

  it('recognizes a numbered paragraph', async () => {
    expect(
      await extractKinds(
        createParagraph('Basalt', '<w:numPr><w:numId w:val="3"/></w:numPr>'),
      ),
    ).toEqual(['list-item']);
  });

  it('removes a typed bullet', async () => {
    expect(await extractBlocks(createParagraph('• Basalt'))).toMatchObject([
      { kind: 'list-item', text: 'Basalt' },
    ]);
  });
});

describe('tables', () => {
  it('gives each cell its column, counting empty cells', async () => {
    const blocks = await extractBlocks(
      createTableXml([
        ['Etna', 'Italy'],
        ['', 'Japan'],
      ]),
    );
    expect(blocks).toMatchObject([
      { kind: 'table-cell', text: 'Etna', columnIndex: 0 },
      { kind: 'table-cell', text: 'Italy', columnIndex: 1 },
      { kind: 'table-cell', text: 'Japan', columnIndex: 1 },
    ]);
  });

  it('counts the columns that a cell spans', async () => {
    const wideCell = `<w:tcPr><w:gridSpan w:val="2"/></w:tcPr>${createParagraph(
      'Etna',
    )}`;
    const blocks = await extractBlocks(createTableXml([[wideCell, 'Italy']]));
    expect(blocks[1].columnIndex).toBe(2);
  });

  it('keeps the columns of a nested table', async () => {
    const blocks = await extractBlocks(
      createTableXml([['Italy', createTableXml([['Etna', 'Sicily']])]]),
    );
    expect(blocks.map(block => block.columnIndex)).toEqual([0, 0, 1]);
  });

  it('reads a one-cell table as prose', async () => {
    expect(await extractKinds(createTableXml([['Lava cools.']]))).toEqual([
      'paragraph',
    ]);
  });
});
