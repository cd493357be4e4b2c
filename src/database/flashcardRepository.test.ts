import { createRepositoryHarness } from '../../test/support/repositoryHarness';

let harness;
let repository;
let questions;

beforeEach(async () => {
  harness = await createRepositoryHarness();
  ({ repository } = harness);
  ({ questions } = await harness.addQuiz(25));
});

function listIds(rows) {
  return rows.map(row => row.id);
}

describe('rateCard', () => {
  it('caps a quiz at 50 XP a day over several rounds', async () => {
    await harness.rateCards(questions, 30);
    await harness.rateCards(questions, 30);
    expect((await repository.getProgress()).totalXp).toBe(50);
  });

  it('caps each quiz of a round separately', async () => {
    const otherQuiz = await harness.addQuiz(1);
    await harness.rateCards(questions, 50);
    const receipts = await harness.rateCards(
      [questions[0], otherQuiz.questions[0]],
      2,
    );
    expect(receipts.map(receipt => receipt.xpEarned)).toEqual([0, 1]);
  });

  it('writes one session for each quiz of a round', async () => {
    const otherQuiz = await harness.addQuiz(1);
    await harness.rateCards([questions[0], otherQuiz.questions[0]], 3, {
      roundId: 'round',
    });
    await harness.rateCards(questions, 1, { roundId: 'round', isKnown: false });
    const { flashcardSessions } = await harness.readTables();
    expect(
      flashcardSessions
        .map(({ cardsSeen, known }) => `${known}/${cardsSeen}`)
        .sort(),
    ).toEqual(['1/1', '2/3']);
  });

  it('starts no streak for two rounds of 4 cards', async () => {
    await harness.rateCards(questions, 4);
    await harness.rateCards(questions, 4);
    expect((await repository.getProgress()).currentStreak).toBe(0);
  });

  it('counts the 5 cards of a streak across the quizzes of a round', async () => {
    const otherQuiz = await harness.addQuiz(1);
    await harness.rateCards([questions[0], otherQuiz.questions[0]], 5);
    expect((await repository.getProgress()).currentStreak).toBe(1);
  });

  it('awards XP once for a double tap', async () => {
    const rating = {
      roundId: 'round',
      questionId: questions[0].id,
      isKnown: true,
    };
    await Promise.all([
      repository.rateCard(rating),
      repository.rateCard(rating),
    ]);
    expect((await repository.getProgress()).totalXp).toBe(1);
  });
});

describe('undoCardRating', () => {
  it.each([
    ['the first card', 0],
    ['the card that earned the streak', 4],
    ['a repeated card', 25],
    ['a card past the cap', 50],
  ])('restores every table after %s', async (_name, previousCardCount) => {
    await harness.rateCards(questions, previousCardCount, { roundId: 'round' });
    const expected = await harness.readTables();
    const [receipt] = await harness.rateCards(questions.slice(5), 1, {
      roundId: 'round',
    });
    await repository.undoCardRating(receipt);
    expect(await harness.readTables()).toEqual(expected);
  });

  it('restores the schedule from an earlier day', async () => {
    await harness.rateCards(questions, 1);
    const expected = await harness.readTables();
    harness.setTime('2026-03-14T12:00');
    const [receipt] = await harness.rateCards(questions, 1, { isKnown: false });
    await repository.undoCardRating(receipt);
    expect(await harness.readTables()).toEqual(expected);
  });

  it('reverts once for a double tap', async () => {
    const [, receipt] = await harness.rateCards(questions, 2);
    await Promise.all([
      repository.undoCardRating(receipt),
      repository.undoCardRating(receipt),
    ]);
    expect((await repository.getProgress()).totalXp).toBe(1);
  });

  it('keeps what an attempt has earned since the rating', async () => {
    const [receipt] = await harness.rateCards(questions, 1);
    await harness.completeQuiz(questions[0].quizId, 0);
    await repository.undoCardRating(receipt);
    expect(await repository.getProgress()).toMatchObject({
      totalXp: 20,
      currentStreak: 1,
    });
  });
});

describe('daily review', () => {
  it('has nothing due before any study', async () => {
    expect(await repository.getReviewStatus()).toEqual({
      dueCount: 0,
      hasStudiedQuestions: false,
    });
  });

  it('has nothing due on the day of study', async () => {
    await harness.rateCards(questions, 3, { isKnown: false });
    expect(await repository.getReviewStatus()).toEqual({
      dueCount: 0,
      hasStudiedQuestions: true,
    });
  });

  it('makes missed quiz answers due from the next local midnight', async () => {
    await harness.completeQuiz(questions[0].quizId, 23);
    harness.setTime('2026-03-11T00:00');
    expect(await repository.listDueQuestions()).toEqual(questions.slice(23));
  });

  it('counts only the first rating of a day', async () => {
    await harness.rateCards(questions, 1, { isKnown: false });
    await harness.rateCards(questions, 1, { isKnown: true });
    harness.setTime('2026-03-11T12:00');
    expect((await repository.getReviewStatus()).dueCount).toBe(1);
  });

  it('serves a backlog in rounds of 20', async () => {
    await harness.rateCards(questions, 25);
    harness.setTime('2026-04-10T12:00');
    const firstRound = await repository.listDueQuestions();
    await harness.rateCards(firstRound, firstRound.length);
    expect([
      firstRound.length,
      (await repository.listDueQuestions()).length,
    ]).toEqual([20, 5]);
  });

  it('lists the most overdue question first, across quizzes', async () => {
    const otherQuiz = await harness.addQuiz(1);
    await harness.rateCards(questions, 1);
    await harness.rateCards(otherQuiz.questions, 1, { isKnown: false });
    harness.setTime('2026-04-10T12:00');
    expect(listIds(await repository.listDueQuestions())).toEqual([
      otherQuiz.questions[0].id,
      questions[0].id,
    ]);
  });

  it('lists studied questions weakest first', async () => {
    await harness.rateCards([questions[0]], 1);
    await harness.rateCards([questions[1]], 1, { isKnown: false });
    expect(listIds(await repository.listWeakestQuestions())).toEqual([
      questions[1].id,
      questions[0].id,
    ]);
  });

  it('returns a missed card sooner than a known one over 30 days', async () => {
    const [known, missedOnce, alwaysMissed] = questions;
    const reviewDays = new Map(
      [known, missedOnce, alwaysMissed].map(({ id }) => [id, []]),
    );
    for (let day = 0; day < 30; day += 1) {
      harness.setTime(new Date(2026, 2, 10 + day, 12));
      const round =
        day === 0 ? questions.slice(0, 3) : await repository.listDueQuestions();
      for (const question of round) {
        const isKnown =
          question.id === known.id ||
          (question.id === missedOnce.id && day > 0);
        await harness.rateCards([question], 1, { isKnown });
        reviewDays.get(question.id).push(day);
      }
    }
    expect(reviewDays.get(known.id)).toEqual([0, 3, 17]);
    expect(reviewDays.get(missedOnce.id)).toEqual([0, 1, 4, 12]);
    expect(reviewDays.get(alwaysMissed.id)).toHaveLength(30);
  });
});
