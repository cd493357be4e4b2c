import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  device,
  returnToForeground,
} from '../support/renderApp';
import {
  getButton,
  getRow,
  getHeading,
  openTab,
  press,
  renderTab,
} from '../support/userActions';

describe('before any study', () => {
  it('invites the learner to finish a quiz, and leads to Library', async () => {
    await renderTab('Progress');
    expect(
      screen.getByText('Finish a quiz to start earning XP'),
    ).toBeOnTheScreen();

    await press('Go to Library');

    expect(getHeading('Library')).toBeOnTheScreen();
  });
});

describe('after two days of study', () => {
  beforeEach(async () => {
    await device.setProgress({ totalXp: 130, longestStreak: 7 });
    const quiz = await device.addQuiz(3);
    device.setTime('2026-03-09T12:00');
    await device.completeQuiz(quiz.id, 1);
    await device.completeQuiz(quiz.id, 2);
    device.setTime('2026-03-10T12:00');
    await device.completeQuiz(quiz.id, 3);
    await device.repository.abandonAttempt(await device.answerQuiz(quiz.id, 1));
    await renderTab('Progress');
  });

  it('fills the level bar with the XP beyond the last level', () => {
    expect(screen.getByText('250 XP')).toBeOnTheScreen();
    expect(
      screen.getByRole('progressbar', { name: '150 XP to level 3' }),
    ).toHaveAccessibilityValue({ now: 25 });
  });

  it('shows both streaks', () => {
    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 7 days')).toBeOnTheScreen();
  });

  it('gives the chart of completed attempts a text form', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Last 14 days: 3 attempts; 9 Mar: 2 attempts; 10 Mar: 1 attempt',
    );
  });

  it('lists the recent attempts, with the abandoned one marked', () => {
    expect(screen.getByText('Today · 3 / 3 · +50 XP')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday · 2 / 3 · +40 XP')).toBeOnTheScreen();
    expect(screen.getByText('Abandoned')).toBeOnTheScreen();
  });

  it('opens the quiz of an attempt', async () => {
    await press(/3 \/ 3/);

    expect(getButton('Start Quiz')).toBeOnTheScreen();
  });

  it('moves the dates on at midnight', async () => {
    device.setTime('2026-03-11T00:00:01');
    await advanceTimers(6000);

    expect(screen.getByText('Yesterday · 3 / 3 · +50 XP')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
  });

  it('shows streak 0 on return from the background after a missed day', async () => {
    device.setTime('2026-03-12T08:00');
    await returnToForeground();

    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 7 days')).toBeOnTheScreen();
  });

  it('drops a day from the chart after 14 days', async () => {
    device.setTime('2026-03-23T08:00');
    await returnToForeground();

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Last 14 days: 1 attempt; 10 Mar: 1 attempt',
    );
  });
});

describe('Reset progress', () => {
  beforeEach(async () => {
    const quiz = await device.addQuiz(3);
    await device.completeQuiz(quiz.id, 3);
    await renderTab('Progress');
    await openTab('Settings');
    await press('Reset progress');
  });

  it('clears the XP, streaks and attempts', async () => {
    await press('Reset');
    await openTab('Progress');

    expect(screen.getByText('0 XP')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 0 days')).toBeOnTheScreen();
    expect(
      screen.getByText('Finish a quiz to start earning XP'),
    ).toBeOnTheScreen();
  });

  it('keeps the quizzes, without their scores', async () => {
    await press('Reset');
    await openTab('Library');

    expect(getRow('Cell biology')).toHaveTextContent(
      /3 questions · Not studied/,
    );
  });

  it('changes nothing on Cancel', async () => {
    await press('Cancel');
    await openTab('Progress');

    expect(screen.getByText('50 XP')).toBeOnTheScreen();
  });
});
