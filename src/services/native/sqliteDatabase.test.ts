import { createMemoryDriver } from '../../../test/fakes/createMemoryDriver';
import { fakeBlobUtil } from '../../../test/native/support/fakeBlobUtil';

const mockBlobUtil = fakeBlobUtil;
const mockOpen = jest.fn();
const mockNativeClose = jest.fn();
jest.mock('react-native-blob-util', () => mockBlobUtil);
jest.mock('react-native-nitro-sqlite', () => ({
  open: mockOpen,
  NitroSQLite: { native: { close: mockNativeClose } },
}));

class QuizNotFoundError extends Error {}

let connection;

/** The adapter holds its connection in module state, so each test loads it anew. */
function loadOpenDatabase(platform = 'ios') {
  jest.resetModules();
  require('react-native').Platform.OS = platform;
  return require('./sqliteDatabase').openDatabase;
}

async function openNoteDatabase() {
  const driver = await loadOpenDatabase()();
  await driver.execute('CREATE TABLE note (text TEXT UNIQUE)');
  return driver;
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  const database = await createMemoryDriver();
  // The library's default.
  await database.execute('PRAGMA foreign_keys = OFF');
  connection = {
    close: jest.fn(),
    executeAsync: jest.fn(async (sql, parameters) => ({
      rows: { _array: await database.execute(sql, parameters) },
    })),
  };
  mockOpen.mockReset().mockReturnValue(connection);
});

describe('openDatabase', () => {
  it('turns on foreign keys', async () => {
    const driver = await loadOpenDatabase()();
    expect(await driver.execute('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
  });

  it('keeps temporary data in memory', async () => {
    const driver = await loadOpenDatabase('android')();
    expect(await driver.execute('PRAGMA temp_store')).toEqual([
      { temp_store: 2 },
    ]);
  });

  it('excludes the directory of the database from iCloud backup', async () => {
    await loadOpenDatabase('ios')();
    expect(mockOpen).toHaveBeenCalledWith({
      name: 'pagelight.sqlite',
      location: 'database',
    });
    expect(fakeBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
      '/app%20data/Documents/database',
    );
  });

  it('makes no iCloud call on Android', async () => {
    await loadOpenDatabase('android')();
    expect(fakeBlobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
  });

  it('opens one connection for repeated calls', async () => {
    const openDatabase = loadOpenDatabase();
    await Promise.all([openDatabase(), openDatabase()]);
    expect(mockOpen).toHaveBeenCalledTimes(1);
  });

  it('replaces the connection that a JavaScript reload left open', async () => {
    mockOpen.mockImplementationOnce(() => {
      throw new Error('Database pagelight.sqlite is already open.');
    });
    await loadOpenDatabase()();
    expect(mockNativeClose).toHaveBeenCalledWith('pagelight.sqlite');
  });

  it('can be called again after the file failed to open', async () => {
    mockOpen.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    const openDatabase = loadOpenDatabase();
    await expect(openDatabase()).rejects.toThrow(
      'unable to open database file',
    );
    const driver = await openDatabase();
    expect(await driver.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  it('closes the connection when configuring it fails', async () => {
    connection.executeAsync.mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(loadOpenDatabase()()).rejects.toThrow('disk I/O error');
    expect(connection.close).toHaveBeenCalledTimes(1);
  });
});

describe('runTransaction', () => {
  it('commits and resolves with the result of the operation', async () => {
    const driver = await openNoteDatabase();
    const result = await driver.runTransaction(async transaction => {
      await transaction.execute('INSERT INTO note VALUES (?)', ['cell']);
      return 'saved';
    });
    expect(result).toBe('saved');
    expect(await driver.execute('SELECT text FROM note')).toEqual([
      { text: 'cell' },
    ]);
  });

  it('rejects with the error that the operation threw', async () => {
    const driver = await openNoteDatabase();
    const error = new QuizNotFoundError();
    await expect(
      driver.runTransaction(() => Promise.reject(error)),
    ).rejects.toBe(error);
  });

  it('hides a rolled-back write from a concurrent read', async () => {
    const driver = await openNoteDatabase();
    const write = driver.runTransaction(async transaction => {
      await transaction.execute("INSERT INTO note VALUES ('cell')");
      await new Promise(resolve => setTimeout(resolve, 20));
      throw new QuizNotFoundError();
    });
    await new Promise(resolve => setTimeout(resolve, 0));
    const read = driver.execute('SELECT text FROM note');
    await expect(write).rejects.toThrow(QuizNotFoundError);
    expect(await read).toEqual([]);
  });

  it('rolls back when COMMIT fails', async () => {
    const driver = await openNoteDatabase();
    const write = driver.runTransaction(async transaction => {
      await transaction.execute("INSERT INTO note VALUES ('cell')");
      connection.executeAsync.mockRejectedValueOnce(
        new Error('database is locked'),
      );
    });
    await expect(write).rejects.toThrow('database is locked');
    expect(await driver.execute('SELECT text FROM note')).toEqual([]);
  });

  it('keeps the original error when SQLite has already rolled back', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const driver = await openNoteDatabase();
    const write = driver.runTransaction(transaction =>
      transaction.execute("INSERT OR ROLLBACK INTO note VALUES ('a'), ('a')"),
    );
    await expect(write).rejects.toThrow('UNIQUE constraint failed');
  });
});
