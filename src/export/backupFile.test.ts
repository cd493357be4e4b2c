import { readFileSync } from 'node:fs';
import { buildNewQuiz, buildStoredQuiz } from '../../test/support/quizFixtures';
import { createMemorySource } from '../extraction/createMemorySource';
import { CancellationError, TimeSlicer } from '../tasks/TimeSlicer';
import {
  isPagelightFile,
  readPagelightFile,
  serializeBackup,
  serializeSharedQuiz,
} from './backupFile';
import { MAX_BACKUP_SIZE_BYTES } from './backupLimits';

const BACKUP_TEXT = readFileSync('test/fixtures/backup/version-1.json', 'utf8');
const SHARED_QUIZ_TEXT = readFileSync(
  'test/fixtures/backup/shared-quiz-version-1.json',
  'utf8',
);
const { backup: BACKUP } = JSON.parse(BACKUP_TEXT);

function createSource(content) {
  return createMemorySource(Buffer.from(content));
}

function readContent(content, slicer = new TimeSlicer()) {
  return readPagelightFile(createSource(content), slicer);
}

function sortTopLevelKeys(text) {
  const entries = Object.entries(JSON.parse(text));
  return JSON.stringify(Object.fromEntries(entries.sort()));
}

describe('a backup', () => {
  it.each([
    ['as it was written', BACKUP_TEXT],
    ['with a byte order mark', `\uFEFF${BACKUP_TEXT}`],
    ['with Windows line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['indented', JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2)],
    ['after a blank line', `\n${BACKUP_TEXT}`],
    ['with spaces at line ends', BACKUP_TEXT.replace(',\n', ', \n')],
    [
      'with a wrapped line',
      BACKUP_TEXT.replace(',"attempts"', ',\n"attempts"'),
    ],
    ['with sorted keys', sortTopLevelKeys(BACKUP_TEXT)],
    ['as UTF-16', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le')],
  ])('is read %s', async (_name, content) => {
    expect(await readContent(content)).toEqual({
      kind: 'backup',
      backup: BACKUP,
    });
  });

  it('is written as the committed version 1 file', async () => {
    expect(await serializeBackup(BACKUP, new TimeSlicer())).toBe(BACKUP_TEXT);
  });

  it('is read back without any quiz', async () => {
    const backup = { ...BACKUP, quizzes: [] };
    expect(
      await readContent(await serializeBackup(backup, new TimeSlicer())),
    ).toEqual({ kind: 'backup', backup });
  });

  it('stops being read when the task is cancelled', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(
      readContent(BACKUP_TEXT, new TimeSlicer(controller.signal)),
    ).rejects.toThrow(CancellationError);
  });
});

describe('a shared quiz', () => {
  it('is read back with its content', async () => {
    const newQuiz = buildNewQuiz(2);
    expect(
      await readContent(serializeSharedQuiz(buildStoredQuiz(newQuiz))),
    ).toMatchObject({ kind: 'quiz', quiz: newQuiz });
  });

  it('holds no id, date or score', () => {
    expect(serializeSharedQuiz(buildStoredQuiz(buildNewQuiz()))).not.toMatch(
      /"(id|\w+Id|\w+At|bestScorePct)"/,
    );
  });

  it('is read from the committed version 1 file', async () => {
    expect((await readContent(SHARED_QUIZ_TEXT)).quiz).toEqual(
      JSON.parse(SHARED_QUIZ_TEXT).quiz,
    );
  });

  it('is damaged without a correct choice', async () => {
    const text = SHARED_QUIZ_TEXT.replace(
      '"isCorrect":true',
      '"isCorrect":false',
    );
    await expect(readContent(text)).rejects.toMatchObject({ code: 'damaged' });
  });
});

describe('a refused file', () => {
  it.each([
    ['is empty', '', 'not-a-backup'],
    ['is a PDF', '%PDF-1.7', 'not-a-backup'],
    ["is another app's JSON", '{"format":"other","version":1}', 'not-a-backup'],
    [
      'has a later version',
      '{"format":"pagelight","version":2,"other":1}',
      'newer-version',
    ],
    [
      'has an unknown kind',
      '{"format":"pagelight","version":1,"kind":"deck"}',
      'damaged',
    ],
    ['is cut within a quiz', BACKUP_TEXT.slice(0, 900), 'damaged'],
    [
      'is cut between quizzes',
      BACKUP_TEXT.split('\n').slice(0, 2).join('\n'),
      'damaged',
    ],
    ['has invalid UTF-8', Buffer.from(BACKUP_TEXT, 'latin1'), 'damaged'],
  ])('%s', async (_name, content, code) => {
    await expect(readContent(content)).rejects.toMatchObject({ code });
  });

  it('is over the size limit, and is not read', async () => {
    const source = { size: MAX_BACKUP_SIZE_BYTES + 1, readRange: null };
    await expect(
      readPagelightFile(source, new TimeSlicer()),
    ).rejects.toMatchObject({ code: 'too-large' });
  });

  it.each([
    ['a blank title', ({ quiz }) => (quiz.title = ' ')],
    ['a quiz without questions', ({ quiz }) => (quiz.questions = [])],
    ['a question without choices', ({ question }) => delete question.choices],
    [
      'a stem of 501 characters',
      ({ question }) => (question.stem = 'a'.repeat(501)),
    ],
    ['a repeated quiz', ({ backup, quiz }) => backup.quizzes.push(quiz)],
    [
      'an id in two quizzes',
      ({ backup, question }) =>
        (backup.quizzes[1].questions[0].id = question.id),
    ],
    [
      'an answer to a missing question',
      ({ attempt }) => (attempt.answers[0] = [99, 0, true]),
    ],
    [
      'an answer with a missing choice',
      ({ attempt }) => (attempt.answers[0] = [0, 99, true]),
    ],
    ['a negative index', ({ attempt }) => (attempt.answers[0] = [-1, 0, true])],
    ['a score above the total', ({ attempt }) => (attempt.correct = 99)],
    [
      'an impossible date',
      ({ question }) => (question.schedule.dueDate = '2026-02-30'),
    ],
    ['a stability of 0', ({ question }) => (question.schedule.stability = 0)],
    ['negative XP', ({ backup }) => (backup.progress.totalXp = -1)],
    [
      'an invalid reminder time',
      ({ backup }) => (backup.settings.reminderTime = '25:00'),
    ],
  ])('has %s', async (_name, applyDamage) => {
    const { backup } = JSON.parse(BACKUP_TEXT);
    const [quiz] = backup.quizzes;
    applyDamage({
      backup,
      quiz,
      question: quiz.questions[0],
      attempt: quiz.attempts[0],
    });
    const text = await serializeBackup(backup, new TimeSlicer());
    await expect(readContent(text)).rejects.toMatchObject({ code: 'damaged' });
  });
});

it.each([
  ['a backup', BACKUP_TEXT, true],
  ['a shared quiz', SHARED_QUIZ_TEXT, true],
  [
    'a shared quiz with its kind first',
    '{"kind":"quiz","format":"pagelight"',
    true,
  ],
  [
    'a text that starts with a brace',
    '{Notes} on the "pagelight" format',
    false,
  ],
  ['an empty file', '', false],
])('isPagelightFile classifies %s', async (_name, content, expected) => {
  expect(await isPagelightFile(createSource(content))).toBe(expected);
});
