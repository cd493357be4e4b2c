import { createMemoryDriver } from './createMemoryDriver';

let driver;
let onCommit;

beforeEach(async () => {
  onCommit = jest.fn(async () => driver.exportBytes());
  driver = await createMemoryDriver(undefined, onCommit);
  await driver.execute('CREATE TABLE items (value)');
  onCommit.mockClear();
});

function insertItem(executor) {
  return executor.execute('INSERT INTO items VALUES (1)');
}

it('runs a read after the transaction that was called before it', async () => {
  const write = driver.runTransaction(async transaction => {
    await insertItem(transaction);
    await insertItem(transaction);
  });
  expect(await driver.execute('SELECT * FROM items')).toHaveLength(2);
  await write;
});

it('calls onCommit after a write', async () => {
  await driver.runTransaction(insertItem);
  expect(onCommit).toHaveBeenCalledTimes(1);
});

it('does not call onCommit after a read', async () => {
  await driver.runTransaction(transaction => transaction.execute('SELECT 1'));
  expect(onCommit).not.toHaveBeenCalled();
});

it('still enforces foreign keys after an export', async () => {
  await insertItem(driver);
  expect(await driver.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});
