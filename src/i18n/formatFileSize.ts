import type { Translate } from './createI18n';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** Rounds up, so that a file just over a limit never reads as within it. */
export function formatFileSize(byteCount: number, t: Translate): string {
  return byteCount < BYTES_PER_MB
    ? t('common.kilobytes', { value: Math.ceil(byteCount / BYTES_PER_KB) })
    : t('common.megabytes', {
        value: Math.ceil((10 * byteCount) / BYTES_PER_MB) / 10,
      });
}
