import {
  analyzePages,
  raise,
  readTexts,
  stackLines,
} from '../../../test/support/pdfFixture';

const START_LINES = [
  'Ice flows. Glaciers form where more snow',
  'falls in winter than the sun is able to melt',
];
const START = stackLines(START_LINES, { y: 600 });
const START_TEXT = START_LINES.join(' ');
const END = { text: 'during the short summer.', y: 200 };
const JOINED_TEXT = `${START_TEXT} during the short summer.`;

it('joins a sentence across pages and records the break', async () => {
  expect(await analyzePages(START, [END])).toEqual([
    {
      kind: 'paragraph',
      text: JOINED_TEXT,
      emphasis: [],
      page: 1,
      pageBreaks: [{ offset: 86, page: 2 }],
    },
  ]);
});

it('joins a sentence across columns', async () => {
  expect(
    await readTexts([
      ...START,
      { ...END, x: 320, y: 600 },
      { text: 'Deserts are dry.', x: 320, y: 622 },
    ]),
  ).toEqual([JOINED_TEXT, 'Deserts are dry.']);
});

it('joins a sentence that goes on with a name', async () => {
  expect(
    await readTexts(START, [
      { text: 'Alpine summers notwithstanding.', y: 200 },
    ]),
  ).toEqual([`${START_TEXT} Alpine summers notwithstanding.`]);
});

it('joins a sentence whose page ends in a short line', async () => {
  const lines = [...START, { text: 'again', y: 628 }];
  expect(await readTexts(lines, [END])).toEqual([
    `${START_TEXT} again during the short summer.`,
  ]);
});

it('puts a footnote after the sentence that it interrupts', async () => {
  const footnote = {
    text: [{ ...raise('1'), size: 5 }, 'Wind removes snow too.'],
    y: 680,
    size: 8,
  };
  expect(await readTexts([...START, footnote], [END])).toEqual([
    JOINED_TEXT,
    'Wind removes snow too.',
  ]);
});

it('puts a caption after the sentence that it interrupts', async () => {
  const caption = { text: 'Figure 2 A glacier seen from the air', y: 160 };
  expect(await readTexts(START, [caption, END])).toEqual([
    JOINED_TEXT,
    caption.text,
  ]);
});

it('does not join text across the title of the next slide', async () => {
  const title = { text: 'Deserts', y: 160, size: 24 };
  expect(await readTexts(START, [title, END])).toEqual([
    START_TEXT,
    'Deserts',
    END.text,
  ]);
});

it('does not join a finished paragraph to the next page', async () => {
  const pages = [
    [{ text: 'Glaciers carve deep valleys as they move downhill.', y: 600 }],
    [{ text: 'Deserts are dry.', y: 200 }],
  ];
  expect(await readTexts(...pages)).toHaveLength(2);
});
