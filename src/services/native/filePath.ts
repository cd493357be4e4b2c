const FILE_SCHEME = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/** react-native-blob-util takes decoded paths and does not decode URIs. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

/** Encodes by segment, because `encodeURI` leaves `#` and `?` unescaped. */
export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** In NFC, because iOS stores accented letters decomposed. */
export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1).normalize('NFC');
}
