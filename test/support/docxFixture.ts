import JSZip from 'jszip';

export const WORD_NAMESPACE =
  'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
const RELATIONSHIP_TYPE_PREFIX =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\r\n';
const NAMESPACE_DECLARATIONS = [
  `xmlns:w="${WORD_NAMESPACE}"`,
  'xmlns:m="http://schemas.openxmlformats.org/officeDocument/2006/math"',
  'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"',
  'xmlns:w14="http://schemas.microsoft.com/office/word/2010/wordml"',
].join(' ');

export type ZipEntries = Record<string, string | Uint8Array>;

export function createZip(entries: ZipEntries): Promise<Uint8Array> {
  const archive = new JSZip();
  for (const [name, content] of Object.entries(entries)) {
    archive.file(name, content, {
      date: new Date(2020, 0, 1),
      createFolders: false,
      compression: name.includes('/media/') ? 'STORE' : 'DEFLATE',
    });
  }
  return archive.generateAsync({ type: 'uint8array' });
}

/** `targets` maps the last segment of a relationship type to its part. */
export function createRelationshipsXml(
  targets: Record<string, string>,
): string {
  const relationships = Object.entries(targets).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_TYPE_PREFIX}/${type}" Target="${target}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${relationships.join(
    '',
  )}</Relationships>`;
}

export function createDocumentXml(bodyXml: string): string {
  return `${XML_DECLARATION}<w:document ${NAMESPACE_DECLARATIONS}><w:body>${bodyXml}</w:body></w:document>`;
}

/** `entries` adds parts to the package or replaces them. */
export function createDocx(
  bodyXml: string,
  options: { stylesXml?: string; entries?: ZipEntries } = {},
): Promise<Uint8Array> {
  return createZip({
    '_rels/.rels': createRelationshipsXml({
      officeDocument: 'word/document.xml',
    }),
    'word/document.xml': createDocumentXml(bodyXml),
    'word/_rels/document.xml.rels': createRelationshipsXml({
      styles: 'styles.xml',
    }),
    'word/styles.xml': `${XML_DECLARATION}<w:styles ${NAMESPACE_DECLARATIONS}>${
      options.stylesXml ?? ''
    }</w:styles>`,
    ...options.entries,
  });
}

export function createRunXml(text: string, propertiesXml = ''): string {
  const properties = propertiesXml && `<w:rPr>${propertiesXml}</w:rPr>`;
  return `<w:r>${properties}<w:t xml:space="preserve">${text}</w:t></w:r>`;
}

/** `content` is either plain text or the XML of the paragraph's children. */
export function createParagraphXml(
  content: string,
  propertiesXml = '',
): string {
  const properties = propertiesXml && `<w:pPr>${propertiesXml}</w:pPr>`;
  const children = content.startsWith('<') ? content : createRunXml(content);
  return `<w:p>${properties}${children}</w:p>`;
}

/** Each cell is either plain text or the XML of the cell's children. */
export function createTableXml(rows: string[][]): string {
  const createCellXml = (content: string): string =>
    `<w:tc>${
      content.startsWith('<') ? content : createParagraphXml(content)
    }</w:tc>`;
  const rowsXml = rows.map(
    cells => `<w:tr>${cells.map(createCellXml).join('')}</w:tr>`,
  );
  return `<w:tbl>${rowsXml.join('')}</w:tbl>`;
}

/** Overwrites a 32-bit field in the directory record of the entry `name`. */
export function patchDirectoryField(
  zip: Uint8Array,
  name: string,
  field: 'flags' | 'unzippedSize',
  value: number,
): Uint8Array {
  const recordSize = 46;
  const fieldOffsets = { flags: 8, unzippedSize: 24 };
  const patchedZip = Buffer.from(zip);
  const recordOffset = patchedZip.lastIndexOf(name) - recordSize;
  patchedZip.writeUInt32LE(value, recordOffset + fieldOffsets[field]);
  return patchedZip;
}
