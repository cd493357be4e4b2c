import JSZip from 'jszip';
import {
  createDocumentXml,
  createDocx,
  createParagraphXml,
  createRelationshipsXml,
  createZip,
  patchDirectoryField,
  WORD_NAMESPACE,
} from '../../../test/support/docxFixture';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import { createMemorySource } from '../createMemorySource';
import { extractDocx } from './extractDocx';

const BODY_XML = createParagraphXml('Lava cools.');
const DOCUMENT_XML = createDocumentXml(BODY_XML);
const MAIN_PART = 'word/document.xml';

async function extractTexts(file) {
  const blocks = await extractDocx(createMemorySource(await file), {
    fileName: null,
    slicer: new TimeSlicer(),
    onProgress: () => {},
  });
  return blocks.map(block => block.text);
}

function createDocxWithMainPart(content) {
  return createDocx('', { entries: { [MAIN_PART]: content } });
}

/** Moves a one-entry archive's unzipped size into a ZIP64 extra field. */
function convertToZip64(zip, unzippedSize) {
  const bytes = Buffer.from(
    patchDirectoryField(zip, MAIN_PART, 'unzippedSize', 0xffffffff),
  );
  const nameOffset = bytes.lastIndexOf(MAIN_PART);
  const extraField = Buffer.from([1, 0, 8, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  extraField.writeUInt32LE(unzippedSize, 4);
  bytes.writeUInt16LE(extraField.length, nameOffset - 16);
  const directorySizeOffset = bytes.length - 10;
  bytes.writeUInt32LE(
    bytes.readUInt32LE(directorySizeOffset) + extraField.length,
    directorySizeOffset,
  );
  const extraOffset = nameOffset + MAIN_PART.length;
  return Buffer.concat([
    bytes.subarray(0, extraOffset),
    extraField,
    bytes.subarray(extraOffset),
  ]);
}

describe('packages that open', () => {
  it.each([
    'word/document2.xml',
    '/word/document2.xml',
    './Word/Document2.xml',
  ])('follows the relationship target %s', async target => {
    const file = createZip({
      '_rels/.rels': createRelationshipsXml({ officeDocument: target }),
      'word/document2.xml': DOCUMENT_XML,
    });
    expect(await extractTexts(file)).toEqual(['Lava cools.']);
  });

  it('reads the Strict namespace', async () => {
    const xml = DOCUMENT_XML.replace(
      WORD_NAMESPACE,
      'http://purl.oclc.org/ooxml/wordprocessingml/main',
    );
    expect(await extractTexts(createDocxWithMainPart(xml))).toEqual([
      'Lava cools.',
    ]);
  });

  it('reads any namespace prefix', async () => {
    const xml = DOCUMENT_XML.replace(/\bw(?=[:=])/g, 'ns0');
    expect(await extractTexts(createDocxWithMainPart(xml))).toEqual([
      'Lava cools.',
    ]);
  });

  it('reads a part in UTF-16', async () => {
    const bytes = new Uint8Array(
      Buffer.from(`\ufeff${DOCUMENT_XML}`, 'utf16le'),
    );
    expect(await extractTexts(createDocxWithMainPart(bytes))).toEqual([
      'Lava cools.',
    ]);
  });

  it('keeps characters that straddle a chunk boundary', async () => {
    const texts = await extractTexts(
      createDocx(createParagraphXml('é€é€é€.').repeat(3000)),
    );
    expect(texts).toEqual(Array(3000).fill('é€é€é€.'));
  });

  it.each([
    ['uncompressed entries', { compression: 'STORE' }],
    ['data descriptors', { compression: 'DEFLATE', streamFiles: true }],
    ['a comment', { comment: 'Exported' }],
  ])('reads an archive with %s', async (_, options) => {
    const file = new JSZip()
      .file(MAIN_PART, DOCUMENT_XML)
      .generateAsync({ type: 'uint8array', ...options });
    expect(await extractTexts(file)).toEqual(['Lava cools.']);
  });

  it('reads ZIP64 sizes', async () => {
    const zip = await createZip({ [MAIN_PART]: DOCUMENT_XML });
    expect(
      await extractTexts(convertToZip64(zip, DOCUMENT_XML.length)),
    ).toEqual(['Lava cools.']);
  });
});

describe('packages that are refused', () => {
  it('refuses a truncated archive', async () => {
    const file = (await createDocx(BODY_XML)).slice(0, 400);
    await expect(extractTexts(file)).rejects.toMatchObject({ code: 'corrupt' });
  });

  it('refuses XML that breaks off', async () => {
    await expect(
      extractTexts(createDocxWithMainPart(DOCUMENT_XML.slice(0, -20))),
    ).rejects.toMatchObject({ code: 'corrupt' });
  });

  it('refuses a package whose main part is missing', async () => {
    const file = createZip({
      '_rels/.rels': createRelationshipsXml({ officeDocument: MAIN_PART }),
    });
    await expect(extractTexts(file)).rejects.toMatchObject({ code: 'corrupt' });
  });

  it.each([
    ['an ODT', 'mimetype'],
    ['a PPTX', 'ppt/presentation.xml'],
    ['a plain ZIP archive', 'notes.txt'],
  ])('refuses %s as an unsupported format', async (_, name) => {
    await expect(
      extractTexts(createZip({ [name]: 'content' })),
    ).rejects.toMatchObject({ code: 'unsupported-format' });
  });

  it('refuses an archive with a ZIP password', async () => {
    const file = patchDirectoryField(
      await createDocx(BODY_XML),
      'word/styles.xml',
      'flags',
      1,
    );
    await expect(extractTexts(file)).rejects.toMatchObject({
      code: 'password-protected',
    });
  });

  it('refuses a part that unzips to over 50 MB', async () => {
    const file = patchDirectoryField(
      await createDocx(BODY_XML),
      'word/styles.xml',
      'unzippedSize',
      52_428_801,
    );
    await expect(extractTexts(file)).rejects.toMatchObject({
      code: 'file-too-large',
      detail: 'unzipped-size',
    });
  });

  it('refuses a part that is larger than it declares', async () => {
    const file = patchDirectoryField(
      await createDocx(BODY_XML),
      'word/styles.xml',
      'unzippedSize',
      10,
    );
    await expect(extractTexts(file)).rejects.toMatchObject({ code: 'corrupt' });
  });

  it('refuses over 5,000,000 characters of text', async () => {
    const file = createDocx(createParagraphXml('a'.repeat(1000)).repeat(5001));
    await expect(extractTexts(file)).rejects.toMatchObject({
      code: 'file-too-large',
      detail: 'text-length',
    });
  });
});
