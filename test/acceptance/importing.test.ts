import { screen } from '@testing-library/react-native';
import { createFakeFile } from '../fakes/createFakeFiles';
import { createDocx, createParagraphXml } from '../support/docxFixture';
import { device, renderApp } from '../support/renderApp';
import {
  createHistoryFile,
  createPdfFile,
  HISTORY_PARAGRAPHS,
} from '../support/studyDocuments';
import {
  getButton,
  openTab,
  press,
  renderImport,
  typeText,
} from '../support/userActions';

describe('1. A fresh install', () => {
  it('shows the empty state in Library', async () => {
    await renderApp();

    expect(screen.getByText('No quizzes yet')).toBeOnTheScreen();
    expect(getButton('Import')).toBeOnTheScreen();
  });

  it('shows 0 XP, level 1 and streak 0 in Progress', async () => {
    await renderApp();
    await openTab('Progress');

    expect(screen.getByText('0 XP')).toBeOnTheScreen();
    expect(screen.getByText('Level 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  });
});

describe('2. A TXT of 2,000 words, imported with count 10', () => {
  beforeEach(async () => {
    await renderImport(createHistoryFile());
    await typeText('Questions', '10');
    await press('Generate');
  });

  it('saves a quiz with 10 questions', async () => {
    expect(screen.getByText('10 questions')).toBeOnTheScreen();
    expect((await device.getLatestQuiz()).questions).toHaveLength(10);
  });

  it('gives each question 4 unique choices', async () => {
    const { questions } = await device.getLatestQuiz();

    for (const { choices } of questions) {
      const texts = choices.map(({ text }) => text.trim().toLowerCase());
      expect(texts).toHaveLength(4);
      expect(new Set(texts).size).toBe(4);
    }
  });

  it('gives each question exactly one correct choice', async () => {
    const { questions } = await device.getLatestQuiz();

    for (const { choices } of questions) {
      expect(choices.filter(choice => choice.isCorrect)).toHaveLength(1);
    }
  });
});

describe('3. Airplane mode', () => {
  const openConnection = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeEach(async () => {
    Object.assign(global, {
      fetch: openConnection,
      XMLHttpRequest: openConnection,
      WebSocket: openConnection,
    });
    const bodyXml = HISTORY_PARAGRAPHS.map(text => createParagraphXml(text));
    await renderImport(
      createFakeFile('History.docx', await createDocx(bodyXml.join(''))),
    );
    await typeText('Questions', '5');
    await press('Generate');
    // JSZip advances on real `setImmediate` callbacks, not on the fake timers.
    await screen.findByText('Start Quiz', {}, { timeout: 60_000 });
  });

  it('generates a quiz from a DOCX without a network call', async () => {
    expect(screen.getByText('5 questions')).toBeOnTheScreen();
    expect(openConnection).not.toHaveBeenCalled();
  });

  it('runs the quiz to its result without a network call', async () => {
    const { questions } = await device.getLatestQuiz();

    await press('Start Quiz');
    for (const { choices } of questions) {
      await press(choices.find(choice => choice.isCorrect).text);
      await press(/^(Next|See result)$/);
    }

    expect(screen.getByLabelText('5 of 5 correct, 100%')).toBeOnTheScreen();
    expect(openConnection).not.toHaveBeenCalled();
  });
});

describe('4. A scanned PDF with no text layer', () => {
  beforeEach(async () => {
    await renderImport(await createPdfFile('Scan.pdf', ['', '']));
    await press('Generate');
  });

  it('says that the PDF has no selectable text', () => {
    expect(
      screen.getByText('This PDF has no selectable text'),
    ).toBeOnTheScreen();
  });

  it('creates no quiz', async () => {
    expect(await device.repository.listQuizzes()).toEqual([]);
  });
});
