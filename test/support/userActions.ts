import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { advanceTimers, device, renderApp, runAndSettle } from './renderApp';

type Name = string | RegExp;

export const WRITE_FAILURE_MESSAGE =
  'That could not be saved. Check your free space and try again.';

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function getSwitch(name: Name) {
  return screen.getByRole('switch', { name });
}

/** Matches the accessible name that starts with `title`, such as a quiz row's. */
export function getRow(title: string) {
  return getButton(new RegExp(`^${title}`));
}

export async function press(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

/** Both presses land before the first one's promises resolve. */
export async function pressTwice(name: Name) {
  const button = getButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();
}

export function openTab(name: string) {
  return press(name);
}

export async function renderTab(name: string) {
  await renderApp();
  await openTab(name);
}

export function getField(label: string) {
  return screen
    .getAllByLabelText(label)
    .find(element => element.type === 'TextInput');
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(getField(label), text);
  await advanceTimers();
}

/** Jest has no layout to drag a row across, so this emits the swipe's result. */
export async function swipeRow(title: string) {
  fireEvent(getRow(title), 'swipeableWillOpen', 'left');
  await advanceTimers();
}

export function openQuiz(title = 'Cell biology') {
  return press(new RegExp(`^${title}`));
}

/** Stores a quiz of `buildNewQuiz`, launches the app and opens Quiz Detail. */
export async function renderQuizDetail(questionCount = 3, fields = {}) {
  const quiz = await device.addQuiz(questionCount, fields);
  await renderApp();
  await openQuiz(quiz.title);
  return quiz;
}

export function getChoiceTexts() {
  return screen
    .getAllByTestId('choice')
    .map(choice => within(choice).getAllByText(/./).at(-1).props.children);
}

/** Answers a question of `buildNewQuiz`. */
export function answerQuestion(isCorrect: boolean) {
  return press(isCorrect ? /^answer \d+$/ : /^alpha \d+$/);
}

/** Answers every question and opens Result; the correct answers come first. */
export async function finishAttempt({ correct = 0, wrong = 0 }) {
  for (let index = 0; index < correct + wrong; index += 1) {
    await answerQuestion(index < correct);
    await press(/^(Next|See result)$/);
  }
}

export async function takeQuiz(answerCounts) {
  await press('Start Quiz');
  await finishAttempt(answerCounts);
}

export function tapCard() {
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('flashcard-tap')),
  );
}

/** Drags the flashcard and releases it; a negative `translationX` is left. */
export function swipeCard(translationX: number, velocityX = 0) {
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('flashcard-pan'), [
      { translationX: 0 },
      { translationX, velocityX },
      { translationX, velocityX },
    ]),
  );
}

export async function sortCards(cardCount: number, buttonName = 'Known') {
  for (let index = 0; index < cardCount; index += 1) {
    await press(buttonName);
  }
}

/** Launches the app, opens Import and picks `file`. */
export async function renderImport(file) {
  await renderApp();
  await press('Import');
  await pickFile(file, 'Choose a file');
}

export function pickFile(file, buttonName: string) {
  device.services.files.pickFile.mockResolvedValueOnce(file);
  return press(buttonName);
}
