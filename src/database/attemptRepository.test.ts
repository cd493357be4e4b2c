import { createRepositoryHarness } from '../../test/support/repositoryHarness';

let harness;
let repository;
let quiz;

beforeEach(async () => {
  harness = await createRepositoryHarness();
  ({ repository } = harness);
  quiz = await harness.addQuiz(10);
});

function startFullAttempt() {
  return repository.startAttempt({ quizId: quiz.id, mode: 'full' });
}

function buildAnswer(attemptId, question, choiceIndex) {
  const { id, isCorrect } = question.choices[choiceIndex];
  return {
    attemptId,
    questionId: question.id,
    choiceId: id,
    correct: isCorrect,
  };
}

function completeMissedRetry() {
  return harness.completeQuiz(quiz.id, 1, {
    mode: 'missed',
    missedQuestionIds: [quiz.questions[9].id],
  });
}

describe('startAttempt', () => {
  it('returns every question in quiz order', async () => {
    expect((await startFullAttempt()).questions).toEqual(quiz.questions);
  });

  it('skips a missed question that was deleted', async () => {
    const [first, second] = quiz.questions;
    await repository.deleteQuestion(first.id);
    const { questions } = await repository.startAttempt({
      quizId: quiz.id,
      mode: 'missed',
      missedQuestionIds: [first.id, second.id],
    });
    expect(questions.map(question => question.id)).toEqual([second.id]);
  });

  it('rejects when no missed question remains', async () => {
    await expect(
      repository.startAttempt({
        quizId: quiz.id,
        mode: 'missed',
        missedQuestionIds: ['deleted'],
      }),
    ).rejects.toThrow('has no question');
  });

  it('starts one attempt for a double tap', async () => {
    await Promise.all([startFullAttempt(), startFullAttempt()]);
    expect((await harness.readTables()).attempts).toHaveLength(1);
  });
});

describe('recordAnswer', () => {
  it('ignores a second answer to the same question', async () => {
    const { attemptId, questions } = await startFullAttempt();
    await repository.recordAnswer(buildAnswer(attemptId, questions[0], 1));
    await repository.recordAnswer(buildAnswer(attemptId, questions[0], 0));
    expect((await repository.completeAttempt(attemptId)).attempt.correct).toBe(
      0,
    );
  });

  it('ignores an answer after the attempt has ended', async () => {
    const { attemptId, questions } = await startFullAttempt();
    await repository.abandonAttempt(attemptId);
    await repository.recordAnswer(buildAnswer(attemptId, questions[0], 0));
    expect((await harness.readTables()).attemptAnswers).toEqual([]);
  });

  it('accepts a choice that the editor removed after the snapshot', async () => {
    const { attemptId, questions } = await startFullAttempt();
    const [question] = questions;
    await repository.saveQuestion(quiz.id, {
      ...question,
      choices: question.choices.slice(0, 2),
    });
    await repository.recordAnswer(buildAnswer(attemptId, question, 3));
    expect((await harness.readTables()).attemptAnswers).toEqual([
      { attemptId, questionId: question.id, choiceId: null, correct: 0 },
    ]);
  });

  it('scores a question that was deleted after the snapshot', async () => {
    const { attemptId, questions } = await startFullAttempt();
    await repository.deleteQuestion(questions[0].id);
    await repository.recordAnswer(buildAnswer(attemptId, questions[0], 0));
    expect((await repository.completeAttempt(attemptId)).attempt).toMatchObject(
      { correct: 1, total: 10 },
    );
  });
});

describe('completeAttempt', () => {
  it('awards 100 XP for 8 of 10', async () => {
    expect(await harness.completeQuiz(quiz.id, 8)).toMatchObject({
      attempt: { status: 'completed', correct: 8, total: 10, xpEarned: 100 },
      progress: { totalXp: 100, currentStreak: 1, lastStudyDate: '2026-03-10' },
    });
  });

  it('awards half for a missed retry', async () => {
    expect((await completeMissedRetry()).attempt.xpEarned).toBe(15);
  });

  it('awards XP once for a double tap', async () => {
    const attemptId = await harness.answerQuiz(quiz.id, 8);
    const outcomes = await Promise.all([
      repository.completeAttempt(attemptId),
      repository.completeAttempt(attemptId),
    ]);
    expect(outcomes.map(({ progress }) => progress.totalXp)).toEqual([
      100, 100,
    ]);
  });

  it('keeps the best score after a worse attempt', async () => {
    await harness.completeQuiz(quiz.id, 8);
    await harness.completeQuiz(quiz.id, 3);
    expect((await repository.getQuiz(quiz.id)).bestScorePct).toBe(80);
  });

  it('leaves a missed retry out of the best score', async () => {
    await harness.completeQuiz(quiz.id, 9);
    await completeMissedRetry();
    expect((await repository.getQuiz(quiz.id)).bestScorePct).toBe(90);
  });

  it('sets the last-studied time', async () => {
    harness.setTime('2026-03-11T08:00:00Z');
    await harness.completeQuiz(quiz.id, 0);
    expect((await repository.getQuiz(quiz.id)).lastStudiedAt).toBe(
      '2026-03-11T08:00:00.000Z',
    );
  });

  it('rejects for an abandoned attempt', async () => {
    const attemptId = await harness.answerQuiz(quiz.id, 8);
    await repository.abandonAttempt(attemptId);
    await expect(repository.completeAttempt(attemptId)).rejects.toThrow(
      'abandoned',
    );
  });
});

describe('abandonAttempt', () => {
  it('awards neither XP nor a streak', async () => {
    await repository.abandonAttempt(await harness.answerQuiz(quiz.id, 8));
    expect(await repository.getProgress()).toMatchObject({
      totalXp: 0,
      currentStreak: 0,
    });
  });

  it('leaves a completed attempt completed', async () => {
    const { attempt } = await harness.completeQuiz(quiz.id, 8);
    await repository.abandonAttempt(attempt.id);
    expect((await repository.getStudyHistory()).recentAttempts).toMatchObject([
      attempt,
    ]);
  });
});
