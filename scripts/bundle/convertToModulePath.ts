import path from 'node:path';
import { PROJECT_ROOT } from '../check-native/reactNativeCli';

/** Returns the path relative to the project root, with `/` separators. */
export function convertToModulePath(absolutePath: string): string {
  return path.relative(PROJECT_ROOT, absolutePath).replaceAll(path.sep, '/');
}
