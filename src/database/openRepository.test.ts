import { readFileSync } from 'node:fs';
import { createMemoryDriver } from '../../test/fakes/createMemoryDriver';
import { createRepositoryHarness } from '../../test/support/repositoryHarness';
import { NewerDatabaseError } from './NewerDatabaseError';
import { openRepository } from './openRepository';

const VERSION_1_BYTES = readFileSync('test/fixtures/database/version-1.sqlite');
const VERSION_1_CONTENT = JSON.parse(
  readFileSync('test/fixtures/backup/version-1.json', 'utf8'),
).backup;

function openWithLanguage(driver, defaultLanguage = 'en') {
  return openRepository({ driver, defaultLanguage });
}

it('takes the default language on the first launch only', async () => {
  const driver = await createMemoryDriver();
  await openWithLanguage(driver, 'fr');
  const repository = await openWithLanguage(driver, 'de');
  expect((await repository.getSettings()).uiLanguage).toBe('fr');
});

it('marks an attempt that a kill interrupted as abandoned', async () => {
  const harness = await createRepositoryHarness();
  await harness.answerQuiz((await harness.addQuiz()).id, 2);
  const { repository } = await createRepositoryHarness({
    bytes: harness.driver.exportBytes(),
  });
  expect((await repository.getStudyHistory()).recentAttempts).toMatchObject([
    { status: 'abandoned', correct: 2, xpEarned: 0 },
  ]);
});

it('refuses a newer database and leaves its bytes unchanged', async () => {
  const driver = await createMemoryDriver(VERSION_1_BYTES);
  await driver.execute('PRAGMA user_version = 999');
  const bytes = driver.exportBytes();
  await expect(openWithLanguage(driver)).rejects.toThrow(NewerDatabaseError);
  expect(driver.exportBytes()).toEqual(bytes);
});

it('rejects for a file that is not a database', async () => {
  const driver = await createMemoryDriver(new Uint8Array(4096).fill(7));
  await expect(openWithLanguage(driver)).rejects.toThrow('not a database');
});

it('leaves no text of a deleted quiz in the file', async () => {
  const { repository, driver, addQuiz } = await createRepositoryHarness();
  const quiz = await addQuiz(50);
  await repository.deleteQuiz(quiz.id);
  const fileText = Buffer.from(driver.exportBytes()).toString('latin1');
  expect(
    fileText.match(/Cell biology|cells\.pdf|Fact \d|answer \d/g),
  ).toBeNull();
});

describe('the committed version 1 database', () => {
  it('opens with all of its content', async () => {
    const { repository, setTime } = await createRepositoryHarness({
      bytes: VERSION_1_BYTES,
    });
    setTime(VERSION_1_CONTENT.createdAt);
    expect(await repository.createBackup()).toEqual(VERSION_1_CONTENT);
  });

  // Fails when a released migration is edited instead of a new one being added.
  it('migrates to the schema of a new database', async () => {
    const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const migrated = await createRepositoryHarness({ bytes: VERSION_1_BYTES });
    const created = await createRepositoryHarness();
    expect(await migrated.driver.execute(schemaQuery)).toEqual(
      await created.driver.execute(schemaQuery),
    );
  });
});

it('indexes every foreign key', async () => {
  const { driver } = await createRepositoryHarness();
  const unindexedKeys = await driver.execute(
    `SELECT tables.name, keys."from"
     FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
     EXCEPT
     SELECT indexes.tbl_name, columns.name
     FROM sqlite_schema AS indexes, pragma_index_info(indexes.name) AS columns
     WHERE columns.seqno = 0`,
  );
  expect(unindexedKeys).toEqual([]);
});
