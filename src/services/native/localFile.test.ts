import {
  addFile,
  clearFiles,
  fakeBlobUtil,
  listFiles,
} from '../../../test/native/support/fakeBlobUtil';
import { openLocalFile } from './localFile';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/native/support/fakeBlobUtil').fakeBlobUtil,
);

const PATH = '/cache/copy/document';

beforeEach(() => {
  clearFiles();
  addFile(PATH, [0, 127, 128, 255, 10]);
});
afterEach(() => jest.restoreAllMocks());

describe('openLocalFile', () => {
  it.each([
    ['an inner range', 1, 4, [127, 128, 255]],
    ['a range that passes the end', 3, 100, [255, 10]],
    ['an empty range', 2, 2, []],
    ['a range beyond the end', 7, 9, []],
  ])('reads %s', async (_description, start, end, expected) => {
    const file = await openLocalFile(PATH, null);
    expect([...(await file.readRange(start, end))]).toEqual(expected);
  });

  it('keeps concurrent reads apart', async () => {
    const file = await openLocalFile(PATH, null);
    const ranges = await Promise.all([
      file.readRange(0, 1),
      file.readRange(4, 5),
    ]);
    expect(ranges.map(range => [...range])).toEqual([[0], [10]]);
  });

  it('leaves no slice behind after a read', async () => {
    const file = await openLocalFile(PATH, null);
    await file.readRange(0, 5);
    expect(listFiles()).toEqual([PATH]);
  });

  it('leaves no slice behind after a failed read', async () => {
    jest.spyOn(fakeBlobUtil.fs, 'readFile').mockRejectedValue(new Error('EIO'));
    const file = await openLocalFile(PATH, null);
    await expect(file.readRange(0, 5)).rejects.toThrow('EIO');
    expect(listFiles()).toEqual([PATH]);
  });

  it('rejects a slice that was written incompletely', async () => {
    jest.spyOn(fakeBlobUtil.fs, 'readFile').mockResolvedValue('AA==');
    const file = await openLocalFile(PATH, null);
    await expect(file.readRange(0, 5)).rejects.toThrow(
      'Range 0..5 returned 1 bytes',
    );
  });

  it('rejects a missing file', async () => {
    await expect(openLocalFile('/cache/missing', null)).rejects.toThrow(
      'No such file',
    );
  });

  it('deletes only the directory of the copy', async () => {
    addFile('/cache/other/document');
    const file = await openLocalFile(PATH, null);
    await file.deleteCopy();
    expect(listFiles()).toEqual(['/cache/other/document']);
  });

  it('accepts a second deletion', async () => {
    const file = await openLocalFile(PATH, null);
    await file.deleteCopy();
    await expect(file.deleteCopy()).resolves.toBeUndefined();
  });
});
