import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { MAX_BACKUP_SIZE_BYTES } from '../../export/backupLimits';
import { MAX_FILE_SIZE_BYTES } from '../../extraction/limits';
import type { FileService, LocalFile } from '../DeviceServices';
import { convertUriToPath, isFileUri } from './filePath';
import { deletePath } from './fileSystem';
import {
  createEmptyFile,
  createOversizedFile,
  openLocalFile,
} from './localFile';

type PickPurpose = Parameters<FileService['pickFile']>[0];

/** A file as the picker or another app describes it, before it is copied. */
export type ExternalFile = Pick<
  DocumentPickerResponse,
  'uri' | 'name' | 'size'
>;

/** The learner's own file name could hold a separator or exceed a length limit. */
const COPY_FILE_NAME = 'document';

/** The `copyError` with which Android reports an empty file. */
const EMPTY_FILE_COPY_ERROR = 'No data was copied';

/** A second tap while the picker is open counts as a cancellation too. */
const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

function getAcceptedTypes(purpose: PickPurpose): string[] {
  // Android 9 and some providers have no MIME type for `.json`.
  const jsonTypes =
    Platform.OS === 'android'
      ? [types.json, 'application/octet-stream']
      : [types.json];
  return purpose === 'backup'
    ? jsonTypes
    : [types.pdf, types.docx, types.plainText, ...jsonTypes];
}

async function showPicker(purpose: PickPurpose): Promise<ExternalFile | null> {
  try {
    // In `open` mode, `keepLocalCopy` would move the learner's original on iOS.
    const [file] = await pick({
      mode: 'import',
      type: getAcceptedTypes(purpose),
    });
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Import and "Open with" accept a backup too, which can exceed a document's limit. */
function getMaxSizeBytes(purpose: PickPurpose, name: string | null): number {
  const isBackup = purpose === 'backup' || /\.json$/i.test(name ?? '');
  return isBackup ? MAX_BACKUP_SIZE_BYTES : MAX_FILE_SIZE_BYTES;
}

/**
 * Android supplies a `content://` URI, which is copied. iOS supplies the
 * `file://` URI of a copy that it has made, which is moved.
 */
export async function copyToCache(
  { uri, name, size }: ExternalFile,
  purpose: PickPurpose,
): Promise<LocalFile> {
  const isSystemCopy = isFileUri(uri);
  if (!isSystemCopy && size !== null && size > getMaxSizeBytes(purpose, name)) {
    return createOversizedFile(name, size);
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return openLocalFile(convertUriToPath(copy.localUri), name);
  }
  if (copy.copyError.includes(EMPTY_FILE_COPY_ERROR)) {
    return createEmptyFile(name);
  }
  if (isSystemCopy) {
    await deletePath(convertUriToPath(uri));
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
}

export async function pickFile(
  purpose: PickPurpose,
): Promise<LocalFile | null> {
  const file = await showPicker(purpose);
  return file && copyToCache(file, purpose);
}
