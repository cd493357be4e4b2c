import { Linking } from 'react-native';
import { ImportError } from '../../domain/ImportError';
import type { LocalFile } from '../DeviceServices';
import { logError } from '../logError';
import { copyToCache, type ExternalFile } from './documentPicker';
import { convertUriToPath, getFileName, isFileUri } from './filePath';

/** Built by IncomingFileIntent.kt, with a query that is unique to the delivery. */
const ANDROID_URL_PREFIX = 'pagelight://incoming-file?';

interface Subscriber {
  onFile(file: LocalFile): void;
  onError(error: unknown): void;
}

/** `Linking.getInitialURL` keeps returning a URL after it has been delivered. */
const receivedUrls = new Set<string>();
let subscriber: Subscriber | null = null;

function parseIncomingUrl(url: string): ExternalFile {
  if (isFileUri(url)) {
    return { uri: url, name: getFileName(convertUriToPath(url)), size: null };
  }
  const query = new URLSearchParams(url.slice(ANDROID_URL_PREFIX.length));
  const uri = query.get('uri');
  if (!uri) {
    throw new ImportError(
      'unsupported-format',
      'The intent has no content URI',
    );
  }
  const size = query.get('size');
  return { uri, name: query.get('name'), size: size ? Number(size) : null };
}

async function receiveUrl(url: string): Promise<void> {
  if (!isFileUri(url) && !url.startsWith(ANDROID_URL_PREFIX)) {
    return;
  }
  receivedUrls.add(url);
  const file = await copyToCache(parseIncomingUrl(url), 'document');
  // The subscriber may have changed or left during the copy.
  if (subscriber) {
    subscriber.onFile(file);
  } else {
    await file.deleteCopy();
  }
}

async function receiveInitialUrl(): Promise<void> {
  const url = await Linking.getInitialURL();
  if (url && subscriber && !receivedUrls.has(url)) {
    await receiveUrl(url);
  }
}

function reportError(error: unknown): void {
  if (subscriber) {
    subscriber.onError(error);
  } else {
    logError('receiveUrl', error);
  }
}

/** A file has one owner, so a new subscriber replaces the previous one. */
export function subscribeToIncomingFiles(
  onFile: Subscriber['onFile'],
  onError: Subscriber['onError'],
): () => void {
  const newSubscriber = { onFile, onError };
  subscriber = newSubscriber;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (subscriber === newSubscriber) {
      receiveUrl(url).catch(reportError);
    }
  });
  receiveInitialUrl().catch(reportError);

  return () => {
    subscription.remove();
    if (subscriber === newSubscriber) {
      subscriber = null;
    }
  };
}
