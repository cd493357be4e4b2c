import { Linking, Platform } from 'react-native';
import {
  addFile,
  clearFiles,
  listFiles,
} from '../../../test/native/support/fakeBlobUtil';
import {
  createExportName,
  createExportPath,
  deleteTemporaryFiles,
} from './temporaryFiles';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/native/support/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('uuid', () => ({ v4: require('node:crypto').randomUUID }));

beforeEach(() => {
  clearFiles();
  Platform.OS = 'ios';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

describe('deleteTemporaryFiles', () => {
  it.each([
    [
      'android',
      '/app data/Caches/0b9c1f6e-3d2a-4c57-9e11-5a7d8c2b4f60/document',
    ],
    ['android', `/app data/Caches/${createExportName()}123.pdf`],
    ['ios', '/app data/Caches/0B9C1F6E-3D2A-4C57-9E11-5A7D8C2B4F60/document'],
    ['ios', `/app data/tmp/${createExportName()}.pdf`],
    ['ios', '/app data/tmp/app.pagelight-Inbox/Notes.pdf'],
    ['ios', '/app data/Documents/Inbox/Notes.pdf'],
  ] as const)('deletes on %s: %s', async (platform, path) => {
    Platform.OS = platform;
    addFile(path);
    await deleteTemporaryFiles();
    expect(listFiles()).toEqual([]);
  });

  it('deletes an export', async () => {
    addFile(await createExportPath('Cells.pdf'));
    await deleteTemporaryFiles();
    expect(listFiles()).toEqual([]);
  });

  it.each([
    '/app data/Documents/database/pagelight.sqlite',
    '/app data/Caches/WebView/index',
    '/app data/tmp/WebKit/index',
  ])('keeps %s', async path => {
    addFile(path);
    await deleteTemporaryFiles();
    expect(listFiles()).toEqual([path]);
  });

  it('keeps only the Inbox file that launched the app', async () => {
    addFile('/app data/Documents/Inbox/Old.pdf');
    addFile('/app data/Documents/Inbox/Cafe\u0301 notes.pdf');
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue(
        'file:///private/app%20data/Documents/Inbox/Caf%C3%A9%20notes.pdf',
      );
    await deleteTemporaryFiles();
    expect(listFiles()).toEqual([
      '/app data/Documents/Inbox/Cafe\u0301 notes.pdf',
    ]);
  });

  it('resolves when no directory exists yet', async () => {
    await expect(deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});

describe('createExportPath', () => {
  it('rejects a name that would leave the export directory', async () => {
    await expect(createExportPath('../a.pdf')).rejects.toThrow(
      'fileName must not contain "/"',
    );
  });
});
