import { screen } from '@testing-library/react-native';
import { SAMPLE_DOCUMENTS } from '../../src/assets/samples';
import { createFakeExtractor } from '../fakes/createFakeExtractor';
import { createFakeFile } from '../fakes/createFakeFiles';
import { WRITE_STATEMENTS } from '../fakes/createFaultyDriver';
import {
  device,
  getAnnouncements,
  runAndSettle,
  takeConsoleMessages,
} from '../support/renderApp';
import {
  createHistoryFile,
  createPdfFile,
  HISTORY_PARAGRAPHS,
} from '../support/studyDocuments';
import {
  getButton,
  getRow,
  getField,
  getHeading,
  pickFile,
  press,
  pressTwice,
  renderImport,
  typeText,
  WRITE_FAILURE_MESSAGE,
} from '../support/userActions';

const ITALIAN_TEXT =
  'La Repubblica di Venezia fu per molti secoli una delle più grandi potenze commerciali del Mediterraneo. I suoi mercanti portavano spezie e seta dai porti orientali e le vendevano in tutta Europa. Il doge era eletto a vita, ma il suo potere era limitato da numerosi consigli. Nei cantieri della città gli operai costruivano le navi che proteggevano le rotte commerciali. La repubblica cadde nel 1797, quando le truppe di Napoleone entrarono nella laguna. ';

/** Opens Import with a PDF of 10 pages. */
async function renderFakePdfImport() {
  const extractor = createFakeExtractor(HISTORY_PARAGRAPHS.slice(0, 10));
  device.services.textExtractor = extractor;
  const file = createFakeFile('History.pdf', '%PDF-1.7');
  await renderImport(file);
  return { extractor, file };
}

describe('a successful generation', () => {
  it('opens the quiz with the chosen title and question count', async () => {
    await renderImport(createHistoryFile());
    await typeText('Quiz title', 'Exam revision');
    await press('Increase: Questions');

    await press('Generate');

    expect(getHeading('Exam revision')).toBeOnTheScreen();
    expect(
      screen.getByText('History.txt · Created 10 Mar 2026'),
    ).toBeOnTheScreen();
    expect(screen.getByText('11 questions')).toBeOnTheScreen();
    expect(screen.queryByText(/^Only \d+ questions/)).toBeNull();
  });

  it('leads back to Library, where the quiz is listed', async () => {
    await renderImport(createHistoryFile());
    await press('Generate');

    await press('Back');

    expect(getRow('History')).toHaveTextContent(/10 questions · Not studied/);
  });

  it('deletes the copy of the file', async () => {
    const file = createHistoryFile();
    await renderImport(file);

    await press('Generate');

    expect(file.isDeleted).toBe(true);
  });

  it('saves one quiz on a double tap', async () => {
    await renderImport(createHistoryFile());

    await pressTwice('Generate');

    expect(await device.repository.listQuizzes()).toHaveLength(1);
  });

  it('says when it made fewer questions than requested', async () => {
    const text = HISTORY_PARAGRAPHS.slice(0, 6).join('\n\n');
    await renderImport(createFakeFile('Short.txt', text));
    await typeText('Questions', '50');

    await press('Generate');

    const { questions } = await device.getLatestQuiz();
    expect(
      screen.getByText(`Only ${questions.length} questions could be generated`),
    ).toBeOnTheScreen();
  });
});

describe('a slow extraction', () => {
  let file;
  let resumeExtraction;

  beforeEach(async () => {
    const pdfImport = await renderFakePdfImport();
    file = pdfImport.file;
    resumeExtraction = pdfImport.extractor.pauseBeforePage(6);
    await press('Generate');
  });

  it('shows the three stages and the percentage so far', () => {
    expect(screen.getByText('Extracting text')).toBeOnTheScreen();
    expect(screen.getByText('Finding facts')).toBeOnTheScreen();
    expect(screen.getByText('Building questions')).toBeOnTheScreen();
    expect(screen.getByText(/^[1-4]\d%$/)).toBeOnTheScreen();
    expect(getAnnouncements()).toContain('Extracting text');
  });

  it('returns to Import on Cancel and saves nothing', async () => {
    await press('Cancel');
    await runAndSettle(resumeExtraction);

    expect(getHeading('Import')).toBeOnTheScreen();
    expect(await device.repository.listQuizzes()).toEqual([]);
  });

  it('keeps the file for Generate after Cancel', async () => {
    await press('Cancel');
    await runAndSettle(resumeExtraction);
    expect(file.isDeleted).toBe(false);

    await press('Generate');

    expect(getButton('Start Quiz')).toBeOnTheScreen();
    expect(await device.repository.listQuizzes()).toHaveLength(1);
  });
});

describe('a slow save', () => {
  it('leaves no quiz when Cancel is pressed during it', async () => {
    await renderFakePdfImport();
    const resumeWrites = device.database.delayStatements(WRITE_STATEMENTS);
    await press('Generate');

    await press('Cancel');
    await runAndSettle(resumeWrites);

    expect(await device.repository.listQuizzes()).toEqual([]);
  });
});

describe('a failed generation', () => {
  it.each([
    ['Not enough readable text', 'A text of under 300 characters.'],
    ['Not enough facts for a quiz', 'It is what it is. '.repeat(30)],
  ])('says "%s" and saves nothing', async (title, text) => {
    await renderImport(createFakeFile('Notes.txt', text));

    await press('Generate');

    expect(getHeading(title)).toBeOnTheScreen();
    expect(await device.repository.listQuizzes()).toEqual([]);
  });

  it('succeeds on Retry once the cause is gone', async () => {
    const { extractor } = await renderFakePdfImport();
    extractor.extractText.mockRejectedValueOnce(new Error('EIO'));
    await press('Generate');
    expect(getHeading('The import did not finish')).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with Error$/),
    ]);

    await press('Retry');

    expect(getButton('Start Quiz')).toBeOnTheScreen();
  });

  it('saves no part of the quiz when the write fails', async () => {
    await renderFakePdfImport();
    const tablesBefore = await device.readTables();
    device.database.failStatements(/INSERT INTO choices/);

    await press('Generate');

    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(await device.readTables()).toEqual(tablesBefore);
    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with Error$/),
    ]);
  });

  it('offers to choose another file', async () => {
    await renderImport(createFakeFile('Notes.txt', 'Too short.'));
    await press('Generate');

    await pickFile(createHistoryFile(), 'Choose another file');

    expect(getField('Quiz title')).toHaveDisplayValue('History');
  });
});

describe('the page range', () => {
  async function typePageRange(first: string, last: string) {
    await press(/^Pages/);
    await typeText('From page', first);
    await typeText('To page', last);
  }

  it('is not offered for a TXT', async () => {
    await renderImport(createHistoryFile());

    expect(screen.queryByText('Pages')).toBeNull();
  });

  it('defaults to all pages', async () => {
    await renderFakePdfImport();

    expect(screen.getByText('All 10 pages')).toBeOnTheScreen();
  });

  it('takes questions from only the chosen pages of a real PDF', async () => {
    await renderImport(
      await createPdfFile('History.pdf', HISTORY_PARAGRAPHS.slice(0, 12)),
    );
    await typePageRange('5', '10');
    await press('Done');
    expect(screen.getByText('5 to 10 of 12')).toBeOnTheScreen();

    await press('Generate');

    const { questions } = await device.getLatestQuiz();
    const pages = questions.map(question => question.sourcePage);
    expect(Math.min(...pages)).toBeGreaterThanOrEqual(5);
    expect(Math.max(...pages)).toBeLessThanOrEqual(10);
  });

  it('refuses a first page after the last', async () => {
    await renderFakePdfImport();

    await typePageRange('7', '3');

    expect(
      screen.getByText('The first page must not come after the last'),
    ).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });
});

describe('the language check', () => {
  /** A text in another language than the chosen one may give too few questions. */
  const GENERATOR_OUTCOME = /^(Notes|Not enough facts for a quiz)$/;

  async function generateFrom(text: string) {
    await renderImport(createFakeFile('Notes.txt', text));
    await press('Generate');
  }

  it('offers the language that the text is in', async () => {
    await generateFrom(SAMPLE_DOCUMENTS.de.text);
    expect(getHeading('This looks like German')).toBeOnTheScreen();

    await press('Use German');

    expect((await device.getLatestQuiz()).contentLanguage).toBe('de');
  });

  it('lets the learner keep the chosen language', async () => {
    await renderImport(createHistoryFile('Notes.txt'));
    await press('Deutsch', 'radio');
    await press('Generate');

    await press('Keep German');

    expect(getHeading(GENERATOR_OUTCOME)).toBeOnTheScreen();
    expect(await device.repository.listQuizzes()).not.toContainEqual(
      expect.objectContaining({ contentLanguage: 'en' }),
    );
  });

  it('says when the text is in none of the four, and returns on Cancel', async () => {
    await generateFrom(ITALIAN_TEXT);
    expect(getHeading('This text is in another language')).toBeOnTheScreen();

    await press('Cancel');

    expect(getHeading('Import')).toBeOnTheScreen();
  });

  it('lets the learner go on with a text in none of the four', async () => {
    await generateFrom(ITALIAN_TEXT);

    await press('Go on anyway');

    expect(getHeading(GENERATOR_OUTCOME)).toBeOnTheScreen();
  });

  it('gives way to a file that arrives while it asks', async () => {
    await generateFrom(ITALIAN_TEXT);

    await runAndSettle(() =>
      device.services.files.emitIncomingFile(createHistoryFile()),
    );

    expect(getField('Quiz title')).toHaveDisplayValue('History');
  });
});
