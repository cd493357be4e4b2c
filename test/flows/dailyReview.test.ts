import { screen } from '@testing-library/react-native';
import { advanceTimers, device, renderApp } from '../support/renderApp';
import { press, queryButton, sortCards } from '../support/userActions';

describe('the daily review', () => {
  /** Misses every question on 10 March, then launches the app 5 days later. */
  async function renderDueQuizzes(questionCounts: number[]) {
    for (const [index, questionCount] of questionCounts.entries()) {
      const quiz = await device.addQuiz(questionCount, {
        title: `Quiz ${index}`,
      });
      await device.completeQuiz(quiz.id, 0);
    }
    device.setTime('2026-03-15T12:00');
    await renderApp();
  }

  it('is not offered before any study', async () => {
    await device.addQuiz();
    await renderApp();

    expect(queryButton(/^(Review|Practise weakest)$/)).toBeNull();
  });

  it('reviews the due cards of all quizzes in one round', async () => {
    await renderDueQuizzes([2, 3]);
    expect(screen.getByText('5 cards due')).toBeOnTheScreen();

    await press('Review');

    expect(screen.getByText('1 / 5')).toBeOnTheScreen();
  });

  it('counts 5 cards from two quizzes for the streak', async () => {
    await renderDueQuizzes([2, 3]);

    await press('Review');
    await sortCards(5);

    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  });

  it('has nothing due once the round is done', async () => {
    await renderDueQuizzes([2]);

    await press('Review');
    await sortCards(2);
    await press('Done');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('splits a backlog into rounds of 20', async () => {
    await renderDueQuizzes([23]);
    await press('Review');
    expect(screen.getByText('1 / 20')).toBeOnTheScreen();

    await sortCards(20);
    await press('Next round (3 due)');

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });

  it('offers the weakest cards first when nothing is due', async () => {
    const quiz = await device.addQuiz(3);
    await device.completeQuiz(quiz.id, 2);
    await renderApp();

    await press('Practise weakest');

    expect(screen.getByLabelText('Fact 3 is blank.')).toBeOnTheScreen();
  });

  it('shows the cards that fall due at midnight while the app is open', async () => {
    const quiz = await device.addQuiz(2);
    await device.completeQuiz(quiz.id, 0);
    await renderApp();

    device.setTime('2026-03-11T00:00:01');
    await advanceTimers(6000);

    expect(screen.getByText('2 cards due')).toBeOnTheScreen();
  });
});
