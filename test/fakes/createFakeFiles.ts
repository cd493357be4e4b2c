import { createMemorySource } from '../../src/extraction/createMemorySource';
import type { LocalFile } from '../../src/services/DeviceServices';

/** A temporary copy that, like a real one, cannot be read after deletion. */
export function createFakeFile(
  name: string | null,
  content: string | Uint8Array,
) {
  const source = createMemorySource(
    typeof content === 'string' ? new TextEncoder().encode(content) : content,
  );
  const file = {
    name,
    size: source.size,
    isDeleted: false,
    readRange: jest.fn(async (start: number, end: number) => {
      if (file.isDeleted) {
        throw new Error(`ENOENT: ${name} was deleted`);
      }
      return source.readRange(start, end);
    }),
    async deleteCopy() {
      file.isDeleted = true;
    },
  };
  return file;
}

export function createFakeFiles() {
  const pendingFiles: LocalFile[] = [];
  let subscriber = null;

  return {
    /** Resolves as a cancelled pick unless the test queues a file. */
    pickFile: jest.fn(async (): Promise<LocalFile | null> => null),
    deleteTemporaryFiles: jest.fn(async () => {}),
    subscribeToIncomingFiles: jest.fn((onFile, onError) => {
      subscriber = { onFile, onError };
      pendingFiles.splice(0).forEach(file => onFile(file));
      return () => {
        subscriber = null;
      };
    }),
    /** "Open with": a cold start if the app is not yet rendered. */
    emitIncomingFile(file: LocalFile) {
      if (subscriber) {
        subscriber.onFile(file);
      } else {
        pendingFiles.push(file);
      }
    },
    emitIncomingError(error: Error) {
      subscriber.onError(error);
    },
  };
}
