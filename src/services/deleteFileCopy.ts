import type { LocalFile } from './DeviceServices';
import { logError } from './logError';

export function deleteFileCopy(file: LocalFile): void {
  // A copy that survives a failure here is deleted at the next launch.
  file.deleteCopy().catch(error => logError('deleteCopy', error));
}
