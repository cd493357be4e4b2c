import type { PreviewSession } from '../PreviewSession';
import { openSeededQuiz, type Tour } from './Tour';

const MISSED_QUESTION_INDEXES = [0, 6];

function waitForPosition(
  session: PreviewSession,
  index: number,
  total: number,
): Promise<void> {
  return session.waitForText(
    session.t('common.ratio', { part: index + 1, total }),
  );
}

export const tourQuiz: Tour = async context => {
  const { session, quiz, visitState } = context;
  const { t } = session;
  await openSeededQuiz(context);
  await session.pressButton(t('quiz.start'));
  await waitForPosition(session, 0, quiz.questions.length);
  await visitState('runner');
  await session.pressButton(t('common.close'));
  await visitState('runner-quit');
  await session.closeDialog(t('runner.keepGoing'));

  for (const [index, { choices }] of quiz.questions.entries()) {
    await waitForPosition(session, index, quiz.questions.length);
    const isMissed = MISSED_QUESTION_INDEXES.includes(index);
    await session.pressButton(choices[isMissed ? 1 : 0].text);
    if (index < 2) {
      await visitState(isMissed ? 'runner-wrong' : 'runner-right');
    }
    const isLast = index === quiz.questions.length - 1;
    await session.pressButton(isLast ? t('runner.finish') : t('runner.next'));
  }
  await session.waitForText(t('result.missed'));
  await visitState('result');

  await session.pressButton(t('result.retryMissed'));
  for (const [position, index] of MISSED_QUESTION_INDEXES.entries()) {
    await session.pressButton(quiz.questions[index].choices[0].text);
    await session.pressButton(
      position === 0 ? t('runner.next') : t('runner.finish'),
    );
  }
  await session.getButton(t('result.retake')).waitFor();
  await visitState('result-perfect');
};

export const tourFlashcards: Tour = async context => {
  const { session, quiz, visitState } = context;
  const { t, page } = session;
  const card = page.getByTestId('flashcard');
  const cardCount = quiz.questions.length;
  await openSeededQuiz(context);
  await session.pressButton(t('quiz.flashcards'));
  await card.waitFor();
  await visitState('flashcard-front');
  await card.click();
  await visitState('flashcard-back');
  await session.dragHorizontally(card, 130);
  await visitState('flashcard-swiping');
  await page.mouse.up();
  for (let index = 1; index < cardCount; index += 1) {
    await waitForPosition(session, index, cardCount);
    await session.pressButton(
      index === 1 ? t('flashcards.reviewAgain') : t('flashcards.known'),
    );
  }
  await session.waitForText(t('flashcards.someLeftTitle'));
  await visitState('flashcards-summary');
  await session.pressButton(t('flashcards.repeat', { count: 1 }));
  await session.pressButton(t('flashcards.known'));
  await session.waitForText(t('flashcards.allKnownTitle'));
  await visitState('flashcards-all-known');
  await session.pressButton(t('common.done'));
  await session.pressButton(t('common.back'));

  await session.pressButton(t('review.start'));
  const progress = await page.getByText(/^1 \/ \d+$/).innerText();
  const dueCount = Number(progress.split(' / ')[1]);
  for (let index = 0; index < dueCount; index += 1) {
    await waitForPosition(session, index, dueCount);
    await session.pressButton(t('flashcards.known'));
  }
  await session.pressButton(t('common.done'));
  await session.waitForText(t('review.upToDate'));
  await visitState('library-nothing-due');
};
