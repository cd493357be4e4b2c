import { screen, within } from '@testing-library/react-native';
import { buildQuestion } from '../support/quizFixtures';
import {
  device,
  getAnnouncements,
  pressSystemBack,
  restartApp,
} from '../support/renderApp';
import {
  answerQuestion,
  finishAttempt,
  getButton,
  getChoiceTexts,
  getHeading,
  openTab,
  press,
  pressTwice,
  queryButton,
  renderQuizDetail,
  takeQuiz,
} from '../support/userActions';

async function getRecentAttempts() {
  return (await device.repository.getStudyHistory()).recentAttempts;
}

describe('a question', () => {
  beforeEach(async () => {
    await renderQuizDetail(3);
    await press('Start Quiz');
  });

  it('shows its position, and no Next before an answer', () => {
    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
    expect(queryButton('Next')).toBeNull();
  });

  it('locks its choices after a tap', async () => {
    await answerQuestion(false);

    for (const choice of screen.getAllByTestId('choice')) {
      expect(choice).toBeDisabled();
    }
  });

  it('shows the completed sentence and its page as feedback', async () => {
    await answerQuestion(false);

    expect(screen.getByLabelText('Fact 1 is answer 1.')).toBeOnTheScreen();
    expect(screen.getByText('Page 1')).toBeOnTheScreen();
  });

  it.each([
    [true, 'Correct. Answer: answer 1', 'correct'],
    [false, 'Not quite. Answer: answer 1', 'incorrect'],
  ])(
    'announces and vibrates when isCorrect is %s',
    async (isCorrect, announcement, effect) => {
      await answerQuestion(isCorrect);

      expect(getAnnouncements()).toContain(announcement);
      expect(device.services.playHaptic.mock.calls).toEqual([[effect]]);
    },
  );

  it('advances by one on a double tap of Next', async () => {
    await answerQuestion(true);
    await pressTwice('Next');

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });
});

describe('an attempt', () => {
  it('shows the explanation only after the answer', async () => {
    await renderQuizDetail(1, {
      questions: [
        buildQuestion('Is ice cold?', ['Yes', 'No'], 'It is frozen.'),
      ],
    });
    await press('Start Quiz');
    expect(screen.queryByText('It is frozen.')).toBeNull();

    await press('No');

    expect(screen.getByText('It is frozen.')).toBeOnTheScreen();
  });

  it('shuffles the choices anew', async () => {
    const texts = ['a', 'b', 'c', 'd', 'e', 'f'];
    await renderQuizDetail(1, { questions: [buildQuestion('Which?', texts)] });
    const orders = new Set();

    for (let index = 0; index < 3; index += 1) {
      await press('Start Quiz');
      orders.add(getChoiceTexts().join());
      await press('Close');
      await press('Quit');
    }

    expect(orders.size).toBeGreaterThan(1);
  });

  it('starts once on a double tap', async () => {
    await renderQuizDetail();

    await pressTwice('Start Quiz');

    expect((await device.readTables()).attempts).toHaveLength(1);
  });

  it('awards its XP once on a double tap of See result', async () => {
    await renderQuizDetail(1);
    await press('Start Quiz');
    await answerQuestion(true);

    await pressTwice('See result');

    expect((await device.repository.getProgress()).totalXp).toBe(30);
  });
});

describe('leaving early', () => {
  beforeEach(async () => {
    await renderQuizDetail(3);
    await press('Start Quiz');
    await answerQuestion(true);
    await press('Next');
  });

  it('asks first, and continues on Keep going', async () => {
    await press('Close');
    expect(getHeading('Quit attempt?')).toBeOnTheScreen();

    await press('Keep going');

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  it('asks on the Android Back button too', async () => {
    await pressSystemBack();

    expect(getHeading('Quit attempt?')).toBeOnTheScreen();
  });

  it('saves the attempt as abandoned, without XP', async () => {
    await press('Close');
    await press('Quit');

    expect(getButton('Start Quiz')).toBeOnTheScreen();
    expect(await getRecentAttempts()).toMatchObject([
      { status: 'abandoned', xpEarned: 0 },
    ]);
  });

  it('marks the attempt abandoned at the launch after a kill', async () => {
    await restartApp();
    await openTab('Progress');

    expect(screen.getByText('Abandoned')).toBeOnTheScreen();
    expect(screen.getByText('0 XP')).toBeOnTheScreen();
  });
});

describe('Result', () => {
  beforeEach(async () => {
    await renderQuizDetail(3);
    await takeQuiz({ correct: 1, wrong: 2 });
  });

  it('lists the missed questions only', () => {
    expect(queryButton(/Fact 1/)).toBeNull();
    expect(
      within(getButton('Fact 2 is blank.')).getByLabelText('Answer: answer 2'),
    ).toBeOnTheScreen();
    expect(
      within(getButton('Fact 3 is blank.')).getByLabelText('Answer: answer 3'),
    ).toBeOnTheScreen();
  });

  it('announces the score and advises flashcards below 50%', () => {
    expect(getAnnouncements()).toContainEqual(
      expect.stringMatching(/^1 of 3 correct, 33%\. .*flashcards/),
    );
  });

  it('shows no banner when the level is unchanged', () => {
    expect(screen.queryByText('Level up!')).toBeNull();
  });

  it('retries the missed questions for half the XP', async () => {
    await press('Retry missed');
    expect(screen.getByLabelText('Fact 2 is blank.')).toBeOnTheScreen();

    await finishAttempt({ correct: 2 });

    expect(screen.getByLabelText('XP earned: +20')).toBeOnTheScreen();
  });

  it('retakes all questions', async () => {
    await press('Retake');

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });

  it('returns to Quiz Detail on Done, also after a retry', async () => {
    await press('Retry missed');
    await finishAttempt({ correct: 2 });

    await press('Done');

    expect(screen.getByText('Best 33%')).toBeOnTheScreen();
  });
});

describe('a perfect result', () => {
  beforeEach(async () => {
    await device.setProgress({ totalXp: 190 });
    await renderQuizDetail(1);
    await takeQuiz({ correct: 1 });
  });

  it('offers no Retry missed', () => {
    expect(queryButton('Retry missed')).toBeNull();
  });

  it('vibrates for a new level', () => {
    expect(device.services.playHaptic).toHaveBeenLastCalledWith('level-up');
  });
});
