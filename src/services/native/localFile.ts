import { ImportError } from '../../domain/ImportError';
import { createMemorySource } from '../../extraction/createMemorySource';
import type { LocalFile } from '../DeviceServices';
import { getParentPath } from './filePath';
import { deletePath, getFileSize, readFileRange } from './fileSystem';

/** `path` must be alone in its directory, which `deleteCopy` deletes. */
export async function openLocalFile(
  path: string,
  name: string | null,
): Promise<LocalFile> {
  const size = await getFileSize(path);
  return {
    name,
    size,
    async readRange(start, end) {
      const clampedEnd = Math.min(end, size);
      return start < clampedEnd
        ? readFileRange(path, start, clampedEnd)
        : new Uint8Array(0);
    },
    deleteCopy: () => deletePath(getParentPath(path)),
  };
}

export function createEmptyFile(name: string | null): LocalFile {
  return {
    ...createMemorySource(new Uint8Array(0)),
    name,
    deleteCopy: async () => {},
  };
}

/** Describes a file that was not copied, so that the caller can refuse it by size. */
export function createOversizedFile(
  name: string | null,
  size: number,
): LocalFile {
  return {
    name,
    size,
    async readRange() {
      throw new ImportError(
        'file-too-large',
        `File of ${size} bytes was not copied`,
      );
    },
    deleteCopy: async () => {},
  };
}
