import { createMemorySource } from '../../src/extraction/createMemorySource';
import { extractDocx } from '../../src/extraction/docx/extractDocx';
import { TimeSlicer } from '../../src/tasks/TimeSlicer';
import { createDocx, createParagraphXml } from './docxFixture';

export async function extractBlocks(bodyXml, stylesXml = '') {
  const source = createMemorySource(await createDocx(bodyXml, { stylesXml }));
  return extractDocx(source, {
    fileName: null,
    slicer: new TimeSlicer(),
    onProgress: () => {},
  });
}

export async function extractTexts(bodyXml, stylesXml = '') {
  return (await extractBlocks(bodyXml, stylesXml)).map(block => block.text);
}

export async function extractKinds(bodyXml, stylesXml = '') {
  return (await extractBlocks(bodyXml, stylesXml)).map(block => block.kind);
}

export function extractInline(...children) {
  return extractTexts(createParagraphXml(children.join('')));
}

export function createStyle(styleId, name, propertiesXml = '') {
  return `<w:style w:styleId="${styleId}"><w:name w:val="${name}"/>${propertiesXml}</w:style>`;
}

export function createStyledParagraph(text, styleId) {
  return createParagraphXml(text, `<w:pStyle w:val="${styleId}"/>`);
}
