import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, device, renderApp } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getRow,
  press,
  pressTwice,
  renderQuizDetail,
  swipeRow,
  takeQuiz,
  typeText,
} from '../support/userActions';

describe('a quiz row', () => {
  it('shows the title, question count, last-studied date and best score', async () => {
    const quiz = await device.addQuiz(4);
    await device.completeQuiz(quiz.id, 3);
    await device.completeQuiz(quiz.id, 1);
    device.setTime('2026-03-11T09:00');
    await renderApp();

    expect(getRow('Cell biology')).toHaveTextContent(
      /4 questions · Yesterday75%/,
    );
  });

  it('marks a quiz that was never studied', async () => {
    await device.addQuiz(1);
    await renderApp();

    expect(screen.getByText('1 question · Not studied')).toBeOnTheScreen();
  });

  it('shows a new score on return from the attempt', async () => {
    await renderQuizDetail(2);
    await takeQuiz({ correct: 1, wrong: 1 });
    await press('Done');
    await press('Back');

    expect(getRow('Cell biology')).toHaveTextContent(/2 questions · Today50%/);
  });
});

describe('the header', () => {
  it('shows the streak and level, and leads to Progress', async () => {
    await device.setProgress({
      totalXp: 450,
      currentStreak: 6,
      longestStreak: 6,
      lastStudyDate: '2026-03-10',
    });
    await renderApp();

    expect(getButton('6-day streak')).toHaveTextContent(/Level 3/);

    await press('6-day streak');

    expect(getHeading('Progress')).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(async () => {
    await device.addQuiz(3, { title: 'La Révolution' });
    await device.addQuiz(3, { title: 'Geology' });
    await renderApp();
  });

  it('filters by title, ignoring case and accents', async () => {
    await typeText('Search quizzes', 'REVOL');

    expect(screen.getByText('La Révolution')).toBeOnTheScreen();
    expect(screen.queryByText('Geology')).toBeNull();
  });

  it('names the text that matched nothing', async () => {
    await typeText('Search quizzes', 'algebra');

    expect(
      screen.getByText('No title contains “algebra”. Try another word.'),
    ).toBeOnTheScreen();
  });

  it('lists every quiz again when cleared', async () => {
    await typeText('Search quizzes', 'algebra');
    await press('Clear search');

    expect(screen.getByText('2 quizzes')).toBeOnTheScreen();
  });
});

describe('swiping a row', () => {
  beforeEach(async () => {
    await device.addQuiz();
    await renderApp();
  });

  it('asks before deleting, and keeps the quiz on Cancel', async () => {
    await swipeRow('Cell biology');
    expect(getHeading('Delete this quiz?')).toBeOnTheScreen();

    await press('Cancel');

    expect(screen.getByText('Cell biology')).toBeOnTheScreen();
  });

  it('shows the empty state once the only quiz is deleted', async () => {
    await swipeRow('Cell biology');
    await press('Delete');

    expect(getHeading('No quizzes yet')).toBeOnTheScreen();
  });

  it('has an accessibility action that does the same', async () => {
    fireEvent(getRow('Cell biology'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTimers();

    expect(getHeading('Delete this quiz?')).toBeOnTheScreen();
  });
});

describe('Try a sample', () => {
  it.each([
    ['en', 'Try a sample', 'Inside the Cell'],
    ['es', 'Probar con un ejemplo', 'El planeta Tierra'],
    ['fr', 'Essayer avec un exemple', 'Le corps humain'],
    ['de', 'Beispiel ausprobieren', 'Unser Sonnensystem'],
  ])('makes a full quiz in %s', async (language, buttonName, title) => {
    await device.repository.updateSettings({ uiLanguage: language });
    await renderApp();

    await press(buttonName);

    expect(getHeading(title)).toBeOnTheScreen();
    const quiz = await device.getLatestQuiz();
    expect(quiz.contentLanguage).toBe(language);
    expect(quiz.questions).toHaveLength(10);
  });

  it('saves one quiz on a double tap', async () => {
    await renderApp();

    await pressTwice('Try a sample');

    expect(await device.repository.listQuizzes()).toHaveLength(1);
  });
});
