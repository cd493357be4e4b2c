import { screen } from '@testing-library/react-native';
import { SAMPLE_DOCUMENTS } from '../../src/assets/samples';
import { createFakeFile } from '../fakes/createFakeFiles';
import { WRITE_STATEMENTS } from '../fakes/createFaultyDriver';
import {
  device,
  getAnnouncements,
  pressSystemBack,
  renderApp,
  runAndSettle,
} from '../support/renderApp';
import { createHistoryFile, readFixture } from '../support/studyDocuments';
import {
  answerQuestion,
  getButton,
  getHeading,
  press,
  renderImport,
  renderQuizDetail,
  sortCards,
  takeQuiz,
  typeText,
} from '../support/userActions';

describe('leaving during a slow action', () => {
  it('deletes a picked copy that arrives after Import has closed', async () => {
    const file = createHistoryFile();
    let finishCopying;
    await renderApp();
    await press('Import');
    device.services.files.pickFile.mockReturnValueOnce(
      new Promise(resolve => (finishCopying = resolve)),
    );
    await press('Choose a file');
    await press('Back');

    await runAndSettle(() => finishCopying(file));

    expect(file.isDeleted).toBe(true);
  });

  it('stays in Library when a shared quiz is saved after Back', async () => {
    const text = readFixture('backup/shared-quiz-version-1.json');
    await renderImport(createFakeFile('Quiz.json', text));
    const resumeWrites = device.database.delayStatements(WRITE_STATEMENTS);
    await press('Add to Library');
    await press('Back');

    await runAndSettle(resumeWrites);

    expect(getHeading('Library')).toBeOnTheScreen();
  });

  it('stays on Quiz Detail when a retake starts after Done', async () => {
    await renderQuizDetail(1);
    await takeQuiz({ correct: 1 });
    const resumeWrites = device.database.delayStatements(WRITE_STATEMENTS);
    await press('Retake');
    await press('Done');

    await runAndSettle(resumeWrites);

    expect(getButton('Start Quiz')).toBeOnTheScreen();
  });

  it('puts Result beneath a file that arrives while the attempt is saved', async () => {
    await renderQuizDetail(1);
    await press('Start Quiz');
    await answerQuestion(true);
    const resumeWrites = device.database.delayStatements(WRITE_STATEMENTS);
    await press('See result');
    await runAndSettle(() =>
      device.services.files.emitIncomingFile(createHistoryFile()),
    );
    await runAndSettle(resumeWrites);

    await press('Back');

    expect(getButton('Retake')).toBeOnTheScreen();
  });

  it('does not ask to discard a question that is being saved', async () => {
    await renderQuizDetail(2);
    await press('Answer: answer 1');
    await typeText('Question', 'A new ____');
    const resumeWrites = device.database.delayStatements(WRITE_STATEMENTS);
    await press('Save');
    await press('Back');

    await runAndSettle(resumeWrites);

    expect(getButton('Start Quiz')).toBeOnTheScreen();
  });

  it('saves no quiz when the language question is dismissed', async () => {
    await renderImport(createFakeFile('Notes.txt', SAMPLE_DOCUMENTS.de.text));
    await press('Generate');

    await pressSystemBack();

    expect(await device.repository.listQuizzes()).toEqual([]);
  });
});

describe('transitions between states', () => {
  it('celebrates a level once in a round with a repeat', async () => {
    await device.setProgress({ totalXp: 199 });
    await renderQuizDetail(2);
    await press('Flashcards');
    await sortCards(2, 'Review again');
    await press('Repeat 2 cards');

    await sortCards(2);

    expect(screen.queryByText('Level up!')).toBeNull();
  });

  it('announces the next question', async () => {
    await renderQuizDetail(2);
    await press('Start Quiz');
    await answerQuestion(true);

    await press('Next');

    expect(getAnnouncements().at(-1)).toBe('Fact 2 is blank.');
  });

  it('moves the screen reader into a dialog', async () => {
    await renderQuizDetail(2);

    await press('Delete quiz');

    expect(device.services.moveScreenReaderFocus).toHaveBeenCalledTimes(1);
  });
});
