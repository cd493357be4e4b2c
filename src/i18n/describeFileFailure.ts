import {
  CircleAlertIcon,
  FileLockIcon,
  FileTextIcon,
  FileXIcon,
  LanguagesIcon,
  ScanTextIcon,
  SearchXIcon,
  WeightIcon,
  type Icon,
} from '../components/icons';
import { ImportError } from '../domain/ImportError';
import { MIN_GENERATED_QUESTION_COUNT } from '../domain/limits';
import { BackupFileError } from '../export/BackupFileError';
import { MAX_BACKUP_SIZE_BYTES } from '../export/backupLimits';
import {
  MAX_FILE_SIZE_BYTES,
  MAX_PAGE_COUNT,
  MAX_TEXT_LENGTH,
  MAX_UNZIPPED_SIZE_BYTES,
  MIN_TEXT_LENGTH,
} from '../extraction/limits';
import type { Translation } from '../locales/en';
import type { Translate } from './createI18n';
import { formatFileSize } from './formatFileSize';

type FailureCause = keyof Translation['fileFailures'];

interface FailureStyle {
  icon: Icon;
  /** The limit that the message names, as a count or as a file size. */
  limit?: number;
  limitBytes?: number;
}

const FAILURE_STYLES: Record<FailureCause, FailureStyle> = {
  'file-too-large': { icon: WeightIcon, limitBytes: MAX_FILE_SIZE_BYTES },
  'unzipped-size': { icon: WeightIcon, limitBytes: MAX_UNZIPPED_SIZE_BYTES },
  'text-length': { icon: WeightIcon, limit: MAX_TEXT_LENGTH },
  'too-many-pages': { icon: WeightIcon, limit: MAX_PAGE_COUNT },
  'insufficient-text': { icon: FileTextIcon, limit: MIN_TEXT_LENGTH },
  'no-text-layer': { icon: ScanTextIcon },
  'password-protected': { icon: FileLockIcon },
  corrupt: { icon: FileXIcon },
  'unsupported-format': { icon: FileXIcon },
  'legacy-word': { icon: FileXIcon },
  'unsupported-encoding': { icon: LanguagesIcon },
  'too-few-questions': {
    icon: SearchXIcon,
    limit: MIN_GENERATED_QUESTION_COUNT,
  },
  'backup-damaged': { icon: FileXIcon },
  'backup-too-large': { icon: WeightIcon, limitBytes: MAX_BACKUP_SIZE_BYTES },
  'backup-newer-version': { icon: CircleAlertIcon },
  'backup-not-a-backup': { icon: FileXIcon },
  unexpected: { icon: CircleAlertIcon },
};

export function getFailureCause(error: unknown): FailureCause {
  if (error instanceof ImportError) {
    return error.detail ?? error.code;
  }
  return error instanceof BackupFileError
    ? `backup-${error.code}`
    : 'unexpected';
}

/** Names the cause and the next step, for any error from reading a file. */
export function describeFileFailure(
  error: unknown,
  t: Translate,
): { icon: Icon; title: string; message: string } {
  const cause = getFailureCause(error);
  const { icon, limit, limitBytes = 0 } = FAILURE_STYLES[cause];
  const values = { limit, size: formatFileSize(limitBytes, t) };
  return {
    icon,
    title: t(`fileFailures.${cause}.title`, values),
    message: t(`fileFailures.${cause}.message`, values),
  };
}
