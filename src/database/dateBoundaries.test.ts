import { createRepositoryHarness } from '../../test/support/repositoryHarness';
import { setTimeZone } from '../../test/support/timeZone';

const BERLIN = 'Europe/Berlin';
const TOKYO = 'Asia/Tokyo';
const HONOLULU = 'Pacific/Honolulu';

// Each case is two moments of study, as a time zone and a local time.
const NEXT_DATE_CASES = [
  [
    'across midnight',
    [BERLIN, '2026-03-10T23:59:59'],
    [BERLIN, '2026-03-11T00:00'],
  ],
  [
    '23 hours apart as clocks go forward',
    [BERLIN, '2026-03-29T00:00'],
    [BERLIN, '2026-03-30T00:00'],
  ],
  [
    'almost 49 hours apart as clocks go back',
    [BERLIN, '2026-10-24T00:00'],
    [BERLIN, '2026-10-25T23:59'],
  ],
  [
    'after travel east into the next date',
    [BERLIN, '2026-03-10T08:00'],
    [TOKYO, '2026-03-11T04:00'],
  ],
];
const SAME_DATE_CASES = [
  [
    'across UTC midnight',
    [HONOLULU, '2026-03-10T13:00'],
    [HONOLULU, '2026-03-10T15:00'],
  ],
  [
    'at both ends of a 23-hour day',
    [BERLIN, '2026-03-29T00:00'],
    [BERLIN, '2026-03-29T23:59'],
  ],
  [
    'at both ends of a 25-hour day',
    [BERLIN, '2026-10-25T00:00'],
    [BERLIN, '2026-10-25T23:59'],
  ],
  [
    'after travel west within the date',
    [TOKYO, '2026-03-10T08:00'],
    [BERLIN, '2026-03-10T23:00'],
  ],
];

let harness;
let quiz;

beforeEach(async () => {
  harness = await createRepositoryHarness();
  quiz = await harness.addQuiz(1);
});

function setClock([timeZone, localTime]) {
  setTimeZone(timeZone);
  harness.setTime(localTime);
}

async function measureStreak(...moments) {
  for (const moment of moments) {
    setClock(moment);
    await harness.completeQuiz(quiz.id, 1);
  }
  return (await harness.repository.getProgress()).currentStreak;
}

async function measureXpAfterCap(capMoment, laterMoment) {
  setClock(capMoment);
  await harness.rateCards(quiz.questions, 50, { roundId: 'round' });
  setClock(laterMoment);
  const [receipt] = await harness.rateCards(quiz.questions, 1, {
    roundId: 'round',
  });
  return receipt.xpEarned;
}

describe.each(NEXT_DATE_CASES)('study %s', (_name, first, second) => {
  it('extends the streak', async () => {
    expect(await measureStreak(first, second)).toBe(2);
  });

  it('gets a new daily cap', async () => {
    expect(await measureXpAfterCap(first, second)).toBe(1);
  });
});

describe.each(SAME_DATE_CASES)('study %s', (_name, first, second) => {
  it('leaves the streak unchanged', async () => {
    expect(await measureStreak(first, second)).toBe(1);
  });

  it('shares one daily cap', async () => {
    expect(await measureXpAfterCap(first, second)).toBe(0);
  });
});

it('restarts the streak after a missed 23-hour day', async () => {
  expect(
    await measureStreak(
      [BERLIN, '2026-03-28T23:59'],
      [BERLIN, '2026-03-30T00:00'],
    ),
  ).toBe(1);
});

describe('travel west across the date line', () => {
  it('neither breaks the streak nor counts a date twice', async () => {
    expect(
      await measureStreak(
        [TOKYO, '2026-03-10T12:00'],
        [TOKYO, '2026-03-11T08:00'],
        [HONOLULU, '2026-03-10T22:00'],
        [HONOLULU, '2026-03-11T12:00'],
      ),
    ).toBe(2);
  });

  it('keeps the cap of the repeated date', async () => {
    await measureXpAfterCap(
      [TOKYO, '2026-03-10T12:00'],
      [TOKYO, '2026-03-11T08:00'],
    );
    setClock([HONOLULU, '2026-03-10T22:00']);
    expect(await harness.rateCards(quiz.questions, 1)).toMatchObject([
      { xpEarned: 0 },
    ]);
  });
});

it.each([
  [3, 2, { currentStreak: 1, lastStudyDate: '2026-03-11' }],
  [5, 4, { currentStreak: 1, lastStudyDate: '2026-03-10' }],
  [5, 5, { currentStreak: 2, lastStudyDate: '2026-03-11' }],
])(
  'counts a round of %i cards before midnight and %i after as %j',
  async (countBefore, countAfter, expected) => {
    harness.setTime('2026-03-10T23:59');
    await harness.rateCards(quiz.questions, countBefore, { roundId: 'round' });
    harness.setTime('2026-03-11T00:01');
    await harness.rateCards(quiz.questions, countAfter, { roundId: 'round' });
    expect(await harness.repository.getProgress()).toMatchObject(expected);
  },
);
