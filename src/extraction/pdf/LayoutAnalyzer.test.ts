import fc from 'fast-check';
import { readTexts, stackLines } from '../../../test/support/pdfFixture';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import { LayoutAnalyzer } from './LayoutAnalyzer';

const LINES = [
  'Glaciers carve deep valleys as they move',
  'slowly down from the mountains.',
];
const SENTENCE =
  'Glaciers carve deep valleys as they move slowly down from the mountains.';

it.each([
  [
    90,
    [
      { x: 200, y: 600 },
      { x: 214, y: 600 },
    ],
  ],
  [
    180,
    [
      { x: 500, y: 600 },
      { x: 500, y: 586 },
    ],
  ],
  [
    270,
    [
      { x: 400, y: 200 },
      { x: 386, y: 200 },
    ],
  ],
])(
  'reads a page whose text is turned by %d degrees',
  async (angle, positions) => {
    const lines = LINES.map((text, index) => ({
      text,
      angle,
      ...positions[index],
    }));
    expect(await readTexts({ lines, rotation: angle })).toEqual([SENTENCE]);
  },
);

it('reads upright text on a page that the viewer rotates', async () => {
  expect(await readTexts({ lines: stackLines(LINES), rotation: 90 })).toEqual([
    SENTENCE,
  ]);
});

it('drops a diagonal watermark', async () => {
  const watermark = { text: 'DRAFT', y: 230, size: 60, angle: 45 };
  expect(await readTexts([watermark, ...stackLines(LINES)])).toEqual([
    SENTENCE,
  ]);
});

it('reads text with a shadow once', async () => {
  const shadow = stackLines(LINES, { x: 72.5, y: 200.5 });
  expect(await readTexts([...shadow, ...stackLines(LINES)])).toEqual([
    SENTENCE,
  ]);
});

it('drops the loose labels of a diagram', async () => {
  const labels = stackLines(['H', 'OH', '12'], { y: 300, spacing: 40 });
  expect(await readTexts([...stackLines(LINES), ...labels])).toEqual([
    SENTENCE,
  ]);
});

it('builds valid blocks from any arrangement of text', async () => {
  const item = fc
    .record({
      str: fc.constantFrom(
        'word',
        'The end.',
        'hy-',
        '•',
        '1.',
        '2',
        '´',
        'e',
        'x =',
        '(1)',
        '”',
        'A',
        ' ',
        '\0',
        'and so the line goes on for a while',
      ),
      fontName: fc.constantFrom('f1', 'f2'),
      size: fc.constantFrom(0, 7, 11, 11, 30),
      x: fc.nat(12).map(step => step * 9),
      y: fc.nat(12).map(step => 700 - step * 5),
    })
    .map(({ str, fontName, size, x, y }) => ({
      str,
      fontName,
      width: (str.length * size) / 2,
      transform: [size, 0, 0, size, x, y],
    }));
  const pages = fc.array(fc.array(item, { maxLength: 40, size: 'max' }), {
    maxLength: 3,
  });

  await fc.assert(
    fc.asyncProperty(pages, async itemsByPage => {
      const analyzer = new LayoutAnalyzer(new TimeSlicer());
      for (const [index, items] of itemsByPage.entries()) {
        await analyzer.addPage(
          { items, view: [0, 0, 595, 842], type3FontNames: new Set(['f2']) },
          index + 1,
        );
      }
      for (const { text } of await analyzer.createBlocks()) {
        expect(text).toMatch(/^\S+( \S+)*$/);
      }
    }),
    { seed: 20270110, numRuns: 1500 },
  );
});
