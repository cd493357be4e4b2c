import { fireEvent, screen, within } from '@testing-library/react-native';
import { device, getAnnouncements } from '../support/renderApp';
import {
  answerQuestion,
  finishAttempt,
  getButton,
  getField,
  getHeading,
  press,
  pressTwice,
  queryButton,
  renderQuizDetail,
  takeQuiz,
  typeText,
} from '../support/userActions';

async function renderEditor(questionCount = 3) {
  await renderQuizDetail(questionCount);
  await press('Fact 1 is blank.');
}

async function getFirstQuestion() {
  return (await device.getLatestQuiz()).questions[0];
}

describe('adding a question', () => {
  beforeEach(async () => {
    await renderQuizDetail(2);
    await press('Add Question');
  });

  async function fillInQuestion() {
    await typeText('Question', 'Is water wet?');
    await press('Remove choice 4');
    await press('Remove choice 3');
    await typeText('Choice 1', 'No');
    await typeText('Choice 2', 'Yes');
    await press('Choice 2 is correct', 'radio');
  }

  it('starts empty, with no Delete', () => {
    expect(getField('Question')).toHaveDisplayValue('');
    expect(queryButton('Delete question')).toBeNull();
  });

  it('appends it to the list on Quiz Detail', async () => {
    await fillInQuestion();
    await press('Save');

    expect(
      within(getButton('Is water wet?')).getByLabelText('Answer: Yes'),
    ).toBeOnTheScreen();
  });

  it('saves it once on a double tap', async () => {
    await fillInQuestion();
    await pressTwice('Save');

    expect(screen.getByText('3 questions')).toBeOnTheScreen();
  });
});

describe('editing a question', () => {
  beforeEach(() => renderEditor());

  it('stores the changes and marks the question as edited', async () => {
    await typeText('Question', 'New stem ___.');
    await typeText('Explanation (optional)', 'Because.');
    await press('Save');

    expect(await getFirstQuestion()).toMatchObject({
      stem: 'New stem ___.',
      explanation: 'Because.',
      edited: true,
    });
  });

  it('keeps exactly one choice marked correct', async () => {
    await press('Choice 3 is correct', 'radio');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Choice 3 is correct',
    );
  });

  it('allows at most 6 choices', async () => {
    await press('Add choice');
    await press('Add choice');

    expect(screen.getAllByRole('radio')).toHaveLength(6);
    expect(queryButton('Add choice')).toBeNull();
  });

  it('keeps at least 2 choices', async () => {
    await press('Remove choice 4');
    await press('Remove choice 3');

    expect(getButton('Remove choice 2')).toBeDisabled();
  });

  it('replaces a weak choice with a suggestion in two taps', async () => {
    fireEvent(getField('Choice 2'), 'focus');
    const [suggestion] = screen.getAllByRole('button', { name: /^Use “/ });
    const text = within(suggestion).getByText(/./).props.children;

    await press(`Use “${text}”`);

    expect(text).toMatch(/^\w+ [23]$/);
    expect(getField('Choice 2')).toHaveDisplayValue(text);
  });
});

describe('validation', () => {
  beforeEach(() => renderEditor());

  it.each([
    ['Write the question', 'Question', ' '],
    ['Use at most 500 characters', 'Question', 'x'.repeat(501)],
    ['Fill in this choice or remove it', 'Choice 2', ''],
    ['Use at most 200 characters', 'Choice 2', 'x'.repeat(201)],
    ['Two choices are the same', 'Choice 2', ' ANSWER 1 '],
    [
      'Use at most 1,000 characters',
      'Explanation (optional)',
      'x'.repeat(1001),
    ],
  ])('blocks Save with "%s"', async (message, label, text) => {
    await typeText(label, text);
    await press('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getAnnouncements()).toContain(message);
    expect((await getFirstQuestion()).edited).toBe(false);
  });

  it('removes a message once its field is valid', async () => {
    await typeText('Question', '');
    await press('Save');

    await typeText('Question', 'A stem');

    expect(screen.queryByText('Write the question')).toBeNull();
  });
});

describe('leaving', () => {
  beforeEach(() => renderEditor());

  it('asks nothing without changes', async () => {
    await press('Back');

    expect(getButton('Start Quiz')).toBeOnTheScreen();
  });

  it('keeps the typed text on Keep editing', async () => {
    await typeText('Question', 'Unsaved');
    await press('Back');
    await press('Keep editing');

    expect(getField('Question')).toHaveDisplayValue('Unsaved');
  });

  it('drops the changes on Discard', async () => {
    await typeText('Question', 'Unsaved');
    await press('Back');
    await press('Discard');

    expect(getButton('Fact 1 is blank.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('deletes the question after a confirmation', async () => {
    await renderEditor(3);

    await press('Delete question');
    await press('Delete');

    expect(screen.getByText('2 questions')).toBeOnTheScreen();
  });

  it('refuses to delete the last question', async () => {
    await renderEditor(1);

    await press('Delete question');

    expect(getHeading('This is the last question')).toBeOnTheScreen();
  });
});

describe('editing from the feedback panel', () => {
  beforeEach(async () => {
    await renderQuizDetail(2);
    await press('Start Quiz');
    await answerQuestion(false);
    await press('Edit question');
  });

  it('offers no Delete', () => {
    expect(getHeading('Edit question')).toBeOnTheScreen();
    expect(queryButton('Delete question')).toBeNull();
  });

  it('returns to the attempt with the edit shown', async () => {
    await typeText('Choice 1', 'better answer');
    await press('Save');

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fact 1 is better answer.')).toBeOnTheScreen();
  });

  it('counts the answer as it was marked', async () => {
    await press('Choice 2 is correct', 'radio');
    await press('Save');
    await press('Next');
    await finishAttempt({ correct: 1 });

    expect(screen.getByLabelText('1 of 2 correct, 50%')).toBeOnTheScreen();
  });
});

describe('editing from Result', () => {
  beforeEach(async () => {
    await renderQuizDetail(3);
    await takeQuiz({ correct: 1, wrong: 2 });
    await press('Fact 2 is blank.');
  });

  it('returns to Result with the edit shown and the score kept', async () => {
    await typeText('Choice 1', 'better answer');
    await press('Save');

    expect(
      within(getButton('Fact 2 is blank.')).getByLabelText(
        'Answer: better answer',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });

  it('leaves a deleted question out of Retry missed', async () => {
    await press('Delete question');
    await press('Delete');

    await press('Retry missed');

    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fact 3 is blank.')).toBeOnTheScreen();
  });
});
