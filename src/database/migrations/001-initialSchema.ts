/**
 * Columns carry the names of the entity fields. Each foreign key has an index,
 * so that a cascade never scans a table.
 */
export const INITIAL_SCHEMA = [
  `CREATE TABLE quizzes (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    sourceFileName TEXT NOT NULL,
    sourceType TEXT NOT NULL,
    contentLanguage TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    lastStudiedAt TEXT,
    bestScorePct INTEGER
  ) STRICT`,

  `CREATE TABLE questions (
    id TEXT PRIMARY KEY,
    quizId TEXT NOT NULL REFERENCES quizzes ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    stem TEXT NOT NULL,
    explanation TEXT NOT NULL,
    sourceSentence TEXT NOT NULL,
    sourcePage INTEGER,
    edited INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX questionsByQuiz ON questions (quizId, "order")',

  `CREATE TABLE choices (
    id TEXT PRIMARY KEY,
    questionId TEXT NOT NULL REFERENCES questions ON DELETE CASCADE,
    text TEXT NOT NULL,
    isCorrect INTEGER NOT NULL,
    "order" INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX choicesByQuestion ON choices (questionId, "order")',

  `CREATE TABLE reviewSchedules (
    questionId TEXT PRIMARY KEY REFERENCES questions ON DELETE CASCADE,
    stability REAL NOT NULL,
    difficulty REAL NOT NULL,
    lastRatedDate TEXT NOT NULL,
    dueDate TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX reviewSchedulesByDueDate ON reviewSchedules (dueDate, stability)',
  'CREATE INDEX reviewSchedulesByStability ON reviewSchedules (stability, lastRatedDate)',

  `CREATE TABLE attempts (
    id TEXT PRIMARY KEY,
    quizId TEXT NOT NULL REFERENCES quizzes ON DELETE CASCADE,
    mode TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    finishedAt TEXT,
    status TEXT NOT NULL,
    correct INTEGER NOT NULL,
    total INTEGER NOT NULL,
    xpEarned INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX attemptsByQuiz ON attempts (quizId)',
  'CREATE INDEX attemptsByStart ON attempts (startedAt)',
  'CREATE INDEX attemptsByStatus ON attempts (status, finishedAt)',

  `CREATE TABLE attemptAnswers (
    attemptId TEXT NOT NULL REFERENCES attempts ON DELETE CASCADE,
    questionId TEXT REFERENCES questions ON DELETE SET NULL,
    choiceId TEXT REFERENCES choices ON DELETE SET NULL,
    correct INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX attemptAnswersByAttempt ON attemptAnswers (attemptId)',
  'CREATE INDEX attemptAnswersByQuestion ON attemptAnswers (questionId)',
  'CREATE INDEX attemptAnswersByChoice ON attemptAnswers (choiceId)',

  `CREATE TABLE flashcardSessions (
    id TEXT PRIMARY KEY,
    quizId TEXT NOT NULL REFERENCES quizzes ON DELETE CASCADE,
    roundId TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    localDate TEXT NOT NULL,
    cardsSeen INTEGER NOT NULL,
    known INTEGER NOT NULL,
    xpEarned INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX flashcardSessionsByQuiz ON flashcardSessions (quizId, localDate)',
  'CREATE INDEX flashcardSessionsByRound ON flashcardSessions (roundId)',

  `CREATE TABLE progress (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    totalXp INTEGER NOT NULL,
    currentStreak INTEGER NOT NULL,
    longestStreak INTEGER NOT NULL,
    lastStudyDate TEXT
  ) STRICT`,
  'INSERT INTO progress VALUES (1, 0, 0, 0, NULL)',

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    uiLanguage TEXT NOT NULL,
    themeMode TEXT NOT NULL,
    defaultQuestionCount INTEGER NOT NULL,
    reminderEnabled INTEGER NOT NULL,
    reminderTime TEXT NOT NULL,
    hideAnswers INTEGER NOT NULL
  ) STRICT`,
];
