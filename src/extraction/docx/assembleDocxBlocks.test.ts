import {
  createStyle,
  createStyledParagraph,
  extractBlocks,
  extractInline,
  extractKinds,
  extractTexts,
} from '../../../test/support/docxExtraction';
import {
  createParagraphXml as createParagraph,
  createRunXml as createRun,
  createTableXml,
} from '../../../test/support/docxFixture';

const BOLD = '<w:b/>';
const LINE_BREAK = '<w:r><w:br/></w:r>';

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

  it('keeps lowercase notes apart', async () => {
    const notes = [
      'basalt forms when thin lava cools at the surface',
      'granite forms when magma cools far below ground',
    ];
    expect(
      await extractTexts(notes.map(note => createParagraph(note)).join('')),
    ).toEqual(notes);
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
