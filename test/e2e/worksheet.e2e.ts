import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { launchChromium } from '../../scripts/preview/launchChromium';
import { createWorksheetHtml, getPaperSize } from '../../src/export/worksheet';
import { installPdfPolyfills } from '../../src/polyfills/installPdfPolyfills';
import {
  buildNewQuiz,
  buildQuestion,
  buildStoredQuiz,
} from '../support/quizFixtures';

/** The PDFs stay here for inspection. */
const OUTPUT_DIRECTORY = 'build/worksheets';
const LABELS = {
  name: 'Name',
  date: 'Date',
  score: 'Score',
  instructions: 'Mark the best answer.',
  answerKey: 'Answer key',
};

let browser;

before(async () => {
  installPdfPolyfills();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  browser = await launchChromium();
});

after(() => browser.close());

async function printWorksheet(
  name,
  newQuiz,
  { includeAnswerKey = true, countryCode = 'DE' } = {},
) {
  const page = await browser.newPage();
  await page.setContent(
    createWorksheetHtml(buildStoredQuiz(newQuiz), {
      includeAnswerKey,
      paperSize: getPaperSize(countryCode),
      labels: LABELS,
    }),
  );
  const bytes = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  await writeFile(`${OUTPUT_DIRECTORY}/${name}.pdf`, bytes);

  const { extractText, getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf);
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return {
    pages: text.map(pageText => pageText.replace(/\s+/g, ' ')),
    sizePt: [Math.round(width), Math.round(height)],
  };
}

function findPageIndex(pages, text) {
  const index = pages.findIndex(page => page.includes(text));
  assert.notEqual(index, -1, `no page contains "${text}"`);
  return index;
}

describe('a worksheet of 50 questions', () => {
  const questionNumbers = Array.from({ length: 50 }, (_, index) => index + 1);
  let pages;

  before(async () => {
    ({ pages } = await printWorksheet('fifty', buildNewQuiz(50), {
      countryCode: 'US',
    }));
  });

  it('starts with the title and the name, date and score lines', () => {
    assert.match(pages[0], /Cell biology Name Date Score \/ 50 Mark/);
  });

  it('keeps each question on one page with its choices', () => {
    for (const number of questionNumbers) {
      const page = pages[findPageIndex(pages, `${number}. Fact ${number} is`)];
      for (const word of ['answer', 'alpha', 'beta', 'gamma']) {
        assert.match(page, new RegExp(`[A-D] ${word} ${number}\\b`));
      }
    }
  });

  it('puts the answer key on the last page, with no question', () => {
    assert.equal(findPageIndex(pages, 'Answer key'), pages.length - 1);
    assert.doesNotMatch(pages.at(-1), /Fact/);
  });

  it('lists in the key the letter printed beside each correct choice', () => {
    const questionText = pages.slice(0, -1).join(' ');
    for (const number of questionNumbers) {
      const [entry] = questionText.match(`[A-D] answer ${number}\\b`);
      assert.ok(pages.at(-1).includes(`${number}. ${entry}`), entry);
    }
  });
});

describe('a worksheet with every text at its maximum length', () => {
  const padText = (start, end, length) =>
    `${start} ${'Wide words '.repeat(50)}`.slice(0, length - end.length - 1) +
    ` ${end}`;
  const questions = Array.from({ length: 50 }, (_, index) =>
    buildQuestion(
      padText(`start${index}:`, '____.', 500),
      [...'uvwxyz'].map(letter => padText('Choice', `${letter}${index}:`, 200)),
    ),
  );
  let pages;

  before(async () => {
    const quiz = buildNewQuiz(0, { title: 'W'.repeat(80), questions });
    ({ pages } = await printWorksheet('longest', quiz, { countryCode: 'US' }));
  });

  it('splits no question over pages', () => {
    for (const index of questions.keys()) {
      assert.deepEqual(
        [...'uvwxyz'].map(letter =>
          findPageIndex(pages, ` ${letter}${index}:`),
        ),
        Array(6).fill(findPageIndex(pages, `start${index}:`)),
      );
    }
  });

  it('fits the answer key on one page', () => {
    assert.equal(findPageIndex(pages, 'Answer key'), pages.length - 1);
  });
});

it('fits a full answer key on one page under the longest title', async () => {
  const quiz = buildNewQuiz(50, { title: 'W'.repeat(80) });
  const { pages } = await printWorksheet('long-title', quiz, {
    countryCode: 'US',
  });
  assert.equal(findPageIndex(pages, 'Answer key'), pages.length - 1);
});

it('omits the answer key when it is off', async () => {
  const { pages } = await printWorksheet('no-key', buildNewQuiz(3), {
    includeAnswerKey: false,
  });
  assert.deepEqual(
    pages.map(page => page.includes('Answer key')),
    [false],
  );
});

it('prints on A4 in Germany', async () => {
  assert.deepEqual(
    (await printWorksheet('a4', buildNewQuiz(3))).sizePt,
    [595, 842],
  );
});

it('prints on Letter in the United States', async () => {
  const { sizePt } = await printWorksheet('letter', buildNewQuiz(3), {
    countryCode: 'US',
  });
  assert.deepEqual(sizePt, [612, 792]);
});

it('prints markup as text', async () => {
  const quiz = buildNewQuiz(0, {
    title: '</title><i>Tags</i>',
    questions: [
      buildQuestion('<script>a & b</script>', ['<b>"é"</b>', '&amp;']),
    ],
  });
  const { pages } = await printWorksheet('markup', quiz);
  for (const text of [
    quiz.title,
    '<script>a & b</script>',
    '<b>"é"</b>',
    '&amp;',
  ]) {
    assert.equal(findPageIndex(pages, text), 0);
  }
});
