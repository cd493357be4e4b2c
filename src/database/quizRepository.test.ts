import { buildNewQuiz, buildQuestion } from '../../test/support/quizFixtures';
import { createRepositoryHarness } from '../../test/support/repositoryHarness';

const NEW_DRAFT = {
  id: null,
  stem: ' Added ____? ',
  explanation: 'Because.',
  choices: [
    { id: null, text: 'no', isCorrect: false },
    { id: null, text: 'yes', isCorrect: true },
  ],
};

let harness;
let repository;
let quiz;

beforeEach(async () => {
  harness = await createRepositoryHarness();
  ({ repository } = harness);
  quiz = await harness.addQuiz(3);
});

describe('createQuiz', () => {
  it('stores the questions and choices in order', () => {
    expect(quiz).toMatchObject(buildNewQuiz(3));
  });

  it('stores more rows than one INSERT holds', async () => {
    expect(await harness.addQuiz(300)).toMatchObject(buildNewQuiz(300));
  });

  it('stores SQL as text', async () => {
    const title = '\'); DROP TABLE quizzes; -- "é😀"';
    expect((await harness.addQuiz(1, { title })).title).toBe(title);
  });

  it('keeps the text after a NUL', async () => {
    expect((await harness.addQuiz(1, { title: 'a\0b' })).title).toBe('ab');
  });

  it.each([
    ['a blank title', buildNewQuiz(1, { title: ' ' }), 'title is invalid'],
    ['no question', buildNewQuiz(0), 'must not be empty'],
    [
      'duplicate choices',
      buildNewQuiz(0, { questions: [buildQuestion('Stem', ['a', 'A'])] }),
      'duplicate',
    ],
  ])('rejects %s', async (_name, newQuiz, message) => {
    await expect(repository.createQuiz(newQuiz)).rejects.toThrow(message);
  });

  it('saves once for a double tap', async () => {
    await Promise.all([harness.addQuiz(), harness.addQuiz()]);
    expect(await repository.listQuizzes()).toHaveLength(2);
  });
});

describe('listQuizzes', () => {
  it('puts the most recently created or studied first', async () => {
    harness.setTime('2026-03-11T12:00');
    await harness.addQuiz(1, { title: 'Second' });
    harness.setTime('2026-03-12T12:00');
    await harness.completeQuiz(quiz.id, 1);
    harness.setTime('2026-03-13T12:00');
    await harness.addQuiz(1, { title: 'Third' });
    expect((await repository.listQuizzes()).map(({ title }) => title)).toEqual([
      'Third',
      'Cell biology',
      'Second',
    ]);
  });

  it('counts the questions that remain after a deletion', async () => {
    await repository.deleteQuestion(quiz.questions[0].id);
    expect(await repository.listQuizzes()).toMatchObject([
      { questionCount: 2 },
    ]);
  });
});

describe('renameQuiz', () => {
  it('stores the trimmed title and the time', async () => {
    harness.setTime('2026-04-01T00:00:00Z');
    await repository.renameQuiz(quiz.id, ' Cells ');
    expect(await repository.getQuiz(quiz.id)).toEqual({
      ...quiz,
      title: 'Cells',
      updatedAt: '2026-04-01T00:00:00.000Z',
    });
  });

  it('rejects a title of 81 characters', async () => {
    await expect(
      repository.renameQuiz(quiz.id, 'a'.repeat(81)),
    ).rejects.toThrow('tooLong');
  });
});

describe('deleteQuiz', () => {
  beforeEach(async () => {
    await harness.completeQuiz(quiz.id, 3);
    await harness.rateCards(quiz.questions, 2);
    await repository.deleteQuiz(quiz.id);
  });

  it('makes getQuiz resolve with null', async () => {
    expect(await repository.getQuiz(quiz.id)).toBeNull();
  });

  it('deletes every row that belongs to the quiz', async () => {
    expect(await harness.readTables()).toMatchObject({
      questions: [],
      choices: [],
      reviewSchedules: [],
      attempts: [],
      attemptAnswers: [],
      flashcardSessions: [],
    });
  });

  it('keeps the XP', async () => {
    expect((await repository.getProgress()).totalXp).toBe(52);
  });

  it('leaves none of its text in the database file', () => {
    expect(Buffer.from(harness.driver.exportBytes()).includes('Fact 1')).toBe(
      false,
    );
  });
});

describe('saveQuestion', () => {
  async function countSchedulesAfterEdit(editQuestion) {
    await harness.rateCards(quiz.questions, 1);
    await repository.saveQuestion(quiz.id, editQuestion(quiz.questions[0]));
    return (await harness.readTables()).reviewSchedules.length;
  }

  it('appends a new question', async () => {
    await repository.saveQuestion(quiz.id, NEW_DRAFT);
    expect((await repository.getQuiz(quiz.id)).questions[3]).toMatchObject({
      stem: 'Added ____?',
      explanation: 'Because.',
      edited: true,
      sourcePage: null,
      choices: [{ text: 'no' }, { text: 'yes', isCorrect: true }],
    });
  });

  it('appends once for a double tap', async () => {
    await Promise.all([
      repository.saveQuestion(quiz.id, NEW_DRAFT),
      repository.saveQuestion(quiz.id, NEW_DRAFT),
    ]);
    expect((await repository.getQuiz(quiz.id)).questions).toHaveLength(4);
  });

  it('marks an edited question and keeps its source and choice ids', async () => {
    const [question] = quiz.questions;
    await repository.saveQuestion(quiz.id, { ...question, stem: 'New' });
    expect((await repository.getQuiz(quiz.id)).questions[0]).toEqual({
      ...question,
      stem: 'New',
      edited: true,
    });
  });

  it('never takes over a choice of another question', async () => {
    const [first, second] = quiz.questions;
    await repository.saveQuestion(quiz.id, {
      ...first,
      choices: second.choices,
    });
    expect((await repository.getQuiz(quiz.id)).questions[1]).toEqual(second);
  });

  it('rejects a draft without a correct choice', async () => {
    const [question] = quiz.questions;
    await expect(
      repository.saveQuestion(quiz.id, {
        ...question,
        choices: question.choices.slice(1),
      }),
    ).rejects.toThrow('correctChoice');
  });

  it('restarts the schedule when the answer changes', async () => {
    expect(
      await countSchedulesAfterEdit(question => ({
        ...question,
        choices: NEW_DRAFT.choices,
      })),
    ).toBe(0);
  });

  it('keeps the schedule when the answer stays', async () => {
    expect(
      await countSchedulesAfterEdit(question => ({
        ...question,
        stem: 'New',
        choices: question.choices.slice(0, 2),
      })),
    ).toBe(1);
  });

  it('leaves a past score unchanged', async () => {
    const { attempt } = await harness.completeQuiz(quiz.id, 3);
    await repository.saveQuestion(quiz.id, {
      ...NEW_DRAFT,
      id: quiz.questions[0].id,
    });
    expect((await repository.getStudyHistory()).recentAttempts).toMatchObject([
      attempt,
    ]);
  });
});

describe('deleteQuestion', () => {
  it('closes the gap in the order', async () => {
    await repository.deleteQuestion(quiz.questions[1].id);
    expect((await repository.getQuiz(quiz.id)).questions).toMatchObject([
      { stem: 'Fact 1 is ____.', order: 0 },
      { stem: 'Fact 3 is ____.', order: 1 },
    ]);
  });

  it('rejects for the last question', async () => {
    const { questions } = await harness.addQuiz(1);
    await expect(repository.deleteQuestion(questions[0].id)).rejects.toThrow(
      'is the last',
    );
  });

  it('keeps past answers to the question', async () => {
    await harness.completeQuiz(quiz.id, 3);
    await repository.deleteQuestion(quiz.questions[0].id);
    expect((await harness.readTables()).attemptAnswers[0]).toMatchObject({
      questionId: null,
      choiceId: null,
      correct: 1,
    });
  });
});
