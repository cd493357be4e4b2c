/**
 * An in-memory react-native-blob-util. Where the platforms differ it behaves
 * like the stricter one: `unlink` rejects a missing path, as on Android, and
 * `mv` rejects an existing destination, as on iOS.
 */
const files = new Map<string, Buffer>();
const directories = new Set<string>();

function isWithin(path: string, directory: string) {
  return path === directory || path.startsWith(`${directory}/`);
}

function listAllPaths() {
  return [...files.keys(), ...directories];
}

function exists(path: string) {
  return listAllPaths().some(entry => isWithin(entry, path));
}

function readBytes(path: string) {
  const bytes = files.get(path);
  if (!bytes) {
    throw new Error(`No such file '${path}'`);
  }
  return bytes;
}

export const fakeBlobUtil = {
  ios: { excludeFromBackupKey: jest.fn(async (_path: string) => {}) },
  fs: {
    dirs: { CacheDir: '/app data/Caches', DocumentDir: '/app data/Documents' },
    exists: async (path: string) => exists(path),
    stat: async (path: string) => ({ size: readBytes(path).length }),
    readFile: async (path: string, encoding: 'base64') =>
      readBytes(path).toString(encoding),
    async writeFile(path: string, text: string, encoding: 'utf8') {
      files.set(path, Buffer.from(text, encoding));
    },
    async slice(
      source: string,
      destination: string,
      start: number,
      end: number,
    ) {
      files.set(destination, readBytes(source).subarray(start, end));
    },
    async mv(source: string, destination: string) {
      if (exists(destination)) {
        throw new Error(`'${destination}' already exists`);
      }
      files.set(destination, readBytes(source));
      files.delete(source);
    },
    async mkdir(path: string) {
      if (exists(path)) {
        throw new Error(`'${path}' already exists`);
      }
      directories.add(path);
    },
    async ls(directory: string) {
      if (!exists(directory)) {
        throw new Error(`No such file '${directory}'`);
      }
      const names = listAllPaths()
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1).split('/')[0]);
      return [...new Set(names)];
    },
    async unlink(path: string) {
      if (!exists(path)) {
        throw new Error(`Failed to delete '${path}'`);
      }
      for (const entry of listAllPaths().filter(candidate =>
        isWithin(candidate, path),
      )) {
        files.delete(entry);
        directories.delete(entry);
      }
    },
  },
};

export function addFile(path: string, content: string | number[] = 'content') {
  files.set(path, Buffer.from(content as string));
}

export function listFiles() {
  return [...files.keys()].sort();
}

export function readText(path: string) {
  return readBytes(path).toString();
}

export function clearFiles() {
  files.clear();
  directories.clear();
}
