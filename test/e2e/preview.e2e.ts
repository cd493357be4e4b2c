import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, it } from 'node:test';
import { launchChromium } from '../../scripts/preview/launchChromium';
import { startDevServer } from '../../scripts/preview/previewServers';
import { PreviewSession } from '../../scripts/preview/PreviewSession';
import {
  createSampleDocx,
  createSamplePdf,
  createSampleTxt,
} from '../../scripts/preview/sampleFiles';

let server;
let browser;
let session;
let foreignUrls;
let uncaughtErrors;

before(async () => {
  server = await startDevServer();
  browser = await launchChromium();
});

after(async () => {
  await browser.close();
  await server.close();
});

async function startSession() {
  session = await PreviewSession.create(browser, server.origin);
  foreignUrls = [];
  uncaughtErrors = [];
  session.page.context().on('request', request => {
    if (new URL(request.url()).origin !== server.origin) {
      foreignUrls.push(request.url());
    }
  });
  session.page.on('pageerror', error => uncaughtErrors.push(error.message));
}

async function endSession() {
  await session.close();
  assert.deepEqual(foreignUrls, []);
  assert.deepEqual(uncaughtErrors, []);
}

/** Picks the first choice of each question; returns how many were right. */
async function answerQuiz(questionCount) {
  let correctCount = 0;
  for (let position = 1; position <= questionCount; position += 1) {
    await session.waitForText(`${position} / ${questionCount}`);
    await session.page.getByTestId('choice').first().click();
    const verdict = session.page.getByRole('heading', {
      name: /^(Correct|Not quite)$/,
    });
    correctCount += Number((await verdict.innerText()) === 'Correct');
    await session.pressButton(position < questionCount ? 'Next' : 'See result');
  }
  return correctCount;
}

describe('the preview', () => {
  beforeEach(startSession);
  afterEach(endSession);

  const fileFactories = {
    PDF: () => createSamplePdf(browser, 'en'),
    DOCX: () => createSampleDocx('en'),
    TXT: () => createSampleTxt('en'),
  };
  for (const [format, createFile] of Object.entries(fileFactories)) {
    it(`keeps the score of a quiz from a ${format} across a reload`, async () => {
      await session.launchApp();
      await session.pressButton('Import');
      await session.chooseFile('Choose a file', await createFile());
      await session.getField('Quiz title').fill('Biology');
      await session.pressButton('Generate');
      await session.pressButton('Start Quiz');
      const correctCount = await answerQuiz(10);
      await session.waitForText('XP earned');

      await session.page.reload();

      assert.equal(
        await session.getButton(/^Biology/).innerText(),
        `${format}\nBiology\n10 questions · Today\n${10 * correctCount}%`,
      );
    });
  }

  it('shows the app in a phone-sized frame at the printed address', async () => {
    await session.page.setViewportSize({ width: 1280, height: 900 });
    await session.page.goto(server.origin);
    const app = session.page.frameLocator('iframe');

    await app.getByText('No quizzes yet').waitFor();

    assert.equal((await app.locator('#root').boundingBox()).width, 390);
  });

  it('deletes a quiz after a swipe and a confirmation', async () => {
    await session.launchApp('?seed');

    await session.swipeHorizontally(session.getButton(/^Cell Structure/), -130);
    await session.closeDialog('Delete');

    await session.waitForText('3 quizzes');
    assert.equal(await session.getButton(/^Cell Structure/).count(), 0);
  });

  it('sorts flashcards by the direction of the swipe', async () => {
    await session.launchApp('?seed');
    await session.pressButton(/^Memory and Learning/);
    await session.pressButton('Flashcards');

    for (const [index, distance] of [140, -140, 140, -140, 140].entries()) {
      await session.waitForText(`${index + 1} / 5`);
      await session.swipeHorizontally(
        session.page.getByTestId('flashcard'),
        distance,
      );
    }

    const repeatButton = session.getButton(/^Repeat/);
    assert.equal(await repeatButton.innerText(), 'Repeat 2 cards');
  });

  it('keeps the picked choice in view above the feedback on a small phone', async () => {
    await session.page.setViewportSize({ width: 320, height: 480 });
    await session.launchApp('?seed');
    await session.pressButton(/^Cell Structure/);
    await session.pressButton('Start Quiz');
    const lastChoice = session.page.getByTestId('choice').last();

    await lastChoice.click();
    await session.getButton('Next').waitFor();

    const verdict = session.page.getByRole('heading');
    const isUncovered = await session.page.waitForFunction(
      ([choice, heading]) =>
        choice.getBoundingClientRect().bottom <
        heading.getBoundingClientRect().top,
      [await lastChoice.elementHandle(), await verdict.elementHandle()],
    );
    assert.equal(await isUncovered.jsonValue(), true);
  });
});
