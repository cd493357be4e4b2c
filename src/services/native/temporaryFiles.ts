import { Linking, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  convertUriToPath,
  getFileName,
  getParentPath,
  isFileUri,
} from './filePath';
import {
  createDirectory,
  deletePath,
  getCacheDirectory,
  getDocumentDirectory,
  listDirectory,
} from './fileSystem';

/** Starts the name of every export directory and of every PDF being printed. */
const EXPORT_NAME_PREFIX = 'pagelight-export-';

/** `keepLocalCopy` names each directory that it creates with a UUID. */
const COPY_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** The iOS picker puts its copies in `tmp/<bundle id>-Inbox`. */
const PICKER_INBOX_SUFFIX = '-Inbox';

/** Returns a unique name that `deleteTemporaryFiles` recognizes. */
export function createExportName(): string {
  return EXPORT_NAME_PREFIX + createUuid();
}

/**
 * Returns a path in a new directory, so that an export never replaces one that
 * another app is still reading. Android can share only from the cache.
 */
export async function createExportPath(fileName: string): Promise<string> {
  if (fileName.includes('/')) {
    throw new Error('fileName must not contain "/"');
  }
  const directory = `${getCacheDirectory()}/${createExportName()}`;
  await createDirectory(directory);
  return `${directory}/${fileName}`;
}

function isExport(path: string): boolean {
  return getFileName(path).startsWith(EXPORT_NAME_PREFIX);
}

async function findCacheLeftovers(): Promise<string[]> {
  const paths = await listDirectory(getCacheDirectory());
  return paths.filter(
    path => isExport(path) || COPY_DIRECTORY_PATTERN.test(getFileName(path)),
  );
}

async function findIosTemporaryLeftovers(): Promise<string[]> {
  const paths = await listDirectory(
    `${getParentPath(getDocumentDirectory())}/tmp`,
  );
  const pickerCopies = await Promise.all(
    paths.filter(path => path.endsWith(PICKER_INBOX_SUFFIX)).map(listDirectory),
  );
  return [...paths.filter(isExport), ...pickerCopies.flat()];
}

/** Omits the file that launched the app, which has yet to be delivered. */
async function findIosInboxLeftovers(): Promise<string[]> {
  const launchUrl = await Linking.getInitialURL();
  // By name, because the URL can start with /private/var and the path with /var.
  const launchFileName =
    launchUrl && isFileUri(launchUrl)
      ? getFileName(convertUriToPath(launchUrl))
      : null;
  const paths = await listDirectory(`${getDocumentDirectory()}/Inbox`);
  return paths.filter(path => getFileName(path) !== launchFileName);
}

export async function deleteTemporaryFiles(): Promise<void> {
  const paths = await findCacheLeftovers();
  if (Platform.OS === 'ios') {
    paths.push(
      ...(await findIosTemporaryLeftovers()),
      ...(await findIosInboxLeftovers()),
    );
  }
  await Promise.all(paths.map(deletePath));
}
