import {
  createStyle,
  createStyledParagraph,
  extractInline,
  extractTexts,
} from '../../../test/support/docxExtraction';
import {
  createParagraphXml as createParagraph,
  createRunXml as createRun,
} from '../../../test/support/docxFixture';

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

  it('ends a merge at the next surviving mark', async () => {
    const bodyXml =
      createParagraph('Etna erupts.', '<w:rPr><w:del/></w:rPr>') +
      '<w:p/>' +
      createParagraph('Fuji sleeps.');
    expect(await extractTexts(bodyXml)).toEqual([
      'Etna erupts.',
      'Fuji sleeps.',
    ]);
  });

  it('drops only the links of a table of contents control', async () => {
    const entry = createParagraph(
      `<w:hyperlink>${createRun('Volcanoes 3')}</w:hyperlink>`,
    );
    const control = `<w:sdt><w:sdtPr><w:docPartGallery w:val="Table of Contents"/></w:sdtPr><w:sdtContent>${entry}${createParagraph(
      'Etna erupts.',
    )}</w:sdtContent></w:sdt>`;
    expect(await extractTexts(control)).toEqual(['Etna erupts.']);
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
