import { readTexts, stackLines } from '../../../test/support/pdfFixture';

const SENTENCES = [
  'Glaciers',
  'Deserts',
  'Reefs',
  'Rivers',
  'Dunes',
  'Caves',
].map(
  subject => `${subject} change the landscape slowly over thousands of years.`,
);

function createPages(getMarginLines) {
  return SENTENCES.map((text, index) => [
    ...getMarginLines(index + 1),
    { text, y: 300 },
  ]);
}

it('removes a repeated header', async () => {
  const pages = createPages(() => [
    { text: 'Earth Science, autumn term', y: 90 },
  ]);
  expect(await readTexts(...pages)).toEqual(SENTENCES);
});

it('removes a footer whose number changes', async () => {
  const pages = createPages(page => [
    { text: `Earth Science, sheet ${page}`, y: 760 },
  ]);
  expect(await readTexts(...pages)).toEqual(SENTENCES);
});

it('removes a header that changes with the section', async () => {
  const titles = ['Ice', 'Ice', 'Ice', 'Ice', 'Sand', 'Rock'];
  const pages = createPages(page => [{ text: titles[page - 1], y: 90 }]);
  expect(await readTexts(...pages)).toEqual(SENTENCES);
});

it('removes the header and number of a page that is read alone', async () => {
  const [page] = createPages(() => [
    { text: 'Earth Science', y: 40, size: 8 },
    { text: '– 17 –', x: 290, y: 760 },
  ]);
  expect(await readTexts(page)).toEqual([SENTENCES[0]]);
});

it('removes a header of which only one half repeats', async () => {
  const titles = ['Ice', 'Sand', 'Coral', 'Water', 'Wind', 'Rock'];
  const pages = createPages(page => [
    { text: 'Earth Science', y: 90 },
    { text: titles[page - 1], x: 480, y: 90 },
  ]);
  expect(await readTexts(...pages)).toEqual(SENTENCES);
});

it('keeps a table row with a number at the top of a page', async () => {
  const lines = [
    { text: 'Nile', y: 80 },
    { text: '6650', x: 300, y: 80 },
    { text: 'Amazon', y: 110 },
    { text: '6400', x: 300, y: 110 },
  ];
  expect(await readTexts(lines)).toEqual(['Nile', '6650', 'Amazon', '6400']);
});

it('keeps a title that the header repeats', async () => {
  const pages = createPages(() => [{ text: 'Earth Science', y: 40, size: 8 }]);
  pages[0].push({ text: 'Earth Science', y: 100, size: 20 });
  expect(await readTexts(...pages)).toEqual(['Earth Science', ...SENTENCES]);
});

it('keeps a title that several slides share', async () => {
  const pages = createPages(page =>
    page <= 3 ? [{ text: 'Erosion', y: 70, size: 24 }] : [],
  );
  expect(
    (await readTexts(...pages)).filter(text => text === 'Erosion'),
  ).toHaveLength(3);
});

it('keeps a paragraph that is repeated at the top of each page', async () => {
  const lines = [
    'Read the passage and then answer each of the questions under it in',
    'complete sentences.',
  ];
  const texts = await readTexts(
    ...createPages(() => stackLines(lines, { y: 80 })),
  );
  expect(texts.filter(text => text === lines.join(' '))).toHaveLength(6);
});
