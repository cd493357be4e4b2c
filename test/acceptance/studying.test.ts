import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, device } from '../support/renderApp';
import {
  finishAttempt,
  getButton,
  getHeading,
  openTab,
  press,
  renderQuizDetail,
  takeQuiz,
  tapCard,
  typeText,
} from '../support/userActions';

describe('5. Eight correct answers in a 10-question quiz', () => {
  const GREEN = '#1B6E20';
  const RED = '#C62828';

  beforeEach(async () => {
    await renderQuizDetail(10);
    await press('Start Quiz');
  });

  it('marks a correct answer green at once', async () => {
    fireEvent.press(getButton('answer 1'));

    expect(getButton('answer 1, correct answer')).toHaveStyle({
      borderColor: GREEN,
    });
    await advanceTimers();
  });

  it('marks a wrong answer red and the correct one green at once', async () => {
    fireEvent.press(getButton('alpha 1'));

    expect(getButton('alpha 1, your answer, wrong')).toHaveStyle({
      borderColor: RED,
    });
    expect(getButton('answer 1, correct answer')).toHaveStyle({
      borderColor: GREEN,
    });
    await advanceTimers();
  });

  it('shows 8/10 and 80% on Result', async () => {
    await finishAttempt({ correct: 8, wrong: 2 });

    expect(screen.getByText('8 / 10')).toBeOnTheScreen();
    expect(screen.getByText('80%')).toBeOnTheScreen();
  });

  it('shows 100 XP on Result', async () => {
    await finishAttempt({ correct: 8, wrong: 2 });

    expect(screen.getByLabelText('XP earned: +100')).toBeOnTheScreen();
  });

  it('shows a message of the strong tier on Result', async () => {
    await finishAttempt({ correct: 8, wrong: 2 });

    expect(
      getHeading(/^(Strong work!|Well done, nearly there!|A strong result!)$/),
    ).toBeOnTheScreen();
  });
});

describe('6. An attempt that earns 40 XP on top of 180', () => {
  beforeEach(async () => {
    await device.setProgress({ totalXp: 180 });
    await renderQuizDetail(2);
    await takeQuiz({ correct: 2 });
  });

  it('shows the level-up banner', () => {
    expect(screen.getByText('Level up!')).toBeOnTheScreen();
    expect(screen.getByText('You reached level 2')).toBeOnTheScreen();
  });

  it('brings the total to 220 XP and level 2', async () => {
    await press('Done');
    await press('Back');
    await openTab('Progress');

    expect(screen.getByText('220 XP')).toBeOnTheScreen();
    expect(screen.getByText('Level 2')).toBeOnTheScreen();
  });
});

describe('7. A streak of 3 that was last extended yesterday', () => {
  beforeEach(async () => {
    await device.setProgress({
      currentStreak: 3,
      longestStreak: 3,
      lastStudyDate: '2026-03-09',
    });
    await renderQuizDetail(1);
    await takeQuiz({ correct: 1 });
  });

  it('becomes 4 with a completed quiz', () => {
    expect(screen.getByLabelText('Current streak: 4 days')).toBeOnTheScreen();
  });

  it('stays 4 with a second quiz on the same day', async () => {
    await press('Done');
    await takeQuiz({ correct: 1 });

    expect(screen.getByLabelText('Current streak: 4 days')).toBeOnTheScreen();
  });
});

describe('8. Saving a question with no choice marked correct', () => {
  beforeEach(async () => {
    await renderQuizDetail(3);
    await press('Add Question');
    await typeText('Question', 'Which planet is the largest?');
    for (const [index, text] of [
      'Jupiter',
      'Mars',
      'Venus',
      'Earth',
    ].entries()) {
      await typeText(`Choice ${index + 1}`, text);
    }
    await press('Save');
  });

  it('shows a validation message', () => {
    expect(screen.getByText('Mark one choice as correct')).toBeOnTheScreen();
  });

  it('stays in the editor and saves nothing', async () => {
    expect(getHeading('Add question')).toBeOnTheScreen();
    expect((await device.getLatestQuiz()).questions).toHaveLength(3);
  });
});

describe('9. The flashcard of an edited question', () => {
  beforeEach(async () => {
    await renderQuizDetail(3);
    await press('Fact 1 is blank.');
    await typeText('Choice 2', 'the edited answer');
    await press('Choice 2 is correct', 'radio');
    await press('Save');
    await press('Flashcards');
  });

  it('hides the answer until the card is flipped', () => {
    expect(screen.queryByText('the edited answer')).toBeNull();
  });

  it('shows the edited correct answer on the back', async () => {
    await tapCard();

    expect(
      screen.getByLabelText('Fact 1 is the edited answer.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('answer 1')).toBeNull();
  });
});
