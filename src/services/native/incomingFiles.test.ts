import { Linking } from 'react-native';
import {
  clearFiles,
  listFiles,
} from '../../../test/native/support/fakeBlobUtil';
import {
  fakeDocumentPicker,
  mockFailedCopy,
  mockSuccessfulCopy,
} from '../../../test/native/support/fakeDocumentPicker';
import { subscribeToIncomingFiles } from './incomingFiles';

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

const listeners = new Set<(event: { url: string }) => void>();
const onFile = jest.fn();
const onError = jest.fn();
let deliveryCount = 0;

function createAndroidUrl(query = 'uri=content%3A%2F%2Fmail%2F1') {
  deliveryCount += 1;
  return `pagelight://incoming-file?id=${deliveryCount}&${query}`;
}

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

async function subscribe(initialUrl: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const unsubscribe = subscribeToIncomingFiles(onFile, onError);
  await flushPromises();
  return unsubscribe;
}

function emitUrl(url: string) {
  listeners.forEach(listener => listener({ url }));
  return flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  clearFiles();
  listeners.clear();
  mockSuccessfulCopy('cells');
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) } as never;
    });
});

describe('subscribeToIncomingFiles', () => {
  it('delivers nothing after an ordinary launch', async () => {
    await subscribe(null);
    expect([onFile.mock.calls, onError.mock.calls]).toEqual([[], []]);
  });

  it('delivers the launch file once across subscriptions', async () => {
    const url = createAndroidUrl();
    (await subscribe(url))();
    await subscribe(url);
    expect(onFile).toHaveBeenCalledTimes(1);
  });

  it('delivers the launch file of a second activity in the same process', async () => {
    (await subscribe(createAndroidUrl()))();
    await subscribe(createAndroidUrl());
    expect(onFile).toHaveBeenCalledTimes(2);
  });

  it('delivers the launch file to a subscriber that replaces the first at once', async () => {
    const url = createAndroidUrl();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    subscribeToIncomingFiles(jest.fn(), jest.fn())();
    await subscribe(url);
    expect(onFile).toHaveBeenCalledTimes(1);
  });

  it('does not repeat an event that Android also reports as the initial URL', async () => {
    const url = createAndroidUrl();
    const unsubscribe = await subscribe();
    await emitUrl(url);
    unsubscribe();
    await subscribe(url);
    expect(onFile).toHaveBeenCalledTimes(1);
  });

  it('delivers a file again when iOS reuses its Inbox URL', async () => {
    await subscribe('file:///Documents/Inbox/Notes.txt');
    await emitUrl('file:///Documents/Inbox/Notes.txt');
    expect(onFile).toHaveBeenCalledTimes(2);
  });

  it('takes the name from an iOS file URL', async () => {
    await subscribe('file:///Documents/Inbox/Re%CC%81sume%CC%81%20%231.pdf');
    expect(onFile.mock.calls[0][0].name).toBe('Résumé #1.pdf');
  });

  it('takes the name from the Android query', async () => {
    await subscribe(
      createAndroidUrl('uri=content%3A%2F%2Fa&name=C%2B%2B%20%26%20C.pdf'),
    );
    expect(onFile.mock.calls[0][0].name).toBe('C++ & C.pdf');
  });

  it('has no name when the Android provider supplies none', async () => {
    await subscribe(createAndroidUrl());
    expect(onFile.mock.calls[0][0].name).toBeNull();
  });

  it('copies from the content URI with its own encoding intact', async () => {
    await subscribe(
      createAndroidUrl('uri=content%3A%2F%2Ffiles%2Fprimary%253Aa.pdf'),
    );
    const [{ files }] = fakeDocumentPicker.keepLocalCopy.mock.calls[0];
    expect(files[0].uri).toBe('content://files/primary%3Aa.pdf');
  });

  it('does not copy a file that Android reports as oversized', async () => {
    await subscribe(createAndroidUrl('uri=content%3A%2F%2Fa&size=900000000'));
    expect(listFiles()).toEqual([]);
    expect(onFile.mock.calls[0][0].size).toBe(900_000_000);
  });

  it('copies a backup that exceeds the limit of a document', async () => {
    await subscribe(
      createAndroidUrl('uri=content%3A%2F%2Fa&name=Backup.json&size=50000000'),
    );
    expect(listFiles()).toHaveLength(1);
  });

  it('reports a share without a file as an unsupported format', async () => {
    await subscribe(createAndroidUrl(''));
    expect(onError.mock.calls[0][0].code).toBe('unsupported-format');
  });

  it('reports a failed copy', async () => {
    mockFailedCopy('Permission Denial');
    await subscribe();
    await emitUrl(createAndroidUrl());
    expect(onError.mock.calls[0][0].message).toBe(
      'keepLocalCopy failed: Permission Denial',
    );
  });

  it('ignores a URL that is not a file', async () => {
    await subscribe('mailto:learner@example.com');
    expect([onFile.mock.calls, onError.mock.calls]).toEqual([[], []]);
  });

  it('delivers nothing after unsubscribing', async () => {
    (await subscribe())();
    await emitUrl(createAndroidUrl());
    expect(fakeDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  it('deletes a copy that completes after unsubscribing', async () => {
    const unsubscribe = await subscribe();
    const delivery = emitUrl(createAndroidUrl());
    unsubscribe();
    await delivery;
    expect(listFiles()).toEqual([]);
  });
});
