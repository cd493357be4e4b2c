import {
  createStyle,
  extractBlocks,
  extractInline,
  extractTexts,
} from '../../../test/support/docxExtraction';
import {
  createParagraphXml as createParagraph,
  createRunXml as createRun,
} from '../../../test/support/docxFixture';

const BOLD = '<w:b/>';
const SUBSCRIPT = '<w:vertAlign w:val="subscript"/>';
const SUPERSCRIPT = '<w:vertAlign w:val="superscript"/>';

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

  it('keeps an exponent that is raised by character spacing', async () => {
    expect(
      await extractInline(
        createRun('10'),
        createRun('3', '<w:position w:val="7"/>'),
      ),
    ).toEqual(['10³']);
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
