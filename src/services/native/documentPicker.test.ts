import { Platform } from 'react-native';
import {
  addFile,
  clearFiles,
  listFiles,
} from '../../../test/native/support/fakeBlobUtil';
import {
  fakeDocumentPicker,
  mockFailedCopy,
  mockSuccessfulCopy,
} from '../../../test/native/support/fakeDocumentPicker';
import { pickFile } from './documentPicker';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/native/support/fakeBlobUtil').fakeBlobUtil,
);
jest.mock(
  '@react-native-documents/picker',
  () =>
    require('../../../test/native/support/fakeDocumentPicker')
      .fakeDocumentPicker,
);

const { pick, keepLocalCopy } = fakeDocumentPicker;
const MEGABYTE = 1024 * 1024;

function mockPickedFile(overrides = {}) {
  pick
    .mockReset()
    .mockResolvedValue([
      { uri: 'content://provider/1', name: 'Cells.txt', size: 5, ...overrides },
    ]);
}

beforeEach(() => {
  clearFiles();
  mockPickedFile();
  mockSuccessfulCopy('cells');
  Platform.OS = 'android';
});

describe('pickFile', () => {
  it('resolves with the name and size of the picked file', async () => {
    expect(await pickFile('document')).toMatchObject({
      name: 'Cells.txt',
      size: 5,
    });
  });

  it('measures the copy when the picker reports neither name nor size', async () => {
    mockPickedFile({ name: null, size: null });
    expect(await pickFile('document')).toMatchObject({ name: null, size: 5 });
  });

  it('measures the copy when a provider reports an unknown size as 0', async () => {
    mockPickedFile({ size: 0 });
    expect(await pickFile('document')).toMatchObject({ size: 5 });
  });

  it('never uses the picked name as a path', async () => {
    mockPickedFile({ name: '../notes 100%.txt' });
    await pickFile('document');
    expect(listFiles()).toEqual(['/app data/Caches/copy/document']);
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves with null on %s',
    async code => {
      pick.mockRejectedValue({ code });
      expect(await pickFile('document')).toBeNull();
    },
  );

  it('rejects with any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(pickFile('document')).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });

  it('offers documents and shared quizzes in import mode', async () => {
    Platform.OS = 'ios';
    await pickFile('document');
    expect(pick).toHaveBeenCalledWith({
      mode: 'import',
      type: [
        'application/pdf',
        'application/docx',
        'text/plain',
        'application/json',
      ],
    });
  });

  it('offers untyped files as backups on Android', async () => {
    await pickFile('backup');
    expect(pick.mock.calls[0][0].type).toEqual([
      'application/json',
      'application/octet-stream',
    ]);
  });

  it('rejects when the copy fails', async () => {
    mockFailedCopy('No space left on device');
    await expect(pickFile('document')).rejects.toThrow(
      'keepLocalCopy failed: No space left on device',
    );
  });

  it('deletes the copy that iOS made when moving it fails', async () => {
    addFile('/tmp/app-Inbox/My notes.txt');
    mockPickedFile({ uri: 'file:///tmp/app-Inbox/My%20notes.txt' });
    mockFailedCopy('No space left on device');
    await expect(pickFile('document')).rejects.toThrow();
    expect(listFiles()).toEqual([]);
  });

  it("resolves with size 0 on Android's error for an empty file", async () => {
    mockFailedCopy('No data was copied to the destination file');
    expect(await pickFile('document')).toMatchObject({
      name: 'Cells.txt',
      size: 0,
    });
  });

  it.each([
    ['document', 20 * MEGABYTE, 1],
    ['document', 20 * MEGABYTE + 1, 0],
    ['backup', 20 * MEGABYTE + 1, 1],
    ['backup', 2000 * MEGABYTE, 0],
  ] as const)(
    'copies a %s of %d bytes %d times',
    async (purpose, size, copyCount) => {
      mockPickedFile({ size });
      await pickFile(purpose);
      expect(keepLocalCopy).toHaveBeenCalledTimes(copyCount);
    },
  );

  it('reports the size of a file that is too large to copy', async () => {
    mockPickedFile({ size: 900_000_000 });
    expect(await pickFile('document')).toMatchObject({ size: 900_000_000 });
  });

  it('refuses to read a file that is too large to copy', async () => {
    mockPickedFile({ size: 900_000_000 });
    const file = await pickFile('document');
    await expect(file?.readRange(0, 8)).rejects.toMatchObject({
      code: 'file-too-large',
    });
  });

  it('takes ownership of an oversized file that iOS has already copied', async () => {
    mockPickedFile({
      uri: 'file:///tmp/app-Inbox/Atlas.pdf',
      size: 900_000_000,
    });
    await pickFile('document');
    expect(keepLocalCopy).toHaveBeenCalledTimes(1);
  });
});
