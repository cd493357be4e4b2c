import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { buildNewQuiz, buildQuestion } from '../../test/support/quizFixtures';
import { createRepositoryHarness } from '../../test/support/repositoryHarness';
import { readPagelightFile, serializeBackup } from '../export/backupFile';
import { createMemorySource } from '../extraction/createMemorySource';
import { TimeSlicer } from '../tasks/TimeSlicer';

async function readBackup(bytes) {
  return (await readPagelightFile(createMemorySource(bytes), new TimeSlicer()))
    .backup;
}

describe('restoring the committed version 1 file', () => {
  const bytes = readFileSync('test/fixtures/backup/version-1.json');
  const content = JSON.parse(bytes.toString()).backup;
  let harness;
  let repository;
  let backup;

  beforeEach(async () => {
    harness = await createRepositoryHarness();
    ({ repository } = harness);
    backup = await readBackup(bytes);
  });

  it('previews what it will add', async () => {
    expect(await repository.previewRestore(backup)).toEqual({
      addedQuizCount: 2,
      addedQuestionCount: 5,
      addedAttemptCount: 3,
      skippedQuizCount: 0,
      changesProgress: true,
      restoresSettings: true,
    });
  });

  it('writes nothing for a preview', async () => {
    const expected = await harness.readTables();
    await repository.previewRestore(backup);
    expect(await harness.readTables()).toEqual(expected);
  });

  it('restores everything into an empty library, with the reminder off', async () => {
    await repository.restoreBackup(backup);
    harness.setTime(content.createdAt);
    expect(await repository.createBackup()).toEqual({
      ...content,
      settings: { ...content.settings, reminderEnabled: false },
    });
  });

  it('changes nothing the second time', async () => {
    await repository.restoreBackup(backup);
    const expected = await harness.readTables();
    await repository.restoreBackup(backup);
    expect(await harness.readTables()).toEqual(expected);
  });

  it('reports the skipped quizzes the second time', async () => {
    await repository.restoreBackup(backup);
    expect(await repository.restoreBackup(backup)).toEqual({
      addedQuizCount: 0,
      addedQuestionCount: 0,
      addedAttemptCount: 0,
      skippedQuizCount: 2,
      changesProgress: false,
      restoresSettings: false,
    });
  });

  it("keeps the phone's version of a quiz with the same id", async () => {
    await repository.restoreBackup(backup);
    await repository.renameQuiz(backup.quizzes[0].id, 'Renamed');
    await repository.restoreBackup(backup);
    expect((await repository.getQuiz(backup.quizzes[0].id)).title).toBe(
      'Renamed',
    );
  });

  it('keeps the quizzes of a library in use', async () => {
    const quiz = await harness.addQuiz();
    await repository.restoreBackup(backup);
    expect(await repository.getQuiz(quiz.id)).toEqual(quiz);
  });

  it('keeps the settings of a library in use', async () => {
    await harness.addQuiz();
    await repository.restoreBackup(backup);
    expect((await repository.getSettings()).uiLanguage).toBe('en');
  });

  it('keeps a higher XP total', async () => {
    await harness.completeQuiz((await harness.addQuiz(50)).id, 50);
    await repository.restoreBackup(backup);
    expect((await repository.getProgress()).totalXp).toBe(520);
  });
});

it('backs up a running attempt as abandoned', async () => {
  const harness = await createRepositoryHarness();
  await harness.answerQuiz((await harness.addQuiz()).id, 1);
  const { quizzes } = await harness.repository.createBackup();
  expect(quizzes[0].attempts).toMatchObject([{ status: 'abandoned' }]);
});

describe('any library', () => {
  /** Each is one user action on `quiz`, varied by `number` and `text`. */
  const ACTIONS = {
    addQuiz: ({ repository }, { text }) =>
      repository.createQuiz(
        buildNewQuiz(0, {
          title: `T${text}`,
          sourceFileName: text,
          questions: [
            {
              ...buildQuestion(`S${text}`, ['a', 'b'], text),
              sourceSentence: text,
            },
          ],
        }),
      ),
    addQuestion: ({ repository }, { quiz, question }) =>
      repository.saveQuestion(quiz.id, { ...question, id: null }),
    replaceChoice: ({ repository }, { quiz, question, number, text }) =>
      repository.saveQuestion(quiz.id, {
        ...question,
        choices: [
          {
            id: null,
            text: `${question.choices[0].id}${text}`,
            isCorrect: true,
          },
          { ...question.choices[number % 2], isCorrect: false },
        ],
      }),
    deleteQuestion: ({ repository }, { quiz, question }) =>
      quiz.questions.length > 1 && repository.deleteQuestion(question.id),
    completeAttempt: (harness, { quiz, number }) =>
      harness.completeQuiz(quiz.id, number % 5),
    abandonAttempt: async (harness, { quiz }) =>
      harness.repository.abandonAttempt(await harness.answerQuiz(quiz.id, 1)),
    rateCards: (harness, { quiz, number }) =>
      harness.rateCards(quiz.questions, number % 7, {
        isKnown: number % 2 === 0,
      }),
    changeSettings: ({ repository }, { number }) =>
      repository.updateSettings({
        defaultQuestionCount: 5 + (number % 46),
        hideAnswers: true,
      }),
  };

  const textArbitrary = fc.stringOf(
    fc.oneof(
      fc.fullUnicode(),
      fc.constantFrom(
        '"',
        '\\',
        '\n',
        '\0',
        '\uD800',
        '\uDC00',
        '\uFEFF',
        ']}}',
        ',',
      ),
    ),
    { maxLength: 12 },
  );
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    elapsedHours: fc.nat(100),
    number: fc.nat(1000),
    text: textArbitrary,
  });

  async function buildLibrary(steps) {
    const harness = await createRepositoryHarness();
    await harness.addQuiz(4);
    let hour = 0;
    for (const { action, elapsedHours, number, text } of steps) {
      hour += elapsedHours;
      harness.setTime(new Date(2026, 2, 11, hour));
      const summaries = await harness.repository.listQuizzes();
      const quiz = await harness.repository.getQuiz(
        summaries[number % summaries.length].id,
      );
      const question = quiz.questions[number % quiz.questions.length];
      await ACTIONS[action](harness, { quiz, question, number, text });
    }
    return harness;
  }

  it('has the same rows after a backup is restored to an empty phone', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
        async steps => {
          const oldPhone = await buildLibrary(steps);
          const file = await serializeBackup(
            await oldPhone.repository.createBackup(),
            new TimeSlicer(),
          );
          const newPhone = await createRepositoryHarness();
          await newPhone.repository.restoreBackup(
            await readBackup(Buffer.from(file)),
          );
          expect(await newPhone.readTables()).toEqual(
            await oldPhone.readTables(),
          );
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});
