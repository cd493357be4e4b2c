import { screen } from '@testing-library/react-native';
import { createFakeFile } from '../fakes/createFakeFiles';
import {
  device,
  renderApp,
  runAndSettle,
  takeConsoleMessages,
} from '../support/renderApp';
import { createHistoryFile, readFixture } from '../support/studyDocuments';
import {
  answerQuestion,
  finishAttempt,
  getButton,
  getField,
  getHeading,
  openTab,
  press,
  renderImport,
  renderQuizDetail,
} from '../support/userActions';

function openWithApp(file) {
  return runAndSettle(() => device.services.files.emitIncomingFile(file));
}

describe('Open with Pagelight', () => {
  it('lands on Import on a cold start', async () => {
    device.services.files.emitIncomingFile(createHistoryFile());

    await renderApp();

    expect(getField('Quiz title')).toHaveDisplayValue('History');
  });

  it('waits until the leftover copies are deleted', async () => {
    const { files } = device.services;
    let finishDeletion;
    files.deleteTemporaryFiles.mockReturnValue(
      new Promise(resolve => (finishDeletion = resolve)),
    );
    await renderApp();
    expect(files.subscribeToIncomingFiles).not.toHaveBeenCalled();

    await runAndSettle(finishDeletion);

    expect(files.subscribeToIncomingFiles).toHaveBeenCalledTimes(1);
  });

  it('lands on Import on a warm start', async () => {
    await renderApp();
    await openTab('Settings');

    await openWithApp(createHistoryFile());

    expect(getField('Quiz title')).toHaveDisplayValue('History');
  });

  it('gives a file without a name a default title', async () => {
    await renderApp();

    await openWithApp(createHistoryFile(null));

    expect(screen.getByText('Opened file')).toBeOnTheScreen();
    expect(getField('Quiz title')).toHaveDisplayValue('New quiz');
  });

  it('replaces the file that Import already shows', async () => {
    const previousFile = createHistoryFile();
    await renderImport(previousFile);

    await openWithApp(createHistoryFile('Second.txt'));

    expect(getField('Quiz title')).toHaveDisplayValue('Second');
    expect(previousFile.isDeleted).toBe(true);
  });

  it('accepts a shared quiz', async () => {
    await renderApp();

    await openWithApp(
      createFakeFile(null, readFixture('backup/shared-quiz-version-1.json')),
    );
    await press('Add to Library');

    expect(getButton('Start Quiz')).toBeOnTheScreen();
  });

  it('accepts a backup', async () => {
    await renderApp();

    await openWithApp(
      createFakeFile(null, readFixture('backup/version-1.json')),
    );
    expect(getHeading('This is a backup')).toBeOnTheScreen();
    await press('Restore');
    await press('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(screen.queryByText('No quizzes yet')).toBeNull();
  });

  it('shows a toast when the file cannot be copied', async () => {
    await renderApp();

    await runAndSettle(() =>
      device.services.files.emitIncomingError(new Error('EACCES')),
    );

    expect(
      screen.getByText(/^That file could not be opened/),
    ).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with Error$/),
    ]);
  });
});

describe('a file that arrives during an attempt', () => {
  beforeEach(async () => {
    await renderQuizDetail(2);
    await press('Start Quiz');
    await answerQuestion(true);
    await press('Next');
    await openWithApp(createHistoryFile());
  });

  it('leaves the attempt running beneath Import', async () => {
    await press('Back');
    await finishAttempt({ correct: 1 });

    expect(screen.getByLabelText('2 of 2 correct, 100%')).toBeOnTheScreen();
  });

  it('leaves the attempt running beneath the generated quiz', async () => {
    await press('Generate');
    expect(getHeading('History')).toBeOnTheScreen();

    await press('Back');

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });
});
