import { screen } from '@testing-library/react-native';
import { WRITE_STATEMENTS } from '../fakes/createFaultyDriver';
import {
  device,
  getAnnouncements,
  renderApp,
  runAndSettle,
  takeConsoleMessages,
} from '../support/renderApp';
import {
  answerQuestion,
  finishAttempt,
  getField,
  getHeading,
  openQuiz,
  openTab,
  press,
  renderQuizDetail,
  typeText,
  WRITE_FAILURE_MESSAGE,
} from '../support/userActions';

/** Presses `name` while every write fails, and checks that nothing is stored. */
async function expectWriteFailure(name: string, role = 'button') {
  const tablesBefore = await device.readTables();
  device.database.failStatements(WRITE_STATEMENTS);

  await press(name, role);

  device.database.clearFaults();
  expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(getAnnouncements()).toContain(WRITE_FAILURE_MESSAGE);
  expect(await device.readTables()).toEqual(tablesBefore);
  expect(takeConsoleMessages()).toEqual([
    expect.stringMatching(/failed with Error$/),
  ]);
}

describe('a failed write', () => {
  it('keeps a quiz that was to be deleted', async () => {
    await renderQuizDetail();
    await press('Delete quiz');

    await expectWriteFailure('Delete');

    expect(getHeading('Cell biology')).toBeOnTheScreen();
  });

  it('keeps the typed title in the rename dialog', async () => {
    await renderQuizDetail();
    await press('Rename quiz');
    await typeText('Quiz title', 'Organelles');

    await expectWriteFailure('Save');

    expect(getField('Quiz title')).toHaveDisplayValue('Organelles');
  });

  it('keeps the typed question in the editor', async () => {
    await renderQuizDetail();
    await press('Fact 1 is blank.');
    await typeText('Question', 'New stem');

    await expectWriteFailure('Save');

    expect(getField('Question')).toHaveDisplayValue('New stem');
  });

  it('stays on Quiz Detail when an attempt cannot start', async () => {
    await renderQuizDetail();

    await expectWriteFailure('Start Quiz');

    expect(getHeading('Cell biology')).toBeOnTheScreen();
  });

  it('lets the learner answer the question again', async () => {
    await renderQuizDetail(1);
    await press('Start Quiz');

    await expectWriteFailure('answer 1');
    await finishAttempt({ correct: 1 });

    expect(screen.getByLabelText('1 of 1 correct, 100%')).toBeOnTheScreen();
  });

  it('lets the learner finish the attempt again', async () => {
    await renderQuizDetail(1);
    await press('Start Quiz');
    await answerQuestion(true);

    await expectWriteFailure('See result');
    await press('See result');

    expect(screen.getByLabelText('XP earned: +30')).toBeOnTheScreen();
  });

  it('brings the flashcard back', async () => {
    await renderQuizDetail(3);
    await press('Flashcards');

    await expectWriteFailure('Known');

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });

  it('reverts a setting', async () => {
    await renderApp();
    await openTab('Settings');

    await expectWriteFailure('Dark', 'radio');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('keeps the progress that was to be reset', async () => {
    await device.setProgress({ totalXp: 90 });
    await renderApp();
    await openTab('Settings');
    await press('Reset progress');

    await expectWriteFailure('Reset');

    expect(screen.queryByText('Your progress was reset')).toBeNull();
  });
});

describe.each([
  {
    screenName: 'Library',
    statements: /FROM quizzes/,
    loadedText: 'Cell biology',
    prepare: async () => {},
    openScreen: renderApp,
  },
  {
    screenName: 'Quiz Detail',
    statements: /FROM questions/,
    loadedText: 'Start Quiz',
    prepare: renderApp,
    openScreen: () => openQuiz(),
  },
  {
    screenName: 'Progress',
    statements: /FROM attempts/,
    loadedText: '0 XP',
    prepare: renderApp,
    openScreen: () => openTab('Progress'),
  },
  {
    screenName: 'Flashcards',
    statements: /FROM questions/,
    loadedText: '1 / 3',
    prepare: () => renderApp().then(() => openQuiz()),
    openScreen: () => press('Flashcards'),
  },
])(
  'the read behind $screenName',
  ({ statements, loadedText, prepare, openScreen }) => {
    beforeEach(async () => {
      await device.addQuiz(3);
      await prepare();
    });

    it('shows a skeleton until it returns', async () => {
      const resumeRead = device.database.delayStatements(statements);
      await openScreen();
      expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

      await runAndSettle(resumeRead);

      expect(screen.getByText(loadedText)).toBeOnTheScreen();
    });

    it('offers Retry when it fails', async () => {
      device.database.failStatements(statements);
      await openScreen();
      expect(getHeading('This could not be loaded')).toBeOnTheScreen();
      expect(takeConsoleMessages()).toEqual([
        expect.stringMatching(/failed with Error$/),
      ]);

      device.database.clearFaults();
      await press('Retry');

      expect(screen.getByText(loadedText)).toBeOnTheScreen();
    });
  },
);

describe('the launch', () => {
  it('explains a newer database and leaves it untouched', async () => {
    await device.addQuiz();
    await device.driver.execute('PRAGMA user_version = 99');
    const tablesBefore = await device.readTables();

    await renderApp();

    expect(getHeading('Update Pagelight')).toBeOnTheScreen();
    expect(await device.readTables()).toEqual(tablesBefore);
    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with NewerDatabaseError$/),
    ]);
  });

  it('explains a database that will not open, and opens it on Retry', async () => {
    await device.addQuiz();
    device.services.openDatabase.mockRejectedValueOnce(
      new Error('SQLITE_CANTOPEN'),
    );
    await renderApp();
    expect(getHeading('Your quizzes could not be opened')).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with Error$/),
    ]);

    await press('Retry');

    expect(screen.getByText('Cell biology')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  it('shows a recovery screen that leads back to Library', async () => {
    await device.addQuiz();
    // A question without a correct choice makes its card throw.
    await device.driver.execute('UPDATE choices SET isCorrect = 0');
    await renderApp();
    await openQuiz();
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(takeConsoleMessages()).toContainEqual(
      expect.stringContaining('no choice with isCorrect'),
    );

    await press('Back to Library');

    expect(screen.getByText('Cell biology')).toBeOnTheScreen();
  });
});
