import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

let sliceCount = 0;

export function getCacheDirectory(): string {
  return fs.dirs.CacheDir;
}

export function getDocumentDirectory(): string {
  return fs.dirs.DocumentDir;
}

export async function getFileSize(path: string): Promise<number> {
  const { size } = await fs.stat(path);
  return size;
}

/**
 * Reads the non-empty range `start..end`. The library cannot read at an offset,
 * so the range passes through a temporary file beside `path`.
 */
export async function readFileRange(
  path: string,
  start: number,
  end: number,
): Promise<Uint8Array> {
  sliceCount += 1;
  const slicePath = `${path}.slice-${sliceCount}`;
  await fs.slice(path, slicePath, start, end);
  try {
    const bytes = fromBase64(await fs.readFile(slicePath, 'base64'));
    // On iOS, `slice` ignores write errors such as a full disk.
    if (bytes.length !== end - start) {
      throw new Error(`Range ${start}..${end} returned ${bytes.length} bytes`);
    }
    return bytes;
  } finally {
    await deletePath(slicePath);
  }
}

export async function writeTextFile(path: string, text: string): Promise<void> {
  await fs.writeFile(path, text, 'utf8');
}

/** `destinationPath` must not exist: iOS does not overwrite. */
export async function moveFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  await fs.mv(sourcePath, destinationPath);
}

/** Creates missing parents. Rejects if `path` exists. */
export async function createDirectory(path: string): Promise<void> {
  await fs.mkdir(path);
}

/** Returns the paths of the entries; none if the directory does not exist. */
export async function listDirectory(path: string): Promise<string[]> {
  const names = (await fs.exists(path)) ? await fs.ls(path) : [];
  return names.map(name => `${path}/${name}`);
}

/** Recursive. Checks first, because Android rejects a missing path. */
export async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Android excludes all app data in its manifest instead. */
export async function excludeFromBackup(path: string): Promise<void> {
  if (Platform.OS === 'ios') {
    // The library prepends `file://` without encoding.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(path));
  }
}
