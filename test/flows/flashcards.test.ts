import { screen } from '@testing-library/react-native';
import { buildQuestion } from '../support/quizFixtures';
import { device, getAnnouncements, renderApp } from '../support/renderApp';
import {
  getButton,
  openQuiz,
  press,
  pressTwice,
  renderQuizDetail,
  sortCards,
  swipeCard,
  tapCard,
} from '../support/userActions';

async function renderFlashcards(questionCount: number, fields = {}) {
  await renderQuizDetail(questionCount, fields);
  await press('Flashcards');
}

async function getTotalXp() {
  return (await device.repository.getProgress()).totalXp;
}

describe('flipping', () => {
  beforeEach(() =>
    renderFlashcards(2, {
      questions: [
        buildQuestion('Is ice cold?', ['Yes', 'No'], 'It is frozen.'),
        buildQuestion('Is fire cold?', ['No', 'Yes']),
      ],
    }),
  );

  it('shows and announces the answer on a tap, with the explanation', async () => {
    await tapCard();

    expect(screen.getByText('Yes')).toBeOnTheScreen();
    expect(screen.getByText('It is frozen.')).toBeOnTheScreen();
    expect(getAnnouncements()).toContain('Answer: Yes');
  });

  it('turns the card back with the Flip button', async () => {
    await tapCard();
    await press('Flip card');

    expect(screen.queryByText('Yes')).toBeNull();
  });

  it('shows the next card front first', async () => {
    await tapCard();
    await press('Known');

    expect(screen.getByText('Is fire cold?')).toBeOnTheScreen();
    expect(screen.queryByText('No')).toBeNull();
  });
});

describe('sorting a card', () => {
  beforeEach(() => renderFlashcards(1));

  it.each([
    ['a swipe right', () => swipeCard(200), 'Known: 1'],
    ['a swipe left', () => swipeCard(-200), 'Review again: 1'],
    ['a short, fast flick', () => swipeCard(40, 1500), 'Known: 1'],
    ['the Known button', () => press('Known'), 'Known: 1'],
    ['the Review again button', () => press('Review again'), 'Review again: 1'],
  ])('counts %s', async (_, sortCard, countLabel) => {
    await sortCard();

    expect(screen.getByLabelText(countLabel)).toBeOnTheScreen();
  });

  it('ignores a short, slow drag', async () => {
    await swipeCard(40);

    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });

  it('vibrates', async () => {
    await swipeCard(200);

    expect(device.services.playHaptic.mock.calls).toEqual([['selection']]);
  });
});

describe('a round', () => {
  beforeEach(() => renderFlashcards(3));

  it('sorts one card on a double tap', async () => {
    await pressTwice('Known');

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
    expect(await getTotalXp()).toBe(1);
  });

  it('has nothing to undo at first', () => {
    expect(getButton('Undo last card')).toBeDisabled();
  });

  it('takes back the last card and its XP on Undo', async () => {
    await sortCards(2);

    await press('Undo last card');

    expect(screen.getByLabelText('Fact 2 is blank.')).toBeOnTheScreen();
    expect(await getTotalXp()).toBe(1);
  });

  it('can undo its last card from the summary', async () => {
    await sortCards(3);

    await press('Undo last card');

    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  });

  it('repeats only the cards to review again', async () => {
    await press('Known');
    await press('Review again');
    await press('Known');

    await press('Repeat 1 card');

    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fact 2 is blank.')).toBeOnTheScreen();
  });

  it('earns 1 XP for each card, repeats included', async () => {
    await sortCards(3, 'Review again');
    await press('Repeat 3 cards');
    await sortCards(3);

    expect(screen.getByLabelText('XP earned: +6')).toBeOnTheScreen();
  });

  it('keeps its XP when it is left early', async () => {
    await sortCards(2);

    await press('Close');

    expect(getButton('Start Quiz')).toBeOnTheScreen();
    expect(await getTotalXp()).toBe(2);
  });
});

describe('the limits', () => {
  it('stops the XP of a quiz at 50 a day', async () => {
    const quiz = await device.addQuiz(3);
    await device.rateCards(quiz.questions, 49);
    await renderApp();
    await openQuiz();
    await press('Flashcards');

    await sortCards(3);

    expect(screen.getByLabelText('XP earned: +1')).toBeOnTheScreen();
  });

  it.each([
    [4, 'Current streak: 0 days'],
    [5, 'Current streak: 1 day'],
  ])('after %i cards shows "%s"', async (cardCount, streakLabel) => {
    await renderFlashcards(cardCount);

    await sortCards(cardCount);

    expect(screen.getByLabelText(streakLabel)).toBeOnTheScreen();
  });
});
