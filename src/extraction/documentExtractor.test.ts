import fc from 'fast-check';
import {
  createDocumentXml,
  createDocx,
  createParagraphXml,
  createRunXml,
  createTableXml,
  createZip,
} from '../../test/support/docxFixture';
import { ImportError } from '../domain/ImportError';
import { CancellationError, TimeSlicer } from '../tasks/TimeSlicer';
import { createMemorySource } from './createMemorySource';
import { documentExtractor } from './documentExtractor';

const PROSE = 'Der Ätna ist der höchste aktive Vulkan Europas. '.repeat(8);
const BODY_XML =
  createParagraphXml(PROSE) +
  createParagraphXml(
    createRunXml('Lava', '<w:b/>'),
    '<w:pStyle w:val="Title"/>',
  ) +
  createParagraphXml('<m:oMath><m:r><m:t>x</m:t></m:r></m:oMath>') +
  createTableXml([['Etna', 'Italy']]);
const PNG = Buffer.from('89504e470d0a1a0a0000000d49484452000000010000', 'hex');

function extractText(content, options = {}) {
  return documentExtractor.extractText(
    createMemorySource(Buffer.from(content)),
    {
      fileName: null,
      slicer: new TimeSlicer(),
      onProgress: () => {},
      ...options,
    },
  );
}

function inspectSource(source) {
  return documentExtractor.inspectDocument(source, {
    fileName: null,
    slicer: new TimeSlicer(),
  });
}

function createCompoundFile(streamName) {
  const bytes = Buffer.alloc(1024);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.write(streamName, 640, 'utf16le');
  return bytes;
}

describe('format detection', () => {
  it('reads a DOCX that is named as text', async () => {
    expect(
      await extractText(await createDocx(BODY_XML), { fileName: 'notes.txt' }),
    ).toMatchObject({ sourceType: 'docx', pageCount: null });
  });

  it('reads text that is named as a DOCX', async () => {
    expect(await extractText(PROSE, { fileName: 'notes.docx' })).toMatchObject({
      sourceType: 'txt',
    });
  });

  it('reads text that mentions the PDF signature', async () => {
    expect(
      await extractText(`Files start with %PDF-1.7 in ASCII. ${PROSE}`),
    ).toMatchObject({ sourceType: 'txt' });
  });

  it.each([
    ['RTF', `{\\rtf1\\ansi ${PROSE}}`],
    ['HTML', `<!DOCTYPE html><p>${PROSE}</p>`],
    ['an image', PNG],
    ['a legacy PowerPoint file', createCompoundFile('PowerPoint Document')],
  ])('refuses %s as an unsupported format', async (_, content) => {
    await expect(extractText(content)).rejects.toMatchObject({
      code: 'unsupported-format',
      detail: undefined,
    });
  });

  it('names a Word 97-2003 file', async () => {
    await expect(
      extractText(createCompoundFile('WordDocument')),
    ).rejects.toMatchObject({
      code: 'unsupported-format',
      detail: 'legacy-word',
    });
  });

  it('names an encrypted DOCX', async () => {
    await expect(
      extractText(createCompoundFile('EncryptedPackage')),
    ).rejects.toMatchObject({ code: 'password-protected' });
  });

  it('names UTF-16 without a byte order mark', async () => {
    await expect(
      extractText(Buffer.from(PROSE, 'utf16le')),
    ).rejects.toMatchObject({ code: 'unsupported-encoding' });
  });

  it.each([
    ['notes.pdf', 'corrupt'],
    ['notes.DOCX', 'corrupt'],
    ['notes.txt', 'insufficient-text'],
  ])('reports an empty %s as %s', async (fileName, code) => {
    await expect(extractText('', { fileName })).rejects.toMatchObject({ code });
  });

  it('reports a PDF full of zeros as corrupt', async () => {
    await expect(
      extractText(Buffer.alloc(2000), { fileName: 'notes.pdf' }),
    ).rejects.toMatchObject({ code: 'corrupt' });
  });
});

describe('limits', () => {
  it('refuses a file over 20 MB without reading it', async () => {
    const source = { size: 20_971_521, readRange: jest.fn() };
    await expect(inspectSource(source)).rejects.toMatchObject({
      code: 'file-too-large',
    });
    expect(source.readRange).not.toHaveBeenCalled();
  });

  it('accepts a file of exactly 20 MB', async () => {
    const source = createMemorySource(Buffer.alloc(20_971_520, 'a'));
    expect(await inspectSource(source)).toEqual({
      sourceType: 'txt',
      pageCount: null,
    });
  });

  it('accepts 300 characters', async () => {
    expect((await extractText('a'.repeat(300))).blocks).toHaveLength(1);
  });

  it('refuses 299 characters, however much whitespace surrounds them', async () => {
    await expect(
      extractText(`   ${'a'.repeat(299)}\n\n`),
    ).rejects.toMatchObject({ code: 'insufficient-text' });
  });
});

describe.each([
  ['DOCX', () => createDocx(BODY_XML.repeat(300))],
  ['TXT', () => `${PROSE}\n`.repeat(600)],
])('a long %s', (_, createFile) => {
  it('reports progress that rises to 1', async () => {
    const fractions = [];
    await extractText(await createFile(), {
      onProgress: fraction => fractions.push(fraction),
    });
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops when cancelled', async () => {
    const controller = new AbortController();
    const options = {
      slicer: new TimeSlicer(controller.signal),
      onProgress: () => controller.abort(),
    };
    await expect(extractText(await createFile(), options)).rejects.toThrow(
      CancellationError,
    );
  });
});

describe('damaged files', () => {
  const PARAMETERS = { seed: 20, numRuns: 300 };

  /** Resolves if `content` ends in an `ImportError` or in well-formed blocks. */
  async function expectErrorOrBlocks(content) {
    const outcome = await extractText(content).catch(error => error);
    if (outcome instanceof Error) {
      expect(outcome).toBeInstanceOf(ImportError);
      return;
    }
    for (const { text, emphasis } of outcome.blocks) {
      expect(text).toMatch(/^\S+( \S+)*$/);
      expect(
        emphasis.filter(({ start, end }) => start >= end || end > text.length),
      ).toEqual([]);
    }
  }

  function createAlterations(bytes) {
    return fc
      .array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
        minLength: 1,
        maxLength: 4,
      })
      .map(changes => {
        const alteredBytes = Buffer.from(bytes);
        changes.forEach(([offset, value]) =>
          alteredBytes.writeUInt8(value, offset),
        );
        return alteredBytes;
      });
  }

  describe.each([
    ['DOCX', () => createDocx(BODY_XML)],
    ['UTF-8 TXT', () => Buffer.from(`# Ätna\n\n- **Lava**\n${PROSE}`)],
    ['UTF-16 TXT', () => Buffer.from(`\ufeff${PROSE}`, 'utf16le')],
  ])('%s', (_, createFile) => {
    it('ends in a known error or text when truncated', async () => {
      const bytes = await createFile();
      const truncations = fc
        .nat(bytes.length)
        .map(length => bytes.subarray(0, length));
      await fc.assert(
        fc.asyncProperty(truncations, expectErrorOrBlocks),
        PARAMETERS,
      );
    });

    it('ends in a known error or text when altered', async () => {
      await fc.assert(
        fc.asyncProperty(
          createAlterations(await createFile()),
          expectErrorOrBlocks,
        ),
        PARAMETERS,
      );
    });
  });

  it('ends in a known error or text when the XML is altered', async () => {
    const alterations = createAlterations(
      Buffer.from(createDocumentXml(BODY_XML)),
    );
    await fc.assert(
      fc.asyncProperty(alterations, async xml =>
        expectErrorOrBlocks(
          await createZip({ 'word/document.xml': xml.toString() }),
        ),
      ),
      PARAMETERS,
    );
  });

  it('ends in a known error or text for any nesting of Word elements', async () => {
    const names =
      'w:p w:r w:t w:rPr w:pPr w:tbl w:tr w:tc w:del w:br w:sym w:fldChar w:gridSpan m:oMath m:t m:f m:chr mc:Choice'.split(
        ' ',
      );
    const { element } = fc.letrec(tie => ({
      element: fc.oneof(
        { maxDepth: 6 },
        fc.constant('Ash'),
        fc
          .tuple(
            fc.constantFrom(...names),
            fc.array(tie('element'), { maxLength: 4 }),
          )
          .map(([name, children]) => `<${name}>${children.join('')}</${name}>`),
      ),
    }));
    await fc.assert(
      fc.asyncProperty(element, async xml =>
        expectErrorOrBlocks(
          await createDocx(`${BODY_XML}<w:p>${xml}</w:p>${xml}`),
        ),
      ),
      PARAMETERS,
    );
  });

  it('ends in a known error or text for any mix of Markdown marks', async () => {
    const marks = [
      '*',
      '**',
      '_',
      '#',
      '- ',
      '1. ',
      '|',
      '\t',
      '\n',
      '\r',
      ' ',
      '[',
      '](',
      ')',
      '> ',
      '---',
      'Ash',
      'é',
      '\u0301',
      '\u00ad',
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...marks), { maxLength: 40, size: 'max' }),
        parts => expectErrorOrBlocks(`${parts.join('')}\n${PROSE}`),
      ),
      PARAMETERS,
    );
  });
});
