import { fireEvent, screen } from '@testing-library/react-native';
import { ImportError } from '../../src/domain/ImportError';
import { createFakeExtractor } from '../fakes/createFakeExtractor';
import { createFakeFile } from '../fakes/createFakeFiles';
import {
  device,
  getAnnouncements,
  renderApp,
  takeConsoleMessages,
} from '../support/renderApp';
import { createHistoryFile, createPdfFile } from '../support/studyDocuments';
import {
  getButton,
  getRow,
  getField,
  getHeading,
  pickFile,
  press,
  pressTwice,
  queryButton,
  renderImport,
  renderQuizDetail,
  typeText,
} from '../support/userActions';

describe('the form', () => {
  it('shows the file name and size', async () => {
    await renderImport(createFakeFile('Notes.txt', 'word '.repeat(1024)));

    expect(screen.getByText('Notes.txt')).toBeOnTheScreen();
    expect(screen.getByText('5 KB')).toBeOnTheScreen();
  });

  it('defaults to the file name without its extension, and 10 questions', async () => {
    await renderImport(createHistoryFile('Chapter 3.2.txt'));

    expect(getField('Quiz title')).toHaveDisplayValue('Chapter 3.2');
    expect(getField('Questions')).toHaveDisplayValue('10');
  });

  it('defaults to the interface language', async () => {
    await device.repository.updateSettings({ uiLanguage: 'de' });
    device.services.files.emitIncomingFile(createHistoryFile());
    await renderApp();

    expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  });

  it.each([
    ['4', '5', 'Decrease: Questions'],
    ['99', '50', 'Increase: Questions'],
  ])('limits a question count of %s to %s', async (typed, limit, stepName) => {
    await renderImport(createHistoryFile());

    await typeText('Questions', typed);
    fireEvent(getField('Questions'), 'blur');

    expect(getField('Questions')).toHaveDisplayValue(limit);
    expect(getButton(stepName)).toBeDisabled();
  });

  it.each([
    ['an empty title', ' ', 'Give the quiz a title'],
    ['a title of 81 characters', 'x'.repeat(81), 'Use at most 80 characters'],
  ])('blocks Generate for %s', async (_, title, message) => {
    await renderImport(createHistoryFile());

    await typeText('Quiz title', title);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Generate')).toBeDisabled();
  });
});

describe('the picker', () => {
  it('changes nothing when it is cancelled', async () => {
    const file = createHistoryFile();
    await renderImport(file);
    await typeText('Quiz title', 'My title');

    await pickFile(null, 'Change file');

    expect(getField('Quiz title')).toHaveDisplayValue('My title');
    expect(file.isDeleted).toBe(false);
  });

  it('shows a toast when it fails', async () => {
    await renderApp();
    await press('Import');
    device.services.files.pickFile.mockRejectedValueOnce(new Error('EACCES'));

    await press('Choose a file');

    expect(
      screen.getByText(/^That file could not be opened/),
    ).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with Error$/),
    ]);
  });
});

describe('the copy of the file', () => {
  it('is deleted on leaving Import', async () => {
    const file = createHistoryFile();
    await renderImport(file);

    await press('Back');

    expect(file.isDeleted).toBe(true);
  });

  it('is deleted when another file replaces it', async () => {
    const file = createHistoryFile();
    await renderImport(file);

    await pickFile(createHistoryFile('Other.txt'), 'Change file');

    expect(file.isDeleted).toBe(true);
  });
});

describe('a file that cannot be imported', () => {
  it('is refused for its size before any parsing', async () => {
    const file = createFakeFile(
      'Large.pdf',
      new Uint8Array(20 * 1024 * 1024 + 1),
    );
    await renderImport(file);

    expect(getHeading('This file is larger than 20 MB')).toBeOnTheScreen();
    const lastReadOffset = Math.max(
      0,
      ...file.readRange.mock.calls.map(([, end]) => end),
    );
    expect(lastReadOffset).toBeLessThanOrEqual(1024);
  });

  it('is refused for having 301 pages', async () => {
    await renderImport(await createPdfFile('Book.pdf', Array(301).fill('')));

    expect(getHeading('This PDF has more than 300 pages')).toBeOnTheScreen();
  });

  it.each([
    ['Cut.pdf', '%PDF-1.7\n1 0 obj', 'This file is damaged'],
    [
      'Photo.png',
      Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13),
      'Pagelight cannot read this kind of file',
    ],
  ])('names the fault of %s', async (name, content, title) => {
    await renderImport(createFakeFile(name, content));

    expect(getHeading(title)).toBeOnTheScreen();
    expect(queryButton('Generate')).toBeNull();
  });

  it.each([
    ['password-protected', undefined, 'This file is password-protected'],
    ['unsupported-format', 'legacy-word', 'This is an old Word file (.doc)'],
    ['file-too-large', 'unzipped-size', 'This document is too large'],
    ['file-too-large', 'text-length', 'This document has too much text'],
    ['unsupported-encoding', undefined, 'This text file is not saved as UTF-8'],
  ] as const)('explains %s (%s)', async (code, detail, title) => {
    const extractor = createFakeExtractor([]);
    extractor.inspectDocument.mockRejectedValue(
      new ImportError(code, 'rejected', { detail }),
    );
    device.services.textExtractor = extractor;

    await renderImport(createHistoryFile());

    expect(getHeading(title)).toBeOnTheScreen();
    expect(getAnnouncements()).toContain(title);
  });

  it('names the fault of a damaged DOCX on Generate', async () => {
    await renderImport(createFakeFile('Cut.docx', 'PK\x03\x04 cut short'));

    await press('Generate');

    expect(getHeading('This file is damaged')).toBeOnTheScreen();
  });

  it('can be replaced with another', async () => {
    await renderImport(createFakeFile('Cut.pdf', '%PDF-1.7\n1 0 obj'));

    await pickFile(createHistoryFile(), 'Choose another file');

    expect(getButton('Generate')).toBeEnabled();
  });
});

describe('a shared quiz', () => {
  beforeEach(async () => {
    const quiz = await renderQuizDetail(4);
    await device.completeQuiz(quiz.id, 4);
    await press('Share quiz');
    await press(/^Send to a classmate/);
    const [{ fileName, text }] =
      device.services.sharing.shareTextFile.mock.lastCall;
    await press('Back');
    await press('Import');
    await pickFile(createFakeFile(fileName, text), 'Choose a file');
  });

  it('is previewed without its answers', () => {
    expect(screen.getByText('Shared quiz · 4 questions')).toBeOnTheScreen();
    expect(screen.queryByText('answer 1')).toBeNull();
  });

  it('is added as a new quiz without history', async () => {
    await typeText('Quiz title', 'From Ana');
    await press('Add to Library');
    await press('Back');

    expect(getRow('From Ana')).toHaveTextContent(/4 questions · Not studied/);
    expect(screen.getByText('2 quizzes')).toBeOnTheScreen();
  });

  it('is added once on a double tap', async () => {
    await pressTwice('Add to Library');

    expect(await device.repository.listQuizzes()).toHaveLength(2);
  });
});
