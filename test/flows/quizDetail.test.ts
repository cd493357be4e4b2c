import { screen, within } from '@testing-library/react-native';
import {
  device,
  pressSystemBack,
  restartApp,
  takeConsoleMessages,
} from '../support/renderApp';
import {
  getButton,
  getHeading,
  getSwitch,
  openQuiz,
  press,
  pressTwice,
  queryButton,
  renderQuizDetail,
  swipeRow,
  typeText,
} from '../support/userActions';

describe('the overview', () => {
  it('shows the title, source file name and creation date', async () => {
    await renderQuizDetail();

    expect(getHeading('Cell biology')).toBeOnTheScreen();
    expect(
      screen.getByText('cells.pdf · Created 10 Mar 2026'),
    ).toBeOnTheScreen();
  });

  it('lists each stem with its answer, and reads the blank as "blank"', async () => {
    await renderQuizDetail(2);

    expect(
      within(getButton('Fact 1 is blank.')).getByLabelText('Answer: answer 1'),
    ).toBeOnTheScreen();
    expect(
      within(getButton('Fact 2 is blank.')).getByLabelText('Answer: answer 2'),
    ).toBeOnTheScreen();
  });
});

describe('Hide answers', () => {
  it('is off by default', async () => {
    await renderQuizDetail();

    expect(getSwitch('Hide answers')).not.toBeChecked();
  });

  it('hides the answers from sight and from the screen reader', async () => {
    await renderQuizDetail();

    await press('Hide answers', 'switch');

    expect(screen.queryByText('answer 1')).toBeNull();
    expect(screen.queryByLabelText('Answer: answer 1')).toBeNull();
    expect(getButton('Fact 1 is blank.')).toHaveTextContent(/Answer hidden/);
  });

  it('is remembered after a restart', async () => {
    await renderQuizDetail();
    await press('Hide answers', 'switch');

    await restartApp();
    await openQuiz();

    expect(getSwitch('Hide answers')).toBeChecked();
  });
});

describe('renaming', () => {
  beforeEach(async () => {
    await renderQuizDetail();
    await press('Rename quiz');
  });

  it('shows the new title here and in Library', async () => {
    await typeText('Quiz title', 'Organelles');
    await press('Save');
    expect(getHeading('Organelles')).toBeOnTheScreen();

    await press('Back');

    expect(screen.getByText('Organelles')).toBeOnTheScreen();
  });

  it('refuses an empty title', async () => {
    await typeText('Quiz title', '  ');
    await press('Save');

    expect(screen.getByText('Give the quiz a title')).toBeOnTheScreen();
    expect((await device.getLatestQuiz()).title).toBe('Cell biology');
  });

  it('keeps the title on Cancel', async () => {
    await typeText('Quiz title', 'Organelles');
    await press('Cancel');

    expect(getHeading('Cell biology')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('deletes the quiz after a confirmation and returns to Library', async () => {
    await renderQuizDetail();

    await press('Delete quiz');
    await press('Delete');

    expect(getHeading('No quizzes yet')).toBeOnTheScreen();
  });

  it('closes only the confirmation on the Android Back button', async () => {
    await renderQuizDetail();
    await press('Delete quiz');

    await pressSystemBack();

    expect(screen.queryByText('Delete this quiz?')).toBeNull();
    expect(getButton('Start Quiz')).toBeOnTheScreen();
  });

  it('deletes a swiped question after a confirmation', async () => {
    await renderQuizDetail(3);

    await swipeRow('Fact 2');
    await press('Delete');

    expect(screen.getByText('2 questions')).toBeOnTheScreen();
    expect(queryButton('Fact 2 is blank.')).toBeNull();
  });

  it('keeps the last question when it is swiped', async () => {
    await renderQuizDetail(1);

    await swipeRow('Fact 1');
    expect(getHeading('This is the last question')).toBeOnTheScreen();
    await press('OK');

    expect(screen.getByText('1 question')).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  async function exportPdf() {
    await press('Export');
    return device.services.sharing.sharePdf.mock.lastCall[0];
  }

  beforeEach(async () => {
    await renderQuizDetail();
    await press('Export PDF');
  });

  it('leaves out the answer key when its switch is off', async () => {
    await press('Include answer key', 'switch');

    expect((await exportPdf()).html).not.toContain('>Answer key<');
  });

  it.each([
    ['GB', { widthPt: 595, heightPt: 842 }],
    ['US', { widthPt: 612, heightPt: 792 }],
  ])('uses the paper size of %s', async (countryCode, paperSize) => {
    device.services.locale.getCountryCode.mockReturnValue(countryCode);

    expect((await exportPdf()).paperSize).toEqual(paperSize);
  });

  it('shares nothing on Cancel', async () => {
    await press('Cancel');

    expect(device.services.sharing.sharePdf).not.toHaveBeenCalled();
  });

  it('shares once on a double tap', async () => {
    await pressTwice('Export');

    expect(device.services.sharing.sharePdf).toHaveBeenCalledTimes(1);
  });
});

describe('sharing', () => {
  beforeEach(() => renderQuizDetail(1));

  it('exports a tab-separated file for Anki', async () => {
    await press('Share quiz');
    await press(/^Export for Anki/);

    expect(device.services.sharing.shareTextFile).toHaveBeenCalledWith({
      fileName: 'Cell biology.txt',
      mimeType: 'text/plain',
      text: expect.stringContaining('"Fact 1 is ____."\t"answer 1"'),
    });
  });

  it('sends a classmate a JSON file', async () => {
    await press('Share quiz');
    await press(/^Send to a classmate/);

    expect(device.services.sharing.shareTextFile).toHaveBeenCalledWith({
      fileName: 'Cell biology.json',
      mimeType: 'application/json',
      text: expect.stringContaining('"kind":"quiz"'),
    });
  });

  it.each([
    ['Export PDF', 'Export', 'sharePdf'],
    ['Share quiz', /^Export for Anki/, 'shareTextFile'],
    ['Share quiz', /^Send to a classmate/, 'shareTextFile'],
  ])(
    'shows a toast when %s, %s fails',
    async (sheetName, buttonName, method) => {
      device.services.sharing[method].mockRejectedValue(new Error('ENOSPC'));

      await press(sheetName);
      await press(buttonName);

      expect(screen.getByText(/^The file could not be made/)).toBeOnTheScreen();
      expect(takeConsoleMessages()).toEqual([
        expect.stringMatching(/failed with Error$/),
      ]);
    },
  );
});
