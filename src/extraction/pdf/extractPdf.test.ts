import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import { createPdf, stackLines } from '../../../test/support/pdfFixture';
import { ImportError } from '../../domain/ImportError';
import { CancellationError, TimeSlicer } from '../../tasks/TimeSlicer';
import { createMemorySource } from '../createMemorySource';
import { countPdfPages, extractPdf } from './extractPdf';

const SENTENCES = [
  'Glaciers carve deep valleys as they move slowly downhill.',
  'Deserts receive less rain than they lose to evaporation.',
  'Coral reefs grow only in warm, shallow and sunlit water.',
];

function createChapter() {
  return createPdf(SENTENCES.map(sentence => stackLines([sentence])));
}

/** Adds 2 MB of image data to the resources of the second page. */
async function createIllustratedChapter() {
  const document = await PDFDocument.load(await createChapter());
  const image = document.context.stream(new Uint8Array(2_000_000), {
    Subtype: 'Image',
  });
  document
    .getPage(1)
    .node.newXObject('Image', document.context.register(image));
  return document.save();
}

function readFixture(fileName) {
  return readFileSync(
    path.join(__dirname, '../../../test/fixtures/pdf', fileName),
  );
}

function extractSource(source, options = {}) {
  return extractPdf(source, {
    fileName: null,
    slicer: new TimeSlicer(),
    onProgress: () => {},
    ...options,
  });
}

function extractBytes(bytes, options = {}) {
  return extractSource(createMemorySource(bytes), options);
}

function countPages(bytes) {
  return countPdfPages(createMemorySource(bytes), new TimeSlicer());
}

function createEmptyPages(pageCount) {
  return createPdf(Array.from({ length: pageCount }, () => []));
}

describe('countPdfPages', () => {
  it('accepts 300 pages', async () => {
    expect(await countPages(await createEmptyPages(300))).toBe(300);
  });

  it('rejects 301 pages', async () => {
    await expect(countPages(await createEmptyPages(301))).rejects.toMatchObject(
      { code: 'too-many-pages' },
    );
  });

  it('rejects a file with a user password', async () => {
    await expect(
      countPages(readFixture('user-password.pdf')),
    ).rejects.toMatchObject({ code: 'password-protected' });
  });

  it('rejects an interrupted download as corrupt', async () => {
    const bytes = (await createChapter()).subarray(0, 200);
    await expect(countPages(bytes)).rejects.toMatchObject({ code: 'corrupt' });
  });

  it('rejects an empty file as corrupt', async () => {
    await expect(countPages(new Uint8Array())).rejects.toMatchObject({
      code: 'corrupt',
    });
  });

  it('reads under a tenth of a file that is mostly an image', async () => {
    const source = createMemorySource(await createIllustratedChapter());
    const readRange = jest.spyOn(source, 'readRange');

    await countPdfPages(source, new TimeSlicer());

    const byteCount = readRange.mock.calls.reduce(
      (sum, [start, end]) => sum + end - start,
      0,
    );
    expect(byteCount).toBeLessThan(200_000);
  });
});

describe('extractPdf', () => {
  it('opens a file that has only an owner password', async () => {
    const { blocks } = await extractBytes(readFixture('owner-password.pdf'));
    expect(blocks[0].text).toBe(SENTENCES[0]);
  });

  it('reads only the pages of the range, under their own numbers', async () => {
    const result = await extractBytes(await createChapter(), {
      pageRange: { first: 2, last: 2 },
    });
    expect(result).toEqual({
      pageCount: 3,
      blocks: [
        { kind: 'paragraph', text: SENTENCES[1], emphasis: [], page: 2 },
      ],
    });
  });

  it('clamps a range that passes the last page', async () => {
    const { blocks } = await extractBytes(await createChapter(), {
      pageRange: { first: 2, last: 9 },
    });
    expect(blocks.map(block => block.page)).toEqual([2, 3]);
  });

  it('reports rising progress that ends at 1', async () => {
    const fractions = [];
    await extractBytes(await createChapter(), {
      onProgress: fraction => fractions.push(fraction),
    });
    expect(fractions).toEqual(
      [0.32, 0.65, 0.97, 1].map(value => expect.closeTo(value, 2)),
    );
  });

  it('reads no further page once it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const extraction = extractBytes(await createChapter(), {
      slicer: new TimeSlicer(controller.signal),
      onProgress,
    });

    await expect(extraction).rejects.toBeInstanceOf(CancellationError);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('can be cancelled before the first page', async () => {
    const controller = new AbortController();
    controller.abort();
    const extraction = extractBytes(await createChapter(), {
      slicer: new TimeSlicer(controller.signal),
    });
    await expect(extraction).rejects.toBeInstanceOf(CancellationError);
  });

  it('passes on a read error instead of calling the file corrupt', async () => {
    const error = new Error('The cached copy was deleted');
    const source = createMemorySource(await createIllustratedChapter());
    const onProgress = () =>
      jest.spyOn(source, 'readRange').mockRejectedValue(error);
    await expect(extractSource(source, { onProgress })).rejects.toBe(error);
  });

  it('makes no network request', async () => {
    const request = jest.fn();
    const originals = {
      fetch: global.fetch,
      XMLHttpRequest: global.XMLHttpRequest,
    };
    Object.assign(global, { fetch: request, XMLHttpRequest: request });
    try {
      // The fixture's fonts are not embedded, so pdf.js would like to load them.
      await extractBytes(await createChapter());
    } finally {
      Object.assign(global, originals);
    }
    expect(request).not.toHaveBeenCalled();
  });
});

describe('a scan', () => {
  const stamp = 'Digitised by the town library for private study only.';

  it.each([
    ['no text', [[]]],
    ['page numbers', ['1', '2', '3'].map(text => [{ text, y: 800 }])],
    ['one short stamp', [[{ text: 'Scanned with PocketScan', y: 500 }]]],
    ['a stamp on each page', [1, 2].map(() => [{ text: stamp, y: 500 }])],
    ['a stamp on its first page', [[{ text: stamp, y: 500 }], [], [], []]],
  ])('with %s has no text layer', async (_, pages) => {
    await expect(extractBytes(await createPdf(pages))).rejects.toMatchObject({
      code: 'no-text-layer',
    });
  });
});

it('does not take a short note for a scan', async () => {
  const { blocks } = await extractBytes(
    await createPdf([stackLines([SENTENCES[0]])]),
  );
  expect(blocks).toHaveLength(1);
});

describe('a damaged file', () => {
  const PARAMETERS = { seed: 20270110, numRuns: 150 };

  async function getOutcome(bytes) {
    try {
      const { blocks } = await extractBytes(bytes);
      return blocks.length > 0 ? 'text' : 'empty';
    } catch (error) {
      return error instanceof ImportError ? error.code : String(error);
    }
  }

  it('ends in text or a known error when truncated', async () => {
    const bytes = await createChapter();
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length), async length => {
        expect(['text', 'corrupt', 'no-text-layer']).toContain(
          await getOutcome(bytes.subarray(0, length)),
        );
      }),
      PARAMETERS,
    );
  });

  it('ends in text or a known error when bytes are altered', async () => {
    const bytes = await createChapter();
    const edit = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(
        fc.array(edit, { minLength: 1, maxLength: 12 }),
        async edits => {
          const alteredBytes = bytes.slice();
          edits.forEach(([offset, value]) => (alteredBytes[offset] = value));
          expect(['text', 'corrupt', 'no-text-layer']).toContain(
            await getOutcome(alteredBytes),
          );
        },
      ),
      PARAMETERS,
    );
  });
});
